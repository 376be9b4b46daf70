import type { IdentityService } from '../../services/identity.service';
import type { StorageService } from '../../services/storage.service';
import { isAppleSupported, requestAppleAuthorization } from './apple';
import { authorizeWithGoogle, getGoogleClientId } from './google';

const APPLE_DISPLAY_NAME_KEY = 'appleDisplayName';

export function createIdentityService(
  publicUrl: string,
  secureStorage: StorageService,
): IdentityService {
  return {
    isGoogleAvailable: getGoogleClientId() !== '',
    isAppleAvailable: isAppleSupported(),
    authorizeWithGoogle,

    async authorizeWithApple(nonce) {
      const authorization = await requestAppleAuthorization(nonce, publicUrl);
      if (!authorization) {
        return null;
      }
      if (authorization.displayName) {
        await secureStorage.setItem(
          APPLE_DISPLAY_NAME_KEY,
          authorization.displayName,
        );
        return authorization;
      }
      const storedName = await secureStorage.getItem(APPLE_DISPLAY_NAME_KEY);
      return { ...authorization, displayName: storedName ?? undefined };
    },

    clearAppleDisplayName: () =>
      secureStorage.removeItem(APPLE_DISPLAY_NAME_KEY),
  };
}
