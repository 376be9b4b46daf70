import type { Campaign } from '../../api/types';

export const METERS_PER_KILOMETER = 1000;

export function getCampaignArea({ centerLat, centerLng, radiusKm }: Campaign) {
  return {
    center: { lat: centerLat, lng: centerLng },
    radiusM: radiusKm * METERS_PER_KILOMETER,
  };
}
