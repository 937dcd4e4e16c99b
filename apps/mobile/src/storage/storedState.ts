import type { z } from 'zod';
import { create } from 'zustand';
import { areas, type Scope, storedValue, type Upgrades } from './storedValue';

const accountStores = new Map<string, () => void>();

/** A zustand store that starts from what was stored and stores every change. */
export function storedState<State extends object>(
  scope: Scope,
  key: string,
  schema: z.ZodType<State>,
  initial: NoInfer<State>,
  upgrades?: Upgrades,
) {
  const saved = storedValue(scope, key, schema, upgrades);
  const read = () => saved.get() ?? initial;
  const store = create<State>(read);
  store.subscribe((state) => saved.set(state));
  if (scope === 'account') accountStores.set(key, () => store.setState(read(), true));
  return store;
}

/** For an account's key that was written behind its store's back. */
export function reloadStoredState(key: string): void {
  accountStores.get(key)?.();
}

export function wipeAccountData(): void {
  areas.account.clearAll();
  for (const reload of accountStores.values()) reload();
  // Each store has just written its initial state.
  areas.account.clearAll();
}
