import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { LocalFile } from './files.service';

export interface ViewCaptureService {
  /**
   * Renders a view to a JPEG at the screen's density. The view must be opaque
   * and `collapsable={false}`, and its images must have loaded. A live camera
   * preview is captured as black, so show the still photo instead.
   */
  captureView(viewRef: RefObject<View | null>): Promise<LocalFile>;
}
