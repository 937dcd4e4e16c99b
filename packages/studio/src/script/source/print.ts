import { CLAIMING, NEGATIONS, VERDICTS } from '../../english/index.ts';

const OPENING_LABEL = /^(.{2,45}?)(?: ?[—–] ?| --? |: )(?=[\p{Lu}\d“"])/u;
const ASIDE = / ?\(([^()]*)\)/g;
const SILENT_MARKS = /[[\]*]|\p{Extended_Pictographic}|\uFE0F/gu;

/** A sentence without its asides and the marks that have no sound. An aside that denies something stays. */
export function withoutPrintMarks(sentence: string): string {
  return sentence
    .replace(ASIDE, (aside, words: string) => (words.split(' ').some((word) => NEGATIONS.has(word)) ? aside : ''))
    .replace(SILENT_MARKS, '')
    .replaceAll('  ', ' ')
    .trim();
}

/** A paragraph without "VIENNA —", "New York (Reuters) -" or "Dekalb, Ill. —". "Ruiz:" and "FALSE:" are no places. */
export function withoutDateline(paragraph: string): string {
  const [whole = '', label = ''] = OPENING_LABEL.exec(paragraph) ?? [];
  const words = label.split(' ');
  const isTitled = words.every((word) => word.charAt(0) === word.charAt(0).toUpperCase());
  const isPlace =
    /\p{Lu}{4}|, |\)$/u.test(label) &&
    !words.some((word) => CLAIMING.has(word.toLowerCase()) || VERDICTS.has(word.toLowerCase()));
  return isTitled && isPlace ? paragraph.slice(whole.length) : paragraph;
}
