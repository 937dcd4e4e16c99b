import { type Parse, phraseStart, span } from './grammar.ts';
import { CALLINGS, NEGATIONS, PERSONAL, POSSESSIVES, PRONOUNS, STAND_INS, TIMES, TITLES } from './lexicon.ts';
import type { Sentence } from './passage.ts';
import { frameLength } from './speaker.ts';
import { isAttached, isNominal, type Word } from './words.ts';

const LOOK_BACK = 4;
const MOST_MENTIONS = 60;

/** Words that name something, and the sentence that they come from. */
export interface Mention {
  words: Word[];
  from: number;
}

/** A pronoun, or a description such as "the firm" or "the actor" that is used as one. */
export function standsIn(words: Word[], at: number): boolean {
  const word = words[at] as Word;
  if (PRONOUNS.has(word.stem)) return true;
  if (STAND_INS.has(word.stem)) return word.isDefinite;
  const isNamed = descriptionAt(words, at).some((other, index, all) => other.isName && index > all.indexOf(word) + 1);
  return CALLINGS.has(word.stem) && !!words[phraseStart(words, at)]?.isDefinite && !isNamed;
}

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

/** The name that a passage repeats most, if one stands out. */
function mainName(passage: Sentence[]): string | undefined {
  const tokens = passage.flatMap((sentence) => sentence.tokens);
  const mentions = [...Map.groupBy(tokens, (token) => token.text).values()];
  const names = mentions.filter((same) => same.every(({ text, isCapitalized }) => isCapitalized && text.length > 2));
  const [most = []] = names.sort((a, b) => b.length - a.length);
  return most.length > 2 ? most[0]?.text : undefined;
}

const isPlural = (words: Word[]) => words.some((word) => word.link === 'and' || /[^s]s$/.test(word.text));
const isAboutPerson = ({ words }: Parse) => words.some((word) => PERSONAL.has(word.stem));

/** What an earlier sentence offers a pronoun; undefined when the search goes on to the sentence before. */
function offeredBy(form: Parse, pronoun: Word, main: string | undefined): Word[][] | undefined {
  const { words } = form;
  const topic = topicOf(form);
  if (topic.length === 0 || topic.some((word) => !POSSESSIVES.has(word.text) && standsIn(words, words.indexOf(word))))
    return undefined;
  const isNamed = topic.some((word) => word.isName);
  if (CALLINGS.has(pronoun.stem))
    return isNamed ? [topic].filter(() => topic.some(({ text }) => text === main)) : undefined;
  if (PERSONAL.has(pronoun.stem)) {
    const named = words.findIndex((word) => word.isName && !word.preposition && !TIMES.has(word.stem));
    return isNamed ? [topic] : named >= 0 ? [topic, descriptionAt(words, named)] : undefined;
  }
  if (STAND_INS.has(pronoun.stem) && !isNamed && words.some((word) => word.isDefinite && word.key === pronoun.key))
    return undefined;
  if (STAND_INS.has(pronoun.stem) && !topic.some(({ text }) => text === main)) {
    const named = words.findIndex(({ text }) => text === main);
    const isRival = isNamed && !isAboutPerson(form) && frameLength(words) === 0;
    if (named >= 0) return isRival ? [] : [[words[named] as Word]];
    if (isNamed && isAboutPerson(form)) return [];
  }
  if (pronoun.text !== 'they' || isPlural(topic)) return [topic];
  const plural = [...form.subjects.values()].map((heads) => heads.map((at) => words[at] as Word)).find(isPlural);
  return [topic, plural ?? []];
}

/** What a pronoun may stand for. News keeps to its subject, so this is the nearest subject that could be meant. */
export function antecedents(passage: Sentence[], index: number, source: Parse, place: number): Mention[] {
  const pronoun = source.words[place] as Word;
  const isPerson = PERSONAL.has(pronoun.stem) || CALLINGS.has(pronoun.stem);
  const before = source.words.slice(0, phraseStart(source.words, place));
  const own = topicOf(source).filter((word) => before.includes(word) && !standsIn(before, before.indexOf(word)));
  const found: Mention[] = own.length > 0 ? [{ words: own, from: index }] : [];
  // "It" is as often the thing last spoken of.
  const nearest = before.findLastIndex((word) => word.kind === 'noun');
  if (!isPerson && nearest >= 0) found.push({ words: descriptionAt(before, nearest), from: index });

  const main = PRONOUNS.has(pronoun.stem) ? undefined : mainName(passage);
  for (const from of span(Math.max(0, index - LOOK_BACK), index).reverse()) {
    const form = passage[from]?.forms[0] as Parse;
    const offered = offeredBy(form, pronoun, main);
    if (offered) return [...found, ...offered.map((words) => ({ words, from }))];
    if (PERSONAL.has(pronoun.stem)) found.push({ words: topicOf(form), from });
  }
  return found;
}

/** Every description, nearest first, of what a word names. A common noun is looked for only up to this sentence. */
function descriptionsOf(passage: Sentence[], index: number, word: Word): Mention[] {
  return [...span(0, index + 1).reverse(), ...(word.isName ? span(index + 1, passage.length) : [])]
    .filter((from) => passage[from]?.stems.has(word.stem))
    .slice(0, MOST_MENTIONS)
    .flatMap((from) => {
      const words = passage[from]?.words ?? [];
      return words.flatMap((other, at) => {
        const isSame = other.key === word.key && (!other.isPossessive || word.isPossessive);
        return isSame ? [{ words: descriptionAt(words, at), from }] : [];
      });
    });
}

/** The descriptions of one word of a sentence, without those of a namesake: Ana Ruiz is not Luis Ruiz. */
export function namings(passage: Sentence[], index: number, words: Word[], at: number): Mention[] {
  const [before, word] = [words[at - 1], words[at] as Word];
  const mentions = descriptionsOf(passage, index, word);
  const isFirstName = before?.isName && !before.isPossessive && !TITLES.has(before.stem) && isAttached(word);
  return isFirstName ? mentions.filter((mention) => mention.words.some(({ key }) => key === before.key)) : mentions;
}
