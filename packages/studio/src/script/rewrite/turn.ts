import { countWords, shareKnown, splitSentences, termsOf, tokensOf, withCurlyQuotes } from '../../english/index.ts';
import type { Continuation, Exchange, LanguageModel, Prompt } from '../../language-model/types.ts';
import { factsOf, plainLine } from '../facts.ts';
import { isWholeSentence } from '../source/passages.ts';
import { hasVerb } from '../source/unfit.ts';
import { cutFault, headlineFault } from '../truth/index.ts';
import type { Fact, Outline, Point, Turn } from '../types.ts';
import { ASKING, EDITING, LABELS, questionInput } from './prompts.ts';
import { questionFault } from './question.ts';

/** A sentence of no more words is easy to hear as it is. */
const SPOKEN_WORDS = 28;
const QUESTION_TOKENS = 20;
/** A line must keep this share of its point's terms, so that it is not cut down to nothing. */
const LEAST_KEPT = 0.4;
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
 * Edits the point after `turns` for the ear, and writes the question that it answers. Each is checked before anything
 * builds on it, so that a refusal costs only style.
 */
export async function writeTurn(model: LanguageModel, outline: Outline, turns: Turn[]): Promise<Turn> {
  const point = outline.points[turns.length] as Point;
  const before = factsOf(outline, turns, turns.length);
  const print = plainLine(point, outline.people, before);
  const text = await edit(model, point, print, outline.title);
  if (before.length === 0 || point.continues) return { text, question: null };

  const answer = text ?? print;
  const input = questionInput(answer, before.length === 1 ? before[0]?.text : undefined);
  const history = historyOf(before).slice(-HISTORY_TURNS);
  const question = (await finishLine(model, ASKING, { history, input, start: '', maxTokens: QUESTION_TOKENS })).trim();
  return { text, question: questionFault(question, answer, before) ? null : question };
}

/** A headline becomes a sentence, and a long sentence loses whole clauses. Null when the edit is refused. */
async function edit(model: LanguageModel, { isHeadline }: Point, print: string, title: string): Promise<string | null> {
  const canBeCut = countWords(print) > SPOKEN_WORDS && print.includes(', ') && !print.endsWith('”');
  if (!isHeadline && !canBeCut) return print;
  const input = `${isHeadline ? LABELS.headline : LABELS.sentence}: ${print}`;
  const reply = await finishLine(model, EDITING, {
    history: [],
    input,
    start: '',
    maxTokens: 2 * countWords(print) + 12,
  });
  const line = withCurlyQuotes(reply.trim());
  const fault =
    styleFault(line, print, title) ?? (isHeadline ? await headlineFault(line, print, model) : cutFault(line, print));
  return fault ? null : line;
}

/** What is wrong with a line even if it is true. */
export function styleFault(line: string, print: string, title: string): string | null {
  const isSpeech = (text: string) => isWholeSentence({ text }) && !text.endsWith('?') && hasVerb(tokensOf(text));
  if (!line || !splitSentences(line).every(isSpeech) || line.split('“').length !== line.split('”').length)
    return 'is not whole sentences';
  const [kept, terms] = [termsOf(line), termsOf(print)];
  return shareKnown(terms, kept) >= LEAST_KEPT && terms.intersection(termsOf(title)).isSubsetOf(kept)
    ? null
    : 'loses the point';
}
