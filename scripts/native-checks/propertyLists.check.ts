import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import plist, { type PlistObject } from 'plist';

const APP_DIRECTORY = 'ios/Perambo';

function readPropertyList(file: string): PlistObject {
  return plist.parse(
    readFileSync(`${APP_DIRECTORY}/${file}`, 'utf8'),
  ) as PlistObject;
}

function readPermissionTexts(language: string): Record<string, string> {
  const lines = readFileSync(
    `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`,
    'utf8',
  )
    .trim()
    .split('\n');
  return Object.fromEntries(
    lines.map(line => {
      const match = line.match(/^"(\w+)" = "([^"]+)";$/);
      assert.ok(match, `Invalid ${language} entry: ${line}`);
      return match.slice(1);
    }),
  );
}

const info = readPropertyList('Info.plist');
const permissionTexts = {
  ...Object.fromEntries(
    Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
  ),
  ...(info.NSLocationTemporaryUsageDescriptionDictionary as PlistObject),
};

test('Info.plist describes only the permissions that the app and Viro need', () => {
  assert.deepEqual(Object.keys(permissionTexts).sort(), [
    'DropRange',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the English permission texts equal those of Info.plist', () => {
  assert.deepEqual(readPermissionTexts('en'), permissionTexts);
});

test('every permission text has a Portuguese translation', () => {
  const translations = readPermissionTexts('pt');
  const untranslatedKeys = Object.entries(permissionTexts)
    .filter(
      ([key, englishText]) =>
        !translations[key] || translations[key] === englishText,
    )
    .map(([key]) => key);
  assert.deepEqual(untranslatedKeys, []);
});

test('the app opens its own scheme and the Google redirect', () => {
  const schemes = (info.CFBundleURLTypes as PlistObject[]).flatMap(
    type => type.CFBundleURLSchemes,
  );
  assert.deepEqual(schemes, ['perambo', '$(GOOGLE_IOS_REDIRECT_SCHEME)']);
});

test('the app is portrait', () => {
  assert.deepEqual(info.UISupportedInterfaceOrientations, [
    'UIInterfaceOrientationPortrait',
  ]);
});

test('the app does not require ARKit', () => {
  assert.deepEqual(info.UIRequiredDeviceCapabilities, ['arm64']);
});

test('App Transport Security blocks cleartext outside the local network', () => {
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the icon font is registered', () => {
  assert.deepEqual(
    info.UIAppFonts,
    readdirSync('node_modules/@react-native-vector-icons/ionicons/fonts'),
  );
});

test('the entitlements grant Universal Links and Sign in with Apple', () => {
  assert.deepEqual(readPropertyList('Perambo.entitlements'), {
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': ['applinks:$(LINK_HOST)'],
  });
});

test('the privacy manifest declares the location and no tracking', () => {
  const manifest = readPropertyList('PrivacyInfo.xcprivacy');
  const dataTypes = (manifest.NSPrivacyCollectedDataTypes as PlistObject[]).map(
    entry => entry.NSPrivacyCollectedDataType,
  );
  assert.ok(dataTypes.includes('NSPrivacyCollectedDataTypePreciseLocation'));
  assert.equal(manifest.NSPrivacyTracking, false);
});

test('every image of the asset catalog exists', () => {
  const catalogDirectory = `${APP_DIRECTORY}/Images.xcassets`;
  const imagePaths = readdirSync(catalogDirectory, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(file => file.endsWith('Contents.json'))
    .flatMap(file => {
      const { images = [] } = JSON.parse(
        readFileSync(join(catalogDirectory, file), 'utf8'),
      );
      return images.map(({ filename }: { filename: string }) =>
        join(catalogDirectory, dirname(file), filename),
      );
    });
  assert.ok(imagePaths.some(path => path.endsWith('AppIcon.png')));
  assert.deepEqual(
    imagePaths.filter(path => !existsSync(path)),
    [],
  );
});
