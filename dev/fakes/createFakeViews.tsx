import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import type {
  ArSceneProps,
  ModelViewerProps,
} from '../../src/services/ar.service';
import type {
  CameraViewProps,
  QrScannerProps,
} from '../../src/services/camera.service';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker.service';
import type { MapViewProps } from '../../src/services/map.service';
import type { NativeViews } from '../../src/services/services';
import type { FakeDevice } from './createFakeDevice';
import { createFakeFile } from './files';
import { useFakeCamera, useFakeScanner, useFakeTracking } from './viewHooks';

function MapView({ ref, pins = [], onPinPress, ...props }: MapViewProps) {
  useImperativeHandle(ref, () => ({
    centerOn() {},
    fitArea() {},
    fitCoordinates() {},
  }));
  return (
    <View testID="map" aria-label={props.accessibilityLabel}>
      {pins.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.accessibilityLabel}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </View>
  );
}

function ModelViewer(props: ModelViewerProps) {
  const reportLoad = useEffectEvent(() => props.onModelLoad?.());
  useEffect(() => void reportLoad(), []);
  return props.isModelHidden ? null : (
    <Pressable testID="model" onPress={() => props.onModelPress?.()} />
  );
}

function DateTimePicker({ title }: DateTimePickerProps) {
  return <View testID="date-time-picker" aria-label={title} />;
}

/**
 * Views that draw nothing. `fireEvent` reaches their callbacks through a test
 * ID, as in `fireEvent(screen.getByTestId('map'), 'longPress', coordinates)`.
 */
export function createFakeViews(device: FakeDevice): NativeViews {
  function ArScene(props: ArSceneProps) {
    const isTracking = useFakeTracking(device, props);
    return (
      <View testID="ar-scene">{isTracking && <ModelViewer {...props} />}</View>
    );
  }

  function QrScanner(props: QrScannerProps) {
    useFakeScanner(device, props);
    return <View testID="qr-scanner" />;
  }

  function CameraView({ ref, ...props }: CameraViewProps) {
    useFakeCamera(device, props);
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => createFakeFile('photo.jpg', 'image/jpeg'),
    }));
    return <View testID="camera" />;
  }

  return {
    MapView,
    ArScene,
    ModelViewer,
    QrScanner,
    CameraView,
    DateTimePicker,
  };
}
