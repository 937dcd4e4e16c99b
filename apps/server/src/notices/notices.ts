import type { Notice } from '@daybrief/contract';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import { lockListener } from '../accounts/lock.ts';
import type { Database } from '../database/database.ts';
import { notices } from './tables.ts';

const MOST_AT_ONCE = 100;

/** Stores a notice for the listener's devices, unless the account is gone. `db` may be a transaction. */
export async function addNotice(db: Database, notice: typeof notices.$inferInsert): Promise<void> {
  await db.transaction(async (tx) => {
    // Under the lock a listener's notices commit in the order of their ids, so "after" never skips one.
    if (await lockListener(tx, notice.userId)) await tx.insert(notices).values(notice);
  });
}

export async function dismissNotices(db: Database, userId: string, which: SQL): Promise<void> {
  await db
    .update(notices)
    .set({ dismissed: true })
    .where(and(eq(notices.userId, userId), which));
}

/** The latest notices after an id, oldest first. */
export async function noticesAfter(db: Database, userId: string, afterId: number): Promise<Notice[]> {
  const rows = await db
    .select()
    .from(notices)
    .where(and(eq(notices.userId, userId), gt(notices.id, afterId)))
    .orderBy(desc(notices.id))
    .limit(MOST_AT_ONCE);
  return rows.reverse().map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
