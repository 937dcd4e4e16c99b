import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { before, DAY, MINUTE } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Database, Transaction } from '../database/database.ts';
import { sources } from '../sources/tables.ts';

/** After this, the news that was prepared for a newcomer may have changed. */
const FRESH_MS = 10 * MINUTE;

/** The newest source of a listener who joined within a day and has never had an episode ready. */
export async function newcomersSource({ config, clock }: Context, db: Database, userId: string) {
  if (config.prepareHours === 0) return undefined;
  const [source] = await db
    .select({ id: sources.id, createdAt: sources.createdAt, timeZone: users.timezone })
    .from(users)
    .innerJoin(sources, eq(sources.userId, users.id))
    .where(and(eq(users.id, userId), isNull(users.firstEpisodeAt), gt(users.createdAt, before(clock.now(), DAY))))
    .orderBy(desc(sources.createdAt))
    .limit(1);
  return source;
}

/** Follows any change to a listener, so that a newcomer's first episode is under way while they still choose. */
export async function queueFirstShow(context: Context, tx: Transaction, userId: string): Promise<void> {
  const source = await newcomersSource(context, tx, userId);
  if (source) await context.queue.add(tx, 'first', [{ data: { sourceId: source.id }, singletonKey: source.id }]);
}

/** When the language model began on a first episode, if that is being prepared. Its time limit counts from then. */
export async function firstShowBegan(context: Context, userId: string): Promise<Date | undefined> {
  const source = await newcomersSource(context, context.db, userId);
  return source && source.createdAt > before(context.clock.now(), FRESH_MS) ? source.createdAt : undefined;
}
