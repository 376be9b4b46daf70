import { createCrashReportsService } from './crashReports';

const error = new Error('Request timed out');
const recordError = jest.fn();

function mockFirebase(loadAppModule: () => object) {
  jest.resetModules();
  jest.doMock('@react-native-firebase/app', loadAppModule);
  jest.doMock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => 'crashlytics',
    recordError,
  }));
}

it('records errors when Firebase is configured', () => {
  mockFirebase(() => ({ getApps: () => [{ name: '[DEFAULT]' }] }));

  createCrashReportsService().recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

it('records nothing when Firebase has no default app', () => {
  mockFirebase(() => ({ getApps: () => [] }));

  createCrashReportsService().recordError(error);

  expect(recordError).not.toHaveBeenCalled();
});

it('records nothing when the Firebase packages are not linked', () => {
  mockFirebase(() => {
    throw new Error('Native module NativeRNFBTurboApp not found');
  });

  createCrashReportsService().recordError(error);

  expect(recordError).not.toHaveBeenCalled();
});
