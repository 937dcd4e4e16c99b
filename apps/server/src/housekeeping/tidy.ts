import { and, gt, isNotNull, lt } from 'drizzle-orm';
import { before, WEEK } from '../clock.ts';
import type { Context } from '../context.ts';
import { episodes } from '../episodes/tables.ts';
import { eraseExpiredCodes } from '../mail/codes.ts';
import { notices } from '../notices/tables.ts';
import { checkStoredAudio, REMADE_UNASKED_MS } from '../runs/lost-audio.ts';
import { setOverdueItemsAside } from '../runs/waiting-items.ts';
import { feedItems, sharedItems } from '../sources/tables.ts';

/** How long notices, and shared articles that were told, are kept. */
const RECORDS_MS = 4 * WEEK;

/** Deletes the rows whose time is up. */
export async function tidy(context: Context): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const longAgo = before(now, RECORDS_MS);
  await setOverdueItemsAside(db, now);
  await eraseExpiredCodes(db, now);
  await db
    .delete(sharedItems)
    .where(and(isNotNull(sharedItems.consumedByEpisodeId), lt(sharedItems.sharedAt, longAgo)));
  await db.delete(notices).where(lt(notices.createdAt, longAgo));
  await db.delete(feedItems).where(lt(feedItems.publishedAt, before(now, WEEK)));
  await checkStoredAudio(context, gt(episodes.scheduledFor, before(now, REMADE_UNASKED_MS)));
  await context.vacuum();
}
