import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { revokeGrants } from '../accounts/apple/grants.ts';
import { users } from '../accounts/tables.ts';
import { changeListener } from '../changes/change-listener.ts';
import type { Context } from '../context.ts';
import { eraseListener } from '../erasing/erase.ts';
import { addRoute } from '../http/route.ts';
import { reschedule } from '../scheduling/scheduler.ts';
import { describeAccount } from './describe-account.ts';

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
