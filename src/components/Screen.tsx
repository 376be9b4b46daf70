import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../libs/theme';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Pass `false` when the content is a virtualized list, a map or a camera. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Applies the screen margin and a gap between children. */
  padded?: boolean;
  /** The safe-area edges to inset; a tab screen omits `bottom`. */
  edges?: readonly ('top' | 'bottom')[];
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The frame of every screen: safe areas, status bar, scrolling and keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  scroll = true,
  scrollRef,
  padded = true,
  edges = ['top', 'bottom'],
  onRefresh,
  contentStyle,
}: ScreenProps) {
  const { name, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingTop = edges.includes('top') ? insets.top : 0;
  const paddingBottom = edges.includes('bottom') ? insets.bottom : 0;
  const layoutStyle = [padded && styles.padded, contentStyle];

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop, paddingBottom },
      ]}
    >
      <StatusBar
        barStyle={name === 'dark' ? 'light-content' : 'dark-content'}
      />
      {/* Android draws edge to edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            contentContainerStyle={[styles.scrollContent, layoutStyle]}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, layoutStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
});
