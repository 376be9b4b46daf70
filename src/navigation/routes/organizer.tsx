export type OrganizerRoutes = {
  OrganizerApplication: undefined;
  AdminApplications: undefined;
};

export const organizerScreens = <></>;
