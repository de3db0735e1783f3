import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '@components/Button';
import {EmptyState} from '@components/states/EmptyState';
import {commonStrings} from '@locales/common';
import {startupStrings} from '@locales/startup';
import {layoutStyles} from '@styles/layoutStyles';
import {createThemedStyles} from '@styles/theme';
import {spacing} from '@styles/tokens';
import type {StartupFailure} from './startApp';

interface StartupFailureViewProps extends PropsWithChildren {
  failure: StartupFailure;
  onRetry: () => void;
}

export function StartupFailureView({
  failure,
  onRetry,
  children,
}: StartupFailureViewProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={[layoutStyles.column, styles.content]}>
      <EmptyState
        icon={
          failure === 'unexpected'
            ? 'alert-circle-outline'
            : 'key-alert-outline'
        }
        tone="warning"
        {...startupStrings.failures[failure]}>
        {children}
        <Button
          label={commonStrings.tryAgain}
          variant={children ? 'text' : 'filled'}
          onPress={onRetry}
        />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {backgroundColor: colors.background},
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
}));
