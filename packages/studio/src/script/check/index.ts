import { withoutRelay } from './credit.ts';
import { withWeekdays } from './days.ts';
import { readPassage } from './passage.ts';
import { support } from './support.ts';
import { keyOf } from './words.ts';

export { splitSentences } from './sentences.ts';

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

const keysOf = (names: string[]) =>
  new Set(readPassage(names.join('\n')).flatMap(({ tokens }) => tokens.map((token) => keyOf(token.text))));

/** Whether a line says only what its evidence says. When in doubt, it does not. */
export function checkLine(line: string, evidence: string, { names = [], publishedAt }: Context = {}): Verdict {
  if (line.trim() !== '' && line.trim() === evidence.trim()) return { supported: true };
  const dated = (text: string) => (publishedAt ? withWeekdays(text, publishedAt) : text);
  const { reason } = support(dated(withoutRelay(line, names)), readPassage(dated(evidence)), keysOf(names));
  return reason ? { supported: false, reason } : { supported: true };
}

/** For each line, whether a whole source supports it, and the passage that does. */
export function findSupport(source: string, lines: string[]): { supported: boolean; evidence: string | null }[] {
  const passage = readPassage(source);
  return lines.map((line) => {
    const { rests } = support(line, passage, new Set());
    const [first, last] = rests ? [passage[Math.min(...rests)], passage[Math.max(...rests)]] : [];
    const evidence = first && last ? source.slice(first.start, last.start + last.text.length) : null;
    return { supported: evidence !== null, evidence };
  });
}
