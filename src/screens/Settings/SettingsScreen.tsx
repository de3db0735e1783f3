import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {Button} from '@components/Button';
import {useSnackbar} from '@components/feedback/FeedbackContext';
import {FormTextField} from '@components/fields/FormTextField';
import {IconTile} from '@components/IconTile';
import {ListRow} from '@components/ListRow';
import {Panel} from '@components/Panel';
import {RowList} from '@components/RowList';
import {Screen} from '@components/screen/Screen';
import {SectionHeading} from '@components/SectionHeading';
import {formatFullDate} from '@helpers/dateFormats';
import {useDiscardPrompt} from '@hooks/useDiscardPrompt';
import {useFormSubmit} from '@hooks/useFormSubmit';
import {useAppDispatch, useAppSelector} from '@hooks/useStore';
import {commonStrings} from '@locales/common';
import {settingsStrings as strings} from '@locales/settings';
import {AppLockSwitch} from '@modules/appLock';
import {
  clinicianSchema,
  selectSettings,
  updateSettings,
} from '@modules/settings';
import type {StackScreenProps} from '@navigation/types';
import {DeleteAllRow} from './DeleteAllRow';

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const {clinicianName, clinicianCredentials, lastBackupAt} =
    useAppSelector(selectSettings);
  const {control, formState, handleSubmit, reset, setFocus} = useForm({
    resolver: zodResolver(clinicianSchema),
    values: {clinicianName, clinicianCredentials},
  });
  const allowRemoval = useDiscardPrompt(formState.isDirty);
  const saveClinician = useFormSubmit(handleSubmit, async clinician => {
    await dispatch(updateSettings(clinician));
    reset(clinician);
    Keyboard.dismiss();
    showSnackbar({message: commonStrings.saved});
  });

  return (
    <Screen
      title={strings.title}
      layout="form"
      footer={
        formState.isDirty && (
          <Button label={commonStrings.save} onPress={saveClinician} />
        )
      }>
      <Panel title={strings.profile.title} subtitle={strings.profile.subtitle}>
        <FormTextField
          control={control}
          name="clinicianName"
          label={strings.profile.name}
          autoCapitalize="words"
          onNext={() => setFocus('clinicianCredentials')}
        />
        <FormTextField
          control={control}
          name="clinicianCredentials"
          label={strings.profile.credentials}
          placeholder={strings.profile.credentialsPlaceholder}
          returnKeyType="done"
          onSubmitEditing={() => saveClinician()}
        />
      </Panel>

      <SectionHeading title={strings.recordsHeading} />
      <Panel isList>
        <RowList>
          <AppLockSwitch />
          <ListRow
            title={strings.backUp}
            subtitle={
              lastBackupAt === null
                ? strings.noBackup
                : strings.lastBackup(formatFullDate(lastBackupAt))
            }
            leading={<IconTile icon="archive-lock-outline" tone="teal" />}
            hasChevron
            onPress={() => navigation.navigate('BackupExport')}
          />
          <ListRow
            title={strings.restore}
            subtitle={strings.restoreDescription}
            leading={<IconTile icon="backup-restore" tone="orange" />}
            hasChevron
            onPress={() => navigation.navigate('BackupRestore')}
          />
        </RowList>
      </Panel>

      <Panel isList>
        <RowList>
          <ListRow
            title={strings.about}
            subtitle={strings.aboutDescription}
            leading={<IconTile icon="shield-check-outline" />}
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
          <DeleteAllRow
            onDeleted={() => {
              allowRemoval();
              navigation.popToTop();
            }}
          />
        </RowList>
      </Panel>
    </Screen>
  );
}
