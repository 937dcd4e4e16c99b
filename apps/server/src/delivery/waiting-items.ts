import type { Episode, Item } from '@daybrief/studio';
import { and, eq, gt, inArray, isNull, lt, type SQL } from 'drizzle-orm';
import { before, WEEK } from '../clock.ts';
import type { Database, Transaction } from '../database/database.ts';
import { inboundEmails } from '../mail/tables.ts';
import { addNotice } from '../notices/notices.ts';
import { sharedItems } from '../sources/tables.ts';
import { listenerScope } from './scopes.ts';

const isWaitingShare = isNull(sharedItems.consumedByEpisodeId);
const isWaitingMail = and(isNull(inboundEmails.consumedByEpisodeId), eq(inboundEmails.isVerification, false));

/** The shared articles, then the newsletters, that no episode has told yet. */
export async function waitingItems(db: Database, userId: string): Promise<Item[]> {
  const scope = listenerScope(userId);
  const shared = await db
    .select()
    .from(sharedItems)
    .where(and(eq(sharedItems.userId, userId), isWaitingShare))
    .orderBy(sharedItems.sharedAt);
  const mail = await db
    .select()
    .from(inboundEmails)
    .where(and(eq(inboundEmails.userId, userId), isWaitingMail))
    .orderBy(inboundEmails.receivedAt);
  return [
    ...shared.map(({ id, title, url }): Item => {
      const sourceTitle = URL.parse(url)?.hostname ?? title;
      return { id, kind: 'shared', title, url, publishedAt: null, text: '', sourceTitle, scope };
    }),
    ...mail.map(({ id, subject, bodyText, sender, receivedAt }): Item => {
      return {
        id,
        kind: 'mail',
        title: subject,
        url: null,
        publishedAt: receivedAt,
        text: bodyText,
        sourceTitle: sender,
        scope,
      };
    }),
  ];
}

export async function getsNewsletters(db: Database, userId: string, now: Date): Promise<boolean> {
  const isRecentNewsletter = and(
    eq(inboundEmails.userId, userId),
    eq(inboundEmails.isVerification, false),
    gt(inboundEmails.receivedAt, before(now, 4 * WEEK)),
  );
  return (await db.$count(inboundEmails, isRecentNewsletter)) > 0;
}

/** Consumes what the episode told, and drops what can never be read. The rest waits for the next episode. */
export async function settleItems(tx: Transaction, episodeId: string, offered: Item[], made: Episode, now: Date) {
  const told = offered.filter((item) => item.kind !== 'feed' && made.toldItemIds.includes(item.id)).map(({ id }) => id);
  if (told.length > 0) {
    await tx.update(sharedItems).set({ consumedByEpisodeId: episodeId }).where(inArray(sharedItems.id, told));
    await tx.update(inboundEmails).set({ consumedByEpisodeId: episodeId }).where(inArray(inboundEmails.id, told));
  }
  for (const { itemId, reason, passing } of made.unreadable) {
    if (!passing)
      await drop(tx, { shared: eq(sharedItems.id, itemId), mail: eq(inboundEmails.id, itemId) }, reason, now);
  }
}

export function dropOverdueItems(tx: Transaction, now: Date): Promise<void> {
  const weekAgo = before(now, WEEK);
  const overdue = { shared: lt(sharedItems.sharedAt, weekAgo), mail: lt(inboundEmails.receivedAt, weekAgo) };
  return drop(tx, overdue, 'It waited a week without being told.', now);
}

async function drop(tx: Transaction, which: { shared: SQL; mail: SQL }, reason: string, now: Date): Promise<void> {
  const shared = await tx
    .delete(sharedItems)
    .where(and(isWaitingShare, which.shared))
    .returning({ userId: sharedItems.userId, title: sharedItems.title });
  const mail = await tx
    .delete(inboundEmails)
    .where(and(isWaitingMail, which.mail))
    .returning({ userId: inboundEmails.userId, title: inboundEmails.subject });
  for (const { userId, title } of [...shared, ...mail]) {
    const message = `“${title}” was left out of your show. ${reason}`;
    await addNotice(tx, { userId, kind: 'item_dropped', message, createdAt: now });
  }
}
