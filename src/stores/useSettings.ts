import { resolveLanguage } from '../libs/i18n';
import { useServices } from '../services/ServicesContext';
import type { Settings } from './preferencesStore';
import { useOptionalUser, usePreferences } from './StoresContext';

const NO_NOTIFICATIONS = {
  friendJoined: false,
  prizeUpdates: false,
  reminders: false,
};

/** The settings in effect: a choice on this device, else the account's, else the default. */
export function useSettings(): Settings {
  const { config } = useServices();
  const user = useOptionalUser();
  const lastAppearance = usePreferences(state => state.lastAppearance);
  const unsyncedSettings = usePreferences(state => state.unsyncedSettings);
  const defaults: Settings = {
    locale: resolveLanguage(config.localeTag),
    theme: 'dark',
    notifications: NO_NOTIFICATIONS,
  };

  const { locale, theme, notifications } = {
    ...defaults,
    ...lastAppearance,
    ...user,
    ...unsyncedSettings,
  };
  return { locale, theme, notifications };
}
