import type {
  Event,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';

export const AndroidImportance = { HIGH: 4 };
export const EventType = { PRESS: 1, DELIVERED: 3 };
export const TriggerType = { TIMESTAMP: 0 };

export const scheduledIds = new Set<string | undefined>();

beforeEach(() => scheduledIds.clear());

type EventHandler = (event: Event) => void;

export default {
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  cancelDisplayedNotifications: jest.fn(async () => {}),
  getInitialNotification: jest.fn(
    async (): Promise<{ notification: Notification } | null> => null,
  ),
  onForegroundEvent: jest.fn<void, [EventHandler]>(),
  onBackgroundEvent: jest.fn<void, [EventHandler]>(),
  cancelTriggerNotifications: async () => scheduledIds.clear(),
  createTriggerNotification({ id }: Notification, trigger: TimestampTrigger) {
    if (trigger.timestamp <= Date.now()) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    scheduledIds.add(id);
  },
};
