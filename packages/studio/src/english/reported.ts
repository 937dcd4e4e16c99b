import { SAYING } from './lexicon.ts';
import { unquoted } from './quotes.ts';
import { isNoun, isVerb, isWord, type Token } from './tokens.ts';
import { wordSet } from './words.ts';

/** Positions in a sentence's text. */
export interface Span {
  start: number;
  end: number;
}

/** Who says what in a sentence. */
export interface Reported {
  speaker: Span;
  verb: Token;
  claim: Span;
  /** The speaker comes after the claim, as print has it and speech does not. */
  isTrailing: boolean;
  /** The saying is what the sentence is about, and not a clause inside something else. */
  isMain: boolean;
  /** Nothing but the attribution follows the claim, so it can be moved to the front. */
  isMovable: boolean;
}

const MAX_SPEAKER_TOKENS = 30;
/** "His doctors" and "both firms" cannot come before the words that they point to. */
const POINTS_INTO_CLAIM = wordSet('his her its their both');

const spanOf = (tokens: Token[]): Span => ({ start: tokens[0]?.start ?? 0, end: tokens.at(-1)?.end ?? 0 });
const wordsSpanOf = (tokens: Token[]) =>
  spanOf(tokens.slice(tokens.findIndex(isWord), tokens.findLastIndex(isWord) + 1));

/** A verb that could be a clause's own: not "to go", "going" or "the proposed". */
export function hasFiniteVerb(tokens: Token[]): boolean {
  return tokens.some((token, index) => {
    const before = tokens[index - 1];
    const isDependent = before !== undefined && (before.pos === 'DET' || before.lemma === 'to' || before.text === '-');
    return isVerb(token) && !token.text.endsWith('ing') && !isDependent;
  });
}

/** The tokens must come from a text with curly quotes. */
export function reportedIn(tokens: Token[]): Reported | null {
  const outside = unquoted(tokens);
  const found = outside.filter(isSaying).flatMap((verb) => trailing(tokens, verb) ?? leading(tokens, verb) ?? []);
  return found.find(({ isTrailing }) => isTrailing) ?? found[0] ?? null;
}

function isSaying(token: Token, index: number, tokens: Token[]): boolean {
  if (isAccording(token)) return tokens[index + 1]?.lemma === 'to';
  const before = tokens[index - 1];
  const isDependent = before?.lemma === 'be' || before?.lemma === 'to' || before?.pos === 'DET';
  return SAYING.has(token.lemma) && isVerb(token) && !isDependent;
}

export const isAccording = (verb: Token) => verb.text.toLowerCase() === 'according';

/** "Fares will rise, the mayor said", "“No,” said Ana Ruiz" and "…, according to police". */
function trailing(tokens: Token[], verb: Token): Reported | null {
  const at = tokens.indexOf(verb);
  const quoteEnd = tokens.findLastIndex(
    ({ text }, index) => index < at && text === '”' && ',?!'.includes(tokens[index - 1]?.text ?? ' '),
  );
  const comma = tokens.findLastIndex(({ text }, index) => index < at && text === ',');
  const boundary = quoteEnd >= 0 && at - quoteEnd <= MAX_SPEAKER_TOKENS ? quoteEnd : comma;
  const claim = tokens.slice(0, boundary + 1);
  const between = tokens.slice(boundary + 1, at);
  const after = tokens.slice(at + (isAccording(verb) ? 2 : 1));
  const isQuote = boundary === quoteEnd;
  if (boundary < 0 || verb.text.endsWith('ing') !== isAccording(verb) || !(isQuote || hasFiniteVerb(claim)))
    return null;

  const clauseEnd = after.findIndex(({ text }) => text === ',' || text === '“');
  const rest = clauseEnd < 0 ? after : after.slice(0, clauseEnd);
  const isInverted = between.length === 0;
  // "The army called it “false,” and analysts said the claim is wrong" has two speakers, each before their claim.
  const opensClause =
    between[0]?.pos === 'CCONJ' || ['which', 'who', 'while', 'though', 'although'].includes(between[0]?.lemma ?? '');
  const hasOwnClaim = !isInverted && hasFiniteVerb(rest) && rest[0]?.pos !== 'ADP';
  if (opensClause || hasOwnClaim || (hasFiniteVerb(between.slice(0, -1)) && !between.some(({ text }) => text === ',')))
    return null;
  if (isInverted && !isAccording(verb) && !isQuote && (verb.lemma !== 'say' || hasFiniteVerb(rest))) return null;
  // "Last year, the mayor said fares would rise" and "…, which she announced" report nothing that came before.
  const takesObject = !isInverted && rest[0] && rest[0].pos !== 'ADP' && rest[0].pos !== 'PROPN' && isWord(rest[0]);
  if (
    !isQuote &&
    !isInverted &&
    (hasFiniteVerb(between) || hasFiniteVerb(rest) || (takesObject && verb.lemma !== 'tell'))
  )
    return null;
  if (!isQuote && !isInverted && !(isNoun(between.at(-1)) || between.at(-1)?.pos === 'PRON' || isVerb(between.at(-1))))
    return null;

  const speaker = isInverted ? (isAccording(verb) ? rest : after) : between;
  if (!speaker.some(isWord)) return null;
  const isMain = speaker[0]?.lemma !== 'as';
  // "It will close, the ministry said" would become "The ministry said it will close".
  const isAmbiguous =
    (['it', 'they'].includes(claim[0]?.lemma ?? '') && !isAccording(verb)) ||
    (!isQuote && speaker.some(({ text }) => POINTS_INTO_CLAIM.has(text)));
  // What stands before a colon is not part of what was said.
  const hasColon = unquoted(claim).some(({ text }) => text === ':');
  const isMovable =
    !isAmbiguous &&
    !hasColon &&
    !after.some(({ text }) => text === '“') &&
    ((isInverted && !isAccording(verb)) || clauseEnd < 0);
  return {
    speaker: wordsSpanOf(speaker),
    verb,
    claim: spanOf(claim),
    isTrailing: true,
    isMain,
    isMovable: isMain && isMovable,
  };
}

/** "The mayor said fares will rise" and "According to police, …". */
function leading(tokens: Token[], verb: Token): Reported | null {
  const at = tokens.indexOf(verb);
  const comma = tokens.findIndex(({ text }, index) => index > at && text === ',');
  const [speaker, claim] = isAccording(verb)
    ? [tokens.slice(at + 2, comma), comma < 0 ? [] : tokens.slice(comma + 1)]
    : [tokens.slice(0, at), tokens.slice(at + 1)];
  const isClause = hasFiniteVerb(claim) || claim.some(({ text }) => text === '“');
  if (!speaker.some(isWord) || !isClause) return null;
  const head = speaker.slice(0, speaker.findIndex(({ text }) => text === ',') >>> 0);
  const isMain =
    verb.text.endsWith('ing') === isAccording(verb) &&
    !hasFiniteVerb(head.slice(0, -1)) &&
    !['if', 'that', 'as'].includes(head[0]?.lemma ?? '');
  return { speaker: wordsSpanOf(speaker), verb, claim: spanOf(claim), isTrailing: false, isMain, isMovable: false };
}

/** What is announced is so by being announced, so a line may leave its speaker out. */
export const isOptional = ({ verb, isTrailing }: Reported) => isTrailing && verb.lemma === 'announce';
