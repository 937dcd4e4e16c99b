import { createHmac } from 'node:crypto';

/** What the addresses in one reply are made from. */
export interface Audience {
  origin: string;
  feedToken: string;
}

/** Opens one episode's files. It does not give the feed token away, and it dies with it. */
export const mediaKey = (feedToken: string, episodeId: string) =>
  createHmac('sha256', feedToken).update(episodeId).digest('base64url');

/** The address of an episode's audio, transcript or chapters. */
export function mediaAddress({ origin, feedToken }: Audience, episodeId: string, format: 'mp3' | 'vtt' | 'json') {
  return `${origin}/media/${mediaKey(feedToken, episodeId)}/${episodeId}.${format}`;
}

/** The artwork for a date, or the show's own. */
export const artworkAddress = (origin: string, date = 'show') => `${origin}/artwork/${date}.png`;
