import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { ARTICLE } from '../apps/server/tests/support/index.ts';
import {
  answerDialog,
  control,
  NEEDS_BROWSER,
  press,
  seeHeading,
  seeText,
  seeToast,
  setUpApp,
} from './support/index.ts';

const ISSUE = {
  subject: 'Keepers return',
  html: `<p>${ARTICLE.text}</p><p>See <a href="https://quay.example/rock">the rock</a>.</p>`,
};
const RECEIPT = { subject: 'Your receipt from Quay News', text: 'You paid $8 for March.' };

describe('newsletters', NEEDS_BROWSER, () => {
  const app = setUpApp();
  const send = (to: string, message: SendMailOptions) =>
    createTransport({ host: '127.0.0.1', port: app.server.smtpPort }).sendMail({
      from: 'Quay News <desk@quay.example>',
      to,
      ...message,
    });

  async function openWith(...mail: SendMailOptions[]) {
    const listener = await app.server.signIn({ show: {} });
    for (const message of mail) await send(listener.account.emailAlias, message);
    return { ...listener, page: await app.open(listener, { path: '/sources?tab=newsletters' }) };
  }

  it('opens a message with its links, and takes it out of the next show and puts it back', async () => {
    const { page, api } = await openWith(ISSUE);
    await press(page, /^Keepers return.*Waiting.*Quay News/i);
    await seeText(page, 'Two keepers will move into the Gull Rock lighthouse');
    assert.equal(await control(page, 'link', 'the rock').getAttribute('href'), 'https://quay.example/rock');

    await press(page, 'Take out of next show');
    await control(page, 'button', 'Put in next show').waitFor();
    await press(page, 'Back');
    await press(page, /^Keepers return.*You took it out of the show.*Set aside/i);
    await press(page, 'Put in next show');
    await seeText(page, 'It will be told in your next episode');
    assert.equal((await api.listMessages())[0]?.status, 'waiting');
  });

  it('says why a receipt was set aside, and deletes only after asking', async () => {
    const { page, api } = await openWith(RECEIPT);
    await press(page, /^Your receipt.*It looks like a receipt/);
    await press(page, 'Delete message');
    await answerDialog(page, 'Cancel');
    const [message] = await api.listMessages();
    assert.ok(message);
    await press(page, 'Delete message');
    await answerDialog(page, 'Delete');
    await seeHeading(page, 'No mail yet');
    assert.deepEqual(await api.listMessages(), []);

    await page.goto(`${app.server.url}/app/message?id=${message.id}`);
    await seeHeading(page, 'This message is gone');
  });

  it('blocks a sender, clears what was set aside, and unblocks them', async () => {
    const { page, api } = await openWith({ ...ISSUE, subject: 'Wanted', from: 'post@tide.example' }, RECEIPT, ISSUE);
    await press(page, /^Keepers return/);
    await press(page, 'Block sender');
    await answerDialog(page, 'Block');
    await seeText(page, 'Quay News (blocked)');
    await press(page, 'Back');
    await control(page, 'button', /^Keepers return.*You blocked its sender/).waitFor();

    await press(page, 'Delete set-aside');
    await answerDialog(page, 'Delete');
    await control(page, 'button', /^Keepers return/).waitFor({ state: 'hidden' });
    await press(page, 'Unblock Quay News');
    await seeToast(page, 'Quay News is unblocked');
    assert.deepEqual(
      (await api.listMessages()).map(({ subject }) => subject),
      ['Wanted'],
    );
    assert.deepEqual(await api.listBlockedSenders(), []);
  });

  it('changes a leaked alias', async () => {
    const { page, api, account } = await openWith();
    await press(page, 'Change alias');
    await answerDialog(page, 'Change');
    await seeToast(page, 'You have a new alias');
    await seeText(page, (await api.getAccount()).emailAlias);
    await assert.rejects(send(account.emailAlias, ISSUE), { responseCode: 550 });
  });

  it('offline, changes nothing and says so, and a message opens once the connection is back', async () => {
    const { page, api } = await openWith(ISSUE);
    await press(page, /^Keepers return/);
    await seeText(page, 'Two keepers');
    await page.context().setOffline(true);
    await press(page, 'Take out of next show');
    await seeToast(page, "You're offline");
    assert.equal((await api.listMessages())[0]?.status, 'waiting');

    await press(page, 'Back');
    await press(page, /^Keepers return.*Waiting/i);
    await seeHeading(page, "This didn't load");
    await page.context().setOffline(false);
    await seeText(page, 'Two keepers');
  });
});
