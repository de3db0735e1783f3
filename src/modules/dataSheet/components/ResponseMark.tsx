import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@components/Icon';
import {useAppTheme} from '@styles/theme';
import {RESULT_APPEARANCES} from '../helpers/resultAppearances';
import type {TrialResponse} from '../types';

interface ResponseMarkProps {
  /** Undefined draws an empty slot. */
  result?: TrialResponse['result'];
}

export const ResponseMark = memo(function ResponseMarkView({
  result,
}: ResponseMarkProps): ReactNode {
  const {colors} = useAppTheme();
  const appearance = result && RESULT_APPEARANCES[result];
  return (
    <View
      style={[
        styles.mark,
        {backgroundColor: colors[appearance?.background ?? 'background']},
      ]}>
      {appearance && (
        <Icon name={appearance.icon} size={10} color={appearance.foreground} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  mark: {
    flex: 1,
    maxWidth: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
  },
});
