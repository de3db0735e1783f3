import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Touchable} from '@components/Touchable';
import {useIsNarrow} from '@hooks/useIsNarrow';
import {scheduleStrings as strings} from '@locales/schedule';
import {createThemedStyles} from '@styles/theme';
import {radius, sizes, spacing} from '@styles/tokens';
import {getShortWeekdayName, getWeekdayName} from '../helpers/entryLabels';
import {WEEKDAY_INDEXES, type ScheduleEntry} from '../types';

/** Seven labels must fit on one line. */
const MAX_FONT_SCALE = 1.3;

interface WeekdayStripProps {
  entries: ScheduleEntry[];
  selectedIndex: number;
  onSelect: (weekdayIndex: number) => void;
}

/** The week, with each day's number of entries. */
export function WeekdayStrip({
  entries,
  selectedIndex,
  onSelect,
}: WeekdayStripProps): ReactNode {
  const styles = useStyles();
  const letterCount = useIsNarrow() ? 2 : 3;
  return (
    <View role="radiogroup" aria-label={strings.days} style={styles.strip}>
      {WEEKDAY_INDEXES.map(weekdayIndex => {
        const isSelected = weekdayIndex === selectedIndex;
        const entryCount = entries.filter(
          entry => entry.weekdayIndex === weekdayIndex,
        ).length;
        const countColor = entryCount > 0 ? 'onSurface' : 'onSurfaceVariant';
        return (
          <Touchable
            key={weekdayIndex}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${getWeekdayName(weekdayIndex)}, ${strings.sessionCount(entryCount)}`}
            onPress={() => onSelect(weekdayIndex)}
            style={[styles.day, isSelected && styles.selectedDay]}>
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : countColor}
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {getShortWeekdayName(weekdayIndex, letterCount)}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {entryCount || '–'}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    borderRadius: radius.field,
  },
  selectedDay: {backgroundColor: colors.primary},
}));
