import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useTheme } from '../libs/theme';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen that fits its content and avoids the keyboard. */
export function Sheet({
  visible,
  title,
  onClose,
  footer,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ModalFrame
      visible={visible}
      label={title}
      onDismiss={onClose}
      style={styles.layer}
    >
      <Animated.View
        entering={SlideInDown.duration(220)}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.background,
            borderColor: colors.border,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <View style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('close')}
            variant="filled"
            onPress={onClose}
          />
        </View>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingLeft: spacing.screen,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.screen, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
});
