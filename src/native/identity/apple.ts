import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { AppleAuthorization } from '../../services/identity.service';
import { hasNativeErrorCode } from '../errors';

/** A build without APPLE_SERVICES_ID also lacks the iOS entitlement. */
export function isAppleSupported(): boolean {
  const { isSupported } = Platform.OS === 'ios' ? appleAuth : appleAuthAndroid;
  return Boolean(Config.APPLE_SERVICES_ID) && isSupported;
}

function buildAuthorization(
  identityToken: string | null | undefined,
  authorizationCode: string | null,
  nameParts: (string | null | undefined)[],
): AppleAuthorization {
  if (!identityToken || !authorizationCode) {
    throw new Error('Apple returned no identityToken or authorizationCode');
  }
  const displayName = nameParts.filter(Boolean).join(' ') || undefined;
  return { identityToken, authorizationCode, displayName };
}

async function authorizeOnIos(nonce: string) {
  const response = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    // The library requires FULL_NAME to come first.
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    nonce,
  });
  return buildAuthorization(
    response.identityToken,
    response.authorizationCode,
    [response.fullName?.givenName, response.fullName?.familyName],
  );
}

async function authorizeOnAndroid(nonce: string, publicUrl: string) {
  appleAuthAndroid.configure({
    clientId: Config.APPLE_SERVICES_ID ?? '',
    // The library's web view intercepts this request; no server receives it.
    redirectUri: `${publicUrl}/auth/apple/callback`,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
    nonce,
  });
  const response = await appleAuthAndroid.signIn();
  const name = response.user?.name;
  return buildAuthorization(response.id_token, response.code, [
    name?.firstName,
    name?.lastName,
  ]);
}

/** `nonce` stays raw: the library hashes it on both platforms. */
export async function requestAppleAuthorization(
  nonce: string,
  publicUrl: string,
): Promise<AppleAuthorization | null> {
  const isIos = Platform.OS === 'ios';
  try {
    return isIos
      ? await authorizeOnIos(nonce)
      : await authorizeOnAndroid(nonce, publicUrl);
  } catch (error) {
    // Android rejects with the constant as the message, not as the code.
    const isCancellation = isIos
      ? hasNativeErrorCode(error, appleAuth.Error.CANCELED)
      : error instanceof Error &&
        error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
    if (isCancellation) {
      return null;
    }
    throw error;
  }
}
