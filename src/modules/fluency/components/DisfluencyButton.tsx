import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Touchable} from '@components/Touchable';
import {fluencyStrings} from '@locales/fluency';
import {useStoreValue} from '@modules/samples';
import type {ColorName} from '@styles/colors';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import type {FluencyDraftStore} from '../helpers/fluencyDraft';
import {countTaps} from '../helpers/metrics';
import type {DisfluencyType} from '../types';

interface DisfluencyButtonProps {
  draftStore: FluencyDraftStore;
  type: DisfluencyType;
  color: ColorName;
  isNarrow: boolean;
}

export function DisfluencyButton({
  draftStore,
  type,
  color,
  isNarrow,
}: DisfluencyButtonProps): ReactNode {
  const styles = useStyles();
  const count = useStoreValue(draftStore, draft => countTaps(draft.taps)[type]);
  const {name, shortName, example} = fluencyStrings.types[type];
  return (
    <Touchable
      aria-label={`${name}, ${count}`}
      accessibilityHint={example}
      onPress={() =>
        draftStore.update({taps: [...draftStore.getState().taps, type]})
      }
      style={[styles.button, isNarrow && styles.narrowButton]}>
      <View>
        <AppText variant={isNarrow ? 'captionStrong' : 'label'}>
          {shortName}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {example}
        </AppText>
      </View>
      <AppText
        variant="figure"
        color={count > 0 ? color : 'onSurfaceVariant'}
        isTabular>
        {count}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  narrowButton: {gap: 0, paddingVertical: spacing.sm, paddingLeft: spacing.sm},
}));
