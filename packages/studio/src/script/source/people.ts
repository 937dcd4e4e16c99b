import { hasFiniteVerb, isWord, SAYING, type Token, wordSet } from '../../english/index.ts';
import type { Person } from '../types.ts';
import type { Passage } from './passages.ts';

const COURTESIES = wordSet('mr. mr mrs. mrs ms. ms dr. dr');
const PARTICLES = wordSet('van von de del da di la le');
const SUFFIXES = wordSet('jr. jr sr. sr');
const MAX_TITLE_WORDS = 6;
const MAX_DESCRIPTION_WORDS = 10;

export const isCourtesy = (token?: Token) => COURTESIES.has(token?.text.toLowerCase() ?? '');
export const isName = (token?: Token) => token?.pos === 'PROPN' && token.text !== token.text.toLowerCase();

/** Those whom a text names in full and later by surname alone, each with the words that introduce them. */
export function peopleIn(passages: Passage[]): Person[] {
  const surnames = new Set(passages.flatMap(({ tokens }) => tokens.filter(isLoneSpeaker).map(({ text }) => text)));
  return [...surnames].flatMap((surname) => {
    for (const { text, tokens } of passages) {
      const at = tokens.findIndex((token) => token.text === surname);
      if (at < 0 || !isName(tokens[at - 1]) || isCourtesy(tokens[at - 1])) continue;
      return [{ surname, ...introductionAt(text, tokens, at) }];
    }
    return [];
  });
}

/** "Ruiz said" and "Ms. Ruiz" show a surname. "Mexico" after "New Mexico" is none. */
function isLoneSpeaker(token: Token, index: number, tokens: Token[]): boolean {
  const [before, after] = [tokens[index - 1], tokens[index + 1]];
  if (!isName(token) || isName(after)) return false;
  return isCourtesy(before) || (!isName(before) && before?.pos !== 'DET' && SAYING.has(after?.lemma ?? ''));
}

/** "Wild coach Bruce Boudreau", or "Derek Scissors, a China scholar,". */
function introductionAt(text: string, tokens: Token[], at: number): Omit<Person, 'surname'> {
  const isTitle = ({ pos, lemma, text }: Token) =>
    pos === 'PROPN' || (pos === 'ADJ' && text !== lemma) || pos === 'NOUN' || lemma === 'former';
  const runStart = (belongs: (token: Token) => boolean) =>
    tokens.findLastIndex((token, index) => index < at && !belongs(token)) + 1;
  const titled = runStart(isTitle);
  // A title that hangs on earlier words ("founder and former chief", "the firm's chief") cannot be lifted out.
  const hangs = ["'s", 'and', 'of', 'to', 'for', '-'].includes(tokens[titled - 1]?.text ?? '');
  const first = hangs || at - titled > MAX_TITLE_WORDS ? Math.max(at - 1, runStart(isName)) : titled;
  const last = SUFFIXES.has(tokens[at + 1]?.text.toLowerCase() ?? '') ? at + 1 : at;
  const name = text.slice(tokens[first]?.start, tokens[last]?.end);

  const rest = tokens[last + 1]?.text === ',' ? tokens.slice(last + 2) : [];
  const description = rest.slice(
    0,
    rest.findIndex(({ text }) => text === ',' || text === '.'),
  );
  const isDescription =
    ['DET', 'NOUN', 'ADJ'].includes(description[0]?.pos ?? '') &&
    !hasFiniteVerb(description) &&
    description.filter(isWord).length <= MAX_DESCRIPTION_WORDS;
  return isDescription ? { name, description: text.slice(description[0]?.start, description.at(-1)?.end) } : { name };
}

/** "Ruiz" for "Mayor Ana Ruiz, who was there", and nothing for "the police" or "a lawyer for Ruiz". */
export function personIn(speaker: string): string | null {
  const words = (speaker.split(',')[0] ?? '').split(' ').filter((word) => word !== 'Jr.');
  const isCapitalised = (word = '') => /^\p{Lu}.*\p{Ll}/u.test(word);
  const isPerson = words.length === 1 ? isCapitalised(words[0]) : words.slice(-2).every(isCapitalised);
  const isPhrase = words.some((word) =>
    ['the', 'a', 'an', 'of', 'for', 'at', 'in', 'with'].includes(word.toLowerCase()),
  );
  const particle = words.findIndex((word) => PARTICLES.has(word.toLowerCase()));
  return isPerson && !isPhrase ? words.slice(particle).join(' ') : null;
}
