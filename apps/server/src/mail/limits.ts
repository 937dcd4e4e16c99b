import { MAX_KEPT_MESSAGES } from '@daybrief/contract';
import { and, asc, desc, eq, gt, isNull, lt, not, or, sql } from 'drizzle-orm';
import { before, DAY, WEEK } from '../clock.ts';
import type { Transaction } from '../database/database.ts';
import { addNotice } from '../notices/notices.ts';
import { notices } from '../notices/tables.ts';
import { BLOCKED, senderKey } from './blocking.ts';
import { isWaitingMail, setAside } from './status.ts';
import { inboundEmails } from './tables.ts';

export const MAX_WAITING = 50;
/** A list that is full of newsletters still takes this many codes. */
const ROOM_FOR_CODES = 50;
const KEPT_AT_LEAST_MS = 4 * WEEK;
const FULL = 'Your Newsletters list is full, so new mail is being turned away. Delete some, or change your alias.';

/** Whether one more message may be kept. In a full list, one that is blocked, spent or four weeks old gives way. */
export async function makeRoom(tx: Transaction, userId: string, isCode: boolean, now: Date): Promise<boolean> {
  const { id, status, statusAt, reason, expiresAt } = inboundEmails;
  const isTheirs = eq(inboundEmails.userId, userId);
  const kept = await tx.$count(inboundEmails, isTheirs);
  if (kept < MAX_KEPT_MESSAGES) return true;

  const isWorthless = or(eq(reason, BLOCKED), and(eq(status, 'code'), isNull(expiresAt)));
  const [spare] = await tx
    .select({ id })
    .from(inboundEmails)
    .where(and(isTheirs, not(isWaitingMail), or(isWorthless, lt(statusAt, before(now, KEPT_AT_LEAST_MS)))))
    .orderBy(sql`(${isWorthless}) is true desc`, asc(statusAt))
    .limit(1);
  if (spare) await tx.delete(inboundEmails).where(eq(id, spare.id));
  if (spare || (isCode && kept < MAX_KEPT_MESSAGES + ROOM_FOR_CODES)) return true;

  const isToday = and(eq(notices.userId, userId), eq(notices.message, FULL), gt(notices.createdAt, before(now, DAY)));
  if ((await tx.$count(notices, isToday)) === 0) {
    await addNotice(tx, { userId, kind: 'item_dropped', message: FULL, createdAt: now });
  }
  return false;
}

/** Before one more message joins a full queue, the oldest from its busiest sender leaves, so a flood displaces itself. */
export async function makeRoomInQueue(tx: Transaction, userId: string, now: Date): Promise<void> {
  const isQueued = and(eq(inboundEmails.userId, userId), isWaitingMail);
  if ((await tx.$count(inboundEmails, isQueued)) < MAX_WAITING) return;
  const [crowded] = await tx
    .select({ id: inboundEmails.id })
    .from(inboundEmails)
    .where(isQueued)
    .orderBy(desc(sql`count(*) over (partition by ${senderKey})`), asc(inboundEmails.statusAt))
    .limit(1);
  const change = setAside(`${MAX_WAITING} messages were waiting, and it gave way to a newer one.`, now);
  if (crowded) await tx.update(inboundEmails).set(change).where(eq(inboundEmails.id, crowded.id));
}
