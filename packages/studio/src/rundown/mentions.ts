import { isCapitalised, isTerm, isWord, stem, type Token, tokensOf, wordSet } from '../english/index.ts';
import { looseTokensOf } from './subject.ts';

/** Peoples whose names no ending makes from their country's. */
const PEOPLES: Record<string, string> = {
  british: 'britain',
  danish: 'denmark',
  dutch: 'netherlands',
  french: 'france',
  german: 'germany',
  greek: 'greece',
  irish: 'ireland',
  polish: 'poland',
  spanish: 'spain',
  swedish: 'sweden',
  swiss: 'switzerland',
  turkish: 'turkey',
};
const PEOPLE_ENDINGS = ['n', 'an', 'ian', 'i', 'ese'];
const TITLES = wordSet('chancellor coach governor judge king minister mr mrs ms pm president prince queen senator sir');
const INFLECTION = /(ies|ied|es|s|ed|ing)$/;
const ACRONYM_LETTERS = 5;
const REPEATED = 3;

export const wordsIn = (text: string) => looseTokensOf(text).filter(isWord);

/** A word, name or subject as a listener typed it, to be found in its ordinary forms and as whole words only. */
export class Phrase {
  readonly #words: Token[];
  /** "Donald Trump" is mostly written as "Trump". */
  readonly #surname: Token | undefined;

  constructor(typed: string) {
    const words = wordsIn(typed);
    this.#words = words.length > 1 && words[0]?.lemma === 'the' ? words.slice(1) : words;
    const [first, second, third] = this.#words;
    this.#surname = second && !third && isGivenName(first, second) ? second : undefined;
  }

  countIn(text: Token[]): number {
    if (this.#words.length === 0) return 0;
    return text.filter((_, start) => this.#words.every((word, at) => isFormOf(word, text[start + at]))).length;
  }

  isAllOf(text: Token[]): boolean {
    return text.length === this.#words.length && this.countIn(text) > 0;
  }

  /** Also counts a surname that stands without a given name. It may be someone else's. */
  countSurnameIn(text: Token[]): number {
    return this.countIn(text) + this.#surnamesIn(text).filter(({ isAlone }) => isAlone).length;
  }

  /** A text that repeats a surname and never gives it to anyone else means its best-known bearer. */
  isLikelyNamedIn(text: Token[]): boolean {
    const surnames = this.#surnamesIn(text);
    return surnames.length >= REPEATED && surnames.every(({ isAlone }) => isAlone);
  }

  /** "War with Iran" has the words of "Iran war". */
  hasWordsIn(text: Token[]): boolean {
    const terms = this.#words.filter(isTerm);
    return terms.length > 1 && terms.every((word) => text.some((token) => isFormOf(word, token)));
  }

  #surnamesIn(text: Token[]): { isAlone: boolean }[] {
    return text.flatMap((token, at) =>
      token.stem === this.#surname?.stem && isCapitalised(token) ? { isAlone: !isGivenName(text[at - 1], token) } : [],
    );
  }
}

/** "Donald" may be one; "White", "North" and "President" are not. */
function isGivenName(token: Token | undefined, surname: Token): boolean {
  if (!token || !isCapitalised(token) || !isCapitalised(surname) || surname.start > token.end + 1) return false;
  const word = token.text.toLowerCase();
  return !TITLES.has(word) && tokensOf(word)[0]?.pos === 'NOUN';
}

function isFormOf(typed: Token, written: Token | undefined): boolean {
  if (!written) return false;
  const [a, b] = [plain(typed), plain(written)];
  const isAcronym = a.length <= ACRONYM_LETTERS && typed.text === typed.text.toUpperCase();
  // "US" is not "us", and "ICE" is not "ice".
  if (isAcronym) return typed.stem === written.stem && written.text === written.text.toUpperCase();
  if (typed.lemma === written.lemma) return true;
  // Porter gives "universe" and "university" one stem, so one has to begin the other as well.
  if (stem(a) === stem(b)) return begins(a, b) || begins(b, a);
  return isCapitalised(written) && isPeopleOf(a, b.endsWith('s') && PEOPLES[b] !== a ? b.slice(0, -1) : b);
}

const plain = ({ text }: Token) => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
const begins = (word: string, longer: string) => longer.startsWith(word.replace(INFLECTION, ''));

function isPeopleOf(place: string, people: string): boolean {
  if (PEOPLES[people] === place) return true;
  const roots = 'aeoy'.includes(place.slice(-1)) ? [place, place.slice(0, -1)] : [place];
  return roots.some((root) => root.length >= 4 && PEOPLE_ENDINGS.some((ending) => root + ending === people));
}
