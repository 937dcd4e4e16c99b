import { type Article, type FetchedFeed, type Mail, ReadError } from '@daybrief/studio/read';
import type { FeedSummary, ListedFeed } from '@daybrief/studio/read/subscribe';
import { Child } from '@daybrief/studio/system';
import type openReaderCalls from './reader.child.ts';

/** Fetches and parses in another process, since a large document would stall the API. Rejects with a ReadError. */
export interface Reader {
  fetchFeed(url: string, validators?: { etag?: string | null; lastModified?: string | null }): Promise<FetchedFeed>;
  findFeeds(url: string): Promise<FeedSummary[]>;
  feedAt(url: string): Promise<FeedSummary>;
  readOpml(bytes: Uint8Array): Promise<ListedFeed[]>;
  fetchArticle(url: string): Promise<Article>;
  readMail(bytes: Uint8Array): Promise<Mail>;
}

export function openReader(allow: string[]): Reader & { close(): Promise<void> } {
  const entry = new URL('./reader.child.ts', import.meta.url);
  const child = new Child<typeof openReaderCalls>({ name: 'reader', entry, settings: allow, busySec: 30 });
  const restore = (error: unknown) => {
    throw isReadError(error) ? new ReadError(error.kind, error.message, error) : error;
  };
  return {
    fetchFeed: (url, validators) => child.call('fetchFeed', { url, ...validators }).catch(restore),
    findFeeds: (url) => child.call('findFeeds', url).catch(restore),
    feedAt: (url) => child.call('feedAt', url).catch(restore),
    readOpml: (bytes) => child.call('readOpml', bytes).catch(restore),
    fetchArticle: (url) => child.call('fetchArticle', url).catch(restore),
    readMail: (bytes) => child.call('readMail', bytes).catch(restore),
    close: () => child.close(),
  };
}

/** An error loses its class on the way from the other process. */
function isReadError(error: unknown): error is ReadError {
  return error instanceof Error && error.name === 'ReadError';
}
