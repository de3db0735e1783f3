import {Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '@styles/tokens';
import {Icon, type IconName} from '../Icon';
import {ListRow} from '../ListRow';
import {Separator} from '../Separator';
import {BottomSheet} from './BottomSheet';

export interface SheetAction {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Makes the action one option of a single choice. */
  isSelected?: boolean;
  /** Starts a new group of actions. */
  hasSeparator?: boolean;
}

export interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** A false entry is skipped, so that a list can hold conditional actions. */
  actions: (SheetAction | false)[];
  onDismiss: () => void;
}

/** Calls `onDismiss`, then the pressed action. */
export function ActionSheet({
  title,
  subtitle,
  actions,
  onDismiss,
}: ActionSheetProps): ReactNode {
  return (
    <BottomSheet title={title} subtitle={subtitle} onDismiss={onDismiss}>
      <View>
        {actions
          .filter(action => action !== false)
          .map(
            (
              {
                label,
                description,
                icon,
                isDestructive,
                isSelected,
                hasSeparator,
                onPress,
              },
              index,
            ) => (
              <Fragment key={index}>
                {hasSeparator && <Separator />}
                <ListRow
                  title={label}
                  titleColor={
                    isDestructive
                      ? 'error'
                      : isSelected
                        ? 'primary'
                        : 'onSurface'
                  }
                  subtitle={description}
                  numberOfLines={3}
                  leading={
                    icon && (
                      <Icon
                        name={icon}
                        color={isDestructive ? 'error' : 'onSurfaceVariant'}
                      />
                    )
                  }
                  trailing={isSelected && <Icon name="check" color="primary" />}
                  accessibilityLabel={label}
                  touchableProps={{
                    accessibilityHint: description,
                    style: styles.action,
                    ...(isSelected !== undefined && {
                      role: 'radio',
                      'aria-checked': isSelected,
                    }),
                  }}
                  onPress={() => {
                    onDismiss();
                    onPress();
                  }}
                />
              </Fragment>
            ),
          )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  action: {minHeight: sizes.button, paddingVertical: spacing.sm},
});
