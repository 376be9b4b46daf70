import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { runReactNative } from '../reactNativeCli';
import { readProjectConfig } from './autolinking';

const { project, dependencies } = readProjectConfig();

function findUnlinkedLibraries(platform: 'android' | 'ios'): string[] {
  return Object.entries(dependencies)
    .filter(([, dependency]) => !dependency.platforms[platform])
    .map(([name]) => name);
}

test('the CLI finds both projects', () => {
  assert.equal(project.android.applicationId, 'com.perambo.app');
  assert.match(project.ios.xcodeProject.name, /^Perambo\./);
});

test('Android links every native library', () => {
  assert.deepEqual(findUnlinkedLibraries('android'), []);
});

test('iOS links every native library, and Firebase only with its file', () => {
  const expected = existsSync('ios/GoogleService-Info.plist')
    ? []
    : ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
  assert.deepEqual(findUnlinkedLibraries('ios'), expected);
});

for (const platform of ['android', 'ios']) {
  test(`codegen generates the ${platform} interfaces of the libraries`, context => {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'perambo-codegen-'));
    context.after(() => rmSync(outputDirectory, { recursive: true }));

    runReactNative(
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    );

    const generatedFiles = readdirSync(outputDirectory, {
      recursive: true,
      encoding: 'utf8',
    });
    assert.ok(generatedFiles.some(file => file.includes('RNPermissionsSpec')));
  });
}
