import type { PlaybackState } from '@daybrief/contract';
import { z } from 'zod';
import type { Clock } from './types.ts';

const stampSchema = z.object({ wallMs: z.number(), steadyMs: z.number(), launch: z.string() });
export type Stamp = z.infer<typeof stampSchema>;

export const placeSchema = z.object({
  positionSec: z.number(),
  completed: z.boolean(),
  /** When the listener was here, for as long as the server has not heard of it. */
  unsent: stampSchema.nullable(),
  /** The server's date on the last state that this device knows. */
  serverAt: z.string().nullable(),
  /** Positions sent without an answer. The server may hold any of them. */
  unanswered: z.array(z.number()),
});
export type Place = z.infer<typeof placeSchema>;

export interface PlaceStorage {
  get(episodeId: string): Place | undefined;
  set(episodeId: string, place: Place): void;
  ids(): string[];
}

const UNPLAYED: Place = { positionSec: 0, completed: false, unsent: null, serverAt: null, unanswered: [] };

/** The one owner of every episode's position. Each change is in storage before anything else hears of it. */
export function createPositions(storage: PlaceStorage, clock: Clock, launch: string) {
  const listeners = new Set<() => void>();
  const get = (episodeId: string) => storage.get(episodeId) ?? UNPLAYED;

  function update(episodeId: string, change: Partial<Place>) {
    storage.set(episodeId, { ...get(episodeId), ...change });
    for (const listener of listeners) listener();
  }

  return {
    get,
    update,
    launch,
    unsentIds: () => storage.ids().filter((episodeId) => get(episodeId).unsent),

    /** The listener is here now. */
    record(episodeId: string, positionSec: number, completed = false) {
      const unsent = { wallMs: clock.wallMs(), steadyMs: clock.steadyMs(), launch };
      update(episodeId, { positionSec, completed, unsent });
    },

    /** Takes the server's state if it is news and this device has none of its own. Says whether the position moved. */
    adopt({ episodeId, positionSec, completed, updatedAt }: PlaybackState): boolean {
      const place = get(episodeId);
      if (place.unsent || (place.serverAt && Date.parse(updatedAt) <= Date.parse(place.serverAt))) return false;
      update(episodeId, { positionSec, completed, serverAt: updatedAt });
      return positionSec !== place.positionSec;
    },

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
export type Positions = ReturnType<typeof createPositions>;
