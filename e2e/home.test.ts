import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Page } from 'playwright-core';
import { latestFeedback } from '../apps/server/src/feedback/queries.ts';
import {
  control,
  eventually,
  feedbackBox,
  NEEDS_BROWSER,
  press,
  seeHeading,
  seeText,
  seeToast,
  setUpApp,
} from './support/index.ts';

/** The browser's own recogniser needs a microphone and a hosted service. */
const RECOGNIZER = `
  window.SpeechRecognition = window.webkitSpeechRecognition = class extends EventTarget {
    start() { window.hear = (type, details) => this.dispatchEvent(Object.assign(new Event(type), details)); }
    stop() { hear('end'); }
    abort() { hear('end'); }
  };
  window.say = (transcript, isFinal) =>
    hear('result', { resultIndex: 0, results: [Object.assign([{ transcript, confidence: 1 }], { isFinal })] });
`;

describe('Home', NEEDS_BROWSER, () => {
  const app = setUpApp();

  async function openHome(permissions = ['microphone', 'notifications']) {
    const listener = await app.server.signIn({ show: {} });
    return app.open(listener, { permissions, prepare: (device) => device.addInitScript(RECOGNIZER) });
  }

  async function send(page: Page) {
    await press(page, 'Send');
    await seeToast(page, 'Thanks for your feedback');
    assert.equal(await feedbackBox(page).inputValue(), '');
    const [stored] = await latestFeedback(app.server.context.db, 1);
    return { text: stored?.text, viaDictation: stored?.viaDictation };
  }

  it('check 11: dictated feedback is stored as dictated, and the box clears', async () => {
    const page = await openHome();
    await feedbackBox(page).fill('One wish:');
    await press(page, 'Dictate');
    await seeText(page, 'Listening…');
    await page.evaluate("say('more sci', false); say('more science please', true); hear('end')");
    assert.deepEqual(await send(page), { text: 'One wish: more science please', viaDictation: true });
  });

  it('hides dictation once it is refused, and keeps up to 2,000 typed characters through a restart', async () => {
    const page = await openHome();
    await press(page, 'Dictate');
    await seeText(page, 'Listening…');
    await page.evaluate("hear('error', { error: 'not-allowed' })");
    await control(page, 'button', 'Dictate').waitFor({ state: 'detached' });

    await feedbackBox(page).fill('   ');
    assert.ok(await control(page, 'button', 'Send').isDisabled());
    await feedbackBox(page).fill('a'.repeat(2100));
    await page.reload();
    await seeText(page, '2,000 / 2,000');
    assert.deepEqual(await send(page), { text: 'a'.repeat(2000), viaDictation: false });
  });

  it('says that delivery still happens when notifications are denied, and offers no denied microphone', async () => {
    const page = await openHome([]);
    await seeText(page, 'Your episodes are still delivered');
    assert.equal(await control(page, 'button', 'Dictate').count(), 0);
  });

  it('queues text that is shared offline, and sends its address once when the connection returns', async () => {
    const listener = await app.server.signIn({ show: {} });
    const { articleUrl } = app.server.site;
    const page = await app.open(listener, { path: `/share?text=${encodeURIComponent(`Read this (${articleUrl}).`)}` });
    await control(page, 'button', 'Add to next episode').waitFor();
    await page.context().setOffline(true);
    await press(page, 'Add to next episode');
    await seeText(page, 'Waiting to be sent');
    assert.deepEqual(await listener.api.listSharedItems(), []);

    await page.context().setOffline(false);
    await page.getByText('Waiting to be sent').waitFor({ state: 'detached' });
    await page.reload();
    await seeHeading(page, 'Shared for your next episode');
    assert.deepEqual(
      (await listener.api.listSharedItems()).map(({ url }) => url),
      [articleUrl],
    );

    await press(page, /^Remove /);
    await eventually(async () => assert.deepEqual(await listener.api.listSharedItems(), []));
  });

  it('holds a share through sign-in', async () => {
    app.server.apple.browserSub = (await app.server.signIn({ show: {} })).sub;
    const page = await app.open(null, { path: `/share?url=${encodeURIComponent(app.server.site.articleUrl)}` });
    await press(page, 'Sign in with Apple');
    await press(page, 'Add to next episode');
    await seeHeading(page, 'Shared for your next episode');
  });
});
