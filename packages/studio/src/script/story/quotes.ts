const QUOTED = /“[^“”]*”|(?<![\p{L}\d])[‘'](?=\S)(?:[^‘’']|['’](?=\p{L}))*[’'](?!\p{L})/gu;

/** Makes straight double quotes curly, without changing the text's length. */
export function curlQuotes(text: string): string {
  return text.replace(/(?<=^|[\s([—–])"(?=\S)/g, '“').replaceAll('"', '”');
}

/** Blanks what is quoted and keeps every position, so that a rule sees only the writer's own words. */
export function maskQuotes(text: string): string {
  return text.replace(QUOTED, (quote) => `“${'_'.repeat(quote.length - 2)}”`);
}

export function quotesIn(text: string): string[] {
  return text.match(QUOTED) ?? [];
}

export function hasHalfQuote(text: string): boolean {
  return /[“”]/.test(text.replace(QUOTED, ''));
}

/** Like `replace`, but blind to what is quoted. */
export function replaceUnquoted(text: string, pattern: RegExp, replacement: (found: string) => string): string {
  let result = text;
  for (const { 0: match, index } of [...maskQuotes(text).matchAll(pattern)].reverse()) {
    const end = index + match.length;
    result = result.slice(0, index) + replacement(text.slice(index, end)) + result.slice(end);
  }
  return result;
}

/** Ends a clause with a full stop, inside a closing quote if there is one. */
export function withFullStop(text: string): string {
  const bare = text.replace(/[\s,;:—–-]+$/, '').replace(/,([”’])$/, '$1');
  return /[.!?][”’']?$/.test(bare) ? bare : bare.replace(/”?$/, (quote) => `.${quote}`);
}
