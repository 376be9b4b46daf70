import { createViewMock } from './createViewMock';
import { writeFile } from './fileSystemMock';

export const cameraHardware = {
  device: undefined as { hasTorch: boolean } | undefined,
};

beforeEach(() => {
  cameraHardware.device = { hasTorch: true };
});

const photoOutput = {
  async capturePhotoToFile() {
    await writeFile('/tmp/photo.jpg', 'JPEG');
    return { filePath: '/tmp/photo.jpg' };
  },
};

export const Camera = createViewMock('Camera');
export const CommonResolutions = {};
export const useCameraDevice = () => cameraHardware.device;
export const usePhotoOutput = () => photoOutput;

export const useBarcodeScannerOutput = jest.fn(
  (options: { onBarcodeScanned(barcodes: { rawValue: string }[]): void }) =>
    options,
);

/** The scanner reports the codes in view for every camera frame. */
export function emitCameraFrame(...texts: string[]) {
  useBarcodeScannerOutput.mock.lastCall?.[0].onBarcodeScanned(
    texts.map(rawValue => ({ rawValue })),
  );
}
