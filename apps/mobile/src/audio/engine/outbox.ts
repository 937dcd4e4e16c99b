import type { EndpointInput, PlaybackState } from '@daybrief/contract';
import type { Positions, Stamp } from './positions.ts';
import type { Clock } from './types.ts';

const UNKNOWN_AGE_MS = 365 * 24 * 3600 * 1000;
const UNANSWERED_KEPT = 50;

export type PlaybackWrite = EndpointInput<'savePlayback'>['body'];

/** Gives the state that stands on the server, or null if the episode is gone. Throws if there is no answer. */
export type SendPosition = (write: PlaybackWrite) => Promise<PlaybackState | null>;

interface OutboxParts {
  positions: Positions;
  clock: Clock;
  send: SendPosition;
  /** Another device's newer state has won. */
  onOutdated(state: PlaybackState): void;
}

/** Sends unsent positions, one at a time. The queue is the stored positions themselves, so it outlives the app. */
export function createOutbox({ positions, clock, send, onOutdated }: OutboxParts) {
  const waiting = new Set(positions.unsentIds());
  let drained = Promise.resolve();
  let isDraining = false;
  let isClosed = false;

  function ageMs(stamp: Stamp): number {
    const byDate = clock.wallMs() - stamp.wallMs;
    // The date can be set back and the steady clock can sleep. Both only shorten an age, so the longer is right.
    if (stamp.launch === positions.launch) return Math.max(byDate, clock.steadyMs() - stamp.steadyMs);
    // It was written before this launch. A date that says otherwise has been set back, and proves nothing.
    return byDate >= clock.steadyMs() ? byDate : UNKNOWN_AGE_MS;
  }

  async function deliver(episodeId: string, asOfNow = false): Promise<void> {
    const { unsent, completed, serverAt, unanswered, ...place } = positions.get(episodeId);
    if (!unsent) return;
    const positionSec = Math.floor(place.positionSec);
    positions.update(episodeId, { unanswered: [...new Set([...unanswered, positionSec])].slice(-UNANSWERED_KEPT) });

    const sentAt = clock.wallMs();
    const standing = await send({
      episodeId,
      positionSec,
      completed,
      updatedAt: new Date(sentAt - (asOfNow ? 0 : ageMs(unsent))).toISOString(),
      sentAt: new Date(sentAt).toISOString(),
    });
    if (isClosed) return;

    const latest = positions.get(episodeId);
    const hasMovedOn =
      latest.unsent?.steadyMs !== unsent.steadyMs ||
      latest.positionSec !== place.positionSec ||
      latest.completed !== completed;
    const settled = { unanswered: [], unsent: hasMovedOn ? latest.unsent : null };
    if (!standing) return positions.update(episodeId, settled);
    if (standing.positionSec === positionSec && standing.completed === completed) {
      return positions.update(episodeId, { ...settled, serverAt: standing.updatedAt });
    }

    // It lost to a state that this device had already moved on from. Only a clock can be at fault.
    const lostToOwnPast = standing.updatedAt === serverAt || unanswered.includes(standing.positionSec);
    if (lostToOwnPast && !asOfNow) return deliver(episodeId, true);
    positions.update(episodeId, settled);
    onOutdated(standing);
  }

  async function drain() {
    isDraining = true;
    // Adding to a set while walking it extends the walk, so what is added meanwhile goes too.
    for (const episodeId of waiting) {
      if (isClosed) break;
      waiting.delete(episodeId);
      try {
        await deliver(episodeId);
      } catch {
        waiting.add(episodeId);
        break;
      }
    }
    isDraining = false;
  }

  /** Never fails: what could not be sent waits for the next call. */
  function flush(episodeId?: string): Promise<void> {
    if (episodeId) waiting.add(episodeId);
    if (!isDraining) drained = drain();
    return drained;
  }

  return {
    flush,
    close() {
      isClosed = true;
    },
  };
}
