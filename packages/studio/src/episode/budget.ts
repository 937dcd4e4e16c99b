import { outletsOf } from '../rundown/index.ts';
import type { Entry } from './desk.ts';

/** What reading one more line costs, for sharing time out. The show's real length is always measured whole. */
const SECONDS_A_FACT = 8;
/** A show this close to its length is left alone, since each change costs new clips. */
const CLOSE_ENOUGH = 0.012;
const LEAST_FACTS = 2;

/** Shares a show's time among its stories. */
export class Budget {
  readonly entries: Entry[] = [];
  readonly #lineup: AsyncIterator<Entry>;
  readonly #targetSec: number;
  readonly #measure: (entries: Entry[]) => number;
  /** An ordinary story's lines: four in the shortest show, seven in the longest. */
  readonly #usualDepth: number;
  readonly #offered: Entry[] = [];

  constructor(lineup: AsyncIterator<Entry>, targetSec: number, measure: (entries: Entry[]) => number) {
    this.#lineup = lineup;
    this.#targetSec = targetSec;
    this.#measure = measure;
    this.#usualDepth = 3.2 + targetSec / 330;
  }

  /** Takes stories until the show is full. The listener's own are squeezed before any of them is left out. */
  async fill(): Promise<void> {
    for (let entry = await this.#peek(); entry; entry = await this.#peek()) {
      const isOwn = entry.story.items[0].kind !== 'feed';
      const standing = isOwn ? this.entries.map((other) => ({ ...other, depth: leastDepth(other) })) : this.entries;
      const isFull = this.#measure([...standing, { ...entry, depth: leastDepth(entry) }]) > this.#targetSec;
      if (isFull && this.entries.length > 0) break;
      this.#admit(entry, Math.min(entry.script.facts.length, Math.round(this.#deserved(entry))));
    }
    await this.fit();
  }

  /** Adds or drops lines until the show is as near its length as it can get. */
  async fit(): Promise<void> {
    let gap = this.#gap();
    while (Math.abs(gap) > this.#targetSec * CLOSE_ENOUGH) {
      const closer = this.#changeDepth(gap) ?? (gap > 0 ? await this.#addStory(gap) : this.#dropStory(gap));
      if (closer === undefined) return;
      gap = closer;
    }
  }

  #changeDepth(gap: number): number | undefined {
    const step = Math.sign(gap);
    const share = (entry: Entry) => entry.depth / this.#deserved(entry);
    const movable = this.entries
      .filter((entry) => (step > 0 ? entry.depth < entry.script.facts.length : entry.depth > leastDepth(entry)))
      .sort((a, b) => step * (share(a) - share(b)));
    for (const entry of movable) {
      entry.depth += step;
      const next = this.#gap();
      if (Math.abs(next) < Math.abs(gap)) return next;
      entry.depth -= step;
    }
    return undefined;
  }

  async #addStory(gap: number): Promise<number | undefined> {
    const entry = await this.#peek();
    if (!entry || gap < SECONDS_A_FACT / 2) return undefined;
    const depth = Math.min(leastDepth(entry), Math.ceil(gap / SECONDS_A_FACT / 2));
    const next = this.#targetSec - this.#measure([...this.entries, { ...entry, depth }]);
    if (Math.abs(next) >= gap) return undefined;
    this.#admit(entry, depth);
    return next;
  }

  #dropStory(gap: number): number | undefined {
    const next = this.#targetSec - this.#measure(this.entries.slice(0, -1));
    if (this.entries.length <= 1 || Math.abs(next) >= Math.abs(gap)) return undefined;
    this.#offered.unshift(...this.entries.splice(-1));
    return next;
  }

  #deserved(entry: Entry): number {
    const [{ kind }] = entry.story.items;
    const isLead = (this.entries[0] ?? entry) === entry;
    if (kind === 'mail') return this.#usualDepth * 2.5;
    if (kind === 'shared' || isLead) return this.#usualDepth * 1.5;
    return this.#usualDepth * (outletsOf(entry.story.items).size > 1 ? 1.15 : 0.9);
  }

  #gap(): number {
    return this.#targetSec - this.#measure(this.entries);
  }

  async #peek(): Promise<Entry | undefined> {
    if (this.#offered.length === 0) {
      const { done, value } = await this.#lineup.next();
      if (!done) this.#offered.push(value);
    }
    return this.#offered[0];
  }

  #admit(entry: Entry, depth: number): void {
    entry.depth = depth;
    this.entries.push(...this.#offered.splice(0, 1));
  }
}

function leastDepth(entry: Entry): number {
  return Math.min(LEAST_FACTS, entry.script.facts.length);
}
