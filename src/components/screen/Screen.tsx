import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useFocusEffect} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {ScrollView, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layoutStyles} from '@styles/layoutStyles';
import {createThemedStyles} from '@styles/theme';
import {spacing} from '@styles/tokens';
import {useFeedback} from '../feedback/FeedbackContext';
import {SurfaceContext} from '../SurfaceContext';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /**
   * `scroll` (the default) and `form` scroll their children; `form` also keeps
   * the focused field above the keyboard. `fixed` is for a virtualised list.
   */
  layout?: 'scroll' | 'form' | 'fixed';
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  layout = 'scroll',
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const {setSnackbarOffset} = useFeedback();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;

  const snackbarOffset = (tabBarHeight ?? 0) + footerHeight + contentInset;
  useFocusEffect(
    useCallback(
      () => setSnackbarOffset(snackbarOffset),
      [setSnackbarOffset, snackbarOffset],
    ),
  );

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: [
      layoutStyles.column,
      styles.content,
      {paddingBottom: spacing.lg + contentInset},
    ],
    children,
  };

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <ScreenHeader {...headerProps} />
      {layout === 'scroll' && <ScrollView tabIndex={0} {...scrollProps} />}
      {layout === 'form' && (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xl}
          {...scrollProps}
        />
      )}
      {layout === 'fixed' && (
        <View
          style={[
            layoutStyles.column,
            layoutStyles.fill,
            styles.content,
            {paddingBottom: contentInset},
          ]}>
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{opened: tabBarHeight ?? bottomInset}}>
          <View
            onLayout={event =>
              setMeasuredFooterHeight(event.nativeEvent.layout.height)
            }
            style={[styles.footer, {paddingBottom: spacing.md + bottomInset}]}>
            <View style={[layoutStyles.column, styles.footerContent]}>
              <SurfaceContext value={true}>{footer}</SurfaceContext>
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  footerContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
