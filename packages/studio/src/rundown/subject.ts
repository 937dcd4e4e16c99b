import type { Vector } from '../embedder/index.ts';
import { isCapitalised, isTerm, type Token, tokensOf } from '../english/index.ts';
import type { Item } from '../types.ts';

const GIST_WORDS = 28;
const TITLE_CHARS = 400;
const OPENING_CHARS = 1200;

/** What a text is about, in the forms that comparing needs. */
export interface Subject {
  vector: Vector;
  /** The names in its headline, and all the terms of its opening. Few texts are alike enough for these to be needed. */
  words(): { names: Set<string>; terms: Set<string> };
}

export interface Candidate extends Subject {
  item: Item;
}

/** The headline, a line break, and the first words of the text. */
export function gistOf({ title, text }: Pick<Item, 'title' | 'text'>): string {
  const oneLine = (words: string) => words.slice(0, TITLE_CHARS).split(/\s+/, GIST_WORDS).join(' ');
  return `${oneLine(title)}\n${oneLine(text)}`;
}

export function subjectOf(title: string, text: string, vector: Vector): Subject {
  let words: ReturnType<Subject['words']> | undefined;
  return { vector, words: () => (words ??= wordsOf(title.slice(0, TITLE_CHARS), text.slice(0, OPENING_CHARS))) };
}

/** The tokens of a text in which "anti-Trump" is two words. */
export const looseTokensOf = (text: string) => tokensOf(text.replaceAll('-', ' '));

/** Five letters make "Hungary" and "Hungarian" one term, as no stemmer does. */
const rootOf = ({ stem }: Token) => stem.slice(0, 5);

/** A capital proves a name only inside a sentence-case headline; elsewhere the text has to agree. */
function wordsOf(title: string, opening: string) {
  const headline = looseTokensOf(title).filter(isTerm);
  const body = looseTokensOf(opening).filter(isTerm);
  const isTitleCase = headline.every((token) => isCapitalised(token) || token.pos === 'NUM' || token.text.length < 4);
  const capitalisedInText = new Set(body.filter(isCapitalised).map(rootOf));
  const names = headline.filter(
    (token, index) => isCapitalised(token) && (capitalisedInText.has(rootOf(token)) || (index > 0 && !isTitleCase)),
  );
  return { names: new Set(names.map(rootOf)), terms: new Set([...headline, ...body].map(rootOf)) };
}

/** "Quake hits Chile" and "Quake hits Japan" mean nearly the same, but each names what the other never mentions. */
export function namesClash(a: Subject, b: Subject): boolean {
  return !a.words().names.isSubsetOf(b.words().terms) && !b.words().names.isSubsetOf(a.words().terms);
}

/** A page's address without its query, where links to one page differ. Pages of one site may share it: compare headlines too. */
export function pageOf(address: string): string {
  const url = URL.parse(address);
  return url ? `${url.host.replace('www.', '')}/${url.pathname.split('/').filter(Boolean).join('/')}` : address;
}
