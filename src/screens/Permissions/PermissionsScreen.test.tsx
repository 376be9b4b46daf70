import { screen } from '@testing-library/react-native';
import { UNREQUESTED_PERMISSIONS } from '../../../dev/fakes/deviceState';
import { pressButton } from '../../__tests__/pressButton';
import { renderApp } from '../../__tests__/renderApp';

const launchNewInstall = () =>
  renderApp({ device: { permissions: UNREQUESTED_PERMISSIONS } });

beforeEach(() => jest.useFakeTimers());

test('asks only after the explanation, and not for photos', async () => {
  const { device } = await launchNewInstall();
  await screen.findByText('Get ready to hunt');
  expect(device.getState().permissions).toEqual(UNREQUESTED_PERMISSIONS);

  await pressButton('Continue');

  await screen.findByText('No hunts yet');
  expect(device.getState().permissions).toEqual({
    location: 'granted',
    camera: 'granted',
    notifications: 'granted',
    photoLibrary: 'denied',
  });
});

test('can be skipped for good', async () => {
  const { device, restartApp } = await launchNewInstall();

  await pressButton('Not now');
  await restartApp();

  await screen.findByText('No hunts yet');
  expect(device.getState().permissions).toEqual(UNREQUESTED_PERMISSIONS);
});

test('is left out when there is nothing to ask for', async () => {
  await renderApp();

  expect(await screen.findByText('No hunts yet')).toBeOnTheScreen();
});
