import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {Banner} from '@components/Banner';
import {Button} from '@components/Button';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {Screen} from '@components/screen/Screen';
import {formatTypedDate} from '@helpers/calendarDate';
import {useTrackedAction} from '@hooks/useTrackedAction';
import {useAppDispatch} from '@hooks/useStore';
import {useToday} from '@hooks/useToday';
import {exportStrings as strings} from '@locales/spreadsheets';
import {
  ExportFields,
  exportFormSchema,
  shareExport,
  toExportRequest,
  type ExportFormValues,
} from '@modules/spreadsheets';
import type {StackScreenProps} from '@navigation/types';

export function SpreadsheetExportScreen({
  route: {params},
}: StackScreenProps<'SpreadsheetExport'>): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const {control, handleSubmit} = useForm<ExportFormValues>({
    resolver: zodResolver(exportFormSchema),
    defaultValues: {
      kind: 'sessions',
      scope: params?.clientId ? 'client' : 'caseload',
      clientId: params?.clientId ?? null,
      period: 'all',
      startDate: '',
      endDate: formatTypedDate(today),
    },
  });
  const shareAction = useTrackedAction(
    handleSubmit(async values => {
      const request = toExportRequest(values, Date.now());
      if (!(await dispatch(shareExport(request)))) {
        showSnackbar({message: strings.noRows[request.kind]});
      }
    }),
    strings.failed,
  );
  return (
    <Screen
      title={strings.title}
      subtitle={strings.subtitle}
      layout="form"
      footer={
        <Button
          label={shareAction.isPending ? strings.preparing : strings.share}
          icon="export-variant"
          isDisabled={shareAction.isPending}
          onPress={shareAction.run}
        />
      }>
      <ExportFields control={control} />
      <Banner
        tone="warning"
        icon="lock-open-variant-outline"
        title={strings.privacyTitle}
        message={strings.privacyMessage}
      />
    </Screen>
  );
}
