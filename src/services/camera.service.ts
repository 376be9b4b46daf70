import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LocalFile } from './files.service';

/** Mount camera views only while the camera permission is granted. */
interface CameraPreviewProps {
  /** Pass true only while the screen is focused and the app is active. */
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  /** The device has no such camera, or the camera failed. */
  onError?(error: Error): void;
}

export interface QrScannerProps extends CameraPreviewProps {
  isTorchOn?: boolean;
  /** Called once per code while it stays in view. */
  onScan(text: string): void;
}

export interface CameraViewHandle {
  /** Takes a JPEG of the camera image alone, without views drawn over it. */
  capturePhoto(): Promise<LocalFile>;
}

export interface CameraViewProps extends CameraPreviewProps {
  ref?: Ref<CameraViewHandle>;
  facing: 'front' | 'back';
  /** The preview is running and `capturePhoto` can be called. */
  onReady?(): void;
}
