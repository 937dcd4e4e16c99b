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

  test('a page that cannot be read now is still added, under the name of its site', async () => {
    const { api } = await signIn();
    assert.equal((await api.shareItem({ body: { url: `${site.url}/missing` } })).title, '127.0.0.1');
  });

  test('the address is found in shared text', async () => {
    const { api } = await signIn();
    for (const [text, found] of [
      [`Worth a read: ${url}.`, url],
      [`Keepers return\n${url}?ref=share\nSent from my phone`, `${url}?ref=share`],
      [`Look (${url}), it is "good"`, url],
      [`See ${url}_(lighthouse)!`, `${url}_(lighthouse)`],
      [`${url}.`, `${url}.`],
    ] as const) {
      assert.equal((await api.previewSharedItem({ body: { url: text } })).url, found);
    }
    await assert.rejects(api.shareItem({ body: { url: 'only some words' } }), { status: 400, field: 'url' });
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
