import { countWords, isNoun, quotationsIn, type Token, unquoted, wordSet } from '../../english/index.ts';
import { isFirstPerson, isSecondPerson } from '../source/kind.ts';
import { isName, personIn } from '../source/people.ts';
import type { Piece, Scored } from './piece.ts';

const EASY_WORDS = 30;
/** After a lead, these are understood to mean whoever or whatever it was about. */
const STAND_INS = wordSet(
  'company firm retailer government country state city team agency group move deal plan study researcher world year',
);
const EASY_FIGURES = 3;
/** More quoted words than a title has are somebody's, and the sentence should say whose. */
const TITLE_WORDS = 5;

/** What a sentence loses by being hard to follow after `told`. Zero is clear; 0.2 outweighs most differences in relevance. */
export function confusionOf(candidate: Scored, told: Scored[], piece: Piece): number {
  const { text, tokens, speaker } = candidate;
  const own = unquoted(tokens);
  const figures = tokens.filter(({ pos }, index) => pos === 'NUM' && tokens[index - 1]?.pos !== 'NUM').length;
  const isChatty = !speaker && (own.some(isFirstPerson) || own.some(isSecondPerson) || text.endsWith('!'));
  return (
    0.13 * strangersIn(candidate, told, piece) +
    0.008 * Math.max(0, countWords(text) - EASY_WORDS) +
    0.06 * Math.max(0, 5 - candidate.terms.size) +
    0.04 * Math.max(0, figures - EASY_FIGURES) +
    (isChatty ? 0.15 : 0) +
    (!speaker && countWords(quotationsIn(text).join(' ')) > TITLE_WORDS ? 0.15 : 0) +
    (speaker && isUnknown(speaker, told, piece) ? 0.2 : 0) +
    (own.some((token) => [':', ';', '…', '...'].includes(token.text)) ? 0.05 : 0) +
    (speaker && candidate.reported?.isTrailing && !candidate.reported.isMovable ? 0.04 : 0)
  );
}

/** A bare surname that nothing has introduced, or can. */
function isUnknown(speaker: string, told: Scored[], { people }: Piece): boolean {
  return (
    personIn(speaker) === speaker &&
    !people.some(({ surname }) => surname === speaker) &&
    !told.some(({ text }) => text.includes(speaker))
  );
}

/** "The call" or "Okafor", where only a sentence that was left out says what or who that is. */
function strangersIn({ tokens, position }: Scored, told: Scored[], { passages, people }: Piece): number {
  const heard = new Set(told.flatMap(({ terms }) => [...terms]));
  const earlier = passages.slice(0, position).flatMap((passage) => passage.tokens);
  const introduced = new Set(people.map(({ surname }) => surname));
  const isNew = (token: Token) => !heard.has(token.stem) && !introduced.has(token.text);
  const strangers = tokens.filter((token, index) => {
    if (!isNoun(token) || !isNew(token) || tokens.findIndex(({ stem }) => stem === token.stem) < index) return false;
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    if (isNoun(after)) return false;
    if (isName(token)) {
      const firstAt = earlier.findIndex(({ text }) => text === token.text);
      const isShortForm =
        isName(earlier[firstAt - 1]) ||
        (firstAt < 0 && token.text.length > 3 && token.text === token.text.toUpperCase());
      return !isName(before) && isShortForm;
    }
    const isDefinite = before?.lemma === 'the' || (before?.pos === 'ADJ' && tokens[index - 2]?.lemma === 'the');
    const isExplained = ['of', 'that', 'who', 'which', "'s"].includes(after?.text ?? '');
    return (
      isDefinite &&
      !isExplained &&
      !(told.length > 0 && STAND_INS.has(token.lemma)) &&
      earlier.some(({ stem }) => stem === token.stem)
    );
  });
  return strangers.length;
}
