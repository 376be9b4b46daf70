import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  radii,
  shadows,
  sizes,
  spacing,
  ThemeProvider,
  useTheme,
} from '../libs/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { toneStyles, type Tone } from './tones';

const TOAST_DURATION_MS = 4000;

interface ToastContent {
  message: string;
  tone: Tone;
}

interface ToastActions {
  showToast: (message: string, tone?: Tone) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

function ToastView({ message, tone }: ToastContent) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.layer, { top: insets.top + sizes.header }]}
    >
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: colors.background }]}
      >
        <Icon name={toneStyles[tone].icon} color={toneStyles[tone].content} />
        <Text variant="subheadStrong" style={styles.message}>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

/** Shows the latest toast over its children, in the opposite theme so that it stands out. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const { name } = useTheme();
  const [toast, setToast] = useState<ToastContent | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      <ThemeProvider name={name === 'dark' ? 'light' : 'dark'}>
        {toast && <ToastView {...toast} />}
      </ThemeProvider>
    </ToastContext>
  );
}

export function useToast(): ToastActions {
  const actions = useContext(ToastContext);
  if (!actions) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return actions;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...shadows.floating,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
  },
  message: { flexShrink: 1 },
});
