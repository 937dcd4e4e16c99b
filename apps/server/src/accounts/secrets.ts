import { hash, randomBytes, timingSafeEqual } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** What is stored in place of a secret. The secrets are random, so a fast hash is enough. */
export const digest = (secret: string) => hash('sha256', secret);

export const isSameSecret = (given: string, expected: string) =>
  timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(expected)));

export const bearerToken = (authorization: string | undefined) => /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
