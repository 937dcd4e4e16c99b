import type { Statement } from '../types.ts';
import { countWords } from '../wording.ts';
import { tellRun } from './article.ts';
import type { Copy } from './copy.ts';
import { plainTitle } from './headline.ts';
import type { Section } from './passages.ts';
import { withFullStop } from './quotes.ts';
import type { Report } from './report.ts';

const MAX_FACTS = 30;
const LEAST_FACTS_A_TOPIC = 3;
const MAX_FACTS_A_TOPIC = 6;
const LEAST_TOPIC_WORDS = 45;
const NOT_NEWS =
  /\b(sponsor\w*|together with|presented by|partner\w*|a message from|advertis\w+|referrals?|share the|games?$|puzzles?|quiz|trivia|answer|jobs|recs|giveaway|classifieds|footnotes?)\b/i;
const SIGNPOSTS = [
  'First in it:',
  'Its next heading:',
  'Then:',
  'Further down:',
  'Also in it:',
  'Another heading:',
  'After that:',
  'Later on:',
];

/** The sections that hold a topic each. Fewer than two means that it is one article. */
export function topicsOf({ sections }: Report): Section[] {
  const isPaidFor = (at: number) =>
    NOT_NEWS.test(sections[at]?.heading ?? '') ||
    (sections[at - 1]?.passages.length === 0 && NOT_NEWS.test(sections[at - 1]?.heading ?? ''));
  return sections.filter(
    ({ passages }, at) => !isPaidFor(at) && countWords(passages.map(({ text }) => text).join(' ')) >= LEAST_TOPIC_WORDS,
  );
}

/** Tells the top of each topic in turn, under its heading. */
export function tellNewsletter(copy: Copy, report: Report, topics: Section[]): void {
  const share = Math.min(MAX_FACTS_A_TOPIC, Math.max(LEAST_FACTS_A_TOPIC, Math.floor(MAX_FACTS / topics.length) - 1));
  let signposts = 0;
  for (const { heading, passages } of topics) {
    if (copy.facts.length >= MAX_FACTS) break;
    const isFirst = copy.facts.length === 0;
    const lead = isFirst ? SIGNPOSTS[0] : SIGNPOSTS[1 + (signposts % (SIGNPOSTS.length - 1))];
    const signpost = signpostOf(heading, lead as string, report);
    if (!signpost && !isFirst) continue;
    copy.beginTopic(signpost);
    if (tellRun(copy, { report, waiting: [...passages] }, share) > 0 && !isFirst) signposts++;
  }
  copy.facts.splice(MAX_FACTS);
}

function signpostOf(heading: string | null, lead: string, { index, text }: Report): Statement | null {
  const title = heading && plainTitle(heading, text);
  return title ? { text: `${lead} ${withFullStop(title)}`, item: index, evidence: heading } : null;
}
