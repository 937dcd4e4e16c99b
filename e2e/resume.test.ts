import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import type { Page } from 'playwright-core';
import { seedSpokenAt, TITLE } from './playback/episode.ts';
import {
  element,
  expectPausedAt,
  expectPlayingFrom,
  firstSpeechAt,
  mediaKeys,
  noteSoundStarts,
} from './playback/sound.ts';
import {
  control,
  dragSlider,
  eventually,
  NEEDS_BROWSER,
  NEEDS_MEDIA_KEYS,
  openTab,
  press,
  seeText,
  seriousViolations,
  setUpApp,
} from './support/index.ts';

const rewindBehindItsBack = (page: Page) =>
  page.evaluate(() => {
    window.rntp.getMediaElement().currentTime = 0;
  });

describe('resuming', NEEDS_BROWSER, () => {
  const app = setUpApp();

  async function openPlayer(speechAtSec: number, durationSec?: number, serviceWorkers?: 'block') {
    const listener = await app.server.signIn({ show: {} });
    const id = await seedSpokenAt(app.server, listener.id, speechAtSec, durationSec);
    const open = () => app.open(listener, { path: `/modal/player?id=${id}`, prepare: noteSoundStarts, serviceWorkers });
    const saved = async () => (await listener.api.getEpisode({ params: { id } })).playback;
    return { page: await open(), open, saved, listener, id };
  }

  test('check 8: paused at 2:10, play from the lock screen resumes at 2:10', NEEDS_MEDIA_KEYS, async () => {
    const { page, saved } = await openPlayer(130);
    const keys = mediaKeys(app.busAddress);
    await openTab(page, 'Transcript');
    async function pauseAtTwoTen() {
      await press(page, 'Bella: Here is my voice.');
      await expectPlayingFrom(page, 130);
      await press(page, 'Pause');
      await keys.show(/"Paused"/, new RegExp(TITLE));
      await eventually(async () =>
        assert.equal(Math.floor((await element(page)).currentTime), (await saved())?.positionSec),
      );
      return (await element(page)).currentTime;
    }

    const pausedAtSec = await pauseAtTwoTen();
    await rewindBehindItsBack(page);
    await keys.press('Play');
    await expectPlayingFrom(page, pausedAtSec, 0.1);
  });

  test(
    'after a reload, one tap anywhere brings the media keys back, at the saved position',
    NEEDS_MEDIA_KEYS,
    async () => {
      const { page, saved } = await openPlayer(130);
      const keys = mediaKeys(app.busAddress);
      await press(page, /^Bikes go free 1:00/);
      await keys.show(/"Playing"/);
      await press(page, 'Pause');
      await keys.show(/"Paused"/);
      const pausedAtSec = (await element(page)).currentTime;

      // A browser gives no media controls to a page that nobody has touched. Looking into the page counts as a
      // touch, so until there is sound only the mouse, the keys and the server are used.
      await page.reload();
      await eventually(async () => {
        await page.mouse.click(195, 28);
        await keys.press('Play');
        assert.ok(((await saved())?.positionSec ?? 0) > pausedAtSec + 2);
      });
      await expectPlayingFrom(page, pausedAtSec, 0.1);
      assert.equal((await element(page)).starts.length, 1);
    },
  );

  test('the lock screen pauses, and skips 30 seconds forward and 15 back', NEEDS_MEDIA_KEYS, async () => {
    const { page, saved } = await openPlayer(130);
    const keys = mediaKeys(app.busAddress);
    await press(page, 'Play');
    await keys.show(/"Playing"/);
    await keys.press('Pause');
    await control(page, 'button', 'Play').waitFor();
    const { currentTime } = await element(page);
    await keys.press('Seek', 'int64:1000000');
    await expectPausedAt(page, currentTime + 30);
    await keys.press('Seek', 'int64:-1000000');
    await expectPausedAt(page, currentTime + 15);
    await eventually(async () => assert.ok(Math.abs(((await saved())?.positionSec ?? 0) - currentTime - 15) < 1.3));
  });

  test('a seek to 4:00 in a 20-minute episode plays the words at 4:00', async () => {
    const { page } = await openPlayer(240, 1200);
    await control(page, 'slider', 'Position').waitFor();
    for (let skips = 0; skips < 8; skips++) await press(page, 'Forward 30 seconds');
    await seeText(page, '−16:00');
    await press(page, 'Play');
    await expectPlayingFrom(page, 240);
    assert.ok((await firstSpeechAt(page)) < 245);
  });

  test('show notes and transcript lines seek, and the line being spoken is marked', async () => {
    const { page } = await openPlayer(130);
    await press(page, /^Bikes go free 1:00/);
    await expectPlayingFrom(page, 60);
    assert.deepEqual(await seriousViolations(page), []);
    await openTab(page, 'Transcript');
    await press(page, 'Bella: Here is my voice.');
    await expectPlayingFrom(page, 130);
    await page.locator('[aria-current="true"]', { hasText: 'That is all.' }).waitFor();
    assert.deepEqual(await seriousViolations(page), []);
  });

  test('the speed is remembered, and a finished episode is played and starts again from zero', async () => {
    const { page, saved } = await openPlayer(130);
    await press(page, 'Speed, 1.0×');
    await control(page, 'radio', '2.0×').click();
    await page.reload();
    await dragSlider(page, 'Position', 0.97);
    await press(page, 'Play');
    await eventually(async () => assert.equal((await element(page)).playbackRate, 2));
    await eventually(async () => assert.equal((await saved())?.completed, true));
    await seeText(page, '· Played');
    await seeText(page, '−0:00');
    await press(page, 'Back 15 seconds');
    await seeText(page, '4:45');
    await press(page, /^Bikes go free 1:00/);
    await expectPlayingFrom(page, 60);
    await dragSlider(page, 'Position', 1);
    await press(page, 'Play');
    await expectPlayingFrom(page, 0);
    assert.equal((await saved())?.completed, true);
  });

  test('Forward 30 past the end can be undone', async () => {
    const { page, saved } = await openPlayer(130, 100);
    for (let skips = 0; skips < 4; skips++) await press(page, 'Forward 30 seconds');
    await seeText(page, '· Played');
    await press(page, 'Back to 1:30');
    await eventually(async () => assert.partialDeepStrictEqual(await saved(), { positionSec: 90, completed: false }));
  });

  /** Paused at 4:09 on the phone, which then hears nothing of the tablet's going on to 7:10. */
  async function stalePhone() {
    const { page, saved, listener, id } = await openPlayer(249, 600, 'block');
    await openTab(page, 'Transcript');
    await press(page, 'Bella: Here is my voice.');
    await expectPlayingFrom(page, 249);
    await press(page, 'Pause');
    await page.route(/\/episodes(\?.*|\/[\w-]+)$/, (route) => route.abort());
    await eventually(async () => {
      const basedOn = (await saved())?.updatedAt;
      assert.equal((await saved())?.positionSec, Math.floor((await element(page)).currentTime));
      await listener.api.savePlayback({ body: { episodeId: id, positionSec: 430, completed: false, basedOn } });
    });
    return { page, saved };
  }

  test('media-key Play on a stale phone goes on from where the tablet stopped', NEEDS_MEDIA_KEYS, async () => {
    const { page, saved } = await stalePhone();
    await mediaKeys(app.busAddress).press('Play');
    await expectPlayingFrom(page, 430);
    await eventually(async () => assert.ok(((await saved())?.positionSec ?? 0) > 430));
  });

  test('a slow server does not hold up the sound, and its later place is taken with a way back', async () => {
    const { page, saved } = await stalePhone();
    const answer = Promise.withResolvers<void>();
    await page.route(/\/playback(-state)?$/, (route) => answer.promise.then(() => route.continue()));
    const pausedAtSec = (await element(page)).currentTime;
    await press(page, 'Play');
    await expectPlayingFrom(page, pausedAtSec);
    answer.resolve();
    await expectPlayingFrom(page, 430);
    assert.ok(((await saved())?.positionSec ?? 0) >= 430);
    await press(page, /^Back to 4:/);
    await eventually(async () => assert.ok(((await saved())?.positionSec ?? 430) < 400));
  });

  test('a paused device takes up the position from a second device', async () => {
    const { page, open, saved } = await openPlayer(130);
    await press(page, 'Play');
    await expectPlayingFrom(page, 0);
    await press(page, 'Pause');

    const second = await open();
    await dragSlider(second, 'Position', 0.5);
    await eventually(async () => assert.equal((await saved())?.positionSec, 150));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expectPausedAt(page, 150);
    await press(page, 'Play');
    await expectPlayingFrom(page, 150);
  });
});
