import { useUserQuery } from '../api/user';
import { useSettingsSync } from './useSettingsSync';

/** Runs the work that continues on every screen while a user is signed in. */
export function SessionTasks() {
  useUserQuery();
  useSettingsSync();
  return null;
}
