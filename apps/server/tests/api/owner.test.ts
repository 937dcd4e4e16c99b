import assert from 'node:assert/strict';
import { mkdir, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { channelFile, readChannelAddress } from '../../src/operator/ask.ts';
import { runCommand, startServeCommand } from '../support/command.ts';
import { createClient, startWorld } from '../support/index.ts';

// The server as its owner first meets it: `daybrief serve`, with no Apple client.
const [dataDir, webAppDir] = [scratchDir(), join(scratchDir(), '.hidden', 'dist')];
const BUNDLE = `_expo/static/js/web/entry-${'0a'.repeat(16)}.js`;
for (const file of ['index.html', 'sw.js', BUNDLE, '../outside.txt']) {
  await mkdir(dirname(join(webAppDir, file)), { recursive: true });
  await writeFile(join(webAppDir, file), `This is ${file}`);
}
const world = await startWorld({
  apple: false,
  env: {
    DATA_DIR: dataDir,
    WEB_APP_DIR: webAppDir,
    ALLOW_FREE_PURCHASES: undefined,
    PUBLIC_URL: 'https://brief.example/',
  },
});
const { environment } = world;
const server = await startServeCommand(environment);
after(() => server.stop().finally(world.close));

const visitor = createClient(server.url);
const BROWSER_LINK = /^https:\/\/brief\.example\/app\/sign-in#code=([\w-]{43})$/m;
const code = await server.printed('stdout', BROWSER_LINK);
const { token, account } = await visitor.signInWithCode({ body: { code, timezone: 'Europe/London' } });
const owner = createClient(server.url, token);

test('the printed link signs in the owner once', async () => {
  assert.equal((await owner.getAccount()).timezone, 'Europe/London');
  assert.match(account.feedUrl, /^https:\/\/brief\.example\/feed\//);
  await assert.rejects(visitor.signInWithCode({ body: { code } }), { status: 401, code: 'invalid_code' });
});

test("the phone's link names the server and reaches the same account", async () => {
  const { searchParams } = new URL(await server.printed('stdout', /^(daybrief:\/\/sign-in\?.*)\n/m));
  assert.equal(searchParams.get('server'), 'https://brief.example');
  const session = await visitor.signInWithCode({ body: { code: searchParams.get('code') ?? '' } });
  assert.equal(session.account.id, account.id);
});

test('daybrief link gets another from the running server', async () => {
  const { stdout } = await runCommand(['link'], environment);
  const session = await visitor.signInWithCode({ body: { code: BROWSER_LINK.exec(stdout)?.[1] ?? '' } });
  assert.equal(session.account.id, account.id);
});

test('without an Apple client there is no other way in, and purchases are accepted', async () => {
  const { appleSignIn, appleWeb, purchases } = await visitor.serverInfo();
  assert.deepEqual([appleSignIn, appleWeb, purchases], [false, null, true]);
  await assert.rejects(visitor.signInWithApple({ body: await world.apple.credentials() }), {
    code: 'apple_not_set_up',
  });
  assert.equal((await owner.recordPurchase({ body: { productId: 'daybrief.yearly' } })).active, true);
});

test('daybrief feedback shows the operator what was sent, with control characters escaped', async () => {
  const text = 'Slower, please \x1b[2J';
  await owner.sendFeedback({ body: { text, viaDictation: true } });
  const { stdout } = await runCommand(['feedback'], environment);
  assert.partialDeepStrictEqual(JSON.parse(stdout), [{ text, viaDictation: true, userId: account.id }]);
  assert.ok(!stdout.includes('\x1b'));
});

test("the operator's channel needs the secret in a file that only the server's user can read", async () => {
  assert.equal((await stat(channelFile(dataDir))).mode & 0o077, 0);
  const { url } = await readChannelAddress(dataDir);
  for (const authorization of ['', `Bearer ${token}`]) {
    assert.equal((await fetch(`${url}/link`, { method: 'POST', headers: { authorization } })).status, 401);
  }
});

test('the web app is served under /app, with its screens falling back to the first page', async () => {
  for (const [path, file, caching] of [
    ['/', 'index.html', 'no-cache'],
    ['/app/modal/player?id=1', 'index.html', 'no-cache'],
    ['/app/sw.js', 'sw.js', 'no-cache'],
    [`/app/${BUNDLE}`, BUNDLE, 'public, max-age=31536000, immutable'],
  ]) {
    const response = await fetch(server.url + path);
    assert.deepEqual([await response.text(), response.headers.get('cache-control')], [`This is ${file}`, caching]);
  }
  for (const path of ['/app/missing.js', '/app/..%2foutside.txt', '/app/%00.js']) {
    assert.equal((await fetch(server.url + path)).status, 404);
  }
});

test('stopping answers a waiting request, and the log never held a code or session', { timeout: 20_000 }, async () => {
  const waiting = owner.listNotices({ query: { waitSec: 25 } });
  await owner.listNotices({ query: { waitSec: 1 } });
  const { exitCode, stderr } = await server.stop();
  assert.deepEqual([await waiting, exitCode], [[], 0]);
  for (const secret of [code, token, 'daybrief://']) assert.ok(!stderr.includes(secret));

  const link = await runCommand(['link'], environment);
  assert.equal(link.exitCode, 1);
  assert.match(link.stderr, /No server is running/);
});
