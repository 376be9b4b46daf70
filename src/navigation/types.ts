import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './routes/account';
import type { MatchDayRoutes } from './routes/matchDay';
import type { OrganizerRoutes } from './routes/organizer';
import type { PlayRoutes } from './routes/play';
import type { PlayerRoutes } from './routes/player';
import type { SignInRoutes } from './routes/signIn';

export type TabRoutes = {
  Discover: undefined;
  Prizes:
    { campaignId?: string; section?: 'rewards' | 'redemptions' } | undefined;
  Organizer: undefined;
  Account: undefined;
};

export type RootRoutes = SignInRoutes &
  AccountRoutes &
  PlayerRoutes &
  PlayRoutes &
  OrganizerRoutes &
  MatchDayRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<RootRoutes>
>;

// Types `useNavigation()` without an annotation.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
