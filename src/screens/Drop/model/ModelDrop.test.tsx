import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from '../../../__tests__/advanceTimers';
import { buildCampaign, buildDrop } from '../../../__tests__/fixtures';
import { pressButton } from '../../../__tests__/pressButton';
import {
  COMPLETE_ROUTE,
  playDrop,
  renderHunt,
  type HuntOptions,
} from '../../../__tests__/renderHunt';
import { setAppState } from '../../../__tests__/setAppState';

const ASSET_URL = 'https://api.perambo.test/media/boot.glb';
const SHOWCASE = { drops: [buildDrop({ kind: 'showcase' })] };
const CUSTOM_MODEL = {
  drops: [buildDrop({ assetUrl: ASSET_URL, assetBytes: 2 ** 21 })],
};

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
});

describe('a showcase', () => {
  it('completes after 10 seconds in view, and no sooner', async () => {
    const { api } = await renderHunt(SHOWCASE);
    await playDrop();

    await advanceTimers(9900);
    expect(api.getRequests(COMPLETE_ROUTE)).toHaveLength(0);

    await advanceTimers(100);
    expect(api.getRequests(COMPLETE_ROUTE)).toHaveLength(1);
  });

  it('pauses while the model is out of view', async () => {
    const { device } = await renderHunt(SHOWCASE);
    await playDrop();
    await advanceTimers(4000);

    act(() => device.update({ isModelInView: false }));
    await advanceTimers(20_000);

    expect(
      screen.getByRole('progressbar', { name: 'Viewing time' }),
    ).toHaveAccessibilityValue({ text: '6 s' });
  });

  it('pauses in the background', async () => {
    await renderHunt(SHOWCASE);
    await playDrop();
    await advanceTimers(4000);

    setAppState('background');
    await advanceTimers(20_000);

    expect(
      screen.getByRole('progressbar', { name: 'Viewing time' }),
    ).toHaveAccessibilityValue({ text: '6 s' });
  });

  it('completes with a still when the model cannot be rendered', async () => {
    const { api } = await renderHunt(SHOWCASE);
    await playDrop();

    fireEvent(
      screen.getByTestId('model'),
      'modelError',
      new Error('Model failed to load'),
    );
    await advanceTimers(10_000);

    expect(api.getRequests(COMPLETE_ROUTE)).toHaveLength(1);
  });
});

describe('a download', () => {
  it('starts on Play and shows its progress', async () => {
    const { services } = await renderHunt(CUSTOM_MODEL);
    const downloadModel = jest
      .spyOn(services.files, 'downloadModel')
      .mockImplementation(
        (_url, options) => new Promise(() => options?.onProgress?.(0.4)),
      );
    await screen.findByTestId('map');
    expect(downloadModel).not.toHaveBeenCalled();

    await playDrop();

    expect(screen.getByText('40% of 2 MB')).toBeOnTheScreen();
  });

  it('is aborted when the player leaves', async () => {
    const { services } = await renderHunt(CUSTOM_MODEL);
    const downloadModel = jest
      .spyOn(services.files, 'downloadModel')
      .mockReturnValue(new Promise(() => {}));
    await playDrop();

    await pressButton('Close');

    expect(downloadModel.mock.calls[0]?.[1]?.signal?.aborted).toBe(true);
  });

  it.each([
    [true, 'file'],
    [false, 'bundled'],
  ])(
    'offline, with cached = %s, gives a %s model',
    async (isCached, expected) => {
      const { device, services } = await renderHunt(CUSTOM_MODEL);
      if (isCached) {
        await services.files.downloadModel(ASSET_URL);
      }
      await screen.findByTestId('map');
      act(() => device.update({ isOnline: false }));

      await playDrop();

      expect(
        screen.UNSAFE_getByType(services.views.ArScene).props.model.type,
      ).toBe(expected);
    },
  );
});

it.each<[string, HuntOptions['device']]>([
  ['AR is unsupported', { isArSupported: false }],
  ['tracking fails', { arTrackingState: 'failed' }],
])('shows the model without the camera when %s', async (_name, device) => {
  await renderHunt({ device });

  await playDrop();

  expect(screen.getByTestId('model')).toBeOnTheScreen();
  expect(screen.queryByTestId('ar-scene')).toBeNull();
});

it('lets a player who denied the camera collect without AR', async () => {
  await renderHunt({ device: { permissions: { camera: 'blocked' } } });
  await playDrop();

  await pressButton('Play without AR');
  await pressButton('Collect');

  expect(await screen.findByText('+20 coins')).toBeOnTheScreen();
});

it('keeps the same AR scene mounted under the result', async () => {
  await renderHunt();
  await playDrop();
  const scene = screen.getByTestId('ar-scene');

  await pressButton('Collect');
  await screen.findByText('+20 coins');

  expect(screen.getByTestId('ar-scene', { includeHiddenElements: true })).toBe(
    scene,
  );
});

it('stops the AR camera under a screen that a link opens', async () => {
  const { device } = await renderHunt();
  await playDrop();

  await act(async () => device.openLink(buildCampaign().url));

  expect(
    screen.queryByTestId('ar-scene', { includeHiddenElements: true }),
  ).toBeNull();
});
