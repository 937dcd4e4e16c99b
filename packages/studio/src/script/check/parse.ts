import { type Parse, phraseStart, span, verbStart } from './grammar.ts';
import { HEDGES, RELATIVES } from './lexicon.ts';
import { isPastForm } from './stem.ts';
import { afterOpening, claimStart, headWords, restart, subjectStart } from './subjects.ts';
import { isNominal, isReport, type Word } from './words.ts';

/** A verb, with what stands just before it. */
interface Verb {
  word: Word;
  at: number;
  /** Where its own words begin, and the first of them. */
  start: number;
  opener: Word;
  nounBefore: number[];
}

interface Clause {
  subject: number[];
  /** Where the clause's own words begin. */
  from: number;
  isAside: boolean;
}

/** Reads a sentence from left to right, giving each verb its subject. */
class Parser implements Parse {
  readonly words: Word[];
  readonly subjects = new Map<number, number[]>();
  readonly owners: Parse['owners'] = [];
  /** The last verb outside any aside. */
  #main: number | undefined;
  #last: number | undefined;
  #inAside = false;
  /** Where a subject that has not met its verb yet begins. */
  #waiting: number | undefined = 0;

  constructor(words: Word[]) {
    this.words = words;
    for (const [at, word] of words.entries()) {
      if (word.kind === 'verb') this.#readVerb(word, at);
      else if (word.afterPause && this.#inAside) this.#last = this.#main;
      this.owners[at] = this.#last;
    }
  }

  #readVerb(word: Word, at: number): void {
    const { words, owners } = this;
    const start = verbStart(words, at);
    const previous = words[start - 1];
    const nounBefore = previous && isNominal(previous) ? span(phraseStart(words, start - 1), start) : [];
    const verb = { word, at, start, opener: words[start] as Word, nounBefore };
    const { subject, from, isAside } =
      this.#relative(verb) ?? this.#participle(verb) ?? this.#joined(verb) ?? this.#full(verb);

    this.subjects.set(at, [...new Set(subject)]);
    for (const own of span(from, at)) {
      if (own >= start || owners[own] === undefined || owners[own] === this.#main) owners[own] = at;
    }
    this.#last = at;
    this.#inAside = isAside;
    if (isAside) return;
    for (const early of span(0, at)) owners[early] ??= at;
    this.#main = at;
    this.#waiting = isReport(word) || HEDGES.has(word.stem) ? claimStart(words, at) : undefined;
  }

  #subjectOf(verb: number | undefined): number[] {
    return this.subjects.get(verb ?? -1) ?? [];
  }

  /** "Ruiz, who won" and "Ruiz, elected in May,". */
  #relative({ word, at, start, opener, nounBefore }: Verb): Clause | undefined {
    const { words } = this;
    const waiting = this.#waiting;
    const hasPronoun = RELATIVES.has(opener.link) || (opener.link === 'that' && nounBefore.length > 0);
    const isBareParticiple =
      opener.afterPause && !word.hasAuxiliary && isPastForm(word.text) && !!words[at + 1]?.preposition;
    const verbMayFollow =
      waiting !== undefined && words.slice(at + 1).some((later) => later.afterPause && later.kind !== 'noun');
    if (!hasPronoun && !(isBareParticiple && verbMayFollow)) return undefined;
    const whole = nounBefore.length > 0 ? headWords(words, subjectStart(words, start - 1, false), start) : [];
    const apposed = waiting === undefined ? [] : headWords(words, afterOpening(words, waiting, start), start);
    return { subject: [...nounBefore, ...whole, ...apposed], from: start, isAside: true };
  }

  /** "…, saving millions" and "… to close it". Either the noun before or an earlier subject may be the doer. */
  #participle({ word, at, start, opener, nounBefore }: Verb): Clause | undefined {
    const isUntensed = /(?<!accord)ing$/.test(word.text) || word.preposition !== '';
    if (word.hasAuxiliary || start !== at || !isUntensed) return undefined;
    const speaker = isReport(word) ? ([...this.subjects.values()][0] ?? []) : [];
    const earlier = [...this.#subjectOf(this.#last), ...this.#subjectOf(this.#main), ...speaker];
    const isAside = this.#inAside || this.#waiting !== undefined;
    return { subject: opener.afterPause ? earlier : [...nounBefore, ...earlier], from: start, isAside };
  }

  /** "… and left": a second verb for the same subject. */
  #joined({ start, opener, nounBefore }: Verb): Clause | undefined {
    if (!opener.link && (nounBefore.length > 0 || opener.afterPause)) return undefined;
    const isAside = this.#inAside && !opener.afterPause && opener.link !== '';
    if (isAside) return { subject: this.#subjectOf(this.#last), from: start, isAside };
    const subject =
      this.#waiting === undefined ? this.#subjectOf(this.#main) : headWords(this.words, this.#waiting, start);
    return { subject, from: start, isAside };
  }

  /** A verb with a subject of its own. */
  #full({ start, opener, nounBefore }: Verb): Clause {
    const { words } = this;
    const waiting = this.#waiting;
    const near = subjectStart(words, start - 1, this.#last === undefined);
    const first = words[near];
    const isNewClause = !opener.afterPause && !!(first?.link || first?.afterPause || words[near - 1]?.kind === 'joint');
    const isAside = RELATIVES.has(first?.link ?? '') && !opener.afterPause;

    let from = near;
    if (!isAside && waiting !== undefined && !isNewClause) from = afterOpening(words, waiting, start);
    else if (opener.afterPause && this.#main !== undefined) from = restart(words, this.#main, start);

    // In "a man held in Lyon has died", Lyon belongs to the verb before.
    const isGoverned =
      waiting === undefined && !isNewClause && !opener.afterPause && !/^(?:as)?$/.test(first?.preposition ?? '');
    const heads = isGoverned && !isReport(words[this.#last ?? 0] as Word) ? [] : headWords(words, from, start);
    return { subject: heads.length > 0 ? heads : [...nounBefore, ...this.#subjectOf(this.#main)], from, isAside };
  }
}

export const parse = (words: Word[]): Parse => new Parser(words);
