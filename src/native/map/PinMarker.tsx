import { memo } from 'react';
import { Marker, type LatLng } from 'react-native-maps';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { MapPinState } from '../../services/map.service';
import type { MapStore } from './mapStore';
import { CENTER_ANCHOR, pinImages, TIP_ANCHOR } from './markerImages';

const Z_INDEX_BY_STATE: Record<MapPinState, number> = {
  done: 1,
  outOfRange: 2,
  inRange: 3,
};

interface PinMarkerProps {
  id: string;
  /** The clustering library recognizes a marker by this prop. */
  coordinate: LatLng;
  store: MapStore;
}

export const PinMarker = memo(({ id, coordinate, store }: PinMarkerProps) => {
  const pin = useStore(
    store,
    useShallow(state => state.pinsById.get(id)),
  );
  if (!pin) {
    return null;
  }

  return (
    <Marker
      identifier={id}
      coordinate={coordinate}
      image={pinImages[pin.kind][pin.state]}
      anchor={pin.state === 'inRange' ? TIP_ANCHOR : CENTER_ANCHOR}
      zIndex={Z_INDEX_BY_STATE[pin.state]}
      tracksViewChanges={false}
      accessibilityRole="button"
      accessibilityLabel={pin.accessibilityLabel}
      onPress={() => store.getState().onPinPress?.(id)}
    />
  );
});
