import type { PlaybackState } from '@daybrief/contract';
import type { PlaybackWrite } from '../../src/audio/engine/outbox.ts';
import type { Time } from './time.ts';

export const START_MS = Date.parse('2027-01-06T08:00:00Z');

/** The contract's rule for positions: a write is dated by its age, on the server's clock, and the newer one stands. */
export class FakeServer {
  readonly states = new Map<string, PlaybackState>();
  writes = 0;
  /** Part of every audio address. */
  feedToken = 0;
  private readonly time: Time;

  constructor(time: Time) {
    this.time = time;
  }

  save({ sentAt, updatedAt, ...place }: PlaybackWrite): PlaybackState {
    this.writes++;
    const ageMs = sentAt && updatedAt ? Math.max(0, Date.parse(sentAt) - Date.parse(updatedAt)) : 0;
    const write = { ...place, updatedAt: new Date(START_MS + this.time.nowMs - ageMs).toISOString() };
    const held = this.states.get(place.episodeId);
    const standing = held && held.updatedAt > write.updatedAt ? held : write;
    this.states.set(place.episodeId, standing);
    return standing;
  }

  positionOf = (episodeId: string) => this.states.get(episodeId)?.positionSec ?? 0;
}
