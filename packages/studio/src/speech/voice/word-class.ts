import { isCapitalised, isNoun, isVerb, type Token } from '../../english/tokens.ts';
import { wordSet } from '../../english/words.ts';

/** The dictionary's names for parts of speech. VBD is a verb in the past. */
export type WordClass = 'NOUN' | 'VERB' | 'VBD' | 'ADJ' | 'ADV';

const TAKES_BARE_VERB = wordSet(
  `will would can could may might must shall should do does did 'll wo ca help helps helped please`,
);
const SUBJECTS = wordSet('i we you they he she who');
const DETERMINERS = wordSet(`a an the its his their our my your no every another 's`);
const OPENS_OBJECT = wordSet('a an the its his her their our my your every them it him these those');
const IRREGULAR_PLURALS = wordSet('people police children men women staff many both');

const lower = (token?: Token) => token?.text.toLowerCase() ?? '';
const isPlural = (token?: Token) =>
  IRREGULAR_PLURALS.has(lower(token)) || (isNoun(token) && /[^sui]s$/.test(lower(token)));

/**
 * The part of speech of a word that has several. The tagger leans on a word's commonest use, and so takes the verb in
 * "schools close" for an adjective: where the neighbours leave no doubt, they overrule it.
 */
export function wordClassAt(tokens: Token[], index: number): WordClass {
  const before = tokens
    .slice(Math.max(0, index - 4), index)
    .filter((token) => token.pos !== 'ADV' && token.lemma !== 'not');
  const [previous, token, next] = [before.at(-1), tokens[index], tokens[index + 1]];
  const word = lower(token);
  if (word === 'wound') return /^(?:up|down|its|their|through|around)$/.test(lower(next)) ? 'VBD' : 'NOUN';
  if (/^(?:re)?read$/.test(word)) return isPast(before, next) ? 'VBD' : 'VERB';

  const tagged = token?.pos === 'ADJ' || token?.pos === 'ADV' ? token.pos : isVerb(token) ? 'VERB' : 'NOUN';
  const isVerbHere = verbByNeighbours(word, previous, next);
  if (isVerbHere) return 'VERB';
  if (word === 'close') return lower(next) === 'of' ? 'NOUN' : isVerbHere === false ? 'ADJ' : tagged;
  if (word === 'content') return /^(?:be|seem|feel)$/.test(previous?.lemma ?? '') && !isNoun(next) ? 'ADJ' : 'NOUN';
  const isName = index > 0 && isCapitalised(token) && tokens[index - 1]?.pos !== 'PUNCT';
  return tagged === 'VERB' && (isVerbHere === false || isName) ? 'NOUN' : tagged;
}

/** Whether a word is a verb, or undefined where its neighbours do not say. */
function verbByNeighbours(word: string, previous: Token | undefined, next: Token | undefined): boolean | undefined {
  const [before, after] = [lower(previous), lower(next)];
  const isBare = !/[^s]s$/.test(word);
  if (isBare && TAKES_BARE_VERB.has(before)) return true;
  if (DETERMINERS.has(before) || (word === 'close' && after === 'to')) return false;
  if (SUBJECTS.has(before)) return true;
  if ((isBare && isVerb(previous)) || (previous?.pos === 'ADP' && before !== 'to')) return false;
  if (OPENS_OBJECT.has(after) && previous?.pos !== 'ADJ') return true;
  if (word === 'live' && isNoun(next)) return false;
  if (isBare) return (isPlural(previous) && !isVerb(next) && after !== 'of') || undefined;
  const opensClause = after === 'that' && previous?.pos === 'PROPN';
  return opensClause || (word === 'lives' && isNoun(previous) && /^(?:in|near|with|alone)$/.test(after)) || undefined;
}

function isPast(before: Token[], next: Token | undefined): boolean {
  const previous = before.at(-1);
  const isInfinitive = before.slice(-2).some((token) => TAKES_BARE_VERB.has(lower(token))) || lower(previous) === 'to';
  if (!previous || isInfinitive || previous.pos === 'ADJ' || DETERMINERS.has(lower(previous))) return false;
  if (isPlural(previous)) return OPENS_OBJECT.has(lower(next)) || /^(?:out|aloud)$/.test(lower(next));
  return isNoun(previous) || isVerb(previous) || /^(?:he|she|it|which|that)$/.test(lower(previous));
}
