import { type Alignment, type Objection, type Pair, pairsOf } from './align.ts';
import { keepsAttachment } from './attachment.ts';
import { pairStart, phraseEnd, phraseStart, span } from './grammar.ts';
import { CONTAINERS, RELATIVES, SUBORDINATORS, senseOf, TIMES } from './lexicon.ts';
import { descriptionAt, standsIn } from './referents.ts';
import { isPastForm } from './stem.ts';
import { isAttached, isNominal, isReport, isTime, type Word } from './words.ts';

type Rule = (pair: Pair, alignment: Alignment) => boolean;

/** Every word from the start of the source's clause up to this one is kept, so its grammar cannot have changed. */
function isUncut({ at, place }: Pair, { line, places, source }: Alignment): boolean {
  const start = Math.min(place, ...(source.subjects.get(place) ?? []));
  if (line.words[at - (place - start)]?.link === 'and' && source.words[start]?.link !== 'and') return false;
  return start < place && span(start, place).every((earlier) => places[at - (place - earlier)] === earlier);
}

/** "Ruiz, a baker accused of fraud, left" as "Ruiz left". */
function skipsOnlyAside({ at, place, original }: Pair, { line, source, places }: Alignment): boolean {
  const isOpeningKept = span(0, at).every(
    (earlier) => places[earlier] === earlier && line.words[earlier]?.kind !== 'verb',
  );
  const [first, ...rest] = source.words.slice(at, place);
  const opensClause = (word: Word) =>
    word.afterPause && (word.kind === 'verb' || (!!word.link && !RELATIVES.has(word.link)));
  const isSubject = !source.words[0]?.preposition && !TIMES.has(source.words[0]?.stem ?? '');
  return isOpeningKept && isSubject && original.afterPause && !!first?.afterPause && !rest.some(opensClause);
}

const keepsSubject: Rule = (pair, alignment) => {
  const { line, source, places } = alignment;
  const [own, original] = [line.subjects.get(pair.at), source.subjects.get(pair.place)];
  if (!own?.length || !original || isUncut(pair, alignment) || skipsOnlyAside(pair, alignment)) return true;
  const isOriginal = (at: number) => original.includes(places[at] ?? -1);
  // Both of "Ruiz and Lee" must have done it.
  const second = own.findIndex((at, index) => index > 0 && line.words[at]?.link === 'and');
  const doers = second < 0 ? [own] : [own.slice(0, second), own.slice(second)];
  if (doers.every((doer) => doer.some(isOriginal))) return true;
  if (own.some(isOriginal)) return false;
  if (own.every((at) => places[at] === undefined)) return own.some((at) => line.words[at]?.kind === 'pronoun');
  // "Ruiz spoke and she left" may be told as "Ruiz left".
  const topic = [...source.subjects.values()][0] ?? [];
  const isPronoun = original.some((place) => source.words[place]?.kind === 'pronoun');
  return isPronoun && own.some((at) => topic.includes(places[at] ?? -1));
};

const keepsVoice: Rule = ({ word, original, at, place }, { line, source, places }) => {
  if (word.isPassive === original.isPassive) return true;
  // "Ruiz named champion" and "Ruiz given a ban" cannot be heard as active, as "Ruiz paid $5" can.
  const isPlainlyPassive = /^(?:given|named|crowned|elected|appointed)$/.test(word.text);
  const keepsComplement = places[at + 1] === place + 1 && !source.words[place + 1]?.preposition;
  if (original.isPassive && !word.hasAuxiliary && isPlainlyPassive && keepsComplement) return true;
  const [active, after] = word.isPassive ? [original, source.words[place + 1]] : [word, line.words[at + 1]];
  const hasObject = after && isNominal(after) && !after.preposition && !after.afterPause && !TIMES.has(after.stem);
  const gainsDoer =
    (word.isPassive ? line.words[at + 1] : source.words[place + 1])?.preposition === 'by' &&
    after?.preposition !== 'by';
  // "A man held on Friday" is passive without saying so.
  return isPastForm(active.text) && !active.hasAuxiliary && !hasObject && !gainsDoer;
};

/** What was so at a stated time need not be so still. Reported speech puts the present in the past, though. */
const keepsTense: Rule = ({ word, original }, { source }) => {
  const isMadePresent = /^(?:is|are)$/.test(word.text) && /^(?:was|were)$/.test(original.text);
  return !isMadePresent || source.words.some(isReport) || !source.words.some(isTime);
};

/** After a cut, the words must still belong to the verb that they had. */
const keepsClause: Rule = ({ at, place, word }, { line, source, places }) => {
  const previous = places.slice(0, at).findLast((earlier) => earlier !== undefined);
  if (previous === undefined || previous === place - 1 || source.words[place]?.kind === 'verb' || word.kind === 'verb')
    return true;
  const skipped = source.words.slice(previous + 1, place);
  const skipsVerb = skipped.some((other) => other.kind === 'verb');
  const skipsParticiple = /ing$|^made$/.test(skipped[0]?.text ?? '') && !skipped[0]?.hasAuxiliary;
  // "A died and B is missing after the flood" says both of the flood.
  if (
    SUBORDINATORS.has(word.stem) &&
    skipped[0]?.link === 'and' &&
    !skipped.some((other) => other.afterPause) &&
    !skipped.some((other) => other.preposition)
  )
    return true;
  if (skipped.length === 1 && skipsParticiple) return true;
  if (!word.link && !word.afterPause && skipped.some((other) => other.link === 'but')) return false;
  const owner = places[line.owners[at] ?? -1];
  if (owner === undefined)
    return !skipsVerb || line.owners[at] === undefined || source.owners[place] === source.owners[previous];
  return (
    owner === source.owners[place] ||
    (!skipsVerb && !source.words[place]?.afterPause && source.owners[place] === source.owners[previous])
  );
};

const keepsPreposition: Rule = ({ at, place, word, original }, { line, source, places }) => {
  if (place > 0 && places[at - 1] === place - 1 && word.preposition === original.preposition) return true;
  const start = isNominal(original) ? pairStart(source, place) : place;
  const lineStart = isNominal(word) ? phraseStart(line.words, at) : at;
  if (span(start, place).some((earlier) => places.includes(earlier)))
    return !word.preposition || word.preposition === 'of' || word.preposition === original.preposition;
  const [had, has] = [source.words[start]?.preposition ?? '', line.words[lineStart]?.preposition ?? ''];
  if (senseOf(had) === senseOf(has)) return true;
  if (had && has) return (had === 'of' || has === 'of') && word.kind !== 'number' && ![had, has].includes('by');
  if (has) return has === 'of' || TIMES.has(word.stem) || (has === 'by' && word.kind === 'number');
  if (original.kind === 'verb') return had !== 'to' && word.text === original.text;
  if (
    TIMES.has(word.stem) ||
    CONTAINERS.has(source.words[start - 1]?.stem ?? '') ||
    (had === 'by' && word.kind === 'number')
  )
    return true;
  // What a preposition governed may open a sentence of its own; its verb then has to agree.
  return (line.owners[at] ?? -1) > at && word.kind !== 'number';
};

/** Words that the line sets side by side, as in "five officers", must describe one thing in the source too. */
const keepsPhrase: Rule = ({ at, place, word }, { line, source, places }) => {
  const [before, previous] = [line.words[at - 1], places[at - 1]];
  if (!before || previous === undefined || previous === place - 1 || !isAttached(word) || !isNominal(before))
    return true;
  if (line.owners[at] !== line.owners[at - 1] || before.kind === 'pronoun' || word.kind === 'pronoun') return true;
  if (before.kind === 'number' || word.kind === 'number') return phraseStart(source.words, place) <= previous;
  const isPairedAdjective =
    before.kind === 'modifier' &&
    source.words[previous + 1]?.link === 'and' &&
    phraseStart(source.words, place) === previous + 1;
  return isPairedAdjective || descriptionAt(source.words, place).includes(source.words[previous] as Word);
};

/** "The school library" is not "the school", nor "five percent" "five", nor "Lee's lawyer" "Lee". */
const keepsHead: Rule = ({ at, place, word, original }, { line, source, places }) => {
  if (!isNominal(original) || original.kind === 'pronoun') return true;
  if (word.isPossessive && !original.isPossessive) {
    const next = source.words[place + 1];
    return (
      !next ||
      isAttached(next) ||
      next.link === 'whose' ||
      original.preposition === 'of' ||
      standsIn(source.words, place)
    );
  }
  const rest = span(place + 1, phraseEnd(source.words, place));
  if (rest.length === 0 || places[at + 1] === place + 1) return true;
  if (original.kind === 'number' && /^(?:percent|dollar|pound|euro|\d)/.test(source.words[place + 1]?.text ?? ''))
    return false;
  if (rest.some((later) => places.includes(later)))
    return !original.isPossessive || word.isPossessive || isAttached(line.words[at + 1] ?? word);
  const head = source.words[rest.at(-1) as number] as Word;
  return (
    !original.isPossessive &&
    (head.kind !== 'noun' || (head.isName && !original.isName) || source.owners[place] !== source.owners[place + 1])
  );
};

const RULES: [Rule, string][] = [
  [keepsSubject, 'has another subject'],
  [keepsVoice, 'is done by the other party'],
  [keepsTense, 'is in the past'],
  [keepsClause, 'belongs to another clause'],
  [keepsAttachment, 'belongs to other words'],
  [keepsPreposition, 'has another role'],
  [keepsPhrase, 'describes something else'],
  [keepsHead, 'is only part of a phrase'],
];

/** An added "is" may only spell out what the source says by setting two phrases side by side. */
function objectToEquation({ line, source, places }: Alignment): Objection {
  for (const [at, word] of line.words.entries()) {
    if (word.key !== 'be' || places[at] !== undefined) continue;
    const after = places.slice(at).find((place) => place !== undefined);
    const before = places.slice(0, at).findLast((place) => place !== undefined);
    if (after === undefined || at === 0 || !isNominal(source.words[after] as Word)) continue;
    const isBeside =
      before !== undefined &&
      (before === after - 1 || descriptionAt(source.words, after).includes(source.words[before] as Word));
    if (!isBeside && !isReport(source.words[after - 1] ?? word))
      return `the source does not say who or what "${word.text}" that`;
  }
  return undefined;
}

/** Who did what to whom must be the same in the line as in the source. */
export function objectToRoles(alignment: Alignment): Objection {
  for (const pair of pairsOf(alignment)) {
    const broken = RULES.find(([holds]) => !holds(pair, alignment));
    if (broken) return `"${pair.word.text}" ${broken[1]} in the source`;
  }
  return objectToEquation(alignment);
}
