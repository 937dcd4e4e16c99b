import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from '../accounts/routes.ts';
import { authenticator } from '../accounts/sessions.ts';
import { signInRoutes } from '../accounts/sign-in-routes.ts';
import { billingRoutes } from '../billing/routes.ts';
import type { Context } from '../context.ts';
import { mediaRoutes } from '../episodes/media-routes.ts';
import { episodeRoutes } from '../episodes/routes.ts';
import { feedRoutes } from '../feed/routes.ts';
import { feedbackRoutes } from '../feedback/routes.ts';
import { mailRoutes } from '../mail/routes.ts';
import { noticeRoutes } from '../notices/routes.ts';
import { legalRoutes } from '../pages/legal.ts';
import { webAppRoutes } from '../pages/web-app.ts';
import { readingRoutes } from '../readings/routes.ts';
import { savedStoryRoutes } from '../saved/routes.ts';
import { searchRoutes } from '../search/routes.ts';
import { assetRoutes } from '../shows/asset-routes.ts';
import { showRoutes } from '../shows/routes.ts';
import { sourceRoutes } from '../sources/routes.ts';
import { sharedItemRoutes } from '../sources/shared-item-routes.ts';
import { steeringRoutes } from '../steering/routes.ts';
import { errorHandler } from './errors.ts';
import { addHooks } from './hooks.ts';
import { addOpenApi } from './openapi.ts';
import { originOf } from './origin.ts';
import { notFound, Refusal } from './refusal.ts';
import { serverRoutes } from './server-routes.ts';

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
