import type { Item } from '../../types.ts';
import { capitalise, countWords } from '../wording.ts';
import { addressesReader, isJudgement, speaksAsWriter } from './credit.ts';
import { isNoun, isVerb, tag } from './grammar.ts';
import { asSpeech, eventVerbOf, isTitleCase } from './headlinese.ts';
import { curlQuotes, hasHalfQuote, maskQuotes, withFullStop } from './quotes.ts';
import { isCommand, isUnspeakable } from './unfit.ts';

const MAX_WORDS = 20;
const LABEL =
  /^((fwd?|re|breaking|(\w+ )?exclusive|update[d]?|report|analysis|watch|video|show hn|news|column|opinion|review|media)\s?: ?)+/i;
const NOT_A_CLAIM =
  /^(how|why|what|when|where|who|which|is|are|can|will|do|does|the \d|\d+ \w+s|inside|this|these|it|they|he|she|here|an? (look|guide))\b/i;

/** The tagger reads "France arrests nine" as three nouns. */
const NAME_THEN_VERB =
  /^(?!The |An? )(?:\p{Lu}[\p{L}.]* ){1,3}(\p{Ll}+[^s\W]s) (?!(?:of|in|for|and|to|at|on|with|from|that|by|as|are|\w+ing) )\S+ \S+ /u;

/** A title without its labels. Null when it is not fit to be spoken. */
export function plainTitle(title: string): string | null {
  const bare = curlQuotes(title.slice(0, 300))
    .replace(/\p{Extended_Pictographic}|\uFE0F|\s?[[(][^\])]*[\])]|…$|\.\.\.$/gu, '')
    .replace(/ \| .*$| [-–—] (\p{Lu}[\p{L}.]* ?){1,4}$/u, (tail, _, at) => (at > 30 ? '' : tail))
    .trim()
    .replace(LABEL, '');
  const isFit = /\p{L}{2}/u.test(bare) && countWords(bare) <= MAX_WORDS && !isUnspeakable(bare) && !hasHalfQuote(bare);
  return isFit ? capitalise(bare) : null;
}

/** The item's title as a sentence, if it plainly says what happened. */
export function headlineOf(item: Item): string | null {
  const title = plainTitle(item.title);
  if (!title || countWords(title) < 4 || NOT_A_CLAIM.test(title) || /^[‘“']/.test(title)) return null;
  const own = maskQuotes(title);
  const isPlain =
    !/[:?;|—–]| - |\w{3}\. |\b(today|tonight|tomorrow|yesterday|vs|FM|PM|govt|in (pictures|photos))\b/i.test(own);
  const isNeutral = !speaksAsWriter(title) && !addressesReader(title) && !isJudgement(title) && !isCommand(title);
  if (!isPlain || !isNeutral || !(verbOf(title) || asSpeech(title, item.text))) return null;
  // A headline's comma between two names stands for "and".
  return withFullStop(title.replace(/^([\p{Lu}][\p{L}.]*), (?!.* and )(?=\p{Lu}[^,]*$)/u, '$1 and '));
}

/** The verb that makes a title a statement. */
export function verbOf(title: string): string | undefined {
  // In Title Case, every word would be taken for a name.
  const tokens = tag(
    isTitleCase(title) ? title.replace(/(?<=\s)\p{Lu}(?=\p{Ll})/gu, (letter) => letter.toLowerCase()) : title,
  );
  const untagged = isTitleCase(title) ? undefined : (eventVerbOf(title) ?? NAME_THEN_VERB.exec(title)?.[1]);
  const index = tokens.findIndex((token, at) => at > 0 && isVerb(token) && !/ing$/.test(token.word));
  const [subject, verb] = [tokens.slice(0, index).findLast(({ pos }) => pos !== 'ADV'), tokens[index]];
  if (!verb || !(isNoun(subject) || subject?.pos === 'NUM' || (subject?.word === ',' && /s$/.test(verb.word))))
    return untagged;
  if (tokens.slice(0, index).some(({ word }) => /^(that|who|which|whose)$/.test(word))) return undefined;
  const isLabel = /^(The|An?)$/.test(tokens[0]?.word ?? '') && verb.pos !== 'AUX' && !/s$/.test(verb.word);
  return isLabel ? undefined : verb.word;
}
