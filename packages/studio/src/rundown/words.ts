const COMMON = new Set(
  `a about after again against ago all also amid an and any are as at be because been before being between both but by can
  could did do does during for from had has have he her here him his how i if in into is it its just like may me more most
  my new no not now of off on one only or other our out over said say says she should since so some still such than that
  the their them then there these they this those through to under until up was we were what when where which while who
  whose why will with would you your monday tuesday wednesday thursday friday saturday sunday today yesterday`.split(
    /\s+/,
  ),
);

/** Words as written, without accents, possessives or the dots of "U.S.". */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .replace(/\p{M}|['’]s\b/gu, '')
    .replace(/(?<=\b\p{Lu})\./gu, '');
  return plain.match(/\p{N}+(?:[.,]\p{N}+)*|\p{L}+/gu) ?? [];
}

export const isCommon = (word: string) => COMMON.has(word.toLowerCase());

/** Crude on purpose: five letters make "Hungary" and "Hungarian" one term, as no stemmer does. */
export function termOf(word: string): string {
  return /^\d/.test(word)
    ? word.replaceAll(',', '')
    : word
        .toLowerCase()
        .replace(/(?<=...)s$/, '')
        .slice(0, 5);
}

export function termsOf(text: string): Set<string> {
  return new Set(
    wordsOf(text)
      .filter((word) => !isCommon(word))
      .map(termOf),
  );
}

/** How much of `terms` is found in `known`, from 0 to 1. */
export function shareKnown(terms: Set<string>, known: Set<string>): number {
  return terms.size === 0 ? 1 : terms.intersection(known).size / terms.size;
}
