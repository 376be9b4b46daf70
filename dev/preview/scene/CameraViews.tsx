import { useImperativeHandle } from 'react';
import type {
  CameraViewProps,
  QrScannerProps,
} from '../../../src/services/camera.service';
import { useFakeCamera, useFakeScanner } from '../../fakes/viewHooks';
import { device } from '../device';
import { captureImage } from '../services/capture';
import { BACKDROP_URI } from './backdrop';
import { Scene } from './Scene';

export function QrScanner(props: QrScannerProps) {
  useFakeScanner(device, props);
  return (
    <Scene testID="qr-scanner" hasBackdrop style={props.style}>
      {props.isTorchOn && <div className="scene-torch" />}
    </Scene>
  );
}

export function CameraView({ ref, ...props }: CameraViewProps) {
  useFakeCamera(device, props);
  useImperativeHandle(ref, () => ({
    capturePhoto: () => captureImage(BACKDROP_URI),
  }));
  return <Scene testID="camera" hasBackdrop style={props.style} />;
}
