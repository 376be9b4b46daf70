import type { MapPin, MapViewProps } from '../../services/map.service';
import { GoogleMapView } from '../map/GoogleMapView';

export const MAP_CENTER = { lat: 38.7, lng: -9.1 };

export function buildPin(id: string, fields: Partial<MapPin> = {}): MapPin {
  return {
    ...MAP_CENTER,
    id,
    kind: 'collectible',
    state: 'outOfRange',
    accessibilityLabel: `Drop ${id}`,
    ...fields,
  };
}

export function buildMap(props: Partial<MapViewProps> = {}) {
  return (
    <GoogleMapView
      initialArea={{ center: MAP_CENTER, radiusM: 200 }}
      colorScheme="dark"
      accessibilityLabel="Map"
      {...props}
    />
  );
}
