import { toCanvas } from 'html-to-image';
import type { LocalFile } from '../../../src/services/files.service';
import type { ViewCaptureService } from '../../../src/services/viewCapture.service';
import { createLocalFile } from './files';

function encodeJpeg(canvas: HTMLCanvasElement) {
  return new Promise<LocalFile>((resolve, reject) =>
    canvas.toBlob(
      blob =>
        blob
          ? resolve(createLocalFile(blob, 'photo.jpg'))
          : reject(new Error('The canvas to encode is empty')),
      'image/jpeg',
    ),
  );
}

export async function captureImage(uri: string) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return encodeJpeg(canvas);
}

export const browserViewCapture: ViewCaptureService = {
  async captureView({ current: element }) {
    if (!(element instanceof HTMLElement)) {
      throw new Error('viewRef is not attached to a view');
    }
    return encodeJpeg(await toCanvas(element, { pixelRatio: 2 }));
  },
};
