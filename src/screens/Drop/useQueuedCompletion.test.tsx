import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { DEFAULT_POSITION } from '../../../dev/fakes/deviceState';
import { offsetPosition } from '../../../dev/offsetPosition';
import { restoreStores } from '../../stores/stores';
import { advanceTimers } from '../../__tests__/advanceTimers';
import { buildReward, buildUser } from '../../__tests__/fixtures';
import { buildProblem } from '../../__tests__/mockApi';
import { pressButton } from '../../__tests__/pressButton';
import {
  AWARD,
  COMPLETE_ROUTE,
  playDrop,
  renderHunt,
  type HuntOptions,
} from '../../__tests__/renderHunt';

const QUEUED_NOTE = /^Saved on your phone/;
const REPLAY_DELAY_MS = 1000;

async function renderCollectible(options?: HuntOptions) {
  const app = await renderHunt(options);
  await playDrop();
  return {
    ...app,
    listBodies: () =>
      app.api.getRequests(COMPLETE_ROUTE).map(({ body }) => body),
  };
}

beforeEach(() => jest.useFakeTimers());

it('sends one completion however often the object is tapped', async () => {
  const { listBodies } = await renderCollectible();
  const model = await screen.findByTestId('model');

  fireEvent.press(model);
  fireEvent.press(model);
  await advanceTimers(10_000);

  expect(listBodies()).toEqual([expect.objectContaining({ source: 'online' })]);
});

it('announces the award, with a haptic and the way to the next prize', async () => {
  const { device } = await renderCollectible({
    routes: {
      'GET /campaigns/campaign-1/rewards': {
        items: [buildReward({ cost: 100 })],
      },
    },
  });

  await pressButton('Collect');

  expect(
    await screen.findByText('80 more coins for Match ball'),
  ).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    '+20 coins. Golden boot collected',
  );
  expect(device.getState().hapticFeedbacks).toContain('success');
});

it('skips to the final balance on a touch', async () => {
  await renderCollectible();
  await pressButton('Collect');
  const reward = await screen.findByTestId('reward');
  expect(screen.getByRole('img', { name: '0 coins' })).toBeOnTheScreen();

  fireEvent(reward, 'touchStart');
  await advanceTimers(50);

  expect(screen.getByRole('img', { name: '20 coins' })).toBeOnTheScreen();
});

it('sends the latest fix that was in range, not a later outlier', async () => {
  const { device, listBodies } = await renderCollectible();
  const inRangePosition = offsetPosition(DEFAULT_POSITION, { northM: 15 });
  await advanceTimers(1000);
  act(() => device.update({ position: inRangePosition }));
  await advanceTimers(1000);
  act(() =>
    device.update({
      position: offsetPosition(DEFAULT_POSITION, { northM: 400 }),
    }),
  );

  await pressButton('Collect');

  expect(listBodies()).toEqual([expect.objectContaining(inRangePosition)]);
});

it('stamps an offline completion with the server’s clock', async () => {
  const offsetMs = 3_600_000;
  const { device, services, listBodies, restartApp } =
    await renderCollectible();
  (await restoreStores(services)).serverClock.setState({ offsetMs });
  await restartApp();
  await pressButton(/Baixa Match Day/);
  await playDrop();
  act(() => device.update({ isOnline: false }));
  const expected = new Date(Date.now() + offsetMs).toISOString();

  await pressButton('Collect');
  await advanceTimers(60_000);
  act(() => device.update({ isOnline: true }));
  await advanceTimers(REPLAY_DELAY_MS);

  expect(listBodies()).toEqual([
    expect.objectContaining({ source: 'queued', completedAt: expected }),
  ]);
});

it('shows a failed write to storage as an error, and lets the player try again', async () => {
  const { services, listBodies } = await renderCollectible();
  const setItem = jest.spyOn(services.storage, 'setItem');
  await advanceTimers(5000);
  setItem.mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Collect');
  await advanceTimers(5000);

  expect(screen.getByText(/couldn’t save this drop/)).toBeOnTheScreen();
  expect(screen.queryByText('+20 coins')).toBeNull();
  expect(listBodies()).toEqual([]);

  await pressButton('Collect');
  expect(await screen.findByText('+20 coins')).toBeOnTheScreen();
});

it('says that the drop is saved while the response is slow, and counts it on arrival', async () => {
  await renderCollectible({
    routes: {
      [COMPLETE_ROUTE]: () =>
        new Promise(resolve => setTimeout(resolve, 5000, AWARD)),
    },
  });

  await pressButton('Collect');
  await advanceTimers(1500);
  expect(screen.getByText(QUEUED_NOTE)).toBeOnTheScreen();

  await advanceTimers(4000);
  expect(screen.queryByText(QUEUED_NOTE)).toBeNull();
});

it('replays a completion whose request was cut off by a kill', async () => {
  const { api, listBodies, restartApp } = await renderCollectible({
    routes: { [COMPLETE_ROUTE]: () => new Promise(() => {}) },
  });
  await pressButton('Collect');
  api.routes[COMPLETE_ROUTE] = AWARD;

  await restartApp();
  await advanceTimers(REPLAY_DELAY_MS);

  expect(listBodies()).toMatchObject([
    { source: 'online' },
    { source: 'queued' },
  ]);
});

it('keeps a completion through a 401 until its user signs in again', async () => {
  const { api, services, listBodies, restartApp } = await renderCollectible({
    routes: { [COMPLETE_ROUTE]: buildProblem(401, 'unauthenticated') },
  });
  await pressButton('Collect');
  await screen.findByRole('button', { name: 'Continue with email' });
  api.routes[COMPLETE_ROUTE] = AWARD;

  (await restoreStores(services)).session
    .getState()
    .startSession({ token: 'new-token', user: buildUser() });
  await restartApp();
  await advanceTimers(REPLAY_DELAY_MS);

  expect(listBodies()).toMatchObject([
    { source: 'online' },
    { source: 'queued' },
  ]);
});

it('shows no award for a drop that was already completed elsewhere', async () => {
  await renderCollectible({
    routes: {
      [COMPLETE_ROUTE]: buildProblem(409, 'already_completed', {
        result: AWARD,
      }),
    },
  });

  await pressButton('Collect');

  expect(
    await screen.findByText('You’ve already done this drop'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('+20 coins')).toBeNull();
});

it('reports a rejection once, and leaves the drop playable', async () => {
  await renderCollectible({
    routes: { [COMPLETE_ROUTE]: buildProblem(422, 'out_of_range') },
  });
  await pressButton('Collect');
  await screen.findByText('Couldn’t verify this drop');

  await pressButton('Back to map');

  expect(
    await screen.findByRole('button', { name: /^Golden boot, .*in range$/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t verify this drop')).toBeNull();
});
