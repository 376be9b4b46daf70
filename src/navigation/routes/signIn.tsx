import { WelcomeScreen } from '../../screens/Welcome/WelcomeScreen';
import { Stack } from '../Stack';

export type SignInRoutes = {
  Welcome: undefined;
};

export const signInScreens = (
  <Stack.Screen name="Welcome" component={WelcomeScreen} />
);
