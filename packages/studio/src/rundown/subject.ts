import type { Item } from '../types.ts';
import type { Vector } from './embedder.ts';
import { isCommon, termOf, termsOf, wordsOf } from './words.ts';

const GIST_WORDS = 28;
const OPENING_CHARS = 1200;

/** What an item is about, in the forms that comparing needs. */
export interface Subject {
  vector: Vector;
  /** The people, places and firms in its headline. */
  names: Set<string>;
  /** The terms of its headline and opening paragraphs. */
  terms: Set<string>;
}

export interface Candidate extends Subject {
  item: Item;
}

/** The headline, a line break, and the first words of the text. */
export function gistOf({ title, text }: Pick<Item, 'title' | 'text'>): string {
  const oneLine = (words: string) => words.slice(0, 400).split(/\s+/, GIST_WORDS).join(' ');
  return `${oneLine(title)}\n${oneLine(text)}`;
}

export function subjectOf(title: string, text: string, vector: Vector): Subject {
  const opening = text.slice(0, OPENING_CHARS);
  return { vector, names: headlineNames(title, opening), terms: termsOf(`${title} ${opening}`) };
}

const isCapitalised = (word: string) => /^\p{Lu}/u.test(word);

/** A capital proves a name only inside a sentence-case headline; elsewhere the text has to agree. */
function headlineNames(title: string, opening: string): Set<string> {
  const words = wordsOf(title).filter((word) => !isCommon(word));
  const isTitleCase = words.every((word) => !/^\p{Ll}{4}/u.test(word));
  const capitalisedInText = new Set(wordsOf(opening).filter(isCapitalised).map(termOf));
  const names = words.filter(
    (word, index) => isCapitalised(word) && (capitalisedInText.has(termOf(word)) || (index > 0 && !isTitleCase)),
  );
  return new Set(names.map(termOf));
}

/** "Quake hits Chile" and "Quake hits Japan" mean nearly the same, but each names what the other never mentions. */
export function namesClash(a: Subject, b: Subject): boolean {
  return !a.names.isSubsetOf(b.terms) && !b.names.isSubsetOf(a.terms);
}

/** An address without what differs between links to one page. */
export function pageOf(address: string): string {
  const url = URL.parse(address);
  if (!url) return address;
  const query = [...url.searchParams].filter(([name]) => !TRACKING.test(name));
  return `${url.host.replace(/^www\./, '')}${url.pathname.replace(/\/$/, '')}?${new URLSearchParams(query)}`;
}

const TRACKING = /^(utm_|at_|mc_)|^(src|ref|source|traffic_source|cmp|cmpid|mod|smid|ocid|fbclid|gclid|rss|partner)$/i;
