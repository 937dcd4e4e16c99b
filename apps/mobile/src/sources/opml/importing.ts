import { type ImportOutcome, type ListedFeed, nextImportBatch } from '@daybrief/contract';
import { create } from 'zustand';
import { call, FETCHING_CALL_MS } from '../../api/call';
import { ApiError } from '../../network/error';
import { onSignOut } from '../../session/store';
import { noteAdded, sources } from '../data';

export interface Entry extends ListedFeed {
  /** Undefined until the server has answered for it. */
  result?: ImportOutcome;
}

interface Import {
  entries: Entry[];
  isRunning: boolean;
  /** Why it stopped before the end. */
  interruption: string | null;
}

const NONE: Import = { entries: [], isRunning: false, interruption: null };

/** Kept outside the screen, so that an import goes on when that is closed. */
export const useImport = create(() => NONE);

onSignOut(() => useImport.setState(NONE));

export function startImport(listed: ListedFeed[]): Promise<void> {
  const entries = listed.map((feed): Entry => {
    return feed.problem ? { ...feed, result: { outcome: 'failed', reason: feed.problem } } : feed;
  });
  useImport.setState({ entries });
  return continueImport();
}

/** Also takes up those that failed or did not fit: the site may be back, or the plan larger. */
export function retryImport(): Promise<void> {
  const isSettled = ({ result, feedUrl }: Entry) =>
    feedUrl === null || result?.outcome === 'added' || result?.outcome === 'followed';
  const entries = useImport
    .getState()
    .entries.map((entry) => (isSettled(entry) ? entry : { ...entry, result: undefined }));
  useImport.setState({ entries });
  return continueImport();
}

export async function continueImport(): Promise<void> {
  if (useImport.getState().isRunning) return;
  useImport.setState({ isRunning: true, interruption: null });
  try {
    while (await importBatch());
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    useImport.setState({ interruption: error.message });
    // The last batch may have been added although its answer was lost.
    void sources.refresh({ quiet: true });
  } finally {
    useImport.setState({ isRunning: false });
  }
}

/** Says whether there was anything left to send. */
async function importBatch(): Promise<boolean> {
  const waiting = useImport.getState().entries.filter(({ result }) => !result);
  if (waiting.length === 0) return false;
  const feedUrls = nextImportBatch(waiting.map(({ feedUrl }) => feedUrl ?? ''));
  const results = await call('importFeeds', { body: { feedUrls } }, { quiet: true, timeoutMs: FETCHING_CALL_MS });

  const answered = new Map(results.map((result, index) => [waiting[index], result]));
  useImport.setState(({ entries }) => ({
    entries: entries.map((entry) => (answered.has(entry) ? { ...entry, result: answered.get(entry) } : entry)),
  }));
  noteAdded(results.flatMap((result) => (result.outcome === 'added' ? [result.source] : [])));
  return true;
}
