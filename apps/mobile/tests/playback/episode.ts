import type { ListedEpisode } from '../../src/episodes/list.ts';

/** A ready episode, delivered at 07:00 UTC on a day of January 2027. */
export function episodeOn(day: number, changes: Partial<ListedEpisode> = {}): ListedEpisode {
  const digits = String(day).padStart(2, '0');
  const scheduledFor = `2027-01-${digits}T07:00:00.000Z`;
  return {
    id: `00000000-0000-4000-8000-0000000000${digits}`,
    title: `News of day ${day}`,
    date: `2027-01-${digits}`,
    scheduledFor,
    createdAt: scheduledFor,
    status: 'ready',
    voiceTier: 'default',
    audioUrl: `https://daybrief.test/media/key/${day}.mp3`,
    artworkUrl: `https://daybrief.test/artwork/${day}.png`,
    durationSec: 300,
    failureReason: null,
    retriesLeft: 3,
    retryAt: null,
    progress: null,
    ...changes,
  };
}
