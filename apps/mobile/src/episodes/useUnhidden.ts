import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { positions } from '../audio/positions';
import { loadOlderEpisodes } from './actions';
import { useListening } from './listening';
import type { ListedEpisode } from './merge';

const NONE: ListedEpisode[] = [];
const SCREENFUL = 15;

/** The episodes without the played ones, if the listener hides those. */
export function useUnhidden(episodes = NONE): ListedEpisode[] {
  const hidePlayed = useListening((settings) => settings.hidePlayed);
  // As text, which a position's tick leaves equal, so that the list is not redrawn for it.
  const marks = useSyncExternalStore(positions.subscribe, () =>
    hidePlayed ? episodes.map(({ id }) => Number(positions.get(id).completed)).join('') : '',
  );
  const shown = useMemo(() => episodes.filter((_, index) => marks[index] !== '1'), [episodes, marks]);
  // A list too short to scroll would never ask for its next page.
  useEffect(() => {
    if (shown.length < Math.min(SCREENFUL, episodes.length)) void loadOlderEpisodes();
  }, [shown, episodes]);
  return shown;
}
