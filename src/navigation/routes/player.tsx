export type PlayerRoutes = {
  CampaignJoin: { slug: string; referralToken?: string };
  Ticket: { redemptionId: string };
};

export const playerScreens = <></>;
