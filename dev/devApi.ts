import type { components } from '../src/api/schema.gen';

type Schemas = components['schemas'];

export interface TestLogin {
  email: string;
  displayName?: string;
  role?: Schemas['Role'];
}

interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  code: string;
  link: string;
}

/** Client of the routes that only the development server has. */
export function createDevApi(apiUrl: string) {
  async function requestJson<Body>(path: string, init?: RequestInit) {
    const response = await fetch(`${apiUrl}/dev/${path}`, init);
    if (!response.ok) {
      throw new Error(
        `/dev/${path} answered ${response.status}: ${await response.text()}`,
      );
    }
    return (await response.json()) as Body;
  }

  async function requestItems<Item>(path: string) {
    return (await requestJson<{ items: Item[] }>(path)).items;
  }

  return {
    listLogins: () => requestItems<Required<TestLogin>>('logins'),
    /** Newest first. An empty `recipient` lists all mail. */
    listMail: (recipient = '') =>
      requestItems<Mail>(`mailbox?to=${encodeURIComponent(recipient)}`),
    /** Creates the user if absent. */
    createSession: (login: TestLogin) =>
      requestJson<Schemas['Session']>('sessions', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(login),
      }),
  };
}
