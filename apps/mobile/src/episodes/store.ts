import type { Episode, PlaybackState } from '@daybrief/contract';
import { z } from 'zod';
import { ApiError } from '../network/error';
import { storedState } from '../storage/storedState';
import { type ListedEpisode, listedEpisodeSchema, withEpisodes } from './list';

const schema = z.object({ episodes: z.array(listedEpisodeSchema), loaded: z.boolean(), hasOlder: z.boolean() });

/** The newest episodes, with no gaps, newest first. */
export const useEpisodes = storedState('account', 'episodes', schema, { episodes: [], loaded: false, hasOlder: false });

export const findEpisode = (episodeId: string | null): ListedEpisode | undefined =>
  useEpisodes.getState().episodes.find(({ id }) => id === episodeId);

export const useEpisode = (episodeId: string | null): ListedEpisode | undefined =>
  useEpisodes(({ episodes }) => episodes.find(({ id }) => id === episodeId));

const positionHandlers = new Set<(state: PlaybackState) => void>();

/** Hears of the position that the server holds, whenever an episode is fetched. */
export function onServerPosition(handler: (state: PlaybackState) => void): void {
  positionHandlers.add(handler);
}

export function storeEpisodes(fetched: Episode[]): void {
  for (const { playback } of fetched) {
    if (playback) for (const handler of positionHandlers) handler(playback);
  }
  const known = useEpisodes.getState().episodes;
  const episodes = withEpisodes(
    known,
    fetched.map((episode) => listedEpisodeSchema.parse(episode)),
  );
  if (episodes !== known) useEpisodes.setState({ episodes });
}

export const isNotFound = (error: unknown) => error instanceof ApiError && error.code === 'not_found';

/** For an episode that the server no longer has. */
export function dropEpisode(episodeId: string): void {
  useEpisodes.setState(({ episodes }) => ({ episodes: episodes.filter(({ id }) => id !== episodeId) }));
}
