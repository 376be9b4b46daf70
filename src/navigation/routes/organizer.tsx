import type { Campaign, Drop, Reward } from '../../api/types';
import { AdminApplicationsScreen } from '../../screens/AdminApplications/AdminApplicationsScreen';
import { CampaignEditorScreen } from '../../screens/CampaignEditor/CampaignEditorScreen';
import type { CampaignStep } from '../../screens/CampaignEditor/steps';
import { DropEditorScreen } from '../../screens/DropEditor/DropEditorScreen';
import { OrganizerApplicationScreen } from '../../screens/OrganizerApplication/OrganizerApplicationScreen';
import { OrganizerCampaignScreen } from '../../screens/OrganizerCampaign/OrganizerCampaignScreen';
import { RewardEditorScreen } from '../../screens/RewardEditor/RewardEditorScreen';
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
      name="OrganizerApplication"
      component={OrganizerApplicationScreen}
    />
    <Stack.Screen
      name="AdminApplications"
      component={AdminApplicationsScreen}
    />
    <Stack.Screen
      name="OrganizerCampaign"
      component={OrganizerCampaignScreen}
    />
    <Stack.Screen name="CampaignEditor" component={CampaignEditorScreen} />
    <Stack.Screen name="DropEditor" component={DropEditorScreen} />
    <Stack.Screen name="RewardEditor" component={RewardEditorScreen} />
  </>
);
