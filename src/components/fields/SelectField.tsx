import {useContext, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {SurfaceContext} from '../SurfaceContext';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {useFieldStyles} from './useFieldStyles';

interface SelectFieldProps extends FieldFrameProps {
  valueText: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
}

/** Shows a chosen value and opens its picker. Its accessible name is "label, value". */
export function SelectField({
  valueText,
  placeholder = '',
  leading,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}: SelectFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const isOnSurface = useContext(SurfaceContext);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[
          fieldStyles.box,
          styles.box,
          isOnSurface && fieldStyles.boxOnSurface,
          frameProps.errorMessage ? fieldStyles.invalidBox : undefined,
        ]}>
        {leading}
        <AppText
          color={valueText ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={2}
          style={layoutStyles.fill}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} size={22} color="onSurfaceVariant" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.xs},
});
