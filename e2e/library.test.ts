import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eq } from 'drizzle-orm';
import type { BrowserContext, Page } from 'playwright-core';
import { episodes } from '../apps/server/src/episodes/tables.ts';
import { addNotice } from '../apps/server/src/notices/notices.ts';
import { seedEpisode } from '../apps/server/tests/support/index.ts';
import { daysAgo, seedOlder, seedSpokenAt, TITLE } from './playback/episode.ts';
import { element, expectPlayingFrom, firstSpeechAt, noteSoundStarts } from './playback/sound.ts';
import {
  control,
  eventually,
  NEEDS_BROWSER,
  openTab,
  press,
  recordTray,
  seeHeading,
  seeText,
  seeToast,
  seriousViolations,
  setUpApp,
  storedAs,
} from './support/index.ts';

const seeDownloaded = (page: Page) => control(page.getByTestId('library'), 'img', 'Downloaded').waitFor();

async function streamOnly(device: BrowserContext) {
  const settings = { automatic: false, wifiOnly: true, deleteWhenPlayed: false, keep: 20 };
  const stored = storedAs('device', 'downloadSettings', settings);
  await device.addInitScript(
    ({ name, value }) => location.protocol === 'http:' && localStorage.setItem(name, value),
    stored,
  );
  await noteSoundStarts(device);
}

/** Every file that the page has loaded is in the service worker's keeping. */
const waitForOfflineCopy = (page: Page) =>
  eventually(async () => {
    const missing = await page.evaluate(async () => {
      const files = performance.getEntriesByType('resource').map(({ name }) => name);
      const own = files.filter((name) => /\/app\/.*\.(js|ttf)$/.test(name));
      return (await Promise.all(own.map((name) => caches.match(name, { ignoreVary: true })))).filter((copy) => !copy)
        .length;
    });
    assert.equal(missing, 0);
  });

describe('the Library', NEEDS_BROWSER, () => {
  const app = setUpApp();

  test('check 12: offline, the app opens, plays a downloaded episode and blocks edits to Sources', async () => {
    const listener = await app.server.signIn({ show: {} });
    await listener.api.addSource({ body: { kind: 'pack', packId: 'tech' } });
    await seedEpisode(app.server.context, listener.id, { title: 'Older news', scheduledFor: daysAgo(1) });
    const id = await seedSpokenAt(app.server, listener.id, 2);
    const page = await app.open(listener, { path: '/sources', prepare: noteSoundStarts });
    await page.getByRole('switch').first().waitFor();
    await openTab(page, 'Library');
    await seeDownloaded(page);
    await page.waitForFunction(() => window.rntp);
    await waitForOfflineCopy(page);

    await page.context().setOffline(true);
    await page.reload();
    await seeText(page, "You're offline");
    await press(page, 'Play Older news');
    await seeToast(page, "isn't downloaded");
    await press(page, `Play ${TITLE}`);
    await expectPlayingFrom(page, 0);
    assert.ok((await firstSpeechAt(page)) >= 2);

    await openTab(page, 'Sources');
    await page.getByRole('switch').first().click();
    await seeToast(page, /You're offline$/);
    assert.ok(await page.getByRole('switch').first().isChecked());

    await press(control(page, 'region', 'Now playing'), new RegExp(`^${TITLE}`));
    await press(page, /^Bikes go free 1:00/);
    await expectPlayingFrom(page, 60);
    await press(page, 'Pause');
    await page.context().setOffline(false);
    await eventually(async () => {
      const { playback } = await listener.api.getEpisode({ params: { id } });
      assert.ok((playback?.positionSec ?? 0) >= 60);
    });
    assert.ok((await listener.api.listSources()).every(({ enabled }) => enabled));
  });

  test('a failed download keeps the stream and offers a retry; signing out removes the file', async () => {
    const listener = await app.server.signIn({ show: {} });
    const id = await seedSpokenAt(app.server, listener.id, 2);
    const page = await app.open(listener, {
      path: '/library',
      serviceWorkers: 'block',
      async prepare(device) {
        await noteSoundStarts(device);
        await device.route('**/media/**', (route) => {
          const request = route.request();
          const isDownload = request.resourceType() === 'fetch' && request.method() === 'GET';
          return isDownload
            ? route.fulfill({ contentType: 'text/html', body: 'Sign in to this Wi-Fi' })
            : route.continue();
        });
      },
    });
    await control(page, 'button', 'Retry download').waitFor();
    assert.deepEqual(await seriousViolations(page), []);
    await press(page, `Play ${TITLE}`);
    await expectPlayingFrom(page, 0);
    assert.match((await element(page)).currentSrc, /^http/);

    await control(page, 'button', 'Retry download').waitFor();
    await page.context().unrouteAll();
    await press(page, 'Retry download');
    await seeDownloaded(page);

    await listener.api.signOut();
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await page.waitForURL(/sign-in/);
    await eventually(async () => {
      assert.deepEqual(await page.evaluate(() => caches.keys()), []);
      // Only a position that could not be sent waits for the listener's return.
      const stored = await page.evaluate(() =>
        Object.entries(localStorage).filter(([key]) => !key.includes('unsent:')),
      );
      assert.doesNotMatch(JSON.stringify(stored), new RegExp(`${id}|${listener.id}`));
      assert.equal((await element(page)).paused, true);
    });
  });

  test('an episode still plays after the private feed was regenerated elsewhere', async () => {
    const listener = await app.server.signIn({ show: {} });
    await seedSpokenAt(app.server, listener.id, 2);
    const page = await app.open(listener, { path: '/library', prepare: streamOnly });
    await control(page, 'button', `Play ${TITLE}`).waitFor();
    await page.waitForFunction(() => window.rntp);
    await listener.api.regenerateFeedToken();
    await press(page, `Play ${TITLE}`);
    await expectPlayingFrom(page, 0);
  });

  test('a status changes by itself, and a failed episode can be retried', async () => {
    const { context } = app.server;
    const listener = await app.server.signIn({ show: {} });
    await listener.api.addSource({ body: { kind: 'pack', packId: 'tech' } });
    const id = await seedEpisode(context, listener.id, { status: 'rendering' });
    const page = await app.open(listener, { path: '/library' });
    await seeText(page, 'Rendering');
    const failure = { status: 'failed', failureReason: 'No source answered.' } as const;
    await context.db.update(episodes).set(failure).where(eq(episodes.id, id));
    await seeText(page, failure.failureReason);
    await press(page, 'Retry');
    await seeText(page, 'Queued');
  });

  test('a ready notice becomes a notification, and a tap on it opens the episode', async () => {
    const { context } = app.server;
    const listener = await app.server.signIn({ show: {} });
    const tray = recordTray();
    const page = await app.open(listener, { path: '/library', prepare: tray.prepare });
    await seeText(page, 'Your first episode will appear here');
    await page.waitForFunction(() => localStorage.getItem('account\\notices'));
    const episodeId = await seedSpokenAt(app.server, listener.id, 2);
    const notice = { kind: 'episode_ready', message: 'Ready.', createdAt: new Date() } as const;
    await addNotice(context.db, { ...notice, userId: listener.id, episodeId });

    await eventually(async () => assert.deepEqual(tray.texts(), [['Your episode is ready', TITLE]]));
    await tray.tapLatest(page);
    await seeHeading(page, TITLE);
  });

  test("the notification's Play button starts the episode at its saved position", async () => {
    const listener = await app.server.signIn({ show: {} });
    const tray = recordTray();
    const prepare = (device: BrowserContext) => Promise.all([tray.prepare(device), noteSoundStarts(device)]);
    const page = await app.open(listener, { path: '/library', prepare });
    await page.waitForFunction(() => localStorage.getItem('account\\notices'));
    const episodeId = await seedSpokenAt(app.server, listener.id, 2);
    await listener.api.savePlayback({ body: { episodeId, positionSec: 130, completed: false } });
    const notice = { kind: 'episode_ready', message: 'Ready.', createdAt: new Date() } as const;
    await addNotice(app.server.context.db, { ...notice, userId: listener.id, episodeId });

    await eventually(async () => assert.equal(tray.texts().length, 1));
    await tray.tapLatest(page, 'Play');
    await expectPlayingFrom(page, 130);
  });

  test('1,000 episodes page in, few are drawn, and position ticks redraw only the row that plays', async () => {
    const listener = await app.server.signIn({ show: {} });
    await seedSpokenAt(app.server, listener.id, 2);
    await seedOlder(app.server, listener.id, 999);
    const page = await app.open(listener, { path: '/library', prepare: streamOnly });
    const list = page.getByTestId('library');
    await list.hover();
    await eventually(async () => {
      await page.mouse.wheel(0, 100_000);
      assert.ok(await control(page, 'button', 'Play Edition 999').isVisible());
    });
    assert.ok((await list.getByRole('button', { name: /^Play / }).count()) < 60);

    await page.mouse.wheel(0, -1_000_000);
    await press(page, `Play ${TITLE}`);
    await list.getByRole('progressbar', { name: 'Played so far' }).waitFor();
    const changes = await list.evaluate(async (root) => {
      const playing = root.querySelector('[role="progressbar"]')?.closest('[role="button"], button');
      let count = 0;
      const watch = { subtree: true, childList: true, attributes: true, characterData: true };
      new MutationObserver((records) => {
        count += records.filter(({ target }) => !playing?.contains(target)).length;
      }).observe(root, watch);
      const audio = window.rntp.getMediaElement();
      const untilSec = audio.currentTime + 3;
      while (audio.currentTime < untilSec) await new Promise((resolve) => setTimeout(resolve, 100));
      return count;
    });
    assert.equal(changes, 0);
  });
});
