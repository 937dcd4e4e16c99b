import { nextPause, phraseEnd, phraseStart } from './grammar.ts';
import { CONTAINERS, HEDGES, LIMITERS, NEGATIONS } from './lexicon.ts';
import { isNominal, isVerb, opening, PLAIN, type Word } from './words.ts';

const KEEP_THEIR_PLACE = [CONTAINERS, HEDGES, LIMITERS, NEGATIONS];

/** Where the description that begins here ends, if it may as well stand before the noun that it follows. */
function descriptionEnd(words: Word[], at: number): number | undefined {
  const [noun, first] = [words[at - 1] as Word, words[at] as Word];
  if (noun.kind !== 'noun' || first.link || KEEP_THEIR_PLACE.some((stems) => stems.has(noun.stem))) return undefined;
  const isSubject = !words.slice(0, at).some(isVerb);
  if (first.afterPause) {
    const end = nextPause(words, at);
    const isTitle = noun.isName && !first.preposition && words.slice(at, end).every(isNominal);
    return isTitle && isSubject && words[end] && !isNominal(words[end]) ? end : undefined;
  }
  const isOwner = first.preposition === 'of' || (first.preposition === 'in' && first.isName && isSubject);
  return isOwner && /^(?:noun|modifier)$/.test(first.kind) ? phraseEnd(words, at) : undefined;
}

/** "The mayor of Lyon" as "the Lyon mayor", and "Ruiz, the mayor," as "the mayor Ruiz". */
export function descriptionsFirst(words: Word[]): Word[] {
  let result = words;
  for (let at = 1; at < result.length; at++) {
    const end = descriptionEnd(result, at);
    if (end === undefined) continue;
    const start = phraseStart(result, at - 1);
    const { afterPause, link, preposition, hasArticle } = result[start] as Word;
    result = [
      ...result.slice(0, start),
      ...opening(result.slice(at, end), { afterPause, link, preposition, hasArticle }),
      ...opening(result.slice(start, at), { ...PLAIN, hasArticle: false }),
      ...opening(result.slice(end), result[at]?.afterPause ? { afterPause: false } : {}),
    ];
    at = end;
  }
  return result;
}
