import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, describe, it } from 'node:test';
import { eq } from 'drizzle-orm';
import type { BrowserContext, Page } from 'playwright-core';
import { sessions } from '../apps/server/src/accounts/tables.ts';
import { latestFeedback } from '../apps/server/src/feedback/queries.ts';
import { sharedItems } from '../apps/server/src/sources/tables.ts';
import { ARTICLE, type Listener, seedEpisode } from '../apps/server/tests/support/index.ts';
import {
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
  signOut,
} from './support/index.ts';

/** A service worker's pages can slip past a route. */
const ROUTED = { serviceWorkers: 'block' } as const;

const sharePath = (url: string) => `/share?url=${encodeURIComponent(url)}`;
const sharedBy = async ({ api }: Listener) => (await api.listSharedItems()).map(({ url }) => url);

/** Answers the app's writes to these addresses with 503, until the returned function is called. */
async function failWrites(page: Page, addresses: RegExp) {
  await page
    .context()
    .route(addresses, (route) =>
      route.request().method() === 'GET' ? route.fallback() : route.fulfill({ status: 503 }),
    );
  return () => page.context().unroute(addresses);
}

describe('what a listener sends', NEEDS_BROWSER, () => {
  const app = setUpApp();
  const newListener = () => app.server.signIn({ show: {} });

  // A share waits only a few seconds for its page, which a slow machine can spend on starting the reader.
  before(async () => {
    const { api } = await newListener();
    const body = { url: app.server.site.articleUrl };
    await eventually(async () => assert.equal((await api.previewSharedItem({ body })).title, ARTICLE.title));
  });

  it('arrives with its address as it was shared', async () => {
    const listener = await newListener();
    const urls = ['/Delhi%20air%20law', '/Apple_Inc.', '/100%25%2Fday'].map((path) =>
      app.server.site.servePage(path, ARTICLE),
    );
    const page = await app.open(listener);
    // The last comes from a bookmark that does not encode.
    for (const path of [...urls.map(sharePath), `/share?url=${urls[0]}`]) {
      await page.goto(`${app.server.url}/app${path}`);
      await press(page, 'Add to next episode');
      await seeToast(page, 'Added to your next episode');
    }
    assert.deepEqual(await sharedBy(listener), urls);
  });

  it('is refused at once, by name, if the page cannot be read', async () => {
    const listener = await newListener();
    const page = await app.open(listener, { path: sharePath(`${app.server.site.url}/news/gone-for-good`) });
    await seeText(page, /can't be added.*404/);
    await press(page, 'Add to next episode');
    await seeToast(page, /news\/gone-for-good was not added/);
    assert.deepEqual(await sharedBy(listener), []);
  });

  it('is sent again after a 503, and stays in view with its reason if it is then refused or set aside', async () => {
    const { site, context } = app.server;
    const listener = await newListener();
    const page = await app.open(listener, { path: sharePath(site.servePage('/brief', ARTICLE)), ...ROUTED });
    const mend = await failWrites(page, /\/shared-items$/);
    await seeText(page, ARTICLE.title);
    await press(page, 'Add to next episode');
    await seeText(page, 'Waiting to be sent');
    site.serve('/brief', (_request, response) => response.writeHead(410).end());
    await mend();
    await seeHeading(page, 'Shared, but set aside');
    await page.reload();
    await seeText(page, 'The site answered 410 Gone.');

    site.servePage('/brief', ARTICLE);
    await press(page, `Try ${ARTICLE.title} again`);
    await eventually(async () => assert.equal((await sharedBy(listener)).length, 1));

    const setAside = { setAsideAt: new Date(), setAsideReason: 'It waited a week without being told.' };
    await context.db.update(sharedItems).set(setAside).where(eq(sharedItems.userId, listener.id));
    await page.reload();
    await seeText(page, setAside.setAsideReason);
    await press(page, `Remove ${ARTICLE.title}`);
    await eventually(async () => assert.deepEqual(await sharedBy(listener), []));
  });

  async function signInAs(page: Page, { sub }: Listener) {
    app.server.apple.browserSub = sub;
    await press(page, 'Sign in with Apple');
    await seeHeading(page, 'Feedback');
  }

  async function signOutFromTabs(page: Page) {
    await openTab(page, 'Settings');
    await press(page, /^Account/);
    await signOut(page);
  }

  const endings = {
    'a sign-out': signOutFromTabs,
    async 'a 401'(page: Page, { id }: Listener) {
      await app.server.context.db.delete(sessions).where(eq(sessions.userId, id));
      await openTab(page, 'Sources');
    },
  };
  for (const [ending, end] of Object.entries(endings)) {
    it(`outlives ${ending} unsent, for its own account only`, async () => {
      const { context, site, signIn } = app.server;
      const [owner, other] = [await newListener(), await newListener()];
      const id = await seedEpisode(context, owner.id);
      const page = await app.open(owner, { path: sharePath(site.articleUrl), ...ROUTED });
      const mend = await failWrites(page, /\/(?:shared-items|playback-state|feedback)$/);
      await press(page, 'Add to next episode');
      await feedbackBox(page).fill('Fewer ferries');
      await press(page, 'Send');
      await press(page, /^Play /);
      await press(page, /^(?:Skip )?forward 30/i);
      await control(page, 'button', /^Pause/)
        .last()
        .click();
      await end(page, owner);
      await control(page, 'button', 'Sign in with Apple').waitFor();
      await mend();

      await signInAs(page, other);
      assert.equal(await feedbackBox(page).inputValue(), '');
      await signOutFromTabs(page);
      const again = await signIn({ sub: owner.sub });
      const savedSec = async () => (await again.api.getEpisode({ params: { id } })).playback?.positionSec ?? 0;
      assert.deepEqual([await sharedBy(again), await savedSec()], [[], 0]);

      await signInAs(page, owner);
      assert.equal(await feedbackBox(page).inputValue(), 'Fewer ferries');
      await eventually(async () => {
        assert.deepEqual(await sharedBy(again), [site.articleUrl]);
        assert.ok((await savedSec()) >= 30);
      });
      assert.deepEqual(await sharedBy(other), []);
    });
  }

  it('is stored once when feedback is sent again after a lost answer', async () => {
    const page = await app.open(await newListener(), ROUTED);
    await page.context().route(/\/feedback$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await feedbackBox(page).fill('Slower, please');
    await press(page, 'Send');
    await seeToast(page, /offline|reach/);
    await page.reload();
    await press(page, 'Send');
    await seeToast(page, 'Thanks for your feedback');
    const stored = await latestFeedback(app.server.context.db, 10);
    assert.equal(stored.filter(({ text }) => text === 'Slower, please').length, 1);
  });

  it("is still there when the first release's storage is opened with no server", async () => {
    const stored = JSON.parse(
      readFileSync(new URL('../apps/mobile/tests/storage-0.1.0.json', import.meta.url), 'utf8'),
    );
    const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
    const page = await app.open(null, {
      ...ROUTED,
      storageState: { cookies: [], origins: [{ origin: app.server.url, localStorage }] },
      prepare: (device: BrowserContext) =>
        device.route(
          ({ pathname }) => !pathname.startsWith('/app'),
          (route) => route.abort(),
        ),
    });
    await seeText(page, 'Shared last');
    await press(page, 'Close');
    await seeText(page, 'Shared while offline');
    assert.equal(await feedbackBox(page).inputValue(), 'More tides, please');
    await openTab(page, 'Library');
    await seeText(page, '3 min left');
    await openTab(page, 'Sources');
    await seeText(page, 'Tide Tables');
  });
});
