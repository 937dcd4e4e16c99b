import { isNoun, isVerb } from '../../english/index.ts';
import { type Comparison, isSaying } from './rules.ts';
import type { Word } from './words.ts';

/**
 * Whether the line is one sentence of its evidence with only its speaker moved and things left out that cannot change
 * the rest: its end, a stretch between commas, or a word before a noun. Anything else needs a judge.
 */
export function isSafeCut({ line, evidence, places, sources }: Comparison): boolean {
  const terms = line.filter(({ isTerm }) => isTerm);
  const found = terms.map((word) => evidence[places.get(word) ?? -1]);
  const [first] = found;
  if (!first || terms.length < 2 || found.some((word) => word?.sentence !== first.sentence)) return false;

  const { reported } = sources[first.sentence] ?? {};
  const isSpeaker = (word: Word) => !!reported?.isTrailing && word.start >= reported.claim.end;
  const claim = line.filter(
    (word) => places.has(word) && word.isTerm && !isSpeaker(evidence[places.get(word) as number] as Word),
  );
  const start = evidence.findIndex(({ sentence }) => sentence === first.sentence);
  return claim.every((word, index) => {
    const previous = claim[index - 1];
    const [from, to] = [previous ? (places.get(previous) as number) + 1 : start, places.get(word) as number];
    const bridge = line
      .slice(previous ? line.indexOf(previous) + 1 : 0, line.indexOf(word))
      .filter((other) => previous || !other.isTerm);
    return (
      to >= from &&
      isSafeGap(evidence.slice(from, to), bridge, evidence[from - 1], evidence[to] as Word, previous === undefined)
    );
  });
}

function isSafeGap(gap: Word[], bridge: Word[], before: Word | undefined, after: Word, isOpening: boolean): boolean {
  const isBetweenCommas = (word: Word) => word.clause !== after.clause && (isOpening || word.clause !== before?.clause);
  const own = gap.filter((word) => !isBetweenCommas(word));
  const isModifier = (word: Word) =>
    (word.pos === 'ADJ' || word.pos === 'ADV') && isNoun(after) && after.clause === word.clause && !own.some(isVerb);
  const matters = (word: Word) =>
    word.pos !== 'DET' &&
    word.pos !== 'CCONJ' &&
    !['that', 'have', 'however', 'meanwhile', 'also'].includes(word.lemma) &&
    !isSaying(word);
  const keys = (words: Word[]) =>
    words
      .filter(matters)
      .map(({ key }) => key)
      .join(' ');
  const isWhole =
    keys(own.filter((word) => !isModifier(word) || bridge.some(({ key }) => key === word.key))) === keys(bridge);
  // A main clause is no aside.
  return isWhole && !(isOpening && gap.some((word) => isBetweenCommas(word) && isVerb(word)));
}
