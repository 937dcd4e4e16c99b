import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import { after, DAY, MINUTE } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { ownerListener } from './listeners.ts';
import { digest, newSecret } from './secrets.ts';
import { signInCodes } from './tables.ts';

type Grant = Omit<typeof signInCodes.$inferInsert, 'codeHash'>;

export const issueOwnerCode = (db: Database, now: Date) => issue(db, { expiresAt: after(now, DAY) }, now);

/** Another app may catch the redirect that carries this code, so it is useless without the nonce. */
export const issueHandoverCode = (db: Database, userId: string, nonceHash: string, now: Date) =>
  issue(db, { userId, nonceHash, expiresAt: after(now, 5 * MINUTE) }, now);

/** The listener whom the code signs in, or undefined if it is unknown, spent, expired or for another nonce. */
export async function spendCode(db: Database, code: string, nonce: string | undefined, now: Date) {
  const fitsNonce = or(isNull(signInCodes.nonceHash), nonce ? eq(signInCodes.nonceHash, digest(nonce)) : undefined);
  const [spent] = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.codeHash, digest(code)), gt(signInCodes.expiresAt, now), fitsNonce))
    .returning();
  return spent && (spent.userId ?? (await ownerListener(db, now)));
}

async function issue(db: Database, grant: Grant, now: Date): Promise<string> {
  const code = newSecret();
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await db.insert(signInCodes).values({ ...grant, codeHash: digest(code) });
  return code;
}
