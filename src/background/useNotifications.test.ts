import { act, waitFor } from '@testing-library/react-native';
import type { DeviceUpdate } from '../../dev/fakes/deviceState';
import { useRedemptionsQuery } from '../api/redemptions';
import type { LiveEvent, NotificationSettings, Redemption } from '../api/types';
import {
  buildCampaign,
  buildMembership,
  buildRedemption,
  buildUser,
} from '../__tests__/fixtures';
import { renderHookWithProviders } from '../__tests__/renderWithProviders';
import { useNotifications } from './useNotifications';

const startsAt = '2098-06-12T18:00:00Z';
const ticket = buildRedemption({ expiresAt: '2098-06-20T18:00:00Z' });
const prizeEvent = { type: 'redemption', redemptionId: ticket.id } as const;

interface Options {
  settings?: Partial<NotificationSettings>;
  redemptions?: Redemption[];
  device?: DeviceUpdate;
}

async function renderNotifications({
  settings,
  redemptions = [ticket],
  device,
}: Options = {}) {
  const { notifications } = buildUser();
  const membership = buildMembership({ campaign: buildCampaign({ startsAt }) });
  const view = await renderHookWithProviders(
    () => ({
      notify: useNotifications(),
      isLoaded: useRedemptionsQuery().isSuccess,
    }),
    {
      user: buildUser({ notifications: { ...notifications, ...settings } }),
      device,
      routes: {
        'GET /me/memberships': { items: [membership] },
        'GET /me/redemptions': { items: redemptions },
      },
    },
  );
  await waitFor(() => expect(view.result.current.isLoaded).toBe(true));

  function getTitlesAfter(event: LiveEvent) {
    view.result.current.notify(event);
    return view.device.getState().notifications.map(({ title }) => title);
  }
  const getReminders = () => view.device.getState().reminders;
  return { ...view, getTitlesAfter, getReminders };
}

describe.each<[LiveEvent, keyof NotificationSettings, string]>([
  [
    { type: 'balance', campaignId: 'campaign-1', reason: 'friend_joined' },
    'friendJoined',
    'A friend joined',
  ],
  [{ ...prizeEvent, reason: 'fulfilled' }, 'prizeUpdates', 'Prize handed over'],
  [
    { ...prizeEvent, reason: 'refunded' },
    'prizeUpdates',
    'Your coins are back',
  ],
])('%j', (event, setting, expectedTitle) => {
  test('is shown', async () => {
    const { getTitlesAfter } = await renderNotifications();

    expect(getTitlesAfter(event)).toEqual([expectedTitle]);
  });

  test(`is not shown while ${setting} is off`, async () => {
    const { getTitlesAfter } = await renderNotifications({
      settings: { [setting]: false },
    });

    expect(getTitlesAfter(event)).toEqual([]);
  });
});

test('shows nothing for an event without a reason', async () => {
  const { getTitlesAfter } = await renderNotifications();

  expect(getTitlesAfter(prizeEvent)).toEqual([]);
});

test('schedules the campaign’s start and the prize’s expiry', async () => {
  const { getReminders } = await renderNotifications();

  expect(getReminders()).toMatchObject([
    { title: 'Baixa Match Day has started', timestamp: Date.parse(startsAt) },
    {
      title: 'Your prize expires in 24 hours',
      timestamp: Date.parse('2098-06-19T18:00:00Z'),
    },
    {
      title: 'Your prize expires in 1 hour',
      timestamp: Date.parse('2098-06-20T17:00:00Z'),
    },
  ]);
});

test('schedules no expiry for a prize that was handed over', async () => {
  const { getReminders } = await renderNotifications({
    redemptions: [{ ...ticket, status: 'fulfilled' }],
  });

  expect(getReminders()).toMatchObject([
    { data: { campaignId: 'campaign-1' } },
  ]);
});

test('schedules by the device’s clock when it is behind the server’s', async () => {
  const { getReminders, stores } = await renderNotifications();

  await act(async () => stores.serverClock.setState({ offsetMs: 60_000 }));

  expect(getReminders()[0]?.timestamp).toBe(Date.parse(startsAt) - 60_000);
});

test('cancels the reminders when they are turned off', async () => {
  const { getReminders, stores } = await renderNotifications();
  const notifications = { ...buildUser().notifications, reminders: false };

  await act(async () =>
    stores.preferences.getState().changeSettings({ notifications }),
  );

  expect(getReminders()).toEqual([]);
});

test('schedules once the permission is granted', async () => {
  const { getReminders, device } = await renderNotifications({
    device: { permissions: { notifications: 'denied' } },
  });
  expect(getReminders()).toEqual([]);

  await act(async () =>
    device.update({ permissions: { notifications: 'granted' } }),
  );

  expect(getReminders()).toHaveLength(3);
});
