import { anyOf, pattern, table } from './words.ts';

const NAMES = new Map([
  ...table(`& = and; + = plus; % = percent; ± = plus or minus; × = times; ÷ = divided by; ≈ = about; ≥ = at least
    ≤ = at most; ° = degrees; § = section; @ = at; → = to; $ = dollars; £ = pounds; € = euros; ² = squared; ³ = cubed; π = pi`),
  ['=', 'equals'],
]);
const NAMED = pattern(anyOf(NAMES.keys()));

/** Signs whose meaning depends on the figure that follows. */
export function sayComparisons(text: string): string {
  return text
    .replace(/~ ?(?=\p{Sc}?\d)/gu, 'about ')
    .replace(/(?:<= ?)(?=\p{Sc}?\d)/gu, ' at most ')
    .replace(/(?:>= ?)(?=\p{Sc}?\d)/gu, ' at least ')
    .replace(/< ?(?=\p{Sc}?\d)/gu, ' less than ')
    .replace(/> ?(?=\p{Sc}?\d)/gu, ' more than ');
}

/** Names the symbols that a newsreader would, drops the rest, and keeps the punctuation that guides the voice. */
export function saySymbols(text: string): string {
  return text
    .replace(/\b([CF])#/g, '$1 sharp')
    .replace(/\b([Aa]) one (?=hundred|thousand)/g, '$1 ')
    .replace(/\b(he|his|him|yes)\/(?=(?:she|her|no)\b)/gi, '$1 or ')
    .replace(/={2,}/g, ' ')
    .replace(NAMED, (sign) => ` ${NAMES.get(sign)} `)
    .replace(/\.{3,}|(?:\. ){2,}\./g, '…')
    .replace(/ [-–](?: |$)|-{2,}|[—―]/g, ' — ')
    .replace(/–/g, '-')
    .replace(/ [|·•] /g, ', ')
    .replace(/[[\]]/g, '')
    .replace(/[^\p{L}\p{M} .,;:!?'"()…—-]/gu, ' ')
    .replace(/ {2,}/g, ' ')
    .replace(/\( ?\)/g, '')
    .replace(/([!?])[!?]+/g, '$1')
    .replace(/ (?=[.,;:!?)](?!\p{L}))|(?<=\() /gu, '')
    .replace(/^[ .,;:!?—-]+| (?= )/g, '')
    .trim();
}
