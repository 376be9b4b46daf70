import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { User } from '../api/types';
import type { DestinationLink } from '../libs/links/appLink';
import type { StorageService } from '../services/storage.service';
import { createStorePersistOptions } from './persistOptions';

export type Settings = Pick<User, 'locale' | 'theme' | 'notifications'>;

export interface PreferencesStore {
  /** The appearance of the last session, which applies while signed out. */
  lastAppearance: Partial<Pick<Settings, 'locale' | 'theme'>>;
  /** Choices that the server has not stored yet. They override the user's settings. */
  unsyncedSettings: Partial<Settings>;
  hasSeenPermissions: boolean;
  hasSeenSafetyNotice: boolean;
  /** A link that opens as soon as the user is signed in. */
  pendingLink: DestinationLink | null;
  /** The token of a received sign-in link. It is a credential, so it is not persisted. */
  pendingSignInToken: string | null;
  changeSettings(settings: Partial<Settings>): void;
  /** Keeps `unsyncedSettings` if it changed after `sentSettings` was sent. */
  markSettingsSynced(sentSettings: Partial<Settings>): void;
  markPermissionsSeen(): void;
  markSafetyNoticeSeen(): void;
  setPendingLink(link: DestinationLink | null): void;
  setPendingSignInToken(token: string | null): void;
  /** Forgets everything about `user` except the theme and language on screen. */
  forgetUser(user: User): void;
}

export function createPreferencesStore(storage: StorageService) {
  return createStore<PreferencesStore>()(
    persist(
      (set, get) => ({
        lastAppearance: {},
        unsyncedSettings: {},
        hasSeenPermissions: false,
        hasSeenSafetyNotice: false,
        pendingLink: null,
        pendingSignInToken: null,
        changeSettings: settings =>
          set({ unsyncedSettings: { ...get().unsyncedSettings, ...settings } }),
        markSettingsSynced(sentSettings) {
          if (get().unsyncedSettings === sentSettings) {
            set({ unsyncedSettings: {} });
          }
        },
        markPermissionsSeen: () => set({ hasSeenPermissions: true }),
        markSafetyNoticeSeen: () => set({ hasSeenSafetyNotice: true }),
        setPendingLink: pendingLink => set({ pendingLink }),
        setPendingSignInToken: pendingSignInToken =>
          set({ pendingSignInToken }),
        forgetUser(user) {
          const { locale, theme } = { ...user, ...get().unsyncedSettings };
          set({
            lastAppearance: { locale, theme },
            unsyncedSettings: {},
            hasSeenSafetyNotice: false,
          });
        },
      }),
      {
        ...createStorePersistOptions<PreferencesStore>(
          storage,
          'preferences',
          1,
        ),
        partialize: state => ({ ...state, pendingSignInToken: null }),
      },
    ),
  );
}
