import { span, verbStart } from './grammar.ts';
import { RELATIVES, SUBORDINATORS, TIMES } from './lexicon.ts';
import { isNominal, isReport, type Word } from './words.ts';

const isVerb = (word: Word) => word.kind === 'verb';
const PLAIN = { afterPause: false, link: '', preposition: '' };

/** The same words, with the first one joined differently to what precedes it. */
export const opening = (words: Word[], change: Partial<Word>) =>
  words.map((word, at) => (at === 0 ? { ...word, ...change } : word));

function nextPause(words: Word[], from: number): number {
  return span(from + 1, words.length).find((at) => words[at]?.afterPause) ?? words.length;
}

function reorder(words: Word[], start: number, end: number, frame: Word[]): Word[] {
  const rest = words.slice(end);
  const claim = [...words.slice(0, start), ...opening(rest, { afterPause: words.slice(0, start).some(isVerb) })];
  return [...opening(frame, PLAIN), ...opening(claim, { afterPause: false, link: 'that' })];
}

/** "X, Ruiz said", "X, said Ruiz" and "according to Ruiz, X" all become "Ruiz said X". */
export function speakerFirst(words: Word[]): Word[] {
  for (const [at, verb] of words.entries()) {
    if (!isReport(verb)) continue;
    const end = nextPause(words, at);
    const isAccording = verb.text === 'according';
    if (!isAccording && (verb.text.endsWith('ing') || verb.preposition || verb.link || verb.isPassive || verb.isQuoted))
      continue;
    const after = words.slice(at + 1, end);
    const claimEnd = words.slice(0, at).findLastIndex((word) => isVerb(word) || word.isQuoted);
    const hasSpeakerAfter = after[0] && isNominal(after[0]) && !after[0].preposition && !after[0].link;

    if (
      isAccording ||
      (verb.afterPause &&
        hasSpeakerAfter &&
        claimEnd >= 0 &&
        (words[at - 1]?.isQuoted || !words.slice(at + 1).some(isVerb)))
    ) {
      const resumes = span(end, words.length).find(
        (next) => words[next]?.isQuoted || words[next]?.link === 'but' || words[next]?.stem === 'ad',
      );
      const speakerEnd = at === 0 || !words.slice(0, at).some(isVerb) ? end : (resumes ?? words.length);
      const said = { ...verb, ...PLAIN, afterPause: speakerEnd > end };
      return reorder(words, at, speakerEnd, [...words.slice(at + 1, speakerEnd), said]);
    }
    const pauses = span(claimEnd + 1, at).filter((start) => start > 0 && words[start]?.afterPause);
    const start = verb.afterPause ? pauses[0] : pauses.at(-1);
    const speaker = words[start ?? -1];
    if (start === undefined || !speaker || speaker.link || !isNominal(speaker)) continue;
    if (after.some((word) => isVerb(word) || word.isQuoted || word.link === 'that') && !words[start - 1]?.isQuoted)
      continue;
    if (claimEnd < 0 && (verb.afterPause || end === words.length || words[end]?.isQuoted || words[0]?.preposition))
      continue;
    return reorder(words, start, end, words.slice(start, end));
  }
  return words;
}

/** How many words a leading "Ruiz said" takes up; 0 when the sentence reports nobody's words. */
export function frameLength(words: Word[]): number {
  const verb = words.findIndex(
    (word, at) =>
      (isVerb(word) && !RELATIVES.has(words[verbStart(words, at)]?.link ?? '') && !word.text.endsWith('ing')) ||
      word.text === 'according',
  );
  return verb > 0 && isReport(words[verb] as Word) ? verb + 1 : 0;
}

/** "On Monday, A did B" as "A did B on Monday". */
export function openingLast(words: Word[], start = 0): Word[] | undefined {
  const first = words[start];
  const isOpening =
    first && (first.preposition || SUBORDINATORS.has(first.stem) || TIMES.has(first.stem) || first.kind === 'joint');
  const pause = nextPause(words, start);
  const verb = span(pause, words.length).find((at) => isVerb(words[at] as Word));
  if (!isOpening || verb === undefined) return undefined;
  const end = isReport(words[verb] as Word) && !SUBORDINATORS.has(first.stem) ? verb + 1 : nextPause(words, verb);
  return [
    ...words.slice(0, start),
    ...opening(words.slice(pause, end), { afterPause: false, link: first.link }),
    ...opening(words.slice(start, pause), { link: '' }),
    ...words.slice(end),
  ];
}

/** "B was bought by A" as "A bought B". With no doer named, "B was bought" as "bought B". */
export function activeVoice(words: Word[]): Word[] | undefined {
  const start = frameLength(words);
  const verb = span(start, words.length).find((at) => isVerb(words[at] as Word));
  if (verb === undefined || !words[verb]?.isPassive) return undefined;
  const own = verbStart(words, verb);
  const by = span(verb + 1, nextPause(words, verb)).find(
    (at) => words[at]?.preposition === 'by' || isVerb(words[at] as Word),
  );
  const hasDoer = by !== undefined && !isVerb(words[by] as Word) && words[by]?.kind !== 'number';
  const endsDoer = (word: Word) =>
    word.afterPause ||
    !isNominal(word) ||
    (word.preposition && word.preposition !== 'of' && !word.isName) ||
    TIMES.has(word.stem);
  const doerStart = hasDoer ? by : verb + 1;
  const doerEnd = hasDoer
    ? (span(by + 1, words.length).find((at) => endsDoer(words[at] as Word)) ?? words.length)
    : doerStart;
  return [
    ...words.slice(0, start),
    ...opening(words.slice(doerStart, doerEnd), { ...PLAIN, link: start ? 'that' : '' }),
    ...opening([...words.slice(own, verb), { ...(words[verb] as Word), isPassive: false }], PLAIN),
    ...opening(words.slice(start, own), PLAIN),
    ...words.slice(verb + 1, doerStart),
    ...words.slice(doerEnd),
  ];
}

/** A sentence, and its other orders that mean the same. */
export function formsOf(words: Word[]): Word[][] {
  const reordered = openingLast(words) ?? openingLast(words, frameLength(words));
  return [words, reordered, activeVoice(reordered ?? words)].filter((form) => form !== undefined);
}
