import type { z } from 'zod';
import { create } from 'zustand';
import { clearScope, type Scope, slot } from './slot';

const accountResets: (() => void)[] = [];

/** A zustand store that starts from what was stored and stores every change. */
export function storedState<State extends object>(
  scope: Scope,
  key: string,
  schema: z.ZodType<State>,
  initial: NoInfer<State>,
) {
  const saved = slot(scope, key, schema);
  const store = create<State>(() => saved.get() ?? initial);
  store.subscribe((state) => saved.set(state));
  if (scope === 'account') accountResets.push(() => store.setState(initial, true));
  return store;
}

export function wipeAccountData(): void {
  for (const reset of accountResets) reset();
  clearScope('account');
}
