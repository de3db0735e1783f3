import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {OverflowMenu} from '@components/overlays/OverflowMenu';
import {useAppDispatch} from '@hooks/useStore';
import {useTextExport} from '@hooks/useTextExport';
import {fluencyStrings as strings} from '@locales/fluency';
import {sampleStrings} from '@locales/samples';
import {
  deleteFluencySample,
  deleteSampleRecording,
  formatFluencySummary,
  type FluencySample,
} from '@modules/fluency';
import {useDestructiveAction} from '@modules/samples';

export function FluencySampleMenu({
  sample,
}: {
  sample: FluencySample;
}): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {shareText} = useTextExport();
  const deleteRecording = useDestructiveAction(
    strings.recorder.deletePrompt,
    () => dispatch(deleteSampleRecording(sample.id)),
  );
  const deleteSample = useDestructiveAction(
    {title: sampleStrings.deleteTitle, message: strings.sample.deleteMessage},
    () => dispatch(deleteFluencySample(sample.id, navigation.goBack)),
  );
  return (
    <OverflowMenu
      title={strings.sample.title}
      actions={[
        {
          label: strings.sample.shareSummary,
          icon: 'share-variant-outline',
          onPress: () =>
            shareText(formatFluencySummary(sample), strings.sample.title),
        },
        sample.audioUri !== null && {
          label: strings.recorder.delete,
          icon: 'microphone-off',
          isDestructive: true,
          onPress: deleteRecording,
        },
        {
          label: sampleStrings.deleteSample,
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deleteSample,
        },
      ]}
    />
  );
}
