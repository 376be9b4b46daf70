import './__tests__/mockNativeLibraries';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { createSecureStorage } from './secureStorage';
import {
  ACCESSIBLE,
  passwordByService,
  setGenericPassword,
} from './__tests__/keychainMock';

it('keeps an item across a restart', async () => {
  const storage = createMemoryStorage();
  await createSecureStorage(storage).setItem('token', 'secret');

  expect(await createSecureStorage(storage).getItem('token')).toBe('secret');
});

it('discards an item that survived a reinstall', async () => {
  await createSecureStorage(createMemoryStorage()).setItem('token', 'secret');

  const reinstalledStorage = createSecureStorage(createMemoryStorage());

  expect(await reinstalledStorage.getItem('token')).toBeNull();
  expect(passwordByService.size).toBe(0);
});

it('reads an item whose write is still in progress', async () => {
  const secureStorage = createSecureStorage(createMemoryStorage());

  void secureStorage.setItem('token', 'secret');

  expect(await secureStorage.getItem('token')).toBe('secret');
});

it('removes one item and keeps the others', async () => {
  const secureStorage = createSecureStorage(createMemoryStorage());
  await secureStorage.setItem('token', 'secret');
  await secureStorage.setItem('name', 'Ana');

  await secureStorage.removeItem('token');

  expect([...passwordByService.values()]).toEqual(['Ana']);
});

it('keeps items out of backups to other devices', async () => {
  await createSecureStorage(createMemoryStorage()).setItem('token', 'secret');

  expect(setGenericPassword.mock.lastCall?.[2]).toMatchObject({
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
