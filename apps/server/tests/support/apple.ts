import { generateKeyPairSync, hash, type KeyObject, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { escapeUTF8 as escapeHtml } from 'entities';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { listen } from '../../../../packages/studio/tests/support/site.ts';
import { type Clock, systemClock } from '../../src/clock.ts';

const BUNDLE_ID = 'test.daybrief.app';
const SERVICES_ID = 'test.daybrief.web';
const TEAM_ID = 'TEAM123456';

export type AppleStandIn = Awaited<ReturnType<typeof startApple>>;

/** Stands in for appleid.apple.com, as its documentation describes it: keys, authorize, token and revoke. */
export async function startApple(clock: Clock = systemClock) {
  const appleKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const developerKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const keyFile = join(scratchDir(), 'AuthKey.p8');
  writeFileSync(keyFile, developerKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));

  const codes = new Map<string, { sub: string; clientId: string; redirectUri: string | null }>();
  const refreshTokens = new Map<string, { sub: string; clientId: string }>();
  const state = {
    /** Whose tokens were revoked. */
    revoked: [] as string[],
    isDown: false,
    /** Who the authorize page signs in: a new person each time, unless this is set. */
    browserSub: undefined as string | undefined,
    /** Makes the authorize page answer with an error, such as `user_cancelled_authorize`. */
    browserError: undefined as string | undefined,
  };

  function identityToken(claims: JWTPayload, key: KeyObject = appleKey.privateKey): Promise<string> {
    const iat = Math.floor(clock.now().getTime() / 1000);
    return new SignJWT({ iss: server.url, aud: BUNDLE_ID, iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'current' })
      .sign(key);
  }

  function authorizationCode(sub: string, clientId: string, redirectUri: string | null): string {
    const code = randomUUID();
    codes.set(code, { sub, clientId, redirectUri });
    return code;
  }

  /** What Apple posts to the callback for the parameters of an authorize address. */
  async function callbackForm(query: URLSearchParams): Promise<Record<string, string>> {
    const form = { state: query.get('state') ?? '' };
    if (state.browserError) return { ...form, error: state.browserError };
    const sub = state.browserSub ?? randomUUID();
    const aud = query.get('client_id') ?? '';
    const idToken = await identityToken({ sub, aud, nonce: query.get('nonce'), email: `${sub}@example.com` });
    return { ...form, id_token: idToken, code: authorizationCode(sub, aud, query.get('redirect_uri')) };
  }

  async function authorizePage(query: URLSearchParams): Promise<string> {
    const fields = Object.entries(await callbackForm(query)).map(
      ([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
    );
    const action = escapeHtml(query.get('redirect_uri') ?? '');
    return `<form method="post" action="${action}">${fields.join('')}</form><script>document.forms[0].submit()</script>`;
  }

  async function answerClient(path: string, form: URLSearchParams): Promise<object> {
    const clientId = form.get('client_id') ?? '';
    const expected = { issuer: TEAM_ID, subject: clientId, audience: server.url, currentDate: clock.now() };
    const secret = await jwtVerify(form.get('client_secret') ?? '', developerKey.publicKey, expected).catch(() => null);
    if (!secret) return { error: 'invalid_client' };

    if (path === '/auth/revoke') {
      const grant = refreshTokens.get(form.get('token') ?? '');
      if (grant?.clientId === clientId) state.revoked.push(grant.sub);
      return {};
    }
    const grant = codes.get(form.get('code') ?? '');
    codes.delete(form.get('code') ?? '');
    if (grant?.clientId !== clientId || grant.redirectUri !== form.get('redirect_uri'))
      return { error: 'invalid_grant' };
    const refreshToken = randomUUID();
    refreshTokens.set(refreshToken, grant);
    return { refresh_token: refreshToken, id_token: await identityToken({ sub: grant.sub, aud: clientId }) };
  }

  const server = await listen(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://apple');
    if (state.isDown) return response.writeHead(503).end();
    if (pathname === '/auth/keys') {
      const key = { ...appleKey.publicKey.export({ format: 'jwk' }), kid: 'current', alg: 'RS256', use: 'sig' };
      return sendJson(response, { keys: [key] });
    }
    if (pathname === '/auth/authorize') {
      return response.setHeader('content-type', 'text/html').end(await authorizePage(searchParams));
    }
    return sendJson(response, await answerClient(pathname, new URLSearchParams(await text(request))));
  });

  return Object.assign(state, server, {
    /** The settings that point a server here. */
    environment: {
      APPLE_URL: server.url,
      APPLE_CLIENT_ID: BUNDLE_ID,
      APPLE_SERVICES_ID: SERVICES_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY_FILE: keyFile,
    },
    callbackForm,
    /** What an iPhone sends to POST /auth/apple. `claims` and `key` replace Apple's own. */
    async credentials(sub: string = randomUUID(), claims: JWTPayload = {}, key?: KeyObject) {
      const nonce = randomUUID();
      const payload = { sub, email: `${sub}@example.com`, nonce: hash('sha256', nonce), ...claims };
      return {
        nonce,
        identityToken: await identityToken(payload, key),
        authorizationCode: authorizationCode(sub, BUNDLE_ID, null),
      };
    },
  });
}

function sendJson(response: ServerResponse, body: object): void {
  response.writeHead('error' in body ? 400 : 200, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}
