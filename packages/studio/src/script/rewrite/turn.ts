import { countWords, termsOf, tokensOf, withCurlyQuotes } from '../../english/index.ts';
import type { Continuation, Exchange, LanguageModel, Prompt } from '../../language-model/types.ts';
import { factsOf, plainLine } from '../facts.ts';
import { isWholeSentence } from '../source/passages.ts';
import { hasVerb } from '../source/unfit.ts';
import { headlineFault } from '../truth/index.ts';
import type { Fact, Outline, Point, Turn } from '../types.ts';
import { ASKING, questionInput, SAYING_HEADLINES } from './prompts.ts';
import { questionFault } from './question.ts';

const QUESTION_TOKENS = 20;
/** The model sees this many turns back. */
const HISTORY_TURNS = 8;

/** The model gave no answer, so nothing of this turn may be kept. */
export class NoAnswerError extends Error {}

export async function finishLine(model: LanguageModel, prompt: Prompt, continuation: Continuation): Promise<string> {
  const line = await model.finishLine(prompt, continuation);
  if (line === null) throw new NoAnswerError();
  return line;
}

/** The story so far, as the model is shown it. */
export function historyOf(facts: Fact[]): Exchange[] {
  return facts.slice(1).map(({ text, question }, index) => ({
    input: questionInput(text, index === 0 ? facts[0]?.text : undefined),
    reply: question ?? 'What else do we know?',
  }));
}

/**
 * Writes the question that the point after `turns` answers, or makes a headline into a sentence. Each is checked before
 * anything builds on it, so that a refusal costs only style.
 */
export async function writeTurn(model: LanguageModel, outline: Outline, turns: Turn[]): Promise<Turn> {
  const point = outline.points[turns.length] as Point;
  const before = factsOf(outline, turns, turns.length);
  const print = plainLine(point, outline.people, before);
  const text = point.isHeadline ? await sayHeadline(model, print) : print;
  if (before.length === 0 || point.continues) return { text, question: null };

  const answer = text ?? print;
  const input = questionInput(answer, before.length === 1 ? before[0]?.text : undefined);
  const history = historyOf(before).slice(-HISTORY_TURNS);
  const question = (await finishLine(model, ASKING, { history, input, start: '', maxTokens: QUESTION_TOKENS })).trim();
  return { text, question: questionFault(question, answer, before) ? null : question };
}

/** Null when the sentence is refused. */
async function sayHeadline(model: LanguageModel, headline: string): Promise<string | null> {
  const asked = { history: [], input: headline, start: '', maxTokens: 2 * countWords(headline) + 12 };
  const line = withCurlyQuotes((await finishLine(model, SAYING_HEADLINES, asked)).trim());
  return isWholeHeadline(line, headline) && !(await headlineFault(line, headline, model)) ? line : null;
}

/** Whether a line is a whole statement that leaves out nothing of its headline. */
export function isWholeHeadline(line: string, headline: string): boolean {
  const isStatement = isWholeSentence({ text: line }) && !line.endsWith('?') && hasVerb(tokensOf(line));
  return (
    isStatement && line.split('“').length === line.split('”').length && termsOf(headline).isSubsetOf(termsOf(line))
  );
}
