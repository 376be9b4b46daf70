import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { DiscoverScreen } from '../screens/Discover/DiscoverScreen';
import { OrganizerConsoleScreen } from '../screens/OrganizerConsole/OrganizerConsoleScreen';
import { PrizesScreen } from '../screens/Prizes/PrizesScreen';
import { useCurrentUser } from '../stores/StoresContext';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';
import {
  useOpenNotifications,
  useOpenPendingLink,
  useOpenSignInLink,
} from './usePendingLinks';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  const { role } = useCurrentUser();
  useOpenSignInLink();
  useOpenPendingLink();
  useOpenNotifications();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Prizes" component={PrizesScreen} />
      {role !== 'player' && (
        <Tab.Screen name="Organizer" component={OrganizerConsoleScreen} />
      )}
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
