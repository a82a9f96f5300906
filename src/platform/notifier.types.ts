import type { Errand, Reminder } from '../domain/day/reminders';

export type NotifierAccess = 'granted' | 'unasked' | 'refused';

/** Local notifications. Nothing here reaches a push service. */
export interface Notifier {
  /** What a user should know of reminders on this kind of device. */
  caveat: string | null;
  access(): Promise<NotifierAccess>;
  ask(): Promise<void>;
  /** Null where the app has no way to its own settings. */
  openSettings: (() => Promise<void>) | null;
  schedule(id: string, reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Hears of each tap on one, and of the tap that started the app. Returns the way to stop. */
  onOpened(listener: (errand: Errand) => void): () => void;
}
