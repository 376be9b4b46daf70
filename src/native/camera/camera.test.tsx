import '../__tests__/mockNativeLibraries';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type {
  CameraViewHandle,
  QrScannerProps,
} from '../../services/camera.service';
import { cameraHardware, emitCameraFrame } from '../__tests__/cameraMock';
import { advanceTimers } from '../../__tests__/advanceTimers';
import { TEARDOWN_DELAY_MS } from '../useExclusiveSession';
import { CameraView } from './CameraView';
import { QrScanner } from './QrScanner';

function renderScanner(props: Partial<QrScannerProps> = {}) {
  const onScan = jest.fn();
  render(<QrScanner isActive onScan={onScan} {...props} />);
  return onScan;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => advanceTimers(TEARDOWN_DELAY_MS));

describe('QrScanner', () => {
  it('reports a code once while it stays in view', async () => {
    const onScan = renderScanner();

    for (let second = 0; second < 5; second += 1) {
      emitCameraFrame('A');
      await advanceTimers(1_000);
    }

    expect(onScan.mock.calls).toEqual([['A']]);
  });

  it('reports another code at once', () => {
    const onScan = renderScanner();

    emitCameraFrame('A');
    emitCameraFrame('A', 'B');

    expect(onScan.mock.calls).toEqual([['A'], ['B']]);
  });

  it('reports a code again after it was out of view', async () => {
    const onScan = renderScanner();

    emitCameraFrame('A');
    await advanceTimers(3_000);
    emitCameraFrame('A');

    expect(onScan).toHaveBeenCalledTimes(2);
  });

  it('releases the camera while inactive', () => {
    renderScanner({ isActive: false });

    expect(screen.queryByTestId('Camera')).toBeNull();
  });

  it('reports a device without a back camera instead of throwing', async () => {
    cameraHardware.device = undefined;
    const onError = jest.fn();
    renderScanner({ onError });

    await advanceTimers(5_000);

    expect(onError).toHaveBeenCalledWith(
      new Error('Device has no back camera'),
    );
  });

  it('sets the torch only once the session is running', () => {
    renderScanner({ isTorchOn: true });
    expect(screen.getByTestId('Camera').props.torchMode).toBeUndefined();

    fireEvent(screen.getByTestId('Camera'), 'started');

    expect(screen.getByTestId('Camera')).toHaveProp('torchMode', 'on');
  });

  it('never sets the torch on a device without one', () => {
    cameraHardware.device = { hasTorch: false };
    renderScanner({ isTorchOn: true });

    fireEvent(screen.getByTestId('Camera'), 'started');

    expect(screen.getByTestId('Camera').props.torchMode).toBeUndefined();
  });
});

describe('CameraView', () => {
  it('resolves with a file URI among the user’s files', async () => {
    const ref = createRef<CameraViewHandle>();
    render(<CameraView ref={ref} facing="front" isActive />);

    const photo = await ref.current?.capturePhoto();

    expect(photo?.uri).toMatch(/^file:\/\/\/cache\/user\/.+\.jpg$/);
  });

  it('orients photos by the interface', () => {
    render(<CameraView facing="back" isActive />);

    expect(screen.getByTestId('Camera')).toHaveProp(
      'orientationSource',
      'interface',
    );
  });
});
