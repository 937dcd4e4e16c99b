import type { Session } from '@daybrief/contract';
import type { FastifyInstance } from 'fastify';
import { appleSignIn } from '../accounts/apple/admit.ts';
import { signInFailed } from '../accounts/apple/identity.ts';
import { spendCode } from '../accounts/codes.ts';
import { digest } from '../accounts/secrets.ts';
import { endSession, startSession } from '../accounts/sessions.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { setFirstTimezone } from '../shows/queries.ts';
import { appleCallbackRoute } from './apple-callback.ts';
import { describeAccount } from './describe-account.ts';

export function signInRoutes(app: FastifyInstance, context: Context): void {
  const { db, clock } = context;
  const apple = appleSignIn(context);

  async function openSession(userId: string, timezone: string | undefined, origin: string): Promise<Session> {
    if (timezone) await setFirstTimezone(db, userId, timezone);
    const token = await startSession(db, userId, clock.now());
    return { token, account: await describeAccount(context, userId, origin) };
  }

  addRoute(app, 'signInWithApple', { perMinute: 120 }, async ({ body, origin }) => {
    const identity = await apple.verify(body.identityToken);
    if (identity.nonce !== digest(body.nonce)) throw signInFailed();
    const userId = await apple.admit(identity, body.authorizationCode ? { code: body.authorizationCode } : undefined);
    return openSession(userId, body.timezone, origin);
  });

  addRoute(app, 'signInWithCode', { perMinute: 120 }, async ({ body, origin }) => {
    const userId = await spendCode(db, body.code, body.nonce, clock.now());
    if (!userId) throw new Refusal(401, 'invalid_code', 'This sign-in link has been used or has expired.');
    return openSession(userId, body.timezone, origin);
  });

  addRoute(app, 'signOut', { perMinute: 30 }, ({ sessionHash }) => endSession(db, sessionHash));

  addRoute(app, 'revokeSession', { perMinute: 30 }, ({ body }) => endSession(db, body.tokenHash));

  // In a scope of its own, so that no other route accepts a form.
  app.register((scope) => appleCallbackRoute(scope, context, apple));
}
