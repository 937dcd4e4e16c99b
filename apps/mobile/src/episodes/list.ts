import { type Episode, episodeSchema } from '@daybrief/contract';

/** An episode without its position, which has an owner of its own. */
export const listedEpisodeSchema = episodeSchema.omit({ playback: true });
export type ListedEpisode = Omit<Episode, 'playback'>;

export const isBeingMade = ({ status }: ListedEpisode) => status !== 'ready' && status !== 'failed';

const newestFirst = (a: ListedEpisode, b: ListedEpisode) =>
  Date.parse(b.scheduledFor) - Date.parse(a.scheduledFor) || (a.id < b.id ? 1 : a.id > b.id ? -1 : 0);

const isSame = (a: ListedEpisode, b: ListedEpisode) =>
  (Object.keys(a) as (keyof ListedEpisode)[]).every((key) => a[key] === b[key]);

/** Whatever did not change keeps its identity, the list included, so that nothing redraws for it. */
export function withEpisodes(known: ListedEpisode[], fetched: ListedEpisode[]): ListedEpisode[] {
  const byId = new Map(known.map((episode) => [episode.id, episode]));
  const changed = fetched.filter((episode) => {
    const before = byId.get(episode.id);
    return !before || !isSame(before, episode);
  });
  if (changed.length === 0) return known;
  for (const episode of changed) byId.set(episode.id, episode);
  return [...byId.values()].sort(newestFirst);
}

/** Drops what the server no longer has, given its newest episodes. `isWhole` says that there are no older ones. */
export function withoutDeleted(known: ListedEpisode[], newest: ListedEpisode[], isWhole: boolean): ListedEpisode[] {
  const ids = new Set(newest.map(({ id }) => id));
  const oldest = isWhole ? undefined : newest.at(-1);
  const kept = known.filter((episode) => ids.has(episode.id) || (oldest && newestFirst(episode, oldest) > 0));
  return kept.length === known.length ? known : kept;
}

/** The ready episode to follow one that has ended: the next in time, or else the newest that was passed over. */
export function nextUnplayed(
  episodes: Pick<ListedEpisode, 'id' | 'status'>[],
  endedId: string,
  isWanted: (episodeId: string) => boolean,
): string | undefined {
  const at = episodes.findIndex(({ id }) => id === endedId);
  const inTurn = [...episodes.slice(0, Math.max(0, at)).reverse(), ...episodes.slice(at + 1)];
  return inTurn.find(({ id, status }) => status === 'ready' && isWanted(id))?.id;
}
