import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import type { Locator, Page } from 'playwright-core';
import type { Listener } from '../apps/server/tests/support/index.ts';
import { opmlOf } from '../apps/server/tests/support/opml.ts';
import {
  control,
  NEEDS_BROWSER,
  press,
  seeHeading,
  seeText,
  seeToast,
  seriousViolations,
  setUpApp,
  signOut,
} from './support/index.ts';

const titlesOf = async ({ api }: Listener) => (await api.listSources()).map(({ title }) => title);

async function importFile(page: Page, content: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Import OPML')]);
  await chooser.setFiles({ name: 'feeds.opml', mimeType: 'text/x-opml', buffer: Buffer.from(content) });
}

/** Slowly enough for a server on the same machine to have answered the first tap. */
async function doubleTap(page: Page, target: Locator): Promise<void> {
  await target.hover();
  for (const pause of [200, 1000]) {
    await page.mouse.down();
    await page.mouse.up();
    await page.waitForTimeout(pause);
  }
}

describe('moving in', NEEDS_BROWSER, () => {
  const app = setUpApp();

  async function openSources(path = '/sources') {
    const listener = await app.server.signIn({ show: {} });
    return { listener, page: await app.open(listener, { path, serviceWorkers: 'block' }) };
  }

  it('offers the feeds of a pasted site, says which is not in English, and adds the chosen one', async () => {
    const { site } = app.server;
    const french = 'Le conseil du port a décidé lundi de draguer le chenal nord avant la saison du hareng.';
    const feeds = [
      site.serveFeed('/quay/news.xml', 'Quay News'),
      site.serveFeed('/quay/sport.xml', 'Quay Sport'),
      site.serveFeed('/quay/fr.xml', 'Le Quai', [{ title: 'Le chenal sera dragué', text: french }]),
    ];
    const links = feeds.map((href) => `<link rel="alternate" type="application/rss+xml" href="${href}">`);
    const home = site.serve('/quay', (_request, response) => response.end(`<html>${links.join('')}</html>`));
    const { listener, page } = await openSources();
    await page.getByLabel('Feed address').fill(`RSS: [${home}]`);
    await press(page, 'Check feed');
    await seeText(page, 'This site has 3 feeds');
    await seeText(page, 'Not in English');
    await press(page, 'Add Quay Sport');
    await control(page, 'switch', 'Quay Sport').waitFor();
    assert.deepEqual(await seriousViolations(page), []);
    assert.deepEqual(await titlesOf(listener), ['Quay Sport']);
  });

  it('keeps what a double tap added, in the catalog and among the packs', async () => {
    const { listener, page } = await openSources('/sources?tab=catalog');
    await doubleTap(page, control(page, 'button', 'Add Harbor Courier'));
    assert.deepEqual(await titlesOf(listener), ['Harbor Courier']);

    const newcomer = await app.server.signIn();
    const onboarding = await app.open(newcomer);
    await doubleTap(onboarding, control(onboarding, 'checkbox', /^World pack/));
    assert.deepEqual(await titlesOf(newcomer), ['Harbor Courier']);
  });

  it('imports 500 entries with a line for each, goes on after a failure and after an upgrade, and exports', async () => {
    const { site } = app.server;
    const feed = site.serveFeed('/many.xml', 'Many');
    const many = Array.from({ length: 499 }, (_, index) => `${feed}?n=${index}&padding=${'x'.repeat(120)}`);
    const { listener, page } = await openSources();
    await page.context().route(/\/sources\/import$/, (route) => route.fulfill({ status: 503 }), { times: 1 });
    await importFile(page, opmlOf([`${site.url}/gone.xml`, ...many]));
    await seeText(page, 'The import stopped');
    await press(page, 'Continue');
    await seeHeading(page, 'Added 10 of 500 feeds');
    await seeText(page, 'The site answered 404 Not Found.');
    await seeText(page, '489 did not fit');
    assert.deepEqual(await seriousViolations(page), []);

    await press(page, 'See the paid plan');
    await press(page, 'Buy');
    await press(page, 'Try the rest again');
    await seeHeading(page, 'Added 50 of 500 feeds');
    await page.getByText('The site answered 404 Not Found.').hover();
    while (!(await page.getByText('Feed 500').isVisible())) await page.mouse.wheel(0, 5000);
    await press(page, 'Done');
    await seeText(page, '50 of 50 pasted feeds');

    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export OPML')]);
    const file = Buffer.from(await text(await download.createReadStream())).toString('base64');
    const exported = await listener.api.readOpml({ body: { file } });
    assert.deepEqual(exported.map(({ feedUrl }) => feedUrl).sort(), many.slice(0, 50).sort());
  });

  it('says why a file cannot be imported, and that it is offline', async () => {
    const { listener, page } = await openSources();
    await listener.api.addSource({ body: { kind: 'pack', packId: 'world' } });
    await page.reload();
    await importFile(page, 'name,address');
    await seeToast(page, 'not a list of feeds');
    await importFile(page, ' '.repeat(3_000_000));
    await seeToast(page, 'larger than 2 MB');

    await page.context().setOffline(true);
    await seeText(page, "You're offline");
    for (const attempt of [() => importFile(page, opmlOf([])), () => press(page, 'Export OPML')]) {
      await page.getByRole('alert').waitFor({ state: 'detached' });
      await attempt();
      await seeToast(page, "You're offline");
    }
  });

  it('imports during onboarding, which resumes at its step with its choices, and can be left', async () => {
    const listener = await app.server.signIn();
    const page = await app.open(listener);
    await importFile(page, opmlOf([app.server.site.serveFeed('/first.xml', 'First Light')]));
    await seeHeading(page, 'Added 1 of 1 feed');
    await press(page, 'Done');
    await press(page, 'Continue');
    await control(page, 'radio', /^Solo/).click();
    await page.reload();
    await seeHeading(page, 'Step 2 of 3');
    assert.ok(await control(page, 'radio', /^Solo/).isChecked());

    await signOut(page);
    await press(page, 'Sign in with Apple');
    await seeHeading(page, 'Step 1 of 3');
  });
});
