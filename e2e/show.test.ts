import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Page } from 'playwright-core';
import { SHOW, testClock } from '../apps/server/tests/support/index.ts';
import {
  answerDialog,
  control,
  dragSlider,
  NEEDS_BROWSER,
  press,
  seeHeading,
  seeText,
  seeToast,
  setUpApp,
} from './support/index.ts';

/** Early on Thursday in UTC, and still Wednesday evening in Los Angeles. */
const NOW = new Date('2030-03-07T03:00:00Z');

const length = (page: Page) => control(page, 'slider', 'Episode length').getAttribute('aria-valuenow');

describe('setting up a show', NEEDS_BROWSER, () => {
  const app = setUpApp({ clock: testClock(NOW) });

  async function openSettings() {
    const listener = await app.server.signIn({ show: {} });
    return { listener, page: await app.open(listener, { path: '/show-settings' }) };
  }

  it('check 1: onboarding saves the show, and Home gives the next delivery on the right day', async () => {
    const timezone = 'America/Los_Angeles';
    const listener = await app.server.signIn({ timezone });
    const page = await app.open(listener, {
      timezoneId: timezone,
      prepare: (device) => device.clock.setSystemTime(NOW),
    });

    await control(page, 'checkbox', 'Tech').click();
    await control(page, 'checkbox', /^World pack/).waitFor({ state: 'detached' });
    await control(page, 'checkbox', 'Tech pack, 2 sources').click();
    await press(page, 'Continue');

    await control(page, 'radio', /^Solo/).click();
    await control(page, 'radio', /^Two hosts/).click();
    await press(page, /Second host$/);
    await control(page, 'radio', /^George/).click();
    await press(page, 'Continue');

    await dragSlider(page, 'Episode length', 0);
    assert.equal(await length(page), '3');
    await dragSlider(page, 'Episode length', 2 / 17);
    await control(page, 'checkbox', 'Friday').click();
    await seeText(page, 'Monday, March 11 at 07:00');
    await control(page, 'checkbox', 'Friday').click();
    await page.getByLabel('Hour').selectOption('21');
    await seeText(page, 'Today, Wednesday at 21:00');
    await page.getByLabel('Hour').selectOption('07');
    await press(page, 'Finish');

    await control(page, 'button', /^07:00 Friday, March 8 /).waitFor();
    await control(page, 'button', 'Generate first episode now').waitFor();
    assert.deepEqual(await listener.api.getShowSettings(), { ...SHOW, cohostVoice: 'bm_george' });
    assert.equal((await listener.api.getAccount()).nextDeliveryAt, '2030-03-08T15:00:00.000Z');
    const titles = (await listener.api.listSources()).map(({ title }) => title);
    assert.deepEqual(titles.sort(), ['Circuit Weekly', 'Harbor Courier']);
  });

  it('check 3: the length slider stops at 10 on the free plan, with a paid hint', async () => {
    const { page } = await openSettings();
    await dragSlider(page, 'Episode length', 1);
    await seeText(page, 'The paid plan goes to 20');
    assert.equal(await length(page), '10');

    await control(page, 'slider', 'Episode length').press('ArrowRight');
    assert.equal(await length(page), '10');
    await control(page, 'slider', 'Episode length').press('ArrowLeft');
    assert.equal(await length(page), '9');
  });

  it('check 4: a fourth weekday is refused on the free plan, with an upgrade prompt', async () => {
    const { page } = await openSettings();
    await control(page, 'checkbox', 'Tuesday').click();
    await seeText(page, 'The paid plan has all 7');
    assert.equal(await control(page, 'checkbox', 'Tuesday').isChecked(), false);
    await press(page, 'Upgrade');
    await control(page, 'button', 'Buy').waitFor();
  });

  it('plays a voice preview, and saves a guest pool only when it has two voices', async () => {
    const { page, listener } = await openSettings();
    await control(page, 'radio', /^Guest/).click();
    await press(page, /Guest pool$/);
    await Promise.all([
      page.waitForResponse((sample) => sample.url().includes('bm_george') && sample.ok()),
      press(page, 'Preview George'),
    ]);
    await press(page, 'Stop George');
    assert.ok(await control(page, 'checkbox', /^Bella/).isDisabled());

    await control(page, 'checkbox', /^Sarah/).click();
    await seeText(page, 'Choose at least two guests');
    await control(page, 'checkbox', /^George/).click();
    await press(page, 'Close');
    await press(page, 'Save');
    await seeHeading(page, 'Next delivery');
    assert.deepEqual((await listener.api.getShowSettings())?.guestPool, ['am_fenrir', 'bm_george']);
  });

  it('keeps unsaved changes while offline, and asks before it drops them', async () => {
    const listener = await app.server.signIn({ show: {} });
    const page = await app.open(listener);
    await press(page, /Show Settings$/);
    await control(page, 'radio', /^Solo/).click();
    await page.context().setOffline(true);
    await press(page, 'Save');
    await seeToast(page, "You're offline");

    await press(page, 'Back');
    await answerDialog(page, 'Keep editing');
    assert.ok(await control(page, 'radio', /^Solo/).isChecked());
    await press(page, 'Back');
    await answerDialog(page, 'Discard');
    await seeHeading(page, 'Next delivery');
    assert.equal((await listener.api.getShowSettings())?.format, 'duo');
  });
});
