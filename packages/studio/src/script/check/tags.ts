import model from 'wink-eng-lite-web-model';
import winkNLP, { type WinkMethods } from 'wink-nlp';
import { ARTICLES, AUXILIARIES, HEDGES, PREPOSITIONS, RELATIVES, REPORTING } from './lexicon.ts';
import { stem } from './stem.ts';
import type { Token } from './tokens.ts';

const LONGEST_WORD = 30;

let tagger: WinkMethods | undefined;

function guessTags(tokens: Token[]): string[] {
  tagger ??= winkNLP(model, ['pos']);
  let text = '';
  const starts = tokens.map((token) => {
    text += token.afterPause ? ' , ' : ' ';
    const start = text.length;
    const word = /^-?\d/.test(token.text) ? '10' : token.text.slice(0, LONGEST_WORD);
    text += token.isCapitalized ? word.charAt(0).toUpperCase() + word.slice(1) : word;
    if (token.isPossessive) text += "'s";
    return start;
  });
  const document = tagger.readDoc(`${text} .`);
  const found = document.tokens();
  const tags = found.out(tagger.its.pos);
  const tagAt = new Map<number, string | undefined>();
  let position = 0;
  for (const [index, value] of found.out().entries()) {
    position = Math.max(position, text.indexOf(value, position));
    tagAt.set(position, tags[index]);
    position += value.length;
  }
  // Where no capitals mark the names, a noun that the dictionary lacks is one.
  const isUncased = !tokens.slice(1).some((token) => token.isCapitalized);
  return tokens.map(({ text: word, isCapitalized }, at) => {
    const tag = tagAt.get(starts[at] ?? -1) ?? 'NOUN';
    const isUnknown = /^(?:NOUN|PROPN)$/.test(tag) && /^\p{L}+$/u.test(word) && document.isOOV(word);
    if (isUncased && (isUnknown || word === 'united')) return 'PROPN';
    return tag === 'PROPN' && !isCapitalized ? 'NOUN' : tag;
  });
}

/** "State-backed" in "a state-backed bank", but not "re-opened" or "co-founded". */
function isCompoundAdjective(tokens: Token[], tags: string[], at: number): boolean {
  const hasPrefix = /^(?:re|co|de|un|pre|mis|out|over|under)$/.test(tokens[at - 1]?.text ?? '');
  const describesNext = /^(?:NOUN|PROPN|ADJ)$/.test(tags[at + 1] ?? '') && !tokens[at + 1]?.afterPause;
  if (tags[at] === 'VERB' && tokens[at + 1]?.isHyphenated && /(?:ing|ed)$/.test(tokens[at + 1]?.text ?? ''))
    return true;
  return !!tokens[at]?.isHyphenated && tags[at] === 'VERB' && !hasPrefix && describesNext;
}

/** The tagger takes many present-tense verbs for plural nouns: "the firm claims that", "Acme buys a rival". */
function isMissedVerb(tokens: Token[], tags: string[], at: number): boolean {
  const [before, token, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (!before || !token || token.isCapitalized || before.isPossessive || tags[at] !== 'NOUN') return false;
  const followsSubject =
    token.afterPause ||
    before.isCapitalized ||
    /^(?:NOUN|PROPN|PRON)$/.test(tags[at - 1] ?? '') ||
    ARTICLES.has(tokens[at - 2]?.text ?? '');
  if (!followsSubject || ARTICLES.has(before.text) || PREPOSITIONS.has(before.text)) return false;
  const endsAside = token.afterPause && tokens.slice(0, at).some(({ text }) => RELATIVES.has(text));
  const hasObject = after && !after.afterPause && /^(?:the|an?)$/.test(after.text);
  if (hasObject && (endsAside || /^(?:cost|hit|cut|set|put|hurt|beat|shut)$/.test(token.text))) return true;
  if (!token.text.endsWith('s') && !before.text.endsWith('s')) return false;
  const root = stem(token.text);
  if (!after) return REPORTING.has(root) && tokens.slice(Math.max(0, at - 5), at).some((earlier) => earlier.afterPause);
  if (after.afterPause) return false;
  const takesClause = after.text === 'that' || after.text === 'to' || ARTICLES.has(after.text);
  return takesClause && (REPORTING.has(root) || HEDGES.has(root));
}

/** Each token's part of speech, as a Universal Dependencies tag. */
export function tagsOf(tokens: Token[]): string[] {
  const isTitleCase = tokens.filter((token) => token.isCapitalized).length > tokens.length * 0.7;
  const tags = guessTags(tokens).map((tag, at, guessed) => {
    const isInside = at > 0 && !tokens[at]?.afterPause && !isTitleCase;
    const isName =
      tokens[at]?.isCapitalized && (isInside || /^(?:said|says|reports)$/.test(tokens[at + 1]?.text ?? ''));
    if (isName && tag === 'VERB') return 'PROPN';
    if (isCompoundAdjective(tokens, guessed, at)) return 'ADJ';
    return isMissedVerb(tokens, guessed, at) ? 'VERB' : tag;
  });
  if (tags.includes('VERB') || tokens.some((token) => AUXILIARIES.has(token.text))) return tags;
  const likeliest = tokens.findIndex(
    (token, at) =>
      tags[at] === 'NOUN' &&
      /[^s]s$/.test(token.text) &&
      /NOUN|PROPN|PRON/.test(tags[at - 1] ?? '') &&
      at < tokens.length - 1,
  );
  return likeliest < 0 ? tags : tags.with(likeliest, 'VERB');
}
