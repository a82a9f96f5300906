import type { NotificationHandler, NotificationRequestInput, NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

type Request = NotificationRequestInput & {
  identifier: string;
  trigger: { date: number; channelId: string };
};

const listeners = new Set<(response: NotificationResponse) => void>();
const channels = new Map<string, { enableVibrate?: boolean }>();
let lastResponse: NotificationResponse | null = null;

export const notifications = {
  handler: null as NotificationHandler | null,
  permission: 'unasked' as 'unasked' | 'granted' | 'refused',
  /** What the user says to the system's question. */
  answer: 'granted' as 'granted' | 'refused',
  timesAsked: 0,
  channels,
  /** Android's "Alarms & reminders". */
  exactAllowed: false,
  pending: new Map<string, Request & { exact: boolean }>(),
  /** The system keeps data as JSON, and repeats the last tap until it is cleared. */
  tap(request: Request) {
    lastResponse = JSON.parse(JSON.stringify({ notification: { request } }));
    listeners.forEach((listener) => listener(lastResponse!));
  },
  reset() {
    Object.assign(notifications, {
      permission: 'unasked',
      answer: 'granted',
      timesAsked: 0,
      exactAllowed: false,
      pending: new Map(),
    });
    channels.clear();
    lastResponse = null;
  },
};

export const setNotificationHandler = (handler: NotificationHandler) => (notifications.handler = handler);

/** A channel keeps the settings that it was made with. */
export const setNotificationChannelAsync = async (id: string, settings: object) =>
  void channels.set(id, channels.get(id) ?? settings);
export const deleteNotificationChannelAsync = async (id: string) => void channels.delete(id);

export async function getPermissionsAsync() {
  const { permission } = notifications;
  const before = Platform.OS === 'android' ? 'denied' : 'undetermined';
  const status = { unasked: before, granted: 'granted', refused: 'denied' }[permission];
  return { status, granted: permission === 'granted', canAskAgain: permission !== 'refused' };
}

export async function requestPermissionsAsync() {
  notifications.timesAsked++;
  if (notifications.permission === 'unasked') notifications.permission = notifications.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request: Request) {
  if (Platform.OS === 'android' && !channels.has(request.trigger.channelId))
    throw new Error('No such channel');
  if (Platform.OS === 'ios' && Math.floor(request.trigger.date / 1000) * 1000 <= Date.now())
    throw new Error('The interval must be over 0');
  if (Platform.OS === 'android' || notifications.pending.size < 64)
    notifications.pending.set(request.identifier, { ...request, exact: notifications.exactAllowed });
  return request.identifier;
}

export const cancelScheduledNotificationAsync = async (id: string) => void notifications.pending.delete(id);
export const getAllScheduledNotificationsAsync = async () => [...notifications.pending.values()];

export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => void (lastResponse = null);

export function addNotificationResponseReceivedListener(listener: (response: NotificationResponse) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
