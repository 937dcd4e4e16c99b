import { eq } from 'drizzle-orm';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { appleGrants } from '../tables.ts';
import type { AppleIdentity } from './identity.ts';

/** Short enough that the app, which waits 10 seconds, still gets its answer when Apple hangs. */
const TIMEOUT_MS = 4000;

const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

export interface Authorization {
  code: string;
  /** Only in the web flow. */
  redirectUri?: string;
}

/** Trades Apple's one-time code for the token that deletion revokes. A failure does not stop the sign-in. */
export async function keepGrant(context: Context, userId: string, identity: AppleIdentity, given: Authorization) {
  const clientId = identity.aud;
  const form = {
    grant_type: 'authorization_code',
    code: given.code,
    ...(given.redirectUri && { redirect_uri: given.redirectUri }),
  };
  try {
    const answer = await postToApple(context, '/auth/token', clientId, form);
    if (answer === undefined) return;
    const { refresh_token: refreshToken, id_token: idToken } = tokensSchema.parse(JSON.parse(answer));
    if (decodeJwt(idToken).sub !== identity.sub) throw new Error("The code is another person's.");
    await context.db
      .insert(appleGrants)
      .values({ userId, clientId, refreshToken })
      .onConflictDoUpdate({ target: [appleGrants.userId, appleGrants.clientId], set: { refreshToken } });
  } catch (err) {
    context.log.warn({ err }, "Apple's authorization code could not be exchanged");
  }
}

/** A failure does not stop the deletion: a job asks again. */
export async function revokeGrants(context: Context, userId: string): Promise<void> {
  const { db, log, queue } = context;
  const { clientId, refreshToken } = appleGrants;
  const grants = await db.select({ clientId, refreshToken }).from(appleGrants).where(eq(appleGrants.userId, userId));
  const revocations = grants.map((grant) =>
    revokeToken(context, grant).catch((err) => {
      log.warn({ err }, "Apple's token will be revoked later");
      return queue.add(db, 'revoke', [{ data: grant }]);
    }),
  );
  await Promise.all(revocations);
}

export async function revokeToken(context: Context, grant: { clientId: string; refreshToken: string }): Promise<void> {
  const form = { token: grant.refreshToken, token_type_hint: 'refresh_token' };
  await postToApple(context, '/auth/revoke', grant.clientId, form);
}

/** Undefined when the operator has given no key to sign with. */
async function postToApple({ config, clock }: Context, path: string, clientId: string, form: Record<string, string>) {
  if (!config.apple?.key) return undefined;
  const { url, key } = config.apple;
  const nowSec = Math.floor(clock.now().getTime() / 1000);
  const clientSecret = await new SignJWT({ iss: key.teamId, sub: clientId, aud: url, iat: nowSec, exp: nowSec + 300 })
    .setProtectedHeader({ alg: 'ES256', kid: key.keyId })
    .sign(key.privateKey);

  const response = await fetch(url + path, {
    method: 'POST',
    body: new URLSearchParams({ ...form, client_id: clientId, client_secret: clientSecret }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const answer = await response.text();
  if (response.ok) return answer;
  throw new Error(`Apple answered ${response.status} ${/"error"\s*:\s*"(\w+)"/.exec(answer)?.[1] ?? ''}`.trim());
}
