import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { SLOW_CALL_MS } from '../api/call';
import { ignoreApiError } from '../network/error';
import { request } from '../network/request';
import { serverUrl } from '../network/server';
import { storedValue } from '../storage/storedValue';

/** Sign-outs that their server has not heard of. A hash can end a session, but cannot be used to sign in. */
const owed = storedValue('device', 'revocations', z.array(z.object({ server: z.string(), tokenHash: z.string() })));

export function oweRevocation(token: string): void {
  const server = serverUrl();
  if (server) owed.set([...(owed.get() ?? []), { server, tokenHash: bytesToHex(sha256(utf8ToBytes(token))) }]);
}

/** Needs no session. What does not get through is kept for the next time. */
export async function sendRevocations(timeoutMs = SLOW_CALL_MS): Promise<void> {
  const sent = (owed.get() ?? []).map(async ({ server, tokenHash }) => {
    await request('revokeSession', { body: { tokenHash } }, { server, token: null, timeoutMs });
    owed.set((owed.get() ?? []).filter((other) => other.tokenHash !== tokenHash));
  });
  await Promise.all(sent.map((sending) => sending.catch(ignoreApiError)));
}
