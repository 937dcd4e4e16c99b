import { toCardinal, toOrdinal } from 'n2words/en-US';

/** A written quantity: 7, 1,250, 12,50,000, 3.25 or .5. */
export const NUMBER = String.raw`(?:(?:\d{1,3}(?:,\d{2,3}){0,6},\d{3}(?!\d)|\d{1,40})(?:\.\d+)?|(?<![\w.])\.\d+)`;

/** Put before NUMBER, so that a rule never begins in the middle of a number or a code. */
export const START = String.raw`(?<![\p{L}\d]|\d[.,])`;
export const END = String.raw`(?![\p{L}\d])`;

const LONGEST_QUANTITY = 15;

export const pattern = (source: string, flags = '') => new RegExp(source, `gu${flags}`);

/** A pattern for any of the keys, the longest first. */
export function anyOf(keys: Iterable<string>): string {
  const longestFirst = [...keys].sort((a, b) => b.length - a.length);
  return `(?:${longestFirst.map((key) => RegExp.escape(key)).join('|')})`;
}

/** Reads "a, b = c; d = e" as a map from a and b to c, and from d to e. */
export function table(entries: string): ReadonlyMap<string, string> {
  const rows = entries.split(/[;\n]/).filter((row) => row.trim());
  return new Map(
    rows.flatMap((row) => {
      const [keys = '', value = ''] = row.split('=');
      return keys.split(',').map((key): [string, string] => [key.trim(), value.trim()]);
    }),
  );
}

export const digits = (written: string) => (written.match(/\d/g) ?? []).map((digit) => toCardinal(digit)).join(' ');

export function quantity(written: string): string {
  const [whole = '', decimals] = written.replaceAll(',', '').split('.');
  const isCode = whole.length > LONGEST_QUANTITY || /^0\d/.test(whole);
  const said = isCode ? digits(whole) : whole && toCardinal(whole);
  return decimals ? `${said} point ${digits(decimals)}`.trim() : said;
}

export function ordinal(written: string | number): string {
  const value = Number(String(written).replaceAll(',', ''));
  return value >= 1 && Number.isSafeInteger(value) ? toOrdinal(value) : quantity(String(written));
}

/** The last two digits of a year or a time: "oh five", "forty". */
export const pair = (value: number) => (value < 10 ? `oh ${toCardinal(value)}` : toCardinal(value));

/** Three or four digits read in pairs, as years and model numbers are. */
export function inPairs(written: string): string {
  const value = Number(written);
  if (value % 1000 < 10 && value >= 1000) return toCardinal(value);
  const head = toCardinal(Math.floor(value / 100));
  return value % 100 === 0 ? `${head} hundred` : `${head} ${pair(value % 100)}`;
}

export const plural = (said: string) => said.replace(/y$/, 'ie').replace(/x$/, 'xe').concat('s');

/** Stops between the letters and none after: the one spelling in which eSpeak names every letter, A included. */
export const letters = (written: string) => [...written.toUpperCase()].join('.');
