import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { listen } from '../../../../../packages/studio/tests/support/site.ts';
import { DAY } from '../../../src/clock.ts';
import type { Client, TestClock, TestServer } from '../../support/index.ts';
import { tablesHolding } from '../../support/traces.ts';

const paste = (api: Client, feedUrl: string) => api.addSource({ body: { kind: 'rss', feedUrl } });
const choose = (api: Client, catalogId: string) => api.addSource({ body: { kind: 'catalog', catalogId } });
const toggle = (api: Client, id: string, enabled: boolean) => api.updateSource({ params: { id }, body: { enabled } });

export function sources({ context, signIn, site }: TestServer, clock: TestClock): void {
  const blog = site.serveFeed('/blog.xml', 'Tide Tables');
  const moved = site.serve('/old-blog.xml', (_request, response) => response.writeHead(301, { location: blog }).end());
  const pasteMany = (api: Client, count: number) =>
    Promise.allSettled(Array.from({ length: count }, () => paste(api, `${blog}?key=${randomUUID()}`)));

  test('a pack adds those of its sources that the listener lacks', async () => {
    const { api } = await signIn();
    assert.deepEqual(await api.getCatalog(), site.catalog);
    await choose(api, 'harbor-courier');
    const added = await api.addSource({ body: { kind: 'pack', packId: 'tech' } });
    assert.deepEqual(
      added.map((source) => source.title),
      ['Circuit Weekly'],
    );
    assert.deepEqual(await api.addSource({ body: { kind: 'pack', packId: 'tech' } }), []);
    await assert.rejects(choose(api, 'harbor-courier'), { status: 409, code: 'duplicate_source' });
    await assert.rejects(choose(api, 'unknown'), { status: 404 });
    await assert.rejects(api.addSource({ body: { kind: 'pack', packId: 'unknown' } }), { status: 404 });
  });

  test('a source can be switched off and deleted', async () => {
    const { api } = await signIn();
    const [source] = await paste(api, blog);
    assert.ok(source);
    await toggle(api, source.id, false);
    assert.deepEqual(await api.listSources(), [{ ...source, enabled: false }]);
    await api.deleteSource({ params: source });
    assert.deepEqual(await api.listSources(), []);
  });

  test('the full catalog needs the paid plan, but any address may be pasted', async () => {
    const { api } = await signIn();
    await assert.rejects(choose(api, 'field-notes'), { status: 403, code: 'limit_catalog' });
    const [pasted] = await paste(api, `${site.url}/field-notes.xml`);
    assert.deepEqual([pasted?.kind, pasted?.catalogId], ['rss', null]);
  });

  test('a preview gives the title and adds nothing, however the address was pasted', async () => {
    const { api } = await signIn();
    const amidText = [`RSS: ${blog}`, `[${blog}]`, `<${blog}>`, `(see ${blog}).`, `[${blog}](${blog})`];
    for (const url of [blog, `  ${blog}\n`, `feed:${blog}`, blog.replace('http', 'HTTP'), `${blog}#top`, ...amidText]) {
      const feed = { title: 'Tide Tables', feedUrl: blog, itemCount: 1, isEnglish: true, isFollowed: false };
      assert.deepEqual(await api.validateFeed({ body: { url } }), { ...feed, feeds: [feed] });
    }
    assert.deepEqual(await api.listSources(), []);
  });

  test('a feed that is in the list is refused under any spelling', async () => {
    const { api } = await signIn();
    await paste(api, blog);
    for (const url of [
      blog,
      `${blog}/`,
      blog.replace('http://', ''),
      blog.replace('http', 'feed'),
      `${blog}?utm_source=mail&fbclid=1`,
      moved,
    ]) {
      await assert.rejects(api.validateFeed({ body: { url } }), { status: 409 });
      await assert.rejects(paste(api, url), { status: 409, code: 'duplicate_source' });
    }
  });

  test('a feed that was added through a redirect is not added again at its own address', async () => {
    const { api } = await signIn();
    await paste(api, moved);
    await assert.rejects(paste(api, blog), { status: 409, code: 'duplicate_source' });
    await paste(api, `${blog}?section=sport`);
    assert.equal((await api.listSources()).length, 2);
  });

  test('a feed in another language says so, before and after it is added', async () => {
    const { api } = await signIn();
    const text = 'Le conseil du port a décidé lundi de draguer le chenal nord avant la saison du hareng.';
    const url = site.serveFeed('/quai.xml', 'Le Quai', [{ title: 'Le chenal sera dragué', text }]);
    assert.equal((await api.validateFeed({ body: { url } })).isEnglish, false);
    await paste(api, url);
    assert.partialDeepStrictEqual(await api.listSources(), [{ title: 'Le Quai', isEnglish: false }]);
  });

  test('an invalid feed is refused with its cause', async () => {
    const { api } = await signIn();
    for (const [url, message] of [
      ['not an address', /^Invalid feed\. .*not a web address/],
      ['file:///feed.xml', /^Invalid feed\. .*not a web address/],
      [`${site.url}/missing.xml`, /^Invalid feed\. .*404/],
      [site.articleUrl, /^Invalid feed\. .*(web page|not an RSS)/],
      [`${blog}?${'é'.repeat(1000)}`, /^Invalid feed\. .*too long/],
    ] as const) {
      await assert.rejects(paste(api, url), { status: 422, code: 'invalid_feed', message });
    }
    assert.deepEqual(await api.listSources(), []);
  });

  test('a private host that the operator has not allowed is never contacted', async (t) => {
    let visits = 0;
    const intranet = await listen((_request, response) => response.end(String(++visits)));
    t.after(() => intranet.close());
    const { api } = await signIn();
    await assert.rejects(paste(api, `${intranet.url}/feed.xml`), { status: 422, message: /private network/ });
    await assert.rejects(api.shareItem({ body: { url: `${intranet.url}/page` } }), { status: 422 });
    assert.equal(visits, 0);
  });

  test('simultaneous requests stop at 10 pasted feeds, or 50 on the paid plan', async () => {
    const { api } = await signIn();
    await pasteMany(api, 14);
    assert.equal((await api.listSources()).length, 10);
    await assert.rejects(paste(api, blog), { status: 403, code: 'limit_feeds' });

    await api.recordPurchase({ body: { productId: 'daybrief.monthly' } });
    await pasteMany(api, 44);
    assert.equal((await api.listSources()).length, 50);
    await assert.rejects(paste(api, blog), { status: 409, code: 'too_many_feeds' });
  });

  test('after a lapse, what the free plan does not cover cannot be switched on again', async () => {
    const { api } = await signIn({ paid: true });
    await pasteMany(api, 10);
    const [locked] = await choose(api, 'field-notes');
    const [eleventh] = await paste(api, blog);
    assert.ok(locked && eleventh);
    for (const { id } of [locked, eleventh]) await toggle(api, id, false);
    await api.cancelRenewal();
    clock.advance(32 * DAY);
    await assert.rejects(toggle(api, locked.id, true), { status: 403, code: 'limit_catalog' });
    await assert.rejects(toggle(api, eleventh.id, true), { status: 403, code: 'limit_feeds' });
  });

  test('a pasted address is forgotten with its last listener', async () => {
    const secret = randomUUID();
    const listeners = [await signIn(), await signIn()];
    for (const { api } of listeners) await paste(api, `${blog}?key=${secret}`);
    for (const { api } of listeners) {
      assert.deepEqual(await tablesHolding(context.db, [secret]), ['feeds']);
      await api.deleteSource({ params: (await api.listSources())[0] });
    }
    assert.deepEqual(await tablesHolding(context.db, [secret]), []);
  });
}
