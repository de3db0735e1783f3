import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/AppText';
import {Button} from '@components/Button';
import {Icon} from '@components/Icon';
import {Touchable} from '@components/Touchable';
import {useAnnouncement} from '@hooks/useAnnouncement';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {commonStrings} from '@locales/common';
import {fluencyStrings} from '@locales/fluency';
import {useStoreValue} from '@modules/samples';
import {useServices} from '@services/ServicesContext';
import {layoutStyles} from '@styles/layoutStyles';
import {useAppTheme} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';
import type {RecordingController} from '../helpers/createRecordingController';
import {AudioBar} from './AudioBar';

const strings = fluencyStrings.recorder;

/** The Record button, which becomes the settings prompt when the microphone is denied. */
export function IdleRecorderBar({
  recording,
}: {
  recording: RecordingController;
}): ReactNode {
  const {colors} = useAppTheme();
  const {permissions} = useServices();
  const isDenied = useStoreValue(recording, state => state.isMicrophoneDenied);
  const settingsAction = useAsyncAction(async () => {
    await permissions.openSettings();
    recording.dismissDenial();
  }, strings.settingsFailed);
  useAnnouncement(isDenied ? strings.deniedTitle : null);
  const background = isDenied ? colors.warningContainer : colors.errorContainer;

  return (
    <AudioBar>
      <Touchable
        aria-label={strings.record}
        accessibilityHint={isDenied ? strings.deniedTitle : strings.recordHint}
        onPress={recording.start}
        style={styles.button}>
        <View style={[styles.icon, {backgroundColor: background}]}>
          <Icon
            name={isDenied ? 'microphone-off' : 'microphone'}
            color={isDenied ? 'warning' : 'error'}
          />
        </View>
        <View style={layoutStyles.fill}>
          <AppText variant={isDenied ? 'label' : 'rowTitle'}>
            {isDenied ? strings.deniedTitle : strings.record}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {isDenied ? strings.deniedMessage : strings.recordHint}
          </AppText>
        </View>
      </Touchable>
      {isDenied && (
        <Button
          label={commonStrings.openSettings}
          variant="tonal"
          isCompact
          onPress={settingsAction.run}
          style={styles.settingsButton}
        />
      )}
    </AudioBar>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  settingsButton: {maxWidth: '38%'},
});
