import type { Item } from '../../types.ts';
import { capitalise, countWords } from '../wording.ts';
import { addressesReader, isJudgement, speaksAsWriter } from './credit.ts';
import { isNoun, isVerb, tag } from './grammar.ts';
import { curlQuotes, hasHalfQuote, maskQuotes, withFullStop } from './quotes.ts';
import { isCommand, isUnspeakable } from './unfit.ts';

const MAX_WORDS = 20;
const LABEL =
  /^((fwd?|re|breaking|exclusive|update[d]?|report|analysis|watch|video|show hn|news|column|opinion|review|media)\s?: ?)+/i;
const NOT_A_CLAIM =
  /^(how|why|what|when|where|who|which|is|are|can|will|do|does|the \d|\d+ \w+s|inside|this|these|it|they|he|she|here|an? (look|guide))\b/i;

/** A title without its labels, in sentence case. Null when it is not fit to be spoken. */
export function plainTitle(title: string, context: string): string | null {
  const bare = curlQuotes(title.slice(0, 300))
    .replace(/\p{Extended_Pictographic}|\uFE0F|\s?[[(][^\])]*[\])]|…$|\.\.\.$/gu, '')
    .replace(/ \| .*$| [-–—] (\p{Lu}[\p{L}.]* ?){1,4}$/u, (tail, _, at) => (at > 30 ? '' : tail))
    .trim()
    .replace(LABEL, '');
  const isFit = /\p{L}{2}/u.test(bare) && countWords(bare) <= MAX_WORDS && !isUnspeakable(bare) && !hasHalfQuote(bare);
  return isFit ? capitalise(inSentenceCase(bare, context.replaceAll(title, ''))) : null;
}

function inSentenceCase(title: string, context: string): string {
  if (/(^|\s)(?!with|from|over|into|amid)\p{Ll}{4}/u.test(title)) return title;
  const names = new Set(tag(title.toLowerCase()).flatMap(({ word, pos }) => (pos === 'PROPN' ? word : [])));
  return title.replace(/(?<=[^.:?!][ -][‘“]?)\p{Lu}\p{Ll}*(?![\p{L}.\d])/gu, (word) => {
    const lower = word.toLowerCase();
    const isNamed = new RegExp(`[\\p{L},] ${word}\\b`, 'u').test(context);
    const isName = word === 'I' || word === 'X' || ((isNamed || names.has(lower)) && !context.includes(` ${lower} `));
    return isName ? word : lower;
  });
}

/** The item's title as a sentence, if it plainly says what happened. */
export function headlineOf(item: Item, context: string): string | null {
  const title = plainTitle(item.title, context);
  if (!title || countWords(title) < 4 || NOT_A_CLAIM.test(title) || /^[‘“']/.test(title)) return null;
  const own = maskQuotes(title);
  const isPlain = !/[:?;|—–]| - |\w{3}\. |\b(today|tonight|tomorrow|yesterday|vs|FM|PM|govt)\b/i.test(own);
  const isNeutral = !speaksAsWriter(title) && !addressesReader(title) && !isJudgement(title) && !isCommand(title);
  if (!isPlain || !isNeutral || !hasPresentVerb(title)) return null;
  // A headline's comma between two names stands for "and".
  return withFullStop(title.replace(/^([\p{Lu}][\p{L}.]*), (?=\p{Lu}[^,]*$)/u, '$1 and '));
}

function hasPresentVerb(title: string): boolean {
  const tokens = tag(title);
  const index = tokens.findIndex((token, at) => at > 0 && isVerb(token) && !/ing$/.test(token.word));
  const [subject, verb] = [tokens.slice(0, index).findLast(({ pos }) => pos !== 'ADV'), tokens[index]];
  if (!verb || !(isNoun(subject) || subject?.pos === 'NUM' || (subject?.word === ',' && /s$/.test(verb.word))))
    return false;
  if (tokens.slice(0, index).some(({ word }) => /^(that|who|which)$/.test(word))) return false;
  return verb.pos === 'AUX' || !/^(The|An?)$/.test(tokens[0]?.word ?? '') || /s$/.test(verb.word);
}
