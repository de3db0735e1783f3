import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '@styles/theme';

export function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

const useStyles = createThemedStyles(colors => ({
  separator: {height: 1, backgroundColor: colors.outlineVariant},
}));
