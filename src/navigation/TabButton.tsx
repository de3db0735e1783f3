import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@components/AppText';
import {Icon, type IconName} from '@components/Icon';
import {Touchable} from '@components/Touchable';
import {commonStrings} from '@locales/common';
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

interface TabButtonProps {
  route: BottomTabBarProps['state']['routes'][number];
  navigation: BottomTabBarProps['navigation'];
  isSelected: boolean;
}

export const TabButton = memo(function TabButtonView({
  route,
  navigation,
  isSelected,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const tabName = route.name as TabName;
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-label={commonStrings.tabs[tabName]}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={() => navigation.navigate(route.name, route.params)}>
      <View
        collapsable={false}
        style={[styles.indicator, isSelected && styles.selectedIndicator]}>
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
});

const useStyles = createThemedStyles(colors => ({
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
