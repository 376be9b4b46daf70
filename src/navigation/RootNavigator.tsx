import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { SessionTasks } from '../background/SessionTasks';
import { useTheme } from '../libs/theme';
import { useServices } from '../services/ServicesContext';
import { useOptionalUser, usePreferences } from '../stores/StoresContext';
import { accountScreens } from './routes/account';
import { matchDayScreens } from './routes/matchDay';
import { organizerScreens } from './routes/organizer';
import { playScreens } from './routes/play';
import { playerScreens } from './routes/player';
import { onboardingScreens, signInScreens } from './routes/signIn';
import { Stack } from './Stack';

function useNavigationTheme() {
  const { name, colors } = useTheme();
  return useMemo(() => {
    const base = name === 'dark' ? DarkTheme : DefaultTheme;
    const { background } = colors;
    return {
      ...base,
      colors: { ...base.colors, background, card: background },
    };
  }, [name, colors]);
}

function selectScreens(isSignedIn: boolean, hasSeenPermissions: boolean) {
  if (!isSignedIn) {
    return signInScreens;
  }
  if (!hasSeenPermissions) {
    return onboardingScreens;
  }
  return (
    <>
      {accountScreens}
      {playerScreens}
      {playScreens}
      {organizerScreens}
      {matchDayScreens}
    </>
  );
}

export function RootNavigator() {
  const { splash } = useServices();
  const isSignedIn = useOptionalUser() !== null;
  const hasSeenPermissions = usePreferences(state => state.hasSeenPermissions);

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={splash.hideSplash}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {selectScreens(isSignedIn, hasSeenPermissions)}
      </Stack.Navigator>
      {isSignedIn && <SessionTasks />}
    </NavigationContainer>
  );
}
