import './testing/mockNativeLibraries';
import { captureRef } from 'react-native-view-shot';
import { viewCaptureService } from './viewCapture';

it.each(['/tmp/a.jpg', 'file:///tmp/a.jpg'])(
  'resolves with a file URI when the library returns %s',
  async result => {
    jest.mocked(captureRef).mockResolvedValue(result);

    const { uri } = await viewCaptureService.captureView({ current: null });

    expect(uri).toBe('file:///tmp/a.jpg');
  },
);
