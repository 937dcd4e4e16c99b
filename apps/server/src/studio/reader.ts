import { hash } from 'node:crypto';
import type { SubjectChoice } from '@daybrief/contract';
import { type Article, type FetchedFeed, type Mail, ReadError } from '@daybrief/studio/read';
import type { FeedSummary, ListedFeed } from '@daybrief/studio/read/subscribe';
import { Child, ChildEndedError } from '@daybrief/studio/system';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { DAY } from '../clock.ts';
import type openReaderCalls from './reader.child.ts';

/** Fetches and parses in another process, since a large document would stall the API. Rejects with a ReadError. */
export interface Reader {
  fetchFeed(url: string, validators?: { etag?: string | null; lastModified?: string | null }): Promise<FetchedFeed>;
  findFeeds(url: string): Promise<FeedSummary[]>;
  feedAt(url: string): Promise<FeedSummary>;
  readOpml(bytes: Uint8Array): Promise<ListedFeed[]>;
  fetchArticle(url: string): Promise<Article>;
  readMail(bytes: Uint8Array): Promise<Mail>;
  wishesIn(feedback: string): Promise<SubjectChoice[]>;
  subjectsOf(story: { title: string; text: string }): Promise<string[]>;
}

type ReaderChild = Child<typeof openReaderCalls>;

export function openReader(allow: string[]): Reader & { close(): Promise<void> } {
  const options = {
    name: 'reader',
    entry: new URL('./reader.child.ts', import.meta.url),
    settings: allow,
    busySec: 30,
  };
  const shared: ReaderChild = new Child(options);
  const solitary: ReaderChild = new Child({ ...options, idleMs: 10_000 });
  const alone = pLimit(1);
  const killers = new LRUCache<string, true>({ max: 1000, ttl: DAY });

  /**
   * A document that hangs or crashes the process takes the others in hand with it. Each is then read
   * again alone, and one that kills that process too is kept out of the shared one.
   */
  async function read<Result>(document: string | Uint8Array, call: (child: ReaderChild) => Promise<Result>) {
    const key = hash('sha256', document);
    const readAlone = () =>
      alone(call, solitary).catch((error) => {
        if (error instanceof ChildEndedError) killers.set(key, true);
        throw error;
      });
    try {
      if (killers.has(key)) return await readAlone();
      return await call(shared).catch((error) =>
        error instanceof ChildEndedError ? readAlone() : Promise.reject(error),
      );
    } catch (error) {
      throw isReadError(error) ? new ReadError(error.kind, error.message, error) : error;
    }
  }

  return {
    fetchFeed: (url, validators) => read(url, (child) => child.call('fetchFeed', { ...validators, url })),
    findFeeds: (url) => read(url, (child) => child.call('findFeeds', url)),
    feedAt: (url) => read(url, (child) => child.call('feedAt', url)),
    readOpml: (bytes) => read(bytes, (child) => child.call('readOpml', bytes)),
    fetchArticle: (url) => read(url, (child) => child.call('fetchArticle', url)),
    readMail: (bytes) => read(bytes, (child) => child.call('readMail', bytes)),
    wishesIn: (feedback) => read(feedback, (child) => child.call('wishesIn', feedback)),
    subjectsOf: (story) => read(story.title, (child) => child.call('subjectsOf', story)),
    async close() {
      await Promise.all([shared.close(), solitary.close()]);
    },
  };
}

/** An error loses its class on the way from the other process. */
function isReadError(error: unknown): error is ReadError {
  return error instanceof Error && error.name === 'ReadError';
}
