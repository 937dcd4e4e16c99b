import { splitSentences } from './sentences.ts';

export { splitSentences };

export interface Context {
  /** The outlet and author, which a line may credit. */
  names?: string[];
  /** Lets a weekday stand for "yesterday". */
  publishedAt?: Date | null;
}

export interface Verdict {
  supported: boolean;
  reason?: string;
}

const FRAME = new Set('a an the that reports writes says said according to on'.split(' '));
const wordsOf = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

export function checkLine(line: string, evidence: string, context: Context = {}): Verdict {
  const known = new Set(wordsOf([evidence, ...(context.names ?? [])].join(' ')));
  const added = wordsOf(line).find((word) => !known.has(word) && !FRAME.has(word));
  return added ? { supported: false, reason: `"${added}" is not in the source` } : { supported: true };
}

export function findSupport(source: string, lines: string[]): { supported: boolean; evidence: string | null }[] {
  const sentences = splitSentences(source);
  return lines.map((line) => {
    const evidence = sentences.find((sentence) => checkLine(line, sentence).supported) ?? null;
    return { supported: evidence !== null, evidence };
  });
}
