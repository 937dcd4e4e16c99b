import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Page } from 'playwright-core';
import { MORNING } from '../apps/server/tests/steering/morning.ts';
import { ARTICLE, type Listener, seedEpisode } from '../apps/server/tests/support/index.ts';
import { daysAgo, seedOlder } from './playback/episode.ts';
import {
  answerDialog,
  clipboard,
  control,
  eventually,
  feedbackBox,
  NEEDS_BROWSER,
  openTab,
  press,
  seeHeading,
  seeText,
  seeToast,
  setUpApp,
} from './support/index.ts';

const FIRES = 'Wildfires close the coast road';

const standing = async ({ api }: Listener) =>
  (await api.listChoices()).map(({ kind, subject }) => `${kind} ${subject}`).sort();

async function fromMenu(page: Page, ...rows: string[]): Promise<void> {
  await press(page, `Options for ${FIRES}`);
  for (const row of rows) await answerDialog(page, row);
}

/** Pauses the Player, and checks that playback began at this second. */
async function assertPlayingFrom(page: Page, { api }: Listener, id: string, startSec: number): Promise<void> {
  await press(page, 'Pause');
  await eventually(async () => {
    const positionSec = (await api.getEpisode({ params: { id } })).playback?.positionSec ?? -1;
    assert.ok(positionSec >= startSec && positionSec < startSec + 10, `${positionSec} s`);
  });
}

describe('steering', NEEDS_BROWSER, () => {
  const app = setUpApp({ jobs: true, env: { PREPARE_HOURS: '0' } });

  /** No delivery falls due while a test runs. */
  const signIn = () => app.server.signIn({ show: { days: [(new Date().getUTCDay() + 3) % 7] } });

  async function openPlayer() {
    const listener = await signIn();
    const id = await seedEpisode(app.server.context, listener.id, { durationSec: 60, script: MORNING });
    const page = await app.open(listener, { path: '/library' });
    await press(page, /^Ferry fares fall.*Ready/i);
    return { listener, id, page };
  }

  it('offers the mutes that feedback asks for, and makes only those that are tapped', async () => {
    const listener = await signIn();
    const page = await app.open(listener);
    await feedbackBox(page).fill('No more Iran, Epstein or Trump');
    await press(page, 'Send');
    await control(page, 'button', 'Mute Epstein').waitFor();
    assert.deepEqual(await standing(listener), []);

    await press(page, 'Mute Iran');
    await press(page, 'Mute Trump');
    await seeToast(page, 'Muted Trump');
    await press(page, 'No thanks');
    await control(page, 'button', 'Mute Epstein').waitFor({ state: 'detached' });
    assert.deepEqual(await standing(listener), ['mute Iran', 'mute Trump']);
  });

  it("steers from a story's menu, and adds and undoes choices on one screen", async () => {
    const { listener, page } = await openPlayer();
    await fromMenu(page, 'More like this');
    await seeToast(page, 'more like this');
    await fromMenu(page, 'Less like this');
    await seeToast(page, 'less like this');
    await fromMenu(page, 'Mute…', 'Mute Wildfires');
    await seeToast(page, 'Muted Wildfires');
    assert.deepEqual(await standing(listener), [`less ${FIRES}`, 'mute Wildfires']);

    await fromMenu(page, 'Mute…', 'Type a word to mute');
    await control(page, 'radio', 'More').click();
    await page.getByLabel('Word, name or subject').fill('cricket, space');
    await press(page, 'Add');
    await press(page, 'Undo space');
    await press(page, `Undo ${FIRES}`);
    await eventually(async () => assert.deepEqual(await standing(listener), ['more cricket', 'mute Wildfires']));

    await page.context().setOffline(true);
    await press(page, 'Undo cricket');
    await seeToast(page, "You're offline");
    await seeText(page, 'cricket');
  });

  it('marks a source as a favourite', async () => {
    const listener = await signIn();
    await listener.api.addSource({ body: { kind: 'catalog', catalogId: 'harbor-courier' } });
    const page = await app.open(listener, { path: '/sources' });
    await control(page, 'checkbox', 'Favourite Harbor Courier').click();
    await page.getByRole('checkbox', { name: 'Favourite Harbor Courier', checked: true }).waitFor();
    await openTab(page, 'Settings');
    await press(page, /^Your choices/);
    await seeHeading(page, 'Favourite sources');
    assert.deepEqual(await standing(listener), ['favourite Harbor Courier']);
  });

  it('saves a story, shares its link, and plays it from the list, which also opens offline', async () => {
    const { listener, id, page } = await openPlayer();
    await fromMenu(page, 'Share link');
    await seeToast(page, 'Copied');
    assert.equal(await clipboard(page), 'https://courier.example/fires');
    await fromMenu(page, 'Save for later');
    await seeToast(page, 'Saved');
    await press(page, 'Back');
    await press(page, 'Saved');
    await press(page, `Play ${FIRES}`);
    await assertPlayingFrom(page, listener, id, 10);

    await page.goBack();
    await press(page, 'Back');
    await page.context().setOffline(true);
    await press(page, 'Saved');
    await control(page, 'button', `Share ${FIRES}`).waitFor();
    await page.context().setOffline(false);
    await eventually(async () => {
      await press(page, `Remove ${FIRES}`);
      assert.deepEqual(await listener.api.listSavedStories(), []);
    });
    await seeText(page, 'No saved stories');
  });

  it('plays a search hit from its line, in an episode that the Library had not listed yet', async () => {
    const listener = await signIn();
    await seedOlder(app.server, listener.id, 300);
    const old = { durationSec: 60, script: MORNING, scheduledFor: daysAgo(400) };
    const id = await seedEpisode(app.server.context, listener.id, old);
    const page = await app.open(listener, { path: '/library' });
    await press(page, 'Search');
    const field = page.getByLabel('Search notes and transcripts');
    await field.fill('zebra');
    await seeText(page, 'Nothing found');
    await field.fill('sao tome');
    await press(page, /Dr\. O’Brien leads the work/);
    await assertPlayingFrom(page, listener, id, 34);

    await page.goBack();
    await page.context().setOffline(true);
    await field.fill('helicopter');
    await seeText(page, 'Search needs a connection');
    await page.context().setOffline(false);
    await seeText(page, 'lifted out by');
  });

  it('reads a shared article in full, as its own item with notes and a transcript', async () => {
    const listener = await signIn();
    await listener.api.shareItem({ body: { url: app.server.site.articleUrl, title: ARTICLE.title } });
    const page = await app.open(listener);
    await press(page, `Read in full: ${ARTICLE.title}`);
    await seeText(page, 'for up to 10 minutes');
    await answerDialog(page, 'Read it in full');
    await seeToast(page, 'in your Library');
    await openTab(page, 'Library');
    await control(page, 'button', new RegExp(`^${ARTICLE.title}.*Ready`, 'i'))
      .last()
      .click({ timeout: 300_000 });
    await control(page, 'button', `Options for ${ARTICLE.title}`).waitFor();
    await openTab(page, 'Transcript');
    for (const paragraph of ARTICLE.text.split('\n\n')) await seeText(page, paragraph);
    assert.deepEqual(await listener.api.listSharedItems(), []);
  });
});
