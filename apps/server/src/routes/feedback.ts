import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { feedback } from '../feedback/tables.ts';
import { Refusal } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';

export function feedbackRoutes(app: FastifyInstance, { db, clock, log, reader }: Context): void {
  addRoute(app, 'sendFeedback', { perMinute: 10 }, async ({ userId, body }) => {
    const { id = randomUUID() } = body;
    await db
      .insert(feedback)
      .values({ ...body, id, userId, createdAt: clock.now() })
      .onConflictDoNothing();
    const [stored] = await db
      .select()
      .from(feedback)
      .where(and(eq(feedback.id, id), eq(feedback.userId, userId)));
    if (!stored) throw new Refusal(409, 'id_taken', 'Choose another id for this feedback.', 'id');
    // The feedback is stored, so a fault here must not look like a failure to send it.
    const offers = await reader.wishesIn(stored.text).catch((err) => log.warn({ err }, 'feedback gave no offers'));
    return { id, createdAt: stored.createdAt.toISOString(), offers: offers ?? [] };
  });
}
