import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Campaign, Drop } from '../../api/types';
import { Card } from '../../components';
import { getCampaignArea } from '../../libs/geo/campaignArea';
import { computeDistanceM } from '../../libs/geo/distance';
import { useTheme } from '../../libs/theme';
import type { MapArea, MapPin } from '../../services/map.service';
import { useServices } from '../../services/ServicesContext';

const MARGIN_M = 60;

/** Frames the drops, unless they spread over the whole of `campaignArea`. */
function computeInitialArea(drops: Drop[], campaignArea: MapArea): MapArea {
  const center = {
    lat: drops.reduce((sum, { lat }) => sum + lat, 0) / drops.length,
    lng: drops.reduce((sum, { lng }) => sum + lng, 0) / drops.length,
  };
  const distancesM = drops.map(drop => computeDistanceM(center, drop));
  const radiusM = Math.max(...distancesM) + MARGIN_M;
  return radiusM < campaignArea.radiusM ? { center, radiusM } : campaignArea;
}

interface DropsMapProps {
  campaign: Campaign;
  drops: Drop[];
  onDropPress(drop: Drop): void;
}

/** The active drops within the campaign's area, as players find them. */
export function DropsMap({ campaign, drops, onDropPress }: DropsMapProps) {
  const { t } = useTranslation('organizer');
  const { config, views } = useServices();
  const { name: colorScheme, colors } = useTheme();
  const area = getCampaignArea(campaign);
  const pins = useMemo(
    () =>
      drops
        .filter(drop => drop.active)
        .map(({ id, kind, lat, lng, title }): MapPin => ({
          id,
          kind,
          lat,
          lng,
          state: 'outOfRange',
          accessibilityLabel: t('drops.pin', { title }),
        })),
    [drops, t],
  );

  function handlePinPress(pinId: string) {
    const drop = drops.find(({ id }) => id === pinId);
    if (drop) {
      onDropPress(drop);
    }
  }

  if (!config.hasMapsKey) {
    return null;
  }
  return (
    <Card padded={false} style={styles.map}>
      <views.MapView
        initialArea={computeInitialArea(drops, area)}
        colorScheme={colorScheme}
        accessibilityLabel={t('drops.map')}
        pins={pins}
        circles={[{ ...area, id: 'area', color: colors.accent }]}
        getClusterLabel={count => t('dropCount', { count })}
        onPinPress={handlePinPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
});
