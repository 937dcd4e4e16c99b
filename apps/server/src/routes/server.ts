import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { appleWebFlow } from '../config/apple.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { deliveryTrouble } from '../operator/health.ts';

export function serverRoutes(app: FastifyInstance, context: Context): void {
  const { config, db, log } = context;
  addRoute(app, 'serverInfo', { perMinute: 600 }, async ({ origin }) => ({
    appleSignIn: config.apple !== undefined,
    appleWeb: appleWebFlow(config.apple, origin),
    purchases: config.purchases,
    termsUrl: `${origin}/terms`,
    privacyUrl: `${origin}/privacy`,
  }));

  const answerIfWell = (findTrouble: () => Promise<string | undefined>) => async () => {
    const trouble = await findTrouble().catch((err) => {
      log.error({ err }, 'health check failed');
      return 'The database does not answer.';
    });
    if (trouble) throw new Refusal(503, 'unavailable', trouble);
    return { status: 'ok' };
  };
  app.get(
    '/health',
    answerIfWell(() => deliveryTrouble(context)),
  );
  app.get(
    '/health/api',
    answerIfWell(() => db.execute(sql`select 1`).then(() => undefined)),
  );
}
