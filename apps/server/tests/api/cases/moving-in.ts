import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parseOpml } from 'feedsmith';
import { latestFeedback } from '../../../src/feedback/queries.ts';
import type { Client, TestServer } from '../../support/index.ts';
import { importOpml, opmlOf } from '../../support/opml.ts';

export function movingIn({ context, signIn, site }: TestServer): void {
  const news = site.serveFeed('/quay/news.xml', 'Quay News');
  const sport = site.serveFeed('/quay/sport.xml', 'Quay Sport');
  const pageNaming = (path: string, feeds: string[]) =>
    site.serve(path, (_request, response) =>
      response
        .setHeader('content-type', 'text/html')
        .end(feeds.map((href) => `<link rel="alternate" type="application/rss+xml" href="${href}">`).join('')),
    );
  const paste = (api: Client, feedUrl: string) => api.addSource({ body: { kind: 'rss', feedUrl } });

  test("a site's address adds its one feed", async () => {
    const { api } = await signIn();
    const page = pageNaming('/quay/one', [news]);
    assert.partialDeepStrictEqual(await paste(api, page), [{ title: 'Quay News', feedUrl: news }]);
    await assert.rejects(paste(api, page), { status: 409, code: 'duplicate_source' });
  });

  test('of several feeds the listener chooses, and sees which they already follow', async () => {
    const { api } = await signIn();
    const url = pageNaming('/quay/both', [news, sport]);
    await assert.rejects(paste(api, url), { status: 409, code: 'several_feeds' });
    await paste(api, news);
    assert.partialDeepStrictEqual(await api.validateFeed({ body: { url } }), {
      feedUrl: sport,
      feeds: [
        { title: 'Quay News', isFollowed: true },
        { title: 'Quay Sport', isFollowed: false },
      ],
    });
  });

  test('each of 500 entries is added, or says why not, and no more are fetched than the plan has room for', async () => {
    const { api } = await signIn();
    await paste(api, sport);
    const many = Array.from({ length: 494 }, (_, index) => `${news}?list=${index}&padding=${'x'.repeat(150)}`);
    const moved = site.serve('/quay/moved', (_request, response) => response.writeHead(302, { location: sport }).end());
    const odd = [`${site.url}/gone.xml`, 'file:///etc/feeds.xml', `${sport}?utm_medium=rss`, moved];
    const inCatalog = [`${site.url}/harbor-courier.xml`, `${site.url}/field-notes.xml`];

    const lines = await importOpml(api, opmlOf([...odd, ...many, ...inCatalog]));
    assert.deepEqual(lines, [
      'The site answered 404 Not Found.',
      'That is not a web address. It should start with https:// or http://.',
      'followed',
      'followed',
      ...many.map((_, index) => (index < 9 ? 'added' : 'no_room')),
      // The first is in the free plan's catalog, and so needs no room.
      'added',
      'no_room',
    ]);
    assert.equal((await api.listSources()).length, 11);
    assert.ok(site.requests.filter((path) => path.includes('?list=')).length <= 12);
  });

  test('an export is a list that another reader can open, and that gives another account the same sources', async () => {
    const [{ api }, other] = [await signIn(), await signIn()];
    await assert.rejects(api.exportOpml(), { status: 409, code: 'no_sources' });
    const feedUrl = `${site.serveFeed('/quay/odd.xml', 'Fish & "Chips" <3 café')}?a=1&b=2`;
    await paste(api, feedUrl);
    await api.addSource({ body: { kind: 'catalog', catalogId: 'harbor-courier' } });

    const { opml } = await api.exportOpml();
    assert.partialDeepStrictEqual(parseOpml(opml).body?.outlines, [
      { text: 'Fish & "Chips" <3 café', xmlUrl: feedUrl },
    ]);
    await importOpml(other.api, opml);
    const held = async (client: Client) => (await client.listSources()).map(({ kind, feedUrl }) => [kind, feedUrl]);
    assert.deepEqual(await held(other.api), await held(api));
  });

  test('a file that is no list, or is too large, is refused with its cause', async () => {
    const { api } = await signIn();
    await assert.rejects(importOpml(api, 'name,address'), { status: 422, code: 'invalid_opml', message: /not a list/ });
    await assert.rejects(importOpml(api, opmlOf([news]).padEnd(2_200_000)), { status: 422, message: /2 MB/ });
  });

  test('feedback that is sent again is stored once', async () => {
    const [{ api }, other] = [await signIn(), await signIn()];
    const body = { id: randomUUID(), text: `More tides, ${randomUUID()}` };
    const [first, second] = await Promise.all([api.sendFeedback({ body }), api.sendFeedback({ body })]);
    assert.deepEqual(second, first);
    await assert.rejects(other.api.sendFeedback({ body }), { status: 409, code: 'id_taken' });
    assert.equal((await latestFeedback(context.db, 1000)).filter(({ text }) => text === body.text).length, 1);
  });
}
