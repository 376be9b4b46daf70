import type { NavigatorScreenParams } from '@react-navigation/native';
import { InviteScreen } from '../../screens/Invite/InviteScreen';
import { ScanQrScreen } from '../../screens/ScanQr/ScanQrScreen';
import { SignInLinkScreen } from '../../screens/SignInLink/SignInLinkScreen';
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
    <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
      <Stack.Screen name="ScanQr" component={ScanQrScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
    </Stack.Group>
  </>
);
