import { createRemoteJWKSet, errors, type JWTVerifyGetKey, jwtVerify } from 'jose';
import { z } from 'zod';
import type { AppleSettings } from '../../config/apple.ts';
import type { Context } from '../../context.ts';
import { Refusal } from '../../http/refusal.ts';

export const CLOCK_TOLERANCE_SEC = 30;

const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  exp: z.number(),
  /** The SHA-256 of the device's nonce, in hex. */
  nonce: z.string().regex(/^[\da-f]{64}$/),
  email: z.string().optional(),
});
export type AppleIdentity = z.infer<typeof claimsSchema>;

export const signInFailed = () => new Refusal(401, 'sign_in_failed', 'Sign-in failed, try again.');

/** Checks an identity token's signature, issuer, audience and expiry. The nonce is left to the caller. */
export function identityVerifier({ clock, log }: Context, apple: AppleSettings) {
  const publishedKeys = createRemoteJWKSet(new URL('/auth/keys', apple.url));

  const findKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await publishedKeys(header, token);
    } catch (err) {
      if (err instanceof errors.JWKSNoMatchingKey || err instanceof errors.JWKSMultipleMatchingKeys) throw err;
      log.error({ err }, "Apple's keys could not be fetched");
      throw new Refusal(503, 'apple_unavailable', 'Apple cannot be reached. Try again in a moment.');
    }
  };

  return async (identityToken: string): Promise<AppleIdentity> => {
    try {
      const { payload } = await jwtVerify(identityToken, findKey, {
        algorithms: ['RS256'],
        issuer: apple.url,
        audience: apple.clientIds,
        currentDate: clock.now(),
        clockTolerance: CLOCK_TOLERANCE_SEC,
      });
      return claimsSchema.parse(payload);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      // Names the claim, such as a wrong audience, which is how an operator finds a mistake in the settings.
      log.info({ reason: error instanceof errors.JOSEError ? error.message : 'missing claim' }, 'Apple token refused');
      throw signInFailed();
    }
  };
}
