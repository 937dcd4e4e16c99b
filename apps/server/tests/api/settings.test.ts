import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ownerLinks } from '../../src/accounts/owner-link.ts';
import { DAY } from '../../src/clock.ts';
import { readConfig } from '../../src/config/config.ts';
import { originForOtherDevices, ownOrigin } from '../../src/http/origin.ts';
import { createClient, startServer, testClock } from '../support/index.ts';

test('a server with an Apple client and no other settings', async (t) => {
  const clock = testClock();
  const server = await startServer({ clock, env: { ALLOW_FREE_PURCHASES: undefined, TRUST_PROXY: undefined } });
  t.after(() => server.stop());

  await t.test("says so when Apple's keys cannot be fetched, and recovers", async () => {
    server.apple.isDown = true;
    await assert.rejects(server.signIn(), { status: 503, code: 'apple_unavailable' });
    server.apple.isDown = false;
    assert.ok(await server.signIn());
  });

  await t.test('refuses purchases, since they charge nothing', async () => {
    assert.equal((await server.api.serverInfo()).purchases, false);
    await assert.rejects(server.signIn({ paid: true }), { status: 409, code: 'purchases_unavailable' });
  });

  await t.test("ignores a client's claim to come through a proxy", async () => {
    const client = createClient(server.url, undefined, { 'x-forwarded-host': 'elsewhere.example' });
    assert.equal((await client.serverInfo()).termsUrl, `${server.url}/terms`);
  });

  await t.test("refuses an owner's link after a day", async () => {
    const code = (await ownerLinks(server.context, server.url)).browser.split('=')[1] ?? '';
    clock.advance(DAY);
    await assert.rejects(server.api.signInWithCode({ body: { code } }), { code: 'invalid_code' });
  });
});

test("half of Apple's key settings stop the start with a message", () => {
  const settings = { APPLE_CLIENT_ID: 'app', APPLE_TEAM_ID: 'team' };
  assert.throws(() => readConfig(settings), /Set all of/);
  const unreadable = { ...settings, APPLE_KEY_ID: 'key', APPLE_PRIVATE_KEY_FILE: import.meta.filename };
  assert.throws(() => readConfig(unreadable), /APPLE_PRIVATE_KEY_FILE must be/);
});

test("an address for another device names this machine's place on the network", () => {
  const adapter = (address: string, internal = false) => [
    { address, internal, family: 'IPv4' as const, netmask: '', mac: '', cidr: null },
  ];
  const adapters = { lo: adapter('127.0.0.1', true), docker0: adapter('172.17.0.1'), wlan0: adapter('192.168.1.20') };
  const forPhone = (environment: Record<string, string>) => {
    const config = readConfig(environment);
    return originForOtherDevices(config, ownOrigin(config, 3000), adapters);
  };
  assert.equal(forPhone({}), 'http://192.168.1.20:3000');
  assert.equal(forPhone({ HOST: '::1' }), 'http://[::1]:3000');
  assert.equal(forPhone({ PUBLIC_URL: 'https://brief.example' }), 'https://brief.example');
});
