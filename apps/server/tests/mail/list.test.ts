import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_KEPT_MESSAGES } from '@daybrief/contract';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { DAY, MINUTE, WEEK } from '../../src/clock.ts';
import { tidy } from '../../src/housekeeping/tidy.ts';
import { MAX_WAITING } from '../../src/mail/limits.ts';
import { inboundEmails } from '../../src/mail/tables.ts';
import { ARTICLE, type Listener, startServer, testClock } from '../support/index.ts';

const clock = testClock();
const server = await startServer({ clock });
after(() => server.stop());

const CODE = { subject: 'Hello', text: 'Your code is 482913, confirm' };
const RECEIPT = { subject: 'Your receipt from Quay News', text: 'You paid $8 for March.' };
const issue = (subject: string, from = 'Quay News <desk@quay.example>') => ({ from, subject, text: ARTICLE.text });

/** Returns the listener's newest message. */
async function send({ account, api }: Listener, message: SendMailOptions) {
  clock.advance(MINUTE);
  const post = createTransport({ host: '127.0.0.1', port: server.smtpPort });
  await post.sendMail({ from: 'Quay News <desk@quay.example>', to: account.emailAlias, ...message });
  const [newest] = await api.listMessages();
  assert.ok(newest);
  return newest;
}

async function fill({ id: userId }: Listener, count: number, status: 'waiting' | 'set_aside'): Promise<void> {
  const at = clock.now();
  const junk = { userId, sender: 'Junk', senderAddress: 'win@junk.example', subject: 'Win', bodyText: 'Win big.' };
  await server.context.db
    .insert(inboundEmails)
    .values(Array(count).fill({ ...junk, status, receivedAt: at, statusAt: at }));
}

const statuses = async ({ api }: Listener) =>
  (await api.listMessages()).map(({ subject, status }) => `${subject}: ${status}`);

test('every message is listed, newest first, with what became of it', async () => {
  const listener = await server.signIn();
  const picture = { subject: 'Poster', html: '<img src="https://quay.example/poster.png">' };
  for (const message of [issue('Why your mortgage payment is about to rise'), CODE, RECEIPT, picture])
    await send(listener, message);
  assert.partialDeepStrictEqual(await listener.api.listMessages(), [
    { subject: 'Poster', status: 'set_aside', reason: 'It holds nothing that can be read on air.' },
    {
      subject: RECEIPT.subject,
      status: 'set_aside',
      reason: 'It looks like a receipt, an account notice or an automatic reply.',
    },
    { subject: 'Hello', status: 'code', sender: 'Quay News', senderAddress: 'desk@quay.example' },
    { subject: 'Why your mortgage payment is about to rise', status: 'waiting', reason: null },
  ]);
});

test('two issues that differ only in a link are both kept, and each opens with its own', async () => {
  const listener = await server.signIn();
  for (const href of ['https://quay.example/1', 'https://quay.example/2']) {
    const params = await send(listener, { subject: 'Today', html: `<a href="${href}">Read it online</a>` });
    const opened = await listener.api.getMessage({ params });
    assert.partialDeepStrictEqual(opened, {
      hasText: false,
      paragraphs: [{ spans: [{ text: 'Read it online', href }] }],
    });
    await assert.rejects(listener.api.updateMessage({ params, body: { inNextShow: true } }), {
      code: 'nothing_to_tell',
    });
  }
});

test('a message that waited a week is set aside, stays, and gets a new week when it is put back', async () => {
  const listener = await server.signIn();
  const params = await send(listener, issue('Tides'));
  await send(listener, issue('Winds'));
  for (const wait of [WEEK + MINUTE, 52 * WEEK]) {
    clock.advance(wait);
    await tidy(server.context);
    assert.deepEqual(await statuses(listener), ['Winds: set_aside', 'Tides: set_aside']);
    if (wait < 2 * WEEK)
      assert.match(
        (await listener.api.listNotices()).map(({ message }) => message).join(),
        /^“\w+” was set aside. It waited a week without being told. So did 1 more.$/,
      );
  }
  await listener.api.updateMessage({ params, body: { inNextShow: true } });
  clock.advance(6 * DAY);
  await tidy(server.context);
  assert.deepEqual(await statuses(listener), ['Winds: set_aside', 'Tides: waiting']);
});

test('a flood displaces itself, not the newsletters before or after it', async () => {
  const listener = await server.signIn();
  await send(listener, issue('Before'));
  await fill(listener, MAX_WAITING - 1, 'waiting');
  await send(listener, issue('After'));
  const all = await statuses(listener);
  assert.deepEqual(all.filter((line) => line !== 'Win: waiting').sort(), [
    'After: waiting',
    'Before: waiting',
    'Win: set_aside',
  ]);
});

test('a blocked sender’s mail and codes are set aside in silence, until they are unblocked', async () => {
  const listener = await server.signIn();
  const { api } = listener;
  await send(listener, issue('Wanted', 'post@tide.example'));
  const params = await send(listener, issue('First'));
  assert.equal((await api.blockSender({ params })).isSenderBlocked, true);
  await send(listener, issue('Second', 'Another Name <DESK@quay.example>'));
  await send(listener, CODE);
  assert.deepEqual(await statuses(listener), [
    'Hello: set_aside',
    'Second: set_aside',
    'First: set_aside',
    'Wanted: waiting',
  ]);
  assert.deepEqual([await api.listInboundCodes(), await api.listNotices()], [[], []]);

  const [blocked] = await api.listBlockedSenders();
  await api.unblockSender({ params: blocked });
  await send(listener, issue('Third'));
  await api.deleteSetAsideMessages();
  assert.deepEqual(await statuses(listener), ['Third: waiting', 'Wanted: waiting']);
});

test('a full list asks senders to try later and says so once; it takes codes, and lets old messages give way', async () => {
  const [listener, other] = [await server.signIn(), await server.signIn()];
  await fill(listener, MAX_KEPT_MESSAGES, 'set_aside');
  const to = [listener, other].map(({ account }) => account.emailAlias);
  for (const _try of [1, 2]) await assert.rejects(send(listener, { ...issue('Tides'), to }), { responseCode: 452 });
  assert.deepEqual(await statuses(other), ['Tides: waiting']);
  assert.match(
    (await listener.api.listNotices()).map(({ message }) => message).join(),
    /^Your Newsletters list is full[^Y]*$/,
  );
  assert.equal((await send(listener, CODE)).status, 'code');

  clock.advance(4 * WEEK);
  for (const subject of ['Tides', 'Winds']) assert.equal((await send(listener, issue(subject))).subject, subject);
  assert.equal((await listener.api.listMessages()).length, MAX_KEPT_MESSAGES + 1);
});

test('after a change of alias the old one is refused, and the mail stays', async () => {
  const listener = await server.signIn();
  await send(listener, issue('Tides'));
  const { emailAlias } = await listener.api.changeAlias();
  assert.equal((await listener.api.getAccount()).emailAlias, emailAlias);
  await assert.rejects(send(listener, issue('Junk')), { responseCode: 550 });
  await send(listener, { ...issue('Winds'), to: emailAlias });
  assert.deepEqual(await statuses(listener), ['Winds: waiting', 'Tides: waiting']);
});

test('no listener can read or change another’s mail or blocks', async () => {
  const [owner, { api }] = [await server.signIn(), await server.signIn()];
  const params = await send(owner, RECEIPT);
  await owner.api.blockSender({ params });
  const [blocked] = await owner.api.listBlockedSenders();
  for (const attempt of [
    () => api.getMessage({ params }),
    () => api.updateMessage({ params, body: { inNextShow: true } }),
    () => api.blockSender({ params }),
    () => api.deleteMessage({ params }),
    () => api.unblockSender({ params: blocked }),
  ]) {
    await assert.rejects(attempt, { status: 404 });
  }
  await api.deleteSetAsideMessages();
  assert.deepEqual([await api.listMessages(), await api.listBlockedSenders()], [[], []]);
  assert.deepEqual([await owner.api.listMessages(), await owner.api.listBlockedSenders()], [[params], [blocked]]);
});
