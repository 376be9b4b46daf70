import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Session, User } from '../api/types';
import type { StorageService } from '../services/storage.service';
import { createStorePersistOptions } from './persistOptions';

/** `expired` is signed out because the server refused the token. */
type SessionState =
  { status: 'signedOut' | 'expired' } | ({ status: 'signedIn' } & Session);

export interface SessionStore {
  current: SessionState;
  /** Tokens of ended sessions that the server has not revoked yet, oldest first. */
  unrevokedTokens: string[];
  startSession(session: Session): void;
  endSession(): void;
  /** Ignores a late refusal of an earlier session's token. */
  expireSession(token: string | null): void;
  /** Ignores a late response about an earlier session's user. */
  setUser(user: User): void;
  /** Call before the current session is ended or replaced. */
  enqueueRevocation(): void;
  markRevoked(token: string): void;
}

/** The token and the cached user are one record in secure storage, so they never disagree. */
export function createSessionStore(secureStorage: StorageService) {
  return createStore<SessionStore>()(
    persist(
      (set, get) => ({
        current: { status: 'signedOut' },
        unrevokedTokens: [],
        startSession: ({ token, user }) =>
          set({ current: { status: 'signedIn', token, user } }),
        endSession: () => set({ current: { status: 'signedOut' } }),
        expireSession(token) {
          const { current } = get();
          if (current.status === 'signedIn' && current.token === token) {
            set({ current: { status: 'expired' } });
          }
        },
        setUser(user) {
          const { current } = get();
          if (current.status === 'signedIn' && current.user.id === user.id) {
            set({ current: { ...current, user } });
          }
        },
        enqueueRevocation() {
          const { current, unrevokedTokens } = get();
          if (current.status === 'signedIn') {
            set({ unrevokedTokens: [...unrevokedTokens, current.token] });
          }
        },
        markRevoked: token =>
          set({
            unrevokedTokens: get().unrevokedTokens.filter(
              item => item !== token,
            ),
          }),
      }),
      createStorePersistOptions(secureStorage, 'session', 1),
    ),
  );
}

/** Reports the user of a session that ended, expired or was replaced by another user's. */
export function subscribeToUserExit(
  store: StoreApi<SessionStore>,
  listener: (user: User) => void,
) {
  return store.subscribe(({ current }, { current: previous }) => {
    const userId = current.status === 'signedIn' ? current.user.id : null;
    if (previous.status === 'signedIn' && previous.user.id !== userId) {
      listener(previous.user);
    }
  });
}
