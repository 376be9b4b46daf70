import { captureRef } from 'react-native-view-shot';
import type { ViewCaptureService } from '../services/viewCapture.service';
import { describeJpegFile } from './files/paths';

export const viewCaptureService: ViewCaptureService = {
  async captureView(viewRef) {
    const path = await captureRef(viewRef, { format: 'jpg', quality: 0.9 });
    return describeJpegFile(path);
  },
};
