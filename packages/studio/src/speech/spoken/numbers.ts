import { type Around, rewrite } from './context.ts';
import { END, inPairs, NUMBER, ordinal, pair, pattern, quantity, START, table } from './words.ts';

const PARTS = table('2 = half; 4 = quarter');

const VULGAR = pattern('[¼-¾⅐-⅞]');
const FRACTION = pattern(
  String.raw`${START}(?:(?<whole>\d{1,3})[ -])?(?<top>\d{1,3})[/⁄](?<bottom>\d{1,3})(?:st|nd|rd|th)?s?(?![\d/]|\.\d)`,
);
const ORDINAL = pattern(String.raw`${START}(?<figure>\d{1,3}(?:,\d{3}){1,4}|\d{1,15})(?:st|nd|rd|th)${END}`, 'i');
const RANGE = pattern(String.raw`(?<=\d|\d (?:percent|million|billion|degrees))(?:[-–]| – | - )(?=-?\d)`);
const MINUS = pattern(String.raw`(?<![\p{L}\d.,%)-])[-−–](?=\.?\d)`);
const POWER = pattern(String.raw`(?<=\d)(?:\^(?<plain>-?\d+)|(?<raised>⁻?[⁰¹²³⁴-⁹]+))`);
const DOTTED_THOUSANDS = pattern(String.raw`${START}\d{1,3}(?:\.\d{3}){2,5}(?!\d)`);
const ANY_NUMBER = pattern(NUMBER);

const YEAR_CUE =
  /\b(?:in|since|until|by|from|of|the|early|late|mid|year|before|after|during|its|his|her|their|an?)[ -]$/i;
const COUNTED =
  /^ (?:people|men|women|children|staff|feet|percent|times|(?:(?!was|has|is|as|his|its|this|plus|marks|saw|shows)[a-z]+s))\b/;

function sayFraction(whole: string | undefined, top: number, bottom: number): string {
  const isFraction =
    top >= 1 && top < bottom && (bottom <= 8 || [16, 32].includes(bottom) || (top === 1 && bottom % 10 === 0));
  if (!isFraction) return `${whole ? `${whole} ` : ''}${top} ${top <= bottom ? 'out of ' : ''}${bottom}`;
  const part = PARTS.get(String(bottom)) ?? ordinal(bottom).replace(/^one /, '');
  if (top > 1) return `${whole ? `${whole} and ` : ''}${top} ${part}s`;
  return whole ? `${whole} and ${bottom === 8 ? 'an' : 'a'} ${part}` : `one ${part}`;
}

function isYear(figure: string, { before, after }: Around): boolean {
  if (!/^(?:1\d|20)\d\d$/.test(figure)) return false;
  if (/\b(?:than|about|nearly|least|some|almost|only) $/i.test(before) && COUNTED.test(after)) return false;
  const isRecent = figure >= '1900' && !/^ (?:people|men|women|children|dollars|\w*meters|miles)/.test(after);
  return isRecent || YEAR_CUE.test(before) || !COUNTED.test(after);
}

/** What stands between figures: fractions, ranges, ratios, signs and ordinal endings. */
export function sayArithmetic(text: string): string {
  let said = rewrite(text, VULGAR, (_, { before }, sign) => (/\d$/.test(before) ? ' ' : '') + sign.normalize('NFKC'));
  said = rewrite(said, FRACTION, ({ whole, top, bottom }) => sayFraction(whole, Number(top), Number(bottom)));
  said = rewrite(said, ORDINAL, ({ figure = '' }) => ordinal(figure));
  said = rewrite(said, POWER, ({ plain, raised = '' }) => ` to the power of ${plain ?? raised.normalize('NFKC')}`);
  said = rewrite(said, RANGE, (_, { before }) => {
    if (/\p{L}-?[\d.]+$/u.test(before)) return ' ';
    return /between [\d.,]+$/i.test(before) ? ' and ' : ' to ';
  });
  return said
    .replace(/(?<=^| )'(\d\d)(?![\w',.]*')/g, (_, year) => pair(Number(year)))
    .replace(MINUS, 'minus ')
    .replace(DOTTED_THOUSANDS, (figure) => figure.replaceAll('.', ','))
    .replace(/(?<=\d):(?=\d)/g, ' to ')
    .replace(/(?<=\d) ?[x×] ?(?=10 to the power)/g, ' times ')
    .replace(/(?<=\d) ?[x×] ?(?=\d)/g, ' by ')
    .replace(/#(?=\d)/g, 'number ');
}

export function sayNumbers(text: string): string {
  return rewrite(text, ANY_NUMBER, (_, around, figure) => {
    const words = isYear(figure, around) ? inPairs(figure) : quantity(figure);
    return /^(?:\d|[.,]\d)/.test(around.after) ? `${words} ` : words;
  });
}
