import { id } from '@daybrief/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isSameSecret } from '../accounts/secrets.ts';
import type { Context } from '../context.ts';
import { mediaKey } from '../episodes/addresses.ts';
import { findEpisode, findReadyEpisode } from '../episodes/queries.ts';
import { timedTranscript } from '../episodes/transcript.ts';
import { notFound } from '../http/refusal.ts';
import { limitedTo } from '../http/route.ts';
import { checkAudio } from '../runs/lost-audio.ts';

/** A player asks for many ranges, and a whole household or office may share one address. */
const PLAYER_LIMIT = limitedTo(3000);

const mediaParams = z.object({ key: z.string(), id });

/** An episode's files. Players send no session, so the secret is in the address. */
export function mediaRoutes(app: FastifyInstance, context: Context): void {
  const { config, db } = context;

  async function unlock(request: FastifyRequest) {
    const { data: params } = mediaParams.safeParse(request.params);
    if (!params) throw notFound('episode');
    const episode = await findReadyEpisode(db, params.id);
    if (!episode?.audioFile || !isSameSecret(params.key, mediaKey(episode.feedToken, episode.id))) {
      throw notFound('episode');
    }
    return { ...episode, audioFile: episode.audioFile };
  }

  async function unlockScript(request: FastifyRequest) {
    const { userId, id } = await unlock(request);
    const script = (await findEpisode(db, userId, id))?.script;
    if (!script) throw notFound('episode');
    return script;
  }

  app.route({
    method: ['GET', 'HEAD'],
    url: '/media/:key/:id.mp3',
    ...PLAYER_LIMIT,
    async handler(request, reply) {
      const episode = await unlock(request);
      if (!(await checkAudio(context, { ...episode, status: 'ready' }))) throw notFound('episode');
      return reply.header('cache-control', 'private, max-age=3600').sendFile(episode.audioFile, config.mediaDir);
    },
  });

  app.get('/media/:key/:id.vtt', PLAYER_LIMIT, async (request, reply) => {
    const { lines } = await unlockScript(request);
    return reply.type('text/vtt; charset=utf-8').send(timedTranscript(lines));
  });

  app.get('/media/:key/:id.json', PLAYER_LIMIT, async (request, reply) => {
    const script = await unlockScript(request);
    const chapters = script.chapters.map(({ title, url, startSec, endSec }) => ({
      title,
      url: url ?? undefined,
      startTime: startSec,
      endTime: endSec,
    }));
    return reply.type('application/json+chapters').send(JSON.stringify({ version: '1.2.0', chapters }));
  });
}
