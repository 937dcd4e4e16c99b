import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { eraseListener, reschedule } from '../delivery/index.ts';
import { addRoute } from '../http/route.ts';
import { revokeGrants } from './apple/grants.ts';
import { changeListener } from './change.ts';
import { describeAccount } from './listeners.ts';
import { users } from './tables.ts';

export function accountRoutes(app: FastifyInstance, context: Context): void {
  addRoute(app, 'getAccount', { perMinute: 300 }, ({ userId, origin }) => describeAccount(context, userId, origin));

  addRoute(app, 'updateAccount', { perMinute: 60 }, async ({ userId, body, origin }) => {
    await changeListener(context, userId, async (tx) => {
      await tx.update(users).set({ timezone: body.timezone }).where(eq(users.id, userId));
      await reschedule(context, tx, userId);
    });
    return describeAccount(context, userId, origin);
  });

  addRoute(app, 'deleteAccount', { perMinute: 10 }, async ({ userId }) => {
    await revokeGrants(context, userId);
    await eraseListener(context, userId);
  });
}
