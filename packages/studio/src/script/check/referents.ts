import { type Parse, span } from './grammar.ts';
import { NEGATIONS, PERSONAL, PRONOUNS, STAND_INS, TIMES } from './lexicon.ts';
import type { Sentence } from './passage.ts';
import { isNominal, type Word } from './words.ts';

const LOOK_BACK = 4;

/** Words that name something, and the sentence that they come from. */
export interface Mention {
  words: Word[];
  from: number;
}

export const standsIn = (word: Word) => PRONOUNS.has(word.stem) || (STAND_INS.has(word.stem) && word.hasArticle);

/** The whole description around a word: "the health minister, Joanna Reyes" for any word of it. */
export function descriptionAt(words: Word[], at: number): Word[] {
  const continues = (next: number) => {
    const [before, word] = [words[next - 1], words[next]];
    if (!before || !word || !isNominal(before) || !isNominal(word) || word.link || TIMES.has(word.stem)) return false;
    if (NEGATIONS.has(word.stem) || NEGATIONS.has(before.stem)) return false;
    if (word.afterPause)
      return !word.preposition && (before.isName !== word.isName || word.hasArticle || !before.isName);
    return word.preposition ? word.preposition === 'of' : !word.hasArticle;
  };
  let [start, end] = [at, at + 1];
  while (continues(start)) start--;
  while (continues(end)) end++;
  return words.slice(start, end);
}

/** The subject of a sentence's first clause, with all that describes it. */
export function topicOf({ words, subjects }: Parse): Word[] {
  const heads = [...subjects.values()].find((subject) => subject.length > 0) ?? [];
  return [...new Set(heads.flatMap((at) => descriptionAt(words, at)))];
}

/** What a pronoun may stand for. News keeps to its subject, so this is the nearest subject that could be meant. */
export function antecedents(passage: Sentence[], index: number, source: Parse, place: number): Mention[] {
  const pronoun = source.words[place] as Word;
  const isPerson = PERSONAL.has(pronoun.stem);
  const before = source.words.slice(0, place);
  const own = topicOf(source).filter((word) => before.includes(word) && !standsIn(word));
  const found: Mention[] = own.length > 0 ? [{ words: own, from: index }] : [];
  // "It" is as often the thing last spoken of.
  const nearest = before.findLastIndex((word) => word.kind === 'noun');
  if (!isPerson && nearest >= 0) found.push({ words: descriptionAt(before, nearest), from: index });

  for (const from of span(Math.max(0, index - LOOK_BACK), index).reverse()) {
    const form = passage[from]?.forms[0] as Parse;
    const topic = topicOf(form);
    if (topic.length === 0 || topic.some((word) => word.kind === 'pronoun' || (word.hasArticle && standsIn(word))))
      continue;
    found.push({ words: topic, from });
    if (!isPerson || topic.some((word) => word.isName)) break;
    const named = form.words.findIndex((word) => word.isName && !word.preposition && !TIMES.has(word.stem));
    if (named >= 0) return [...found, { words: descriptionAt(form.words, named), from }];
  }
  return found;
}

/** Every description, in this sentence or an earlier one, of the person or thing that a word names. */
export function descriptionsOf(passage: Sentence[], index: number, word: Word): Mention[] {
  return span(0, index + 1)
    .reverse()
    .filter((from) => passage[from]?.stems.has(word.stem))
    .flatMap((from) => {
      const words = passage[from]?.words ?? [];
      return words.flatMap((other, at) => {
        const isSame = other.key === word.key && (!other.isPossessive || word.isPossessive);
        return isSame ? [{ words: descriptionAt(words, at), from }] : [];
      });
    });
}
