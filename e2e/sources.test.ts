import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  answerDialog,
  clipboard,
  control,
  eventually,
  mailCode,
  NEEDS_BROWSER,
  openTab,
  press,
  recordTray,
  seeText,
  seeToast,
  setUpApp,
} from './support/index.ts';

describe('sources', NEEDS_BROWSER, () => {
  const app = setUpApp();

  async function openSources(path = '/sources') {
    const listener = await app.server.signIn({ show: {} });
    return { listener, page: await app.open(listener, { path }) };
  }

  it('check 5: an invalid feed is named as such, and nothing is added', async () => {
    const { listener, page } = await openSources();
    for (const address of [`${app.server.site.url}/missing.xml`, 'not an address']) {
      await page.getByLabel('Feed address').fill(address);
      assert.equal(await page.getByText('Invalid feed').count(), 0);
      await press(page, 'Check feed');
      await seeText(page, 'Invalid feed');
    }
    assert.equal(await control(page, 'button', 'Add').count(), 0);
    assert.deepEqual(await listener.api.listSources(), []);
  });

  it('previews a pasted feed, adds it once, switches it off and deletes it', async () => {
    const { listener, page } = await openSources();
    const address = app.server.site.serveFeed('/tides.xml', 'Tide Tables');
    await page.getByLabel('Feed address').fill(` ${address} `);
    await page.keyboard.press('Enter');
    await seeText(page, 'Tide Tables');
    assert.deepEqual(await listener.api.listSources(), []);
    await press(page, 'Add');
    await seeText(page, '1 of 10 pasted feeds');

    await page.getByLabel('Feed address').fill(address);
    await press(page, 'Check feed');
    await seeText(page, /already/);

    await control(page, 'switch', 'Tide Tables').click();
    await eventually(async () => assert.equal((await listener.api.listSources())[0]?.enabled, false));
    await press(page, 'Delete Tide Tables');
    await answerDialog(page, 'Delete');
    await seeText(page, 'No sources yet');
    assert.deepEqual(await listener.api.listSources(), []);
  });

  it('finds a catalog source by a mistyped topic and adds it', async () => {
    const { page } = await openSources('/sources?tab=catalog');
    await control(page, 'button', 'Add Circuit Weekly').waitFor();
    await page.getByLabel('Search the catalog').fill('worls');
    await control(page, 'button', 'Add Circuit Weekly').waitFor({ state: 'detached' });
    await press(page, 'Add Harbor Courier');
    await control(page, 'button', 'Remove Harbor Courier').waitFor();
    await openTab(page, 'Mine');
    assert.ok(await control(page, 'switch', 'Harbor Courier').isChecked());
  });

  it('check 7: a mailed code raises a notification and a banner, and appears in Sources', async () => {
    const listener = await app.server.signIn({ show: {} });
    const tray = recordTray();
    const page = await app.open(listener, { prepare: tray.prepare });
    await page.waitForFunction(() => localStorage.getItem('account\\notices')?.includes('"lastId":0'));
    await mailCode(app.server, listener.account.emailAlias);

    await seeText(page, 'Verification code received');
    await eventually(async () => assert.match(tray.texts().join('\n'), /Your code from Tide Tables is ready\./));
    await press(page, 'View');
    await press(page, 'Copy code from Tide Tables');
    await seeToast(page, 'Copied');
    assert.equal(await clipboard(page), '482913');
    await press(page, 'Copy email alias');
    await eventually(async () => assert.equal(await clipboard(page), listener.account.emailAlias));
  });
});
