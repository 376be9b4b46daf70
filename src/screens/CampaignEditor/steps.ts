import type { CampaignValues } from '../../forms/campaignForm';

export const CAMPAIGN_STEPS = [
  'basics',
  'area',
  'schedule',
  'players',
] as const;

export type CampaignStep = (typeof CAMPAIGN_STEPS)[number];

export const FIELDS_BY_STEP: Record<CampaignStep, (keyof CampaignValues)[]> = {
  basics: [
    'name',
    'description',
    'organizerName',
    'organizerType',
    'coverImageUrl',
  ],
  area: ['center', 'radiusKm'],
  schedule: ['timeZone', 'startsAt', 'endsAt'],
  players: ['slug', 'pickupInstructions', 'rulesText'],
};

/** Returns the earliest step that shows any of `fieldNames`. */
export function findFirstStep(fieldNames: string[]) {
  return CAMPAIGN_STEPS.find(step =>
    FIELDS_BY_STEP[step].some(name => fieldNames.includes(name)),
  );
}
