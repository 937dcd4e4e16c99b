import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Responder = (request: IncomingMessage, response: ServerResponse) => unknown;

/** The tests' one site, on a free loopback port. `otherwise` answers every path that `serve` was not given. */
export async function listen(otherwise: Responder = (_request, response) => response.writeHead(404).end()) {
  const responders = new Map<string, Responder>();
  /** The path of each request, in order. */
  const hits: string[] = [];
  const server = createServer((request, response) => {
    const path = request.url ?? '';
    hits.push(path);
    (responders.get(path) ?? responders.get(path.replace(/\?.*/, '')) ?? otherwise)(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    server,
    url,
    hits,
    /** Returns the address, and replaces what was there. */
    serve(path: string, respond: Responder): string {
      responders.set(path, respond);
      return url + path;
    },
    async close(): Promise<void> {
      server.closeAllConnections();
      await server[Symbol.asyncDispose]();
    },
  };
}

/** Serves pages until the process ends. A path that is not listed answers 404. */
export async function servePages(pages: Record<string, string>) {
  const { server, url, hits } = await listen(({ url: path = '' }, response) =>
    response.writeHead(pages[path] ? 200 : 404, { 'content-type': 'text/html; charset=utf-8' }).end(pages[path]),
  );
  server.unref();
  return { origin: url, hits };
}

export function articlePage({ title, text }: { title: string; text: string }): string {
  const paragraphs = text.split('\n\n').map((paragraph) => `<p>${paragraph}</p>`);
  return `<html><head><title>${title}</title><meta property="og:site_name" content="Harbor Journal"></head>
    <body><article><h1>${title}</h1>${paragraphs.join('')}</article></body></html>`;
}
