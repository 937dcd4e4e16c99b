import { max, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { notices } from './tables.ts';

const LOOK_EVERY_MS = 500;

interface Waiter {
  userId: string;
  afterId: number;
  release(): void;
}

/**
 * Holds requests until their listener has a notice. It looks in the database, with one query for
 * all who wait, because another process may be the one that stores the notice.
 */
export function openWaitingRoom({ db, log }: Context) {
  const waiters = new Set<Waiter>();
  let isClosed = false;
  let timer = setTimeout(lookAgain, LOOK_EVERY_MS).unref();

  async function lookAgain(): Promise<void> {
    if (waiters.size > 0) await releaseNotified().catch((err) => log.error({ err }, 'looking for notices failed'));
    if (!isClosed) timer = setTimeout(lookAgain, LOOK_EVERY_MS).unref();
  }

  async function releaseNotified(): Promise<void> {
    const userIds = Array.from(waiters, (waiter) => waiter.userId);
    const rows = await db
      .select({ userId: notices.userId, latestId: max(notices.id) })
      .from(notices)
      .where(sql`${notices.userId} = any(${sql.param(userIds)}::uuid[])`)
      .groupBy(notices.userId);
    const latest = new Map(rows.map((row) => [row.userId, row.latestId]));
    for (const waiter of waiters) {
      if ((latest.get(waiter.userId) ?? 0) > waiter.afterId) waiter.release();
    }
  }

  return {
    /** Resolves at a notice, after `waitSec`, when `hungUp` does, or at shutdown. */
    async wait(userId: string, afterId: number, waitSec: number, hungUp: Promise<unknown>): Promise<void> {
      if (isClosed) return;
      const { promise: released, resolve: release } = Promise.withResolvers<void>();
      const waiter = { userId, afterId, release };
      const timeout = setTimeout(release, waitSec * 1000);
      waiters.add(waiter);
      await Promise.race([released, hungUp]);
      waiters.delete(waiter);
      clearTimeout(timeout);
    },

    close(): void {
      isClosed = true;
      clearTimeout(timer);
      for (const waiter of waiters) waiter.release();
    },
  };
}
