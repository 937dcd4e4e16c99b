import { isTeaser } from '../read/index.ts';
import type { Rundown, RundownStory } from '../rundown/index.ts';
import { factsOf, type Telling } from '../script/index.ts';
import type { Item } from '../types.ts';
import type { Articles } from './articles.ts';
import type { Scripts } from './scripts.ts';
import type { Episode } from './types.ts';

const BATCH = 4;
/** Pages fetched for one story, in search of a full report. */
const MOST_PAGES = 2;

/** A story that has, or may get, a place in the show. */
export interface Entry extends Telling {
  story: RundownStory;
  /** Which of its item's outlines it is, and how many there are. */
  part: number;
  parts: number;
  /** The language model's name, once it has written some of it. */
  writer?: string;
}

export interface SupplyTools {
  articles: Articles;
  scripts: Scripts;
  linkSites: Set<string>;
  isMuted: Rundown['isMuted'];
  onNewStory?: () => void;
  onWarning?: (message: string) => void;
  signal?: AbortSignal;
}

/** The rundown's stories, plainly written. Each is read and written only when the show might need it. */
export class StorySupply {
  readonly #stories: AsyncIterator<RundownStory>;
  readonly #tools: SupplyTools;
  #entries: Entry[] = [];
  #untellable: Episode['unreadable'] = [];

  constructor(stories: AsyncIterator<RundownStory>, tools: SupplyTools) {
    this.#stories = stories;
    this.#tools = tools;
  }

  /** The listener's own articles and mail that turned out to hold nothing to tell. */
  get untellable(): Episode['unreadable'] {
    return this.#untellable;
  }

  /** The best story that is not among `entries`. */
  async after(entries: Entry[]): Promise<Entry | undefined> {
    for (;;) {
      const next = this.#entries.find(
        ({ story, part }) => !entries.some((entry) => entry.story === story && entry.part === part),
      );
      if (next) return next;
      const steps = await Promise.all(Array.from({ length: BATCH }, () => this.#stories.next()));
      const batch = steps.flatMap((step) => (step.done ? [] : [step.value]));
      if (batch.length === 0) return undefined;
      this.#entries = [...this.#entries, ...(await Promise.all(batch.map((story) => this.#entriesOf(story)))).flat()];
    }
  }

  /** The item is not offered again. */
  withdraw(item: Item, reason: string): void {
    this.#entries = this.#entries.filter((entry) => entry.item.id !== item.id);
    if (item.kind !== 'feed') this.#untellable = [...this.#untellable, { itemId: item.id, reason, passing: false }];
  }

  async #entriesOf(story: RundownStory): Promise<Entry[]> {
    const { scripts, isMuted, onNewStory, onWarning, signal } = this.#tools;
    signal?.throwIfAborted();
    const item = await this.#reportOf(story);
    const outlines = await scripts.outlines(item, onNewStory).catch((error) => {
      // The system's faults, such as a full disk, have a code. Any other is a text that breaks the writer.
      if (error.code) throw error;
      onWarning?.(`A story was left out, since writing it failed: ${error.message}`);
      return [];
    });
    const entries: Entry[] = [];
    for (const [part, outline] of outlines.entries()) {
      const facts = factsOf(outline, [], outline.points.length);
      const text = outline.points.map(({ sentence }) => sentence).join(' ');
      if (item.kind === 'mail' && (await isMuted({ title: outline.title, text }))) continue;
      entries.push({
        story,
        item,
        part,
        parts: outlines.length,
        outline,
        turns: [],
        facts,
        depth: 0,
        isUpdate: story.isUpdate,
      });
    }
    if (entries.length === 0)
      this.withdraw(
        item,
        outlines.length > 0 ? 'It is about a subject that you muted.' : 'It holds nothing that can be read on air.',
      );
    return entries;
  }

  /** A story is told from one report alone, so that two outlets' words are never joined into a claim that neither made. */
  async #reportOf({ items }: RundownStory): Promise<Item> {
    const { articles, linkSites } = this.#tools;
    if (items[0].kind !== 'feed') return items[0];
    const read: Item[] = [];
    for (const item of items.slice(0, MOST_PAGES)) {
      const report = await articles.expand(item, { isLinkSite: linkSites.has(item.sourceTitle) });
      if (!isTeaser(report.text)) return report;
      read.push(report);
    }
    return read.reduce((fullest, report) => (report.text.length > fullest.text.length ? report : fullest));
  }
}
