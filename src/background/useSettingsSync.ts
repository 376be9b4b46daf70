import { useEffect } from 'react';
import { isRetryableError } from '../api/errors';
import { useIsOnline } from '../api/useIsOnline';
import { useUpdateUserMutation } from '../api/user';
import { useIsAppActive } from '../services/useIsAppActive';
import { usePreferences } from '../stores/StoresContext';

export const SETTINGS_RETRY_DELAY_MS = 30_000;

/** Sends settings chosen on this device, also before sign-in or offline, to the server. */
export function useSettingsSync(): void {
  const settings = usePreferences(state => state.unsyncedSettings);
  const markSettingsSynced = usePreferences(state => state.markSettingsSynced);
  const { mutate: updateUser } = useUpdateUserMutation();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isOnline || !isAppActive || Object.keys(settings).length === 0) {
      return;
    }
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isCancelled = false;

    function sendSettings() {
      updateUser(settings, {
        onSuccess: () => markSettingsSynced(settings),
        onError: error => {
          if (!isCancelled && isRetryableError(error)) {
            retryTimer = setTimeout(sendSettings, SETTINGS_RETRY_DELAY_MS);
          }
        },
      });
    }

    sendSettings();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [settings, isOnline, isAppActive, updateUser, markSettingsSynced]);
}
