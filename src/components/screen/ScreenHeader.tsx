import {useNavigation} from '@react-navigation/native';
import {useContext, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStrings} from '@locales/common';
import {layoutStyles} from '@styles/layoutStyles';
import {sizes, spacing} from '@styles/tokens';
import {AppText} from '../AppText';
import type {IconName} from '../Icon';
import {IconButton} from '../IconButton';
import {Row} from '../Row';
import {HeaderAccessoryContext} from './HeaderAccessoryContext';

/** The header does not scroll, so it must leave the screen to the content. */
const MAX_FONT_SCALE = 1.3;

export interface ScreenHeaderProps {
  title?: string;
  /** Above a root title, and below any other. */
  subtitle?: string;
  /** A root tab: a large title and no back button. */
  isRoot?: boolean;
  backIcon?: IconName;
  backLabel?: string;
  /** Icon buttons. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isRoot,
  backIcon = 'chevron-left',
  backLabel = commonStrings.back,
  actions,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const accessory = useContext(HeaderAccessoryContext);
  return (
    <View style={[layoutStyles.column, styles.header]}>
      {!isRoot && (
        <IconButton
          icon={backIcon}
          label={backLabel}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titleArea}>
        <View style={[styles.title, isRoot && styles.rootTitle]}>
          {title ? (
            <AppText
              role="heading"
              variant={isRoot ? 'largeTitle' : 'heading'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              numberOfLines={subtitle ? 1 : 2}>
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText
              variant={isRoot ? 'bodySmall' : 'caption'}
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {accessory}
      </View>
      {actions ? (
        <Row
          gap="xs"
          style={isRoot && subtitle ? styles.loweredActions : undefined}>
          {actions}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  backButton: {marginLeft: -spacing.md},
  // The accessory wraps below the title when the two do not fit on one line.
  titleArea: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  rootTitle: {flexDirection: 'column-reverse'},
  loweredActions: {marginTop: 6},
});
