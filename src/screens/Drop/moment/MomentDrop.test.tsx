import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildDrop } from '../../../__tests__/fixtures';
import { failConnection } from '../../../__tests__/mockApi';
import { pressButton } from '../../../__tests__/pressButton';
import {
  AWARD,
  COMPLETE_ROUTE,
  getButton,
  playDrop,
  renderHunt,
  type HuntOptions,
} from '../../../__tests__/renderHunt';

const REFERRAL = {
  token: '7KQ4M2XD',
  url: 'https://perambo.test/c/baixa?ref=7KQ4M2XD',
};

async function renderMoment(options: HuntOptions = {}) {
  const app = await renderHunt({
    ...options,
    drops: [buildDrop({ kind: 'moment', coins: 50 })],
    routes: {
      'POST /referrals': REFERRAL,
      [COMPLETE_ROUTE]: { ...AWARD, coinsAwarded: 0, coinBalance: 0 },
      ...options.routes,
    },
  });
  const appendToFormData = jest
    .spyOn(app.services.files, 'appendToFormData')
    .mockRejectedValue(new Error('The upload failed'));
  await playDrop();
  return { ...app, appendToFormData };
}

async function takePhoto() {
  await pressButton('Take photo');
  fireEvent(screen.getByLabelText('Your photo').findByType(Image), 'load');
  await screen.findByRole('button', { name: 'Copy link' });
}

beforeEach(() => jest.useFakeTimers());

it('draws the invitation into the photo', async () => {
  await renderMoment();

  await takePhoto();

  expect(screen.getByText('7KQ4 M2XD')).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: 'Invitation QR code' }),
  ).toBeOnTheScreen();
});

it('does not compose the photo before its picture has loaded', async () => {
  await renderMoment();

  await pressButton('Take photo');
  await screen.findByText('7KQ4 M2XD');

  expect(getButton('Share')).toBeDisabled();
});

it('shares the composed photo with the link', async () => {
  const { device } = await renderMoment();
  await takePhoto();

  await pressButton('Share');

  expect(device.getState().shares).toMatchObject([
    {
      file: { name: 'capture.jpg' },
      message: expect.stringContaining(REFERRAL.url),
    },
  ]);
});

it('completes the drop although the upload fails', async () => {
  const { appendToFormData } = await renderMoment();
  await takePhoto();

  await pressButton('Share');

  expect(await screen.findByText('Moment shared')).toBeOnTheScreen();
  expect(appendToFormData).toHaveBeenCalledTimes(1);
});

it('neither completes nor uploads when the share sheet is dismissed', async () => {
  const { api, appendToFormData } = await renderMoment({
    device: { shareResult: 'dismissed' },
  });
  await takePhoto();

  await pressButton('Share');

  expect(api.getRequests(COMPLETE_ROUTE)).toEqual([]);
  expect(appendToFormData).not.toHaveBeenCalled();
});

it('retries a failed completion without sharing again', async () => {
  const { api, device } = await renderMoment({
    routes: { [COMPLETE_ROUTE]: failConnection },
  });
  await takePhoto();
  await pressButton('Share');
  api.routes[COMPLETE_ROUTE] = AWARD;

  await pressButton('Retry');

  expect(await screen.findByText('Moment shared')).toBeOnTheScreen();
  expect(device.getState().shares).toHaveLength(1);
});

it('asks for the photo library only on Save', async () => {
  const { device } = await renderMoment({
    device: { permissions: { photoLibrary: 'denied' } },
  });
  await takePhoto();
  expect(device.getState().permissions.photoLibrary).toBe('denied');

  await pressButton('Save');

  expect(device.getState().savedPhotos).toMatchObject([
    { name: 'capture.jpg' },
  ]);
});

it('offers the settings when the photo library is blocked', async () => {
  await renderMoment({ device: { permissions: { photoLibrary: 'blocked' } } });
  await takePhoto();

  await pressButton('Save');

  expect(getButton('Open Settings')).toBeOnTheScreen();
});

it('can be played with a postcard when the camera fails', async () => {
  await renderMoment({ device: { hasCamera: false } });

  await pressButton('Share a postcard instead');
  await screen.findByText('7KQ4 M2XD');
  await pressButton('Share');

  expect(await screen.findByText('Moment shared')).toBeOnTheScreen();
});
