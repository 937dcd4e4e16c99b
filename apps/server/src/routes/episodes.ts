import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { deleteEpisode } from '../episodes/deletion.ts';
import { describeEpisode, describePlayback, describeScript } from '../episodes/describe.ts';
import { libraryReader } from '../episodes/library.ts';
import { findPlayback, playbackWriter } from '../episodes/playback.ts';
import { findEpisode } from '../episodes/queries.ts';
import { notFound } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { generateNow, retryEpisode } from '../runs/on-demand.ts';

export function episodeRoutes(app: FastifyInstance, context: Context): void {
  const { db, clock } = context;
  const readLibrary = libraryReader(db);
  const writePlayback = playbackWriter(db, clock);

  addRoute(app, 'listEpisodes', { perMinute: 600 }, async (call) => {
    const page = await readLibrary({ userId: call.userId, ...call.query });
    return page.map((listed) => describeEpisode(listed, call));
  });

  addRoute(app, 'getEpisode', { perMinute: 600 }, async (call) => {
    const found = await findEpisode(db, call.userId, call.params.id);
    if (!found) throw notFound('episode');
    return { ...describeEpisode(found, call), ...describeScript(found.script) };
  });

  addRoute(app, 'generateEpisode', { perMinute: 30 }, async (call) => {
    const episode = await generateNow(context, call.userId);
    return describeEpisode({ episode, playback: null }, call);
  });

  addRoute(app, 'retryEpisode', { perMinute: 30 }, async (call) => {
    const episode = await retryEpisode(context, call.userId, call.params.id);
    return describeEpisode({ episode, playback: null }, call);
  });

  addRoute(app, 'deleteEpisode', { perMinute: 240 }, ({ userId, params }) => deleteEpisode(context, userId, params.id));

  addRoute(app, 'getPlayback', { perMinute: 600 }, async ({ userId, params }) => {
    const standing = await findPlayback(db, userId, params.id);
    if (standing === undefined) throw notFound('episode');
    return { playback: standing && describePlayback(standing) };
  });

  addRoute(app, 'savePlayback', { perMinute: 600 }, async ({ userId, body }) => {
    const standing = await writePlayback(userId, body);
    if (!standing) throw notFound('episode');
    return { ...describePlayback(standing), ageMs: Math.max(0, clock.now().getTime() - standing.updatedAt.getTime()) };
  });
}
