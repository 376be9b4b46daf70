import { Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';
import Config from 'react-native-config';
import type { GoogleAuthorization } from '../../services/identity.service';
import { hasNativeErrorCode } from '../errors';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/**
 * AppAuth has no code for a closed browser. Android says so in English, and iOS
 * names error -3 of its general domain inside a localized sentence.
 */
const CANCELLATION_MESSAGE_PATTERN =
  /User cancelled flow|org\.openid\.appauth\.general\D*-3\b/;

/** Empty when Google sign-in is not configured for this platform. */
export function getGoogleClientId(): string {
  const clientId =
    Platform.OS === 'ios'
      ? Config.GOOGLE_IOS_CLIENT_ID
      : Config.GOOGLE_ANDROID_CLIENT_ID;
  return clientId ?? '';
}

/** Google requires the client id, reversed, as the redirect scheme. */
function getRedirectUri(clientId: string) {
  return `${clientId.split('.').reverse().join('.')}:/oauth2redirect`;
}

function isCancellation(error: unknown) {
  return (
    hasNativeErrorCode(error, 'access_denied') ||
    (error instanceof Error && CANCELLATION_MESSAGE_PATTERN.test(error.message))
  );
}

export async function authorizeWithGoogle(
  nonce: string,
): Promise<GoogleAuthorization | null> {
  const clientId = getGoogleClientId();
  const redirectUri = getRedirectUri(clientId);
  try {
    const { authorizationCode, codeVerifier } = await authorize({
      serviceConfiguration: GOOGLE_ENDPOINTS,
      clientId,
      redirectUrl: redirectUri,
      scopes: ['openid', 'email', 'profile'],
      // The server exchanges the code, so the app never holds Google's tokens.
      skipCodeExchange: true,
      additionalParameters: { nonce, prompt: 'select_account' },
    });
    if (!codeVerifier) {
      throw new Error('Google authorization has no codeVerifier');
    }
    return { code: authorizationCode, codeVerifier, clientId, redirectUri };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}
