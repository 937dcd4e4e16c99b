import type { EndpointInput, EndpointReply, PlaybackState } from '@daybrief/contract';
import { asSent, isNews, isSameSpot, type Place, reconcile } from './place.ts';
import type { Positions } from './positions.ts';
import type { Clock } from './types.ts';

/** A refused write is sent again on what stands. Beyond this many, another device is busy, and the next flush goes on. */
const TRIES = 3;

export type PlaybackWrite = EndpointInput<'savePlayback'>['body'];

/** Both throw if there is no answer. */
export interface PositionServer {
  /** Gives the state that then stands, or null if the write can never be taken. */
  save(write: PlaybackWrite): Promise<EndpointReply<'savePlayback'> | null>;
  read(episodeId: string): Promise<PlaybackState | null>;
}

interface SyncParts {
  positions: Positions;
  clock: Clock;
  server: PositionServer;
  /** Another device's position has taken the place of this one's. */
  onMoved(episodeId: string, before: Place): void;
}

/** Keeps this device's positions and the server's in step. The queue is the stored positions, so it outlives the app. */
export function createSync({ positions, clock, server, onMoved }: SyncParts) {
  const waiting = new Set(positions.unsentIds());
  let drained = Promise.resolve();
  let isDraining = false;
  let isClosed = false;

  function take(state: PlaybackState, wasChosenSince: boolean) {
    const before = positions.get(state.episodeId);
    if (!isNews(before, state)) return;
    const after = reconcile(before, state, wasChosenSince);
    positions.update(state.episodeId, after);
    if (after.positionSec !== before.positionSec) onMoved(state.episodeId, before);
  }

  /** Says whether the write was refused. */
  async function send(episodeId: string): Promise<boolean> {
    const place = positions.get(episodeId);
    const sent = asSent(place);
    const tag = place.tag ?? Math.random().toString(36).slice(2);
    positions.update(episodeId, { tag });

    const sentAtMs = clock.wallMs();
    const answer = await server.save({ episodeId, ...sent, tag, basedOn: place.base?.updatedAt ?? null });
    if (isClosed) return false;
    if (!answer) {
      positions.update(episodeId, { unsent: false, chosenAtMs: null, tag: null });
      return false;
    }

    // Each side measures an age on its own clock, so neither needs the right date. One set back proves nothing.
    const { ageMs, ...standing } = answer;
    const { chosenAtMs } = positions.get(episodeId);
    const wasChosenSince = chosenAtMs !== null && chosenAtMs <= clock.wallMs() && sentAtMs - chosenAtMs <= ageMs;
    take(standing, wasChosenSince);
    const isRefused = !isSameSpot(standing, sent);
    if (!isRefused && chosenAtMs === place.chosenAtMs) {
      const advancedSec = Math.max(0, positions.get(episodeId).advancedSec - place.advancedSec);
      positions.update(episodeId, { chosenAtMs: null, advancedSec });
    }
    return isRefused;
  }

  async function drain() {
    isDraining = true;
    const leftOver: string[] = [];
    // Adding to a set while walking it extends the walk, so what is added meanwhile goes too.
    for (const episodeId of waiting) {
      waiting.delete(episodeId);
      try {
        for (let tries = 0; tries < TRIES && !isClosed && positions.get(episodeId).unsent; tries++) {
          if (!(await send(episodeId))) break;
        }
        if (positions.get(episodeId).unsent) leftOver.push(episodeId);
      } catch {
        waiting.add(episodeId);
        break;
      }
    }
    for (const episodeId of leftOver) waiting.add(episodeId);
    isDraining = false;
  }

  /** Never fails: what could not be sent waits for the next call. */
  function flush(episodeId?: string): Promise<void> {
    if (episodeId) waiting.add(episodeId);
    if (!isDraining) drained = drain();
    return drained;
  }

  /** Takes in a state that the server gave, however long ago. */
  function adopt(state: PlaybackState) {
    if (isClosed) return;
    // Only the answer to a write says whether a choice came before the state or after it.
    if (positions.get(state.episodeId).chosenAtMs === null) take(state, false);
    if (positions.get(state.episodeId).unsent) void flush(state.episodeId);
  }

  return {
    flush,
    adopt,
    /** Asks what stands now. Never fails. */
    async refresh(episodeId: string): Promise<void> {
      if (positions.get(episodeId).chosenAtMs !== null) return flush(episodeId);
      const state = await server.read(episodeId).catch(() => null);
      if (state) adopt(state);
    },
    close() {
      isClosed = true;
    },
  };
}
