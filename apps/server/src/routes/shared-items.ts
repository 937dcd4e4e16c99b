import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { addShare, isUntoldFor, lookAtPage, untoldShares } from '../changes/share-article.ts';
import type { Context } from '../context.ts';
import { notFound } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { sharedItems } from '../sources/tables.ts';

export function sharedItemRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  addRoute(app, 'listSharedItems', { perMinute: 300 }, ({ userId }) => untoldShares(db, userId));

  addRoute(app, 'previewSharedItem', { perMinute: 60 }, ({ body }) => lookAtPage(context, body.url));

  addRoute(app, 'shareItem', { perMinute: 120 }, ({ userId, body }) => addShare(context, userId, body));

  addRoute(app, 'deleteSharedItem', { perMinute: 120 }, async ({ userId, params }) => {
    const isTheItem = and(eq(sharedItems.id, params.id), isUntoldFor(userId));
    const deleted = await db.delete(sharedItems).where(isTheItem).returning({ id: sharedItems.id });
    if (deleted.length === 0) throw notFound('shared item');
  });
}
