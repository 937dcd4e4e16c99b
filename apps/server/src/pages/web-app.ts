import { stat } from 'node:fs/promises';
import { extname, join, posix } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { notFound } from '../http/refusal.ts';
import { sendPage } from './html.ts';

const BUILT_IN = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

/** Expo puts a hash of the content in these files' names. */
const NEVER_CHANGES = /^\/(_expo\/static|assets)\/.*[\da-f]{32}/;

/** The app's web export. Any address under /app that is not a file is one of its screens. */
export function webAppRoutes(app: FastifyInstance, { config }: Context): void {
  const folder = config.webAppDir ?? BUILT_IN;
  const hidden = { schema: { hide: true } };
  const isFile = async (path: string) => (await stat(join(folder, path)).catch(() => undefined))?.isFile() ?? false;

  for (const path of ['/', '/app']) app.get(path, hidden, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', hidden, async ({ params }, reply) => {
    const path = posix.join('/', params['*']);
    if (await isFile(path)) {
      const caching = NEVER_CHANGES.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      return reply.header('cache-control', caching).sendFile(path, folder);
    }
    if (extname(path)) throw notFound('file');
    if (await isFile('index.html')) return reply.header('cache-control', 'no-cache').sendFile('index.html', folder);
    return sendPage(reply.code(503), 'The web app is not built', [
      ['To build it', 'Run "npm run build:web" in the Daybrief folder, then load this page again.'],
    ]);
  });
}
