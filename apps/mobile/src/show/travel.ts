import { z } from 'zod';
import { amendAccount } from '../account/refresh';
import { call } from '../api/call';
import { toast } from '../components/toast';
import { deviceZone } from '../session/zone';
import { storedValue } from '../storage/storedValue';
import { placeOf } from './wording';

const lastZone = storedValue('account', 'reportedZone', z.string());

/**
 * The schedule follows a device that was in its zone and has left it. One that signs in elsewhere, stays at home, or
 * moves while the listener has chosen another zone changes nothing.
 */
export async function followTravel(): Promise<void> {
  const [from, timezone] = [lastZone.get(), deviceZone()];
  if (from === timezone) return;
  if (from !== undefined && from === (await call('getAccount', {}, { quiet: true })).timezone) {
    amendAccount(await call('updateAccount', { body: { timezone } }, { quiet: true }));
    toast(`Your show now follows ${placeOf(timezone)} time.`, 'info');
  }
  lastZone.set(timezone);
}
