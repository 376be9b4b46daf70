import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '../../api/limits.gen';
import type { Place } from '../../api/places';
import type { Campaign } from '../../api/types';
import { FormTextField } from '../../components/form/FormTextField';
import { PositionField } from '../../components/form/PositionField';
import type { CampaignValues } from '../../forms/campaignForm';
import { parseDecimal } from '../../forms/numberInput';
import { useTheme } from '../../libs/theme';
import { METERS_PER_KILOMETER } from '../../libs/units';
import type { MapViewHandle } from '../../services/map.service';
import { useLocation } from '../../services/useLocation';
import { isTimeZoneSupported } from './timeZones';

/** The Atlantic, with Europe and the Americas in view. */
const WORLD_AREA = { center: { lat: 15, lng: -35 }, radiusM: 4_000_000 };
const SURROUNDINGS_RADIUS_M = 2000;

/** Clamps a radius that is still being typed, so that the map can always draw it. */
function getDrawnRadiusM(text: string) {
  const { minimum, maximum } = limits.AreaRadiusKm;
  const radiusKm = parseDecimal(text);
  return (
    (typeof radiusKm === 'number'
      ? Math.min(Math.max(radiusKm, minimum), maximum)
      : minimum) * METERS_PER_KILOMETER
  );
}

export function AreaStep({ campaign }: { campaign?: Campaign }) {
  const { t } = useTranslation('editors');
  const { colors } = useTheme();
  const { control, formState, setValue } = useFormContext<CampaignValues>();
  const [center, radiusText] = useWatch({
    control,
    name: ['center', 'radiusKm'],
  });
  const mapRef = useRef<MapViewHandle>(null);
  const radiusM = getDrawnRadiusM(radiusText);
  const area = center && { center, radiusM };
  const { timeZone, startsAt, endsAt } = formState.dirtyFields;
  const hasSchedule = Boolean(campaign || timeZone || startsAt || endsAt);

  const fitArea = useEffectEvent(() => area && mapRef.current?.fitArea(area));
  const hasCenter = center !== null;
  useEffect(() => {
    fitArea();
  }, [radiusM, hasCenter]);

  // Starts near the organizer if location is already allowed. It never prompts.
  const { fix } = useLocation(!hasCenter);
  const showSurroundings = useEffectEvent(() => {
    if (fix && !center) {
      mapRef.current?.fitArea({ center: fix, radiusM: SURROUNDINGS_RADIUS_M });
    }
  });
  const hasFix = fix !== null;
  useEffect(() => showSurroundings(), [hasFix]);

  function adoptTimeZone(place: Place) {
    if (!hasSchedule && isTimeZoneSupported(place.timeZone)) {
      setValue('timeZone', place.timeZone);
    }
  }

  return (
    <>
      <PositionField
        control={control}
        name="center"
        dependentField="radiusKm"
        mapRef={mapRef}
        initialArea={area ?? WORLD_AREA}
        focusRadiusM={radiusM}
        circles={area ? [{ ...area, id: 'area', color: colors.accent }] : []}
        onPlaceSelect={adoptTimeZone}
      />
      <FormTextField
        control={control}
        name="radiusKm"
        label={t('campaign.radius')}
        hint={t('campaign.radiusHint')}
        suffix="km"
        decimal
      />
    </>
  );
}
