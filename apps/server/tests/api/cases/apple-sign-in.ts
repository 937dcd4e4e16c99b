import assert from 'node:assert/strict';
import { generateKeyPairSync, hash } from 'node:crypto';
import { test } from 'node:test';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { MINUTE } from '../../../src/clock.ts';
import type { TestClock, TestServer } from '../../support/index.ts';

const REFUSED = { status: 401, code: 'sign_in_failed' };

export function appleSignIn({ api, apple, signIn }: TestServer, clock: TestClock): void {
  test('a first sign-in makes a free account, and the next finds it again', async () => {
    const first = await signIn({ timezone: 'Asia/Kathmandu' });
    const { plan, onboarded, timezone, email, emailAlias } = first.account;
    assert.deepEqual([plan, onboarded, timezone, email], ['free', false, 'Asia/Kathmandu', `${first.sub}@example.com`]);
    assert.match(emailAlias, /^[a-z\d]{16}@/);

    const second = await signIn({ sub: first.sub });
    assert.equal(second.id, first.id);
    assert.notEqual(second.token, first.token);
  });

  test('a later sign-in keeps the address Apple gave once and the zone of an existing show', async () => {
    const { sub } = await signIn({ timezone: 'Europe/London', show: {} });
    const credentials = await apple.credentials(sub, { email: undefined });
    const { account } = await api.signInWithApple({ body: { ...credentials, timezone: 'Asia/Tokyo' } });
    assert.deepEqual([account.email, account.timezone], [`${sub}@example.com`, 'Europe/London']);
  });

  for (const [fault, claims] of Object.entries({
    'another issuer': { iss: 'https://issuer.example' },
    "another app's audience": { aud: 'com.example.other' },
    'no expiry': { exp: undefined },
    'no nonce': { nonce: undefined },
    'another nonce': { nonce: hash('sha256', 'other') },
    'no subject': { sub: undefined },
  })) {
    test(`a token with ${fault} is refused`, async () => {
      await assert.rejects(api.signInWithApple({ body: await apple.credentials(undefined, claims) }), REFUSED);
    });
  }

  test('a token that Apple did not sign is refused', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const body = await apple.credentials(undefined, {}, privateKey);
    const unsigned = new UnsecuredJWT(decodeJwt(body.identityToken)).encode();
    for (const identityToken of [body.identityToken, unsigned, 'nonsense']) {
      await assert.rejects(api.signInWithApple({ body: { ...body, identityToken } }), REFUSED);
    }
  });

  test('an expired token is refused', async () => {
    const body = await apple.credentials();
    clock.advance(11 * MINUTE);
    await assert.rejects(api.signInWithApple({ body }), REFUSED);
  });

  test('a token alone, with the hashed nonce that it shows, is refused', async () => {
    const body = await apple.credentials();
    await assert.rejects(api.signInWithApple({ body: { ...body, nonce: hash('sha256', body.nonce) } }), REFUSED);
  });

  test('a token signs in once, also when it is sent several times at once', async () => {
    const body = await apple.credentials();
    const tries = await Promise.allSettled([1, 2, 3, 4].map(() => api.signInWithApple({ body })));
    assert.equal(tries.filter(({ status }) => status === 'fulfilled').length, 1);
    clock.advance(10 * MINUTE + 20_000);
    await assert.rejects(api.signInWithApple({ body }), REFUSED);
  });

  test('an authorization code that Apple refuses does not stop the sign-in', async () => {
    const body = { ...(await apple.credentials()), authorizationCode: 'stale' };
    assert.ok((await api.signInWithApple({ body })).token);
  });

  test('signing out ends that session and no other', async () => {
    const phone = await signIn();
    const tablet = await signIn({ sub: phone.sub });
    await phone.api.signOut();
    await assert.rejects(phone.api.getAccount(), { status: 401 });
    assert.equal((await tablet.api.getAccount()).id, phone.id);
  });

  test("deleting an account revokes Apple's token, and the same person then starts afresh", async () => {
    const listener = await signIn({ show: {} });
    await listener.api.deleteAccount();
    assert.ok(apple.revoked.includes(listener.sub));
    const { account } = await signIn({ sub: listener.sub });
    assert.notEqual(account.id, listener.id);
    assert.equal(account.onboarded, false);
  });

  test('an account is deleted even while Apple is down', async (t) => {
    const listener = await signIn();
    apple.isDown = true;
    t.after(() => Object.assign(apple, { isDown: false }));
    await listener.api.deleteAccount();
    await assert.rejects(listener.api.getAccount(), { status: 401 });
  });
}
