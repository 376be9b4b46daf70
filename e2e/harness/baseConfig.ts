import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  API_PORT,
  API_URL,
  DATABASE_NAME,
  getDatabaseUrl,
  IS_DEV_TARGET,
  MEDIA_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  PROJECT_DIRECTORY,
  RUN_DIRECTORY,
} from './environment';

const SERVER_START_TIMEOUT_MS = 600_000;
const VITE_OPTIONS = `--config dev/vite.config.mts --logLevel error --outDir "${RUN_DIRECTORY}/preview"`;

function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories
      .map(directory => path.join(directory, 'chromium'))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

const webServers = [
  {
    name: 'API',
    command:
      'npx tsx e2e/harness/deleteServerData.ts && go -C server run ./dev',
    url: `${API_URL}/readyz`,
    env: {
      DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
      HTTP_ADDR: `127.0.0.1:${API_PORT}`,
      PUBLIC_URL: API_URL,
      MEDIA_BUCKET_URL: pathToFileURL(MEDIA_DIRECTORY).href,
    },
  },
  {
    name: 'Preview',
    command: `npx vite build ${VITE_OPTIONS} --emptyOutDir && npx vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    env: { VITE_API_URL: API_URL } as Record<string, string>,
  },
].map(server => ({
  ...server,
  cwd: PROJECT_DIRECTORY,
  timeout: SERVER_START_TIMEOUT_MS,
}));

export const baseConfig = {
  outputDir: path.join(RUN_DIRECTORY, 'results'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: IS_DEV_TARGET ? [] : webServers,
} satisfies PlaywrightTestConfig;
