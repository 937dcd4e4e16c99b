import { useSyncExternalStore } from 'react';
import { onSignOut } from '../session/store';
import { storedKeys, storedValue } from '../storage/storedValue';
import { keepWhileUnsent } from '../storage/unsent';
import { PLACE_UPGRADES, type Place, placeSchema } from './engine/place.ts';
import { createPositions, type PlaceStorage } from './engine/positions.ts';
import type { Clock } from './engine/types.ts';

const PREFIX = 'position:';

export const clock: Clock = {
  wallMs: () => Date.now(),
  steadyMs: () => performance.now() - launchedAtMs,
  sleep: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
};
const launchedAtMs = performance.now();

// One key an episode, so that a tick writes a few bytes however large the Library is.
const storedPlace = (episodeId: string) => storedValue('account', PREFIX + episodeId, placeSchema, PLACE_UPGRADES);
const remembered = new Map<string, Place | undefined>();
onSignOut(() => remembered.clear());

const storage: PlaceStorage = {
  get(episodeId) {
    if (!remembered.has(episodeId)) remembered.set(episodeId, storedPlace(episodeId).get());
    return remembered.get(episodeId);
  },
  set(episodeId, place) {
    remembered.set(episodeId, place);
    storedPlace(episodeId).set(place);
  },
  ids: () =>
    storedKeys('account')
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),
};

export const positions = createPositions(storage);

keepWhileUnsent({
  keys: () => storage.ids().flatMap((episodeId) => (storedPlace(episodeId).get()?.unsent ? PREFIX + episodeId : [])),
  onReturn: () => remembered.clear(),
});

/** Redraws only when what `select` picks has changed, so a row need not follow every tick. */
export function usePlace<Picked extends string | number | boolean>(
  episodeId: string,
  select: (place: Place) => Picked,
): Picked {
  return useSyncExternalStore(positions.subscribe, () => select(positions.get(episodeId)));
}
