import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {Touchable} from '@components/Touchable';
import {ddkStrings} from '@locales/ddk';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import type {TapCounter} from '../hooks/useTapCounter';
import type {DdkDraft} from '../types';
import {TapClock} from './TapClock';

interface TapPadProps {
  draft: DdkDraft;
  tapCounter: TapCounter;
}

export function TapPad({
  draft,
  tapCounter: {stopwatch, addTap},
}: TapPadProps): ReactNode {
  const styles = useStyles();
  const {unit} = ddkStrings.tasks[draft.task];
  return (
    <Touchable
      aria-label={ddkStrings.tapping.tap(unit)}
      onPress={addTap}
      style={styles.pad}>
      <AppText variant="clockSmall" color="onPrimary" isTabular>
        {draft.countText || '0'}
      </AppText>
      <TapClock stopwatch={stopwatch} />
      <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {ddkStrings.tapping.tap(unit)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  pad: {
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.panel,
    backgroundColor: colors.primary,
  },
}));
