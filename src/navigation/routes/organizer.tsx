import type { Campaign, Drop, Reward } from '../../api/types';
import type { CampaignStep } from '../../screens/CampaignEditor/steps';
import { OrganizerCampaignScreen } from '../../screens/OrganizerCampaign/OrganizerCampaignScreen';
import { Stack } from '../Stack';

/** An editor takes a snapshot of its record, so that a refetch never resets the form. */
export type OrganizerRoutes = {
  OrganizerApplication: undefined;
  AdminApplications: undefined;
  OrganizerCampaign: { campaignId: string };
  CampaignEditor: { campaign?: Campaign; step?: CampaignStep };
  DropEditor: { campaign: Campaign; drop?: Drop };
  RewardEditor: { campaign: Campaign; reward?: Reward };
};

export const organizerScreens = (
  <>
    <Stack.Screen
      name="OrganizerCampaign"
      component={OrganizerCampaignScreen}
    />
  </>
);
