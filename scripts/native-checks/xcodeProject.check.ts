import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { test } from 'node:test';
import { project } from 'xcode';
import { deriveBuildSettings } from '../variants/settings.js';
import { findAttributeValues, readXml } from './xml';

const PROJECT_DIRECTORY = 'ios/Perambo.xcodeproj';
const { objects } = project(`${PROJECT_DIRECTORY}/project.pbxproj`).parseSync()
  .hash.project;

function listObjects<T>(type: string): T[] {
  return Object.values(objects[type] ?? {}).filter(
    value => typeof value === 'object',
  ) as T[];
}

function removeQuotes(value: string | number = ''): string {
  return String(value).replace(/^"|"$/g, '');
}

const configurations = listObjects<{
  name: string;
  buildSettings: Record<string, string | number>;
}>('XCBuildConfiguration');

/** Returns the app target's value of `settingName` by configuration name. */
function getTargetSetting(settingName: string): Record<string, string> {
  return Object.fromEntries(
    configurations
      .filter(({ buildSettings }) => buildSettings.INFOPLIST_FILE)
      .map(({ name, buildSettings }) => [
        removeQuotes(name),
        removeQuotes(buildSettings[settingName]),
      ]),
  );
}

/** Runs the settings build phase for a variant that has no .env file. */
function runSettingsPhase(
  configuration: string,
  overrides: Record<string, string> = {},
) {
  return spawnSync('ios/scripts/check-settings.sh', {
    encoding: 'utf8',
    env: {
      ...process.env,
      ...deriveBuildSettings({}),
      APP_VARIANT: 'unconfigured',
      APP_VERSION: JSON.parse(readFileSync('app.json', 'utf8')).version,
      CONFIGURATION: configuration,
      NODE_BINARY: process.execPath,
      SRCROOT: resolve('ios'),
      ...overrides,
    },
  });
}

test('every object ID in the project is defined', () => {
  const definedIds = new Set(Object.values(objects).flatMap(Object.keys));
  const referencedIds =
    JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g) ?? [];
  assert.deepEqual(
    referencedIds.filter(id => !definedIds.has(id)),
    [],
  );
});

test('every app file that the project references exists', () => {
  const paths: string[] =
    JSON.stringify(objects).match(
      /(?<=")Perambo\/[\w./-]+|(?<=\$SRCROOT\/)scripts\/[\w.-]+/g,
    ) ?? [];
  assert.ok(paths.includes('Perambo/Info.plist'));
  assert.deepEqual(
    paths.filter(path => !existsSync(`ios/${path}`)),
    [],
  );
});

test('the app bundles its images, splash, permission texts and privacy manifest', () => {
  const actual = listObjects<{ files: { comment: string }[] }>(
    'PBXResourcesBuildPhase',
  )
    .flatMap(phase => phase.files)
    .map(file => file.comment.replace(' in Resources', ''))
    .sort();
  assert.deepEqual(actual, [
    'BootSplash.storyboard',
    'Colors.xcassets',
    'Images.xcassets',
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ]);
});

test('each variant has its own bundle ID', () => {
  assert.deepEqual(getTargetSetting('PRODUCT_BUNDLE_IDENTIFIER'), {
    Debug: 'com.perambo.app.dev',
    'Release-Staging': 'com.perambo.app.staging',
    Release: 'com.perambo.app',
  });
});

test('only the debug build starts from dev/', () => {
  assert.deepEqual(getTargetSetting('ENTRY_FILE'), {
    Debug: 'dev/index.js',
    'Release-Staging': '',
    Release: '',
  });
});

test('every configuration targets iOS 16', () => {
  const targets = configurations.map(
    ({ buildSettings }) => buildSettings.IPHONEOS_DEPLOYMENT_TARGET,
  );
  assert.deepEqual(new Set(targets.map(Number)), new Set([16]));
});

test('every build setting that the property lists use is defined', () => {
  const xcodeSettingNames = ['EXECUTABLE_NAME'];
  const variantSettingNames = Object.keys(deriveBuildSettings({}));
  const missingNames = ['Info.plist', 'Perambo.entitlements']
    .flatMap(
      file =>
        readFileSync(`ios/Perambo/${file}`, 'utf8').match(/(?<=\$\()\w+/g) ??
        [],
    )
    .filter(
      name => ![...xcodeSettingNames, ...variantSettingNames].includes(name),
    )
    .filter(name => Object.values(getTargetSetting(name)).includes(''));
  assert.deepEqual(missingNames, []);
});

for (const [scheme, expected] of Object.entries({
  Perambo: 'Release',
  'Perambo-Staging': 'Release-Staging',
})) {
  test(`the ${scheme} scheme archives ${expected}`, () => {
    const document = readXml(
      `${PROJECT_DIRECTORY}/xcshareddata/xcschemes/${scheme}.xcscheme`,
    );
    assert.deepEqual(
      findAttributeValues(document, 'ArchiveAction', 'buildConfiguration'),
      [expected],
    );
  });
}

test('a debug build needs no .env file', () => {
  assert.equal(runSettingsPhase('Debug').status, 0);
});

test('a release build fails without URLs', () => {
  const { status, stderr } = runSettingsPhase('Release');
  assert.equal(status, 1);
  assert.match(stderr, /API_URL must be an https/);
});

test('a build fails on settings from an earlier pod install', () => {
  const { status, stderr } = runSettingsPhase('Debug', {
    LINK_HOST: 'old.example.com',
  });
  assert.equal(status, 1);
  assert.match(stderr, /LINK_HOST has changed/);
});
