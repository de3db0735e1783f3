import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '@styles/colors';
import {spacing} from '@styles/tokens';
import {AppText} from '../AppText';
import {BrandIllustration} from '../BrandIllustration';
import type {IconName} from '../Icon';
import {IconTile} from '../IconTile';
import {Panel} from '../Panel';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Without an icon, the brand illustration is shown. */
  icon?: IconName;
  tone?: Tone;
}

/** Says what belongs here. `children` are the buttons that add it. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Panel style={styles.panel}>
      <View style={styles.artwork}>
        {icon ? (
          <IconTile icon={icon} tone={tone} size={64} />
        ) : (
          <BrandIllustration />
        )}
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant={icon ? 'heading' : 'title'} isCentered>
          {title}
        </AppText>
        <AppText
          variant={icon ? 'bodySmall' : 'body'}
          color="onSurfaceVariant"
          isCentered>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingVertical: spacing.xl, paddingHorizontal: 20},
  artwork: {alignItems: 'center'},
  text: {gap: spacing.xs},
  actions: {gap: spacing.xs, marginTop: spacing.xs},
});
