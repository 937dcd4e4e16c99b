import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { describeEpisode } from '../episodes/describe.ts';
import { addRoute } from '../http/route.ts';
import { requirePiece } from '../readings/pieces.ts';
import { generateNow } from '../runs/on-demand.ts';

export function readingRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, 'readInFull', { perMinute: 30 }, async (call) => {
    const reading = await requirePiece(context.db, call.userId, call.body);
    const episode = await generateNow(context, call.userId, reading);
    return describeEpisode({ episode, playback: null }, call);
  });
}
