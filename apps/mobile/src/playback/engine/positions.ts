import { type Place, UNPLAYED } from './place.ts';

export interface PlaceStorage {
  get(episodeId: string): Place | undefined;
  set(episodeId: string, place: Place): void;
  ids(): string[];
}

/** The one owner of every episode's position. Each change is in storage before anything else hears of it. */
export function createPositions(storage: PlaceStorage) {
  const listeners = new Set<() => void>();
  const get = (episodeId: string) => storage.get(episodeId) ?? UNPLAYED;

  function update(episodeId: string, change: Partial<Place>) {
    storage.set(episodeId, { ...get(episodeId), ...change });
    for (const listener of listeners) listener();
  }

  return {
    get,
    update,
    unsentIds: () => storage.ids().filter((episodeId) => get(episodeId).unsent),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
export type Positions = ReturnType<typeof createPositions>;
