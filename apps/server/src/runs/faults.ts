import { localDate } from '@daybrief/contract/schedule';
import { MINUTE } from '../clock.ts';
import type { FollowedFeed } from '../sources/feed-loader.ts';

/** Why a run could not go on, in words for the listener. */
export class Fault extends Error {
  /** Whether the server should try again before it tells them. */
  readonly passing: boolean;
  /** Before this, another try could ask no source. */
  readonly retryAt?: Date;

  constructor(reason: string, { passing, retryAt }: { passing: boolean; retryAt?: Date }) {
    super(reason);
    this.passing = passing;
    this.retryAt = retryAt;
  }
}

export function faultOf(error: unknown): Fault {
  if (error instanceof Fault) return error;
  const isDiskFull = error instanceof Error && 'code' in error && (error.code === 'ENOSPC' || error.code === 'EDQUOT');
  return isDiskFull ? diskFull() : new Fault('The server had a fault while making it.', { passing: true });
}

export const diskFull = () => new Fault('The server ran out of disk space.', { passing: true });

/** The fault of a run whose feeds have all failed. */
export function feedsFault(followed: FollowedFeed[], now: Date, timeZone: string): Fault | undefined {
  const [first] = followed;
  if (!first || followed.some(({ feed }) => feed.errorState === 'none')) return undefined;
  const passing = followed.some(({ feed }) => feed.errorIsPassing);
  const retryAt = waitingUntil(followed, now);
  const reason = `None of your sources could be read. ${first.source.title}: ${first.feed.errorMessage}`;
  return new Fault(retryAt ? `${reason} ${askedToWait(retryAt, now, timeZone)}` : reason, { passing, retryAt });
}

/** The end of the shortest Retry-After, if every feed is under one or is broken for good. */
export function waitingUntil(followed: FollowedFeed[], now: Date): Date | undefined {
  const times = followed
    .filter(({ feed }) => feed.errorState === 'none' || feed.errorIsPassing || (feed.notBefore ?? now) > now)
    .map(({ feed }) => (feed.notBefore ?? now).getTime());
  const soonest = new Date(Math.min(...times));
  return soonest > now ? soonest : undefined;
}

export function askedToWait(until: Date, now: Date, timeZone: string): string {
  // Rounded up, so that a Retry in the minute that it names is accepted.
  const minute = new Date(Math.ceil(until.getTime() / MINUTE) * MINUTE);
  const time = minute.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  const day = localDate(timeZone, minute) === localDate(timeZone, now) ? '' : ' tomorrow';
  return `Your sources asked us to wait until ${time}${day}.`;
}
