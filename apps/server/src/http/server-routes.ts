import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { appleWebFlow } from '../accounts/apple/settings.ts';
import type { Context } from '../context.ts';
import { Refusal } from './refusal.ts';
import { addRoute } from './route.ts';

export function serverRoutes(app: FastifyInstance, { config, db, log }: Context): void {
  addRoute(app, 'serverInfo', { perMinute: 600 }, async ({ origin }) => ({
    appleSignIn: config.apple !== undefined,
    appleWeb: appleWebFlow(config.apple, origin),
    purchases: config.purchases,
    termsUrl: `${origin}/terms`,
    privacyUrl: `${origin}/privacy`,
  }));

  app.get('/health', async () => {
    try {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    } catch (err) {
      log.error({ err }, 'health check failed');
      throw new Refusal(503, 'unavailable', 'The database does not answer.');
    }
  });
}
