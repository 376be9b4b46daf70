import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import createClient from 'openapi-fetch';
import { createDevApi, type TestLogin } from '../../dev/devApi';
import type { components, paths } from '../../src/api/schema.gen';
import { API_URL, PROJECT_DIRECTORY } from './environment';

export type Schemas = components['schemas'];

export const devApi = createDevApi(API_URL);

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export const createUniqueId = () => randomUUID().slice(0, 8);

export const createEmail = () => `${createUniqueId()}@e2e.test`;

/** Resolves with the body of a successful response, and rejects on any other. */
export async function readData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
) {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(
      `${response.url} answered ${response.status}: ${JSON.stringify(error)}`,
    );
  }
  return data as Data;
}

/** Creates a user, by default a player, with a typed API client that acts as them. */
export async function createUser(login: Partial<TestLogin> = {}) {
  const { token, user } = await devApi.createSession({
    email: createEmail(),
    displayName: 'Marta Silva',
    ...login,
  });
  const client = createClient<paths>({
    baseUrl: API_URL,
    headers: { Authorization: `Bearer ${token}` },
  });
  return { ...user, token, client };
}

/** `filePath` is absolute or relative to the project's root. */
export async function uploadMedia(
  user: TestUser,
  purpose: Schemas['MediaPurpose'],
  filePath: string,
) {
  const bytes = await readFile(path.resolve(PROJECT_DIRECTORY, filePath));
  const formData = new FormData();
  formData.append('purpose', purpose);
  formData.append('file', new Blob([bytes]), path.basename(filePath));
  return readData(
    user.client.POST('/media', {
      body: { purpose, file: filePath },
      bodySerializer: () => formData,
    }),
  );
}
