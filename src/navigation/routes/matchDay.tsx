import { FulfilmentScreen } from '../../screens/Fulfilment/FulfilmentScreen';
import { Stack } from '../Stack';

export type MatchDayRoutes = {
  Fulfilment: { campaignId?: string } | undefined;
  StaffInvitation: { token: string };
};

export const matchDayScreens = (
  <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
    <Stack.Screen name="Fulfilment" component={FulfilmentScreen} />
  </Stack.Group>
);
