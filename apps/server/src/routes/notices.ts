import { inArray } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { addRoute } from '../http/route.ts';
import { tellOfLapse } from '../lapsing/lapse.ts';
import { dismissNotices, noticesAfter } from '../notices/notices.ts';
import { deviceTokens, notices } from '../notices/tables.ts';
import { openWaitingRoom } from '../notices/waiting-room.ts';

export function noticeRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;
  const room = openWaitingRoom(context);
  app.addHook('preClose', async () => room.close());

  addRoute(app, 'listNotices', { perMinute: 300 }, async ({ userId, query: { after, waitSec }, reply }) => {
    const hungUp = new Promise((resolve) => reply.raw.once('close', resolve));
    await tellOfLapse(context, userId);
    const found = await noticesAfter(db, userId, after);
    if (found.length > 0 || waitSec === 0) return found;
    await room.wait(userId, after, waitSec, hungUp);
    return reply.raw.destroyed ? [] : noticesAfter(db, userId, after);
  });

  addRoute(app, 'dismissNotices', { perMinute: 120 }, ({ userId, body: { ids } }) =>
    dismissNotices(db, userId, inArray(notices.id, ids)),
  );

  addRoute(app, 'registerDevice', { perMinute: 30 }, async ({ userId, sessionHash, body }) => {
    await db
      .insert(deviceTokens)
      .values({ ...body, userId, sessionHash })
      .onConflictDoUpdate({ target: deviceTokens.sessionHash, set: body });
  });
}
