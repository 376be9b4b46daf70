import { useMemo } from 'react';
import Supercluster from 'supercluster';
import type { Coordinates } from '../../../src/libs/geo/coordinates';
import type {
  MapCircle,
  MapPin,
  MapViewProps,
} from '../../../src/services/map.service';
import {
  convertToWorldUnits,
  getZoomLevel,
  projectToScreen,
  type Camera,
} from './projection';

const USER_COLOR = '#0A84FF';
const CLUSTER_OPTIONS = { radius: 32, extent: 256, maxZoom: 17 };
const PIN_STATE_NAMES = {
  inRange: 'in-range',
  outOfRange: 'out-of-range',
  done: 'done',
};
const PIN_IMAGES = import.meta.glob<string>('../../../assets/pins/*@3x.png', {
  eager: true,
  import: 'default',
});

function getPinImage({ kind, state }: MapPin) {
  return PIN_IMAGES[
    `../../../assets/pins/${kind}-${PIN_STATE_NAMES[state]}@3x.png`
  ];
}

function getPlacement(camera: Camera, position: Coordinates) {
  const { x, y } = projectToScreen(camera, position);
  return { left: x, top: y };
}

function createClusterIndex(pins: readonly MapPin[] = []) {
  return new Supercluster<MapPin>(CLUSTER_OPTIONS).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

function Circle({ camera, circle }: { camera: Camera; circle: MapCircle }) {
  const { center, color, radiusM } = circle;
  const width = 2 * convertToWorldUnits(radiusM, center) * camera.scale;
  return (
    <div
      className="map-circle"
      data-pulsing={circle.isPulsing}
      style={{ ...getPlacement(camera, center), width, color }}
    />
  );
}

interface MapMarkersProps extends MapViewProps {
  camera: Camera;
  onClusterPress(pins: MapPin[]): void;
}

export function MapMarkers({
  camera,
  userPosition,
  ...props
}: MapMarkersProps) {
  const index = useMemo(() => createClusterIndex(props.pins), [props.pins]);
  const features = index.getClusters(
    [-180, -85, 180, 85],
    getZoomLevel(camera),
  );

  function renderFeature({ geometry, properties }: (typeof features)[number]) {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const style = getPlacement(camera, { lat, lng });
    if ('cluster' in properties) {
      const { cluster_id: clusterId, point_count: pinCount } = properties;
      const getPins = () =>
        index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties);
      return (
        <button
          key={clusterId}
          className="map-cluster"
          style={style}
          aria-label={props.getClusterLabel?.(pinCount)}
          onClick={() => props.onClusterPress(getPins())}
        >
          {pinCount}
        </button>
      );
    }
    return (
      <button
        key={properties.id}
        className="map-pin"
        data-state={properties.state}
        style={{ ...style, backgroundImage: `url(${getPinImage(properties)})` }}
        aria-label={properties.accessibilityLabel}
        onClick={() => props.onPinPress?.(properties.id)}
      />
    );
  }

  return (
    <>
      {props.circles?.map(circle => (
        <Circle key={circle.id} camera={camera} circle={circle} />
      ))}
      {userPosition && (
        <Circle
          camera={camera}
          circle={{
            id: 'accuracy',
            center: userPosition,
            radiusM: userPosition.accuracyM,
            color: USER_COLOR,
          }}
        />
      )}
      {features.map(renderFeature)}
      {userPosition && (
        <div className="map-user" style={getPlacement(camera, userPosition)} />
      )}
    </>
  );
}
