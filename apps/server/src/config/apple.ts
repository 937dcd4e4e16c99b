import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { ServerInfo } from '@daybrief/contract';
import { z } from 'zod';

export const APPLE_CALLBACK_PATH = '/auth/apple/callback';

const optionalText = z.string().trim().optional();

export const appleEnvironment = {
  APPLE_CLIENT_ID: optionalText,
  APPLE_SERVICES_ID: optionalText,
  APPLE_TEAM_ID: optionalText,
  APPLE_KEY_ID: optionalText,
  APPLE_PRIVATE_KEY_FILE: optionalText,
  APPLE_URL: z.url({ error: 'must be an address' }).default('https://appleid.apple.com'),
};
type Environment = z.output<z.ZodObject<typeof appleEnvironment>>;

export interface AppleSettings {
  /** Apple's origin, which is also the issuer of its tokens. */
  url: string;
  /** The iOS app's bundle id and the Services ID, whichever are set. */
  clientIds: string[];
  servicesId: string | undefined;
  /** Without it listeners still sign in, but no token is held to revoke. */
  key: { teamId: string; keyId: string; privateKey: KeyObject } | undefined;
}

export function readAppleSettings(env: Environment): AppleSettings | undefined {
  const clientIds = [env.APPLE_CLIENT_ID, env.APPLE_SERVICES_ID].filter((id) => id !== undefined);
  if (clientIds.length === 0) return undefined;
  return { url: new URL(env.APPLE_URL).origin, clientIds, servicesId: env.APPLE_SERVICES_ID, key: readKey(env) };
}

/** What the app needs to send a browser to Apple. Null without a Services ID. */
export function appleWebFlow(apple: AppleSettings | undefined, origin: string): ServerInfo['appleWeb'] {
  if (!apple?.servicesId) return null;
  return {
    clientId: apple.servicesId,
    redirectUri: origin + APPLE_CALLBACK_PATH,
    authorizeUrl: `${apple.url}/auth/authorize`,
  };
}

function readKey(env: Environment): AppleSettings['key'] {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY_FILE: file } = env;
  if (!teamId && !keyId && !file) return undefined;
  if (!teamId || !keyId || !file) throw new Error('Set all of APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY_FILE.');
  try {
    return { teamId, keyId, privateKey: createPrivateKey(readFileSync(file)) };
  } catch (cause) {
    throw new Error(`APPLE_PRIVATE_KEY_FILE must be Apple's .p8 key, and ${file} cannot be read as one.`, { cause });
  }
}
