import { CodeSignInScreen } from '../../screens/CodeSignIn/CodeSignInScreen';
import { EmailSignInScreen } from '../../screens/EmailSignIn/EmailSignInScreen';
import { PermissionsScreen } from '../../screens/Permissions/PermissionsScreen';
import { SignInLinkScreen } from '../../screens/SignInLink/SignInLinkScreen';
import { WelcomeScreen } from '../../screens/Welcome/WelcomeScreen';
import { Stack } from '../Stack';

export type SignInRoutes = {
  Welcome: undefined;
  EmailSignIn: undefined;
  CodeSignIn: { email: string };
  SignInLink: { token: string };
  Permissions: undefined;
};

export const signInScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
    <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
    <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
  </>
);

export const onboardingScreens = (
  <Stack.Screen name="Permissions" component={PermissionsScreen} />
);
