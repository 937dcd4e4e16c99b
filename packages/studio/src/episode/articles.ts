import type { DiskCache } from '../cache/index.ts';
import { shareKnown, termsOf } from '../english/index.ts';
import {
  type Article,
  FetchBudget,
  type Fetcher,
  fetchArticle,
  isTeaser,
  isUnnamed,
  outletName,
  ReadError,
} from '../read/index.ts';
import type { Item } from '../types.ts';

const READER_VERSION = 2;
/** A page that failed is not asked for again within the same such period. */
const RETRY_PERIOD_MS = 10 * 60_000;
/** How long one run waits for pages, in all. After that its teasers stay teasers. */
const BUDGET_MS = 60_000;
const GIVEN_UP: ReadFailure = { reason: 'The site did not answer in time.', passing: true };

type Page = Pick<Article, 'title' | 'text' | 'siteName' | 'author'>;
export interface ReadFailure {
  reason: string;
  passing: boolean;
}

/** One run's pages behind teasers and shared addresses. Each is fetched once for everyone. */
export class Articles {
  readonly #cache: DiskCache;
  readonly #fetcher: Fetcher;
  readonly #budget = new FetchBudget({ totalMs: BUDGET_MS });

  constructor(cache: DiskCache, fetcher: Fetcher) {
    this.#cache = cache;
    this.#fetcher = fetcher;
  }

  /** A shared address as an item with its article's text, or why it cannot be read. */
  async readShared(item: Item): Promise<Item | ReadFailure> {
    if (item.text || !item.url) return item;
    const page = await this.#page(item.url, item);
    if ('reason' in page) return page;
    return {
      ...item,
      title: page.title || item.title,
      text: page.text,
      author: page.author,
      sourceTitle: publisherOf(page, item.url),
    };
  }

  /** A teaser with its article's text. It stays as it is when the page fails, or turns out to be about something else. */
  async expand(item: Item, { isLinkSite }: { isLinkSite: boolean }): Promise<Item> {
    if (item.kind !== 'feed' || !item.url || !isTeaser(item.text)) return item;
    const page = await this.#page(item.url, item);
    if ('reason' in page || page.text.length <= item.text.length) return item;
    if (shareKnown(termsOf(item.title), termsOf(`${page.title} ${page.text}`)) < 0.5) return item;
    const sourceTitle = isUnnamed(item.sourceTitle) && page.siteName ? publisherOf(page, item.url) : item.sourceTitle;
    const read = { ...item, summary: item.text, text: page.text };
    if (!isLinkSite) return { ...read, author: item.author ?? page.author, sourceTitle };
    // The words are the linked publisher's, not those of the site that pointed to them.
    return { ...read, author: page.author, sourceTitle: publisherOf(page, item.url) };
  }

  async #page(url: string, { scope }: Item): Promise<Page | ReadFailure> {
    const kept = { scope, kind: 'articles', key: [READER_VERSION, url] } as const;
    const found = await this.#cache.find(kept);
    if (found) return JSON.parse(found.toString());

    const attempt = { ...kept, key: [...kept.key, Math.floor(Date.now() / RETRY_PERIOD_MS)] };
    const fetch = () =>
      this.#cache.onceJson<Page | ReadFailure>(attempt, () =>
        this.#cache
          .onceJson<Page>(kept, () => fetchArticle(this.#fetcher, url))
          .catch((error) => {
            if (error instanceof ReadError) return { reason: error.message, passing: error.passing };
            // The system's faults, such as a full disk, have a code. Any other is a page that breaks the reader.
            if (error.code) throw error;
            return { reason: 'The server could not read it.', passing: false };
          }),
      );
    const page = await this.#budget.spend(url, fetch, (result) => 'reason' in result);
    return typeof page === 'string' ? GIVEN_UP : page;
  }
}

function publisherOf(page: Page, url: string): string {
  return outletName(page.siteName ?? '', url) || new URL(url).hostname;
}

/** Sources such as link aggregators, whose items lead to many different sites. */
export function linkSitesAmong(items: Item[]): Set<string> {
  const bySource = Map.groupBy(items, (item) => item.sourceTitle);
  const sitesOf = (own: Item[]) =>
    new Set(
      own.map((item) =>
        URL.parse(item.url ?? '')
          ?.hostname.split('.')
          .slice(-2)
          .join('.'),
      ),
    );
  return new Set([...bySource].filter(([, own]) => sitesOf(own).size > 3).map(([source]) => source));
}
