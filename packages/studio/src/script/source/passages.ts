import {
  countWords,
  isTerm,
  type Reported,
  reportedIn,
  splitSentences,
  type Token,
  tokensOf,
  withCurlyQuotes,
} from '../../english/index.ts';
import { withoutDateline, withoutPrintMarks } from './print.ts';

/** One sentence of a source. */
export interface Passage {
  /** Word for word. */
  evidence: string;
  /** Without what only print can show, and with its quotation marks in pairs. */
  text: string;
  tokens: Token[];
  terms: Set<string>;
  reported: Reported | null;
  paragraph: number;
}

export interface Section {
  heading: string | null;
  passages: Passage[];
}

/** Longer than any sentence that could be followed by ear. It also bounds the tagger's work. */
const MAX_SENTENCE_CHARS = 700;
const DATELINE_PARAGRAPHS = 5;
const MAX_HEADING_WORDS = 14;
const SENTENCE_END = /[.!?][”’')\]]*$/;

export function passageOf(evidence: string, paragraph: number, quoted = withCurlyQuotes(evidence)): Passage {
  const text = withoutPrintMarks(quoted);
  const tokens = tokensOf(text);
  const terms = new Set(tokens.filter(isTerm).map(({ stem }) => stem));
  return { evidence, text, tokens, terms, reported: reportedIn(tokens), paragraph };
}

export const isWholeSentence = ({ text }: Pick<Passage, 'text'>) => SENTENCE_END.test(text) && !text.endsWith('...');

/** A text's sentences, under their headings. A heading is a short paragraph that does not end as a sentence does. */
export function sectionsOf(text: string): Section[] {
  const sections: Section[] = [{ heading: null, passages: [] }];
  for (const [index, paragraph] of text.split('\n').filter(Boolean).entries()) {
    const isHeading = countWords(paragraph) <= MAX_HEADING_WORDS && !SENTENCE_END.test(withCurlyQuotes(paragraph));
    if (isHeading) sections.push({ heading: paragraph, passages: [] });
    else sections.at(-1)?.passages.push(...passagesOf(paragraph, index));
  }
  return sections;
}

/** A quotation that runs over several sentences is closed and opened again around each. */
export function passagesOf(printed: string, index: number): Passage[] {
  const paragraph = index < DATELINE_PARAGRAPHS ? withoutDateline(printed) : printed;
  const curly = withCurlyQuotes(paragraph);
  let end = 0;
  let isOpen = false;
  return splitSentences(paragraph).flatMap((evidence) => {
    const start = paragraph.indexOf(evidence, end);
    end = start + evidence.length;
    const opened = (isOpen ? '“' : '') + curly.slice(start, end);
    isOpen = opened.lastIndexOf('“') > opened.lastIndexOf('”');
    return evidence.length > MAX_SENTENCE_CHARS ? [] : [passageOf(evidence, index, isOpen ? `${opened}”` : opened)];
  });
}
