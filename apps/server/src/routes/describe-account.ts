import type { Account } from '@daybrief/contract';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { planOf } from '../billing/plan.ts';
import type { Context } from '../context.ts';
import { signedOut } from '../http/refusal.ts';
import { feedAddress } from '../podcast/address.ts';
import { nextDeliveryAt } from '../scheduling/scheduler.ts';
import { shows } from '../shows/tables.ts';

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
