import { countWords, isNoun, quotationsIn, type Token, unquoted, wordSet } from '../../english/index.ts';
import { isFirstPerson, isSecondPerson } from '../source/kind.ts';
import { isName, personIn } from '../source/people.ts';
import type { Piece, Scored } from './piece.ts';

/** After a lead, these are understood to mean whoever it was about. */
const STAND_INS = wordSet('company firm retailer government country state city team agency group');
/** These need no introduction anywhere. */
const KNOWN_TO_ALL = wordSet(
  'world year week month day time future past public end way market economy internet president',
);
const MOST_WORDS = 46;
const LEAST_TERMS = 4;
const MOST_FIGURES = 5;
/** More quoted words than a title has are somebody's, and the sentence should say whose. */
const TITLE_WORDS = 6;

export const isChatty = ({ tokens, speaker, text }: Scored) =>
  !speaker && (unquoted(tokens).some((token) => isFirstPerson(token) || isSecondPerson(token)) || text.endsWith('!'));

/** Too long, slight or full of figures for the ear, or quoting nobody. */
export function isHardToHear({ text, tokens, terms, speaker, needsNext }: Scored): boolean {
  const figures = tokens.filter(({ pos }, index) => pos === 'NUM' && tokens[index - 1]?.pos !== 'NUM').length;
  const quotesNobody = !speaker && !needsNext && countWords(quotationsIn(text).join(' ')) > TITLE_WORDS;
  return countWords(text) > MOST_WORDS || terms.size < LEAST_TERMS || figures > MOST_FIGURES || quotesNobody;
}

/** Whether it has "the call" or "Okafor", where only a sentence that was left out says what or who that is. */
export function hasStranger(candidate: Scored, told: Scored[], { passages, people, candidates }: Piece): boolean {
  const { tokens, position, speaker, isSummary } = candidate;
  // What comes before an article's first sentence is a caption or a second headline.
  if (candidate === candidates[0] && position <= 2) return false;
  const heard = new Set(told.flatMap(({ terms }) => [...terms]));
  const isIntroduced = (name: string) =>
    people.some(({ surname }) => surname === name) || told.some(({ text }) => text.includes(name));
  const earlier = isSummary ? [] : passages.slice(0, position).flatMap((passage) => passage.tokens);
  const isStranger = (token: Token, index: number) => {
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    if (
      !isNoun(token) ||
      isNoun(after) ||
      heard.has(token.stem) ||
      tokens.findIndex(({ stem }) => stem === token.stem) < index
    )
      return false;
    if (isName(token)) {
      const firstAt = earlier.findIndex(({ text }) => text === token.text);
      return !isName(before) && !isIntroduced(token.text) && isName(earlier[firstAt - 1]);
    }
    const article = tokens.slice(0, index).findLast(({ pos }) => pos !== 'ADJ' && pos !== 'NOUN' && pos !== 'NUM');
    const isExplained = ['of', 'that', 'who', 'which'].includes(after?.text ?? '') || KNOWN_TO_ALL.has(token.lemma);
    const isStandIn = told.length > 0 && STAND_INS.has(token.lemma);
    const wasLeftOut =
      earlier.some(({ stem }) => stem === token.stem) ||
      (position > 0 && !isSummary && STAND_INS.has(token.lemma) && index < 8);
    return article?.lemma === 'the' && !isExplained && !isStandIn && wasLeftOut;
  };
  const isUnknownSpeaker =
    speaker !== null &&
    position > 0 &&
    personIn(speaker) === speaker &&
    !isIntroduced(speaker) &&
    earlier.some(({ text }) => text === speaker);
  return isUnknownSpeaker || tokens.some(isStranger);
}
