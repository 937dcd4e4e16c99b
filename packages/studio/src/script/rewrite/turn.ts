import {
  countWords,
  isOptional,
  type Reported,
  reportedIn,
  shareKnown,
  splitSentences,
  termsOf,
  tokensOf,
  withCurlyQuotes,
} from '../../english/index.ts';
import type { Continuation, Exchange, LanguageModel } from '../../language-model/types.ts';
import { factsOf, plainLine } from '../facts.ts';
import { isWholeSentence } from '../source/passages.ts';
import { hasVerb } from '../source/unfit.ts';
import { faultOf } from '../truth/index.ts';
import type { Outline, Point, Turn } from '../types.ts';
import { capitalise } from '../wording.ts';
import { LABELS, QUESTION_LABEL, replyOf, SPEAKING } from './prompts.ts';
import { questionFault } from './question.ts';

const SHORT_SPEAKER_WORDS = 6;
const SPOKEN_WORDS = 18;
const COPIED_WORDS = 4;
const QUESTION_TOKENS = 20;
/** A line must keep this share of its point's terms, so that it is not cut down to nothing. */
const LEAST_KEPT = 0.3;
/** A lead must keep this share of the terms that it has in common with the title. */
const LEAST_NEWS_KEPT = 0.65;
/** The model sees this many turns back. */
const HISTORY_TURNS = 8;

/** The model gave no answer, so nothing of this turn may be kept. */
export class NoAnswerError extends Error {}

export async function finishLine(
  model: LanguageModel,
  prompt: typeof SPEAKING,
  continuation: Continuation,
): Promise<string> {
  const line = await model.finishLine(prompt, continuation);
  if (line === null) throw new NoAnswerError();
  return line;
}

const inputOf = (point: Point, print: string, index: number) =>
  `${point.isHeadline ? LABELS.headline : index === 0 ? LABELS.first : LABELS.next}: ${print}`;

/** The story so far, as the model is shown it: only lines that passed. */
export function historyOf(outline: Outline, turns: Turn[]): Exchange[] {
  const facts = factsOf(outline, turns, turns.length);
  return facts.map(({ point, text }, index) => ({
    input: inputOf(point, plainLine(point, outline.people, facts.slice(0, index)), index),
    reply: replyOf(text, turns[index]?.question ?? null),
  }));
}

/**
 * Writes the point after `turns` as speech, and then the question that it answers. Each is checked before anything
 * builds on it, so that a refusal costs only style.
 */
export async function writeTurn(model: LanguageModel, outline: Outline, turns: Turn[]): Promise<Turn> {
  const index = turns.length;
  const point = outline.points[index] as Point;
  const before = factsOf(outline, turns, index);
  const print = plainLine(point, outline.people, before);
  const asked = { history: historyOf(outline, turns).slice(-HISTORY_TURNS), input: inputOf(point, print, index) };
  const refusals: string[] = [];
  const refuse = (line: string, fault: string) => refusals.push(`“${line}” ${fault}`);

  const title = index === 0 ? outline.title : '';

  async function reword(): Promise<string | null> {
    let refused = '';
    for (const opening of openingsOf(point, print)) {
      if (opening && refused.startsWith(opening)) continue;
      const start = `Say: ${opening}`.trim();
      const rest = await finishLine(model, SPEAKING, { ...asked, start, maxTokens: 2 * countWords(print) + 16 });
      const line = withCurlyQuotes((opening + rest).trim());
      // A second sentence often loses the speaker, where the first is sound.
      for (const offer of new Set([line, splitSentences(line)[0] ?? ''])) {
        const fault =
          offer === print
            ? null
            : (styleFault(offer, print, title) ?? (await faultOf(offer, print, { model, heard: before.at(-1)?.text })));
        if (!fault) return offer;
        refuse(offer, fault);
      }
      refused = line;
    }
    return null;
  }

  const text = isSpeechAlready(point, print) ? print : await reword();
  if (index === 0 || point.continues) return { text, question: null, refusals };

  const answer = text ?? print;
  const start = replyOf(answer, null) + QUESTION_LABEL;
  const question = (await finishLine(model, SPEAKING, { ...asked, start, maxTokens: QUESTION_TOKENS })).trim();
  const fault = questionFault(
    question,
    answer,
    before.flatMap((fact) => [fact.text, fact.question ?? []].flat()),
  );
  if (fault) refuse(question, fault);
  return { text, question: fault ? null : question, refusals };
}

/** Rewording a short, plain sentence costs seconds and gains nothing. */
function isSpeechAlready({ isHeadline }: Point, print: string): boolean {
  return (
    !isHeadline && countWords(print) <= SPOKEN_WORDS && !print.includes('“') && !reportedIn(tokensOf(print))?.isTrailing
  );
}

/** How each try begins. Code says who speaks, and the second try is set on the source's own path. */
function openingsOf({ frame }: Point, print: string): string[] {
  const reported = reportedIn(tokensOf(print));
  const isLeading = reported?.isMain && !reported.isTrailing;
  const named = reported?.isMain ? print.slice(isLeading ? 0 : reported.speaker.start, reported.speaker.end) : '';
  const isBehind = reported?.isTrailing && !isOptional(reported);
  const speaker = frame?.replace(/:$/, '') ?? (isLeading ? named : isBehind ? attributionOf(named, reported) : '');
  const copied = print.split(' ', countWords(speaker) + COPIED_WORDS).join(' ');
  const isShort = countWords(speaker) <= SHORT_SPEAKER_WORDS;
  return [isShort ? speaker : '', isShort && !isBehind && !copied.includes('“') ? copied : speaker];
}

const attributionOf = (speaker: string, { verb }: Reported) =>
  verb.text.toLowerCase() === 'according' ? `According to ${speaker},` : capitalise(speaker);

/** What is wrong with a line even if it is true. */
export function styleFault(line: string, print: string, title: string): string | null {
  const isSpeech = (text: string) => isWholeSentence({ text }) && !text.endsWith('?') && hasVerb(tokensOf(text));
  if (!line || !splitSentences(line).every(isSpeech) || line.split('“').length !== line.split('”').length)
    return 'is not whole sentences';
  const [kept, terms] = [termsOf(line), termsOf(print)];
  const keepsNews = shareKnown(terms.intersection(termsOf(title)), kept) >= LEAST_NEWS_KEPT;
  return shareKnown(terms, kept) >= LEAST_KEPT && keepsNews ? null : 'loses the point';
}
