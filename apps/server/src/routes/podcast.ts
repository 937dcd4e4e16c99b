import { and, eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { digest, newSecret } from '../accounts/secrets.ts';
import { users } from '../accounts/tables.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/database.ts';
import { newestFirst } from '../episodes/queries.ts';
import { episodes, scripts } from '../episodes/tables.ts';
import { notFound } from '../http/refusal.ts';
import { addRoute, limitedTo } from '../http/route.ts';
import { feedAddress } from '../podcast/address.ts';
import { type FeedEpisode, feedDocument } from '../podcast/document.ts';

const EPISODES_IN_FEED = 100;

export function feedRoutes(app: FastifyInstance, { config, db }: Context): void {
  addRoute(app, 'regenerateFeedToken', { perMinute: 20 }, async ({ userId, origin }) => {
    const feedToken = newSecret();
    await db.update(users).set({ feedToken }).where(eq(users.id, userId));
    return { feedUrl: feedAddress(config, origin, feedToken) };
  });

  // Some podcast apps fetch the feeds of all their users from a few machines.
  app.get<{ Params: { token: string } }>('/feed/:token.xml', limitedTo(600), async (request, reply) => {
    const feedToken = request.params.token;
    const [listener] = /^[\w-]+$/.test(feedToken)
      ? await db.select({ id: users.id }).from(users).where(eq(users.feedToken, feedToken))
      : [];
    if (!listener) throw notFound('feed');

    const xml = feedDocument(await readyEpisodes(db, listener.id), { origin: request.origin, feedToken });
    const etag = `"${digest(xml)}"`;
    reply.headers({ etag, 'cache-control': 'private, no-cache' });
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
    return reply.type('application/rss+xml; charset=utf-8').send(xml);
  });
}

function readyEpisodes(db: Database, userId: string): Promise<FeedEpisode[]> {
  return db
    .select({
      id: episodes.id,
      title: episodes.title,
      localDate: episodes.localDate,
      // An episode is ready ahead of its time, and some apps hide an item that is dated in the future.
      publishedAt: sql`coalesce(${episodes.readyAt}, ${episodes.scheduledFor})`.mapWith(episodes.scheduledFor),
      durationSec: episodes.durationSec,
      audioBytes: episodes.audioBytes,
      showNotes: scripts.showNotes,
      chapters: scripts.chapters,
    })
    .from(episodes)
    .innerJoin(scripts, eq(scripts.episodeId, episodes.id))
    .where(and(eq(episodes.userId, userId), eq(episodes.status, 'ready')))
    .orderBy(...newestFirst)
    .limit(EPISODES_IN_FEED);
}
