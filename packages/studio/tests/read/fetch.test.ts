import assert from 'node:assert/strict';
import { once } from 'node:events';
import type { IncomingMessage, RequestListener } from 'node:http';
import { describe, type TestContext, test } from 'node:test';
import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';
import { createFetcher, fetchArticle, fetchFeed, MAX_DOCUMENT_BYTES, normalizeAddress } from '../../src/read/index.ts';
import { listen } from '../support/site.ts';
import { FIRST, PROSE, rss, SECOND } from './support.ts';

const FEED = rss('<item><title>A</title><link>a</link></item>');
const sendFeed: RequestListener = (_, response) => response.end(FEED);
const neverAnswer: RequestListener = () => {};

async function serve(t: TestContext, listener: RequestListener) {
  const requests: IncomingMessage[] = [];
  const { server, url: origin, close } = await listen(listener);
  server.on('request', (request) => requests.push(request));
  t.after(close);
  const { port } = new URL(origin);
  return { server, origin, port, requests, fetcher: createFetcher({ allow: [origin] }) };
}

test('a private address is not reached, however it is spelt', async (t) => {
  const { port, requests } = await serve(t, sendFeed);
  for (const host of ['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]']) {
    await assert.rejects(createFetcher({ allow: [] }).get(`http://${host}:${port}/`), {
      passing: false,
      message: /private network/,
    });
  }
  assert.equal(requests.length, 0);
});

test('the operator can allow an origin, a host or a range', async (t) => {
  const { origin, port } = await serve(t, sendFeed);
  for (const allowed of [`${origin}/feed`, '127.0.0.1', `127.0.0.1:${port}`, '127.0.0.0/8']) {
    assert.equal((await createFetcher({ allow: [allowed] }).get(origin)).status, 200);
  }
});

test('an allowed origin cannot redirect to another private one', async (t) => {
  const inner = await serve(t, sendFeed);
  const { origin, fetcher } = await serve(t, (_, response) =>
    response.writeHead(302, { location: inner.origin }).end(),
  );
  await assert.rejects(fetcher.get(origin), { message: /private network/ });
  assert.equal(inner.requests.length, 0);
});

test('redirects are followed without cookies, and links resolve against where they end', async (t) => {
  const { origin, fetcher, requests } = await serve(t, (request, response) => {
    if (request.url === '/new/feed') response.end(FEED);
    else response.writeHead(301, { location: '/new/feed', 'set-cookie': 'seen=1' }).end();
  });
  assert.equal((await fetchFeed(fetcher, origin)).feed?.items[0]?.url, `${origin}/new/a`);
  assert.equal(requests[1]?.headers.cookie, undefined);
  assert.match(requests[1]?.headers['user-agent'] ?? '', /Daybrief/);
});

test('a feed’s password is sent to its own origin only', async (t) => {
  const other = await serve(t, sendFeed);
  const own = await serve(t, (_, response) => response.writeHead(302, { location: other.origin }).end());
  await createFetcher({ allow: [own.origin, other.origin] }).get(own.origin.replace('//', '//pat:secret@'));
  assert.equal(own.requests[0]?.headers.authorization, `Basic ${btoa('pat:secret')}`);
  assert.equal(other.requests[0]?.headers.authorization, undefined);
});

test('an unchanged feed is not read again', async (t) => {
  const validators = { etag: '"v1"', lastModified: 'Mon, 04 May 2026 07:30:00 GMT' };
  const { origin, fetcher } = await serve(t, ({ headers }, response) => {
    const isFresh =
      headers['if-none-match'] === validators.etag && headers['if-modified-since'] === validators.lastModified;
    if (isFresh) response.writeHead(304).end();
    else response.writeHead(200, { etag: validators.etag, 'last-modified': validators.lastModified }).end(FEED);
  });
  const first = await fetchFeed(fetcher, origin);
  assert.equal(first.feed?.title, 'Quay News');
  assert.deepEqual(await fetchFeed(fetcher, origin, first), { feed: null, url: `${origin}/`, ...validators });
});

test('a compressed page is read', async (t) => {
  const page = gzipSync(`<p>${FIRST}</p><p>${SECOND}</p>`);
  const { origin, fetcher } = await serve(t, (_, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(page),
  );
  assert.equal((await fetchArticle(fetcher, origin)).text, PROSE);
});

describe('a failure names its cause and never the address', () => {
  const bomb = gzipSync(Buffer.alloc(MAX_DOCUMENT_BYTES + 1));
  const gzip = { 'content-encoding': 'gzip' };
  const failures: [string, RequestListener, object][] = [
    [
      'a missing feed',
      (_, reply) => reply.writeHead(404).end(),
      { kind: 'unreachable', passing: false, message: /404/ },
    ],
    [
      'a busy site',
      (_, reply) => reply.writeHead(429, { 'retry-after': '120' }).end(),
      { passing: true, retryAfterSec: 120 },
    ],
    ['a redirect loop', (_, reply) => reply.writeHead(302, { location: '/secret' }).end(), { message: /too many/ }],
    [
      'a redirect off the web',
      (_, reply) => reply.writeHead(302, { location: 'data:,a' }).end(),
      { message: /not a web/ },
    ],
    ['a reply that inflates past the limit', (_, reply) => reply.writeHead(200, gzip).end(bomb), { message: /15 MB/ }],
    ['a damaged reply', (_, reply) => reply.writeHead(200, gzip).end('plain'), { message: /damaged/ }],
    ['a dropped connection', (request) => request.socket.destroy(), { passing: true, message: /cut off/ }],
  ];
  for (const [name, listener, expected] of failures) {
    test(name, async (t) => {
      const { origin, fetcher } = await serve(t, listener);
      const fetching = fetchFeed(fetcher, `${origin}/secret`);
      await assert.rejects(fetching, expected);
      assert.doesNotMatch(inspect(await fetching.catch((error) => error)), /secret|127\.0/);
    });
  }
});

test('a body that stalls runs out of time', async (t) => {
  const { origin } = await serve(t, (_, response) => response.write('<rss>'));
  await assert.rejects(createFetcher({ allow: [origin], timeoutSec: 0.2 }).get(origin), {
    passing: true,
    message: /within 0.2/,
  });
});

test('time that the reader spends on other documents is not held against a site', async (t) => {
  const { origin } = await serve(t, (_, response) => {
    const parsedAt = performance.now() + 1500;
    while (performance.now() < parsedAt);
    setTimeout(() => response.end(FEED), 150);
  });
  assert.equal((await createFetcher({ allow: [origin], timeoutSec: 1 }).get(origin)).status, 200);
});

test('a host gets six requests at once, and a caller can give up while waiting or fetching', async (t) => {
  const { server, origin, fetcher, requests } = await serve(t, neverAnswer);
  const controller = new AbortController();
  const fetches = Promise.allSettled(
    Array.from({ length: 9 }, () => fetcher.get(origin, { signal: controller.signal })),
  );
  while (requests.length < 6) await once(server, 'request');
  const reason = new Error('No longer wanted');
  controller.abort(reason);
  assert.deepEqual(await fetches, Array(9).fill({ status: 'rejected', reason }));
  assert.equal(requests.length, 6);
});

test('an address works as people paste it', () => {
  const pasted = [
    '  https://quay.example/Feed\n',
    'quay.example/Feed',
    'feed://quay.example/Feed',
    'feed:https://quay.example/Feed',
    'HTTPS://Quay.Example:443/Feed#top',
    '<https://quay.example/Feed>',
  ];
  for (const typed of pasted) assert.equal(normalizeAddress(typed), 'https://quay.example/Feed');
  assert.equal(normalizeAddress('quay.example:8443/feed'), 'https://quay.example:8443/feed');
});

test('what is no web address is refused', () => {
  for (const typed of [
    '',
    'tides',
    'not a feed',
    'pat@quay.example',
    'ftp://quay.example',
    'file:///feed.xml',
    'javascript:1+1',
  ]) {
    assert.throws(() => normalizeAddress(typed), { kind: 'invalid', message: /not a web address/ }, typed);
  }
});
