import { wordSet } from '../../english/words.ts';
import { rewrite } from './context.ts';
import { letters, pattern } from './words.ts';

/** Spelled out even among shouted words, or although they could be pronounced. */
const INITIALISMS = wordSet(`AI EU UK UN USA UAE CEO CIA FBI EPA FDA IRS NBA IMF IPO SEC DOJ API AARP ACLU ADHD ASAP
  DEA EEOC ESPN IAEA IEEE IOPC NAACP NCAA OECD OSCE SEIU UCLA UNHCR USAF USDA UTI IDF LAPD`);
/** Short words that are shouted or said as a word more often than spelled. */
const SHORT_WORDS =
  wordSet(`ALL AND ANY ARE BAD BAN BIG BUT BUY CAN COP DAY DID END FOR FOX GET GIF HAS HER HIS HOT HOW ICE
  ITS LOT MAN MAX NET NEW NOT NOW OFF OLD ONE OUR OUT PAC PIN PRO RAM RED ROM SAY SEE SHE SIM SIX TED TEN THE TOO TOP TWO
  WAR WAS WAY WHY WIN WOW ACT AIR ART BOX CAR CUT DOG FUN HIT HUB JOB KEY LAB LAW LET LOW MAP MAY PAY RUN SET SKY SUN TAX WEB
  YES YET YOU ZIP DO GO IF IS MY NO OF ON SO TO UP WE`);
const ONSET = /^(?:[^AEIOUY]?|[BCFGPS]L|[BCDFGPTW]R|[CGPSTW]H|S[CKMNPQTW]|[DT]W|KN|S(?:CH|CR|PL|PR|TR|HR)|THR|CHR)$/;
const CODA =
  /^(?:[^AEIOUY]?|[LMNR][BCDFGKLMNPTZ]|C[HKT]|[FPSX]T|S[HKMPS]|[GPT]H|FF|TT|ZZ|W[DLN]|GN|GHT|[NRT]CH|[LMNR]TH|RLD|[NR]ST|MPT|NGTH)S?$/;

const SHOUTING = pattern(
  String.raw`(?<![\p{L}\d])\p{Lu}[\p{Lu}']+(?:[,:!]? (?:\p{Lu}[\p{Lu}']*|\d+)(?![\p{L}\d.]\p{L}|\p{Ll})){2,}`,
);
const CAPITALS = pattern(
  String.raw`(?<!\p{Lu})(?<word>\p{Lu}{2,})(?:(?<ending>'?s|'[ST])(?!\p{L})|(?=\p{Lu}\p{Ll})|(?!\p{L}))`,
);

function isPronounceable(word: string): boolean {
  const clusters = word
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .split(/[AEIOUY]+/);
  if (clusters.length === 1) return false;
  return (
    word.length >= 7 ||
    (ONSET.test(clusters[0] ?? '') && CODA.test(clusters.at(-1) ?? '') && !/^[AEIOU][^AEIOUY]{3}/.test(word))
  );
}

function isWord(word: string): boolean {
  if (INITIALISMS.has(word)) return false;
  return word.length <= 3 ? SHORT_WORDS.has(word) : isPronounceable(word);
}

/** Three or more words in capitals are shouting, unless they are a list of initialisms. */
export function calmShouting(text: string): string {
  return rewrite(text, SHOUTING, (_, __, run) => {
    const words = run.match(/\p{Lu}{2,}/gu) ?? [];
    if (words.filter(isWord).length < 2 || run.split(', ').length === words.length) return undefined;
    return rewrite(run, /[\p{Lu}']+/gu, (_groups, { before }, word) => {
      const isCountry = word === 'US' && /(?:^|THE )$/.test(before);
      const staysUp = isCountry || INITIALISMS.has(word) || /^(?:I|II+|[^AEIOUY']+)$/.test(word);
      return staysUp ? word : word.toLowerCase();
    });
  });
}

/** NATO becomes a word and FBI its letters. */
export function sayCapitals(text: string): string {
  return rewrite(text, CAPITALS, ({ word = '', ending = '' }, { before, after }) => {
    const gap = /^\p{L}/u.test(after) ? ' ' : '';
    const space = /\p{Ll}$/u.test(before) ? ' ' : '';
    if (isWord(word) || ending === "'T") return space + word.charAt(0) + (word.slice(1) + ending).toLowerCase() + gap;
    return `${space}${letters(word)}${ending && "'s"}${gap}`;
  });
}
