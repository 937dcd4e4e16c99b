import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Row } from '../../bench/report.ts';
import { loadMorning } from './mornings.ts';
import { rankedStories, STORIES_A_SHOW, type Tools } from './show.ts';

interface Labelled {
  items: { link: string }[];
  related?: { link: string }[];
}

/** How a 20-minute show groups the labelled morning's items. The labels are model-made and not exhaustive. */
export async function measureGrouping(corpus: string, tools: Tools): Promise<Row[]> {
  const labelled: Labelled[] = JSON.parse(readFileSync(join(corpus, 'newsday', 'stories.json'), 'utf8')).groups;
  const ranked = await rankedStories(loadMorning(corpus, 'newsday'), tools);
  const stories = ranked.slice(0, 2 * STORIES_A_SHOW).map(({ items }) => items.map(({ id }) => id));
  const has = (entries: { link: string }[], id: string) => entries.some(({ link }) => link === id);
  const timesTold = labelled.map((group) => stories.filter((ids) => ids.some((id) => has(group.items, id))).length);
  const wronglyMerged = stories.filter(
    (ids) =>
      ids.length > 1 &&
      !labelled.some((group) => ids.every((id) => has([...group.items, ...(group.related ?? [])], id))),
  );
  for (const ids of wronglyMerged) console.error('Merged without a label:', ids);
  return [
    {
      what: `newsday, first ${stories.length} stories: labelled groups told twice; merges with no common label`,
      result: `${timesTold.filter((times) => times > 1).length}; ${wronglyMerged.length}`,
      target: '0; 0',
    },
  ];
}
