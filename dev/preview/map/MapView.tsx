import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../../src/services/map.service';
import { device } from '../device';
import { drawCity } from './drawCity';
import './map.css';
import { MapMarkers } from './MapMarkers';
import { mapStore } from './mapStore';
import { unprojectFromScreen, type Point, type Size } from './projection';
import { useMapCamera } from './useMapCamera';
import { useMapGestures } from './useMapGestures';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function MeasuredMap({ ref, size, ...props }: MapViewProps & { size: Size }) {
  const { colorScheme, isInteractive = true, pins, onLongPress } = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { camera, handle, panBy, zoomAround } = useMapCamera(
    props.initialArea,
    size,
    props.padding ?? NO_PADDING,
  );

  function handlePress(point: Point) {
    const position = unprojectFromScreen(camera, point);
    if (mapStore.getState().isTapToMoveEnabled) {
      device.update({ position });
    } else {
      props.onPress?.(position);
    }
  }

  const gestureHandlers = useMapGestures({
    onPan: panBy,
    onZoom: zoomAround,
    onPress: handlePress,
    onLongPress: point => onLongPress?.(unprojectFromScreen(camera, point)),
  });

  useImperativeHandle(ref, () => handle);

  useEffect(() => {
    drawCity(canvasRef.current!, camera, size, colorScheme);
  }, [camera, size, colorScheme]);

  useEffect(() => {
    if (isInteractive) {
      mapStore.setState({ pins: pins ?? [], onLongPress });
    }
  }, [isInteractive, pins, onLongPress]);

  return (
    <div className="map" inert={!isInteractive}>
      <canvas ref={canvasRef} {...gestureHandlers} />
      <MapMarkers
        {...props}
        camera={camera}
        onClusterPress={handle.fitCoordinates}
      />
    </div>
  );
}

export function MapView(props: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState<Size | null>(null);

  useLayoutEffect(() => {
    const container = containerRef.current!;
    function measureContainer() {
      // A screen that another one covers has no size, and keeps its camera.
      if (container.clientHeight > 0) {
        setSize({
          width: container.clientWidth,
          height: container.clientHeight,
        });
      }
    }
    const observer = new ResizeObserver(measureContainer);
    observer.observe(container);
    measureContainer();
    return () => observer.disconnect();
  }, []);

  return (
    <View
      role="region"
      aria-label={props.accessibilityLabel}
      style={[styles.map, props.style]}
    >
      <div ref={containerRef} className="map">
        {size && device.getState().hasMapsKey && (
          <MeasuredMap {...props} size={size} />
        )}
      </div>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
