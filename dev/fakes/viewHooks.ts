import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { ArSceneProps } from '../../src/services/ar.service';
import type {
  CameraViewProps,
  QrScannerProps,
} from '../../src/services/camera.service';
import type { FakeDevice } from './createFakeDevice';

/** Calls `onReady` or `onError` when the camera starts. */
export function useFakeCamera(
  device: FakeDevice,
  props: Pick<CameraViewProps, 'isActive' | 'onReady' | 'onError'>,
) {
  const hasCamera = useStore(device, state => state.hasCamera);
  const reportStart = useEffectEvent(() =>
    hasCamera
      ? props.onReady?.()
      : props.onError?.(new Error('The device has no camera')),
  );
  useEffect(() => {
    if (props.isActive) {
      reportStart();
    }
  }, [props.isActive, hasCamera]);
}

/** Passes `qrCodeText` to `onScan` once. */
export function useFakeScanner(device: FakeDevice, props: QrScannerProps) {
  const qrCodeText = useStore(device, state => state.qrCodeText);
  const reportScan = useEffectEvent(props.onScan);
  useFakeCamera(device, props);
  useEffect(() => {
    if (props.isActive && qrCodeText !== null) {
      device.update({ qrCodeText: null });
      reportScan(qrCodeText);
    }
  }, [device, props.isActive, qrCodeText]);
}

/** Reports tracking and visibility, and returns whether the model is placed. */
export function useFakeTracking(device: FakeDevice, props: ArSceneProps) {
  const { arTrackingState, isModelInView } = useStore(device);
  const isTracking = arTrackingState === 'tracking';
  const isVisible = isTracking && isModelInView;
  const reportTracking = useEffectEvent(() =>
    props.onTrackingStateChange?.(arTrackingState),
  );
  const reportVisibility = useEffectEvent(() =>
    props.onModelVisibilityChange?.(isVisible),
  );
  useEffect(() => void reportTracking(), [arTrackingState]);
  useEffect(() => void reportVisibility(), [isVisible]);
  return isTracking;
}
