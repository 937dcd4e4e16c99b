import type { Episode } from '@daybrief/contract';
import { create } from 'zustand';
import { type CallOptions, call } from '../api/call';
import { ignoreApiError } from '../network/error';
import { withoutDeleted } from './list';
import { dropEpisode, findEpisode, isNotFound, storeEpisodes, useEpisodes } from './store';

const NEWEST_PAGE = 30;
const OLDER_PAGE = 200;

const useListFailed = create(() => false);

/** Counts requests and edits, so that a list which was overtaken on its way cannot undo newer news. */
let requests = 0;
let newestApplied = 0;

/** Reads from the top until it meets a known episode, so that a long absence leaves no gap. */
async function fetchNewest(options: CallOptions): Promise<{ newest: Episode[]; isWhole: boolean }> {
  const newest: Episode[] = [];
  for (let limit = NEWEST_PAGE; ; limit = OLDER_PAGE) {
    const page = await call('listEpisodes', { query: { limit, before: newest.at(-1)?.id } }, options);
    newest.push(...page);
    const isWhole = page.length < limit;
    const hasNoGap = !useEpisodes.getState().loaded || findEpisode(page.at(-1)?.id ?? null);
    if (isWhole || hasNoGap) return { newest, isWhole };
  }
}

/** Never rejects: the stored list stands when the server cannot be reached. */
export async function refreshEpisodes(options: CallOptions = { quiet: true }): Promise<void> {
  const request = ++requests;
  const fetched = await fetchNewest(options).catch(ignoreApiError);
  useListFailed.setState(!fetched);
  if (!fetched || request < newestApplied) return;
  newestApplied = request;

  const before = useEpisodes.getState();
  storeEpisodes(fetched.newest);
  const known = useEpisodes.getState().episodes;
  const episodes = withoutDeleted(known, fetched.newest, fetched.isWhole);
  const hasOlder = !fetched.isWhole && (before.hasOlder || !before.loaded);
  if (!before.loaded || episodes !== known || hasOlder !== before.hasOlder) {
    useEpisodes.setState({ episodes, hasOlder, loaded: true });
  }
}

let isLoadingOlder = false;

export async function loadOlderEpisodes(): Promise<void> {
  const { episodes, hasOlder } = useEpisodes.getState();
  if (!hasOlder || isLoadingOlder) return;
  isLoadingOlder = true;
  const query = { limit: OLDER_PAGE, before: episodes.at(-1)?.id };
  const page = await call('listEpisodes', { query }).catch(ignoreApiError);
  isLoadingOlder = false;
  if (!page) return;
  storeEpisodes(page);
  useEpisodes.setState({ hasOlder: page.length === OLDER_PAGE });
}

async function follow(run: Promise<Episode>): Promise<void> {
  const episode = await run.catch(ignoreApiError);
  // A refusal often means that the list is behind, as when another device has started a run.
  if (!episode) return refreshEpisodes();
  newestApplied = ++requests;
  storeEpisodes([episode]);
}

export const generateEpisode = () => follow(call('generateEpisode', {}));

export const retryEpisode = (id: string) => follow(call('retryEpisode', { params: { id } }));

/** Says whether it is gone. If not, the listener has been told why. */
export async function deleteEpisode(id: string): Promise<boolean> {
  try {
    await call('deleteEpisode', { params: { id } });
  } catch (error) {
    ignoreApiError(error);
    if (!isNotFound(error)) return false;
  }
  newestApplied = ++requests;
  dropEpisode(id);
  return true;
}

/** The list in the shape that `Loaded` takes. */
export function useEpisodeList() {
  const data = useEpisodes(({ episodes, loaded }) => (loaded ? episodes : undefined));
  return { data, failed: useListFailed(), retry: () => refreshEpisodes({ quiet: false }) };
}
