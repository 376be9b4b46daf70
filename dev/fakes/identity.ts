import type { IdentityService } from '../../src/services/identity.service';
import type { FakeDevice } from './createFakeDevice';

/** The development server accepts an email address in place of a provider's token. */
export function createFakeIdentity(device: FakeDevice): IdentityService {
  return {
    isGoogleAvailable: true,
    isAppleAvailable: true,
    async authorizeWithGoogle() {
      const code = device.getState().identityEmail;
      return code
        ? { code, codeVerifier: 'dev', clientId: 'dev', redirectUri: 'dev' }
        : null;
    },
    async authorizeWithApple() {
      const identityToken = device.getState().identityEmail;
      return identityToken ? { identityToken, authorizationCode: 'dev' } : null;
    },
    clearAppleDisplayName: async () => {},
  };
}
