import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { createFetcher, type Feed, type Fetcher, fetchFeed, normalizeAddress, readFeed } from '@daybrief/studio/read';

/** Past every reader's own limit, so that a huge file is refused without being loaded whole. */
const MOST_BYTES = 32 * 2 ** 20;

export const isAddress = (input: string) => /^\s*(https?|feed):/i.test(input);

/** An address typed on the command line is the operator's own, and so are links to its origin. */
export function originsOf(inputs: string[]): string[] {
  return inputs
    .filter(isAddress)
    .flatMap((input) => URL.parse(input.trim().replace(/^feed:\/\//i, 'http://'))?.origin ?? []);
}

export function fetcherFor(input: string): Fetcher {
  return createFetcher({ allow: originsOf([input]) });
}

export async function readInputFile(path: string): Promise<Buffer> {
  try {
    return await buffer(createReadStream(path, { end: MOST_BYTES }));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') throw new Error('There is no such file. An address has to start with https:// or http://.');
    if (code === 'EISDIR') throw new Error('This is a folder, not a file.');
    throw error;
  }
}

export async function loadFeed(input: string, fetcher: Fetcher): Promise<Feed> {
  if (!isAddress(input)) return readFeed(await readInputFile(input), {});
  const { feed } = await fetchFeed(fetcher, normalizeAddress(input), {});
  if (!feed) throw new Error('The server answered "not modified" to a first request.');
  return feed;
}

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));
