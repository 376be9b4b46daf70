import type { Unsubscribe } from './subscription';

export interface PushMessage {
  /** A later message with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** Returned unchanged to `onMessage`, to choose the screen to open. */
  data?: Record<string, string>;
}

export interface Reminder extends PushMessage {
  /** Epoch milliseconds at which the reminder is shown. */
  timestamp: number;
}

/** Local notifications. Request the `notifications` permission separately. */
export interface PushService {
  /**
   * Prepares the device to show notifications; call it before `show` and
   * `replaceReminders`, and again when the language changes. `channelName` is
   * the translated label in Android's notification settings.
   */
  register(channelName: string): Promise<void>;
  /** Reports each notification that the user taps, including one that launched the app. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  show(message: PushMessage): Promise<void>;
  /** Removes the notifications that the system is showing. */
  dismissAll(): Promise<void>;
  /**
   * Makes `reminders` the complete schedule: others are cancelled and past ones
   * are ignored. An empty array cancels all.
   */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
}
