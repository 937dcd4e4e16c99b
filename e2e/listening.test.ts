import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import type { Locator, Page } from 'playwright-core';
import { seedEpisode } from '../apps/server/tests/support/index.ts';
import { daysAgo, seedSpokenAt, TITLE } from './playback/episode.ts';
import { element, expectPausedAt, expectPlayingFrom, mediaKeys, noteSoundStarts } from './playback/sound.ts';
import {
  answerDialog,
  control,
  dragSlider,
  eventually,
  NEEDS_BROWSER,
  NEEDS_MEDIA_KEYS,
  openTab,
  press,
  seeHeading,
  seeText,
  seeToast,
  seriousViolations,
  setUpApp,
} from './support/index.ts';

const OLDER = 'Older news';

async function chooseInMenu(page: Page, title: string, choice: string) {
  await press(page, `Options for ${title}`);
  await press(page, choice);
}

const edgesOf = async (locator: Locator) => {
  const { y = 0, height = 0 } = (await locator.boundingBox()) ?? {};
  return { top: y, bottom: y + height };
};

describe('listening', NEEDS_BROWSER, () => {
  const app = setUpApp();

  async function open(path: string) {
    const listener = await app.server.signIn({ show: {} });
    await seedEpisode(app.server.context, listener.id, { title: OLDER, scheduledFor: daysAgo(1) });
    const id = await seedSpokenAt(app.server, listener.id, 2, 185);
    const page = await app.open(listener, { path: path.replace(':id', id), prepare: noteSoundStarts });
    const saved = async () => (await listener.api.getPlayback({ params: { id } })).playback;
    return { page, api: listener.api, id, saved };
  }

  test('Next and Previous step through the stories, and the lock screen names each', NEEDS_MEDIA_KEYS, async () => {
    const { page } = await open('/modal/player?id=:id');
    await press(page, 'Play');
    await expectPlayingFrom(page, 0);
    await press(page, 'Next story');
    await expectPlayingFrom(page, 60);
    await page.getByTestId('story').getByText('Bikes go free').waitFor();
    await mediaKeys(app.busAddress).show(/Bikes go free/, new RegExp(TITLE));
    await press(page, 'Pause');
    await press(page, 'Next story');
    await expectPausedAt(page, 90);
    assert.ok(await control(page, 'button', 'Next story').isDisabled());
    await press(page, 'Previous story');
    await expectPausedAt(page, 60);
  });

  test('a row and the mini player show the same progress', async () => {
    const { page } = await open('/library');
    await press(page, `Play ${TITLE}`);
    await press(page, `Pause ${TITLE}`);
    await press(page, 'Forward 30 seconds');
    await eventually(async () => {
      const bars = await control(page, 'progressbar', 'Played so far').all();
      const [row, mini] = await Promise.all(bars.map((bar) => bar.getAttribute('aria-valuenow')));
      assert.ok(row === mini && Number(row) >= 16, `${row} and ${mini}`);
    });
  });

  test('marking played works offline and reaches the server later, and played episodes can be hidden', async () => {
    const { page, saved } = await open('/library');
    await press(page, 'Hide played episodes');
    await page.context().setOffline(true);
    await chooseInMenu(page, TITLE, 'Mark as played');
    await control(page, 'button', `Play ${TITLE}`).waitFor({ state: 'hidden' });
    await chooseInMenu(page, OLDER, 'Mark as played');
    await seeText(page, "You're all caught up");
    await page.context().setOffline(false);
    await eventually(async () => assert.equal((await saved())?.completed, true));

    await press(page, 'Show them');
    await chooseInMenu(page, TITLE, 'Mark as unplayed');
    await eventually(async () => assert.partialDeepStrictEqual(await saved(), { positionSec: 0, completed: false }));
  });

  test('deleting asks first, says so when offline, and stops the episode', async () => {
    const { page, api } = await open('/library');
    await press(page, `Play ${TITLE}`);
    await expectPlayingFrom(page, 0);
    await page.context().setOffline(true);
    await chooseInMenu(page, TITLE, 'Delete episode');
    await answerDialog(page, 'Delete');
    await seeToast(page, "You're offline");
    await page.context().setOffline(false);
    assert.equal((await api.listEpisodes()).length, 2);

    await chooseInMenu(page, TITLE, 'Delete episode');
    await answerDialog(page, 'Delete');
    await seeToast(page, 'Episode deleted');
    assert.deepEqual(
      (await api.listEpisodes()).map(({ title }) => title),
      [OLDER],
    );
    await eventually(async () => assert.ok((await element(page)).paused));
  });

  test('an episode that is deleted on another device stops, and says why', async () => {
    const { page, api, id } = await open('/library');
    await press(page, `Play ${TITLE}`);
    await expectPlayingFrom(page, 0);
    await api.deleteEpisode({ params: { id } });
    await seeToast(page, 'no longer in your Library');
    await eventually(async () => assert.ok((await element(page)).paused));
  });

  test("the Player's tick asks before it removes a download, and a toast there clears the controls", async () => {
    const { page } = await open('/modal/player?id=:id');
    await control(page, 'button', 'Remove download').waitFor();
    await page.context().setOffline(true);
    await press(page, 'Remove download');
    await answerDialog(page, 'Cancel');
    await press(page, 'Remove download');
    await answerDialog(page, 'Remove');
    await press(page, /^(Retry d|D)ownload$/);
    // It slides into place.
    await eventually(async () => {
      const toast = await edgesOf(page.getByRole('alert').filter({ hasText: /offline|failed/ }));
      assert.ok(toast.bottom > 0 && toast.bottom <= (await edgesOf(control(page, 'button', 'Next story'))).top);
    });
  });

  test('with the setting on, the next unplayed episode follows, unless the sleep timer says to stop', async () => {
    const { page } = await open('/settings');
    await press(page, /^Playback/);
    await control(page, 'switch', 'Play the next episode').click();
    assert.deepEqual(await seriousViolations(page), []);
    await press(page, 'Back');
    await openTab(page, 'Library');
    await press(page, new RegExp(`^${TITLE}`));
    async function playTheEnd() {
      await dragSlider(page, 'Position', 0.965);
      await press(page, 'Play');
    }

    await press(page, 'Sleep timer, off');
    await press(page, 'At the end of the episode');
    await control(page, 'button', 'Sleep timer, End').waitFor();
    await playTheEnd();
    await control(page, 'button', 'Sleep timer, off').waitFor();
    await control(page, 'button', 'Play').waitFor();
    await seeHeading(page, TITLE);

    await playTheEnd();
    await seeHeading(page, OLDER);
    await expectPlayingFrom(page, 0);
  });

  test('the sleep timer pauses when its time is up', async () => {
    const { page } = await open('/modal/player?id=:id');
    await press(page, 'Play');
    await press(page, 'Sleep timer, off');
    await press(page, 'In 5 minutes');
    await control(page, 'button', 'Sleep timer, 5 min').waitFor();
    await expectPlayingFrom(page, 0);
    await page.evaluate(() => {
      const { now } = Date;
      Date.now = () => now() + 300_000;
    });
    await control(page, 'button', 'Sleep timer, off').waitFor();
    await eventually(async () => assert.ok((await element(page)).paused));
  });
});
