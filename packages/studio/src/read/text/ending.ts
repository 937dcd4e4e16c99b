import { splitSentences } from '../../english/sentences.ts';

/** Markers are looked for only this near the end, so that a huge paragraph costs no more than a short one. */
const TAIL_LENGTH = 400;

const POINTER =
  /(?<=[.!?…\]"”’)]) ?[[(]?(?:(?:Continue|Keep) [Rr]eading\b.*|Read (?:[Mm]ore|[Oo]n|the (?:full|rest|whole))\b[^.]*\.{0,3}|More ?[»→>]+|The post .* (?:appeared first|first appeared) on .*)$/;
const CUT_OFF = / ?(?:[[(] ?(?:…|\.{3}|\+\d+ chars|more…?) ?[\])]|…|\.{3,4}|\. \. \.)$/;
const NEXT_WORD = ' Someone';

/** A paragraph without the "Read more" that was run on to it. */
export function withoutPointer(paragraph: string): string {
  const tail = paragraph.slice(-TAIL_LENGTH);
  const pointer = /[Rr]ead|More|The post/.test(tail) ? POINTER.exec(tail) : null;
  return pointer ? paragraph.slice(0, -pointer[0].length) : paragraph;
}

/** The last paragraph, back to its last whole sentence if it was cut off: half a sentence can say the opposite of the whole. */
export function withoutCutOff(paragraph: string): string {
  const marker = CUT_OFF.exec(paragraph.slice(-20));
  if (!marker) return paragraph;
  const kept = paragraph.slice(0, -marker[0].length);
  // A word is put in the marker's place, so that the splitter judges the last stop like any other.
  const unfinished = splitSentences(kept + NEXT_WORD).at(-1) ?? '';
  const end = Math.max(kept.length + NEXT_WORD.length - unfinished.length, kept.search(/(?<=[。！？])[^。！？]*$/));
  return kept.slice(0, end).trimEnd();
}
