import type { Reading, Track } from './types.ts';

const JITTER_SEC = 0.5;
const END_WITHIN_SEC = 0.1;
/** An end this long before the episode's known length is a broken stream or file. */
const CUT_SHORT_SEC = 5;

export type Verdict = 'playing' | 'paused' | 'finished' | 'broken' | 'gone';

/**
 * What a reading means for a track that was playing and had reached `reachedSec`. Every seek is our own,
 * so a player that has gone backwards has lost its place, and its position is not believed.
 */
export function judge(reading: Reading, track: Track, reachedSec: number): Verdict {
  if (reading.phase === 'failed') return 'broken';
  const hasLostPlace =
    reading.url !== track.url || reading.phase === 'empty' || reading.positionSec < reachedSec - JITTER_SEC;
  if (hasLostPlace) return reading.playing ? 'broken' : 'gone';

  const isAtEnd = reading.durationSec > 0 && reading.positionSec >= reading.durationSec - END_WITHIN_SEC;
  if (reading.phase === 'ended' || isAtEnd) {
    return reading.positionSec < track.durationSec - CUT_SHORT_SEC ? 'broken' : 'finished';
  }
  return reading.playing ? 'playing' : 'paused';
}
