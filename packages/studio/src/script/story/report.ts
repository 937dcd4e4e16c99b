import type { Item } from '../../types.ts';
import { isPersonalPiece } from './credit.ts';
import { type Passage, type Section, sectionsOf } from './passages.ts';
import { lastNamesIn, type Person, peopleIn } from './people.ts';

/** A news story is told from its top. A newsletter is read through. */
const ARTICLE_CHARS = 9000;
const NEWSLETTER_CHARS = 40_000;

/** One of a story's items, taken apart for editing. */
export interface Report {
  item: Item;
  /** Its place among the story's items. */
  index: number;
  text: string;
  sections: Section[];
  passages: Passage[];
  people: Person[];
  lastNames: Set<string>;
  isPersonal: boolean;
}

export function reportOf(item: Item, index: number): Report {
  const text = item.text.slice(0, item.kind === 'mail' ? NEWSLETTER_CHARS : ARTICLE_CHARS);
  const sections = sectionsOf(text);
  const passages = sections.flatMap((section) => section.passages);
  const ownWords = passages.filter(({ isQuoted }) => !isQuoted).map((passage) => passage.text);
  return {
    item,
    index,
    text,
    sections,
    passages,
    people: peopleIn(text),
    lastNames: lastNamesIn(text),
    isPersonal: isPersonalPiece(item, ownWords),
  };
}
