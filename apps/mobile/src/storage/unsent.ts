import { z } from 'zod';
import { reloadStoredState } from './storedState';
import { areas, storedValue } from './storedValue';

interface Keeper {
  /** The account's keys that hold something the server has not had. */
  keys(): string[];
  /** They are back in storage. A `storedState` rereads itself; any other copy in memory is out of date. */
  onReturn?(): void;
}

const keepers: Keeper[] = [];

/** Values are kept as they were stored, so their upgrades still apply. */
const keptFor = (accountId: string) => storedValue('device', `unsent:${accountId}`, z.record(z.string(), z.string()));

/** What is still unsent when a session ends waits on the device, until the same account signs in again. */
export function keepWhileUnsent(keeper: Keeper): void {
  keepers.push(keeper);
}

export function putUnsentAway(accountId: string): void {
  const entries = keepers.flatMap(({ keys }) => keys()).map((key) => [key, areas.account.getString(key)]);
  if (entries.length > 0) keptFor(accountId).set(Object.fromEntries(entries));
}

export function bringUnsentBack(accountId: string): void {
  for (const [key, stored] of Object.entries(keptFor(accountId).get() ?? {})) {
    areas.account.set(key, stored);
    reloadStoredState(key);
  }
  discardUnsent(accountId);
  for (const { onReturn } of keepers) onReturn?.();
}

export function discardUnsent(accountId: string): void {
  keptFor(accountId).remove();
}
