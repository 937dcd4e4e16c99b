import { and, desc, eq, gt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { addRoute } from '../http/route.ts';
import { inboundEmails } from './tables.ts';

export function mailRoutes(app: FastifyInstance, { db, clock }: Context): void {
  addRoute(app, 'listInboundCodes', { perMinute: 120 }, async ({ userId }) => {
    const rows = await db
      .select()
      .from(inboundEmails)
      .where(and(eq(inboundEmails.userId, userId), gt(inboundEmails.expiresAt, clock.now())))
      .orderBy(desc(inboundEmails.receivedAt));
    return rows.map(({ id, sender, subject, code, confirmLink, receivedAt, expiresAt }) => ({
      id,
      sender,
      subject,
      code,
      confirmLink,
      receivedAt: receivedAt.toISOString(),
      expiresAt: (expiresAt ?? receivedAt).toISOString(),
    }));
  });
}
