import { setTimeout as sleep } from 'node:timers/promises';
import type { EpisodeRequest, Item, Scope } from '@daybrief/studio';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { DAY, MINUTE } from '../clock.ts';

/** A run holds its place this long for a search. Then it steps back, and the search goes on without it. */
const PATIENCE_MS = MINUTE;
/** What an item can cause. A missing model or a full disk is nobody's fault. */
const ITEM_FAULTS = ['ChildEndedError', 'TypeError', 'RangeError', 'SyntaxError'];

const mayBeAnItem = (error: unknown) => error instanceof Error && ITEM_FAULTS.includes(error.name);

/**
 * Keeps an item that hangs or crashes the studio from doing so twice. When a request fails in that way, it is
 * tried by itself, then half by half, until the item is found. That item is left out of everyone's shows for a day.
 */
export class Quarantine {
  readonly #trial: (request: EpisodeRequest, signal: AbortSignal) => Promise<unknown>;
  readonly #onCulprit: (item: Item) => void;
  readonly #alone = pLimit(1);
  readonly #culprits = new LRUCache<string, true>({ max: 10_000, ttl: DAY });
  readonly #searches = new Map<Scope, { ended: Promise<void>; stop: AbortController }>();

  /** `trial` writes the show in a process that nothing else needs. */
  constructor(
    trial: (request: EpisodeRequest, signal: AbortSignal) => Promise<unknown>,
    onCulprit: (item: Item) => void,
  ) {
    this.#trial = trial;
    this.#onCulprit = onCulprit;
  }

  /** Gives `work` the request without its culprits, and those apart. */
  async guard<Result>(
    request: EpisodeRequest,
    signal: AbortSignal | undefined,
    work: (safe: EpisodeRequest, leftOut: Item[]) => Promise<Result>,
  ): Promise<Result> {
    await this.#awaitSearch(request.scope, signal);
    const leftOut = request.items.filter(({ id }) => this.#culprits.has(id));
    try {
      return await work({ ...request, items: this.#innocent(request) }, leftOut);
    } catch (error) {
      if (mayBeAnItem(error) && !signal?.aborted) this.#startSearch(request);
      throw error;
    }
  }

  forget(scope: Scope): void {
    this.#searches.get(scope)?.stop.abort();
  }

  #innocent({ items }: EpisodeRequest): Item[] {
    return items.filter(({ id }) => !this.#culprits.has(id));
  }

  async #awaitSearch(scope: Scope, signal?: AbortSignal): Promise<void> {
    const search = this.#searches.get(scope);
    if (!search) return;
    await Promise.race([search.ended, sleep(PATIENCE_MS, undefined, { signal, ref: false })]);
    if (this.#searches.has(scope)) throw new Error('The item that stopped the studio is still being looked for.');
  }

  #startSearch(request: EpisodeRequest): void {
    if (this.#searches.has(request.scope)) return;
    const stop = new AbortController();
    const ended = this.#search(request, stop.signal)
      // Any other fault is met again, and reported, by the run itself.
      .catch(() => {})
      .finally(() => this.#searches.delete(request.scope));
    this.#searches.set(request.scope, { ended, stop });
  }

  async #search(request: EpisodeRequest, signal: AbortSignal): Promise<void> {
    const fails = (items: Item[]) =>
      this.#alone(() => this.#trial({ ...request, items }, signal)).then(
        () => false,
        (error) => mayBeAnItem(error) || Promise.reject(error),
      );
    while (await fails(this.#innocent(request))) {
      const culprit = (await fails([])) ? undefined : await findCulprit(this.#innocent(request), fails);
      if (!culprit) return;
      this.#culprits.set(culprit.id, true);
      this.#onCulprit(culprit);
    }
  }
}

/** Among items that fail together, one that fails alone. */
async function findCulprit(items: Item[], fails: (items: Item[]) => Promise<boolean>): Promise<Item | undefined> {
  if (items.length <= 1) return items[0];
  for (const part of partsOf(items)) {
    if (await fails(part)) return findCulprit(part, fails);
  }
  return undefined;
}

/** A listener's own items are few, and anyone can send them, so they are tried first. */
function partsOf(items: Item[]): Item[][] {
  const { own = [], published = [] } = Object.groupBy(items, ({ kind }) => (kind === 'feed' ? 'published' : 'own'));
  if (own.length > 0 && published.length > 0) return [own, published];
  const middle = Math.ceil(items.length / 2);
  return [items.slice(0, middle), items.slice(middle)];
}
