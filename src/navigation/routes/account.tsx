import type { NavigatorScreenParams } from '@react-navigation/native';
import { Stack } from '../Stack';
import { TabNavigator } from '../TabNavigator';
import type { TabRoutes } from '../types';

export type AccountRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ScanQr: undefined;
  Invite: { campaignId: string };
};

export const accountScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
  </>
);
