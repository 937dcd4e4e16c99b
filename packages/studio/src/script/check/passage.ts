import { formsOf } from './forms.ts';
import type { Parse } from './grammar.ts';
import { CONDITIONS, HEDGES, NEGATIONS, REPORTING } from './lexicon.ts';
import { parse } from './parse.ts';
import { isTokenized, withHyphens } from './respell.ts';
import { splitSentences } from './sentences.ts';
import { frameLength, speakerFirst } from './speaker.ts';
import { stem } from './stem.ts';
import { QuoteTracker, type Token, tokenize } from './tokens.ts';
import { opening, type Word, wordsOf } from './words.ts';

const QUALIFIERS = [NEGATIONS, HEDGES, CONDITIONS, REPORTING];

/** A sentence of a text. Its grammar is worked out only when it is asked for. */
export class Sentence {
  readonly text: string;
  readonly start: number;
  readonly tokens: Token[];
  readonly stems: Set<string>;
  #words: Word[] | undefined;
  #forms: Parse[] | undefined;

  constructor(text: string, start: number, tokens: Token[]) {
    this.text = text;
    this.start = start;
    this.tokens = tokens;
    this.stems = new Set(tokens.map((token) => stem(token.text)));
  }

  /** With the speaker, if there is one, first. */
  get words(): Word[] {
    this.#words ??= speakerFirst(wordsOf(this.tokens));
    return this.#words;
  }

  get forms(): Parse[] {
    this.#forms ??= formsOf(this.words).map(parse);
    return this.#forms;
  }

  /** Its forms, then those without its asides. An aside that qualifies the sentence, as "(allegedly)" does, stays. */
  *readings(): Generator<Parse> {
    yield* this.forms;
    const qualifies = (token: Token, at: number) => {
      const isAtEdge = !this.tokens[at - 1]?.isAside || !this.tokens[at + 1]?.isAside || token.text === 'not';
      return token.isAside && isAtEdge && QUALIFIERS.some((stems) => stems.has(stem(token.text)));
    };
    if (!this.tokens.some((token) => token.isAside) || this.tokens.some(qualifies)) return;
    const rest = this.tokens.map((token, at) =>
      this.tokens[at - 1]?.isAside ? { ...token, afterPause: false } : token,
    );
    yield* formsOf(speakerFirst(wordsOf(rest.filter((token) => !token.isAside)))).map(parse);
  }
}

export function readPassage(text: string): Sentence[] {
  let quotes = new QuoteTracker();
  let end = 0;
  const lacksHyphens = isTokenized(text);
  return splitSentences(text).map((sentence) => {
    const start = text.indexOf(sentence, end);
    if (text.slice(end, start).includes('\n')) quotes = new QuoteTracker();
    end = start + sentence.length;
    return new Sentence(sentence, start, tokenize(lacksHyphens ? withHyphens(sentence) : sentence, quotes));
  });
}

/** The words inside each pair of quotation marks. */
export function quotationsIn(passage: Sentence[]): string[] {
  const marked = passage.flatMap(({ tokens }) => [...tokens.map((token) => (token.isQuoted ? token.text : '|')), '|']);
  return marked
    .join(' ')
    .split('|')
    .map((quotation) => quotation.trim())
    .filter(Boolean);
}

const isAllQuoted = (sentence?: Sentence) => sentence?.tokens.every((token) => token.isQuoted) ?? false;

/** A sentence that is all quotation, put behind the "Ruiz said" of the sentence in which that quotation ends or began. */
export function withSpeaker(passage: Sentence[], index: number): { form: Parse; from: number } | undefined {
  const sentence = passage[index];
  if (!sentence || !isAllQuoted(sentence)) return undefined;
  let [before, after] = [index, index];
  while (isAllQuoted(passage[before])) before--;
  while (isAllQuoted(passage[after]) && !/["”’']$/.test(passage[after]?.text ?? '')) after++;
  const from = passage[after]?.tokens[0]?.isQuoted && !isAllQuoted(passage[after]) ? after : before;
  const words = passage[from]?.words ?? [];
  const frame = words.slice(0, frameLength(words));
  return frame.length > 0 ? { form: parse([...frame, ...opening(sentence.words, { link: 'that' })]), from } : undefined;
}
