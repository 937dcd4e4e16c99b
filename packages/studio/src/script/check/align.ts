import { type Parse, span } from './grammar.ts';
import { SAYING } from './lexicon.ts';
import { isReport, type Word } from './words.ts';

/** One sentence of a line laid against one of the source. */
export interface Alignment {
  line: Parse;
  source: Parse;
  /** For each word of the line, the source word that it stands for. */
  places: (number | undefined)[];
}

/** Why a line is refused; undefined when a rule has nothing against it. */
export type Objection = string | undefined;

const MATCH = 10;
const NEIGHBOURS = 4;
const SKIP = 0.05;

export function means(word: Word, source: Word, words: Word[]): boolean {
  if (word.key === source.key) {
    // Jones and Jon are not forms of one name, though they share a stem.
    const mustMatch = word.isName && source.isName && word.stem === source.stem;
    return !mustMatch || word.text.replace(/s$/, '') === source.text.replace(/s$/, '');
  }
  if (SAYING.has(word.stem) && isReport(word) && isReport(source)) {
    // Adding jobs and writing a book are not saying, so one of the two must be a verb that always is.
    return [word, source].some(({ stem }) => /^(?:say|tel|according)$/.test(stem));
  }
  // "Said it would" reports a plain "will".
  return word.text === 'will' && source.text === 'would' && words.some(isReport);
}

/** The longest run of the line's words that the source has in the same order, kept as close together as can be. */
export function align(line: Word[], source: Word[]): Alignment['places'] {
  interface Step {
    at: number;
    place: number;
    score: number;
    previous: Step | undefined;
  }
  const steps: Step[] = [];
  let best: Step | undefined;
  for (const [at, word] of line.entries()) {
    for (const place of span(0, source.length)) {
      const candidate = source[place] as Word;
      if (!means(word, candidate, source)) continue;
      const worth = MATCH + Number(word.preposition === candidate.preposition) + Number(word.text === candidate.text);
      const step: Step = { at, place, score: worth, previous: undefined };
      for (const earlier of steps) {
        if (earlier.at >= at || earlier.place >= place) continue;
        const skipped = place - earlier.place - 1;
        const score = earlier.score + worth + (skipped === 0 && earlier.at === at - 1 ? NEIGHBOURS : -SKIP * skipped);
        if (score > step.score) Object.assign(step, { score, previous: earlier });
      }
      steps.push(step);
      if (!best || step.score > best.score) best = step;
    }
  }
  const places: Alignment['places'] = line.map(() => undefined);
  for (let step = best; step; step = step.previous) places[step.at] = step.place;
  return places;
}

/** A word of the line, and the source's word that it stands for. */
export interface Pair {
  at: number;
  place: number;
  word: Word;
  original: Word;
}

/** The aligned words, in the line's order. */
export function pairsOf({ line, source, places }: Alignment): Pair[] {
  return places.flatMap((place, at) => {
    return place === undefined
      ? []
      : [{ at, place, word: line.words[at] as Word, original: source.words[place] as Word }];
  });
}
