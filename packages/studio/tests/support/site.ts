import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves pages on loopback. A path that is not listed answers 404. */
export async function servePages(pages: Record<string, string>) {
  const hits: string[] = [];
  const server = createServer((request, response) => {
    const path = request.url ?? '';
    hits.push(path);
    const page = pages[path];
    response.writeHead(page ? 200 : 404, { 'content-type': 'text/html; charset=utf-8' }).end(page);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return { origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, hits };
}

export function articlePage({ title, text }: { title: string; text: string }): string {
  const paragraphs = text.split('\n\n').map((paragraph) => `<p>${paragraph}</p>`);
  return `<html><head><title>${title}</title><meta property="og:site_name" content="Harbor Journal"></head>
    <body><article><h1>${title}</h1>${paragraphs.join('')}</article></body></html>`;
}
