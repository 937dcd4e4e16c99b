import type { Account } from '@daybrief/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { type CallOptions, call } from '../api/call';
import { ignoreApiError } from '../network/error';
import { useSession } from '../session/store';

/** So that a slow answer cannot undo a newer one. */
let newestRequest = 0;
let newestApplied = 0;

/** Never rejects: the stored account stands when the server cannot be reached. */
export async function refreshAccount(options: CallOptions = { quiet: true }): Promise<void> {
  const request = ++newestRequest;
  const account = await call('getAccount', {}, options).catch(ignoreApiError);
  if (!account || request < newestApplied) return;
  newestApplied = request;
  useSession.setState({ account });
}

/** Applies what the server has just accepted, whether or not a fresh account follows. */
export function amendAccount(changes: Partial<Account>): void {
  newestApplied = ++newestRequest;
  useSession.setState(({ account }) => ({ account: account && { ...account, ...changes } }));
}

/** Fetches the account whenever the screen comes into view. */
export function useFreshAccount(): void {
  useFocusEffect(useCallback(() => void refreshAccount(), []));
}
