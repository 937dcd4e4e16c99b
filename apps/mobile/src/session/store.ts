import { type Account, accountSchema, type Plan, type Session } from '@daybrief/contract';
import { z } from 'zod';
import { storedState, wipeAccountData } from '../storage/storedState';
import { bringUnsentBack, discardUnsent, putUnsentAway } from '../storage/unsent';

const schema = z.object({ token: z.string().nullable(), account: accountSchema.nullable() });

export const useSession = storedState('account', 'session', schema, { token: null, account: null });

export const useAccount = (): Account | null => useSession((state) => state.account);

export const usePlan = (): Plan => useSession((state) => state.account?.plan ?? 'free');

const signOutHandlers = new Set<() => unknown>();

/** For what lives outside account storage, such as files and the player. Handlers run before storage is wiped. */
export function onSignOut(handler: () => unknown): void {
  signOutHandlers.add(handler);
}

/** Forgets the session and everything of the account on this device, but for what is still unsent. */
export function endSession(): void {
  for (const handler of signOutHandlers) {
    // One handler's failure must not leave the rest of the account's data behind.
    (async () => handler())().catch(console.warn);
  }
  const { account } = useSession.getState();
  if (account) putUnsentAway(account.id);
  wipeAccountData();
}

/** For a deleted account, to which nothing can be sent any more. */
export function forgetAccount(accountId: string): void {
  endSession();
  discardUnsent(accountId);
}

export function startSession(session: Session): void {
  const previous = useSession.getState().account;
  if (previous && previous.id !== session.account.id) endSession();
  bringUnsentBack(session.account.id);
  useSession.setState(session);
}
