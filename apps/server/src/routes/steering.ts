import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { changeListener } from '../changes/change-listener.ts';
import type { Context } from '../context.ts';
import { requireStory } from '../episodes/story.ts';
import { notFound } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { pieceBehind } from '../readings/pieces.ts';
import { addChoice, listChoices } from '../steering/choices.ts';
import { choices } from '../steering/tables.ts';

export function steeringRoutes(app: FastifyInstance, context: Context): void {
  const { db, clock, reader } = context;

  addRoute(app, 'listChoices', { perMinute: 300 }, ({ userId }) => listChoices(db, userId));

  addRoute(app, 'addChoice', { perMinute: 120 }, ({ userId, body }) =>
    changeListener(context, userId, async (tx) => {
      await addChoice(tx, userId, body, clock.now());
      return listChoices(tx, userId);
    }),
  );

  addRoute(app, 'deleteChoice', { perMinute: 120 }, async ({ userId, params }) => {
    const isTheChoice = and(eq(choices.id, params.id), eq(choices.userId, userId));
    const deleted = await db.delete(choices).where(isTheChoice).returning({ id: choices.id });
    if (deleted.length === 0) throw notFound('choice');
  });

  addRoute(app, 'getStoryOptions', { perMinute: 120 }, async ({ userId, params, query }) => {
    const story = await requireStory(db, userId, { episodeId: params.id, note: query.note });
    return { subjects: await reader.subjectsOf(story), piece: await pieceBehind(db, params.id, story) };
  });
}
