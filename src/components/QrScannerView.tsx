import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  fixedColors,
  radii,
  spacing,
  ThemeProvider,
  useTheme,
} from '../libs/theme';
import { useServices } from '../services/ServicesContext';
import { useIsAppActive } from '../services/useIsAppActive';
import { usePermission } from '../services/usePermission';
import { CameraPermissionGate } from './CameraPermissionGate';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { Text } from './Text';

const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

interface QrScannerViewProps {
  onScan(text: string): void;
  /** Says what to point the camera at. */
  hint: string;
  /** Ignores codes and keeps the camera running, so that resuming is instant. */
  isPaused?: boolean;
  /** Shrinks to a strip that keeps scanning, or to nothing without a camera. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the camera, in the dark theme. */
  children?: ReactNode;
}

/** A QR scanner with its permission prompt, viewfinder and torch. It fills its parent. */
export function QrScannerView({ style, ...props }: QrScannerViewProps) {
  const { t } = useTranslation('scan');
  const { status } = usePermission('camera');

  if (props.isCompact && status !== 'granted') {
    return null;
  }
  return (
    <View style={[styles.container, !props.isCompact && styles.fill, style]}>
      <CameraPermissionGate message={t('camera.scanReason')}>
        <Scanner {...props} />
      </CameraPermissionGate>
    </View>
  );
}

function Scanner({
  onScan,
  hint,
  isPaused,
  isCompact,
  children,
}: QrScannerViewProps) {
  const { t } = useTranslation(['scan', 'common']);
  const { colors } = useTheme();
  const { QrScanner } = useServices().views;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return isCompact ? null : (
      <EmptyState
        illustration="camera"
        title={t('camera.failedTitle')}
        message={t('camera.failedMessage')}
        action={{
          label: t('common:retry'),
          onPress: () => setHasFailed(false),
        }}
      />
    );
  }

  return (
    <ThemeProvider name="dark">
      <View style={[styles.camera, isCompact ? styles.strip : styles.fill]}>
        <QrScanner
          isActive={isFocused && isAppActive}
          isTorchOn={isTorchOn}
          style={StyleSheet.absoluteFill}
          onScan={text => !isPaused && onScan(text)}
          onError={() => setHasFailed(true)}
        />
        <View style={styles.hint}>
          <Text variant="subheadStrong" align="center">
            {hint}
          </Text>
        </View>
        {!isCompact && (
          <View aria-hidden style={styles.viewfinder}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100">
              <Path
                d={CORNERS_PATH}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2.2}
                strokeLinecap="round"
              />
            </Svg>
          </View>
        )}
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t('torch')}
          variant="floating"
          selected={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        {children}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  fill: { flex: 1 },
  camera: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.screen,
    backgroundColor: fixedColors.black,
  },
  strip: {
    minHeight: 112,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  hint: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: fixedColors.scrim,
  },
  viewfinder: { width: 240, height: 240, flexShrink: 1 },
});
