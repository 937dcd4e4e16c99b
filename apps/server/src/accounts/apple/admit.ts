import { lte } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { Refusal } from '../../http/refusal.ts';
import { appleListener } from '../listeners.ts';
import { spentNonces } from '../tables.ts';
import { type Authorization, keepGrant } from './grants.ts';
import { type AppleIdentity, CLOCK_TOLERANCE_SEC, identityVerifier, signInFailed } from './identity.ts';

/** The two steps that the native and the web sign-in share. */
export interface AppleSignIn {
  verify(identityToken: string): Promise<AppleIdentity>;
  /** Spends the identity's nonce and returns the listener's id. */
  admit(identity: AppleIdentity, authorization: Authorization | undefined): Promise<string>;
}

export function appleSignIn(context: Context): AppleSignIn {
  const { config, db, clock } = context;
  return {
    verify: config.apple ? identityVerifier(context, config.apple) : refuseAll,

    async admit(identity, authorization) {
      const now = clock.now();
      await db.delete(spentNonces).where(lte(spentNonces.expiresAt, now));
      // Twice the tolerance, so that it outlasts the token also on a server whose clock is behind.
      const expiresAt = new Date((identity.exp + 2 * CLOCK_TOLERANCE_SEC) * 1000);
      const [firstUse] = await db
        .insert(spentNonces)
        .values({ nonceHash: identity.nonce, expiresAt })
        .onConflictDoNothing()
        .returning();
      if (!firstUse) throw signInFailed();

      const userId = await appleListener(db, identity.sub, identity.email ?? null, now);
      if (authorization) await keepGrant(context, userId, identity, authorization);
      return userId;
    },
  };
}

async function refuseAll(): Promise<never> {
  throw new Refusal(409, 'apple_not_set_up', 'This server has no Apple sign-in. Open its sign-in link instead.');
}
