import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { ownerLinks } from '../apps/server/src/accounts/owner-link.ts';
import {
  control,
  NEEDS_BROWSER,
  press,
  seeHeading,
  seeText,
  seeToast,
  seriousViolations,
  setUpApp,
} from './support/index.ts';

describe("signing in through Apple's web flow", NEEDS_BROWSER, () => {
  const app = setUpApp();

  async function signInAs(sub: string | undefined, error?: string) {
    Object.assign(app.server.apple, { browserSub: sub, browserError: error });
    const page = await app.open(null);
    await Promise.all([
      page.waitForEvent('load', { predicate: () => page.url().includes('state=') }),
      press(page, 'Sign in with Apple'),
    ]);
    return page;
  }

  it('takes a new listener to Onboarding', async () => {
    await seeHeading(await signInAs(undefined), 'Step 1 of 3');
  });

  it('takes a returning listener to Home', async () => {
    const { sub } = await app.server.signIn({ show: {} });
    await seeHeading(await signInAs(sub), 'Next delivery');
  });

  it('stays on the screen and says nothing when the listener cancels', async () => {
    const page = await signInAs(undefined, 'user_cancelled_authorize');
    await control(page, 'button', 'Sign in with Apple').waitFor();
    assert.equal(await page.getByRole('alert').count(), 0);
  });

  it('says that it failed when Apple answers with an error', async () => {
    await seeToast(await signInAs(undefined, 'invalid_request'), 'Sign-in failed, try again.');
  });
});

describe("signing in with the owner's link", NEEDS_BROWSER, () => {
  const app = setUpApp({ apple: false });
  const newLink = async () => (await ownerLinks(app.server.context, app.server.url)).browser;

  it('opens the app from the link, once, and leaves no code in the address bar', async () => {
    const path = (await newLink()).replace(`${app.server.url}/app`, '');
    const page = await app.open(null, { path });
    await seeHeading(page, 'Step 1 of 3');
    await page.waitForURL(`${app.server.url}/app/onboarding`);

    const second = await app.open(null, { path });
    await seeToast(second, 'Sign-in failed, try again.');
    await seeText(second, 'has been used or has expired');
  });

  it('warns the owner, before signing out, that coming back needs a new link', async () => {
    const page = await app.open(null, { path: (await newLink()).replace(`${app.server.url}/app`, '') });
    await press(page, 'Sign out');
    await seeText(page, 'you will need a new link');
  });

  it('says how to get a link, and takes a pasted one', async () => {
    const page = await app.open(null);
    await seeText(page, 'daybrief link');
    assert.deepEqual(await seriousViolations(page), []);
    await page.getByLabel('Sign-in link').fill('my password');
    await press(page, 'Sign in');
    await seeText(page, 'That is not a sign-in link');

    await page.getByLabel('Sign-in link').fill(`  ${await newLink()} `);
    await press(page, 'Sign in');
    await seeHeading(page, 'Step 1 of 3');
  });
});
