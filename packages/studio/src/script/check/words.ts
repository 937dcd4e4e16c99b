import * as lexicon from './lexicon.ts';
import { isPastForm, stem } from './stem.ts';
import { tagsOf } from './tags.ts';
import type { Token } from './tokens.ts';

/** A word that carries meaning, with what the small words before it say of its place in the sentence. */
export interface Word extends Token {
  /** Equal for words that mean the same. */
  key: string;
  stem: string;
  kind: 'verb' | 'noun' | 'number' | 'modifier' | 'adverb' | 'pronoun' | 'joint';
  isName: boolean;
  /** The preposition before it. */
  preposition: string;
  /** The conjunction or relative pronoun before it. */
  link: string;
  hasArticle: boolean;
  isDefinite: boolean;
  hasAuxiliary: boolean;
  isPassive: boolean;
}

const NOTHING_BEFORE = { preposition: '', link: '', hasArticle: false, isDefinite: false, afterPause: false };
const KINDS: Record<string, Word['kind']> = {
  VERB: 'verb',
  ADV: 'adverb',
  ADP: 'joint',
  SCONJ: 'joint',
  CCONJ: 'joint',
};

export const PLAIN = { afterPause: false, link: '', preposition: '' };

/** The same words, with the first one joined differently to what precedes it. */
export const opening = (words: Word[], change: Partial<Word>) =>
  words.map((word, at) => (at === 0 ? { ...word, ...change } : word));

export const isVerb = (word: Word) => word.kind === 'verb';
export const isNominal = ({ kind }: Word) => kind !== 'verb' && kind !== 'adverb' && kind !== 'joint';

/** It goes on with the noun phrase of the word before. */
export const isAttached = (word: Word) =>
  isNominal(word) &&
  !word.preposition &&
  !word.link &&
  !word.afterPause &&
  !word.hasArticle &&
  !lexicon.TIMES.has(word.stem);

export const isTime = ({ stem, text }: Word) =>
  lexicon.TIMES.has(stem) || lexicon.MONTHS.has(text) || /^(?:19|20)\d\d$/.test(text);

export const isReport = (word: Word) => word.kind === 'verb' && lexicon.REPORTING.has(word.stem);

/** "Was" helps another verb in "was not hurt", and is the verb itself in "was healthy". */
function helpedVerb(tokens: Token[], tags: string[], at: number): number | undefined {
  for (let next = at + 1; next < tokens.length; next++) {
    const { text, afterPause } = tokens[next] as Token;
    if (afterPause) return undefined;
    if (lexicon.AUXILIARIES.has(text) || isPastForm(text) || tags[next] === 'VERB') return next;
    if (tags[next] !== 'ADV' && text !== 'not' && !lexicon.PADDING.has(text)) return undefined;
  }
  return undefined;
}

function kindOf(token: Token, tag: string, before: typeof NOTHING_BEFORE, previous: Word | undefined): Word['kind'] {
  const root = stem(token.text);
  if (/^-?\d/.test(token.text)) return token.text.endsWith('th') ? 'modifier' : 'number';
  if (lexicon.PRONOUNS.has(root)) return lexicon.POSSESSIVES.has(root) ? 'modifier' : 'pronoun';
  if (lexicon.AUXILIARIES.has(token.text) || /^(?:said|says|told|according)$/.test(token.text)) return 'verb';
  if (lexicon.SUBORDINATORS.has(root) || token.text === 'following') return 'joint';
  if (token.isPossessive) return 'noun';
  const isOwned = previous?.isPossessive || lexicon.POSSESSIVES.has(previous?.text ?? '');
  const isDetermined = before.hasArticle || (isOwned && !token.afterPause);
  if (token.text === 'may' && (before.preposition || token.isCapitalized)) return 'noun';
  if (token.text === 'not' || (lexicon.MODALS.has(root) && !isDetermined)) return 'adverb';
  if ((tag === 'VERB' && isDetermined) || (tag === 'ADJ' && token.isHyphenated)) return 'modifier';
  const followsNoun =
    previous && isNominal(previous) && previous.kind !== 'modifier' && !before.preposition && !isDetermined;
  if (followsNoun && tag !== 'PROPN' && !token.isCapitalized && !before.link && isPastForm(token.text)) return 'verb';
  if (previous && lexicon.MODALS.has(previous.stem) && previous.kind === 'adverb' && tag !== 'ADV') return 'verb';
  return KINDS[tag] ?? (tag === 'NOUN' || tag === 'PROPN' ? 'noun' : 'modifier');
}

export function keyOf(text: string): string {
  if (lexicon.AUXILIARIES.has(text)) return lexicon.BE.has(text) ? 'be' : text.startsWith('h') ? 'have' : 'do';
  if (text === 'following') return 'after';
  const root = /\d/.test(text) ? text : stem(text);
  return lexicon.SAME_AS.get(root) ?? root;
}

export function wordsOf(tokens: Token[]): Word[] {
  const tags = tagsOf(tokens);
  const words: Word[] = [];
  const helpers = new Map<number, string>();
  let before = { ...NOTHING_BEFORE };
  for (const [at, token] of tokens.entries()) {
    const { text } = token;
    if (token.afterPause)
      before = { ...before, preposition: '', link: before.link === 'so' ? '' : before.link, afterPause: true };
    const helped = lexicon.AUXILIARIES.has(text) ? helpedVerb(tokens, tags, at) : undefined;
    const isLetter = text === 'a' && token.isCapitalized && at > 0 && !token.afterPause && !token.isQuoted;
    if (helped !== undefined) helpers.set(helped, text);
    else if (lexicon.ARTICLES.has(text) && !isLetter)
      before = { ...before, hasArticle: true, isDefinite: text === 'the' };
    else if (lexicon.PREPOSITIONS.has(text)) before.preposition = text;
    else if (lexicon.LINKS.has(text) || lexicon.RELATIVES.has(text)) before.link = text;
    else if (!lexicon.PADDING.has(text)) {
      const helper = helpers.get(at);
      const isBound = lexicon.BOUNDS.has(keyOf(text)) && /^\d/.test(tokens[at + 1]?.text ?? '');
      const tag = isBound ? 'ADJ' : (tags[at] ?? '');
      const kind = helper ? 'verb' : kindOf(token, tag, before, words.at(-1));
      const isName = kind !== 'pronoun' && ((token.isCapitalized && at > 0) || tags[at] === 'PROPN');
      const isPassive = lexicon.BE.has(helper ?? '') && isPastForm(text);
      words.push({
        ...token,
        ...before,
        key: keyOf(text),
        stem: stem(text),
        kind,
        isName,
        hasAuxiliary: !!helper,
        isPassive,
      });
      before = { ...NOTHING_BEFORE };
    }
  }
  return words;
}
