import { userInfo } from 'node:os';
import { Client, defaults, type QueryResultRow } from 'pg';
import { SERVER_DATABASE_URL } from './environment';

/** Runs one statement, by default on the database of the server under test. */
export async function queryDatabase<Row extends QueryResultRow>(
  statement: string,
  values: unknown[] = [],
  databaseUrl = SERVER_DATABASE_URL,
) {
  // The server's default user. pg reads $USER instead, which containers often lack.
  defaults.user = userInfo().username;
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}
