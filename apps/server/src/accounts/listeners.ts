import { randomInt } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { onlyRow } from '../database/rows.ts';
import { newSecret } from './secrets.ts';
import { users } from './tables.ts';

/** Lower case, because mail systems change case, and without the characters that are easily misread. */
const ALIAS_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';
const ALIAS_LENGTH = 16;

export function newListener(now: Date) {
  const alias = Array.from({ length: ALIAS_LENGTH }, () => ALIAS_CHARACTERS[randomInt(ALIAS_CHARACTERS.length)]);
  return { timezone: 'UTC', alias: alias.join(''), feedToken: newSecret(), createdAt: now };
}

/** The id of the listener with this Apple identity, who is created at their first sign-in. */
export async function appleListener(db: Database, appleSub: string, email: string | null, now: Date): Promise<string> {
  const rows = await db
    .insert(users)
    .values({ ...newListener(now), appleSub, email })
    .onConflictDoUpdate({ target: users.appleSub, set: { email: sql`coalesce(excluded.email, ${users.email})` } })
    .returning({ id: users.id });
  return onlyRow(rows).id;
}

/** The id of the server's owner, who is created at their first sign-in. */
export async function ownerListener(db: Database, now: Date): Promise<string> {
  await db
    .insert(users)
    .values({ ...newListener(now), isOwner: true })
    .onConflictDoNothing();
  return onlyRow(await db.select({ id: users.id }).from(users).where(eq(users.isOwner, true))).id;
}
