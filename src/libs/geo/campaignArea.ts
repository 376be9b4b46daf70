import type { Campaign } from '../../api/types';
import { METERS_PER_KILOMETER } from '../units';

export function getCampaignArea({ centerLat, centerLng, radiusKm }: Campaign) {
  return {
    center: { lat: centerLat, lng: centerLng },
    radiusM: radiusKm * METERS_PER_KILOMETER,
  };
}
