import {
  countWords,
  HARM,
  isNoun,
  isTerm,
  isWord,
  NEGATIONS,
  reportedIn,
  SAYING,
  type Token,
  termsOf,
  tokensOf,
  wordSet,
} from '../../english/index.ts';
import { isSecondPerson } from '../source/kind.ts';
import { isName } from '../source/people.ts';
import type { Fact } from '../types.ts';

const MOST_WORDS = 13;
const ASKING = wordSet('what who why how when where');
/** Words that ask without claiming anything. */
const ASKS_ONLY = termsOf(`
  happen next mean matter know think make go come look work else side argument reason cause reaction respond response
  react view take big much many long far exactly plan find show people change new different special important result
  effect impact kind cost worth main face expect status`);
/** What an answer must hold for a question that asks so. */
const CAUSES = wordSet('because since due to after so as for by reason cause blame lead');

/** Why a question cannot come between what was heard and its answer; null when it can. */
export function questionFault(
  question: string,
  answer: string,
  before: Pick<Fact, 'text' | 'question'>[],
): string | null {
  const heard = before.flatMap((fact) => [fact.text, fact.question ?? []].flat());
  const words = tokensOf(question).filter(isWord);
  const asking = words.slice(0, 2).findIndex(({ text }) => ASKING.has(text.toLowerCase()));
  if (!question.endsWith('?') || question.indexOf('?') < question.length - 1 || countWords(question) > MOST_WORDS)
    return 'is not one short question';
  // "Did he resign?" puts a claim forward, which the answer may not settle.
  if (asking < 0) return 'asks for yes or no';
  const asksForWords = (text: string) => tokensOf(text).some(({ lemma }) => lemma === 'say');
  // Whoever has just spoken need not be asked after.
  const hasJustSpoken =
    asksForWords(question) &&
    (asksForWords(before.at(-1)?.question ?? '') ||
      speakerIn(before.at(-1)?.text ?? '').intersection(speakerIn(answer).union(termsOf(question))).size > 0);
  if (heard.includes(question) || hasJustSpoken) return 'was asked before';
  if (words.some(isSecondPerson)) return 'asks the other host about themselves';

  const [asked = '', next = ''] = words.slice(asking).map(({ text }) => text.toLowerCase());
  const known = termsOf(heard.join(' '));
  const inAnswer = termsOf(answer);
  const fresh = words.filter((word) => isTerm(word) && !known.has(word.stem) && !ASKS_ONLY.has(word.stem));
  const strangers = fresh.filter((word) => !inAnswer.has(word.stem));
  const isLoaded = strangers.length > (asked === 'why' ? 0 : 1) || strangers.some(({ lemma }) => HARM.has(lemma));
  if (isLoaded || words.some(({ lemma }) => NEGATIONS.has(lemma))) return 'assumes something';
  // "The backlash" supposes that one has been mentioned.
  const isDefinite = (word: Token) =>
    isNoun(word) &&
    words[words.indexOf(word) + 1]?.lemma !== 'of' &&
    words.slice(0, words.indexOf(word)).findLast(({ pos }) => pos !== 'ADJ' && pos !== 'NOUN')?.lemma === 'the';
  if (fresh.some((word) => isName(word) || word.pos === 'NUM' || isDefinite(word)) || fresh.length > 3)
    return 'gives its answer away';

  const said = tokensOf(answer);
  const isOfStranger =
    words.some(({ text }) => text === 'he' || text === 'she') &&
    said.some((word) => isName(word) && !known.has(word.stem));
  if (isOfStranger) return 'assumes something';
  // "What is the cause?" is not answered by what it is not.
  if (said.some(({ lemma }) => NEGATIONS.has(lemma)) && !words.some(({ lemma }) => lemma === 'say'))
    return 'is not answered';
  const wantsAmount = asked === 'how' && ['much', 'many', 'long', 'old', 'far'].includes(next);
  // "What does that mean?" fits anything, and so is answered by little.
  const isSpecific =
    words.some(
      (word) =>
        (isTerm(word) && !isName(word) && inAnswer.has(word.stem)) ||
        (word.lemma === 'say' && said.some(({ lemma }) => SAYING.has(lemma))),
    ) || wantsAmount;
  // "What happened to the inquiry?" asks for what the lead has told.
  const asksForLead = next === 'happened';
  // "Who said that?" and "Who is the man?" ask about the line before.
  const looksBack =
    words.at(-1)?.lemma === 'that' ||
    (asked === 'who' && ['is', 'was'].includes(next) && !words.some(({ pos }) => pos === 'VERB'));
  const isAnswered =
    !asksForLead &&
    !looksBack &&
    isSpecific &&
    (!wantsAmount || said.some(({ pos }) => pos === 'NUM')) &&
    (asked !== 'why' ||
      words.some(({ lemma }) => lemma === 'matter' || lemma === 'important') ||
      said.some(({ lemma }) => CAUSES.has(lemma))) &&
    words.filter(isName).every(({ stem }) => inAnswer.has(stem) || !words.some(({ lemma }) => lemma === 'say'));
  return isAnswered ? null : 'is not answered';
}

function speakerIn(line: string): Set<string> {
  const { start = 0, end = 0 } = reportedIn(tokensOf(line))?.speaker ?? {};
  return termsOf(line.slice(start, end));
}
