import type { Coordinates } from '../../src/libs/geo/coordinates';
import type { ArTrackingState } from '../../src/services/ar.service';
import type { LocalFile } from '../../src/services/files.service';
import type { HapticFeedback } from '../../src/services/haptics.service';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/permissions.service';
import type { PickedFile } from '../../src/services/pickers.service';
import type { PushMessage, Reminder } from '../../src/services/push.service';
import type { ShareResult } from '../../src/services/share.service';

/** Inputs of the fake device, which tests and the control panel set. */
export interface DeviceSettings {
  /** Null while the GPS has no fix. */
  position: Coordinates | null;
  accuracyM: number;
  isLocationMocked: boolean;
  isLocationEnabled: boolean;
  isOnline: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The user's response to every permission prompt. */
  promptResponse: 'granted' | 'denied' | 'blocked';
  isArSupported: boolean;
  arTrackingState: ArTrackingState;
  isModelInView: boolean;
  hasCamera: boolean;
  /** Doubles the size of all text in the browser preview. */
  hasLargeFont: boolean;
  /** Read at launch. */
  hasMapsKey: boolean;
  /** Text of the QR code in front of the camera; an active scanner consumes it. */
  qrCodeText: string | null;
  /** The Google or Apple account that the user chooses; null cancels. */
  identityEmail: string | null;
  /** Result of the in-memory pickers; null cancels. */
  pickedFile: PickedFile | null;
  shareResult: ShareResult;
}

export interface Share {
  message?: string;
  file?: LocalFile;
}

/** Outputs of the fake device. Lists are in chronological order. */
export interface DeviceRecords {
  shares: Share[];
  notifications: PushMessage[];
  reminders: Reminder[];
  hapticFeedbacks: HapticFeedback[];
  openedUrls: string[];
  openedSettings: ('app' | 'location')[];
  savedPhotos: LocalFile[];
  errorMessages: string[];
  clipboardText: string | null;
}

export type DeviceState = DeviceSettings & DeviceRecords;

export type DeviceUpdate = Partial<Omit<DeviceSettings, 'permissions'>> & {
  permissions?: Partial<DeviceSettings['permissions']>;
};

/** Praça da Figueira, Lisbon. */
export const DEFAULT_POSITION: Coordinates = { lat: 38.7137, lng: -9.1379 };

export const UNREQUESTED_PERMISSIONS: DeviceSettings['permissions'] = {
  location: 'denied',
  camera: 'denied',
  notifications: 'denied',
  photoLibrary: 'denied',
};

export const DEFAULT_SETTINGS: DeviceSettings = {
  position: DEFAULT_POSITION,
  accuracyM: 10,
  isLocationMocked: false,
  isLocationEnabled: true,
  isOnline: true,
  permissions: {
    location: 'granted',
    camera: 'granted',
    notifications: 'granted',
    photoLibrary: 'granted',
  },
  promptResponse: 'granted',
  isArSupported: true,
  arTrackingState: 'tracking',
  isModelInView: true,
  hasCamera: true,
  hasLargeFont: false,
  hasMapsKey: true,
  qrCodeText: null,
  identityEmail: 'fan@identity.test',
  pickedFile: null,
  shareResult: 'shared',
};

export const EMPTY_RECORDS: DeviceRecords = {
  shares: [],
  notifications: [],
  reminders: [],
  hapticFeedbacks: [],
  openedUrls: [],
  openedSettings: [],
  savedPhotos: [],
  errorMessages: [],
  clipboardText: null,
};
