import { shareKnown, termsOf } from '../../rundown/words.ts';
import type { Statement } from '../types.ts';
import { countWords } from '../wording.ts';
import type { Copy } from './copy.ts';
import { addressesReader, isJudgement, speaksAsWriter } from './credit.ts';
import type { Edit } from './edit.ts';
import { plainTitle, verbOf } from './headline.ts';
import type { Passage } from './passages.ts';
import { withFullStop } from './quotes.ts';
import type { Report } from './report.ts';
import { isCommand } from './unfit.ts';

const MAX_FACTS = 14;
/** How far down the news may be, under an anecdote or a scene. */
const OPENING_PASSAGES = 5;
/** A sentence that covers this much of the headline tells the news. */
const COVERS_TITLE = { first: 0.28, further: 0.5, summary: 0.45 };
/** Facts from one outlet before another is heard: the first outlet sets the story out. */
const RUN = { lead: 3, other: 1 };

const PLENTY = 12;
const EASY_WORDS = 30;

/** Tells one event: the news, then each outlet's account in its own order, taking turns. */
export function tellArticle(copy: Copy, reports: [Report, ...Report[]], headlines: Statement[]): void {
  const opening = open(copy, reports, headlines);
  const queues = [opening.report, ...reports.filter((report) => report !== opening.report)].map((report) => ({
    report,
    waiting: report.passages.slice(report === opening.report ? opening.resumeAt : 0),
  }));
  const fullest = queues.reduce((a, b) => (b.waiting.length > a.waiting.length ? b : a));
  const others = queues.filter((queue) => queue !== fullest);
  if (queues[0] && queues[0] !== fullest) tellRun(copy, queues[0], RUN.other);
  while (copy.facts.length < MAX_FACTS && queues.some(({ waiting }) => waiting.length > 0)) {
    tellRun(copy, fullest, RUN.lead);
    for (let heard = 0; heard < 2 && others.some(({ waiting }) => waiting.length > 0); ) {
      const next = others.shift() as (typeof others)[number];
      others.push(next);
      // Nothing but the first report may begin a story.
      heard +=
        copy.facts.length > 0
          ? tellRun(copy, next, next.waiting.length > 4 ? 2 : RUN.other)
          : next.waiting.splice(0).length;
    }
  }
  copy.facts.splice(MAX_FACTS);
}

function open(
  copy: Copy,
  reports: [Report, ...Report[]],
  headlines: Statement[],
): { report: Report; resumeAt: number } {
  const [lead] = reports;
  const tellsTheNews = (report: Report, at: number) => {
    const passage = report.passages[at];
    return (
      passage !== undefined && copy.tell(passage, report, ({ sentences }) => isTheNews(sentences.join(' '), at, report))
    );
  };
  const candidates = lead.item.kind === 'feed' ? reports : [lead];
  for (const report of candidates) if (!report.isPersonal && tellsTheNews(report, 0)) return { report, resumeAt: 1 };
  for (let at = 1; at < OPENING_PASSAGES && !lead.isPersonal; at++) {
    if (tellsTheNews(lead, at)) return { report: lead, resumeAt: at + 1 };
  }
  for (const report of candidates) {
    const headline = headlines.find(({ item }) => item === report.index);
    if (!headline) continue;
    copy.tellHeadline(headline, report);
    return { report, resumeAt: 0 };
  }
  copy.beginTopic(titleSignpost(lead));
  return { report: lead, resumeAt: 0 };
}

function isTheNews(text: string, at: number, { item, passages }: Report): boolean {
  const title = termsOf(item.title);
  const covered = title.size > 2 ? shareKnown(title, termsOf(text)) : 0;
  if (/: “/.test(text)) return false;
  if (at > 0) return covered >= COVERS_TITLE.further && !/\b(had|also)\b/.test(text);
  // A summary often leaves the news to its headline.
  if (passages.length <= 2) {
    const sharesVerb = termsOf(verbOf(item.title) ?? '').intersection(termsOf(text)).size > 0;
    return covered >= (sharesVerb ? COVERS_TITLE.first : COVERS_TITLE.summary);
  }
  return covered >= COVERS_TITLE.first || (covered > 0 && /\b(on )?[A-Z]\w+day\b/.test(text));
}

/** A feature has no news to lead with, so its title says what it is about. */
function titleSignpost({ item, index, text, isPersonal }: Report): Statement | null {
  const title = plainTitle(item.title);
  if (!title || text.startsWith(item.title.slice(0, 25))) return null;
  const isWritersOwn =
    isPersonal || speaksAsWriter(title) || addressesReader(title) || isJudgement(title) || /^[‘“]/.test(title);
  const isBillboard = !isWritersOwn && !isCommand(title) && countWords(title) >= 4;
  return { text: `${isBillboard ? '' : 'It’s headlined: '}${withFullStop(title)}`, item: index, evidence: item.title };
}

/** Tells up to `count` more facts of a report, and then any that would be lost if parted from them. */
export function tellRun(
  copy: Copy,
  { report, waiting }: { report: Report; waiting: Passage[] },
  count: number,
): number {
  let told = 0;
  for (let passage = waiting[0]; passage && told <= count; passage = waiting[0]) {
    const isNext = copy.isNext(passage, report);
    if (told === count) {
      if (isNext && copy.tell(passage, report, (edited) => edited.continues && isWorthTelling(copy, passage, report))) {
        waiting.shift();
        told++;
      }
      break;
    }
    waiting.shift();
    // While there is plenty to choose from, a mouthful is passed over.
    const isEasy = ({ sentences }: Edit) =>
      waiting.length < PLENTY || copy.facts.length < 2 || sentences.every((text) => countWords(text) <= EASY_WORDS);
    if (isWorthTelling(copy, passage, report) && copy.tell(passage, report, isEasy)) told++;
  }
  return told;
}

const isQuotation = (text: string) => /“[^”]{45}/.test(text);

function isWorthTelling(copy: Copy, passage: Passage, report: Report): boolean {
  const { text } = passage;
  const isFirst = passage === report.passages[0] || (passage.previous === null && report.item.kind === 'mail');
  const isNext = copy.isNext(passage, report);
  const isThin = termsOf(text).size < (isNext ? 4 : 5) || countWords(text) < 7;
  const staysOnSubject =
    isNext || isFirst || copy.familiarTerms(text) >= (copy.facts.length < 2 || report.item.kind === 'mail' ? 1 : 2);
  const isQuoteAfterQuote =
    (isQuotation(text) || speaksAsWriter(text) || addressesReader(text)) &&
    copy.facts.slice(-2).some((fact) => isQuotation(fact.text));
  return !isThin && staysOnSubject && !isQuoteAfterQuote;
}
