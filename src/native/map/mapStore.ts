import { createStore, type StoreApi } from 'zustand';
import type {
  MapCircle,
  MapPin,
  MapUserPosition,
  MapViewProps,
} from '../../services/map.service';

type PinPosition = Pick<MapPin, 'id' | 'lat' | 'lng'>;

export type MapContent = Pick<
  MapViewProps,
  'pins' | 'circles' | 'userPosition' | 'onPinPress'
>;

interface MapState {
  /** Keeps its identity until a pin is added, removed or moved. */
  pinPositions: readonly PinPosition[];
  pinsById: ReadonlyMap<string, MapPin>;
  circles: readonly MapCircle[];
  userPosition: MapUserPosition | null;
  onPinPress?(pinId: string): void;
}

/**
 * The clustering library rebuilds its index whenever its children change. The
 * children therefore depend on `pinPositions` alone, and read the rest from here.
 */
export type MapStore = StoreApi<MapState>;

function hasSamePositions(
  positions: readonly PinPosition[],
  pinsById: MapState['pinsById'],
) {
  return (
    positions.length === pinsById.size &&
    positions.every(({ id, lat, lng }) => {
      const pin = pinsById.get(id);
      return pin?.lat === lat && pin.lng === lng;
    })
  );
}

function buildState(
  { pins = [], circles = [], userPosition = null, onPinPress }: MapContent,
  previousPositions: readonly PinPosition[],
): MapState {
  const pinsById = new Map(pins.map(pin => [pin.id, pin]));
  const pinPositions = hasSamePositions(previousPositions, pinsById)
    ? previousPositions
    : pins;
  return { pinPositions, pinsById, circles, userPosition, onPinPress };
}

export function createMapStore(content: MapContent): MapStore {
  return createStore(() => buildState(content, []));
}

export function updateMapStore(store: MapStore, content: MapContent): void {
  store.setState(state => buildState(content, state.pinPositions));
}
