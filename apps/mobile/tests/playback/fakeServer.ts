import type { PlaybackState } from '@daybrief/contract';
import type { PlaybackWrite } from '../../src/playback/engine/sync.ts';
import type { Time } from './time.ts';

export const START_MS = Date.parse('2027-01-06T08:00:00Z');

/** The contract's rule for positions: a write is taken only if it is based on the state that stands. */
export class FakeServer {
  readonly states = new Map<string, PlaybackState>();
  writes = 0;
  /** Part of every audio address. */
  feedToken = 0;
  private readonly time: Time;

  constructor(time: Time) {
    this.time = time;
  }

  save({ basedOn, tag, ...spot }: PlaybackWrite) {
    this.writes++;
    const nowMs = START_MS + this.time.nowMs;
    const held = this.states.get(spot.episodeId);
    const updatedAt = new Date(Math.max(nowMs, held ? Date.parse(held.updatedAt) + 1 : 0)).toISOString();
    const standing = held && held.updatedAt !== basedOn ? held : { ...spot, updatedAt, tag: tag ?? null };
    this.states.set(spot.episodeId, standing);
    return { ...standing, ageMs: Math.max(0, nowMs - Date.parse(standing.updatedAt)) };
  }

  positionOf = (episodeId: string) => this.states.get(episodeId)?.positionSec ?? 0;
}
