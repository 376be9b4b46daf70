import notifee, {
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createTaskQueue } from '../libs/createTaskQueue';
import type {
  PushMessage,
  PushService,
  Reminder,
} from '../services/push.service';

const CHANNEL_ID = 'general';

/** Android's limit on scheduled notifications; that of iOS is 64. */
const MAX_REMINDER_COUNT = 50;

/** Notifee throws on a past timestamp, and scheduling takes time. */
const MIN_REMINDER_DELAY_MS = 5_000;

function buildNotification(message: PushMessage): Notification {
  return {
    id: message.id,
    title: message.title,
    body: message.body,
    data: message.data ?? {},
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      // Without a press action, tapping does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

function readMessage(notification: Notification): PushMessage {
  const { id = '', title = '', body = '', data = {} } = notification;
  const entries = Object.entries(data).map(([key, value]) => [
    key,
    String(value),
  ]);
  return { id, title, body, data: Object.fromEntries(entries) };
}

async function scheduleReminders(reminders: readonly Reminder[]) {
  await notifee.cancelTriggerNotifications();
  const earliestTimestamp = Date.now() + MIN_REMINDER_DELAY_MS;
  const upcomingReminders = reminders
    .filter(reminder => reminder.timestamp >= earliestTimestamp)
    .sort((left, right) => left.timestamp - right.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
  await Promise.all(
    upcomingReminders.map(reminder =>
      notifee.createTriggerNotification(buildNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.timestamp,
      }),
    ),
  );
}

/** Call from the entry point: Android delivers background taps before any screen mounts. */
export function createPushService(): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  let undeliveredNotification: Notification | undefined;
  const enqueueTask = createTaskQueue();

  function deliverTap(notification: Notification | undefined) {
    if (listeners.size === 0) {
      undeliveredNotification = notification;
    } else if (notification) {
      listeners.forEach(listener => listener(readMessage(notification)));
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      deliverTap(detail.notification);
    }
  }

  /** Android may report a launching tap both ways; iOS always sends an event. */
  async function deliverLaunchTap() {
    const launch =
      Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    const notification = undeliveredNotification ?? launch?.notification;
    undeliveredNotification = undefined;
    deliverTap(notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register(channelName) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
    },

    onMessage(listener) {
      listeners.add(listener);
      void deliverLaunchTap();
      return () => {
        listeners.delete(listener);
      };
    },

    async show(message) {
      await notifee.displayNotification(buildNotification(message));
    },

    dismissAll: () => notifee.cancelDisplayedNotifications(),

    // Calls run in order, so that an older schedule never outlives a newer one.
    replaceReminders: reminders =>
      enqueueTask(() => scheduleReminders(reminders)),
  };
}
