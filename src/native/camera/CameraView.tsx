import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services/camera.service';
import { storePhoto } from '../files/storePhoto';
import { CameraPreview } from './CameraPreview';

export function CameraView({ ref, ...previewProps }: CameraViewProps) {
  const output = usePhotoOutput({
    // The default container on iOS is HEIC, which the server does not accept.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await output.capturePhotoToFile({}, {});
        return storePhoto(filePath);
      },
    }),
    [output],
  );

  return <CameraPreview output={output} {...previewProps} />;
}
