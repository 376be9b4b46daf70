export type PlayRoutes = {
  CampaignMap: { campaignId: string };
};

export const playScreens = <></>;
