// Walks through every screen in both themes. With SCREENSHOT_DIR set, it also keeps a picture of each.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import type { Page } from 'playwright-core';
import { users } from '../apps/server/src/accounts/tables.ts';
import { seedEpisode } from '../apps/server/tests/support/index.ts';
import {
  answerDialog,
  control,
  dragSlider,
  mailCode,
  NEEDS_BROWSER,
  openTab,
  press,
  seeHeading,
  seeText,
  seriousViolations,
  setUpApp,
} from './support/index.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_NAME = 'The Extraordinarily Long-Winded Quarterly Review of Estuary Dredging & Related Matters';

const DEVICES = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  narrow: { colorScheme: 'light', viewport: { width: 320, height: 568 } },
} as const;

describe('every screen', NEEDS_BROWSER, () => {
  const app = setUpApp();

  for (const [device, looks] of Object.entries(DEVICES)) {
    const options = { ...looks, reducedMotion: 'reduce' } as const;
    const problems: string[] = [];

    async function inspect(page: Page, screen: string, showing: string) {
      await seeText(page, showing);
      // A control that was just pressed, or a toast, is half transparent for a moment.
      await page.mouse.move(0, 0);
      await page.waitForTimeout(150);
      if (process.env.SCREENSHOT_DIR)
        await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, `${device}-${screen}.png`) });
      const overflows = await page.evaluate(() => document.documentElement.scrollWidth > window.innerWidth);
      const found = [...(await seriousViolations(page)), ...(overflows ? ['wider than the window'] : [])];
      problems.push(...found.map((problem) => `${screen}: ${problem}`));
    }

    it(`before the first episode has nothing that axe rates serious (${device})`, async () => {
      const page = await app.open(null, options);
      await inspect(page, 'sign-in', 'Sign in with Apple');
      await press(page, 'Sign in with Apple');
      await control(page, 'checkbox', /^World pack/).click();
      await inspect(page, 'onboarding-1', 'Continue');
      await press(page, 'Continue');
      await inspect(page, 'onboarding-2', 'Who tells it?');
      await press(page, /Second host$/);
      await control(page, 'button', 'Preview Bella').hover();
      await inspect(page, 'voices', 'Already the host');
      await press(page, 'Close');
      await press(page, 'Continue');
      await inspect(page, 'onboarding-3', 'When do you listen?');
      await press(page, 'Finish');
      await inspect(page, 'home-new', 'Generate first episode now');
      await openTab(page, 'Library');
      await inspect(page, 'library-empty', 'Your first episode will appear here');
      assert.deepEqual(problems.splice(0), []);
    });

    it(`of a regular listener has nothing that axe rates serious (${device})`, async () => {
      const { context, site } = app.server;
      const listener = await app.server.signIn({ show: {} });
      await listener.api.addSource({ body: { kind: 'pack', packId: 'tech' } });
      await listener.api.addSource({ body: { kind: 'rss', feedUrl: site.serveFeed('/long.xml', LONG_NAME) } });
      const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS);
      await seedEpisode(context, listener.id, { scheduledFor: daysAgo(4), title: LONG_NAME });
      await seedEpisode(context, listener.id, {
        scheduledFor: daysAgo(2),
        status: 'failed',
        failureReason: 'None of your sources answered.',
      });
      const story = { episodeId: await seedEpisode(context, listener.id), note: 0 };
      await listener.api.saveStory({ body: { ...story, startSec: 2 } });
      await listener.api.addChoice({ body: { kind: 'less', story } });
      await context.db.update(users).set({ firstEpisodeAt: daysAgo(4) });
      await mailCode(app.server, listener.account.emailAlias);

      const page = await app.open(listener, { ...options, path: `/share?url=${encodeURIComponent(site.articleUrl)}` });
      await inspect(page, 'share', 'Lighthouse keepers');
      await listener.api.shareItem({ body: { url: site.articleUrl } });
      await press(page, 'Close');
      await inspect(page, 'home', 'Shared for your next episode');
      await press(page, 'View');
      await inspect(page, 'newsletters', '482913');
      await press(page, /^Confirm your subscription/);
      await inspect(page, 'message', 'It asks you to confirm');
      await press(page, 'Back');
      await openTab(page, 'Catalog');
      await inspect(page, 'catalog', 'Field Notes');
      await press(page, /^Field Notes.*Locked$/);
      await inspect(page, 'upgrade', 'Privacy');
      await press(page, 'Close');
      await openTab(page, 'Mine');
      await page.getByLabel('Feed address').fill('not an address');
      await press(page, 'Check feed');
      await inspect(page, 'sources', 'Invalid feed');

      await openTab(page, 'Library');
      await press(page, /^Ferry fares fall.*Ready/i);
      await press(page, 'Play');
      await press(page, 'Pause');
      await inspect(page, 'player', 'Harbor Courier');
      await press(page, 'Options for Ferry fares fall');
      await control(page, 'button', 'Share link').hover();
      await inspect(page, 'story-menu', 'More like this');
      await answerDialog(page, 'Close');
      await openTab(page, 'Transcript');
      await inspect(page, 'transcript', 'Bikes go free.');
      await page.goBack();
      await inspect(page, 'library', 'None of your sources answered.');
      await press(page, 'Search');
      await page.getByLabel('Search notes and transcripts').fill('bikes');
      await inspect(page, 'search', 'go free.');
      await press(page, 'Back');
      await press(page, 'Saved');
      await inspect(page, 'saved', 'Harbor Courier · Saved');
      await press(page, 'Back');

      await openTab(page, 'Settings');
      await inspect(page, 'settings', 'Mon, Wed, Fri');
      await press(page, /^Your choices/);
      await inspect(page, 'choices', 'Less of');
      await press(page, 'Back');
      await press(page, /^Downloads/);
      await seeHeading(page, 'Downloads');
      await inspect(page, 'downloads', 'Wi-Fi');
      await press(page, 'Back');
      await press(page, /^Account/);
      await inspect(page, 'account', 'Free plan');
      await press(page, 'Delete account');
      await inspect(page, 'dialog', 'Delete your account?');
      await answerDialog(page, 'Cancel');
      await press(page, 'Back');
      await press(page, /^Show Settings/);
      await dragSlider(page, 'Episode length', 1);
      await page.context().setOffline(true);
      await press(page, 'Save');
      await page.waitForTimeout(300);
      await inspect(page, 'show-settings', "You're offline");
      assert.deepEqual(problems.splice(0), []);
    });
  }
});
