import { readFileSync } from 'node:fs';
import type { Row } from '../../bench/report.ts';
import type { LabelledItem, Morning } from './mornings.ts';
import { NO_CHOICES, rankedStories, STORIES_A_SHOW, type Tools } from './show.ts';

const TAPS = 3;

/** Which of the morning's pages each labelled mute removes. */
export async function measureMutes(morning: Morning, tools: Tools): Promise<Row[]> {
  const pagesTold = async (mutes: string[]) =>
    (await rankedStories(morning, tools, { preferences: { ...NO_CHOICES, mutes } })).flatMap((story) => story.items);
  const all = await pagesTold([]);
  const labels = readFileSync(new URL('../data/mutes.txt', import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  const results: { item: LabelledItem; isAbout: boolean; isRemoved: boolean }[] = [];
  for (const [mute = '', about = '', either = ''] of labels.map((line) => line.split('|').map((part) => part.trim()))) {
    const left = await pagesTold([mute]);
    for (const item of all) {
      const isListed = (list: string) => list.split(' ').includes(item.file?.split('.')[0] ?? 'no page');
      if (isListed(either)) continue;
      const [isAbout, isRemoved] = [isListed(about), !left.includes(item)];
      if (isAbout !== isRemoved) console.error(`"${mute}" ${isRemoved ? 'removed' : 'left'}: ${item.title}`);
      results.push({ item, isAbout, isRemoved });
    }
  }
  return [false, true].map((isHeldOut) => {
    const part = results.filter(({ item }) => item.isHeldOut === isHeldOut);
    const removed = (isAbout: boolean) =>
      part.filter((result) => result.isAbout === isAbout && result.isRemoved).length;
    return {
      what: `${labels.length} mutes, ${isHeldOut ? 'held-out' : 'tuning'} pages: those on the subject removed; others removed`,
      result: `${removed(true)} of ${part.filter(({ isAbout }) => isAbout).length}; ${removed(false)}`,
      target: 'all; 0',
    };
  });
}

/** Taps a topic's first three stories, and compares the shows that the rest of the morning gives with the taps and without. */
export async function measureTaps(morning: Morning, tools: Tools): Promise<Row[]> {
  const ranked = await rankedStories(morning, tools);
  const rows: Row[] = [];
  for (const topic of new Set(morning.items.map((item) => item.labelledTopic))) {
    const isOnTopic = (story: { items: [LabelledItem, ...LabelledItem[]] }) => story.items[0].labelledTopic === topic;
    const tapped = ranked.filter(isOnTopic).slice(0, TAPS);
    const items = morning.items.filter((item) => !tapped.some((story) => story.items.includes(item)));
    const taps = tapped.map(({ items: [{ title, text }] }) => `${title}\n${text}`);
    const figures: string[] = [];
    for (const choices of [{}, { lessLike: taps }, { moreLike: taps }]) {
      const stories = await rankedStories({ ...morning, items }, tools, { preferences: { ...NO_CHOICES, ...choices } });
      const places = stories.flatMap((story, index) => (isOnTopic(story) ? index + 1 : []));
      const mean = places.reduce((sum, place) => sum + place, 0) / places.length;
      figures.push(`${places.filter((place) => place <= STORIES_A_SHOW).length} (${Math.round(mean)})`);
    }
    rows.push({
      what: `${topic} stories among the next ${STORIES_A_SHOW} (mean place): after three taps of "less"; of "more"`,
      result: figures.slice(1).join('; '),
      baseline: figures[0],
    });
  }
  return rows;
}
