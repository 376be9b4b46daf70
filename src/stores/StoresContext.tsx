import { createContext, useContext, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import type { User } from '../api/types';
import type { PreferencesStore } from './preferencesStore';
import type { SessionStore } from './sessionStore';
import type { Stores } from './stores';

const StoresContext = createContext<Stores | null>(null);

export function StoresProvider({
  stores,
  children,
}: PropsWithChildren<{ stores: Stores }>) {
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores was called outside StoresProvider');
  }
  return stores;
}

export function usePreferences<Value>(
  select: (state: PreferencesStore) => Value,
): Value {
  return useStore(useStores().preferences, select);
}

export function useSession<Value>(
  select: (state: SessionStore) => Value,
): Value {
  return useStore(useStores().session, select);
}

export function useSessionToken(): string | null {
  return useSession(({ current }) =>
    current.status === 'signedIn' ? current.token : null,
  );
}

export function useOptionalUser(): User | null {
  return useSession(({ current }) =>
    current.status === 'signedIn' ? current.user : null,
  );
}

/** For screens behind sign-in, which unmount when the session ends. */
export function useCurrentUser(): User {
  const user = useOptionalUser();
  if (!user) {
    throw new Error('useCurrentUser was called while signed out');
  }
  return user;
}
