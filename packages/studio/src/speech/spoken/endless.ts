const LONG_NUMBER = /(?<![\d,.])\d(?:,?\d){24,}/g;
const LONG_DECIMALS = /(?<=\.\d{10})\d{5,}/g;
const LONG_RUN = /(?<!\S)\S{81,}/g;

/** Nobody reads out a 600-digit number or a key. Said in full, one would take minutes of the show. */
export function shortenEndless(text: string): string {
  return text
    .replace(LONG_NUMBER, (digits) => `a ${digits.replaceAll(',', '').length}-digit number`)
    .replace(LONG_DECIMALS, ' and so on')
    .replace(LONG_RUN, (run) => (/[\p{L}\d]/u.test(run) ? 'a long code' : '') + run.slice(-1).replace(/[^.,;:!?]/, ''));
}
