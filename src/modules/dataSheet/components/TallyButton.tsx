import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/AppText';
import {Icon} from '@components/Icon';
import {Touchable} from '@components/Touchable';
import {useAppDispatch} from '@hooks/useStore';
import {dataSheetStrings} from '@locales/dataSheet';
import {useAppTheme} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';
import {RESULT_APPEARANCES} from '../helpers/resultAppearances';
import {recordResponse} from '../thunks/tallies';
import type {TrialResponse} from '../types';

interface TallyButtonProps {
  targetId: string;
  targetName: string;
  result: TrialResponse['result'];
  count: number;
}

export const TallyButton = memo(function TallyButtonView({
  targetId,
  targetName,
  result,
  count,
}: TallyButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const {colors} = useAppTheme();
  const {icon, foreground, background} = RESULT_APPEARANCES[result];
  return (
    <Touchable
      aria-label={dataSheetStrings[result](targetName)}
      accessibilityValue={{text: String(count)}}
      onPress={() => dispatch(recordResponse(targetId, result))}
      style={[styles.button, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={30} color={foreground} />
      <AppText variant="title" color={foreground} isTabular>
        {count}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: sizes.tallyButton,
    borderRadius: radius.panel,
  },
});
