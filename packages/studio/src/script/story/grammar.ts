import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';
import { maskQuotes } from './quotes.ts';

const nlp = winkNLP(model, ['pos']);

export interface Token {
  word: string;
  /** A Universal Dependencies part of speech. */
  pos: string;
}

export function tag(text: string): Token[] {
  const tokens = nlp.readDoc(text.replaceAll('’', "'")).tokens();
  const parts = tokens.out(nlp.its.pos);
  return tokens.out().map((word, index) => ({ word, pos: parts[index] ?? 'X' }));
}

export const isNoun = (token?: Token) => token?.pos === 'NOUN' || token?.pos === 'PROPN';
export const isVerb = (token?: Token) => token?.pos === 'VERB' || token?.pos === 'AUX';

export function isFiniteVerb(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || !isVerb(token) || /ing$|^(be|been)$/.test(token.word)) return false;
  const before = tokens.slice(0, index).findLast(({ pos }) => pos !== 'ADV');
  return before !== undefined && !/^(to|the|an?|-|being|having)$/i.test(before.word) && before.pos !== 'ADP';
}

const SUBORDINATE =
  /^(besides|beyond|like|unlike|under|at|on|among|instead|rather|per|while|although|though|if|when|whenever|as|after|before|because|since|unless|once|whether|despite|with|until|even|given|by|for|from|in|amid|according|\w+ing)\b[^,]*(,|$)/i;

/** Whether the words would be a sentence by themselves, and not only a subject or a clause waiting for one. */
export function hasMainClause(text: string): boolean {
  const main = text
    .replace(/—[^—]*(—|$)/g, ' ')
    .replace(SUBORDINATE, '')
    .replace(/, (who|which|whose|where)\b[^,]*(,|$)/g, '');
  const tokens = tag(main);
  const first = tokens.findIndex((_, index) => isFiniteVerb(tokens, index));
  if (first < 0) return false;
  const isRelative = tokens.slice(1, first).some(({ word }) => /^(who|which|that|whose)$/.test(word));
  const isParticiple = tokens[first]?.pos === 'VERB' && /^(by|,)$/.test(`${tokens[first + 1]?.word}`);
  if (!isRelative && !isParticiple && tokens[first - 1]?.word !== ',') return true;
  return tokens.some((_, index) => index > first + 1 && isFiniteVerb(tokens, index) && !isVerb(tokens[index - 1]));
}

export function hasVerb(text: string): boolean {
  return tag(text).some((_, index, tokens) => isFiniteVerb(tokens, index));
}

/** Whether the words begin with a subject and its verb. */
export function startsWithClause(text: string): boolean {
  const tokens = tag(maskQuotes(text).split(',')[0] ?? '');
  return /^(DET|PRON|PROPN)$/.test(tokens[0]?.pos ?? '') && hasMainClause(text.split(',')[0] ?? '');
}

const COMMON_OPENER =
  /^(world|police|civil|former|many|most|more|several|other|last|recent|local|new|top|senior|public|global|early|good|big)$/;

/** Readies a sentence to follow other words. A name keeps its capital; `context` helps to tell which is which. */
export function decapitalise(text: string, context: string): string {
  const first = /^\p{Lu}\p{Ll}*(?![\p{L}.\d])/u.exec(text)?.[0];
  if (!first || first === 'I' || first === 'X') return text;
  const lower = first.toLowerCase();
  const [token, next] = tag(text.slice(0, 80));
  const isFunctionWord = /^(DET|ADP|PRON|SCONJ|CCONJ|NUM|ADV)$/.test(token?.pos ?? '');
  const startsName = /^\p{Lu}/u.test(next?.word ?? '') || new RegExp(`[a-z,] ${first}\\b`).test(context);
  const isCommon =
    context.includes(` ${lower} `) ||
    /^(NOUN|VERB)$/.test(token?.pos ?? '') ||
    COMMON_OPENER.test(lower) ||
    isCommonPlural(lower);
  return isFunctionWord || (isCommon && !startsName) ? lower + text.slice(first.length) : text;
}

/** The tagger takes most capitalised nouns for names, but it knows "tribute" and not "Reuter". */
function isCommonPlural(word: string): boolean {
  const singular = word.replace(/ies$/, 'y').replace(/s$/, '');
  return singular !== word && !nlp.readDoc('').isOOV(singular) && tag(`the ${singular} is`)[1]?.pos === 'NOUN';
}

const PAST_FORM =
  /(ed|ght|ew|ook|oke|ame|ave|ade|aid|old|eld|ost|ent|und|ell|ose|ote|ept|eft)$|^(had|did|won|met|led|ran|began|saw|hit|cut|set|put|quit|shot|struck|fled|got|built|beat|sank|shut)$/;

/** "Robots perform at gala": a bare noun, and an action in the simple present. */
export function isInHeadlineTense(text: string): boolean {
  const tokens = tag(text.split(',')[0] ?? '');
  const isSpoken = ({ word, pos }: Token) =>
    pos === 'AUX' || PAST_FORM.test(word) || /^(says?|den(y|ies)|warns?)$/.test(word);
  return tokens.length > 4 && tokens[0]?.pos !== 'DET' && !tokens.some(isSpoken);
}
