import { exceededLimit, VOICE_IDS, VOICES } from '@daybrief/contract';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { changeListener } from '../accounts/change.ts';
import type { Context } from '../context.ts';
import { reschedule } from '../delivery/index.ts';
import { Refusal } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { shows } from './tables.ts';

export function showRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, 'listVoices', { perMinute: 120 }, async ({ origin }) =>
    VOICE_IDS.map((id) => ({ id, ...VOICES[id], sampleUrl: `${origin}/voices/${id}.mp3` })),
  );

  addRoute(app, 'getShowSettings', { perMinute: 120 }, async ({ userId }) => {
    const [show] = await context.db.select().from(shows).where(eq(shows.userId, userId));
    return show ?? null;
  });

  addRoute(app, 'saveShowSettings', { perMinute: 120 }, ({ userId, body }) =>
    changeListener(context, userId, async (tx, plan) => {
      const limit = exceededLimit(body, plan);
      if (limit) throw new Refusal(403, limit.code, limit.message);
      const show = { ...body, days: body.days.toSorted() };
      await tx
        .insert(shows)
        .values({ userId, ...show })
        .onConflictDoUpdate({ target: shows.userId, set: show });
      await reschedule(context, tx, userId);
      return show;
    }),
  );
}
