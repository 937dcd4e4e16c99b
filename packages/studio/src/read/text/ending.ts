import { endsSentence } from './tidy.ts';

/** Markers are looked for only this near the end, so that a huge paragraph costs no more than a short one. */
const TAIL_LENGTH = 400;

const POINTER =
  /(?<=[.!?…\]"”’)]) ?[[(]?(?:(?:Continue|Keep) [Rr]eading\b.*|Read (?:[Mm]ore|[Oo]n|the (?:full|rest|whole))\b[^.]*\.{0,3}|More ?[»→>]+|The post .* (?:appeared first|first appeared) on .*)$/;
const CUT_OFF = / ?(?:[[(] ?(?:…|\.{3}|\+\d+ chars|more…?) ?[\])]|…|\.{3,4}|\. \. \.)$/;
const SENTENCE_END =
  /(?<!\b(?:\p{Lu}|Mr|Mrs|Ms|Dr|St|Sen|Rep|Gov|Gen|Prof|No|vs|Inc|Jan|Feb|Aug|Sept|Oct|Nov|Dec))[.!?]["'”’)]?(?= ["“‘]?\p{Lu})|[。！？]/gu;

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
  if (endsSentence(kept) && !/\b\p{Lu}\p{Ll}{0,2}\.$/u.test(kept.slice(-5))) return kept;

  const lastEnd = [...kept.matchAll(SENTENCE_END)].at(-1);
  return lastEnd ? kept.slice(0, lastEnd.index + lastEnd[0].length) : '';
}
