import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {layoutStyles} from '@styles/layoutStyles';
import {createThemedStyles} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import type {SnackbarRequest} from './FeedbackContext';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

interface SnackbarViewProps {
  request: SnackbarRequest;
  bottomOffset: number;
  onHide: () => void;
}

export function SnackbarView({
  request,
  bottomOffset,
  onHide,
}: SnackbarViewProps): ReactNode {
  const styles = useStyles();
  const {message, isError, action} = request;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(request.message);
    const timeoutId = setTimeout(
      onHide,
      request.isError || request.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [onHide, request]);

  // Taps pass through to the controls underneath, so a message never costs a tally.
  return (
    <View
      pointerEvents="box-none"
      style={[layoutStyles.column, styles.container, {bottom: bottomOffset}]}>
      <View
        pointerEvents="box-none"
        role={isError ? 'alert' : 'status'}
        style={styles.snackbar}>
        <View pointerEvents="none" style={styles.message}>
          {isError && (
            <Icon
              name="alert-circle-outline"
              size={20}
              color="inverseOnSurface"
            />
          )}
          <AppText
            variant="bodySmall"
            color="inverseOnSurface"
            style={layoutStyles.fill}>
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onHide();
              action.onPress();
            }}>
            <AppText variant="label" color="inversePrimary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {position: 'absolute', padding: spacing.lg},
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.inverseSurface,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
