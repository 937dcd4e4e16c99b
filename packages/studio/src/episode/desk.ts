import type { RundownStory } from '../rundown/index.ts';
import { WRITER_VERSION } from '../script/index.ts';
import type { StoryScript, Telling } from '../script/types.ts';
import type { Shelf, Slot } from '../shelf.ts';
import { type Item, PUBLIC_SCOPE, type Scope, type Story } from '../types.ts';
import type { Articles } from './articles.ts';

const MAX_ITEMS_A_STORY = 8;
/** Pages fetched for one story. More outlets add little that the first ones lack. */
const MAX_PAGES_A_STORY = 2;

/** A written story that has, or may get, a place in the show. */
export interface Entry extends Telling {
  group: RundownStory;
}

export interface Desk {
  shelf: Shelf;
  articles: Articles;
  linkSites: Set<string>;
  listenerScope: Scope;
  /** Called for a story that nobody has had written before, and so has no clips either. */
  onNewStory?: () => void;
}

/** Reads a story's articles and writes it, or finds it already written for another listener. */
export async function writeEntry(group: RundownStory, desk: Desk): Promise<Entry> {
  const reports = distinctReports(group.items);
  const items = await Promise.all(
    reports.map((item, index) =>
      index < MAX_PAGES_A_STORY
        ? desk.articles.expand(item, { isLinkSite: desk.linkSites.has(item.sourceTitle) })
        : item,
    ),
  );
  // A shared article keeps the first place; otherwise the fullest report has it.
  if (items[0]?.kind === 'feed') items.sort((a, b) => b.text.length - a.text.length);
  const story = { items } as Story;
  const scope = scopeOf(items, desk.listenerScope);
  const script = await desk.shelf.onceJson<StoryScript>(storySlot({ story, scope }), async () => {
    desk.onNewStory?.();
    const { writeStory } = await import('../script/story/index.ts');
    return writeStory(story);
  });
  return { group, story, script, scope, depth: 0 };
}

export function storySlot({ story, scope }: Pick<Telling, 'story' | 'scope'>, ...variant: unknown[]): Slot {
  const texts = story.items.map(({ id, scope, offeredBefore, ...content }) => content);
  return { scope, kind: 'stories', key: [WRITER_VERSION, texts, ...variant] };
}

/** One report from each outlet first, then second reports; a copy of a report is left out. */
function distinctReports(items: Item[]): Item[] {
  const firstOf = (same: (a: Item, b: Item) => boolean) => (item: Item) =>
    items.find((other) => same(item, other)) === item;
  const isOriginal = firstOf((a, b) => a.title === b.title && (a.sourceTitle === b.sourceTitle || a.url === b.url));
  const isOutletsFirst = firstOf((a, b) => a.sourceTitle === b.sourceTitle);
  return items
    .filter(isOriginal)
    .sort((a, b) => Number(isOutletsFirst(b)) - Number(isOutletsFirst(a)))
    .slice(0, MAX_ITEMS_A_STORY);
}

/** The narrowest scope whose deletion takes the story with it. */
function scopeOf(items: Item[], listenerScope: Scope): Scope {
  const [only = PUBLIC_SCOPE, ...others] = new Set(
    items.map((item) => item.scope).filter((scope) => scope !== PUBLIC_SCOPE),
  );
  return others.length > 0 ? listenerScope : only;
}
