import { shareKnown, termsOf } from '../../rundown/words.ts';
import type { Item } from '../../types.ts';
import type { Signpost, Statement } from '../types.ts';
import { countWords } from '../wording.ts';
import type { Copy } from './copy.ts';
import { addressesReader, isJudgement, speaksAsWriter } from './credit.ts';
import { plainTitle, verbOf } from './headline.ts';
import { withFullStop } from './quotes.ts';
import type { Report } from './report.ts';
import { isCommand } from './unfit.ts';

/** How far down the news may be, under an anecdote or a scene. */
const OPENING_PASSAGES = 5;
/** A sentence that covers this much of the title tells the news. */
const COVERS_TITLE = { first: 0.28, further: 0.5, summary: 0.45, summaryWithoutVerb: 0.7 };
const SETS_THE_SCENE =
  /^(For (a while|years|decades|months|as long)|During|If|When|Once|Imagine|A few \w+ ago|Back in)\b/;
const GUIDE = /^(How to|What to|The (\d+ )?(best|most)|\d+ (ways|things|tips|reasons))\b/i;
/** Longer than this, it is an article's opening and not a summary. */
const SUMMARY_WORDS = 24;

/** Leads with a sentence that tells the news, else with a headline, else under the title. */
export function open(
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
  for (const report of candidates.toSorted((a, b) => Number(a.isPersonal) - Number(b.isPersonal))) {
    if (tellsTheNews(report, 0)) return { report, resumeAt: 1 };
  }
  for (let at = 1; at < OPENING_PASSAGES && !lead.isPersonal; at++) {
    if (tellsTheNews(lead, at)) return { report: lead, resumeAt: at + 1 };
  }
  for (const report of candidates) {
    const headline = headlines.find(({ item }) => item === report.index);
    if (!headline) continue;
    copy.tellHeadline(headline, report);
    return { report, resumeAt: 0 };
  }
  copy.isFeature = true;
  copy.beginTopic(titleSignpost(lead));
  return { report: lead, resumeAt: 0 };
}

function isTheNews(text: string, at: number, { item, passages, isPersonal }: Report): boolean {
  const title = termsOf(item.title);
  const covered = title.size > 2 ? shareKnown(title, termsOf(text)) : 0;
  if (/: “/.test(text) || GUIDE.test(item.title)) return false;
  if (isPersonal) return covered >= COVERS_TITLE.further && !speaksAsWriter(text) && verbOf(item.title) !== undefined;
  if (at > 0) return covered >= COVERS_TITLE.further && !/\b(had|also)\b/.test(text);
  // A summary often leaves the news to its headline.
  if (passages.length <= 2) {
    const verb = verbOf(item.title);
    if (!verb || countWords(text) > SUMMARY_WORDS) return covered >= COVERS_TITLE.summary;
    const sharesVerb = termsOf(verb).intersection(termsOf(text)).size > 0;
    return covered >= (sharesVerb ? COVERS_TITLE.first : COVERS_TITLE.summaryWithoutVerb);
  }
  if (SETS_THE_SCENE.test(text)) return false;
  if (covered > 0 && /\b(on )?[A-Z]\w+day\b/.test(text)) return true;
  const hasJustHappened = /^[^,]+ ha(s|ve) \w+ed\b/.test(text);
  return covered >= (lacksSubject(text, item) && !hasJustHappened ? COVERS_TITLE.further : COVERS_TITLE.first);
}

/** The headline is about someone whom the sentence does not mention. */
function lacksSubject(text: string, item: Item): boolean {
  const [subject = ''] = termsOf(item.title);
  const name = /^\p{Lu}\p{L}+/u.exec(item.title)?.[0];
  const isName = name !== undefined && new RegExp(`[\\p{Ll},] ${name}\\b`, 'u').test(item.text);
  return isName && !termsOf(text).has(subject);
}

/** A feature has no news to lead with, so its title says what it is about. */
export function titleSignpost({ item, index, text, isPersonal }: Report): Signpost | null {
  const title = plainTitle(item.title);
  if (!title || /\b(today|tonight|tomorrow|yesterday)\b/i.test(title) || text.startsWith(item.title.slice(0, 25)))
    return null;
  const isWritersOwn =
    isPersonal || speaksAsWriter(title) || addressesReader(title) || isJudgement(title) || /^[‘“]/.test(title);
  const isStatement = verbOf(title) !== undefined && !/^(How|Why|What)|:/.test(title);
  const speaksForItself =
    !isWritersOwn &&
    !isCommand(title) &&
    countWords(title) >= 4 &&
    (isStatement || /^[^:.]*\?$|^(How|Why) [^:]+$/.test(title));
  return {
    text: withFullStop(title),
    item: index,
    evidence: item.title,
    ...(!speaksForItself && { announcedAs: 'title' }),
  };
}
