import { countWords, HARM, isNoun, isTerm, NEGATIONS, splitSentences, termsOf, tokensOf } from '../../english/index.ts';
import type { LanguageModel } from '../../language-model/types.ts';
import { factsOf } from '../facts.ts';
import { isFirstPerson } from '../source/kind.ts';
import { isWholeSentence } from '../source/passages.ts';
import type { Outline, Turn } from '../types.ts';
import { ASKING, REMARK_INPUT, WEIGHING_MOOD } from './prompts.ts';
import { finishLine, historyOf, NoAnswerError } from './turn.ts';

/** A remark rests only on the points that every telling has. */
export const REMARK_TURNS = 2;
/** A wish can be neither false nor unkind. */
const OPENING = "I'd love";
const MOST_WORDS = 10;
const SURELY_LIGHT = 0.8;

/** A word from the other host after a light story; null when the story is not light, or the model has none. */
export async function writeRemark(model: LanguageModel, outline: Outline, turns: Turn[]): Promise<string | null> {
  const told = factsOf(outline, turns, REMARK_TURNS);
  const heard = told.map(({ text }) => text).join(' ');
  if (told.length < REMARK_TURNS) return null;
  const light = await model.choose(WEIGHING_MOOD, heard, ['Yes', 'No']);
  if (!light) throw new NoAnswerError();
  if ((light[0] ?? 0) < SURELY_LIGHT) return null;
  const asked = { history: historyOf(told), input: REMARK_INPUT, maxTokens: 20 };
  const remark = `${OPENING}${await finishLine(model, ASKING, { ...asked, start: OPENING })}`;
  return isHarmlessRemark(remark, heard) ? remark : null;
}

/** One short wish of the host's own about something that was told. It states no news. */
export function isHarmlessRemark(remark: string, heard: string): boolean {
  const tokens = tokensOf(remark);
  const known = termsOf(heard);
  const things = tokens.filter((token) => isTerm(token) && (isNoun(token) || token.pos === 'NUM'));
  const isShort =
    isWholeSentence({ text: remark }) && splitSentences(remark).length === 1 && countWords(remark) <= MOST_WORDS;
  const isAboutStory =
    things.length > 0 &&
    things.some(({ stem }) => known.has(stem)) &&
    things.every(({ stem, pos }) => pos === 'NOUN' || known.has(stem));
  return (
    isShort &&
    isFirstPerson(tokens[0]) &&
    isAboutStory &&
    !tokens.some(({ lemma }) => HARM.has(lemma) || NEGATIONS.has(lemma))
  );
}
