import { splitSentences } from '../check/index.ts';
import { countWords } from '../wording.ts';
import { curlQuotes } from './quotes.ts';

const MAX_PARAGRAPH_CHARS = 6000;
const MAX_HEADING_WORDS = 14;
const BLOCK_PARAGRAPHS = 4;
const TRANSCRIPT = /^(Q|A|[A-Z]{2}|\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+( \([\d:]+\))?): /u;
/** After "said Ana Ruiz in the Courier", the rest of a paragraph goes on with her argument. */
const CITES_COMMENTATOR = /[,”] (said|says|writes) (\p{Lu}\S+ ){2,3}(in|on|at) (the )?\p{Lu}/u;

/** One sentence of an item, and where it stands in the item's text. */
export interface Passage {
  text: string;
  start: number;
  end: number;
  /** The sentence directly before it, unless a heading came between. */
  previous: Passage | null;
  /** It is someone else's words without saying so, as inside a quotation or in a block after a colon. */
  isQuoted: boolean;
}

export interface Section {
  heading: string | null;
  passages: Passage[];
}

export function sectionsOf(text: string): Section[] {
  let section: Section = { heading: null, passages: [] };
  const sections = [section];
  let sinceColon = Number.POSITIVE_INFINITY;
  for (const { 0: paragraph, index } of text.matchAll(/[^\n]+/g)) {
    if (isHeading(paragraph)) {
      section = { heading: paragraph.trim(), passages: [] };
      sections.push(section);
    } else {
      addSentences(
        section.passages,
        curlQuotes(paragraph.slice(0, MAX_PARAGRAPH_CHARS)),
        index,
        isBlockQuote(paragraph, sinceColon),
      );
    }
    if (isHeading(paragraph)) sinceColon = Number.POSITIVE_INFINITY;
    else sinceColon = /:\s*$/.test(paragraph) ? 1 : sinceColon + 1;
  }
  return withTeaser(sections, text);
}

/** Plain text does not show where a quoted block ends, so an "I" soon after a colon may still be someone else's. */
function isBlockQuote(paragraph: string, sinceColon: number): boolean {
  return sinceColon === 1 || (sinceColon <= BLOCK_PARAGRAPHS && /\b(I|[Ww]e|[Mm]y|[Oo]ur)\b/.test(paragraph));
}

function isHeading(paragraph: string): boolean {
  const words = countWords(paragraph);
  return words <= MAX_HEADING_WORDS && (words <= 2 || !/[.!:,;…]["”’')]?\s*$/.test(paragraph));
}

/** A feed's one-line summary often lacks its full stop, and is no heading. */
function withTeaser(sections: Section[], text: string): Section[] {
  const line = text.trim();
  if (line.includes('\n') || countWords(line) > 40 || !/[\p{L}\d]$/u.test(line)) return sections;
  const passages: Passage[] = [];
  addSentences(passages, curlQuotes(line), text.indexOf(line), false);
  const last = passages.at(-1);
  // A long one was more likely cut off than left without a stop.
  if (last && countWords(line) <= 22 && !/\b(the|an?|of|to|and|in|for|with|that)$/.test(line)) last.text += '.';
  return [{ heading: null, passages }];
}

function addSentences(passages: Passage[], paragraph: string, offset: number, inBlock: boolean): void {
  let position = 0;
  for (const text of splitSentences(paragraph)) {
    const start = paragraph.indexOf(text, position);
    if (start < 0) continue;
    position = start + text.length;
    const before = paragraph.slice(0, start);
    passages.push({
      text,
      start: offset + start,
      end: offset + position,
      previous: passages.at(-1) ?? null,
      isQuoted:
        inBlock ||
        TRANSCRIPT.test(paragraph) ||
        (CITES_COMMENTATOR.test(before) && !/\bsaid\b/.test(text)) ||
        before.lastIndexOf('“') > before.lastIndexOf('”'),
    });
  }
}
