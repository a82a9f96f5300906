import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { TaskLink } from '../domain/day/reminders';
import type { Notifier } from './notifier.types';

// Only a channel's name can be changed once it is made, so new settings need a new id.
const channelId = 'checks-and-cooling';
const EARLIER_CHANNEL = 'reminders';

// Without a handler, one that falls due while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows none without a channel. */
async function openChannel(name: string) {
  if (Platform.OS !== 'android') return;
  await Notifications.deleteNotificationChannelAsync(EARLIER_CHANNEL);
  await Notifications.setNotificationChannelAsync(channelId, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

export const deviceNotifier: Notifier = {
  needsOpenApp: false,

  async access() {
    // Android 13 reports "denied" before it has ever asked, so the status alone does not tell.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'unasked' : 'refused';
  },

  async ask(channelName) {
    await openChannel(channelName);
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  openSettings: () => Linking.openSettings(),

  allowExactTimes:
    Platform.OS === 'android' && Platform.Version >= 31
      ? () =>
          Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
            Linking.openSettings(),
          )
      : null,

  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async schedule(identifier, { instant, title, body, link }, channelName) {
    await openChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true, data: { link } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: instant, channelId },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  onOpened(listener) {
    function take(response: Notifications.NotificationResponse | null) {
      const link = response?.notification.request.content.data?.link;
      if (!link) return;
      // The library would give the same tap again each time that it is asked.
      Notifications.clearLastNotificationResponse();
      listener(link as TaskLink);
    }
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
