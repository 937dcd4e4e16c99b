import type { FoundFeed } from '@daybrief/contract';
import { create } from 'zustand';
import { call, FETCHING_CALL_MS } from '../api/call';
import { toast } from '../components';
import { ApiError } from '../network/error';
import { onSignOut } from '../session/store';
import { addSource } from './data';

interface PastedFeed {
  text: string;
  /** They stay after they are added, so that nothing else moves under a second tap. */
  found: FoundFeed[];
  problem: string | null;
}

const EMPTY: PastedFeed = { text: '', found: [], problem: null };
const OPTIONS = { inline: true, timeoutMs: FETCHING_CALL_MS };

/** Kept outside the card, so that a look at another tab does not lose the address. */
export const usePastedFeed = create(() => EMPTY);

export const typeAddress = (text: string) => usePastedFeed.setState({ ...EMPTY, text });

onSignOut(() => typeAddress(''));

/** Runs a step, and shows its result only if the field still holds the same address. */
async function step(action: (url: string) => Promise<Partial<PastedFeed>>): Promise<void> {
  const { text } = usePastedFeed.getState();
  const result = await action(text).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.isRefusal)) throw error;
    return { problem: error.message };
  });
  if (usePastedFeed.getState().text === text) usePastedFeed.setState({ problem: null, ...result });
}

export const checkAddress = () =>
  step(async (url) => ({ found: (await call('validateFeed', { body: { url } }, OPTIONS)).feeds }));

export const addFound = ({ feedUrl, title }: FoundFeed) =>
  step(async () => {
    await addSource({ kind: 'rss', feedUrl }, OPTIONS);
    toast(`Added ${title}`);
    const found = usePastedFeed
      .getState()
      .found.map((feed) => (feed.feedUrl === feedUrl ? { ...feed, isFollowed: true } : feed));
    return found.length > 1 ? { found } : { found, text: '' };
  });
