import { setTimeout as delay } from 'node:timers/promises';
import type { SharedItem } from '@daybrief/contract';
import { and, asc, eq, isNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { changeListener } from '../accounts/change.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/database.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { sharedAddress } from './shared-address.ts';
import { sharedItems } from './tables.ts';

const MAX_WAITING = 100;
const MAX_TITLE_LENGTH = 500;
/** Sharing must not hang on a slow page. The run reads it again later. */
const TITLE_WAIT_MS = 4000;

const isWaitingFor = (userId: string) => and(eq(sharedItems.userId, userId), isNull(sharedItems.consumedByEpisodeId));

export function sharedItemRoutes(app: FastifyInstance, context: Context): void {
  const { db, clock, reader } = context;

  async function titleOf(url: string): Promise<string> {
    const page = reader.fetchArticle(url).catch(() => undefined);
    const article = await Promise.race([page, delay(TITLE_WAIT_MS, undefined, { ref: false })]);
    return article?.title.slice(0, MAX_TITLE_LENGTH).toWellFormed() || new URL(url).hostname.replace(/^www\./, '');
  }

  addRoute(app, 'listSharedItems', { perMinute: 300 }, async ({ userId }) =>
    (await waitingItems(db, userId)).map(describe),
  );

  addRoute(app, 'previewSharedItem', { perMinute: 60 }, async ({ body }) => {
    const url = sharedAddress(body.url);
    return { url, title: await titleOf(url) };
  });

  addRoute(app, 'shareItem', { perMinute: 120 }, async ({ userId, body }) => {
    const { id } = body;
    const url = sharedAddress(body.url);
    const title = body.title || (await titleOf(url));

    return changeListener(context, userId, async (tx) => {
      const isResent = id && and(eq(sharedItems.id, id), eq(sharedItems.userId, userId));
      const [resent] = isResent ? await tx.select().from(sharedItems).where(isResent) : [];
      const waiting = await waitingItems(tx, userId);
      const existing = resent ?? waiting.find((item) => item.url === url);
      if (existing) return describe(existing);
      if (waiting.length >= MAX_WAITING) {
        throw new Refusal(409, 'too_many_items', `${MAX_WAITING} shared items are already waiting for an episode.`);
      }

      const item = { id, userId, url, title, sharedAt: clock.now() };
      const [added] = await tx.insert(sharedItems).values(item).onConflictDoNothing().returning();
      if (!added) throw new Refusal(409, 'id_taken', 'Choose another id for this item.', 'id');
      return describe(added);
    });
  });

  addRoute(app, 'deleteSharedItem', { perMinute: 120 }, async ({ userId, params }) => {
    const isTheItem = and(eq(sharedItems.id, params.id), isWaitingFor(userId));
    const deleted = await db.delete(sharedItems).where(isTheItem).returning({ id: sharedItems.id });
    if (deleted.length === 0) throw notFound('shared item');
  });
}

function waitingItems(db: Database, userId: string) {
  return db
    .select()
    .from(sharedItems)
    .where(isWaitingFor(userId))
    .orderBy(asc(sharedItems.sharedAt), asc(sharedItems.id));
}

function describe(item: typeof sharedItems.$inferSelect): SharedItem {
  return { ...item, sharedAt: item.sharedAt.toISOString() };
}
