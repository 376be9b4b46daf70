import { useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { Drop } from '../../api/types';
import { dropKindColors, useTheme } from '../../libs/theme';
import type {
  MapCircle,
  MapPadding,
  MapPin,
  MapPinState,
  MapViewHandle,
} from '../../services/map.service';
import { useServices } from '../../services/ServicesContext';
import { getPinState } from './dropStatus';
import { computeHuntArea } from './mapAreas';
import type { Hunt } from './useHunt';

/** In a dense cluster of drops, more circles would hide the streets. */
const MAX_IN_RANGE_CIRCLE_COUNT = 3;

interface HuntMapProps {
  ref: Ref<MapViewHandle>;
  hunt: Hunt;
  selectedDrop: Drop | undefined;
  padding: MapPadding;
  onSelect(dropId: string | null): void;
}

function buildCircles(hunt: Hunt, selectedDrop: Drop | undefined): MapCircle[] {
  const isInRange = (drop: Drop) =>
    getPinState(hunt.getStatus(drop)) === 'inRange';
  const drops = new Set(
    hunt.nearestDrops.filter(isInRange).slice(0, MAX_IN_RANGE_CIRCLE_COUNT),
  );
  const focusedDrop = selectedDrop ?? hunt.nextDrop;
  if (focusedDrop) {
    drops.add(focusedDrop);
  }
  return [...drops].map(drop => ({
    id: drop.id,
    center: { lat: drop.lat, lng: drop.lng },
    radiusM: drop.radiusM,
    color: dropKindColors[drop.kind],
    isPulsing: isInRange(drop),
  }));
}

/** Translating is slow next to the rest of a fix's work, so each label is built once. */
function usePinBuilder() {
  const { t } = useTranslation(['map', 'common']);

  return useMemo(() => {
    const pinsByDrop = new WeakMap<Drop, MapPin>();
    return (drop: Drop, state: MapPinState): MapPin => {
      const cachedPin = pinsByDrop.get(drop);
      if (cachedPin?.state === state) {
        return cachedPin;
      }
      const { id, lat, lng, kind, title } = drop;
      const accessibilityLabel = t(`pin.${state}`, {
        title,
        kind: t(`common:dropKind.${kind}`),
      });
      const pin = { id, lat, lng, kind, state, accessibilityLabel };
      pinsByDrop.set(drop, pin);
      return pin;
    };
  }, [t]);
}

export function HuntMap({
  ref,
  hunt,
  selectedDrop,
  padding,
  onSelect,
}: HuntMapProps) {
  const { t } = useTranslation('map');
  const { MapView } = useServices().views;
  const theme = useTheme();
  const buildPin = usePinBuilder();
  const [initialArea] = useState(() =>
    computeHuntArea(hunt.campaign, hunt.drops),
  );

  return (
    <MapView
      ref={ref}
      initialArea={initialArea}
      colorScheme={theme.name}
      accessibilityLabel={t('mapLabel')}
      pins={hunt.drops.map(drop =>
        buildPin(drop, getPinState(hunt.getStatus(drop))),
      )}
      circles={buildCircles(hunt, selectedDrop)}
      userPosition={hunt.location.fix}
      padding={padding}
      getClusterLabel={count => t('cluster', { count })}
      onPinPress={onSelect}
      onPress={() => onSelect(null)}
    />
  );
}
