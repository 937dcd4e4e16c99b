import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { destinationSchema, type Message, type Tray } from './types.ts';

const CHANNEL = 'daybrief';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows nothing, not even the permission prompt, until the app has a channel. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Episodes and notices', importance });
}

async function post({ id, title, body, destination }: Message, trigger: Notifications.NotificationTriggerInput) {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: destination },
    trigger,
  });
}

export const tray: Tray = {
  permission: async () => (await Notifications.getPermissionsAsync()).status,
  async ask() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },
  show: (message) => post(message, Platform.OS === 'android' ? { channelId: CHANNEL } : null),
  async schedule(reminders) {
    // The new ones go in first, so that a phone which suspends the app halfway is not left with none.
    for (const reminder of reminders) {
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await post(reminder, { type, date: reminder.atMs, channelId: CHANNEL });
    }
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!reminders.some(({ id }) => id === identifier)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
  },
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap(handler) {
    function answer(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const destination = destinationSchema.safeParse(response.notification.request.content.data);
      if (destination.success) handler(destination.data);
    }
    answer(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    return () => subscription.remove();
  },
};
