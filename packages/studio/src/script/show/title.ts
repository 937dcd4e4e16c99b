import type { ShowPlan } from '../types.ts';

const MAX_CHARS = { headline: 72, title: 96 };
const LEAST_CHARS = 28;
/** What follows these only adds to a headline, unless it takes something back. */
const CLAUSE = /,? (?=(?:after|amid|as|because|following|while) )/g;
const QUALIFIES = /\b(says?|said|claims?|not|no|but|if|den\w+|alleg\w+|reports?|finds?)\b/i;

/** The lead's headline, and the next story's where both fit whole. */
export function titleOf({ tellings, kind }: ShowPlan): string {
  const [lead, second] = tellings.map(({ outline }) => outline);
  if (!lead) return 'A quiet day';
  const first = (kind === 'quiet' ? 'The week in review: ' : '') + shortened(lead.title);
  if (!second) return first;
  const both = `${first} · ${shortened(second.title)}`;
  if (second.kind !== 'view' && both.length <= MAX_CHARS.title) return both;
  return /[.?!]['’”]?$/.test(first) ? first : `${first}, and more`;
}

function shortened(headline: string): string {
  if (headline.length <= MAX_CHARS.headline) return headline;
  const end = [...headline.matchAll(CLAUSE)].find(({ index }) => {
    const tail = headline.slice(index);
    return index >= LEAST_CHARS && !QUALIFIES.test(tail) && !/^[^“‘]*(”|['’](?!\p{L}))/u.test(tail);
  });
  return headline.slice(0, end?.index);
}
