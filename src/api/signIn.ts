import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useSession } from '../stores/StoresContext';
import { useSettings } from '../stores/useSettings';
import { useApi } from './ApiContext';
import { readBody } from './client';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type IdentityProvider = keyof Schemas['AuthProviders'];

/** The providers that both the server and this build are configured for. */
export function useIdentityProvidersQuery() {
  const api = useApi();
  const { identity } = useServices();
  return useQuery({
    queryKey: queryKeys.authProviders,
    queryFn: ({ signal }) => readBody(api.GET('/auth/providers', { signal })),
    select: ({ apple, google }) => ({
      apple: apple && identity.isAppleAvailable,
      google: google && identity.isGoogleAvailable,
    }),
  });
}

export function useRequestSignInEmailMutation() {
  const api = useApi();
  const { locale } = useSettings();
  return useMutation({
    mutationFn: (email: string) =>
      api.POST('/auth/email', { body: { email, locale } }),
  });
}

/** Starts a session from a mailed code or link token, replacing any current one. */
export function useVerifyEmailMutation() {
  const api = useApi();
  const enqueueRevocation = useSession(state => state.enqueueRevocation);
  const startSession = useSession(state => state.startSession);
  return useMutation({
    mutationFn: (body: Schemas['EmailVerificationRequest']) =>
      readBody(api.POST('/auth/verify', { body })),
    onSuccess: session => {
      enqueueRevocation();
      startSession(session);
    },
  });
}

/** Resolves with null if the user cancels the provider's dialog. */
export function useProviderSignInMutation() {
  const api = useApi();
  const { identity } = useServices();
  const { locale } = useSettings();
  const startSession = useSession(state => state.startSession);

  async function signInWithGoogle(nonce: string) {
    const authorization = await identity.authorizeWithGoogle(nonce);
    if (!authorization) {
      return null;
    }
    const body = { ...authorization, nonce, locale };
    return readBody(api.POST('/auth/google', { body }));
  }

  async function signInWithApple(nonce: string) {
    const authorization = await identity.authorizeWithApple(nonce);
    if (!authorization) {
      return null;
    }
    const body = { ...authorization, nonce, locale };
    const session = await readBody(api.POST('/auth/apple', { body }));
    await identity.clearAppleDisplayName();
    return session;
  }

  return useMutation({
    mutationFn: async (provider: IdentityProvider) => {
      const { nonce } = await readBody(api.POST('/auth/nonce'));
      return provider === 'apple'
        ? signInWithApple(nonce)
        : signInWithGoogle(nonce);
    },
    onSuccess: session => {
      if (session) {
        startSession(session);
      }
    },
  });
}

/** Does not wait for the server, so that signing out also works offline. */
export function useSignOut() {
  const enqueueRevocation = useSession(state => state.enqueueRevocation);
  const endSession = useSession(state => state.endSession);
  return function signOut() {
    enqueueRevocation();
    endSession();
  };
}
