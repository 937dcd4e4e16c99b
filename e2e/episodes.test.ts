import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { ARTICLE, finishedEpisode, type Listener } from '../apps/server/tests/support/index.ts';
import { control, eventually, NEEDS_BROWSER, openTab, press, seeHeading, seeText, setUpApp } from './support/index.ts';

describe('episodes made with real voices', NEEDS_BROWSER, () => {
  const app = setUpApp({ jobs: true, env: { PREPARE_HOURS: '0' } });

  async function newListener(lengthMin: number) {
    // Days from now, so that no scheduled run starts during the test.
    const days = [(new Date().getUTCDay() + 3) % 7];
    const listener = await app.server.signIn({ show: { lengthMin, days } });
    await listener.api.addSource({ body: { kind: 'pack', packId: 'tech' } });
    return listener;
  }

  async function firstEpisode({ api }: Listener) {
    const id = await eventually(async () => (await api.listEpisodes())[0]?.id ?? assert.fail('no episode was started'));
    const episode = await finishedEpisode(api, id);
    assert.equal(episode.status, 'ready', episode.failureReason ?? undefined);
    return episode;
  }

  it('check 2: Generate makes a five-minute episode with notes and a transcript, and the Upgrade tab appears', async () => {
    const listener = await newListener(5);
    const page = await app.open(listener);
    await control(page, 'tab', 'Settings').waitFor();
    assert.equal(await control(page, 'tab', 'Upgrade').count(), 0);
    await press(page, 'Generate first episode now');

    const { title, durationSec, showNotes, lines } = await firstEpisode(listener);
    assert.ok(durationSec >= 255 && durationSec <= 345, `it lasts ${durationSec} s`);
    await control(page, 'tab', 'Upgrade').waitFor();
    await page.getByRole('button').filter({ hasText: title }).click();
    await seeText(page, showNotes.at(-1)?.title ?? assert.fail('no show notes'));
    await openTab(page, 'Transcript');
    await seeText(page, lines[2]?.text ?? assert.fail('no transcript'));
  });

  it('check 6: a shared article leads the next episode, and stops waiting', async () => {
    const listener = await newListener(3);
    const { articleUrl } = app.server.site;
    const page = await app.open(listener, { path: `/share?url=${encodeURIComponent(articleUrl)}` });
    await seeText(page, ARTICLE.title);
    await press(page, 'Add to next episode');
    await seeHeading(page, 'Shared for your next episode');
    await press(page, 'Generate first episode now');

    const { showNotes } = await firstEpisode(listener);
    assert.deepEqual([showNotes[0]?.title, showNotes[0]?.url], [ARTICLE.title, articleUrl]);
    assert.deepEqual(await listener.api.listSharedItems(), []);
    await control(page, 'heading', 'Shared for your next episode').waitFor({ state: 'detached' });
  });
});
