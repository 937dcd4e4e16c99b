import type { Statement } from '../types.ts';
import { spokenOutlet } from '../wording.ts';
import type { Copy } from './copy.ts';
import { open } from './opening.ts';
import type { Report } from './report.ts';
import { type Queue, tellRun } from './run.ts';

const MAX_FACTS = 14;
/** The fullest report gives this many facts, then the other outlets add theirs. */
const MAIN_RUN = 3;
const OTHERS_RUN = 2;

/** Tells one event: the news, then each outlet's account in its own order, taking turns. */
export function tellArticle(copy: Copy, reports: [Report, ...Report[]], headlines: Statement[]): void {
  const opening = open(copy, reports, headlines);
  const first = queueOf(opening.report, reports, opening.resumeAt);
  const queues = reports.map((report) => (report === first.report ? first : queueOf(report, reports, 0)));
  const main = queues.reduce((a, b) => (b.waiting.length > a.waiting.length ? b : a), first);
  const others = queues.filter((queue) => queue !== main);

  // A title was only announced, or the fullest report is another outlet's: the opening report goes on first.
  if (copy.facts.length === 0 || first !== main) tellRun(copy, first, 1);
  if (copy.facts.length === 0) copy.beginTopic(null);
  // Under a bare headline, the other outlets' summaries say more than the middle of an article does.
  const isBareHeadline = opening.resumeAt === 0 && copy.facts.length === 1 && first === main;
  if (isBareHeadline && tellRun(copy, { ...main, waiting: main.waiting.splice(0, 1) }, 1) === 0)
    tellOthers(copy, others);

  while (copy.facts.length < MAX_FACTS && queues.some(({ waiting }) => waiting.length > 0)) {
    tellRun(copy, main, MAIN_RUN);
    tellOthers(copy, others);
  }
  copy.facts.splice(MAX_FACTS);
}

/** What a report passes on from another of the story's outlets is left for that outlet to say. */
function queueOf(report: Report, reports: Report[], from: number): Queue {
  const nameOf = ({ item }: Report) => spokenOutlet(item.sourceTitle).replace(/^the /i, '');
  const others = reports.map(nameOf).filter((name) => name !== nameOf(report));
  return {
    report,
    waiting: report.passages.slice(from).filter(({ text }) => !others.some((name) => text.includes(name))),
  };
}

/** Whoever has been heard goes to the back of `others`. */
function tellOthers(copy: Copy, others: Queue[]): void {
  let told = 0;
  while (told < OTHERS_RUN && others.some(({ waiting }) => waiting.length > 0)) {
    const next = others.shift() as Queue;
    others.push(next);
    told += tellRun(copy, next, next.waiting.length > OTHERS_RUN * 2 ? OTHERS_RUN : 1);
  }
}
