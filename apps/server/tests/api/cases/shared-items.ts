import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { sharedItems as table } from '../../../src/sources/tables.ts';
import { ARTICLE, seedEpisode, type TestServer } from '../../support/index.ts';

export function sharedItems({ context, signIn, site }: TestServer): void {
  const url = site.articleUrl;

  test("an item takes its page's title and waits until it is removed", async () => {
    const { api } = await signIn();
    assert.deepEqual(await api.previewSharedItem({ body: { url } }), { url, title: ARTICLE.title });
    const item = await api.shareItem({ body: { url } });
    assert.equal(item.title, ARTICLE.title);
    assert.deepEqual(await api.listSharedItems(), [item]);
    await api.deleteSharedItem({ params: item });
    assert.deepEqual(await api.listSharedItems(), []);
  });

  test('a page that can never be read is refused at once with its cause, whatever title came with it', async () => {
    const { api } = await signIn();
    const pdf = site.serve('/report.pdf', (_request, response) => response.end('%PDF-1.7'));
    for (const [address, message] of [
      [`${site.url}/missing`, /404/],
      [pdf, /PDF/],
    ] as const) {
      const refusal = { status: 422, code: 'unreadable_page', message };
      await assert.rejects(api.previewSharedItem({ body: { url: address } }), refusal);
      await assert.rejects(api.shareItem({ body: { url: address, title: 'Annual report' } }), refusal);
    }
    assert.deepEqual(await api.listSharedItems(), []);
  });

  test('a page that is down for now is added, and named by its site and path', async () => {
    const { api } = await signIn();
    const down = site.serve('/news/Delhi%20air%20law', (_request, response) => response.writeHead(503).end());
    assert.partialDeepStrictEqual(await api.shareItem({ body: { url: down } }), {
      url: down,
      title: `${new URL(down).host}/news/Delhi air law`,
      setAsideReason: null,
    });
  });

  test('the address is found in shared text, with its own punctuation and no other', async () => {
    const { api } = await signIn();
    const [bracketed, dotted] = [site.servePage('/Rock_(sea)', ARTICLE), site.servePage('/Gull_Inc.', ARTICLE)];
    for (const [text, found] of [
      [`Worth a read: ${url}.`, url],
      [`Keepers return\n${url}?ref=share\nSent from my phone`, `${url}?ref=share`],
      [`Look (${url}), it is "good"`, url],
      [`See ${bracketed}!`, bracketed],
      [dotted, dotted],
      [`${url} via @quay`, url],
      [`${site.url}/Gull Rock`, site.servePage('/Gull%20Rock', ARTICLE)],
      [`Read about ${dotted}`, dotted],
    ] as const) {
      assert.equal((await api.previewSharedItem({ body: { url: text } })).url, found);
    }
    await assert.rejects(api.shareItem({ body: { url: 'only some words' } }), { status: 400, field: 'url' });
  });

  test('one that was set aside is listed with its reason, and waits again when it is shared again', async () => {
    const { api } = await signIn();
    const { id } = await api.shareItem({ body: { url } });
    const setAside = { setAsideAt: context.clock.now(), setAsideReason: 'The site answered 410 Gone.' };
    await context.db.update(table).set(setAside).where(eq(table.id, id));
    const reasons = async () => (await api.listSharedItems()).map((item) => item.setAsideReason);
    assert.deepEqual(await reasons(), [setAside.setAsideReason]);
    await api.shareItem({ body: { id: randomUUID(), url: `${url}?utm_source=mail` } });
    assert.deepEqual(await reasons(), [null]);
  });

  test('an item that was accepted is not refused when it is sent again after its page has gone', async () => {
    const { api } = await signIn();
    const body = { id: randomUUID(), url: site.servePage('/fleeting', ARTICLE) };
    const item = await api.shareItem({ body });
    site.serve('/fleeting', (_request, response) => response.writeHead(404).end());
    assert.deepEqual(await api.shareItem({ body }), item);
  });

  test('an item that is sent again is added once, even after an episode has told it', async () => {
    const { api, id: userId } = await signIn();
    const body = { id: randomUUID(), url, title: 'Keepers' };
    await Promise.all([1, 2, 3].map(() => api.shareItem({ body })));
    await api.shareItem({ body: { url } });
    assert.deepEqual(
      (await api.listSharedItems()).map((item) => item.id),
      [body.id],
    );

    const consumedByEpisodeId = await seedEpisode(context, userId);
    await context.db.update(table).set({ consumedByEpisodeId }).where(eq(table.id, body.id));
    assert.equal((await api.shareItem({ body })).consumedByEpisodeId, consumedByEpisodeId);
    assert.deepEqual(await api.listSharedItems(), []);
  });
}
