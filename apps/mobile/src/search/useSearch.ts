import { SEARCH_PAGE, type SearchHit } from '@daybrief/contract';
import { useCallback, useEffect, useState } from 'react';
import { call } from '../api/call';
import { onReconnect } from '../network/connectivity';
import { ignoreApiError } from '../network/error';

const TYPING_PAUSE_MS = 250;

interface Found {
  words: string;
  /** Undefined when the search failed. */
  hits: SearchHit[] | undefined;
  hasMore: boolean;
}

/** Searches as the listener types, in the shape that `Loaded` takes. The last hits stay until the next ones come. */
export function useSearch(words: string) {
  const [found, setFound] = useState<Found>();

  const search = useCallback(
    async (signal?: AbortSignal) => {
      const hits = await call('searchEpisodes', { query: { words } }, { quiet: true, signal }).catch(ignoreApiError);
      if (!signal?.aborted) setFound({ words, hits, hasMore: hits?.length === SEARCH_PAGE });
    },
    [words],
  );

  useEffect(() => {
    if (!words) return setFound(undefined);
    const stale = new AbortController();
    const timer = setTimeout(() => search(stale.signal), TYPING_PAUSE_MS);
    const stopWaiting = onReconnect(() => search(stale.signal));
    return () => {
      stale.abort();
      clearTimeout(timer);
      stopWaiting();
    };
  }, [words, search]);

  async function loadMore() {
    if (!found?.hits || !found.hasMore) return;
    const query = { words: found.words, skip: found.hits.length };
    const page = await call('searchEpisodes', { query }).catch(ignoreApiError);
    if (!page) return;
    const longer = { ...found, hits: [...found.hits, ...page], hasMore: page.length === SEARCH_PAGE };
    setFound((current) => (current === found ? longer : current));
  }

  return { data: found?.hits, failed: found !== undefined, retry: () => search(), loadMore };
}
