const { existsSync } = require('node:fs');
const path = require('node:path');

// The Crashlytics build phase fails without this file, so iOS links Firebase only when it exists.
const hasIosFirebaseFile = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);
const unlinkedOnIos = { platforms: { ios: null } };

module.exports = {
  dependencies: hasIosFirebaseFile
    ? {}
    : {
        '@react-native-firebase/app': unlinkedOnIos,
        '@react-native-firebase/crashlytics': unlinkedOnIos,
      },
};
