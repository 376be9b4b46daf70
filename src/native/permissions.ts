import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionsService,
  PermissionStatus,
} from '../services/permissions.service';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'DropRange';

/** From this API level, adding a photo to the library needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

type Action = 'check' | 'request';

type StatusReader = (action: Action) => Promise<PermissionStatus>;

async function readSystemStatus(action: Action, permission: Permission) {
  const status = await (action === 'check' ? check : request)(permission);
  return STATUS_BY_SYSTEM_STATUS[status];
}

/** Android grants fine location only when both are requested together. */
const readAndroidLocationStatus: StatusReader = async action => {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await (action === 'check' ? checkMultiple : requestMultiple)(
    [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION],
  );
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'granted';
  }
  const coarseStatus = statuses[ACCESS_COARSE_LOCATION];
  return coarseStatus === 'granted'
    ? 'approximate'
    : STATUS_BY_SYSTEM_STATUS[coarseStatus];
};

const readIosLocationStatus: StatusReader = async action => {
  const status = await readSystemStatus(
    action,
    PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  );
  if (status !== 'granted') {
    return status;
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
};

const STATUS_READERS: Record<PermissionName, StatusReader> = {
  location: action =>
    Platform.OS === 'ios'
      ? readIosLocationStatus(action)
      : readAndroidLocationStatus(action),

  camera: action =>
    readSystemStatus(
      action,
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    ),

  async notifications(action) {
    const { status } = await (action === 'check'
      ? checkNotifications()
      : requestNotifications(['alert', 'sound']));
    return STATUS_BY_SYSTEM_STATUS[status];
  },

  async photoLibrary(action) {
    if (Platform.OS !== 'android') {
      return readSystemStatus(action, PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY);
    }
    return Platform.Version >= SCOPED_STORAGE_API_LEVEL
      ? 'granted'
      : readSystemStatus(action, PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE);
  },
};

export function createPermissionsService(): PermissionsService {
  const listeners = new Set<
    (name: PermissionName, status: PermissionStatus) => void
  >();
  // Android reveals `blocked` only to a request; a later check says `denied`.
  const blockedNames = new Set<PermissionName>();

  async function requestPermission(name: PermissionName) {
    return publishStatus(name, await STATUS_READERS[name]('request'));
  }

  function publishStatus(name: PermissionName, status: PermissionStatus) {
    if (status === 'blocked') {
      blockedNames.add(name);
    } else {
      blockedNames.delete(name);
    }
    listeners.forEach(listener => listener(name, status));
    return status;
  }

  return {
    async checkPermission(name) {
      const status = await STATUS_READERS[name]('check');
      return status === 'denied' && blockedNames.has(name) ? 'blocked' : status;
    },

    requestPermission,

    async requestPreciseLocation() {
      if (Platform.OS === 'android') {
        return requestPermission('location');
      }
      // iOS rejects when it declines to show the prompt; the check still holds.
      await requestLocationAccuracy({
        purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
      }).catch(() => null);
      return publishStatus('location', await readIosLocationStatus('check'));
    },

    onStatusChange(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    openSettings() {
      // "Ask every time" in the settings makes a permission requestable again.
      blockedNames.clear();
      return openSettings('application');
    },
  };
}
