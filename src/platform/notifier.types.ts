import type { TaskLink, Reminder } from '../domain/day/reminders';

export type NotifierAccess = 'granted' | 'unasked' | 'refused';

/** Local notifications. Nothing here reaches a push service. */
export interface Notifier {
  /** True in a browser. */
  needsOpenApp: boolean;
  access(): Promise<NotifierAccess>;
  /** The channel's name is what Android's settings call these notifications. */
  ask(channelName: string): Promise<void>;
  /** Null where the app has no way to its own settings. */
  openSettings: (() => Promise<void>) | null;
  /** Opens Android's "Alarms & reminders". Null where reminders are on time without it. */
  allowExactTimes: (() => Promise<void>) | null;
  /** The ids of the reminders that have not been shown yet, from earlier runs too. */
  pending(): Promise<string[]>;
  /** Replaces any reminder with the same id. */
  schedule(id: string, reminder: Reminder, channelName: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Hears of each tap on a reminder, and of the tap that started the app. Returns the way to stop. */
  onOpened(listener: (link: TaskLink) => void): () => void;
}
