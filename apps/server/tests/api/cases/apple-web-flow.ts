import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE } from '../../../src/clock.ts';
import { createClient, type TestClock, type TestServer } from '../../support/index.ts';

export function appleWebFlow({ api, apple, url }: TestServer, clock: TestClock): void {
  async function authorize(state: string) {
    const { appleWeb } = await api.serverInfo();
    assert.ok(appleWeb);
    const nonce = randomUUID();
    const query = { client_id: appleWeb.clientId, redirect_uri: appleWeb.redirectUri, nonce: hash('sha256', nonce) };
    return { nonce, form: await apple.callbackForm(new URLSearchParams({ ...query, state })) };
  }
  const post = (form: Record<string, string>) =>
    fetch(`${url}/auth/apple/callback`, { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' });
  const destinationOf = async (form: Record<string, string>) => (await post(form)).headers.get('location') ?? '';
  const codeFor = async (form: Record<string, string>) =>
    new URL(await destinationOf(form)).searchParams.get('code') ?? '';

  test('the state chooses between the app and the web app, and nothing else', async () => {
    const toApp = await destinationOf((await authorize('app.1')).form);
    assert.match(toApp, /^daybrief:\/\/sign-in\?code=[\w-]{43}&state=app\.1$/);
    const toWeb = await destinationOf((await authorize('web.1')).form);
    assert.ok(toWeb.startsWith(`${url}/app/sign-in?code=`));

    for (const state of ['', 'https://elsewhere.example', 'web.x&code=1', 'app.\r\nx: y']) {
      const response = await post((await authorize(state)).form);
      assert.deepEqual([response.status, response.headers.get('location')], [400, null]);
    }
  });

  test('the code works once, and only with the nonce of the device that began', async () => {
    const { form, nonce } = await authorize('app.1');
    const code = await codeFor(form);
    await assert.rejects(api.signInWithCode({ body: { code } }), { status: 401 });
    await assert.rejects(api.signInWithCode({ body: { code, nonce: hash('sha256', nonce) } }), { status: 401 });

    const { token, account } = await api.signInWithCode({ body: { code, nonce, timezone: 'America/Santiago' } });
    assert.equal(account.timezone, 'America/Santiago');
    await assert.rejects(api.signInWithCode({ body: { code, nonce } }), { status: 401 });

    await createClient(url, token).deleteAccount();
    assert.equal(`${apple.revoked.at(-1)}@example.com`, account.email);
  });

  test('the code expires after five minutes', async () => {
    const { form, nonce } = await authorize('web.1');
    const code = await codeFor(form);
    clock.advance(5 * MINUTE);
    await assert.rejects(api.signInWithCode({ body: { code, nonce } }), { code: 'invalid_code' });
  });

  test('a cancelled, broken or repeated post goes back to the app without a code', async () => {
    const { form } = await authorize('app.1');
    await post(form);
    const cancelled = await destinationOf({ state: 'app.1', error: 'user_cancelled_authorize' });
    assert.equal(cancelled, 'daybrief://sign-in?error=cancelled&state=app.1');
    for (const failing of [form, { ...form, id_token: 'nonsense' }]) {
      assert.equal(await destinationOf(failing), 'daybrief://sign-in?error=failed&state=app.1');
    }
  });
}
