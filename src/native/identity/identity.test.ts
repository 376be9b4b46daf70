import '../__tests__/mockNativeLibraries';
import { authorize, type AuthorizeResult } from 'react-native-app-auth';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { appleAuth, appleAuthAndroid } from '../__tests__/appleAuthMock';
import {
  createNativeError,
  PLATFORMS,
  setBuildVariables,
  setPlatform,
} from '../__tests__/platform';
import { createIdentityService } from './identity';

const APPLE_TOKENS = { identityToken: 'token', authorizationCode: 'code' };

function createIdentity() {
  return createIdentityService('https://perambo.test', createMemoryStorage());
}

beforeEach(() => {
  setPlatform('ios');
  setBuildVariables({
    GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
    GOOGLE_ANDROID_CLIENT_ID: 'android.apps.googleusercontent.com',
    APPLE_SERVICES_ID: 'com.perambo.web',
  });
});

it.each(PLATFORMS)('offers no provider on %s without its keys', os => {
  setPlatform(os);
  setBuildVariables({});

  expect(createIdentity()).toMatchObject({
    isGoogleAvailable: false,
    isAppleAvailable: false,
  });
});

describe('Google', () => {
  it.each(PLATFORMS)('returns the unexchanged code on %s', async os => {
    setPlatform(os);
    jest.mocked(authorize).mockResolvedValue({
      authorizationCode: 'code',
      codeVerifier: 'verifier',
    } as AuthorizeResult);

    expect(await createIdentity().authorizeWithGoogle('nonce')).toEqual({
      code: 'code',
      codeVerifier: 'verifier',
      clientId: `${os}.apps.googleusercontent.com`,
      redirectUri: `com.googleusercontent.apps.${os}:/oauth2redirect`,
    });
    expect(jest.mocked(authorize).mock.lastCall?.[0]).toMatchObject({
      skipCodeExchange: true,
      additionalParameters: { nonce: 'nonce' },
    });
  });

  it.each([
    ['authentication_error', 'User cancelled flow'],
    ['authentication_failed', 'Falhou. (org.openid.appauth.general erro -3.)'],
    ['access_denied', 'Consent was refused'],
  ])('treats %s "%s" as a cancellation', async (code, message) => {
    jest.mocked(authorize).mockRejectedValue(createNativeError(code, message));

    expect(await createIdentity().authorizeWithGoogle('nonce')).toBeNull();
  });

  it('rejects on any other failure', async () => {
    const error = createNativeError('authentication_error', 'Network error');
    jest.mocked(authorize).mockRejectedValue(error);

    await expect(createIdentity().authorizeWithGoogle('nonce')).rejects.toBe(
      error,
    );
  });
});

describe('Apple on iOS', () => {
  /** Apple sends the name with the first authorization only. */
  async function authorizeForFirstTime() {
    appleAuth.performRequest
      .mockResolvedValue({ ...APPLE_TOKENS, fullName: null })
      .mockResolvedValueOnce({
        ...APPLE_TOKENS,
        fullName: { givenName: 'Ana', familyName: 'Silva' },
      });
    const identity = createIdentity();
    await identity.authorizeWithApple('nonce');
    return identity;
  }

  it('passes the nonce unhashed', async () => {
    await authorizeForFirstTime();

    expect(appleAuth.performRequest.mock.lastCall[0].nonce).toBe('nonce');
  });

  it('repeats the name until the server has stored it', async () => {
    const identity = await authorizeForFirstTime();

    expect(await identity.authorizeWithApple('nonce')).toEqual({
      ...APPLE_TOKENS,
      displayName: 'Ana Silva',
    });
  });

  it('omits the name once it has been cleared', async () => {
    const identity = await authorizeForFirstTime();

    await identity.clearAppleDisplayName();

    expect(await identity.authorizeWithApple('nonce')).toEqual(APPLE_TOKENS);
  });

  it('resolves with null when cancelled', async () => {
    appleAuth.performRequest.mockRejectedValue(createNativeError('1001'));

    expect(await createIdentity().authorizeWithApple('nonce')).toBeNull();
  });
});

describe('Apple on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('uses the web flow with the Services ID and the unhashed nonce', async () => {
    appleAuthAndroid.signIn.mockResolvedValue({
      id_token: 'token',
      code: 'code',
    });

    expect(await createIdentity().authorizeWithApple('nonce')).toEqual(
      APPLE_TOKENS,
    );
    expect(appleAuthAndroid.configure.mock.lastCall[0]).toMatchObject({
      clientId: 'com.perambo.web',
      redirectUri: 'https://perambo.test/auth/apple/callback',
      nonce: 'nonce',
    });
  });

  it('resolves with null when cancelled', async () => {
    appleAuthAndroid.signIn.mockRejectedValue(
      createNativeError('EUNSPECIFIED', 'E_SIGNIN_CANCELLED_ERROR'),
    );

    expect(await createIdentity().authorizeWithApple('nonce')).toBeNull();
  });
});
