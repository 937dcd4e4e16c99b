import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Page } from 'playwright-core';
import { seedEpisode } from '../apps/server/tests/support/index.ts';
import {
  answerDialog,
  clipboard,
  control,
  dragSlider,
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
  storedAs,
} from './support/index.ts';

const accountKeys = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('account')));

describe('plans and the account', NEEDS_BROWSER, () => {
  const app = setUpApp();

  it('check 9: buying the monthly plan unlocks the catalog, 20 minutes and all seven days', async () => {
    const listener = await app.server.signIn({ show: {} });
    const page = await app.open(listener, { path: '/sources?tab=catalog' });
    await press(page, /^Field Notes.*Locked$/);
    await control(page, 'radio', /Monthly, \$4\.99 per month.* 3 premium-voice and 4 default-voice/).click();
    await seeText(page, 'Renews automatically each month');
    const [terms] = await Promise.all([
      page.context().waitForEvent('page'),
      control(page, 'link', 'Terms').first().click(),
    ]);
    await terms.getByRole('heading', { name: /terms/i }).first().waitFor();
    await terms.close();
    await press(page, 'Buy');
    await press(page, 'Add Field Notes');

    await openTab(page, 'Settings');
    await press(page, /^Show Settings/);
    await dragSlider(page, 'Episode length', 1);
    for (const day of ['Tuesday', 'Thursday', 'Saturday', 'Sunday']) await control(page, 'checkbox', day).click();
    await press(page, 'Save');
    await seeText(page, '20 min · Every day');
    const show = await listener.api.getShowSettings();
    assert.deepEqual([show?.lengthMin, show?.days.length], [20, 7]);
    assert.equal((await listener.api.listEntitlements())[0]?.period, 'monthly');
    assert.equal((await listener.api.listSources())[0]?.title, 'Field Notes');
  });

  it('stays free when a purchase is cancelled or fails, and restores one made elsewhere', async () => {
    const listener = await app.server.signIn({ show: {} });
    const page = await app.open(listener, { path: '/account' });
    await press(page, 'Upgrade');
    for (const outcome of ['cancel', 'fail']) {
      assert.equal(await page.getByRole('alert').count(), 0);
      await page.evaluate(
        ({ name, value }) => localStorage.setItem(name, value),
        storedAs('device', 'purchaseOutcome', outcome),
      );
      await press(page, 'Buy');
    }
    await seeToast(page, 'The purchase failed');
    await press(page, 'Restore');
    await seeToast(page, 'no purchase to restore');

    await listener.api.recordPurchase({ body: { productId: 'daybrief.yearly' } });
    await press(page, 'Restore');
    await seeText(page, 'Renewal date');
    await seeText(page, 'Daybrief Plus Yearly');
  });

  it('check 10: regenerating the feed kills the old address, and the new one lists the episodes', async () => {
    const listener = await app.server.signIn({ show: {} });
    await seedEpisode(app.server.context, listener.id, { title: 'The bridge reopens' });
    const page = await app.open(listener, { path: '/account' });
    await press(page, 'Copy private feed address');
    await seeToast(page, 'Copied');
    const old = await clipboard(page);
    assert.equal((await fetch(old)).status, 200);

    await press(page, 'Regenerate');
    await answerDialog(page, 'Regenerate');
    await seeToast(page, 'new address');
    await press(page, 'Copy private feed address');
    await seeToast(page, 'Copied');
    assert.equal((await fetch(old)).status, 404);
    assert.match(await (await fetch(await clipboard(page))).text(), /The bridge reopens/);
  });

  it("signing out ends the session and wipes the account's data, but keeps the device's theme", async () => {
    const listener = await app.server.signIn({ show: {} });
    await seedEpisode(app.server.context, listener.id);
    const page = await app.open(listener);
    await seeHeading(page, 'Latest episode');
    await feedbackBox(page).fill('A private thought');
    await openTab(page, 'Settings');
    await press(page, /^Theme/);
    await control(page, 'radio', 'Dark').click();
    await press(page, /^Account/);
    assert.notDeepEqual(await accountKeys(page), []);
    await press(page, 'Sign out');
    await seeText(page, 'The feedback that you began on Home will be erased.');
    await answerDialog(page, 'Sign out');

    await control(page, 'button', 'Sign in with Apple').waitFor();
    await assert.rejects(listener.api.getAccount(), { status: 401 });
    const stored = await page.evaluate(() => JSON.stringify(localStorage));
    for (const trace of [listener.token, listener.id, 'A private thought', 'Ferry fares'])
      assert.ok(!stored.includes(trace), trace);
    await eventually(async () => assert.deepEqual(await page.evaluate(() => caches.keys()), ['daybrief-app']));
    await page.reload();
    await page.waitForFunction(() => document.documentElement.style.colorScheme === 'dark');
  });

  it('ends a session that was signed out offline once the connection is back, without keeping its token', async () => {
    const listener = await app.server.signIn({ show: {} });
    const page = await app.open(listener, { path: '/account' });
    await control(page, 'button', 'Sign out').waitFor();
    await page.context().setOffline(true);
    await signOut(page);
    await page.waitForURL(/sign-in/);
    assert.ok(!(await page.evaluate(() => JSON.stringify(localStorage))).includes(listener.token));
    await listener.api.getAccount();

    await page.context().setOffline(false);
    await eventually(() => assert.rejects(listener.api.getAccount(), { status: 401 }));
  });

  it("opens the server's privacy page from Settings, says when it is offline, and has an About page", async () => {
    const page = await app.open(await app.server.signIn({ show: {} }), { path: '/settings' });
    const [privacy] = await Promise.all([page.context().waitForEvent('page'), press(page, /^Privacy/)]);
    await seeHeading(privacy, 'What is kept');
    await privacy.close();
    await page.context().setOffline(true);
    await press(page, /^About, Version \d/);
    await seeText(page, app.server.url);
    await press(page, 'Terms of use');
    await seeToast(page, "You're offline");
  });

  it('deletes the account only after the listener confirms', async () => {
    const listener = await app.server.signIn({ show: {} });
    const page = await app.open(listener, { path: '/account' });
    await press(page, 'Delete account');
    await answerDialog(page, 'Cancel');
    assert.equal((await fetch(listener.account.feedUrl)).status, 200);

    await press(page, 'Delete account');
    await answerDialog(page, 'Delete');
    await control(page, 'button', 'Sign in with Apple').waitFor();
    await seeToast(page, 'Your account is deleted');
    assert.equal((await fetch(listener.account.feedUrl)).status, 404);
    assert.ok(!(await page.evaluate(() => JSON.stringify(localStorage))).includes(listener.id));
  });
});
