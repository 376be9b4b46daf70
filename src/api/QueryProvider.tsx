import {
  focusManager,
  onlineManager,
  QueryClientProvider,
  useIsRestoring,
} from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useServices } from '../services/ServicesContext';
import { useIsAppActive } from '../services/useIsAppActive';
import { useOptionalUser } from '../stores/StoresContext';
import { createCachePersister, createPersistOptions } from './cachePersistence';
import { createQueryClient } from './queryClient';

/** Gives each user a cache of their own. A change of user remounts `children`. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { network, storage } = useServices();
  const userId = useOptionalUser()?.id;
  const isAppActive = useIsAppActive();
  const [persister] = useState(() => createCachePersister(storage));

  useEffect(
    () =>
      network.watchConnection(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  return userId ? (
    <UserCache key={userId} userId={userId} persister={persister}>
      {children}
    </UserCache>
  ) : (
    <AnonymousCache persister={persister}>{children}</AnonymousCache>
  );
}

type CacheProps = PropsWithChildren<{ persister: Persister }>;

function UserCache({
  userId,
  persister,
  children,
}: CacheProps & { userId: string }) {
  return (
    <PersistQueryClientProvider
      client={useNewQueryClient()}
      persistOptions={createPersistOptions(persister, userId)}
    >
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}

function AnonymousCache({ persister, children }: CacheProps) {
  const { crashReports } = useServices();

  useEffect(() => {
    Promise.resolve(persister.removeClient()).catch(crashReports.recordError);
  }, [persister, crashReports]);

  return (
    <QueryClientProvider client={useNewQueryClient()}>
      {children}
    </QueryClientProvider>
  );
}

/** Keeps screens and background tasks from reading or writing a partial cache. */
function RestoreGate({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

function useNewQueryClient() {
  const [queryClient] = useState(createQueryClient);
  return queryClient;
}
