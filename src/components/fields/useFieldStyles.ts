import {createThemedStyles} from '@styles/theme';
import {fontFamilies, radius, sizes, spacing} from '@styles/tokens';

/** The box that text, date and select fields share. */
export const useFieldStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    borderWidth: 1.5,
    borderRadius: radius.field,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  boxOnSurface: {backgroundColor: colors.background},
  focusedBox: {borderColor: colors.primary},
  invalidBox: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
