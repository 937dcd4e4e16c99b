import { voiceIdSchema } from '@daybrief/contract';
import { coverArt, voiceSample } from '@daybrief/studio/mix';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { notFound } from '../http/refusal.ts';
import { limitedTo } from '../http/route.ts';

const dateSchema = z.iso.date();

/** Artwork and voice samples. They are the same for everyone, and players load them without a session. */
export function assetRoutes(app: FastifyInstance): void {
  app.get<{ Params: { date: string } }>('/artwork/:date.png', limitedTo(1200), async ({ params }, reply) => {
    const date = params.date === 'show' ? undefined : params.date;
    if (date !== undefined && !dateSchema.safeParse(date).success) throw notFound('artwork');
    return sendAsset(reply, 'image/png', await coverArt(date));
  });

  app.get<{ Params: { voice: string } }>('/voices/:voice.mp3', limitedTo(1200), async ({ params }, reply) => {
    const { data: voice } = voiceIdSchema.safeParse(params.voice);
    if (!voice) throw notFound('voice');
    return sendAsset(reply, 'audio/mpeg', await voiceSample(voice));
  });
}

/** Apple's players refuse audio without byte ranges. HTTP lets any other form of Range be answered in full. */
function sendAsset(reply: FastifyReply, type: string, bytes: Uint8Array): FastifyReply {
  reply.type(type).headers({ 'cache-control': 'public, max-age=86400', 'accept-ranges': 'bytes' });
  const [, from, to] = /^bytes=(\d+)-(\d+)?$/.exec(reply.request.headers.range ?? '') ?? [];
  const first = Number(from);
  const last = Math.min(Number(to ?? Infinity), bytes.length - 1);
  if (from === undefined || first > last) return reply.send(Buffer.from(bytes));
  reply.code(206).header('content-range', `bytes ${first}-${last}/${bytes.length}`);
  return reply.send(Buffer.from(bytes.subarray(first, last + 1)));
}
