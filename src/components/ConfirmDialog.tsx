import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../libs/theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { MessageBlock } from './MessageBlock';
import { ModalFrame } from './ModalFrame';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner and blocks dismissal while the action runs. */
  loading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** A centered dialog that asks for confirmation before an action. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function handleCancel() {
    if (!loading) {
      onCancel();
    }
  }

  return (
    <ModalFrame
      visible={visible}
      label={title}
      onDismiss={handleCancel}
      style={styles.layer}
    >
      <View style={[styles.dialog, { backgroundColor: colors.elevated }]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <MessageBlock title={title} message={message} />
          {children}
          {error ? <Banner tone="danger" message={error} /> : null}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              loading={loading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="secondary"
              disabled={loading}
              onPress={handleCancel}
            />
          </View>
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    marginBottom: spacing.xxl,
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
