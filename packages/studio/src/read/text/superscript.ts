const PLAIN = '0123456789-−–+';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁻⁻⁻⁺';

const NOTE_MARK = /^[[(]?(?:\d{1,3}(?: ?[,–-] ?\d{1,3})*|[*†‡§]+|[a-d])[\])]?$/;
const BASE = /(?:(?<![\d.,])(?:10|\d)|(?<![\p{L}'’])(?:[b-z]|[kcm]m|mi|ft|mc|yd)|\d ?in)$/u;

/** What raised text adds to its sentence: an exponent stays raised, cents get their point, and a footnote's mark goes. */
export function readSuperscript(raised: string, before: string, after: string): string {
  const mark = raised.trim();
  if (/^\d\d$/.test(mark) && /\p{Sc}[\d,]+\.?$/u.test(before)) return before.endsWith('.') ? mark : `.${mark}`;
  if (/^\d+$/.test(mark) && /^[/⁄]/.test(after)) return ` ${mark}`;
  if (/^[-−–+]\d+$/.test(mark) || (/^\d+$/.test(mark) && BASE.test(before))) {
    return [...mark].map((sign) => RAISED[PLAIN.indexOf(sign)]).join('');
  }
  if (/^\d+\.\d+$/.test(mark) && BASE.test(before)) return `^${mark}`;
  const isIsotope = /^\p{Lu}/u.test(after) && !/\S$/.test(before);
  return NOTE_MARK.test(mark) && !isIsotope ? '' : raised;
}
