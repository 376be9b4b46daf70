import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Campaign } from '../../api/types';
import { PositionField } from '../../components/form/PositionField';
import type { DropValues } from '../../forms/dropForm';
import { getCampaignArea } from '../../libs/geo/campaignArea';
import { dropKindColors, fixedColors } from '../../libs/theme';
import type {
  MapCircle,
  MapPin,
  MapViewHandle,
} from '../../services/map.service';

const MIN_FOCUS_RADIUS_M = 120;

/** The drop's pin and radius within the campaign's area. */
export function DropPositionField({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation('editors');
  const { control } = useFormContext<DropValues>();
  const [position, kind, radiusM] = useWatch({
    control,
    name: ['position', 'kind', 'radiusM'],
  });
  const mapRef = useRef<MapViewHandle>(null);
  const area = getCampaignArea(campaign);
  const focusRadiusM = Math.max(radiusM, MIN_FOCUS_RADIUS_M);
  const circles: MapCircle[] = [
    { ...area, id: 'area', color: fixedColors.grey },
  ];
  const pins: MapPin[] = [];
  if (position) {
    const id = 'drop';
    const accessibilityLabel = t('drop.pin');
    circles.push({
      id,
      center: position,
      radiusM,
      color: dropKindColors[kind],
    });
    pins.push({ ...position, id, kind, state: 'inRange', accessibilityLabel });
  }

  return (
    <PositionField
      control={control}
      name="position"
      mapRef={mapRef}
      initialArea={
        position ? { center: position, radiusM: focusRadiusM } : area
      }
      focusRadiusM={focusRadiusM}
      pins={pins}
      circles={circles}
    />
  );
}
