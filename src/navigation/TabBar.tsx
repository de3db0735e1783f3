import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Icon, type IconName} from '@components/Icon';
import {Touchable} from '@components/Touchable';
import {commonStrings} from '@locales/common';
import {layoutStyles} from '@styles/layoutStyles';
import {createThemedStyles} from '@styles/theme';
import {radius, spacing} from '@styles/tokens';
import type {ClientTabRoutes, RootTabRoutes} from './types';

type TabName = keyof RootTabRoutes | keyof ClientTabRoutes;

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'view-dashboard-outline',
  Caseload: 'account-multiple-outline',
  Timers: 'timer-outline',
  Tools: 'toolbox-outline',
  Library: 'book-open-page-variant-outline',
  Goals: 'target',
  Sessions: 'clipboard-text-outline',
  Fluency: 'waveform',
  Mlu: 'message-text-outline',
  Progress: 'chart-line',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={[layoutStyles.column, styles.tabs]}>
        {state.routes.map((route, index) => {
          const tabName = route.name as TabName;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={commonStrings.tabs[tabName]}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(route.name, route.params);
              }}>
              <View
                collapsable={false}
                style={[
                  styles.indicator,
                  isSelected && styles.selectedIndicator,
                ]}>
                <Icon name={TAB_ICONS[tabName]} color={color} />
              </View>
              <AppText
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}>
                {commonStrings.tabs[tabName]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tabs: {flexDirection: 'row'},
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
  },
  selectedIndicator: {backgroundColor: colors.primaryContainer},
}));
