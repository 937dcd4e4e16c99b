import { randomInt } from 'node:crypto';
import type { Account } from '@daybrief/contract';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { planOf } from '../billing/plan.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/database.ts';
import { onlyRow } from '../database/rows.ts';
import { nextDeliveryAt } from '../delivery/index.ts';
import { feedAddress } from '../feed/address.ts';
import { signedOut } from '../http/refusal.ts';
import { shows } from '../shows/tables.ts';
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

/** Once there is a show, a change of zone moves deliveries, so it takes a request of its own. */
export async function setFirstTimezone(db: Database, userId: string, timezone: string): Promise<void> {
  const hasNoShow = notExists(db.select().from(shows).where(eq(shows.userId, userId)));
  await db
    .update(users)
    .set({ timezone })
    .where(and(eq(users.id, userId), hasNoShow));
}

export async function describeAccount(
  { config, db, clock }: Context,
  userId: string,
  origin: string,
): Promise<Account> {
  const now = clock.now();
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw signedOut();
  return {
    id: user.id,
    email: user.email,
    isOwner: user.isOwner,
    timezone: user.timezone,
    plan: await planOf(db, userId, now),
    firstEpisodeAt: user.firstEpisodeAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
    onboarded: (await db.$count(shows, eq(shows.userId, userId))) > 0,
    nextDeliveryAt: (await nextDeliveryAt(db, userId, now))?.toISOString() ?? null,
    emailAlias: `${user.alias}@${config.mailDomain}`,
    feedUrl: feedAddress(config, origin, user.feedToken),
  };
}
