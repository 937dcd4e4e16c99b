import type { Embedder } from '../embedder/index.ts';
import { isEnglish } from '../english/index.ts';
import type { Item } from '../types.ts';
import { type Candidate, gistOf, subjectOf } from './subject.ts';

/** Twenty times what the longest show can tell. It bounds the work, however much the feeds hold. */
const MAX_CANDIDATES = 600;
const LANGUAGE_CHARS = 600;

/** The voices speak English only. */
export const isEnglishItem = ({ title, text }: Pick<Item, 'title' | 'text'>) =>
  isEnglish(`${title}\n${text}`.slice(0, LANGUAGE_CHARS));

export function toCandidates(items: Item[], embedder: Embedder): Promise<Candidate[]> {
  return Promise.all(
    items.map(async (item) => ({
      item,
      ...subjectOf(item.title, item.text, await embedder.embed(gistOf(item), item.scope)),
    })),
  );
}

/** Sources take turns, so that a prolific one cannot use up the places. */
export function newestOfEachSource(items: Item[]): Item[] {
  const timeOf = (item: Item) => item.publishedAt?.getTime() ?? 0;
  const bySource = Map.groupBy(
    items.toSorted((a, b) => timeOf(b) - timeOf(a)),
    (item) => item.sourceTitle,
  );
  const turns = [...bySource.values()].flatMap((own) =>
    own
      .values()
      .filter(isEnglishItem)
      .take(MAX_CANDIDATES)
      .map((item, turn) => ({ item, turn }))
      .toArray(),
  );
  return turns
    .sort((a, b) => a.turn - b.turn || a.item.sourceTitle.localeCompare(b.item.sourceTitle))
    .slice(0, MAX_CANDIDATES)
    .map(({ item }) => item);
}
