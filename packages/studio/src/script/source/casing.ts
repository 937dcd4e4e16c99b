import { COMMON_WORDS, isWord, tokensOf } from '../../english/index.ts';
import type { Passage } from './passages.ts';

/** Tells a name from a word that only starts a sentence or stands in a headline, by how the text writes it elsewhere. */
export class Casing {
  readonly #lower = new Set<string>();
  readonly #names = new Set<string>();

  constructor(passages: Passage[]) {
    for (const { tokens } of passages) {
      for (const [index, { text, stem }] of tokens.entries()) {
        if (text === text.toLowerCase()) this.#lower.add(stem);
        else if (tokens[index - 1] && isWord(tokens[index - 1] as (typeof tokens)[number])) this.#names.add(text);
      }
    }
  }

  /** Readies a sentence to follow other words. */
  midSentence(text: string): string {
    const [first, second] = tokensOf(text.slice(0, 80));
    if (first?.start !== 0) return text;
    const startsName = first.pos === 'PROPN' && second?.pos === 'PROPN';
    const isPlain = COMMON_WORDS.has(first.lemma) || (!startsName && this.#isPlain(first.text, first.stem, first.pos));
    return isPlain && isCapitalised(first.text) ? text.charAt(0).toLowerCase() + text.slice(1) : text;
  }

  /** "Iranians Mourn Slain Protesters" as "Iranians mourn slain protesters". */
  sentenceCase(headline: string): string {
    const words = tokensOf(headline).filter(({ text }) => isWord({ text }) && text.length > 3);
    if (words.some(({ text }) => text === text.toLowerCase() && text !== text.toUpperCase())) return headline;
    const lowered = tokensOf(headline.toLowerCase());
    return tokensOf(headline).reduce((text, { start, end, text: word, stem, lemma }, index) => {
      const pos = lowered.find((token) => token.start === start)?.pos ?? 'PROPN';
      const isPlain =
        index > 0 &&
        !'.:?'.includes(headline.charAt(start - 2)) &&
        isCapitalised(word) &&
        (COMMON_WORDS.has(lemma) || this.#isPlain(word, stem, pos));
      return isPlain ? text.slice(0, start) + text.slice(start, end).toLowerCase() + text.slice(end) : text;
    }, headline);
  }

  #isPlain(word: string, stem: string, pos: string): boolean {
    return !this.#names.has(word) && (this.#lower.has(stem) || pos !== 'PROPN');
  }
}

const isCapitalised = (word: string) => word !== 'I' && word.slice(1) === word.slice(1).toLowerCase();
