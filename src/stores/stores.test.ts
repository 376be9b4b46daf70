import { createMemoryStorage } from '../../dev/fakes/storage';
import { buildUser } from '../__tests__/fixtures';
import { restoreStores } from './stores';

const user = buildUser({ locale: 'pt' });

async function createSignedInStores() {
  const services = {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
  };
  const stores = await restoreStores(services);
  stores.session.getState().startSession({ token: 'secret', user });
  return { ...stores, services, restart: () => restoreStores(services) };
}

describe('session', () => {
  test('survives a restart', async () => {
    const { session } = await (await createSignedInStores()).restart();

    expect(session.getState().current).toEqual({
      status: 'signedIn',
      token: 'secret',
      user,
    });
  });

  test('is kept in secure storage only', async () => {
    const { services } = await createSignedInStores();

    const { session } = await restoreStores({
      ...services,
      secureStorage: createMemoryStorage(),
    });

    expect(session.getState().current).toEqual({ status: 'signedOut' });
  });

  test('starts signed out when its record is corrupt', async () => {
    const { services, restart } = await createSignedInStores();
    await services.secureStorage.setItem('session', '{"state":');

    const { session } = await restart();

    expect(session.getState().current).toEqual({ status: 'signedOut' });
  });

  test('ignores a late 401 for an earlier token', async () => {
    const { session } = await createSignedInStores();

    session.getState().expireSession('earlier');

    expect(session.getState().current.status).toBe('signedIn');
  });

  test('ignores a late response about an earlier user', async () => {
    const { session } = await createSignedInStores();

    session.getState().setUser(buildUser({ id: 'earlier' }));

    expect(session.getState().current).toMatchObject({ user });
  });
});

describe('preferences', () => {
  test('never persist a sign-in token', async () => {
    const { preferences, services } = await createSignedInStores();

    preferences.getState().setPendingSignInToken('link-token');

    expect(await services.storage.getItem('preferences')).not.toContain(
      'link-token',
    );
  });

  test('keep the appearance after sign-out', async () => {
    const { preferences, session } = await createSignedInStores();
    preferences.getState().changeSettings({ theme: 'light' });

    session.getState().endSession();

    expect(preferences.getState().lastAppearance).toEqual({
      locale: 'pt',
      theme: 'light',
    });
  });

  test('do not pass unsynced settings on to another user', async () => {
    const { preferences, session } = await createSignedInStores();
    preferences.getState().changeSettings({ theme: 'light' });

    session
      .getState()
      .startSession({ token: 'other', user: buildUser({ id: 'other' }) });

    expect(preferences.getState().unsyncedSettings).toEqual({});
  });
});

describe('server clock', () => {
  const deviceTime = Date.parse('2027-06-12T18:00:00.400Z');
  beforeEach(() => jest.useFakeTimers({ now: deviceTime }));

  test('corrects a wrong device clock, also after a restart', async () => {
    const stores = await createSignedInStores();
    stores.serverClock
      .getState()
      .recordServerDate('Sat, 12 Jun 2027 21:00:00 GMT', 200);

    const { serverClock } = await stores.restart();

    expect(serverClock.getState().getServerTime()).toBe(
      Date.parse('2027-06-12T21:00:00.600Z'),
    );
  });

  test.each([
    ['the header’s resolution', 'Sat, 12 Jun 2027 18:00:00 GMT', 50],
    ['a slow response', 'Sat, 12 Jun 2027 17:59:50 GMT', 12_000],
    ['a malformed header', 'yesterday', 50],
  ])('keeps a correct clock despite %s', async (_name, header, durationMs) => {
    const { serverClock } = await createSignedInStores();

    serverClock.getState().recordServerDate(header, durationMs);

    expect(serverClock.getState().getServerTime()).toBe(deviceTime);
  });
});
