import type { ShowSettings } from '@daybrief/contract';
import { nextDeliveries } from '@daybrief/contract/schedule';
import { call } from '../api/call';
import { resource } from '../api/resource';
import { refreshAccount } from '../session/account';
import { useSession } from '../session/store';
import { deviceZone } from '../session/zone';

export const showSettings = resource('getShowSettings');
export const voices = resource('listVoices');

export async function saveShow(show: ShowSettings): Promise<void> {
  showSettings.set(await call('saveShowSettings', { body: show }));
  // The stored account is put right at once, in case the fresh one does not arrive.
  useSession.setState(({ account }) => ({ account: account && { ...account, onboarded: true, nextDeliveryAt: null } }));
  await refreshAccount();
}

/** By the same rule as the server's. Undefined while no day is chosen. */
export function nextDeliveryOf({ days, deliveryTime }: ShowSettings, now: Date): Date | undefined {
  return nextDeliveries({ zone: deviceZone(), time: deliveryTime, days }, now, 1)[0];
}

/** What each card of the show's form is given. */
export interface ShowCardProps {
  show: ShowSettings;
  onChange: (show: ShowSettings) => void;
}
