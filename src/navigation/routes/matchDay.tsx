import { CampaignBreakdownScreen } from '../../screens/CampaignBreakdown/CampaignBreakdownScreen';
import { DropImportScreen } from '../../screens/DropImport/DropImportScreen';
import { FlaggedPlayersScreen } from '../../screens/FlaggedPlayers/FlaggedPlayersScreen';
import { FulfilmentScreen } from '../../screens/Fulfilment/FulfilmentScreen';
import { PosterScreen } from '../../screens/Poster/PosterScreen';
import { SponsorReportScreen } from '../../screens/SponsorReport/SponsorReportScreen';
import { StaffInvitationScreen } from '../../screens/StaffInvitation/StaffInvitationScreen';
import { Stack } from '../Stack';

export type MatchDayRoutes = {
  CampaignBreakdown: {
    campaignId: string;
    list: 'drops' | 'rewards' | 'questions';
  };
  DropImport: { campaignId: string };
  FlaggedPlayers: { campaignId: string };
  Poster: { campaignId: string };
  SponsorReport: { campaignId: string };
  Fulfilment: { campaignId?: string } | undefined;
  StaffInvitation: { token: string };
};

export const matchDayScreens = (
  <>
    <Stack.Screen
      name="CampaignBreakdown"
      component={CampaignBreakdownScreen}
    />
    <Stack.Screen name="DropImport" component={DropImportScreen} />
    <Stack.Screen name="FlaggedPlayers" component={FlaggedPlayersScreen} />
    <Stack.Screen name="Poster" component={PosterScreen} />
    <Stack.Screen name="SponsorReport" component={SponsorReportScreen} />
    <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
      <Stack.Screen name="Fulfilment" component={FulfilmentScreen} />
      <Stack.Screen
        name="StaffInvitation"
        component={StaffInvitationScreen}
        getId={({ params }) => params.token}
      />
    </Stack.Group>
  </>
);
