import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { readProjectConfig } from './autolinking';
import { findAttributeValues, findElements, readXml } from './xml';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const manifest = readXml(MANIFEST_PATH);
const buildScript = readFileSync('android/app/build.gradle', 'utf8');
const resourceFiles = readdirSync(RESOURCE_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
}).filter(file => basename(file).includes('.'));

function listLibraryPermissions(): string[] {
  return Object.values(readProjectConfig().dependencies)
    .map(
      ({ platforms }) =>
        `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`,
    )
    .filter(path => existsSync(path))
    .flatMap(path =>
      findAttributeValues(readXml(path), 'uses-permission', 'android:name'),
    );
}

/** Lists resources as `type/name`, from files, from values files and from Gradle. */
function listResources(): string[] {
  const gradleResources = [
    ...buildScript.matchAll(/resValue "(\w+)", "(\w+)"/g),
  ].map(([, type, name]) => `${type}/${name}`);
  const fileResources = resourceFiles.flatMap(file =>
    file.startsWith('values')
      ? findElements(readXml(join(RESOURCE_DIRECTORY, file)), 'resources')
          .flatMap(element => element.children)
          .map(({ name, attributes }) => `${name}/${attributes.name}`)
      : file.replace(/(-[\w-]+)?\/(\w+)\..*/, '/$2'),
  );
  return [...gradleResources, ...fileResources];
}

test('the app and its autolinked libraries request only the permissions in use', () => {
  const removedPermissions = findElements(manifest, 'uses-permission')
    .filter(({ attributes }) => attributes['tools:node'] === 'remove')
    .map(({ attributes }) => attributes['android:name']);
  const declaredPermissions = new Set([
    ...findAttributeValues(manifest, 'uses-permission', 'android:name'),
    ...listLibraryPermissions(),
  ]);

  const actual = [...declaredPermissions]
    .filter(name => !removedPermissions.includes(name))
    .map(name => name.replace('android.permission.', ''))
    .sort();

  assert.deepEqual(actual, [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('AR and its hardware are optional', () => {
  const arCore = findElements(manifest, 'meta-data').find(
    ({ attributes }) => attributes['android:name'] === 'com.google.ar.core',
  );
  assert.equal(arCore?.attributes['android:value'], 'optional');
  assert.deepEqual(
    new Set(findAttributeValues(manifest, 'uses-feature', 'android:required')),
    new Set(['false']),
  );
});

test('App Links cover the campaign, sign-in and staff paths', () => {
  const actual = findElements(manifest, 'intent-filter')
    .filter(({ attributes }) => attributes['android:autoVerify'] === 'true')
    .flatMap(filter => findElements(filter, 'data'))
    .map(({ attributes }) => attributes);

  assert.deepEqual(actual, [
    { 'android:scheme': 'https' },
    { 'android:host': '${linkHost}' },
    { 'android:pathPrefix': '/c/' },
    { 'android:path': '/sign-in' },
    { 'android:pathPrefix': '/staff/' },
  ]);
});

test('the perambo scheme opens the app', () => {
  assert.ok(
    findAttributeValues(manifest, 'data', 'android:scheme').includes('perambo'),
  );
});

test('the activity is portrait', () => {
  assert.deepEqual(
    findAttributeValues(manifest, 'activity', 'android:screenOrientation'),
    ['portrait'],
  );
});

test('cleartext traffic follows the build type', () => {
  assert.deepEqual(
    findAttributeValues(
      manifest,
      'application',
      'android:usesCleartextTraffic',
    ),
    ['${usesCleartextTraffic}'],
  );
});

test('every resource that the XML files reference exists', () => {
  const resources = listResources();
  const xmlPaths = resourceFiles
    .filter(file => file.endsWith('.xml'))
    .map(file => join(RESOURCE_DIRECTORY, file));

  const missingResources = [MANIFEST_PATH, ...xmlPaths]
    .flatMap(
      path =>
        readFileSync(path, 'utf8').match(
          /(?<=@)(color|drawable|mipmap|string|style|xml)\/\w+/g,
        ) ?? [],
    )
    // AppCompat supplies the abc_ resources.
    .filter(
      reference =>
        !resources.includes(reference) && !reference.includes('/abc_'),
    );

  assert.deepEqual(missingResources, []);
});

test('the notification icon exists at every density', () => {
  for (const density of ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi']) {
    assert.ok(
      resourceFiles.includes(`drawable-${density}/ic_notification.png`),
      density,
    );
  }
});

test('the app depends on every Gradle module that Viro ships', () => {
  const settingsScript = readFileSync('android/settings.gradle', 'utf8');
  for (const moduleName of readdirSync(
    'node_modules/@reactvision/react-viro/android',
  )) {
    assert.ok(settingsScript.includes(`"${moduleName}"`), moduleName);
    assert.ok(buildScript.includes(`project(":${moduleName}")`), moduleName);
  }
});
