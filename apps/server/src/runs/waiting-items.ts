import type { Episode, Item } from '@daybrief/studio';
import { and, eq, gt, inArray, isNull, lt, ne, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { lockListener } from '../accounts/lock.ts';
import { listenerScope } from '../accounts/scopes.ts';
import { before, WEEK } from '../clock.ts';
import type { Database, Transaction } from '../database/database.ts';
import { isWaitingMail, setAside, told } from '../mail/status.ts';
import { inboundEmails } from '../mail/tables.ts';
import { addNotice } from '../notices/notices.ts';
import { sharedItems } from '../sources/tables.ts';

const isWaitingShare = and(isNull(sharedItems.consumedByEpisodeId), isNull(sharedItems.setAsideAt));

/** The shared articles, then the newsletters, that no episode has told yet. */
export async function waitingItems(db: Database, userId: string): Promise<Item[]> {
  const scope = listenerScope(userId);
  const shared = await db
    .select()
    .from(sharedItems)
    .where(and(eq(sharedItems.userId, userId), isWaitingShare))
    .orderBy(sharedItems.sharedAt);
  const { id, subject, bodyText, sender, receivedAt } = inboundEmails;
  const mail = await db
    .select({ id, subject, bodyText, sender, receivedAt })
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
    ne(inboundEmails.status, 'code'),
    gt(inboundEmails.receivedAt, before(now, 4 * WEEK)),
  );
  return (await db.$count(inboundEmails, isRecentNewsletter)) > 0;
}

/** Marks what the episode told, and sets aside what can never be read. The rest waits for the next episode. */
export async function settleItems(tx: Transaction, episodeId: string, offered: Item[], made: Episode, now: Date) {
  const ownIds = new Set(offered.filter((item) => item.kind !== 'feed').map(({ id }) => id));
  const toldIds = made.toldItemIds.filter((id) => ownIds.has(id));
  if (toldIds.length > 0) {
    // What was set aside during the run has been told all the same.
    const consumed = { consumedByEpisodeId: episodeId, setAsideAt: null, setAsideReason: null };
    await tx.update(sharedItems).set(consumed).where(inArray(sharedItems.id, toldIds));
    await tx.update(inboundEmails).set(told(episodeId, now)).where(inArray(inboundEmails.id, toldIds));
  }
  for (const { itemId, reason, passing } of made.unreadable) {
    if (passing || !ownIds.has(itemId)) continue;
    await setItemsAside(tx, { shared: eq(sharedItems.id, itemId), mail: eq(inboundEmails.id, itemId) }, reason, now);
  }
}

export async function setOverdueItemsAside(db: Database, now: Date): Promise<void> {
  const weekAgo = before(now, WEEK);
  const [oldShare, oldMail] = [lt(sharedItems.sharedAt, weekAgo), lt(inboundEmails.statusAt, weekAgo)];
  const listeners = await union(
    db.select({ userId: sharedItems.userId }).from(sharedItems).where(and(isWaitingShare, oldShare)),
    db.select({ userId: inboundEmails.userId }).from(inboundEmails).where(and(isWaitingMail, oldMail)),
  );
  for (const { userId } of listeners) {
    const shared = and(oldShare, eq(sharedItems.userId, userId));
    const mail = and(oldMail, eq(inboundEmails.userId, userId));
    await db.transaction(async (tx) => {
      await lockListener(tx, userId);
      await setItemsAside(tx, { shared, mail }, 'It waited a week without being told.', now);
    });
  }
}

/** The items are one listener's, who gets one notice for them all. */
async function setItemsAside(tx: Transaction, which: { shared?: SQL; mail?: SQL }, reason: string, now: Date) {
  const shared = await tx
    .update(sharedItems)
    .set({ setAsideAt: now, setAsideReason: reason })
    .where(and(isWaitingShare, which.shared))
    .returning({ userId: sharedItems.userId, title: sharedItems.title });
  const mail = await tx
    .update(inboundEmails)
    .set(setAside(reason, now))
    .where(and(isWaitingMail, which.mail))
    .returning({ userId: inboundEmails.userId, title: inboundEmails.subject });
  const [first, ...others] = [...shared, ...mail];
  if (!first) return;
  const alike = others.length > 0 ? ` So did ${others.length} more.` : '';
  const message = `“${first.title}” was set aside. ${reason}${alike}`;
  await addNotice(tx, { userId: first.userId, kind: 'item_dropped', message, createdAt: now });
}
