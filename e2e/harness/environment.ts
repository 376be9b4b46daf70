import path from 'node:path';
import { DEV_API_URL, DEV_PREVIEW_URL } from '../../dev/scripts/addresses';

const { env } = process;

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** With `E2E_TARGET=dev`, tests use a running `npm run dev` and its database. */
export const IS_DEV_TARGET = env.E2E_TARGET === 'dev';

export const API_PORT = Number(env.E2E_PORT ?? 8180);
export const PREVIEW_PORT = API_PORT + 1;

export const API_URL = IS_DEV_TARGET
  ? DEV_API_URL
  : `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = IS_DEV_TARGET
  ? DEV_PREVIEW_URL
  : `http://127.0.0.1:${PREVIEW_PORT}`;

/** Holds the built preview, the uploaded media and the test results. */
export const RUN_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  `.cache/e2e-${API_PORT}`,
);

export const MEDIA_DIRECTORY = path.join(RUN_DIRECTORY, 'media');

export const DATABASE_NAME = `perambo_e2e_${API_PORT}`;

/** The URL of `databaseName` on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string) {
  const url = new URL(env.DATABASE_URL ?? 'postgres://localhost:5432');
  url.pathname = databaseName;
  return url.href;
}

export const SERVER_DATABASE_URL = IS_DEV_TARGET
  ? (env.DATABASE_URL ?? getDatabaseUrl('perambo_dev'))
  : getDatabaseUrl(DATABASE_NAME);
