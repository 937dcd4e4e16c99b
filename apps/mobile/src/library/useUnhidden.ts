import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { loadOlderEpisodes } from '../episodes/actions';
import type { ListedEpisode } from '../episodes/list';
import { useListeningSettings } from '../episodes/settings';
import { positions } from '../playback/positions';

const NONE: ListedEpisode[] = [];
const SCREENFUL = 15;

/** The episodes without the played ones, if the listener hides those. */
export function useUnhidden(episodes = NONE): ListedEpisode[] {
  const hidePlayed = useListeningSettings((settings) => settings.hidePlayed);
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
