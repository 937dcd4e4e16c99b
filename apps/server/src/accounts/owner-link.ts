import type { Context } from '../context.ts';
import { originForOtherDevices } from '../http/origin.ts';
import { issueOwnerCode } from './codes.ts';

export const APP_SIGN_IN = 'daybrief://sign-in';
export const webSignIn = (origin: string) => `${origin}/app/sign-in`;

export interface OwnerLinks {
  browser: string;
  phone: string;
}

/** Each link has its own code, so that opening one does not spend the other. */
export async function ownerLinks({ config, db, clock }: Context, origin: string): Promise<OwnerLinks> {
  const server = originForOtherDevices(config, origin);
  return {
    // A browser does not send the part after #, so no proxy can log it.
    browser: `${webSignIn(origin)}#code=${await issueOwnerCode(db, clock.now())}`,
    phone: `${APP_SIGN_IN}?${new URLSearchParams({ server, code: await issueOwnerCode(db, clock.now()) })}`,
  };
}
