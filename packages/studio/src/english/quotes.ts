import type { Token } from './tokens.ts';

/** Single marks are quotation marks only around words that end in punctuation; otherwise they may be apostrophes. */
const SINGLE_QUOTATION = /(?<=^|[\s(])['‘]([^\n“”"]{3,600}?[,.?!])['’](?=\s|$)/g;
const OPENING_MARK = /(?<=^|[\s([—])"(?=\S)/g;

/** The text with all its quotations between “ and ”. Every character keeps its place. */
export function withCurlyQuotes(text: string): string {
  const doubled = text.replace(OPENING_MARK, '“').replaceAll('"', '”');
  return doubled.includes('“') ? doubled : doubled.replace(SINGLE_QUOTATION, '“$1”');
}

/** The tokens of a text with curly quotes that stand outside its quotations. */
export function unquoted(tokens: Token[]): Token[] {
  let depth = 0;
  return tokens.filter(({ text }) => {
    if (text === '“') depth++;
    const isOutside = depth === 0;
    if (text === '”' && depth > 0) depth--;
    return isOutside;
  });
}

export function quotationsIn(text: string): string[] {
  return withCurlyQuotes(text)
    .split('“')
    .slice(1)
    .map((rest) => rest.split('”')[0] as string);
}
