import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { eq } from 'drizzle-orm';
import type { Page } from 'playwright-core';
import { episodes } from '../apps/server/src/episodes/tables.ts';
import { addNotice } from '../apps/server/src/notices/notices.ts';
import { type Listener, SHOW, seedEpisode, testClock } from '../apps/server/tests/support/index.ts';
import {
  answerDialog,
  control,
  eventually,
  NEEDS_BROWSER,
  type OpenOptions,
  openTab,
  press,
  recordTray,
  seeHeading,
  seeText,
  seeToast,
  setUpApp,
  storedAs,
} from './support/index.ts';

const WEDNESDAY = '2030-03-06T09:00:00Z';
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const seeNoText = (page: Page, text: string) => page.getByText(text).waitFor({ state: 'hidden' });

describe('delivery, as the listener sees it', NEEDS_BROWSER, () => {
  const clock = testClock();
  const app = setUpApp({ clock });
  beforeEach(() => clock.set(WEDNESDAY));

  /** On a device whose clock agrees with the server's. */
  const open = (listener: Listener, { prepare, ...options }: OpenOptions = {}) =>
    app.open(listener, {
      serviceWorkers: 'block',
      ...options,
      prepare: (device) => Promise.all([device.clock.setSystemTime(clock.now()), prepare?.(device)]),
    });

  /** Holds the next request to `path`: before the server has it, or after, with its reply on the way. */
  async function hold(page: Page, path: string, which: 'request' | 'reply') {
    const [held, released, passed] = [
      Promise.withResolvers<void>(),
      Promise.withResolvers<void>(),
      Promise.withResolvers<void>(),
    ];
    let isTaken = false;
    await page.route(app.server.url + path, async (route) => {
      if (isTaken || route.request().method() === 'GET') return route.fallback();
      isTaken = true;
      const send = (request = route.request()) =>
        fetch(request.url(), { method: request.method(), headers: request.headers(), body: request.postData() });
      const early = which === 'reply' ? await send() : undefined;
      held.resolve();
      await released.promise;
      const reply = early ?? (await send());
      await route.fulfill({ status: reply.status, json: await reply.json() }).catch(() => {});
      passed.resolve();
    });
    return {
      held: held.promise,
      release() {
        released.resolve();
        return passed.promise;
      },
    };
  }

  it('promises no second episode on one day, and says why', async () => {
    const listener = await app.server.signIn({ show: {} });
    await seedEpisode(app.server.context, listener.id, {
      trigger: 'schedule',
      scheduledFor: new Date('2030-03-06T07:00Z'),
    });
    const page = await open(listener, { path: '/show-settings' });
    await page.getByLabel('Hour').selectOption('18');
    await seeText(page, 'Friday, March 8 at 18:00');
    await seeText(page, 'You get one scheduled episode a day. Wednesday already has one');
    await press(page, 'Save');
    await control(page, 'button', /^18:00 Friday, March 8 /).waitFor();
  });

  it("shows the schedule's own zone on a device elsewhere, and moves it only when told", async () => {
    const listener = await app.server.signIn({ show: {}, timezone: 'America/Los_Angeles' });
    const page = await open(listener, { timezoneId: 'Asia/Tokyo' });
    await control(page, 'button', /^07:00 Today, Wednesday .* Los Angeles time/).click();
    assert.equal((await listener.api.getAccount()).timezone, 'America/Los_Angeles');

    await press(page, 'Use Tokyo time');
    await seeText(page, 'Friday, March 8 at 07:00');
    await page.getByLabel('Time zone').selectOption('Europe/Paris');
    await press(page, 'Save');
    await control(page, 'button', /^07:00 Friday, March 8 .* Paris time/).waitFor();
    assert.equal((await listener.api.getAccount()).nextDeliveryAt, '2030-03-08T06:00:00.000Z');
  });

  it('follows a device that leaves the zone, and not one that moves while another zone is chosen', async () => {
    const listener = await app.server.signIn({ show: {}, timezone: 'America/Los_Angeles' });
    async function travel(from: string, timezoneId: string) {
      const { name, value } = storedAs('account', 'reportedZone', from);
      const prepare: OpenOptions['prepare'] = (device) =>
        device.addInitScript(([key, zone]) => isSecureContext && localStorage.setItem(key, zone), [
          name,
          value,
        ] as const);
      const page = await open(listener, { timezoneId, prepare });
      await page.waitForFunction(([key, zone]) => localStorage.getItem(key)?.includes(zone), [
        name,
        timezoneId,
      ] as const);
      return (await listener.api.getAccount()).timezone;
    }
    assert.equal(await travel('Asia/Tokyo', 'Asia/Seoul'), 'America/Los_Angeles');
    assert.equal(await travel('America/Los_Angeles', 'Asia/Tokyo'), 'Asia/Tokyo');
  });

  it('keeps an edit that is made while Save spins', async () => {
    const listener = await app.server.signIn({ show: {} });
    const page = await open(listener, { path: '/show-settings' });
    const save = await hold(page, '/show-settings', 'reply');
    await control(page, 'radio', /^Solo/).click();
    await press(page, 'Save');
    await save.held;
    await page.getByLabel('Hour').selectOption('08');
    await save.release();
    await seeToast(page, 'Save again');
    await press(page, 'Save');
    await seeHeading(page, 'Next delivery');
    assert.deepEqual(await listener.api.getShowSettings(), { ...SHOW, format: 'solo', deliveryTime: '08:00' });
  });

  for (const which of ['request', 'reply'] as const) {
    it(`undoes a discarded save whose ${which} is slow, and closes no other screen`, async () => {
      const listener = await app.server.signIn({ show: {} });
      const page = await open(listener, { path: '/settings' });
      await press(page, /^Show Settings/);
      const save = await hold(page, '/show-settings', which);
      await control(page, 'radio', /^Solo/).click();
      await press(page, 'Save');
      await save.held;
      await press(page, 'Back');
      const undone = page.waitForResponse((reply) => reply.request().postData()?.includes('undoes') ?? false);
      await answerDialog(page, 'Discard');
      await undone;
      await press(page, /^Account/);
      await save.release();
      await press(page, 'Copy private feed address');
      await seeToast(page, 'Copied');
      assert.deepEqual(await listener.api.getShowSettings(), SHOW);
    });
  }

  it('lifts the limits on a slow purchase whose follow-up fails, and closes no other screen', async () => {
    const listener = await app.server.signIn({ show: {} });
    const page = await open(listener, { path: '/account' });
    await press(page, 'Upgrade');
    const purchase = await hold(page, '/entitlements', 'request');
    await press(page, 'Buy');
    await purchase.held;
    await press(page, 'Close');
    await page.route(`${app.server.url}/account`, (route) => route.abort());
    await purchase.release();
    await seeToast(page, 'Welcome to Daybrief Plus');
    await control(page, 'button', 'Cancel plan').waitFor();
    await seeHeading(page, 'Account');
  });

  it('cancels a plan, says so when it lapses, can still save, and drops the banner on renewing', async () => {
    const listener = await app.server.signIn({ paid: true, show: { lengthMin: 20, days: EVERY_DAY } });
    const before = await open(listener, { path: '/account' });
    await press(before, 'Cancel plan');
    await answerDialog(before, 'Cancel plan');
    await seeText(before, 'Ends on April 6, 2030');
    await before.close();

    clock.set('2030-04-06T10:00:00Z');
    const page = await open(listener);
    await seeText(page, 'Your paid plan has ended');
    await press(page, /10 min · Tue, Thu, Sun/);
    await control(page, 'radio', /^Solo/).click();
    await press(page, 'Save');
    await seeText(page, 'Solo · 10 min');
    await press(page, 'Renew');
    await press(page, 'Buy');
    await seeHeading(page, 'Next delivery');
    await seeNoText(page, 'Your paid plan has ended');
  });

  it('keeps a banner dismissed on every device, also one dismissed offline', async () => {
    const listener = await app.server.signIn({ show: {} });
    const message = 'A shared page could not be read.';
    await addNotice(app.server.context.db, {
      userId: listener.id,
      kind: 'item_dropped',
      message,
      createdAt: clock.now(),
    });
    const [phone, tablet] = [await open(listener), await open(listener)];
    await Promise.all([seeText(phone, message), seeText(tablet, message)]);
    await phone.context().setOffline(true);
    await seeText(phone, "You're offline");
    await press(phone, `Dismiss: ${message}`);
    await phone.context().setOffline(false);
    await eventually(async () => assert.ok((await listener.api.listNotices())[0]?.dismissed));
    await tablet.reload();
    await seeHeading(tablet, 'Next delivery');
    await seeNoText(tablet, message);
  });

  it("shows a late run's progress, and notifies once, when it is ready", async () => {
    const { db } = app.server.context;
    const listener = await app.server.signIn({ show: { deliveryTime: '09:01' } });
    const isRun = eq(episodes.userId, listener.id);
    await db
      .update(episodes)
      .set({ status: 'rendering', progress: { share: 0.4, secondsLeft: 240 } })
      .where(isRun);
    const tray = recordTray();
    const page = await open(listener, {
      serviceWorkers: 'allow',
      prepare: (device) => Promise.all([tray.prepare(device), device.clock.install({ time: clock.now() })]),
    });
    await openTab(page, 'Library');
    await seeText(page, 'About 4 min left');
    assert.equal(await control(page, 'progressbar', 'Made so far').last().getAttribute('aria-valuenow'), '40');

    clock.advance(90_000);
    await page.clock.fastForward(90_000);
    const [{ id: episodeId } = assert.fail()] = await db
      .update(episodes)
      .set({ status: 'ready' })
      .where(isRun)
      .returning();
    await addNotice(db, {
      userId: listener.id,
      kind: 'episode_ready',
      message: 'Ready.',
      episodeId,
      createdAt: clock.now(),
    });
    await eventually(async () => assert.equal(tray.texts().length, 1));
    await page.clock.fastForward(600_000);
    await openTab(page, 'Home');
    assert.deepEqual(tray.texts(), [['Your episode is ready', "Wednesday's Daybrief"]]);
  });
});
