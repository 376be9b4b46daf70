import { Platform } from 'react-native';
import type { PermissionStatus } from 'react-native-permissions';

export const { PERMISSIONS } = jest.requireActual<
  typeof import('react-native-permissions')
>('react-native-permissions/mock');

const NOTIFICATIONS = 'notifications';

function createSystemPermissions() {
  return {
    /** A permission that is absent here has not been requested. */
    statuses: {} as Record<string, PermissionStatus>,
    /** The user's answer to each prompt. Absent means `granted`. */
    answers: {} as Record<string, PermissionStatus>,
    iosAccuracy: 'full',
  };
}

export const systemPermissions = createSystemPermissions();

beforeEach(() => {
  Object.assign(systemPermissions, createSystemPermissions());
});

export async function check(permission: string) {
  const status = systemPermissions.statuses[permission] ?? 'denied';
  return Platform.OS === 'android' && status === 'blocked' ? 'denied' : status;
}

export const request = jest.fn(async (permission: string) => {
  const { statuses, answers } = systemPermissions;
  if ((statuses[permission] ?? 'denied') === 'denied') {
    statuses[permission] = answers[permission] ?? 'granted';
  }
  return statuses[permission];
});

async function collectStatuses(
  permissions: string[],
  read: typeof request | typeof check,
) {
  const entries = permissions.map(async name => [name, await read(name)]);
  return Object.fromEntries(await Promise.all(entries));
}

export const checkMultiple = (permissions: string[]) =>
  collectStatuses(permissions, check);

export const requestMultiple = (permissions: string[]) =>
  collectStatuses(permissions, request);

export const checkNotifications = async () => ({
  status: await check(NOTIFICATIONS),
});

export const requestNotifications = async () => ({
  status: await request(NOTIFICATIONS),
});

export async function checkLocationAccuracy() {
  if ((await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) !== 'granted') {
    throw new Error("Location permission hasn't been requested first");
  }
  return systemPermissions.iosAccuracy;
}

export const requestLocationAccuracy = jest.fn(async () => {
  systemPermissions.iosAccuracy = 'full';
  return systemPermissions.iosAccuracy;
});

export const openSettings = jest.fn(async () => {});
