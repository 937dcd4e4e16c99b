import { router } from 'expo-router';
import { refreshEpisodes } from '../episodes/actions';
import { findEpisode, useEpisodes } from '../episodes/store';
import { openPlayer, playIfPossible } from '../playback/controls';
import { episodeDueAt } from './plan.ts';
import { type Destination, leadsToEpisode } from './types.ts';

const ROUTES = { home: '/', library: '/library', codes: '/sources?tab=newsletters' } as const;

/** Follows a tap on a notification. An episode that is not ready is shown in the Library, with its status. */
export async function openDestination(destination: Destination, plays = false): Promise<void> {
  if (!leadsToEpisode(destination)) return router.navigate(ROUTES[destination.to]);
  const find = () =>
    destination.to === 'episode'
      ? findEpisode(destination.episodeId)
      : episodeDueAt(useEpisodes.getState().episodes, destination.atMs);

  if (find()?.status !== 'ready') {
    router.navigate(ROUTES.library);
    await refreshEpisodes();
  }
  const episode = find();
  if (episode?.status !== 'ready') return;
  openPlayer(episode.id);
  if (plays) playIfPossible(episode.id);
}
