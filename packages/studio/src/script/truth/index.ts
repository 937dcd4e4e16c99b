import {
  ACCUSATIONS,
  GRAVE_HARM,
  reportedIn,
  splitSentences,
  termsOf,
  tokensOf,
  withCurlyQuotes,
} from '../../english/index.ts';
import type { LanguageModel } from '../../language-model/types.ts';
import { align } from './align.ts';
import { isSafeCut } from './cut.ts';
import { supportOf } from './judge.ts';
import { type Comparison, RULES } from './rules.ts';
import { wordsOf } from './words.ts';

/** The share of a line's terms that may be its own. For accusations, deaths and figures it is none. */
const ADDED_SHARE = 0.2;
/** How sure the judge must be. */
const SUPPORT = { usual: 0.5, sensitive: 0.6, withOwnWords: 0.8 };
const MOST_EVIDENCE_SENTENCES = 3;
const MOST_LINE_CHARS = 1000;
/** "36, 000" and "7. 8", as tokenised text has them. */
const SPLIT_NUMBER = /(?<=\d)(,(?= \d{3}\b)|\.(?= \d)) /g;

const comparisonsOf = (line: string, evidence: string) =>
  splitSentences(line).map((sentence) => compare(sentence, evidence));

/** Speech gives a headline its articles and tense, and no word of its own. */
export async function headlineFault(line: string, headline: string, model: LanguageModel): Promise<string | null> {
  return comparisonsOf(line, headline).some(({ added }) => added.length > 0)
    ? 'adds words of its own'
    : faultOf(line, headline, model);
}

/** Why the evidence does not support a line, as words that complete "It…"; null when it does. With no model, only a safe cut passes. */
export async function faultOf(line: string, evidence: string, model?: LanguageModel | null): Promise<string | null> {
  if (line.length > MOST_LINE_CHARS) return 'is too long to check';
  const comparisons = comparisonsOf(line, evidence);
  const broken = Object.entries(RULES).find(([, breaks]) => comparisons.some(breaks))?.[0] ?? null;
  if (broken || (comparisons.length > 0 && comparisons.every(isSafeCut))) return broken;

  const words = comparisons.flatMap((comparison) => comparison.line);
  const isSensitive = words.some(({ lemma, isNumber }) => isNumber || ACCUSATIONS.has(lemma) || GRAVE_HARM.has(lemma));
  const added = comparisons.flatMap((comparison) => comparison.added);
  const terms = words.filter(({ isTerm }) => isTerm);
  if (terms.length === 0 || added.length > (isSensitive ? 0 : ADDED_SHARE * terms.length))
    return 'adds words of its own';
  const support = model ? await supportOf(model, evidence, line) : null;
  return (support ?? 0) >= SUPPORT[added.length > 0 ? 'withOwnWords' : isSensitive ? 'sensitive' : 'usual']
    ? null
    : 'may change the meaning';
}

export function compare(said: string, evidence: string): Comparison {
  const text = said.replace(SPLIT_NUMBER, '$1');
  const sources = splitSentences(evidence.replace(SPLIT_NUMBER, '$1')).map((sentence) => ({
    text: sentence,
    reported: reportedIn(tokensOf(withCurlyQuotes(sentence))),
  }));
  const line = wordsOf([text]);
  const words = wordsOf(sources.map((source) => source.text));
  const places = align(line, words);
  const added = line.filter((word) => word.isTerm && !places.has(word));
  return { text, line, evidence: words, sources, places, added };
}

/** For each line, whether a whole source supports it, and the passage that does. */
export async function findSupport(source: string, lines: string[], model?: LanguageModel | null) {
  const sentences = splitSentences(source)
    .filter((text) => text.length <= MOST_LINE_CHARS)
    .map((text) => ({ text, terms: termsOf(text) }));
  const results: { supported: boolean; evidence: string | null }[] = [];
  for (const line of lines) {
    const used = evidenceFor(termsOf(line), sentences);
    const supported = used.length > 0 && (await faultOf(line, used.join('\n'), model)) === null;
    const [first = '', last = ''] = [used[0], used.at(-1)];
    const start = source.indexOf(first);
    results.push({
      supported,
      evidence: supported ? source.slice(start, source.indexOf(last, start) + last.length) : null,
    });
  }
  return results;
}

/** The few sentences that hold most of the line's terms, in their order. */
function evidenceFor(terms: Set<string>, sentences: { text: string; terms: Set<string> }[]): string[] {
  const used = new Set<(typeof sentences)[number]>();
  let missing = terms;
  while (used.size < MOST_EVIDENCE_SENTENCES) {
    const gain = (sentence: (typeof sentences)[number]) => sentence.terms.intersection(missing).size;
    const [next] = sentences.toSorted(
      (a, b) => gain(b) - gain(a) || b.terms.intersection(terms).size - a.terms.intersection(terms).size,
    );
    if (!next || gain(next) === 0) break;
    used.add(next);
    missing = missing.difference(next.terms);
  }
  return sentences.filter((sentence) => used.has(sentence)).map(({ text }) => text);
}
