import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import { useServices } from '../services/ServicesContext';
import { useSessionToken, useStores } from '../stores/StoresContext';
import { createApiClient, type ApiClient } from './client';

const ApiContext = createContext<ApiClient | null>(null);

export function ApiProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { session, serverClock } = useStores();
  const token = useSessionToken();
  const api = useMemo(
    () =>
      createApiClient({
        services,
        token,
        onUnauthenticated: () => session.getState().expireSession(token),
        onServerDate: serverClock.getState().recordServerDate,
      }),
    [services, session, serverClock, token],
  );

  return <ApiContext value={api}>{children}</ApiContext>;
}

/** The client of the current session. Screens use the hooks of `src/api` instead. */
export function useApi(): ApiClient {
  const api = useContext(ApiContext);
  if (!api) {
    throw new Error('useApi was called outside ApiProvider');
  }
  return api;
}
