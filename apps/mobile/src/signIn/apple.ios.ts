import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { call } from '../api/call';
import { deviceZone } from '../session/zone';
import type * as Twin from './apple';
import { createNonce } from './nonce';

export const offersApple: typeof Twin.offersApple = (server) => server.appleSignIn;

export const askApple: typeof Twin.askApple = async () => {
  const nonce = await createNonce();
  const credential = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce: nonce.hashed,
  }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_REQUEST_CANCELED') throw error;
  });
  if (!credential) return null;
  const body = {
    identityToken: credential.identityToken ?? '',
    authorizationCode: credential.authorizationCode ?? undefined,
    nonce: nonce.raw,
    timezone: deviceZone(),
  };
  return call('signInWithApple', { body }, { quiet: true });
};
