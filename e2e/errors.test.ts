import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { control, NEEDS_BROWSER, openTab, press, seeText, seeToast, setUpApp } from './support/index.ts';

describe('when a call fails', NEEDS_BROWSER, () => {
  const app = setUpApp({ env: { ALLOW_FREE_PURCHASES: 'false' } });

  async function openSources() {
    const listener = await app.server.signIn({ show: {} });
    await listener.api.addSource({ body: { kind: 'catalog', catalogId: 'circuit-weekly' } });
    const page = await app.open(listener, { path: '/sources', serviceWorkers: 'block' });
    const toggle = control(page, 'switch', 'Circuit Weekly');
    await toggle.waitFor();
    return { listener, page, toggle };
  }

  it('a 401 returns to Sign-in', async () => {
    const { listener, page } = await openSources();
    await listener.api.signOut();
    await page.reload();
    await control(page, 'button', 'Sign in with Apple').waitFor();
  });

  it('a 403 for a plan limit opens Upgrade, which says when the server takes no purchases', async () => {
    const { listener, page } = await openSources();
    const feed = (number: number) => app.server.site.serveFeed(`/feed-${number}.xml`, `Feed ${number}`);
    for (let number = 1; number <= 10; number++)
      await listener.api.addSource({ body: { kind: 'rss', feedUrl: feed(number) } });
    await page.getByLabel('Feed address').fill(feed(11));
    await press(page, 'Check feed');
    await seeText(page, 'Purchases are unavailable');
    assert.ok(await control(page, 'button', 'Buy').isDisabled());
    await press(page, 'Close');
    assert.equal(await page.getByLabel('Feed address').inputValue(), feed(11));
  });

  it('a call that is never answered ends in a toast, and the stored list stays', async () => {
    const { page, toggle } = await openSources();
    await page.route(`${app.server.url}/sources`, () => {});
    await page.reload();
    await seeToast(page, 'taking too long');
    assert.ok(await toggle.isChecked());
  });

  it('an unreachable server gives a toast, refuses edits as offline, and can be tried again', async () => {
    const { listener, page, toggle } = await openSources();
    await page.route(/(?<!\/app)\/(sources|catalog)/, (route) => route.abort());
    await toggle.click();
    await seeToast(page, "You're offline");
    assert.ok(await toggle.isChecked());
    assert.equal((await listener.api.listSources())[0]?.enabled, true);

    await openTab(page, 'Catalog');
    await seeToast(page, "Can't reach the server");
    await page.unrouteAll();
    await press(page, 'Try again');
    await control(page, 'button', 'Add Harbor Courier').waitFor();
  });
});
