/**
 * Replaces every device library with a mock that reproduces its behavior on a
 * phone, faults included. Import this module before the code under test.
 */

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemMock'));
jest.mock('@invertase/react-native-apple-authentication', () =>
  require('./appleAuthMock'),
);
jest.mock('@notifee/react-native', () => require('./notifeeMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('./createViewMock').createViewMock('DateTimePicker'),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/geolocation', () =>
  require('./geolocationMock'),
);
jest.mock('@react-native-community/netinfo', () => require('./netInfoMock'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@reactvision/react-viro', () => require('./viroMock'));
jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: {},
  trigger: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-keychain', () => require('./keychainMock'));
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('react-native-maps', () => require('./mapsMock'));
jest.mock('react-native-permissions', () => require('./permissionsMock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-vision-camera', () => require('./cameraMock'));
jest.mock('react-native-vision-camera-barcode-scanner', () =>
  require('./cameraMock'),
);

// React Native provides this global on a phone. This one never connects.
Object.defineProperty(globalThis, 'WebSocket', {
  writable: true,
  configurable: true,
  value: jest.fn(() => ({ close: jest.fn() })),
});

export {};
