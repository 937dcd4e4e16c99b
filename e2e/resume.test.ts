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

  async function openPlayer(speechAtSec: number, durationSec?: number) {
    const listener = await app.server.signIn({ show: {} });
    const id = await seedSpokenAt(app.server, listener.id, speechAtSec, durationSec);
    const open = () => app.open(listener, { path: `/modal/player?id=${id}`, prepare: noteSoundStarts });
    const saved = async () => (await listener.api.getEpisode({ params: { id } })).playback;
    return { page: await open(), open, saved };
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

    const pausedAgainAtSec = await pauseAtTwoTen();
    await page.reload();
    await expectPausedAt(page, pausedAgainAtSec);
    await keys.show(/"Paused"/, new RegExp(TITLE));
    await rewindBehindItsBack(page);
    await keys.press('Play');
    await expectPlayingFrom(page, pausedAgainAtSec, 0.1);
    assert.equal((await element(page)).starts.length, 1);
  });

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
    await press(page, 'Play');
    await expectPlayingFrom(page, 0);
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
