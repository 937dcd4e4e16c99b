import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { listOf, together } from '../database/together.ts';
import { signedOut } from '../http/refusal.ts';
import type { Caller } from '../http/route.ts';
import { bearerToken, digest, newSecret } from './secrets.ts';
import { sessions, users } from './tables.ts';

export async function startSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = newSecret();
  await db.insert(sessions).values({ tokenHash: digest(token), userId, createdAt: now });
  return token;
}

export async function endSession(db: Database, sessionHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sessionHash));
}

/** Asks the database each time, so that a sign-out holds at once in every process. */
export function authenticator(db: Database): (authorization: string | undefined) => Promise<Caller> {
  const findCallers = db
    .select({ userId: sessions.userId, sessionHash: sessions.tokenHash, feedToken: users.feedToken })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${listOf('hashes', 'text')})`)
    .prepare('find_callers');
  const findCaller = together(async (hashes: readonly string[]) => {
    const callers = await findCallers.execute({ hashes });
    return hashes.map((hash) => callers.find((caller) => caller.sessionHash === hash));
  });

  return async (authorization) => {
    const token = bearerToken(authorization);
    const caller = token && (await findCaller(digest(token)));
    if (!caller) throw signedOut();
    return caller;
  };
}
