import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { authenticator } from '../accounts/sessions.ts';
import type { Context } from '../context.ts';
import { errorHandler } from '../http/errors.ts';
import { addHooks } from '../http/hooks.ts';
import { addOpenApi } from '../http/openapi.ts';
import { originOf } from '../http/origin.ts';
import { notFound, Refusal } from '../http/refusal.ts';
import { legalRoutes } from '../pages/legal.ts';
import { webAppRoutes } from '../pages/web-app.ts';
import { accountRoutes } from './account.ts';
import { assetRoutes } from './assets.ts';
import { billingRoutes } from './billing.ts';
import { episodeRoutes } from './episodes.ts';
import { feedbackRoutes } from './feedback.ts';
import { mailRoutes } from './mail.ts';
import { mediaRoutes } from './media.ts';
import { noticeRoutes } from './notices.ts';
import { feedRoutes } from './podcast.ts';
import { readingRoutes } from './readings.ts';
import { savedStoryRoutes } from './saved-stories.ts';
import { searchRoutes } from './search.ts';
import { serverRoutes } from './server.ts';
import { sharedItemRoutes } from './shared-items.ts';
import { showRoutes } from './shows.ts';
import { signInRoutes } from './sign-in.ts';
import { sourceRoutes } from './sources.ts';
import { steeringRoutes } from './steering.ts';

const SUBJECTS = [
  serverRoutes,
  signInRoutes,
  accountRoutes,
  billingRoutes,
  showRoutes,
  assetRoutes,
  sourceRoutes,
  sharedItemRoutes,
  mailRoutes,
  episodeRoutes,
  mediaRoutes,
  feedRoutes,
  noticeRoutes,
  feedbackRoutes,
  steeringRoutes,
  readingRoutes,
  savedStoryRoutes,
  searchRoutes,
  legalRoutes,
  webAppRoutes,
];

/** Expo's dev server, the only other origin that calls the API from a browser. */
const DEV_SERVER = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const { config, log } = context;
  const handleError = errorHandler(log);
  // Fastify gets no logger, because its own messages quote addresses.
  const app = Fastify({
    bodyLimit: 64 * 1024,
    requestTimeout: 30_000,
    trustProxy: config.trustProxy,
    frameworkErrors: handleError,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw notFound('address');
  });
  app.decorate('authenticate', authenticator(context.db));
  app.decorateRequest('caller', null);
  app.decorateRequest('origin', {
    getter(this: FastifyRequest) {
      return originOf(config, this);
    },
  });
  addHooks(app, log);

  await app.register(cors, { origin: DEV_SERVER, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(rateLimit, {
    global: false,
    keyGenerator: (request) => request.caller?.userId ?? request.ip,
    errorResponseBuilder: () => new Refusal(429, 'rate_limited', 'Too many requests. Try again in a minute.'),
  });
  await app.register(staticFiles, { serve: false, cacheControl: false });
  await addOpenApi(app);

  for (const routes of SUBJECTS) await app.register(async (scope) => routes(scope, context));
  return app;
}
