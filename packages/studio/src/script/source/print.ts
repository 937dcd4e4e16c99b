import { CLAIMING, NEGATIONS, SAYING, tokensOf, VERDICTS } from '../../english/index.ts';
import { capitalise } from '../wording.ts';

const OPENING_LABEL = /^(.{2,45}?)(?: ?[—–] ?| --? |: )(?=[\p{Lu}\d“"])/u;
/** "What happened:", "Zoom out:" and "BREAKING NEWS:". */
const SIGNPOST = /^(?:\p{Lu}[\p{Ll}’']+(?: [\p{Ll}’']+){1,3}|BREAKING(?: NEWS)?): (?=[\p{Lu}\d])/u;
/** How a site that passes news on leads into it. */
const RELAY = /^(?:.{1,40} (?:quotes|shares) a report from (.{2,40}?)|From (?:a|the) report): /;
const ASIDE = / ?\(([^()]*)\)/g;
const SILENT_MARKS = /[[\]*]|\p{Extended_Pictographic}|\uFE0F/gu;

const changesClaim = (word: string) =>
  CLAIMING.has(word) || VERDICTS.has(word) || NEGATIONS.has(word) || SAYING.has(tokensOf(word)[0]?.lemma ?? '');

/** A sentence without its signpost, its asides and the marks that have no sound. An aside that denies something stays. */
export function withoutPrintMarks(sentence: string): string {
  return sentence
    .replace(RELAY, (_, outlet) => (outlet ? `${capitalise(outlet)} reports: ` : ''))
    .replace(SIGNPOST, (signpost) => (signpost.toLowerCase().split(/\W/).some(changesClaim) ? signpost : ''))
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
    (/\p{Lu}{4}|, |\)$/u.test(label) ||
      (words.length < 3 &&
        !whole.includes(':') &&
        !paragraph.slice(whole.length).includes(whole.slice(label.length)))) &&
    !words.some((word) => changesClaim(word.toLowerCase()));
  return isTitled && isPlace ? paragraph.slice(whole.length) : paragraph;
}
