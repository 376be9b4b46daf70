import { useRef } from 'react';
import {
  useBarcodeScannerOutput,
  type Barcode,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../../services/camera.service';
import { CameraPreview } from './CameraPreview';

// A new array on each render would rebuild the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** A code must be out of view for this long before it is reported again. */
const REPEAT_INTERVAL_MS = 2_000;

export function QrScanner({ onScan, ...previewProps }: QrScannerProps) {
  const lastSeenAtByText = useRef(new Map<string, number>()).current;

  function handleBarcodes(barcodes: Barcode[]) {
    const now = Date.now();
    for (const [text, lastSeenAt] of lastSeenAtByText) {
      if (now - lastSeenAt > REPEAT_INTERVAL_MS) {
        lastSeenAtByText.delete(text);
      }
    }
    for (const { rawValue } of barcodes) {
      if (!rawValue || !previewProps.isActive) {
        continue;
      }
      const isRepeat = lastSeenAtByText.has(rawValue);
      lastSeenAtByText.set(rawValue, now);
      if (!isRepeat) {
        onScan(rawValue);
      }
    }
  }

  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: handleBarcodes,
    onError: error => previewProps.onError?.(error),
  });

  return <CameraPreview facing="back" output={output} {...previewProps} />;
}
