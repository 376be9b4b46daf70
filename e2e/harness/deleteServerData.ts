import { rmSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, defaults } from 'pg';
import { DATABASE_NAME, getDatabaseUrl, MEDIA_DIRECTORY } from './environment';

/** Deletes the previous run's data; the development server recreates and seeds it. */
async function deleteServerData() {
  rmSync(MEDIA_DIRECTORY, { recursive: true, force: true });
  // The server's default user. pg reads $USER instead, which containers often lack.
  defaults.user = userInfo().username;
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`);
  await client.end();
}

deleteServerData();
