import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { onlyRow } from '../database/rows.ts';
import { addRoute } from '../http/route.ts';
import { feedback } from './tables.ts';

export function feedbackRoutes(app: FastifyInstance, { db, clock }: Context): void {
  addRoute(app, 'sendFeedback', { perMinute: 10 }, async ({ userId, body }) => {
    const createdAt = clock.now();
    const stored = await db
      .insert(feedback)
      .values({ ...body, userId, createdAt })
      .returning({ id: feedback.id });
    return { id: onlyRow(stored).id, createdAt: createdAt.toISOString() };
  });
}
