import type { ShowPlan } from '../types.ts';

const MAX_CHARS = 72;
const LEAD_STORIES = 4;

/** The lead's headline, then the next stories by name. Where that leaves no room, all of them by name. */
export function titleOf({ tellings, kind }: ShowPlan): string {
  const [lead, ...others] = tellings.slice(0, LEAD_STORIES).map(({ script }) => script);
  if (!lead) return 'A quiet day';
  const prefix = kind === 'quiet' ? 'The week in review: ' : '';
  const names = [...new Set(others.flatMap(({ name }) => (name && !lead.title.includes(name) ? name : [])))];
  const titles = [lead.title, lead.name].flatMap((start) =>
    start ? [2, 1].map((count) => prefix + [start, ...names.slice(0, count)].join(' · ')) : [],
  );
  return titles.find((title) => names.length > 0 && title.length <= MAX_CHARS) ?? prefix + lead.title;
}
