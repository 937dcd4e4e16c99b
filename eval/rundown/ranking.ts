import type { Row } from '../../bench/report.ts';
import type { LabelledItem, Morning } from './mornings.ts';
import { rankedStories, STORIES_A_SHOW, type Tools } from './show.ts';

const has = (weight: string) => (story: { items: LabelledItem[] }) =>
  story.items.some((item) => item.weight === weight);

/** Where the major stories and the filler of a labelled morning land. */
export async function measureRanking(morning: Morning, tools: Tools): Promise<Row[]> {
  const parts = {
    whole: morning.items,
    'tuning two thirds': morning.items.filter((item) => !item.isHeldOut),
    'held-out third': morning.items.filter((item) => item.isHeldOut),
  };
  const rows: Row[] = [];
  for (const [part, items] of Object.entries(parts)) {
    const stories = await rankedStories({ ...morning, items }, tools);
    // A part is a morning with fewer stories, so its show is shortened to match.
    const show = stories.slice(0, Math.round((STORIES_A_SHOW * items.length) / morning.items.length));
    const count = (weight: string) => items.filter((item) => item.weight === weight).length;
    rows.push({
      what: `fullday, ${part}: major stories in the first five (of ${count('major')} pages); filler in the first ${show.length} (of ${count('filler')})`,
      result: `${stories.slice(0, 5).filter(has('major')).length}; ${show.filter(has('filler')).length}`,
      ...(part === 'whole' && { baseline: '0; 2', target: '3 or more; 0' }),
    });
  }
  return rows;
}
