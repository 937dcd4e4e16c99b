import { setTimeout as delay } from 'node:timers/promises';
import { nameOfAddress, type SharedItem } from '@daybrief/contract';
import { ReadError } from '@daybrief/studio/read';
import { and, asc, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Database } from '../database/database.ts';
import { onlyRow } from '../database/rows.ts';
import { Refusal } from '../http/refusal.ts';
import { sharedItems } from '../sources/tables.ts';
import { addressIn, identityOf, isLasting, readAddressIn } from '../sources/typed-address.ts';
import { changeListener } from './change-listener.ts';

const MAX_WAITING = 100;
const MAX_TITLE_LENGTH = 500;
/** Sharing must not hang on a slow page. The run reads it again later. */
const PAGE_WAIT_MS = 4000;

interface Share {
  id?: string;
  /** An address, or text that holds one. */
  url: string;
  title?: string;
}

export const isUntoldFor = (userId: string) =>
  and(eq(sharedItems.userId, userId), isNull(sharedItems.consumedByEpisodeId));

/** Those that wait for an episode, and those that were set aside. */
export async function untoldShares(db: Database, userId: string): Promise<SharedItem[]> {
  const order = [asc(sharedItems.sharedAt), asc(sharedItems.id)];
  return (
    await db
      .select()
      .from(sharedItems)
      .where(isUntoldFor(userId))
      .orderBy(...order)
  ).map(describe);
}

export async function addShare(context: Context, userId: string, share: Share): Promise<SharedItem> {
  const { id } = share;
  const findResent = async (db: Database) => {
    const isResent = id && and(eq(sharedItems.id, id), eq(sharedItems.userId, userId));
    return isResent ? (await db.select().from(sharedItems).where(isResent)).map(describe)[0] : undefined;
  };
  // Before the page is read, so that what was accepted once is never refused.
  const resent = await findResent(context.db);
  if (resent) return resent;

  const page = await lookAtPage(context, share.url);
  const item = { url: page.url, title: share.title || page.title, sharedAt: context.clock.now() };
  return changeListener(context, userId, async (tx) => {
    const untold = await untoldShares(tx, userId);
    const earlier = (await findResent(tx)) ?? untold.find(({ url }) => identityOf(url) === identityOf(item.url));
    if (earlier?.setAsideReason === null) return earlier;
    if (untold.filter(({ setAsideReason }) => setAsideReason === null).length >= MAX_WAITING) {
      throw new Refusal(409, 'too_many_items', `${MAX_WAITING} shared items are already waiting for an episode.`);
    }

    if (earlier) {
      const waitingAgain = { ...item, setAsideAt: null, setAsideReason: null };
      const isEarlier = eq(sharedItems.id, earlier.id);
      return describe(onlyRow(await tx.update(sharedItems).set(waitingAgain).where(isEarlier).returning()));
    }
    const [added] = await tx
      .insert(sharedItems)
      .values({ ...item, id, userId })
      .onConflictDoNothing()
      .returning();
    if (!added) throw new Refusal(409, 'id_taken', 'Choose another id for this item.', 'id');
    return describe(added);
  });
}

/** The address and title of what was shared. Refuses a page that no later try could read. */
export async function lookAtPage({ reader }: Context, text: string): Promise<{ url: string; title: string }> {
  const url = sharedAddress(text);
  const read = async (address: string) => ({ url: address, title: (await reader.fetchArticle(address)).title });
  const reading = readAddressIn(text, read).catch((error: unknown) => {
    if (isLasting(error)) throw new Refusal(422, 'unreadable_page', error.message, 'url');
  });
  const page = (await Promise.race([reading, delay(PAGE_WAIT_MS, undefined, { ref: false })])) ?? { url, title: '' };
  return { url: page.url, title: (page.title || nameOfAddress(page.url)).slice(0, MAX_TITLE_LENGTH).toWellFormed() };
}

function sharedAddress(text: string): string {
  try {
    return addressIn(text);
  } catch (error) {
    if (!(error instanceof ReadError)) throw error;
    throw new Refusal(400, 'invalid_request', `What was shared cannot be added. ${error.message}`, 'url');
  }
}

function describe(item: typeof sharedItems.$inferSelect): SharedItem {
  return { ...item, sharedAt: item.sharedAt.toISOString() };
}
