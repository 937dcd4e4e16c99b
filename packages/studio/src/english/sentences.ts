import { wordSet } from './words.ts';

const ABBREVIATIONS = wordSet(
  `mr mrs ms mx dr prof st mt ft sen sens rep reps gov gen lt col maj sgt capt cmdr adm cpl pvt det insp supt rev fr hon
  pres amb atty sec vs v approx ca cf eg ie e.g i.e jan feb aug sept sep oct nov dec`,
);
/** These stand inside a sentence as often as at its end. */
const AMBIGUOUS = /^(?:(?:\p{L}{1,2}\.)+\p{L}|\p{Lu}|inc|corp|co|ltd|bros|jr|sr|etc|ave|blvd|calif|fla|mass|dept)$/u;
const OPENER =
  /^["“‘']?(?:The|A|An|It|Its|He|She|They|We|I|But|And|In|On|At|That|This|These|Those|There|His|Her|Their|As|If|When|While|After|However|For|Some|Now|So|Yet)\b(?!\.)/;
const ENDING = /(?<![.!?…])[.!?…]+["”’')\]]*\s+/g;
const LOOKAROUND = 24;

function endsSentence(before: string, mark: string, after: string): boolean {
  if (/^[\p{Ll},;:]/u.test(after) && !/^\p{Ll}+\p{Lu}/u.test(after)) return false;
  if (mark.trimEnd() !== '.') return true;
  const word = /[\p{L}\p{N}.]*$/u.exec(before)?.[0] ?? '';
  const lower = word.toLowerCase();
  if (/^\p{Lu}{2}\. \p{Lu}{3}/u.test(`${word}. ${after}`)) return false;
  if (ABBREVIATIONS.has(lower) || (/^\d{1,3}$/.test(word) && /^\d/.test(after))) return false;
  if (/^\d/.test(after) && /^(?:nos?|vol|fig|pp?|art|mar|apr|jun|jul|rs)$/.test(lower)) return false;
  return AMBIGUOUS.test(word) || AMBIGUOUS.test(lower) ? OPENER.test(after) : true;
}

/** A text's sentences, each word for word as it stands there. A line break always ends one. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  for (const paragraph of text.split('\n')) {
    let start = 0;
    for (const ending of paragraph.matchAll(ENDING)) {
      const end = ending.index + ending[0].length;
      const before = paragraph.slice(Math.max(start, ending.index - LOOKAROUND), ending.index);
      if (!endsSentence(before, ending[0], paragraph.slice(end, end + LOOKAROUND))) continue;
      sentences.push(paragraph.slice(start, end));
      start = end;
    }
    sentences.push(paragraph.slice(start));
  }
  return sentences.map((sentence) => sentence.trim()).filter(Boolean);
}
