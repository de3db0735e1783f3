import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@styles/theme';
import {BrandIllustration} from './BrandIllustration';

/** Fills the window while no screen can be shown. */
export function LaunchView(): ReactNode {
  return (
    <View style={useStyles().page}>
      <BrandIllustration />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
