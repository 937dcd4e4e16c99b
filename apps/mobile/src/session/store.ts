import { type Account, accountSchema, type Plan, type Session } from '@daybrief/contract';
import { z } from 'zod';
import { storedState, wipeAccountData } from '../storage/storedState';

const schema = z.object({ token: z.string().nullable(), account: accountSchema.nullable() });

export const useSession = storedState('account', 'session', schema, { token: null, account: null });

export const useAccount = (): Account | null => useSession((state) => state.account);

export const usePlan = (): Plan => useSession((state) => state.account?.plan ?? 'free');

const signOutHandlers = new Set<() => unknown>();

/** For what lives outside account storage, such as files and the player. Handlers run before storage is wiped. */
export function onSignOut(handler: () => unknown): void {
  signOutHandlers.add(handler);
}

/** Forgets the session and everything of the account on this device. */
export function endSession(): void {
  for (const handler of signOutHandlers) {
    // One handler's failure must not leave the rest of the account's data behind.
    (async () => handler())().catch(console.warn);
  }
  wipeAccountData();
}

export function startSession(session: Session): void {
  const previous = useSession.getState().account;
  if (previous && previous.id !== session.account.id) endSession();
  useSession.setState(session);
}
