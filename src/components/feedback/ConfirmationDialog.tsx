import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {commonStrings} from '@locales/common';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Overlay} from '../overlays/Overlay';
import type {ConfirmationRequest} from './FeedbackContext';

interface ConfirmationDialogProps {
  request: ConfirmationRequest;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  request,
  onAnswer,
}: ConfirmationDialogProps): ReactNode {
  const styles = useStyles();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = commonStrings.cancel,
    isDestructive,
  } = request;
  return (
    <Overlay
      placement="center"
      label={title}
      onDismiss={() => onAnswer(false)}
      style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          onPress={() => onAnswer(true)}
        />
        <Button
          label={cancelLabel}
          variant="subtle"
          onPress={() => onAnswer(false)}
        />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    width: 312,
    maxWidth: '92%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  text: {gap: spacing.sm},
  buttons: {gap: spacing.sm},
}));
