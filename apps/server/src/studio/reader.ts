import { type Article, type FetchedFeed, type Mail, ReadError } from '@daybrief/studio/read';
import { Child } from './child-process.ts';

/** Fetches and parses in another process, since a large document would stall the API. Rejects with a ReadError. */
export interface Reader {
  fetchFeed(url: string, validators?: { etag?: string | null; lastModified?: string | null }): Promise<FetchedFeed>;
  fetchArticle(url: string): Promise<Article>;
  readMail(bytes: Uint8Array): Promise<Mail>;
}

/** A process that answers nothing for this long is stuck on some document. */
const STUCK_MS = 30_000;

export function openReader(allow: string[]): Reader & { close(): Promise<void> } {
  const entry = new URL('./reader.child.ts', import.meta.url);
  const child = new Child<Reader & { ping(): void }>(entry, { allow }, {});

  // A call may be slow only because it waits its turn at a host, so it is the process that is timed.
  async function killIfStuck(): Promise<void> {
    const timer = setTimeout(() => child.kill(), STUCK_MS);
    try {
      await child.rpc.ping();
    } finally {
      clearTimeout(timer);
    }
  }

  async function read<Result>(call: Promise<Result>): Promise<Result> {
    const watchdog = setInterval(() => killIfStuck().catch(() => {}), STUCK_MS);
    try {
      return await call;
    } catch (error) {
      throw isReadError(error) ? new ReadError(error.kind, error.message, error) : error;
    } finally {
      clearInterval(watchdog);
    }
  }

  return {
    fetchFeed: async (url, validators) => read(child.rpc.fetchFeed(url, validators)),
    fetchArticle: async (url) => read(child.rpc.fetchArticle(url)),
    readMail: async (bytes) => read(child.rpc.readMail(bytes)),
    close: () => child.close(),
  };
}

/** An error loses its class on the way from the other process. */
function isReadError(error: unknown): error is ReadError {
  return error instanceof Error && error.name === 'ReadError';
}
