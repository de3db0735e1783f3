import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {layoutStyles} from '@styles/layoutStyles';
import {createThemedStyles} from '@styles/theme';
import {TabButton} from './TabButton';

function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={[layoutStyles.column, styles.tabs]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            route={route}
            navigation={navigation}
            isSelected={index === state.index}
          />
        ))}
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
}));
