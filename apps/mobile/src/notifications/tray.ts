import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { destinationSchema, leadsToEpisode, type Message, PLAY_ACTION, type Tray } from './types.ts';

const CHANNEL = 'daybrief';
const EPISODE_CATEGORY = 'episode';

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

/** Play opens the app, since Android sets up no player in the background. */
async function offerPlay(): Promise<string> {
  await Notifications.setNotificationCategoryAsync(EPISODE_CATEGORY, [
    { identifier: PLAY_ACTION.id, buttonTitle: PLAY_ACTION.title, options: { opensAppToForeground: true } },
  ]);
  return EPISODE_CATEGORY;
}

async function post({ id, title, body, destination }: Message, trigger: Notifications.NotificationTriggerInput) {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: destination,
      ...(leadsToEpisode(destination) && { categoryIdentifier: await offerPlay() }),
    },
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
      const { identifier, content } = response.notification.request;
      const plays = response.actionIdentifier === PLAY_ACTION.id;
      // Android leaves a notification in the tray when one of its buttons is pressed.
      if (plays) void Notifications.dismissNotificationAsync(identifier);
      const destination = destinationSchema.safeParse(content.data);
      if (destination.success) handler(destination.data, plays);
    }
    answer(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    return () => subscription.remove();
  },
};
