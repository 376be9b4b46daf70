import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, useTheme } from '../libs/theme';
import { usePermission } from '../services/usePermission';
import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';

interface CameraPermissionGateProps {
  /** Explains what the screen needs the camera for. */
  message: string;
  /** A way to continue without the camera. */
  secondaryAction?: ButtonProps;
}

/** Renders `children` while the camera is allowed, and otherwise asks for it. */
export function CameraPermissionGate({
  message,
  secondaryAction,
  children,
}: PropsWithChildren<CameraPermissionGateProps>) {
  const { t } = useTranslation(['scan', 'common']);
  const { colors } = useTheme();
  const { status, request, openSettings } = usePermission('camera');

  if (status === null) {
    return null;
  }
  if (status === 'granted') {
    return children;
  }
  const isBlocked = status === 'blocked';
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration="camera"
        title={t(isBlocked ? 'camera.blockedTitle' : 'camera.requestTitle')}
        message={message}
        action={
          isBlocked
            ? { label: t('common:openSettings'), onPress: openSettings }
            : { label: t('camera.allow'), onPress: request }
        }
        secondaryAction={secondaryAction}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
