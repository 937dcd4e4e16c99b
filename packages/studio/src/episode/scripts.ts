import type { CacheKey, DiskCache } from '../cache/index.ts';
import type { LanguageModel } from '../language-model/index.ts';
import {
  type Embed,
  type Outline,
  outlinesOf,
  REMARK_TURNS,
  type Script,
  stopsOf,
  type Turn,
  WRITER_VERSION,
  writeRemark,
  writeTurn,
} from '../script/index.ts';
import type { Item } from '../types.ts';

/** As much of one story as a show needs from the language model. */
export interface Order {
  item: Item;
  /** Which of the item's outlines: a digest has several. */
  part: number;
  depth: number;
  wantsRemark: boolean;
}

/** Written stories, kept under their item's scope. Each turn is kept by itself, so shows of all lengths share the work. */
export class Scripts {
  readonly #cache: DiskCache;
  readonly #embed: Embed;

  constructor(cache: DiskCache, embed: Embed) {
    this.#cache = cache;
    this.#embed = embed;
  }

  /** `onNew` is called for an item that nobody has had written before, and so has no clips either. */
  outlines(item: Item, onNew?: () => void): Promise<Outline[]> {
    return this.#cache.onceJson(cacheKeyOf(item), () => {
      onNew?.();
      return outlinesOf(item, this.#embed);
    });
  }

  /** What the named model has written of a story so far. */
  async find({ item, part }: Pick<Order, 'item' | 'part'>, model: string): Promise<Script | undefined> {
    const outline = (await this.outlines(item))[part];
    if (!outline) return undefined;
    const turns: Turn[] = [];
    for (;;) {
      const turn = await this.#read<Turn>(cacheKeyOf(item, model, part, turns));
      if (!turn) break;
      turns.push(turn);
    }
    return { outline, turns, remark: await this.#read<string | null>(remarkKeyOf(item, model, part, turns)) };
  }

  /** Rejects with a NoAnswerError when the model stops. The turns that were finished are kept. */
  async write({ item, part, depth, wantsRemark }: Order, model: LanguageModel): Promise<void> {
    const outline = (await this.outlines(item))[part];
    if (!outline) return;
    const turns: Turn[] = [];
    while (turns.length < depthWithin(outline, depth)) {
      turns.push(
        await this.#cache.onceJson(cacheKeyOf(item, model.name, part, turns), () => writeTurn(model, outline, turns)),
      );
    }
    if (wantsRemark)
      await this.#cache.onceJson(remarkKeyOf(item, model.name, part, turns), () => writeRemark(model, outline, turns));
  }

  async #read<T>(cacheKey: CacheKey): Promise<T | undefined> {
    const bytes = await this.#cache.find(cacheKey);
    return bytes && JSON.parse(bytes.toString());
  }
}

/** The nearest depth at which the story may end. */
export function depthWithin(outline: Outline, depth: number): number {
  return stopsOf(outline).reduce((best, stop) => (Math.abs(stop - depth) <= Math.abs(best - depth) ? stop : best));
}

export const isWritten = ({ depth, wantsRemark }: Order, script: Script | undefined) =>
  script !== undefined &&
  script.turns.length >= depthWithin(script.outline, depth) &&
  !(wantsRemark && script.remark === undefined);

/** A turn is named by those before it, so it is never joined to lines that it did not follow. */
export function cacheKeyOf(item: Item, ...variant: unknown[]): CacheKey {
  const { kind, title, text, summary, url, publishedAt, categories, sourceTitle, scope } = item;
  return {
    scope,
    kind: 'stories',
    key: [WRITER_VERSION, kind, title, text, summary, url, publishedAt, categories, sourceTitle, ...variant],
  };
}

const remarkKeyOf = (item: Item, model: string, part: number, turns: Turn[]) =>
  cacheKeyOf(item, model, part, 'remark', turns.slice(0, REMARK_TURNS));
