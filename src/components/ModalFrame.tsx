import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../libs/theme';

interface ModalFrameProps {
  visible: boolean;
  /** The accessible name. */
  label: string;
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed modal layer of dialogs and sheets, dismissed by its backdrop or the Android back button. */
export function ModalFrame({
  visible,
  label,
  onDismiss,
  style,
  children,
}: ModalFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={[
          styles.layer,
          {
            backgroundColor: colors.backdrop,
            paddingTop: insets.top + spacing.lg,
          },
          style,
        ]}
      >
        {/* A responder rather than a button keeps the backdrop out of the focus order. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
