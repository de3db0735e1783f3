import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  Animated,
  Easing,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Modal, Portal} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {commonStrings} from '@locales/common';
import {layoutStyles} from '@styles/layoutStyles';
import {spacing} from '@styles/tokens';
import {useFeedback} from '../feedback/FeedbackContext';
import {SurfaceContext} from '../SurfaceContext';

const ENTRANCE_MS = 160;

interface OverlayProps extends PropsWithChildren {
  placement: 'center' | 'bottom';
  label: string;
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
}

/**
 * A modal layer that is open while it is mounted. It is a portal, because iOS
 * cannot present a share sheet or a picker while a native modal is closing.
 */
export function Overlay({
  placement,
  label,
  onDismiss,
  style,
  children,
}: OverlayProps): ReactNode {
  const {registerOverlay} = useFeedback();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : spacing.xxl),
  );

  useEffect(() => registerOverlay(), [registerOverlay]);
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRANCE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={layoutStyles.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel={commonStrings.dismiss}
            style={[
              styles.wrapper,
              placement === 'bottom' && styles.bottomWrapper,
            ]}
            contentContainerStyle={styles.container}>
            <Animated.View
              role="dialog"
              aria-modal
              aria-label={label}
              style={[styles.content, style, {transform: [{translateY}]}]}>
              <SurfaceContext value={true}>{children}</SurfaceContext>
            </Animated.View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: {paddingTop: spacing.xl},
  bottomWrapper: {justifyContent: 'flex-end', marginBottom: 0},
  container: {maxHeight: '100%', shadowOpacity: 0, elevation: 0},
  content: {flexShrink: 1, alignSelf: 'center'},
});
