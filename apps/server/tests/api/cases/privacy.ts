import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { ownerLinks } from '../../../src/accounts/owner-link.ts';
import { seedEpisode, type TestServer } from '../../support/index.ts';
import { tablesHolding } from '../../support/traces.ts';

export function privacy({ api: visitor, apple, context, logLines, signIn, site, url }: TestServer): void {
  const feed = site.serveFeed('/members.xml', 'Members');

  test("no listener can read or change another's things by id", async () => {
    const [owner, { api }] = [await signIn({ show: {} }), await signIn({ show: {} })];
    const episode = { id: await seedEpisode(context, owner.id) };
    const failed = { id: await seedEpisode(context, owner.id, { status: 'failed' }) };
    const [source] = await owner.api.addSource({ body: { kind: 'rss', feedUrl: feed } });
    const item = await owner.api.shareItem({ body: { url: site.articleUrl } });
    const position = { episodeId: episode.id, positionSec: 130, completed: false };
    await owner.api.savePlayback({ body: position });
    const belongings = (client: typeof api) =>
      Promise.all([client.listEpisodes(), client.listSources(), client.listSharedItems()]);
    const before = await belongings(owner.api);

    for (const attempt of [
      () => api.getEpisode({ params: episode }),
      () => api.retryEpisode({ params: failed }),
      () => api.savePlayback({ body: { ...position, positionSec: 0 } }),
      () => api.savePlayback({ body: { ...position, episodeId: failed.id } }),
      () => api.updateSource({ params: source, body: { enabled: false } }),
      () => api.deleteSource({ params: source }),
      () => api.deleteSharedItem({ params: item }),
    ]) {
      await assert.rejects(attempt, { status: 404, code: 'not_found' });
    }
    await assert.rejects(api.shareItem({ body: { id: item.id, url: site.articleUrl, title: 'Mine' } }), {
      status: 409,
    });
    assert.deepEqual(await api.listEpisodes({ query: { before: episode.id } }), []);
    assert.deepEqual(await belongings(api), [[], [], []]);
    assert.deepEqual(await belongings(owner.api), before);
  });

  test('listeners whose requests are answered together each get only their own', async () => {
    const listeners = await Promise.all(
      [1, 2, 3, 4, 5].map(async (positionSec) => {
        const { api, id } = await signIn();
        return {
          api,
          position: { episodeId: await seedEpisode(context, id, { durationSec: 9 }), positionSec, completed: false },
        };
      }),
    );
    const everyPair = listeners.flatMap(({ api, position }) =>
      listeners.map(async ({ position: { episodeId } }) => {
        const saving = api.savePlayback({ body: { ...position, episodeId } });
        if (episodeId === position.episodeId) assert.partialDeepStrictEqual(await saving, position);
        else await assert.rejects(saving, { status: 404 });
      }),
    );
    await Promise.all(everyPair);
    const libraries = await Promise.all(listeners.map(({ api }) => api.listEpisodes()));
    assert.deepEqual(
      libraries.map((library) => library.map(({ playback }) => [playback?.episodeId, playback?.positionSec])),
      listeners.map(({ position }) => [[position.episodeId, position.positionSec]]),
    );
  });

  test("an episode's address opens no other episode, and does not reveal the feed", async () => {
    const [first, second] = [await signIn(), await signIn()];
    const id = await seedEpisode(context, first.id);
    const audioUrl = (await first.api.getEpisode({ params: { id } })).audioUrl ?? '';
    for (const other of [await seedEpisode(context, first.id), await seedEpisode(context, second.id), 'x']) {
      for (const format of ['mp3', 'vtt', 'json']) {
        assert.equal((await fetch(audioUrl.replace(`${id}.mp3`, `${other}.${format}`))).status, 404);
      }
    }
    assert.equal((await fetch(`${url}/feed/${audioUrl.split('/').at(-2)}.xml`)).status, 404);
    assert.ok(!(await (await fetch(second.account.feedUrl)).text()).includes(id));
  });

  test('the database holds no session or sign-in code that could be used', async () => {
    const { token } = await signIn();
    const code = (await ownerLinks(context, url)).browser.split('=')[1] ?? '';
    assert.deepEqual(await tablesHolding(context.db, [token, code]), []);
  });

  test('no secret reaches the log, from good requests, bad ones or failing queries', async (t) => {
    const credentials = await apple.credentials();
    await visitor.signInWithApple({ body: credentials });
    const code = (await ownerLinks(context, url)).browser.split('=')[1] ?? '';
    await visitor.signInWithCode({ body: { code } });
    const { api, id, token, account } = await signIn();
    const audioUrl = (await api.getEpisode({ params: { id: await seedEpisode(context, id) } })).audioUrl ?? '';
    const key = randomUUID();

    async function useEverySecret(): Promise<void> {
      const addresses = [account.feedUrl, audioUrl].flatMap((address) => [address, `${address}/x`, `${address}%`]);
      for (const address of [...addresses, `${url}/app/sign-in?code=${code}`]) await (await fetch(address)).bytes();
      await Promise.allSettled([
        api.addSource({ body: { kind: 'rss', feedUrl: `${feed}?key=${key}` } }),
        api.validateFeed({ body: { url: `${site.url}/missing?key=${key}` } }),
        api.shareItem({ body: { url: `${site.url}/missing?key=${key}` } }),
      ]);
    }
    await context.db.execute(sql`alter table feeds add constraint refuses_all check (false) not valid`);
    await useEverySecret().finally(() => context.db.execute(sql`alter table feeds drop constraint refuses_all`));
    await useEverySecret();
    await context.db.execute(sql`alter table users rename to lost_users`);
    t.after(() => context.db.execute(sql`alter table lost_users rename to users`));
    await useEverySecret();

    const log = logLines.join('');
    assert.match(log, /refuses_all/);
    assert.match(log, /"route":"\/feed\/:token.xml","status":500/);
    const feedToken = /([\w-]+)\.xml$/.exec(account.feedUrl)?.[1];
    for (const secret of [token, code, key, feedToken, audioUrl.split('/').at(-2), ...Object.values(credentials)]) {
      assert.ok(secret && !log.includes(secret), `${secret} is in the log`);
    }
  });
}
