import type { Unsubscribe } from './subscription';

/** `photoLibrary` is add-only access, for saving a photo. Pickers need none. */
export type PermissionName =
  'location' | 'camera' | 'notifications' | 'photoLibrary';

/**
 * - `denied`: not granted yet; a request shows the system prompt.
 * - `blocked`: only the system settings can grant it.
 * - `approximate`: location is granted without precise accuracy.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'approximate';

export interface PermissionsService {
  /** Never prompts. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts if the system allows it, and resolves with the resulting status. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Asks to upgrade `approximate` location. If it stays so, offer the settings. */
  requestPreciseLocation(): Promise<PermissionStatus>;
  /** Reports the outcome of every request, so that all screens agree on it. */
  onStatusChange(
    listener: (name: PermissionName, status: PermissionStatus) => void,
  ): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
