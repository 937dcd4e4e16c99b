import { stem } from '../../english/index.ts';
import type { Word } from './words.ts';

/** Each word of a line that its evidence has, with the place that it has there. */
export type Alignment = Map<Word, number>;

/** The tagger may give one word two dictionary forms in two sentences, so its written form counts too. */
const isSame = (a: Word, b: Word) => a.key === b.key || (!a.isNumber && stem(a.text) === stem(b.text));

/** Matches the longest shared runs first, so that a word which the evidence repeats is found in its own phrase. */
export function align(line: Word[], evidence: Word[]): Alignment {
  const runs = line.flatMap((_, from) =>
    evidence.flatMap((_, to) => {
      let length = 0;
      while (
        line[from + length] &&
        evidence[to + length] &&
        isSame(line[from + length] as Word, evidence[to + length] as Word)
      )
        length++;
      return length > 0 ? [{ from, to, length }] : [];
    }),
  );
  const places: Alignment = new Map();
  const taken = new Set<number>();
  const lengths = [...new Set(runs.map(({ length }) => length))].sort((a, b) => b - a);
  for (const length of lengths) {
    for (const [from, word] of line.entries()) {
      if (places.has(word)) continue;
      const expected = places.get(line.slice(0, from).findLast((other) => places.has(other)) as Word) ?? 0;
      const distance = (to: number) =>
        (to >= expected ? to - expected : 2 * (expected - to)) + (taken.has(to) ? 100 : 0);
      const [run] = runs
        .filter((one) => one.from === from && one.length === length)
        .sort((a, b) => distance(a.to) - distance(b.to));
      for (const [offset, next] of line.slice(from, from + (run?.length ?? 0)).entries()) {
        if (!run || places.has(next)) break;
        places.set(next, run.to + offset);
        taken.add(run.to + offset);
      }
    }
  }
  return places;
}
