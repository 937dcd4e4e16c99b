import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { after, test } from 'node:test';
import { MAX_MAIL_BYTES } from '@daybrief/studio/read';
import { eq, sql } from 'drizzle-orm';
import { createTransport, type SendMailOptions } from 'nodemailer';
import getTlsOptions from 'smtp-server/lib/tls-options';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { DAY, MINUTE } from '../../src/clock.ts';
import { type Config, readConfig } from '../../src/config/config.ts';
import { startMailListener } from '../../src/mail/smtp.ts';
import { inboundEmails } from '../../src/mail/tables.ts';
import { noticesAfter } from '../../src/notices/notices.ts';
import { waitingItems } from '../../src/runs/waiting-items.ts';
import { ARTICLE, type Listener, startServer, testClock } from '../support/index.ts';

const clock = testClock();
const server = await startServer({ clock, env: { MAIL_DOMAIN: 'in.daybrief.example' } });
const { db } = server.context;
after(() => server.stop());

const CODE = { subject: 'Hello', text: 'Your code is 482913, confirm' };
const NEWSLETTER = { subject: ARTICLE.title, text: ARTICLE.text };
const FROM = 'Quay News <desk@quay.example>';

function send(to: string | string[], message: SendMailOptions) {
  return createTransport({ host: '127.0.0.1', port: server.smtpPort }).sendMail({ from: FROM, to, ...message });
}

const aliasOf = (listener: Listener) => listener.account.emailAlias;
const waitingFor = (listener: Listener) => waitingItems(db, listener.id);
const noticesFor = async (listener: Listener) => (await noticesAfter(db, listener.id, 0)).map(({ message }) => message);
const listenerWith = (settings: Partial<Config>) =>
  startMailListener({ ...server.context, config: { ...server.context.config, ...settings } });

test('a code is listed with its sender and a notice, for its listener only, and is never an item', async () => {
  const [listener, other] = [await server.signIn(), await server.signIn()];
  await send(aliasOf(listener), CODE);

  const [code] = await listener.api.listInboundCodes();
  assert.deepEqual([code?.code, code?.sender], ['482913', 'Quay News']);
  assert.deepEqual(await noticesFor(listener), ['Your code from Quay News is ready.']);
  assert.deepEqual(await waitingFor(listener), []);
  assert.deepEqual(await other.api.listInboundCodes(), []);
  assert.doesNotMatch(server.logLines.join(), new RegExp(`482913\\b|${aliasOf(listener)}`));
});

test('a confirmation link is shown and not followed', async () => {
  const listener = await server.signIn();
  const link = `${server.site.url}/confirm?id=7`;
  await send(aliasOf(listener), { subject: 'Confirm your subscription', html: `<a href="${link}">Confirm</a> © 2027` });

  const [code] = await listener.api.listInboundCodes();
  assert.deepEqual([code?.code, code?.confirmLink], [null, link]);
  assert.deepEqual(await noticesFor(listener), ['Your confirmation link from Quay News is ready.']);
  assert.deepEqual(await waitingFor(listener), []);
  assert.ok(!server.site.requests.includes('/confirm?id=7'));
});

test('a code is erased after 24 hours, leaving its message, and can then be sent again', async () => {
  const listener = await server.signIn();
  const code = {
    subject: '482913 is your code',
    text: 'Your code is 482 913. Or confirm it at https://quay.example/c/s3cret today.',
  };
  await send(aliasOf(listener), code);
  clock.advance(DAY - MINUTE);
  assert.equal((await listener.api.listInboundCodes()).length, 1);
  clock.advance(MINUTE);
  assert.deepEqual(await listener.api.listInboundCodes(), []);
  assert.partialDeepStrictEqual(await listener.api.listMessages(), [{ subject: '•••• is your code', status: 'code' }]);
  const stored = await db.select().from(inboundEmails).where(eq(inboundEmails.userId, listener.id));
  assert.doesNotMatch(JSON.stringify(stored), /482 ?913|s3cret/);
  await send(aliasOf(listener), code);
  assert.equal((await listener.api.listInboundCodes()).length, 1);
});

test('a newsletter waits for the next episode when only the envelope names the alias, in any case', async () => {
  const listener = await server.signIn();
  const to = aliasOf(listener).toUpperCase().replace('@', '+news@');
  await send('old-inbox@example.org', { ...NEWSLETTER, envelope: { from: 'bounce@quay.example', to } });

  const items = (await waitingFor(listener)).map(({ title, text, sourceTitle }) => ({ title, text, sourceTitle }));
  assert.deepEqual(items, [{ ...ARTICLE, sourceTitle: 'Quay News' }]);
});

test('each of several recipients gets one copy, however often it is sent', async () => {
  const listeners = [await server.signIn(), await server.signIn()];
  const to = [...listeners.map(aliasOf), 'nobody@in.daybrief.example'];
  const sent = await Promise.all([NEWSLETTER, NEWSLETTER, CODE, CODE].map((message) => send(to, message)));

  assert.deepEqual(sent[0]?.rejected, ['nobody@in.daybrief.example']);
  for (const listener of listeners) {
    assert.equal((await waitingFor(listener)).length, 1);
    assert.equal((await noticesFor(listener)).length, 1);
  }
});

test('unknown aliases and deleted accounts are refused', async () => {
  const listener = await server.signIn();
  await assert.rejects(send('nobody@in.daybrief.example', CODE), { responseCode: 550 });
  await assert.rejects(send('postmaster@elsewhere.example', CODE), { responseCode: 550 });
  await listener.api.deleteAccount();
  await assert.rejects(send(aliasOf(listener), CODE), { responseCode: 550 });
});

test('an alias that was handed out under another domain keeps working', async () => {
  const listener = await server.signIn();
  await send(aliasOf(listener).replace(/@.*/, '@old-name.example'), NEWSLETTER);
  assert.equal((await waitingFor(listener)).length, 1);
});

test('a domain may be written as in a DNS record, and one that is no domain stops the start', () => {
  assert.equal(readConfig({ MAIL_DOMAIN: ' In.Example.com. ' }).mailDomain, 'in.example.com');
  assert.equal(readConfig({ PUBLIC_URL: 'https://brief.example./' }).mailDomain, 'brief.example');
  for (const MAIL_DOMAIN of ['me@example.com', 'https://example.com', 'in example.com']) {
    assert.throws(() => readConfig({ MAIL_DOMAIN }), /MAIL_DOMAIN must be a domain/);
  }
});

test('mail for the postmaster is kept for the operator, as it came', async () => {
  for (const to of ['Postmaster', 'postmaster@in.daybrief.example']) {
    await send([], { envelope: { from: 'abuse@quay.example', to }, raw: `not even a message, for ${to}\r\n` });
  }
  const folder = join(server.context.config.dataDir, 'postmaster');
  assert.deepEqual(
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'utf8').trim())
      .sort(),
    ['not even a message, for Postmaster', 'not even a message, for postmaster@in.daybrief.example'],
  );
});

test('oversized or unreadable mail is refused with its cause, which the listener sees too', async () => {
  const listener = await server.signIn();
  const envelope = { from: 'desk@quay.example', to: aliasOf(listener) };
  const oversized = Buffer.alloc(MAX_MAIL_BYTES + 1000, `${'x'.repeat(900)}\r\n`);
  await assert.rejects(send([], { envelope, raw: oversized }), { responseCode: 552, response: /25 MB/ });
  await assert.rejects(send([], { envelope, raw: 'no headers' }), { responseCode: 554, response: /not an e-mail/ });
  const reasons = (await listener.api.listMessages()).map(({ reason }) => reason).sort();
  assert.match(reasons.join('\n'), /^It was sent back.*not an e-mail.*\nIt was sent back.*25 MB\.$/);
  assert.deepEqual(await waitingFor(listener), []);
});

test('when the database fails the sender is asked to try again, and nothing is half stored', async () => {
  const listener = await server.signIn();
  await db.execute(sql`alter table notices rename to notices_away`);
  await assert.rejects(send(aliasOf(listener), CODE), { responseCode: 451 });
  await db.execute(sql`alter table notices_away rename to notices`);
  assert.deepEqual(await listener.api.listInboundCodes(), []);

  await send(aliasOf(listener), CODE);
  assert.equal((await noticesFor(listener)).length, 1);
});

test('a message that is cut off is not stored, and the next one is', async () => {
  const listener = await server.signIn();
  const socket = connect(server.smtpPort, '127.0.0.1');
  const replies = createInterface(socket)[Symbol.asyncIterator]();
  await replies.next();
  for (const command of ['HELO quay.example', 'MAIL FROM:<>', `RCPT TO:<${aliasOf(listener)}>`, 'DATA']) {
    socket.write(`${command}\r\n`);
    assert.match(String((await replies.next()).value), /^[23]5/);
  }
  await once(socket.end('Subject: Half\r\n\r\nThe board voted.\r\n'), 'close');

  await send(aliasOf(listener), NEWSLETTER);
  assert.deepEqual(
    (await waitingFor(listener)).map(({ title }) => title),
    [ARTICLE.title],
  );
});

test('STARTTLS is offered only with the operator’s certificate', async (t) => {
  const { cert, key } = getTlsOptions({});
  const files = { smtpCertFile: join(scratchDir(), 'cert.pem'), smtpKeyFile: join(scratchDir(), 'key.pem') };
  writeFileSync(files.smtpCertFile, String(cert));
  writeFileSync(files.smtpKeyFile, String(key));
  const secured = await listenerWith(files);
  t.after(() => secured.close());

  const listener = await server.signIn();
  const sendSecurely = (port: number) =>
    createTransport({ host: '127.0.0.1', port, requireTLS: true, tls: { rejectUnauthorized: false } }).sendMail({
      from: FROM,
      to: aliasOf(listener),
      ...CODE,
    });
  await assert.rejects(sendSecurely(server.smtpPort), /STARTTLS/);
  await sendSecurely(secured.port);
  assert.equal((await listener.api.listInboundCodes()).length, 1);
});

test('a port that is taken, or half a certificate, stops the start with its cause', async () => {
  await assert.rejects(listenerWith({ smtpPort: server.smtpPort }), /SMTP_PORT \d+ cannot be used \(EADDRINUSE\)/);
  await assert.rejects(listenerWith({ smtpKeyFile: 'key.pem' }), /set together/);
  const noPem = { smtpCertFile: import.meta.filename, smtpKeyFile: import.meta.filename };
  await assert.rejects(listenerWith(noPem), /SMTP_CERT_FILE and SMTP_KEY_FILE cannot be used/);
});
