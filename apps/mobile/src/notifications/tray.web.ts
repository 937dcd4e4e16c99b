import { destinationSchema, leadsToEpisode, type Message, PLAY_ACTION, type Tray } from './types.ts';

const isSupported = 'Notification' in window && 'serviceWorker' in navigator;
const worker = async () => (isSupported ? navigator.serviceWorker.getRegistration() : undefined);

/** A browser cannot wake a closed page, so reminders fire only while it is open. */
let timers: ReturnType<typeof setTimeout>[] = [];
const LONGEST_TIMER_MS = 2 ** 31 - 1;

async function show({ id, title, body, destination }: Message) {
  if (!isSupported || Notification.permission !== 'granted') return;
  const registration = await navigator.serviceWorker.ready;
  const actions = leadsToEpisode(destination) ? [{ action: PLAY_ACTION.id, title: PLAY_ACTION.title }] : [];
  const options = { body, tag: id, data: destination, actions };
  await registration.showNotification(title, options);
}

export const tray: Tray = {
  async permission() {
    if (!isSupported) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  async ask() {
    if (isSupported) await Notification.requestPermission();
  },
  show,
  async schedule(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders
      .filter(({ atMs }) => atMs - Date.now() < LONGEST_TIMER_MS)
      .map((reminder) => setTimeout(() => show(reminder), reminder.atMs - Date.now()));
  },
  async clear() {
    await tray.schedule([]);
    for (const shown of (await (await worker())?.getNotifications()) ?? []) shown.close();
  },
  onTap(handler) {
    // The service worker gets the click, and passes it on.
    function answer({ data }: MessageEvent) {
      const destination = destinationSchema.safeParse(data);
      if (destination.success) handler(destination.data, data.action === PLAY_ACTION.id);
    }
    navigator.serviceWorker?.addEventListener('message', answer);
    return () => navigator.serviceWorker?.removeEventListener('message', answer);
  },
};
