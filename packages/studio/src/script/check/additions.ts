import { type Alignment, means, type Objection } from './align.ts';
import { phraseEnd, span } from './grammar.ts';
import { FIRST_PERSON, LIMITERS, NEGATIONS, PERSONAL, PRONOUNS, TIMES, TITLES } from './lexicon.ts';
import type { Sentence } from './passage.ts';
import { antecedents, type Mention, namings, standsIn } from './referents.ts';
import { isAttached, isNominal, type Word } from './words.ts';

/** Where an alignment stands in its passage. */
export interface Setting {
  passage: Sentence[];
  index: number;
  /** Keys of the words in the outlet's and author's names. */
  credits: Set<string>;
  /** Collects the other sentences that the line draws on. */
  drawsOn: Set<number>;
}

const GENDERS = [/^(?:he|his|him)$/, /^(?:she|her)$/, /^its?$/, /^the(?:y|ir|m)$/, /^(?:i|my)$/, /^(?:we|our)$/];
const personOf = (word: Word) => GENDERS.findIndex((forms) => forms.test(word.text));

/** Stretches of the line that have no place in the source's order. */
function looseRuns({ line, places }: Alignment): number[][] {
  const runs: number[][] = [];
  for (const at of span(0, places.length).filter((at) => places[at] === undefined)) {
    const standsAlone = (index: number) =>
      line.words[index]?.key === 'be' || PRONOUNS.has(line.words[index]?.stem ?? '');
    const run = runs.at(-1);
    if (run?.at(-1) === at - 1 && !standsAlone(at) && !standsAlone(at - 1)) run.push(at);
    else runs.push([at]);
  }
  return runs;
}

/** The source words that were left out where a run of the line stands. */
function gapAt({ source, places }: Alignment, run: number[]): number[] {
  const before = places.slice(0, run[0]).findLast((place) => place !== undefined) ?? -1;
  const after = places.slice(run[0]).find((place) => place !== undefined) ?? source.words.length;
  return span(before + 1, after);
}

function isMentioned(words: Word[], mentions: Mention[], { drawsOn }: Setting): boolean {
  const has = (other?: Word) => words.some((word) => word.key === other?.key);
  const mention = mentions.find((found) => {
    const dropsLimit = found.words.some(
      (other, at) => LIMITERS.has(other.stem) && !has(other) && has(found.words[at + 1]),
    );
    return (
      !dropsLimit &&
      words.every((word) =>
        found.words.some(
          (other) => other.key === word.key && (!other.isPossessive || word.isPossessive || words.length > 1),
        ),
      )
    );
  });
  if (mention) drawsOn.add(mention.from);
  return mention !== undefined;
}

/** A name where the source has a pronoun. The run then takes that pronoun's place. */
function namesPronoun(alignment: Alignment, run: number[], setting: Setting): boolean {
  const { line, source, places } = alignment;
  const words = run.map((at) => line.words[at] as Word);
  const place = gapAt(alignment, run).findLast((place) => {
    const pronoun = source.words[place] as Word;
    if (!standsIn(source.words, place)) return false;
    if (FIRST_PERSON.has(pronoun.stem) && words.every((word) => setting.credits.has(word.key)))
      return !pronoun.isQuoted;
    const mentions = antecedents(setting.passage, setting.index, source, place);
    const fuller = mentions.flatMap((mention) => {
      const surname = mention.words.findLastIndex((word) => word.isName);
      return surname < 0 ? [] : namings(setting.passage, setting.index, mention.words, surname);
    });
    return isMentioned(words, [...mentions, ...fuller], setting);
  });
  if (place !== undefined) places[run.at(-1) as number] = place;
  return place !== undefined;
}

/** A first name, title or description that the passage gives to the person or thing beside the run. */
function completesName({ line, source, places }: Alignment, run: number[], setting: Setting): boolean {
  const words = run.map((at) => line.words[at] as Word);
  if (words.some((word) => !isNominal(word) || word.kind === 'number' || (word.link === 'and' && word !== words[0])))
    return false;
  const [first = 0, next] = [run[0], (run.at(-1) ?? 0) + 1];
  const joins = (word?: Word) =>
    word && isNominal(word) && !word.link && (!word.preposition || word.preposition === 'of');
  const neighbours = [joins(line.words[next]) ? next : -1, joins(words[0]) ? first - 1 : -1];
  return neighbours.some((at) => {
    const neighbour = line.words[at];
    if (!neighbour || places[at] === undefined || !isNominal(neighbour) || neighbour.kind === 'number') return false;
    const mentions = namings(setting.passage, setting.index, source.words, places[at] ?? 0);
    // A common noun in another sentence may be another thing of the same kind.
    const isSameThing = (mention: Mention) =>
      mention.from === setting.index
        ? mentions.filter(({ from }) => from === setting.index).length === 1 &&
          mention.words.slice(1).some((word) => !isAttached(word))
        : neighbour.isName || !isDescribed(neighbour, setting);
    return isMentioned(words, mentions.filter(isSameThing), setting);
  });
}

function isDescribed(noun: Word, { passage, index }: Setting): boolean {
  const words = passage[index]?.words ?? [];
  const at = words.findIndex((word) => word.key === noun.key);
  const [word, before] = [words[at], words[at - 1]];
  return !!word && !!before && isAttached(word) && isNominal(before) && !TITLES.has(before.stem);
}

/** A whole phrase of time, place or manner, or one of a pair joined by "and", said elsewhere in its own clause. */
function movesWhole(alignment: Alignment, run: number[]): boolean {
  const { line, source, places } = alignment;
  const words = run.map((at) => line.words[at] as Word);
  const start = source.words.findIndex((_, start) =>
    words.every((word, offset) => {
      const original = source.words[start + offset];
      return original && !places.includes(start + offset) && means(word, original, source.words);
    }),
  );
  const [first, original] = [words[0] as Word, source.words[start]];
  if (!original || NEGATIONS.has(first.stem)) return false;
  const end = start + words.length;
  const isPaired =
    (original.link === 'and' || source.words[end]?.link === 'and') &&
    (first.link === 'and' || line.words[(run.at(-1) ?? 0) + 1]?.link === 'and');
  const isAdjunct = original.preposition
    ? original.preposition !== 'of' && !!first.preposition
    : !isNominal(original) && original.kind !== 'verb';
  const isWhole = !isNominal(source.words[end - 1] as Word) || phraseEnd(source.words, end - 1) === end;
  const isSameClause = places[line.owners[run[0] as number] ?? -1] === source.owners[start];
  if (!(isPaired || isAdjunct || TIMES.has(first.stem)) || !isWhole || !isSameClause) return false;
  for (const [offset, at] of run.entries()) places[at] = start + offset;
  return true;
}

/** A pronoun may replace a name, or "I" in reported speech, but never another pronoun. */
function fitsPronoun(alignment: Alignment, run: number[]): boolean {
  const { line, source, places } = alignment;
  const word = line.words[run[0] as number] as Word;
  const isOtherPerson = (other: Word, place: number) =>
    PERSONAL.has(other.stem) && personOf(other) !== personOf(word) && !places.includes(place);
  if (FIRST_PERSON.has(word.stem) || (PERSONAL.has(word.stem) && source.words.some(isOtherPerson))) return false;
  const replaced = source.words[gapAt(alignment, run).at(-1) ?? -1];
  return (
    !replaced ||
    !PRONOUNS.has(replaced.stem) ||
    FIRST_PERSON.has(replaced.stem) ||
    personOf(replaced) === personOf(word)
  );
}

/** Accounts for each word that the source does not have in that place, and gives it a place where it has one. */
export function objectToAdditions(alignment: Alignment, setting: Setting): Objection {
  const { line, source, places } = alignment;
  // Two moves can swap two names or numbers, so a sentence gets one.
  let hasMoved = false;
  for (const run of looseRuns(alignment)) {
    const words = run.map((at) => line.words[at] as Word);
    const first = words[0] as Word;
    const objection = `the source does not have "${words.map((word) => word.text).join(' ')}" there`;
    if (PRONOUNS.has(first.stem) && !fitsPronoun(alignment, run)) return objection;
    if (first.key === 'be' || PRONOUNS.has(first.stem)) continue;

    const isMove = source.words.some((word, place) => word.key === first.key && !places.includes(place));
    const mayMove = !(isMove && hasMoved);
    if (mayMove && completesName(alignment, run, setting)) hasMoved ||= isMove;
    else if (namesPronoun(alignment, run, setting)) continue;
    else if (mayMove && movesWhole(alignment, run)) hasMoved = true;
    else return objection;
  }
  return undefined;
}
