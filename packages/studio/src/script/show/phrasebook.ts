import { capitalise, numberFrom } from '../wording.ts';

/** Hands out one show's linking words: never the same line twice, and different ones on another day. */
export class Phrasebook {
  readonly #day: string;
  readonly #used = new Set<string>();

  constructor(day: string) {
    this.#day = day;
  }

  /**
   * One of `phrases` with its `{blanks}` filled, or null when all have been said. The choice rests on `occasion`
   * and not on how many came before, so that changing one story leaves the others' words alone.
   */
  pick(phrases: readonly string[], occasion: string, blanks: Record<string, string> = {}): string | null {
    const fill = (phrase: string) => filled(phrase, blanks);
    const first = numberFrom(`${this.#day} ${occasion} ${phrases[0]}`) % Math.max(1, phrases.length);
    const unsaid = [...phrases.slice(first), ...phrases.slice(0, first)].filter(
      (phrase) => !this.#used.has(fill(phrase)),
    );
    const phrase = unsaid.find((candidate) => !this.#used.has(candidate)) ?? unsaid[0];
    if (phrase === undefined) return null;
    this.#used.add(phrase).add(fill(phrase));
    return fill(phrase);
  }
}

function filled(phrase: string, blanks: Record<string, string>): string {
  return capitalise(phrase.replace(/\{(\w+)\}/g, (_, name: string) => blanks[name] ?? ''));
}
