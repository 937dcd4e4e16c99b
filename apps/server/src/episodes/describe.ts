import { type Episode, type EpisodeDetail, MAX_RETRIES, type PlaybackState } from '@daybrief/contract';
import { type Audience, artworkAddress, mediaAddress } from './addresses.ts';
import type { ListedEpisode } from './queries.ts';
import type { playbackStates, scripts } from './tables.ts';
import { plainTranscript } from './transcript.ts';

export function describeEpisode({ episode, playback }: ListedEpisode, audience: Audience): Episode {
  const { id, title, status, voiceTier, durationSec, failureReason, localDate } = episode;
  if (status === 'deleted') throw new Error('A deleted episode was listed.');
  return {
    id,
    title,
    status,
    voiceTier,
    durationSec,
    failureReason,
    date: localDate,
    scheduledFor: episode.scheduledFor.toISOString(),
    createdAt: episode.createdAt.toISOString(),
    audioUrl: status === 'ready' ? mediaAddress(audience, id, 'mp3') : null,
    artworkUrl: artworkAddress(audience.origin, localDate),
    retriesLeft: MAX_RETRIES - episode.retries,
    retryAt: episode.retryAt?.toISOString() ?? null,
    progress: episode.progress,
    playback: playback && describePlayback(playback),
  };
}

export function describePlayback(state: typeof playbackStates.$inferSelect): PlaybackState {
  return { ...state, updatedAt: state.updatedAt.toISOString() };
}

/** An episode has no script until it is ready. */
export function describeScript(script: typeof scripts.$inferSelect | null): Omit<EpisodeDetail, keyof Episode> {
  const { showNotes = [], chapters = [], lines = [], writer = null, replacedLines = 0 } = script ?? {};
  return { showNotes, chapters, lines, writer, replacedLines, transcript: plainTranscript(lines) };
}
