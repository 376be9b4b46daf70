import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  deriveBuildSettings,
  parseVariables,
  validateReleaseUrls,
} from '../variants/settings.js';

const RELEASE_URLS = {
  API_URL: 'https://api.example.com',
  PUBLIC_URL: 'https://play.example.com',
};

test('the example file configures the same build as no file', () => {
  const variables = parseVariables(readFileSync('.env.example', 'utf8'));
  assert.deepEqual(deriveBuildSettings(variables), deriveBuildSettings({}));
});

test('a file with CRLF line endings is accepted', () => {
  assert.deepEqual(parseVariables('# Comment\r\nGOOGLE_MAPS_API_KEY=key\r\n'), {
    GOOGLE_MAPS_API_KEY: 'key',
  });
});

for (const line of [
  'API_URL=""',
  'API_URL=https://example.com # staging',
  'API_URL',
]) {
  test(`the line ${line} is rejected`, () => {
    assert.throws(
      () => parseVariables(`\n${line}`),
      /line 2 must be NAME=value/,
    );
  });
}

test('an unknown variable is rejected, so that no secret enters the app', () => {
  assert.throws(() => parseVariables('SECRET_KEY=secret'), /sets SECRET_KEY/);
});

test('the link host is the host of PUBLIC_URL', () => {
  assert.equal(deriveBuildSettings(RELEASE_URLS).LINK_HOST, 'play.example.com');
});

test('the Google redirect scheme is the reversed client ID', () => {
  const settings = deriveBuildSettings({
    GOOGLE_ANDROID_CLIENT_ID: '12-ab.apps.googleusercontent.com',
  });
  assert.equal(
    settings.GOOGLE_ANDROID_REDIRECT_SCHEME,
    'com.googleusercontent.apps.12-ab',
  );
});

test('an iOS build without keys has no entitlements', () => {
  assert.equal(deriveBuildSettings({}).IOS_ENTITLEMENTS_FILE, '');
});

test('a release accepts HTTPS URLs', () => {
  assert.doesNotThrow(() => validateReleaseUrls(RELEASE_URLS));
});

for (const name of Object.keys(RELEASE_URLS)) {
  for (const url of ['', 'http://example.com', 'example.com', 'https://']) {
    test(`a release rejects ${name}="${url}"`, () => {
      assert.throws(
        () => validateReleaseUrls({ ...RELEASE_URLS, [name]: url }),
        new RegExp(`${name} must be an https`),
      );
    });
  }
}
