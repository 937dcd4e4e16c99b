import { MAX_OPML_BYTES } from '@daybrief/contract';
import { writeOpml } from '@daybrief/studio/read/subscribe';
import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { addFromCatalog, addPack } from '../changes/add-from-catalog.ts';
import { changeListener } from '../changes/change-listener.ts';
import { importFeeds, listFeedsIn } from '../changes/import-feeds.ts';
import { addPasted, previewFeeds } from '../changes/paste-feed.ts';
import type { Context } from '../context.ts';
import { releaseFeed } from '../erasing/erase.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { sourcesOf } from '../sources/queries.ts';
import { requireRoomForPasted, requireUnlocked } from '../sources/rules.ts';
import { sources } from '../sources/tables.ts';

export function sourceRoutes(app: FastifyInstance, context: Context): void {
  const { catalog, db } = context;

  addRoute(app, 'getCatalog', { perMinute: 120 }, async () => catalog);

  addRoute(app, 'listSources', { perMinute: 300 }, ({ userId }) => sourcesOf(db, userId));

  addRoute(app, 'validateFeed', { perMinute: 60 }, ({ userId, body }) => previewFeeds(context, userId, body.url));

  addRoute(app, 'addSource', { perMinute: 120 }, ({ userId, body }) => {
    if (body.kind === 'catalog') return addFromCatalog(context, userId, body.catalogId);
    if (body.kind === 'pack') return addPack(context, userId, body.packId);
    return addPasted(context, userId, body.feedUrl);
  });

  // Base64 is a third longer than the file.
  addRoute(app, 'readOpml', { perMinute: 20, bodyLimit: MAX_OPML_BYTES * 1.5 }, ({ body }) =>
    listFeedsIn(context, Buffer.from(body.file, 'base64')),
  );

  addRoute(app, 'importFeeds', { perMinute: 120 }, ({ userId, body }) => importFeeds(context, userId, body.feedUrls));

  addRoute(app, 'exportOpml', { perMinute: 20 }, async ({ userId }) => {
    const followed = await sourcesOf(db, userId);
    if (followed.length === 0) throw new Refusal(409, 'no_sources', 'You have no sources to export.');
    return { opml: writeOpml(followed.map(({ title, feedUrl }) => ({ title, address: feedUrl }))) };
  });

  addRoute(app, 'updateSource', { perMinute: 240 }, ({ userId, params, body: { enabled } }) =>
    changeListener(context, userId, async (tx, plan) => {
      const followed = await sourcesOf(tx, userId);
      const source = followed.find(({ id }) => id === params.id);
      if (!source) throw notFound('source');

      // A lapse switches off what the free plan does not cover, and it must stay off.
      if (enabled && !source.enabled) {
        const entry = catalog.find(source.catalogId ?? '');
        const switchedOn = followed.filter((other) => other.enabled);
        if (entry) requireUnlocked(entry, plan);
        if (source.kind === 'rss') requireRoomForPasted(switchedOn, plan);
      }
      await tx.update(sources).set({ enabled }).where(eq(sources.id, source.id));
      return { ...source, enabled };
    }),
  );

  addRoute(app, 'deleteSource', { perMinute: 240 }, ({ userId, params }) =>
    changeListener(context, userId, async (tx) => {
      const isTheSource = and(eq(sources.id, params.id), eq(sources.userId, userId));
      const [deleted] = await tx.delete(sources).where(isTheSource).returning();
      if (!deleted) throw notFound('source');
      await releaseFeed(context, tx, deleted.feedId);
    }),
  );
}
