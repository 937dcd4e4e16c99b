import { nextPause, span, verbStart } from './grammar.ts';
import { RELATIVES } from './lexicon.ts';
import { isNominal, isReport, isVerb, opening, PLAIN, type Word } from './words.ts';

/** Where "Ruiz said" stands in a sentence, and its words in that order. */
interface Frame {
  start: number;
  end: number;
  words: Word[];
}

export const isMainVerb = (words: Word[], at: number) =>
  isVerb(words[at] as Word) &&
  !RELATIVES.has(words[verbStart(words, at)]?.link ?? '') &&
  (!!words[at]?.hasAuxiliary || !/(?<!accord)ing$/.test(words[at]?.text ?? ''));

/** "…, said Ruiz" and "according to Ruiz". */
function invertedFrame(words: Word[], at: number): Frame | undefined {
  const verb = words[at] as Word;
  const [speaker, pause] = [words[at + 1], nextPause(words, at)];
  const hasClaim = span(0, at).some((earlier) => isMainVerb(words, earlier) || words[earlier]?.isQuoted);
  if (verb.text !== 'according') {
    const namesSpeaker = speaker && isNominal(speaker) && !speaker.preposition && !speaker.link && !speaker.isQuoted;
    const opensClaim = words.slice(at + 1, pause).some(isVerb) && !words[at - 1]?.isQuoted;
    if (!verb.afterPause || verb.stem === 'tel' || !hasClaim || !namesSpeaker || opensClaim) return undefined;
  }
  // After the claim, the speaker's description runs on until the claim resumes.
  const resumes = (word: Word) =>
    word.isQuoted ||
    (word.afterPause && (isVerb(word) || !!word.preposition || !!word.link) && !RELATIVES.has(word.link));
  const end = hasClaim
    ? (span(pause, words.length).find((next) => resumes(words[next] as Word)) ?? words.length)
    : pause;
  return { start: at, end, words: [...words.slice(at + 1, end), { ...verb, ...PLAIN, afterPause: end > pause }] };
}

/** "…, Ruiz said" and "…, Ruiz said, …". */
function trailingFrame(words: Word[], at: number): Frame | undefined {
  const verb = words[at] as Word;
  const end = nextPause(words, at);
  const claimEnd = words.slice(0, at).findLastIndex((word) => isVerb(word) || word.isQuoted);
  const pauses = span(Math.max(claimEnd + 1, 1), at).filter((start) => words[start]?.afterPause);
  const start = verb.afterPause ? pauses[0] : pauses.at(-1);
  const speaker = words[start ?? -1];
  if (start === undefined || !speaker || speaker.link || !isNominal(speaker)) return undefined;
  const opensClaim = words.slice(at + 1, end).some((word) => isVerb(word) || word.isQuoted || word.link === 'that');
  if (opensClaim && !words[start - 1]?.isQuoted) return undefined;
  const splitsClaim = !verb.afterPause && end < words.length && !words[end]?.isQuoted && !words[0]?.preposition;
  return claimEnd >= 0 || splitsClaim ? { start, end, words: words.slice(start, end) } : undefined;
}

function frameAt(words: Word[], at: number): Frame | undefined {
  const verb = words[at] as Word;
  if (!isReport(verb) || verb.isQuoted) return undefined;
  if (verb.text === 'according') return invertedFrame(words, at);
  if (verb.text.endsWith('ing') || verb.preposition || verb.link || verb.isPassive) return undefined;
  return invertedFrame(words, at) ?? trailingFrame(words, at);
}

/** "X, Ruiz said", "X, said Ruiz" and "according to Ruiz, X" all become "Ruiz said X". */
export function speakerFirst(words: Word[]): Word[] {
  const frame = words
    .keys()
    .map((at) => frameAt(words, at))
    .find((found) => found !== undefined);
  if (!frame) return words;
  const before = words.slice(0, frame.start);
  const claim = [...before, ...opening(words.slice(frame.end), { afterPause: before.some(isVerb) })];
  return [...opening(frame.words, PLAIN), ...opening(claim, { afterPause: false, link: 'that' })];
}

/** How many words a leading "Ruiz said" takes up; 0 when the sentence reports nobody's words. */
export function frameLength(words: Word[]): number {
  const verb = words.findIndex((_, at) => isMainVerb(words, at));
  return verb > 0 && isReport(words[verb] as Word) ? verb + 1 : 0;
}
