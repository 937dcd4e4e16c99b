import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRssFeed } from 'feedsmith';
import { seedEpisode, silence, type TestServer } from '../../support/index.ts';
import { needsPodcastClient, readAsPodcastClient } from '../../support/podcast-client.ts';

const statusOf = async (url: string) => (await fetch(url, { method: 'HEAD' })).status;

/** The addresses of each episode's audio, transcript and chapters. */
async function filesIn(feedUrl: string): Promise<string[]> {
  const { items = [] } = parseRssFeed(await (await fetch(feedUrl)).text());
  return items.flatMap(({ enclosures, podcast }) =>
    [enclosures?.[0], podcast?.transcripts?.[0], podcast?.chapters].map((file) => file?.url ?? ''),
  );
}

export function privateFeed({ context, signIn, url }: TestServer): void {
  test('a podcast client reads the ready episodes, with their notes and chapters', needsPodcastClient, async () => {
    const { api, id, account } = await signIn();
    const empty = await (await fetch(account.feedUrl)).text();
    const episodeId = await seedEpisode(context, id, { title: 'Fish & chips <tonight>', durationSec: 125 });
    await seedEpisode(context, id, { status: 'failed' });
    await seedEpisode(context, id, { status: 'rendering' });

    const xml = await (await fetch(account.feedUrl)).text();
    const [before, podcast] = readAsPodcastClient([empty, xml]);
    assert.deepEqual([before?.title, before?.episodes], ['Daybrief', []]);
    const [episode, ...others] = podcast?.episodes ?? [];
    assert.ok(episode);
    assert.deepEqual([episode.guid, episode.title, episode.total_time], [episodeId, 'Fish & chips <tonight>', 125]);
    assert.deepEqual(others, []);
    const { audioUrl } = await api.getEpisode({ params: { id: episodeId } });
    assert.deepEqual(episode.enclosures, [{ url: audioUrl, file_size: silence(125).length, mime_type: 'audio/mpeg' }]);
    assert.deepEqual(
      episode.chapters?.map(({ start }) => start),
      [0, 2],
    );
    assert.match(episode.description_html ?? '', /<a href="https:\/\/courier.example\/ferry">Ferry fares fall/);
    assert.match(xml, /<itunes:block>Yes</);
  });

  test('regenerating ends the old feed and all its links, and the new one lists the episodes', async () => {
    const { api, id, account } = await signIn();
    await seedEpisode(context, id);
    const old = [account.feedUrl, ...(await filesIn(account.feedUrl))];
    assert.deepEqual(await Promise.all(old.map(statusOf)), [200, 200, 200, 200]);

    const { feedUrl } = await api.regenerateFeedToken();
    assert.deepEqual(await Promise.all(old.map(statusOf)), [404, 404, 404, 404]);
    assert.deepEqual(await Promise.all((await filesIn(feedUrl)).map(statusOf)), [200, 200, 200]);
    assert.equal((await api.getAccount()).feedUrl, feedUrl);
  });

  test('an unchanged feed answers 304, until there is a new episode', async () => {
    const { id, account } = await signIn();
    const headers = { 'if-none-match': (await fetch(account.feedUrl)).headers.get('etag') ?? '' };
    assert.equal((await fetch(account.feedUrl, { headers })).status, 304);
    await seedEpisode(context, id);
    assert.equal((await fetch(account.feedUrl, { headers })).status, 200);
  });

  test('a made-up token is a 404', async () => {
    for (const token of ['', 'unknown', '%00', "'"]) assert.equal(await statusOf(`${url}/feed/${token}.xml`), 404);
  });
}
