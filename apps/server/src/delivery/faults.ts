import type { FollowedFeed } from './newsroom.ts';

/** Why a run could not go on, in words for the listener. */
export class Fault extends Error {
  /** Whether the server should try again before it tells them. */
  readonly passing: boolean;

  constructor(reason: string, { passing }: { passing: boolean }) {
    super(reason);
    this.passing = passing;
  }
}

export function faultOf(error: unknown): Fault {
  if (error instanceof Fault) return error;
  const isDiskFull = error instanceof Error && 'code' in error && (error.code === 'ENOSPC' || error.code === 'EDQUOT');
  return isDiskFull ? diskFull() : new Fault('The server had a fault while making it.', { passing: true });
}

export const diskFull = () => new Fault('The server ran out of disk space.', { passing: true });

/** The fault of a run whose feeds have all failed. */
export function feedsFault(followed: FollowedFeed[]): Fault | undefined {
  const [first] = followed;
  if (!first || followed.some(({ feed }) => feed.errorState === 'none')) return undefined;
  const passing = followed.some(({ feed }) => feed.errorIsPassing);
  return new Fault(`None of your sources could be read. ${first.source.title}: ${first.feed.errorMessage}`, {
    passing,
  });
}
