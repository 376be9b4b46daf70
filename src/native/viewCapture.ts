import { captureRef } from 'react-native-view-shot';
import type { ViewCaptureService } from '../services/viewCapture.service';
import { storePhoto } from './files/storePhoto';

export const viewCaptureService: ViewCaptureService = {
  async captureView(viewRef) {
    const path = await captureRef(viewRef, { format: 'jpg', quality: 0.9 });
    return storePhoto(path);
  },
};
