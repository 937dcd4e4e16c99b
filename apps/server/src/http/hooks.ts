import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

const SAFE_HEADERS = {
  'cache-control': 'no-store',
  // The web app's validation and animation libraries compile functions as they run.
  'content-security-policy':
    "script-src 'self' 'unsafe-eval'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex',
};

/** A player may hold an audio stream open for a whole episode, so shutdown waits only this long. */
const CLOSE_GRACE_MS = 5000;

export function addHooks(app: FastifyInstance, log: Logger): void {
  app.addHook('onRequest', async ({ headers }, reply) => {
    reply.headers(SAFE_HEADERS);
    // Clients name a content type even when they send nothing, and Fastify would try to parse the nothing.
    const isEmpty = !headers['transfer-encoding'] && Number(headers['content-length'] ?? 0) === 0;
    if (isEmpty) delete headers['content-type'];
  });

  // The route's pattern is logged and never the address, which may hold a secret.
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode: status, elapsedTime }) => {
    const route = routeOptions.url ?? null;
    const isRoutine = status < 400 && (['GET', 'HEAD', 'OPTIONS'].includes(method) || route === '/playback-state');
    log[isRoutine ? 'debug' : 'info']({ method, route, status, ms: Math.round(elapsedTime) }, 'request');
  });

  // A kept-alive connection whose request ends during shutdown would otherwise hold the server open.
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
    setTimeout(() => app.server.closeAllConnections(), CLOSE_GRACE_MS).unref();
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
