import { useUserQuery } from '../api/user';
import { useCompletionReplay } from './useCompletionReplay';
import { useLiveUpdates } from './useLiveUpdates';
import { useNotifications } from './useNotifications';
import { useOfflinePrefetch } from './useOfflinePrefetch';
import { useSettingsSync } from './useSettingsSync';

/** Runs the work that continues on every screen while a user is signed in. */
export function SessionTasks() {
  useUserQuery();
  useSettingsSync();
  useCompletionReplay();
  useOfflinePrefetch();
  const notifyOfEvent = useNotifications();
  useLiveUpdates(notifyOfEvent);
  return null;
}
