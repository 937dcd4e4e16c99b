import { termsOf } from '../../rundown/words.ts';
import { countWords } from '../wording.ts';
import type { Copy } from './copy.ts';
import { addressesReader, speaksAsWriter } from './credit.ts';
import type { Edit } from './edit.ts';
import { isInHeadlineTense } from './grammar.ts';
import type { Passage } from './passages.ts';
import { quotesIn } from './quotes.ts';
import type { Report } from './report.ts';

/** While this many passages are left to choose from, a mouthful is passed over. */
const PLENTY = 5;
/** The first facts are hard to do without. */
const OPENING_FACTS = 3;
const MOUTHFUL_WORDS = { opening: 33, later: 28 };

/** A report's passages that have not had their turn. */
export interface Queue {
  report: Report;
  waiting: Passage[];
}

/** Tells up to `count` more facts of a report, and then one that would be lost if parted from them. */
export function tellRun(copy: Copy, { report, waiting }: Queue, count: number): number {
  const isEasy = ({ sentences }: Edit) => {
    const most = copy.facts.length < OPENING_FACTS ? MOUTHFUL_WORDS.opening : MOUTHFUL_WORDS.later;
    return waiting.length < PLENTY || sentences.every((text) => countWords(text) < most);
  };
  const tell = (passage: Passage | undefined, wanted: (edited: Edit) => boolean) =>
    passage !== undefined && isWorthTelling(copy, passage, report) && copy.tell(passage, report, wanted);
  let told = 0;
  while (told < count && waiting.length > 0) {
    if (tell(waiting.shift(), isEasy)) told++;
  }
  if (!tell(waiting[0], (edited) => edited.continues && isEasy(edited))) return told;
  waiting.shift();
  return told + 1;
}

const isInOwnWords = (text: string) => /“[^”]{45}/.test(text) || speaksAsWriter(text) || addressesReader(text);

function isWorthTelling(copy: Copy, passage: Passage, report: Report): boolean {
  const { text } = passage;
  const isFirst = passage === report.passages[0] || (passage.previous === null && report.item.kind === 'mail');
  const isNext = copy.isNext(passage, report);
  const isThin =
    termsOf(text).size < (isNext ? 4 : 5) || countWords(text) < (speaksAsWriter(text) && !report.isPersonal ? 12 : 7);
  const staysOnSubject =
    isNext || isFirst || copy.familiarTerms(text) >= (copy.facts.length < 2 || report.item.kind === 'mail' ? 1 : 2);
  const isQuoteAfterQuote = isInOwnWords(text) && copy.facts.slice(-2).some((fact) => isInOwnWords(fact.text));
  // A listener cannot hear where each of several snippets begins and ends.
  const isPatchwork = quotesIn(text).length > 2 && !isFirst;
  // "Leaders share memories" describes another outlet's page, and is no news.
  const isCaption =
    !isNext &&
    report.passages.length <= 2 &&
    copy.facts.length > 0 &&
    copy.facts[0]?.item !== report.index &&
    isInHeadlineTense(text);
  return !isCaption && !isThin && !isPatchwork && staysOnSubject && !isQuoteAfterQuote;
}
