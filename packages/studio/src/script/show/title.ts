import type { ShowPlan } from '../types.ts';

const MAX_CHARS = 130;
const MAX_STORIES = 2;

export function titleOf({ tellings, kind }: ShowPlan): string {
  const [lead, ...others] = tellings.slice(0, MAX_STORIES).map(({ script }) => script.title);
  if (!lead) return 'A quiet day';
  const both = [lead, ...others].join(' · ');
  const stories = both.length <= MAX_CHARS ? both : lead;
  return kind === 'quiet' ? `The week in review: ${stories}` : stories;
}
