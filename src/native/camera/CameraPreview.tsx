import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  Camera,
  useCameraDevice,
  type CameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';
import { useExclusiveSession } from '../useExclusiveSession';

/** `useCameraDevice` is undefined both while loading and without a camera. */
const DEVICE_TIMEOUT_MS = 5_000;

interface SessionProps {
  output: CameraOutput;
  isTorchOn?: boolean;
  onReady?(): void;
  onError?(error: Error): void;
}

interface CameraPreviewProps extends SessionProps {
  facing: 'front' | 'back';
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
}

function CameraSession({
  device,
  output,
  isTorchOn,
  onReady,
  onError,
}: SessionProps & { device: CameraDevice }) {
  const [isRunning, setIsRunning] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive
      // Keeps photos upright in this portrait app, however the phone is tilted.
      orientationSource="interface"
      // Setting any mode fails on a stopped session or a device without a torch.
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      onStarted={() => {
        setIsRunning(true);
        onReady?.();
      }}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

/** The live camera image behind the QR scanner and the photo camera. */
export function CameraPreview({
  facing,
  isActive,
  style,
  ...sessionProps
}: CameraPreviewProps) {
  const device = useCameraDevice(facing);
  const hasSession = useExclusiveSession(isActive);

  const reportMissingDevice = useEffectEvent(() =>
    sessionProps.onError?.(new Error(`Device has no ${facing} camera`)),
  );
  useEffect(() => {
    if (device) {
      return;
    }
    const timer = setTimeout(() => reportMissingDevice(), DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  return (
    <View style={[styles.container, style]}>
      {hasSession && device ? (
        <CameraSession device={device} {...sessionProps} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
