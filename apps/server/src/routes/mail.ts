import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { newListener } from '../accounts/listeners.ts';
import { users } from '../accounts/tables.ts';
import { changeListener } from '../changes/change-listener.ts';
import type { Context } from '../context.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { blockSender } from '../mail/blocking.ts';
import { eraseExpiredCodes } from '../mail/codes.ts';
import { NOTHING_TO_TELL } from '../mail/inbox.ts';
import { makeRoomInQueue } from '../mail/limits.ts';
import { isMessageOf, listCodes, listMessages, openMessage } from '../mail/messages.ts';
import { setAside, waiting } from '../mail/status.ts';
import { blockedSenders, inboundEmails } from '../mail/tables.ts';

export function mailRoutes(app: FastifyInstance, context: Context): void {
  const { config, db, clock } = context;

  addRoute(app, 'listInboundCodes', { perMinute: 300 }, ({ userId }) => listCodes(db, userId, clock.now()));

  addRoute(app, 'listMessages', { perMinute: 300 }, async ({ userId }) => {
    await eraseExpiredCodes(db, clock.now(), userId);
    return listMessages(db, userId);
  });

  addRoute(app, 'getMessage', { perMinute: 300 }, async ({ userId, params }) => {
    await eraseExpiredCodes(db, clock.now(), userId);
    return openMessage(db, userId, params.id);
  });

  addRoute(app, 'updateMessage', { perMinute: 240 }, ({ userId, params, body }) =>
    changeListener(context, userId, async (tx) => {
      const message = await openMessage(tx, userId, params.id);
      if (body.inNextShow === (message.status === 'waiting')) return message;
      if (body.inNextShow && !message.hasText) throw new Refusal(409, 'nothing_to_tell', NOTHING_TO_TELL);

      const now = clock.now();
      if (body.inNextShow) await makeRoomInQueue(tx, userId, now);
      const change = body.inNextShow ? waiting(now) : setAside('You took it out of the show.', now);
      await tx.update(inboundEmails).set(change).where(isMessageOf(userId, params.id));
      return { ...message, ...change };
    }),
  );

  addRoute(app, 'deleteMessage', { perMinute: 240 }, async ({ userId, params }) => {
    const deleted = await db
      .delete(inboundEmails)
      .where(isMessageOf(userId, params.id))
      .returning({ id: inboundEmails.id });
    if (deleted.length === 0) throw notFound('message');
  });

  addRoute(app, 'deleteSetAsideMessages', { perMinute: 20 }, async ({ userId }) => {
    await db.delete(inboundEmails).where(and(eq(inboundEmails.userId, userId), eq(inboundEmails.status, 'set_aside')));
  });

  addRoute(app, 'listBlockedSenders', { perMinute: 300 }, ({ userId }) =>
    db.select().from(blockedSenders).where(eq(blockedSenders.userId, userId)).orderBy(blockedSenders.name),
  );

  addRoute(app, 'blockSender', { perMinute: 120 }, ({ userId, params }) =>
    changeListener(context, userId, async (tx) => {
      await blockSender(tx, { ...(await openMessage(tx, userId, params.id)), userId }, clock.now());
      return openMessage(tx, userId, params.id);
    }),
  );

  addRoute(app, 'unblockSender', { perMinute: 120 }, async ({ userId, params }) => {
    const isTheBlock = and(eq(blockedSenders.userId, userId), eq(blockedSenders.id, params.id));
    if ((await db.delete(blockedSenders).where(isTheBlock).returning()).length === 0) throw notFound('blocked sender');
  });

  addRoute(app, 'changeAlias', { perMinute: 20 }, async ({ userId }) => {
    const { alias } = newListener(clock.now());
    await db.update(users).set({ alias }).where(eq(users.id, userId));
    return { emailAlias: `${alias}@${config.mailDomain}` };
  });
}
