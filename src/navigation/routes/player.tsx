import { CampaignJoinScreen } from '../../screens/CampaignJoin/CampaignJoinScreen';
import { TicketScreen } from '../../screens/Ticket/TicketScreen';
import { Stack } from '../Stack';

export type PlayerRoutes = {
  CampaignJoin: { slug: string; referralToken?: string };
  Ticket: { redemptionId: string };
};

export const playerScreens = (
  <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
    <Stack.Screen
      name="CampaignJoin"
      component={CampaignJoinScreen}
      getId={({ params }) => params.slug}
    />
    <Stack.Screen name="Ticket" component={TicketScreen} />
  </Stack.Group>
);
