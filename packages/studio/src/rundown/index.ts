import type { Item, Scope, ToldStory } from '../types.ts';
import type { Embedder } from './embedder.ts';
import { type Group, groupByEvent } from './group.ts';
import { isEnglish, isNews } from './newsworthy.ts';
import { rank } from './rank.ts';
import { type Candidate, gistOf, subjectOf } from './subject.ts';
import { rememberTold } from './told.ts';

export { isEnglish };

/** Twenty times what the longest show can tell. It bounds the work, however much the feeds hold. */
const MAX_CANDIDATES = 600;

export interface RundownRequest {
  /** Shared articles and mail, in the order to tell them. */
  personal: Item[];
  published: Item[];
  told: ToldStory[];
  now: Date;
  scope: Scope;
}

/** Stories in the order they earn a place in the show. Ranking goes only as far as the caller reads. */
export async function makeRundown(request: RundownRequest, embedder: Embedder): Promise<IteratorObject<Group>> {
  const toCandidate = async (item: Item): Promise<Candidate> => ({
    item,
    ...subjectOf(item.title, item.text, await embedder.embed(gistOf(item), item.scope)),
  });
  const [personal, published, wasTold] = await Promise.all([
    Promise.all(request.personal.map(toCandidate)),
    Promise.all(newestOfEachSource(request.published).map(toCandidate)),
    rememberTold(request.told, embedder, request.scope),
  ]);

  const groups = groupByEvent([...personal, ...published.filter((candidate) => !wasTold(candidate))]);
  for (const group of groups) group.sort(fullestFirst);
  const own = personal.flatMap((candidate) => groups.filter(([first]) => first === candidate));
  const others = groups.filter((group) => !own.includes(group));
  return (function* () {
    yield* own;
    yield* rank(others, request.now);
  })();
}

/** Sources take turns, so that a prolific one cannot use up the places. */
function newestOfEachSource(items: Item[]): Item[] {
  const timeOf = (item: Item) => item.publishedAt?.getTime() ?? 0;
  const bySource = Map.groupBy(
    items.toSorted((a, b) => timeOf(b) - timeOf(a)),
    (item) => item.sourceTitle,
  );
  const turns = [...bySource.values()].flatMap((own) =>
    own
      .values()
      .filter((item) => isNews(item) && isEnglish(item))
      .take(MAX_CANDIDATES)
      .map((item, turn) => ({ item, turn }))
      .toArray(),
  );
  return turns
    .sort((a, b) => a.turn - b.turn)
    .slice(0, MAX_CANDIDATES)
    .map(({ item }) => item);
}

function fullestFirst({ item: a }: Candidate, { item: b }: Candidate): number {
  return (
    Number(a.kind === 'feed') - Number(b.kind === 'feed') ||
    b.text.length - a.text.length ||
    a.title.localeCompare(b.title)
  );
}
