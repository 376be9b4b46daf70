import { rmSync } from 'node:fs';
import { queryDatabase } from './database';
import { DATABASE_NAME, getDatabaseUrl, MEDIA_DIRECTORY } from './environment';

/** Deletes the previous run's data; the development server recreates and seeds it. */
async function deleteServerData() {
  rmSync(MEDIA_DIRECTORY, { recursive: true, force: true });
  await queryDatabase(
    `DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`,
    [],
    getDatabaseUrl('postgres'),
  );
}

deleteServerData();
