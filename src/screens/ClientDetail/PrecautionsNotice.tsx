import type {ReactNode} from 'react';
import {AppText} from '@components/AppText';
import {Icon} from '@components/Icon';
import {Touchable} from '@components/Touchable';
import {clientStrings} from '@locales/clients';
import {layoutStyles} from '@styles/layoutStyles';
import {createThemedStyles} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';

interface PrecautionsNoticeProps {
  precautions: string;
  numberOfLines: number;
  /** Opens the untruncated text. */
  onPress: () => void;
}

export function PrecautionsNotice({
  precautions,
  numberOfLines,
  onPress,
}: PrecautionsNoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={clientStrings.detail.precautions(precautions)}
      onPress={onPress}
      style={styles.notice}>
      <Icon name="alert-outline" size={20} color="warning" />
      <AppText
        variant="label"
        color="warning"
        numberOfLines={numberOfLines}
        style={layoutStyles.fill}>
        {precautions}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.warningContainer,
  },
}));
