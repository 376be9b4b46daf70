import type { CrashReportsService } from '../services/crashReports.service';

type FirebaseAppModule = typeof import('@react-native-firebase/app');
type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

const disabledCrashReports: CrashReportsService = { recordError() {} };

/**
 * Without a Firebase file, Android has no default app, and iOS does not link the
 * packages, so loading them throws. Call this while the entry module loads:
 * afterwards, Metro reports a throwing `require` as fatal despite the `catch`.
 */
export function createCrashReportsService(): CrashReportsService {
  try {
    const {
      getApps,
    }: FirebaseAppModule = require('@react-native-firebase/app');
    if (getApps().length === 0) {
      return disabledCrashReports;
    }
    const {
      getCrashlytics,
      recordError,
    }: CrashlyticsModule = require('@react-native-firebase/crashlytics');
    // Creating the instance installs the handlers for uncaught errors.
    const crashlytics = getCrashlytics();
    return { recordError: error => recordError(crashlytics, error) };
  } catch {
    return disabledCrashReports;
  }
}
