import type { Alignment, Pair } from './align.ts';
import { phraseEnd } from './grammar.ts';
import { senseOf } from './lexicon.ts';
import { isTime, type Word } from './words.ts';

/** What the phrase that begins at a word tells. */
function sortOf(words: Word[], at: number): 'time' | 'amount' | 'name' | undefined {
  const phrase = words.slice(at, phraseEnd(words, at));
  if (phrase.some(isTime)) return 'time';
  if (phrase.some((word) => word.kind === 'number')) return 'amount';
  return phrase.at(-1)?.isName ? 'name' : undefined;
}

/** "Held in Lyon for a theft in Nice" is not "held in Nice": a cut may not hand a phrase to other words. */
export function keepsAttachment({ at, place, word, original }: Pair, { source, places }: Alignment): boolean {
  const previous = places[at - 1];
  const sort = sortOf(source.words, place);
  if (previous === undefined || previous >= place - 1 || !sort || !word.preposition || original.afterPause) return true;
  const skipped = source.words.slice(previous + 1, place);
  const hasRival = skipped.slice(0, -1).some((other, index) => {
    return (
      senseOf(other.preposition) === senseOf(original.preposition) &&
      sortOf(source.words, previous + 1 + index) === sort
    );
  });
  return !hasRival && skipped.findLast((other) => other.afterPause)?.preposition !== 'with';
}
