import { nextDeliveries } from '@daybrief/contract/schedule';
import { z } from 'zod';
import { call } from '../api/call';
import { ignoreApiError } from '../api/error';
import { useEpisodes } from '../episodes/store';
import { useSession } from '../session/store';
import { slot } from '../storage/slot';
import { remindersFor } from './messages.ts';
import { useNotificationPermission } from './permission';
import { push } from './push';

/** The app may not be opened for days, and still has to say when each episode is due. */
const DELIVERIES_AHEAD = 14;
const PAST_KEPT = 3;

const deliveries = slot('account', 'deliveries', z.array(z.number()));

/** The deliveries that have a reminder: those to come, and the last few. */
export const remindedDeliveries = (): number[] => deliveries.get() ?? [];

/** Works out the coming deliveries from the server's next one and the show's schedule. */
export async function planDeliveries(): Promise<void> {
  const show = await call('getShowSettings', {}, { quiet: true }).catch(ignoreApiError);
  const { account } = useSession.getState();
  if (show && account) {
    const schedule = { zone: account.timezone, time: show.deliveryTime, days: show.days };
    const next = account.nextDeliveryAt ? new Date(account.nextDeliveryAt) : undefined;
    const planned = next ? [next, ...nextDeliveries(schedule, next, DELIVERIES_AHEAD - 1)] : [];
    const past = remindedDeliveries().filter((atMs) => atMs <= Date.now());
    deliveries.set([...past.slice(-PAST_KEPT), ...planned.map(Number).filter((atMs) => atMs > Date.now())]);
  }
  await setReminders();
}

let queue = Promise.resolve();

/** One after another, so that the last plan is the one that stands. */
export function setReminders(): Promise<void> {
  queue = queue
    .then(() => {
      if (useNotificationPermission.getState().status !== 'granted') return;
      const coming = remindedDeliveries().filter((atMs) => atMs > Date.now());
      return push.schedule(remindersFor(coming, useEpisodes.getState().episodes));
    })
    .catch(console.warn);
  return queue;
}
