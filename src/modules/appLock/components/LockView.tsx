import {useEffect, type ReactNode} from 'react';
import {BackHandler, Keyboard, ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '@components/AppText';
import {Banner} from '@components/Banner';
import {BrandIllustration} from '@components/BrandIllustration';
import {Button} from '@components/Button';
import {appLockStrings} from '@locales/appLock';
import {layoutStyles} from '@styles/layoutStyles';
import {createThemedStyles} from '@styles/theme';
import {spacing} from '@styles/tokens';

interface LockViewProps {
  hasFailed: boolean;
  onUnlock: () => void;
}

export function LockView({hasFailed, onUnlock}: LockViewProps): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    Keyboard.dismiss();
    // Android's back button must not reach the hidden screens.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <BrandIllustration />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {appLockStrings.lockedTitle}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {appLockStrings.lockedMessage}
        </AppText>
      </ScrollView>
      <View style={[layoutStyles.column, styles.footer]}>
        {hasFailed && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            message={appLockStrings.unlockFailed}
          />
        )}
        <Button
          label={appLockStrings.unlock}
          icon="lock-open-variant-outline"
          onPress={onUnlock}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  title: {marginTop: spacing.lg},
  footer: {gap: spacing.md, padding: spacing.lg},
}));
