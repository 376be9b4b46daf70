import { act, screen } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../../dev/fakes/deviceState';
import { offsetPosition } from '../../../dev/offsetPosition';
import { advanceTimers } from '../../__tests__/advanceTimers';
import {
  buildCampaign,
  buildDrop,
  buildMembership,
} from '../../__tests__/fixtures';
import { buildProblem } from '../../__tests__/mockApi';
import { pressButton } from '../../__tests__/pressButton';
import {
  getButton,
  openDropSheet,
  renderHunt,
  type HuntOptions,
} from '../../__tests__/renderHunt';

const getPosition = (northM: number) =>
  offsetPosition(DEFAULT_POSITION, { northM });

function buildMembershipOf(campaign: Parameters<typeof buildCampaign>[0]) {
  return buildMembership({ campaign: buildCampaign(campaign) });
}

beforeEach(() => jest.useFakeTimers());

it('shows the safety notice before the first hunt', async () => {
  await renderHunt({ hasSeenSafetyNotice: false });
  expect(screen.queryByTestId('map')).toBeNull();

  await pressButton('Start the hunt');

  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

it.each<[string, HuntOptions]>([
  ['Get within 40 m to play', { device: { position: getPosition(100) } }],
  ['Improving location…', { device: { accuracyM: 51 } }],
  [
    'Allow location to play',
    { device: { permissions: { location: 'blocked' } } },
  ],
  [
    'Turn on precise location to play',
    { device: { permissions: { location: 'approximate' } } },
  ],
  ['Turn on location to play', { device: { isLocationEnabled: false } }],
  [
    'Turn off the simulated location to play',
    { device: { isLocationMocked: true } },
  ],
  [
    'The hunt hasn’t started yet',
    { membership: buildMembershipOf({ startsAt: '2098-01-01T00:00:00Z' }) },
  ],
  [
    'This campaign has ended',
    { membership: buildMembershipOf({ status: 'ended' }) },
  ],
  [
    'You can’t play this campaign',
    { membership: buildMembership({ isBlocked: true }) },
  ],
])('disables Play with "%s"', async (reason, options) => {
  await renderHunt(options);

  await openDropSheet();

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(getButton('Play')).toBeDisabled();
});

it('accepts a simulated location in the demo', async () => {
  await renderHunt({
    membership: buildMembershipOf({ isDemo: true }),
    device: { isLocationMocked: true },
  });

  await openDropSheet();

  expect(getButton('Play')).toBeEnabled();
});

it('shows "Improving location…" while a jump into range awaits confirmation', async () => {
  const { device } = await renderHunt({
    device: { position: getPosition(300) },
  });
  await openDropSheet();

  act(() => device.update({ position: getPosition(10) }));

  expect(screen.getByText('Improving location…')).toBeOnTheScreen();
});

it('disables Play when no fix has arrived for 30 seconds', async () => {
  await renderHunt();
  await openDropSheet();
  expect(getButton('Play')).toBeEnabled();

  await advanceTimers(30_001);

  expect(getButton('Play')).toBeDisabled();
});

it.each(['quiz', 'moment'] as const)(
  'says that a %s needs a connection',
  async kind => {
    const { device } = await renderHunt({ drops: [buildDrop({ kind })] });
    await openDropSheet();

    act(() => device.update({ isOnline: false }));

    expect(screen.getByText('This drop needs a connection')).toBeOnTheScreen();
    expect(getButton('Play')).toBeDisabled();
  },
);

it('offers the settings when location is blocked', async () => {
  const { device } = await renderHunt({
    device: { permissions: { location: 'blocked' } },
  });

  await pressButton('Open Settings');

  expect(device.getState().openedSettings).toEqual(['app']);
});

it('points to the nearest unfinished drop', async () => {
  await renderHunt({
    drops: [
      buildDrop({ completed: true }),
      buildDrop({ id: 'far', title: 'Far flag', ...getPosition(300) }),
      buildDrop({ id: 'near', title: 'Near flag', ...getPosition(-120) }),
    ],
  });

  expect(
    await screen.findByRole('button', {
      name: 'Nearest drop · Collectible: Near flag, 120 m south',
    }),
  ).toBeOnTheScreen();
});

it('starts a drop in range with one tap on its card', async () => {
  await renderHunt();

  await pressButton(/^In range · Collectible/);

  expect(
    await screen.findByRole('button', { name: 'Collect' }),
  ).toBeOnTheScreen();
});

it('lists the drops by distance, finished ones last, when there is no Maps key', async () => {
  await renderHunt({
    device: { hasMapsKey: false },
    drops: [
      buildDrop({ title: 'Done flag', completed: true }),
      buildDrop({ id: 'far', title: 'Far flag', ...getPosition(300) }),
      buildDrop({ id: 'near', title: 'Near flag', ...getPosition(120) }),
    ],
  });
  await screen.findByText('120 m north');

  expect(
    screen.getAllByText(/ flag$/).map(({ props }) => props.children),
  ).toEqual(['Near flag', 'Far flag', 'Done flag']);
  expect(screen.queryByTestId('map')).toBeNull();
});

it('takes a screen reader from a row of the list straight to its sheet', async () => {
  await renderHunt({ device: { hasMapsKey: false } });

  await openDropSheet();

  expect(screen.queryByRole('button', { name: /^Golden boot, / })).toBeNull();
  expect(getButton('Play')).toBeEnabled();
});

it('vibrates once when a drop comes into range', async () => {
  const { device } = await renderHunt({
    device: { position: getPosition(45) },
  });
  await screen.findByTestId('map');

  act(() => device.update({ position: getPosition(39) }));
  act(() => device.update({ position: getPosition(30) }));

  expect(device.getState().hapticFeedbacks).toEqual(['impact']);
});

it('explains that the user is not a member', async () => {
  await renderHunt({
    routes: {
      'GET /campaigns/campaign-1/drops': buildProblem(403, 'not_a_member'),
    },
  });

  expect(await screen.findByText('You’re not in this hunt')).toBeOnTheScreen();
});
