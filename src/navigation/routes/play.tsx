import type { DropContent } from '../../screens/Drop/dropSession';

export type PlayRoutes = {
  CampaignMap: { campaignId: string };
  DropPreview: { drop: DropContent };
};

export const playScreens = <></>;
