import './__tests__/mockNativeLibraries';
import { createPushService } from './push';
import notifee, { EventType, scheduledIds } from './__tests__/notifeeMock';
import { setPlatform } from './__tests__/platform';

const MESSAGE = {
  id: 'friend',
  title: 'A friend joined',
  body: '+50 coins',
  data: { campaignId: '1' },
};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: MESSAGE },
};

function buildReminder(id: string, delayMinutes: number) {
  return { ...MESSAGE, id, timestamp: Date.now() + delayMinutes * 60_000 };
}

async function subscribe(push = createPushService()) {
  const listener = jest.fn();
  push.onMessage(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  setPlatform('android');
});

it('shows a notification on the registered channel, opening the app on tap', async () => {
  const push = createPushService();

  await push.register('Hunts');
  await push.show(MESSAGE);

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    channelId: channel.id,
    pressAction: { id: 'default' },
  });
});

it('dismisses every shown notification', async () => {
  await createPushService().dismissAll();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
});

describe('onMessage', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports a tap that arrives through %s',
    async method => {
      const listener = await subscribe();

      notifee[method].mock.lastCall?.[0](PRESS_EVENT);

      expect(listener.mock.calls).toEqual([[MESSAGE]]);
    },
  );

  it('ignores the mere delivery of a notification', async () => {
    const listener = await subscribe();

    notifee.onForegroundEvent.mock.lastCall?.[0]({
      ...PRESS_EVENT,
      type: EventType.DELIVERED,
    });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the launching tap once when Android announces it twice', async () => {
    const push = createPushService();
    notifee.onBackgroundEvent.mock.lastCall?.[0](PRESS_EVENT);
    notifee.getInitialNotification.mockResolvedValueOnce(PRESS_EVENT.detail);

    const listener = await subscribe(push);

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });
});

describe('replaceReminders', () => {
  it('skips a past reminder, on which the library throws', async () => {
    await createPushService().replaceReminders([
      buildReminder('past', -1),
      buildReminder('future', 1),
    ]);

    expect([...scheduledIds]).toEqual(['future']);
  });

  it('keeps only the newer of two overlapping schedules', async () => {
    const push = createPushService();

    await Promise.all([
      push.replaceReminders([buildReminder('older', 1)]),
      push.replaceReminders([buildReminder('newer', 1)]),
    ]);

    expect([...scheduledIds]).toEqual(['newer']);
  });

  it('schedules the earliest reminders up to the system limit', async () => {
    const reminders = Array.from({ length: 60 }, (_, index) =>
      buildReminder(`minute-${60 - index}`, 60 - index),
    );

    await createPushService().replaceReminders(reminders);

    expect(scheduledIds.size).toBe(50);
    expect(scheduledIds).toContain('minute-1');
  });
});
