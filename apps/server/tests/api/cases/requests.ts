import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { API, type Endpoint, type EndpointName, errorSchema } from '@daybrief/contract';
import { createClient, SHOW, type TestServer } from '../../support/index.ts';

const ENDPOINTS = Object.entries(API) as [EndpointName, Endpoint][];

export function requests({ api: visitor, signIn, url }: TestServer): void {
  async function post(path: string, token: string, type: string, body?: string) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const response = await fetch(url + path, { method: 'POST', headers, body });
    return { status: response.status, field: errorSchema.safeParse(await response.json()).data?.field };
  }

  test('every call that is not open needs a live session', async () => {
    const stranger = createClient(url, 'made-up');
    for (const [name, { open }] of ENDPOINTS) {
      if (open) continue;
      for (const client of [visitor, stranger]) {
        const call: (input: object) => Promise<unknown> = client[name];
        await assert.rejects(call({ params: { id: randomUUID() } }), { status: 401 }, name);
      }
    }
  });

  test('the OpenAPI document describes every call of the contract', async () => {
    const { paths } = JSON.parse(await (await fetch(`${url}/openapi.json`)).text());
    for (const [name, { method, path }] of ENDPOINTS) {
      assert.equal(paths[path.replace(':id', '{id}')][method.toLowerCase()].operationId, name);
    }
  });

  test('a bad request gets a 400 that names the field', async () => {
    const { api } = await signIn();
    const calls = {
      lengthMin: () => api.saveShowSettings({ body: { ...SHOW, lengthMin: 2 } }),
      'days.1': () => api.saveShowSettings({ body: { ...SHOW, days: [1, 7] } }),
      cohostVoice: () => api.saveShowSettings({ body: { ...SHOW, cohostVoice: SHOW.hostVoice } }),
      deliveryTime: () => api.saveShowSettings({ body: { ...SHOW, deliveryTime: '24:00' } }),
      timezone: () => api.updateAccount({ body: { timezone: 'Mars/Olympus' } }),
      text: () => api.sendFeedback({ body: { text: 'x'.repeat(2001) } }),
      title: () => api.shareItem({ body: { url, title: 'nul\0' } }),
      id: () => api.getEpisode({ params: { id: '1 or 1=1' } }),
      limit: () => api.listEpisodes({ query: { limit: 1000 } }),
      body: () => api.addSource(),
    };
    for (const [field, call] of Object.entries(calls)) await assert.rejects(call, { status: 400, field });
  });

  test('a body that is broken, oversized or not JSON is refused', async () => {
    const { token } = await signIn();
    assert.deepEqual(await post('/feedback', token, 'application/json', '{"text":'), { status: 400, field: 'body' });
    assert.equal((await post('/feedback', token, 'application/json', `"${'x'.repeat(65_536)}"`)).status, 413);
    assert.equal((await post('/feedback', token, 'application/x-www-form-urlencoded', 'text=hi')).status, 415);
  });

  test('a POST without a body is accepted whatever type it names', async () => {
    const { token } = await signIn();
    for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
      assert.equal((await post('/feed-token/regenerate', token, type)).status, 200);
    }
  });

  test('a rate limit stops one listener and not their neighbour at the same address', async () => {
    const [chatty, neighbour] = [await signIn(), await signIn()];
    const body = { text: 'More science, please.' };
    for (let count = 0; count < 10; count++) await chatty.api.sendFeedback({ body });
    await assert.rejects(chatty.api.sendFeedback({ body }), { status: 429, code: 'rate_limited' });
    assert.ok(await neighbour.api.sendFeedback({ body }));
  });

  test('behind a trusted proxy, sign-ins are limited by the address that it forwards', async () => {
    const guess = (from: string) =>
      createClient(url, undefined, { 'x-forwarded-for': from }).signInWithCode({ body: { code: 'guess' } });
    for (let count = 0; count < 120; count++) await assert.rejects(guess('192.0.2.1'), { status: 401 });
    await assert.rejects(guess('192.0.2.1'), { status: 429 });
    await assert.rejects(guess('192.0.2.2'), { status: 401 });
  });

  test('without PUBLIC_URL, replies use the address by which the client came', async () => {
    const phone = createClient(url, (await signIn()).token, { 'x-forwarded-host': 'den.local:3000' });
    assert.match((await phone.getAccount()).feedUrl, /^http:\/\/den\.local:3000\/feed\//);
  });

  test('of other origins, only a dev server on localhost may call from a browser', async () => {
    const allowed = async (origin: string) => {
      const headers = { origin, 'access-control-request-method': 'PUT' };
      const response = await fetch(`${url}/playback-state`, { method: 'OPTIONS', headers });
      return response.headers.get('access-control-allow-origin');
    };
    assert.equal(await allowed('http://localhost:8081'), 'http://localhost:8081');
    assert.equal(await allowed('http://localhost.example'), null);
  });

  test('health, terms and privacy need no session, and carry safe headers', async () => {
    const { termsUrl, privacyUrl } = await visitor.serverInfo();
    for (const [address, content] of [
      [`${url}/health`, /"ok"/],
      [termsUrl, /<h1>Terms/],
      [privacyUrl, /<h1>Privacy/],
    ] as const) {
      const response = await fetch(address);
      assert.match(await response.text(), content);
      assert.equal(response.headers.get('x-content-type-options'), 'nosniff');
      assert.equal(response.headers.get('referrer-policy'), 'no-referrer');
    }
  });

  test('a web app that is not built gives a page that says how to build it', async () => {
    const response = await fetch(url);
    assert.equal(response.status, 503);
    assert.match(await response.text(), /npm run build:web/);
  });
}
