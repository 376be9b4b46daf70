import '../../src/native/__tests__/mockNativeLibraries';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createNativeServices } from '../../src/native/createNativeServices';
import { buildUser } from '../../src/__tests__/fixtures';
import { createEnvironment } from '../../src/__tests__/renderWithProviders';
import { restoreStores } from '../../src/stores/stores';
import * as devApi from '../devApi';
import { createDevServices } from './createDevServices';
import { DevApp } from './DevApp';

it('signs in with a test login from the development menu', async () => {
  jest.useFakeTimers();
  const user = buildUser({ displayName: 'Test player' });
  const { device } = await createEnvironment();
  jest.spyOn(devApi, 'createDevApi').mockReturnValue({
    listLogins: async () => [user],
    listMail: async () => [],
    createSession: async () => ({ token: 'token', user }),
  });
  const services = createDevServices(
    createNativeServices(),
    device,
    'http://localhost:8081/',
  );
  (await restoreStores(services)).preferences.getState().markPermissionsSeen();
  render(<DevApp services={services} simulatedDevice={device} />);

  fireEvent.press(
    await screen.findByRole('button', { name: 'Development menu' }),
  );
  fireEvent.press(await screen.findByText('Test player'));

  expect(
    await screen.findByRole('tab', { name: 'Discover' }),
  ).toBeOnTheScreen();
});
