import type { ServerInfo, Session } from '@daybrief/contract';
import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { z } from 'zod';
import { call } from '../api/call';
import { deviceZone } from '../session/zone';
import { storedValue } from '../storage/storedValue';
import { receiveLink } from './arrivingLink';
import type { SignInLink } from './link';
import { createNonce } from './nonce';

/** Stored, because the page unloads, or Android may stop the app, while the listener is at Apple. */
const attempt = storedValue('device', 'appleAttempt', z.object({ state: z.string(), nonce: z.string() }));

/** Sends the listener to Apple, which posts to the backend, which sends them back with a sign-in link. */
export async function leaveForApple({
  clientId,
  redirectUri,
  authorizeUrl,
}: NonNullable<ServerInfo['appleWeb']>): Promise<void> {
  const nonce = await createNonce();
  const state = `${Platform.OS === 'web' ? 'web' : 'app'}.${randomUUID()}`;
  const url = await new AuthRequest({
    clientId,
    redirectUri,
    state,
    responseType: 'code id_token',
    scopes: ['email'],
    usePKCE: false,
    extraParams: { response_mode: 'form_post', nonce: nonce.hashed },
  }).makeAuthUrlAsync({ authorizationEndpoint: authorizeUrl });
  attempt.set({ state, nonce: nonce.raw });
  if (Platform.OS === 'web') return window.location.assign(url);
  const result = await openAuthSessionAsync(url, 'daybrief://sign-in');
  if (result.type === 'success') receiveLink(result.url);
}

/** Null when the listener cancelled. */
export async function returnFromApple({ code, state, error }: SignInLink): Promise<Session | null> {
  if (error === 'cancelled') return null;
  const started = attempt.get();
  if (!code || started?.state !== state) throw new Error('This answer belongs to no sign-in that was started here');
  attempt.remove();
  return call('signInWithCode', { body: { code, nonce: started.nonce, timezone: deviceZone() } }, { quiet: true });
}
