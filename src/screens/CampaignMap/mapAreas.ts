import type { Campaign } from '../../api/types';
import { getCampaignArea } from '../../libs/geo/campaignArea';
import type { Coordinates } from '../../libs/geo/coordinates';
import { computeDistanceM } from '../../libs/geo/distance';
import type { MapArea } from '../../services/map.service';

const MIN_RADIUS_M = 150;
const MAX_PLAYER_RADIUS_M = 600;
const NEARBY_DROP_COUNT = 4;
/** Leaves room for the pins at the edge. */
const MARGIN_FACTOR = 1.1;

function computeRadiusM(center: Coordinates, points: readonly Coordinates[]) {
  return points.reduce(
    (radiusM, point) =>
      Math.max(radiusM, computeDistanceM(center, point) * MARGIN_FACTOR),
    MIN_RADIUS_M,
  );
}

/** The area of all drops. Those of the demo lie away from the campaign's center. */
export function computeHuntArea(
  campaign: Campaign,
  drops: readonly Coordinates[],
): MapArea {
  const campaignCenter = getCampaignArea(campaign).center;
  const { lat, lng } = (campaign.isDemo && drops[0]) || campaignCenter;
  return { center: { lat, lng }, radiusM: computeRadiusM({ lat, lng }, drops) };
}

/** The area around the player that shows the next few drops, at street level. */
export function computePlayerArea(
  { lat, lng }: Coordinates,
  nearestDrops: readonly Coordinates[],
): MapArea {
  const center = { lat, lng };
  const radiusM = computeRadiusM(
    center,
    nearestDrops.slice(0, NEARBY_DROP_COUNT),
  );
  return { center, radiusM: Math.min(radiusM, MAX_PLAYER_RADIUS_M) };
}
