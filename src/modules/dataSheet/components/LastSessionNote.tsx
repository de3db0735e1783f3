import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {formatShortDate} from '@helpers/dateFormats';
import {dataSheetStrings} from '@locales/dataSheet';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import type {SheetMember} from '../types';

interface LastSessionNoteProps {
  member: SheetMember;
  numberOfLines?: number;
}

export function LastSessionNote({
  member: {lastSession, joinedAt},
  numberOfLines,
}: LastSessionNoteProps): ReactNode {
  const styles = useStyles();
  return lastSession?.notes ? (
    <View style={styles.note}>
      <AppText variant="captionStrong" color="primary">
        {dataSheetStrings.lastSession(
          formatShortDate(lastSession.date, joinedAt),
        )}
      </AppText>
      <AppText variant="bodySmall" numberOfLines={numberOfLines}>
        {lastSession.notes}
      </AppText>
    </View>
  ) : null;
}

const useStyles = createThemedStyles(colors => ({
  note: {
    padding: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: colors.primaryContainer,
  },
}));
