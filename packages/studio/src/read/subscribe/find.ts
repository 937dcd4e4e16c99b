import { decodeDocument, type Provenance } from '../decode.ts';
import { ReadError } from '../error.ts';
import { ACCEPT, type Feed, readFeed } from '../feed/feed.ts';
import type { Fetcher } from '../fetch/fetcher.ts';
import { feedLinksIn } from './page-links.ts';

export interface FoundFeed {
  url: string;
  /** Where its redirects ended. */
  landsAt: string;
  feed: Feed;
}

/** For a whole search, however many requests it takes. */
const SEARCH_SEC = 10;
const MOST_CANDIDATES = 12;

/** Where WordPress, Substack, Ghost, Hugo, Jekyll and Blogger keep a feed. */
const USUAL_PLACES = ['feed', 'rss', 'feed.xml', 'rss.xml', 'atom.xml', 'index.xml', 'feeds/posts/default'];

/** The feed at exactly this address. */
export function feedAt(fetcher: Fetcher, url: string): Promise<FoundFeed> {
  return new Search(fetcher).feedAt(url);
}

/** The feed at an address, or those of the page there, likeliest first. Rejects with a ReadError if there is none. */
export function findFeeds(fetcher: Fetcher, url: string): Promise<FoundFeed[]> {
  return new Search(fetcher).from(url);
}

/** The same, for a page that is already at hand. */
export function findFeedsOfPage(fetcher: Fetcher, bytes: Uint8Array, from: Provenance): Promise<FoundFeed[]> {
  return new Search(fetcher).ofPage(bytes, from);
}

/** Whatever is at an address that should lead to a feed. */
export async function fetchDocument(fetcher: Fetcher, address: string, signal?: AbortSignal) {
  const { bytes, url, headers } = await fetcher.get(address, { headers: { accept: ACCEPT }, signal });
  return { bytes, url, contentType: headers['content-type'] };
}

export function isWebPage(bytes: Uint8Array, contentType = ''): boolean {
  const opening = Buffer.from(bytes.subarray(0, 2000)).toString('latin1');
  if (/<(?:rss|feed|rdf:RDF|opml)[\s>]/i.test(opening) || /^\W*\{/.test(opening)) return false;
  return /html/i.test(contentType) || /<(?:!doctype html|html|head)[\s>]/i.test(opening);
}

class Search {
  readonly #fetcher: Fetcher;
  readonly #deadline = AbortSignal.timeout(SEARCH_SEC * 1000);

  constructor(fetcher: Fetcher) {
    this.#fetcher = fetcher;
  }

  async feedAt(url: string): Promise<FoundFeed> {
    const { bytes, ...from } = await this.#get(url);
    return { url, landsAt: from.url, feed: readFeed(bytes, from) };
  }

  async from(url: string): Promise<FoundFeed[]> {
    const reply = await this.#get(url).catch(asReadError);
    if (reply instanceof ReadError) {
      // Sites that turn robots away from their front page mostly leave the feed open.
      const isShutFrontPage = !reply.passing && url === `${new URL(url).origin}/`;
      const { found } = await this.#try(isShutFrontPage ? usualPlacesUnder(url) : []);
      if (found.length === 0) throw reply;
      return found;
    }
    const { bytes, ...from } = reply;
    if (isWebPage(bytes, from.contentType)) return this.ofPage(bytes, from);
    return [{ url, landsAt: from.url, feed: readFeed(bytes, from) }];
  }

  async ofPage(bytes: Uint8Array, { url, contentType }: Provenance): Promise<FoundFeed[]> {
    const { declared, linked } = feedLinksIn(decodeDocument(bytes, 'html', contentType), url);
    const named = await this.#try(declared);
    if (named.found.length > 0) return named.found;

    const folders = url ? new Set([new URL(url).pathname.replace(/\/?$/, '/'), '/']) : [];
    const guesses = [...folders].map((folder) => usualPlacesUnder(new URL(url ?? '').origin + folder));
    for (const candidates of [linked, ...guesses]) {
      const { found } = await this.#try(candidates);
      if (found.length > 0) return found;
    }
    if (this.#deadline.aborted) throw tooSlow();
    const cause = named.failure && `The page names a feed that cannot be read. ${named.failure.message}`;
    throw new ReadError('invalid', cause ?? 'It is a web page, and no feed was found for it.');
  }

  async #try(candidates: string[]): Promise<{ found: FoundFeed[]; failure?: ReadError }> {
    const tries = candidates.slice(0, MOST_CANDIDATES).map((url) => this.feedAt(url).catch(asReadError));
    const results = await Promise.all(tries);
    const feeds = results.filter((result): result is FoundFeed => !(result instanceof ReadError));
    return {
      found: feeds.filter((feed) => feeds.find((other) => isSameFeed(feed, other)) === feed),
      failure: results.find((result) => result instanceof ReadError),
    };
  }

  #get(url: string) {
    return fetchDocument(this.#fetcher, url, this.#deadline).catch((error: unknown) => {
      throw error === this.#deadline.reason ? tooSlow() : error;
    });
  }
}

const usualPlacesUnder = (folder: string) => USUAL_PLACES.map((place) => folder + place);

/** Many sites offer one feed as both RSS and Atom, which is no choice to put to a listener. */
function isSameFeed(a: FoundFeed, b: FoundFeed): boolean {
  const outline = ({ feed }: FoundFeed) => [feed.title, ...feed.items.slice(0, 5).map(({ title }) => title)].join('\n');
  return a.landsAt === b.landsAt || outline(a) === outline(b);
}

function asReadError(error: unknown): ReadError {
  if (error instanceof ReadError) return error;
  throw error;
}

function tooSlow(): ReadError {
  return new ReadError('unreachable', `The site did not answer within ${SEARCH_SEC} seconds.`, { passing: true });
}
