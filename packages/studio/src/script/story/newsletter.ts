import { shareKnown } from '../../rundown/words.ts';
import type { Statement } from '../types.ts';
import { countWords } from '../wording.ts';
import type { Copy } from './copy.ts';
import { speaksAsWriter } from './credit.ts';

import { plainTitle } from './headline.ts';
import { titleSignpost } from './opening.ts';
import type { Section } from './passages.ts';
import { withFullStop } from './quotes.ts';
import type { Report } from './report.ts';
import { tellRun } from './run.ts';
import { isCommand } from './unfit.ts';

const MAX_FACTS = 30;
const LEAST_FACTS_A_TOPIC = 3;
const MAX_FACTS_A_TOPIC = 6;
const LEAST_TOPIC_WORDS = 45;
const NOT_NEWS =
  /\b(sponsor\w*|together with|presented by|partner\w*|a message from|advertis\w+|referrals?|share the|games?$|puzzles?|quiz|trivia|answer|jobs|recs|giveaway|classifieds|footnotes?|links|what else)\b/i;
/** A section that shares this much with the one before it is more of the same topic. */
const SAME_TOPIC = 0.15;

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
  let previous: Section | null = null;

  for (const topic of topics) {
    if (copy.facts.length >= MAX_FACTS) break;
    const queue = { report, waiting: [...topic.passages] };
    if (previous && continuesTopic(topic, previous)) {
      tellRun(copy, queue, 1);
      continue;
    }
    const signpost = signpostOf(topic.heading, report);
    if (!signpost && previous) continue;
    copy.beginTopic(signpost ? { ...signpost, ...(previous && { announcedAs: 'topic' }) } : titleSignpost(report));
    if (tellRun(copy, queue, share) === 0) {
      copy.beginTopic(null);
      continue;
    }

    previous = topic;
  }
  copy.facts.splice(MAX_FACTS);
}

function continuesTopic(section: Section, previous: Section): boolean {
  const names = ({ passages }: Section) =>
    new Set(passages.slice(0, 3).flatMap(({ text }) => text.match(/(?<=[\w,] )\p{Lu}\p{Ll}{2,}/gu) ?? []));
  const known = names(previous);
  const opening = section.passages[0]?.text ?? '';
  const isSubheading = countWords(section.heading ?? '') <= 4 && !/\s\p{Lu}/u.test(section.heading ?? '');
  return (
    isSubheading && [...known].some((name) => opening.includes(name)) && shareKnown(names(section), known) >= SAME_TOPIC
  );
}

function signpostOf(heading: string | null, { index }: Report): Statement | null {
  if (!heading) return null;
  const title = plainTitle(/^[\p{Lu} ]{5,}$/u.test(heading) ? heading.toLowerCase() : heading);
  const isHeading =
    title &&
    !isCommand(title) &&
    !speaksAsWriter(title) &&
    !/^(It|He|She|They|His|Her|This|That|If|And|But)\b/.test(title);
  return isHeading ? { text: withFullStop(title), item: index, evidence: heading } : null;
}
