export type MatchDayRoutes = {
  Fulfilment: { campaignId?: string } | undefined;
  StaffInvitation: { token: string };
};

export const matchDayScreens = <></>;
