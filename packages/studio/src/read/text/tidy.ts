import { stripVTControlCharacters } from 'node:util';

/** Control bytes, invisible padding, soft hyphens, private-use icons, lone surrogates, and lost bytes that touch no figure. */
const INVISIBLE =
  /[^\P{Cc}\s]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u2800\ufeff\ufffc\p{Co}\p{Cs}]|(?<![\d\ufffd])\ufffd+(?![\d\ufffd])|\u034f|(?<![\p{L}\p{M}\p{So}])[\u200c\u200d]/gu;

/** Punctuation that a publisher's database has encoded twice. */
const MANGLED: Record<string, string> = {
  'â€™': '’',
  'â€˜': '‘',
  'â€œ': '“',
  'â€\u009d': '”',
  'â€“': '–',
  'â€”': '—',
  'â€¦': '…',
};

/** One line of visible text with single spaces. */
export function tidy(text: string): string {
  if (!/[^ -~‘’“”–—]| {2}/.test(text)) return text.trim();
  const isPlain = !/[^\s -~‘’“”–—]|\ufeff/.test(text);
  const visible = isPlain
    ? text
    : withoutColourCodes(text)
        .replace(/â€./g, (found) => MANGLED[found] ?? found)
        .replace(INVISIBLE, '');
  return visible.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Mail and feeds that a program wrote may hold a terminal's. */
const withoutColourCodes = (text: string) => (text.includes('\x1b') ? stripVTControlCharacters(text) : text);

export function endsSentence(text: string): boolean {
  return /[.!?。！？।؟]["'”’»)\]]{0,3}$/.test(text.slice(-4));
}

/** One case-insensitive pattern from many, each of which may itself have alternatives. */
export function anyOf(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join('|'), 'i');
}
