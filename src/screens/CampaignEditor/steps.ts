export const CAMPAIGN_STEPS = [
  'basics',
  'area',
  'schedule',
  'players',
] as const;

export type CampaignStep = (typeof CAMPAIGN_STEPS)[number];
