import { type Around, rewrite, stopIfLast } from './context.ts';
import { anyOf, END, inPairs, ordinal, pair, pattern, plural, quantity, START, table } from './words.ts';

const MONTHS = 'January February March April May June July August September October November December'.split(' ');
const WEEKDAYS = table(`Mon = Monday; Tue, Tues = Tuesday; Wed = Wednesday; Thu, Thur, Thurs = Thursday; Fri = Friday
  Sat = Saturday; Sun = Sunday`);

const MONTH = String.raw`(?<month>${MONTHS.join('|')}|(?:Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)\b\.?)`;
const day = (name: string) => String.raw`(?<${name}>3[01]|[12]\d|0?[1-9])(?:st|nd|rd|th)?`;
const DAYS = `${day('first')}(?:(?<link> ?[-–] ?| and | to | through )${day('last')})?`;
const YEAR = String.raw`(?<year>(?:1\d|20)\d\d)`;
const NOT_A_COUNT = String.raw`(?![\p{L}\d%]|[.,:]\d| (?:percent|million|billion|people|[ap]\.?m\b))`;

const WEEKDAY = pattern(
  String.raw`\b(?<name>${anyOf(WEEKDAYS.keys())})\b\.?(?=,? (?:\d{1,2} )?${MONTH}${END}|,? \d\d?(?::\d\d| ?[ap]\.?m\b))`,
);
const DAY_NAME = String.raw`(?:${anyOf(WEEKDAYS.values())}|${anyOf(WEEKDAYS.keys())}\b\.?)`;
const MONTH_NAME = MONTH.replace('?<month>', '?:');
const spanOf = (name: string) =>
  pattern(String.raw`\b(?<from>${name})(?<link> ?[-–—] ?|/| (?:to|through|thru|and|&) )(?<to>${name})${END}`);
const NAME_SPANS = [spanOf(DAY_NAME), spanOf(MONTH_NAME)];
const ISO = pattern(String.raw`${START}${YEAR}[-/](?<month>0[1-9]|1[0-2])[-/]${day('first')}(?:T(?=\d)|${END})`);
const NUMERIC = pattern(
  String.raw`${START}(?<a>\d\d?)(?:/(?<b>\d\d?)/|[.-](?<c>\d\d?)[.-](?=\d{4}))(?<year>\d{4}|\d\d)${END}`,
);
const DATE_SPAN = pattern(
  String.raw`(?<=\b${MONTH_NAME} \d\d?) ?[-–] ?(?=${MONTH_NAME} \d)|(?<=\d ${MONTH_NAME}) ?[-–] ?(?=\d\d? ${MONTH_NAME})`,
);
const MONTH_FIRST = pattern(String.raw`\b${MONTH} ${DAYS}${NOT_A_COUNT}(?:,? ${YEAR}${NOT_A_COUNT})?`);
const DAY_FIRST = pattern(String.raw`${START}(?:[Tt]he )?${DAYS} (?:of )?${MONTH}${END}(?! \d\d?\b)`);
const MONTH_AND_YEAR = pattern(String.raw`\b${MONTH} ${YEAR}${END}`);
const YEAR_SPAN = pattern(
  String.raw`${START}(?<from>(?:1[5-9]|20)\d\d)[-–/](?<to>(?:1[5-9]|20)?\d\d)${NOT_A_COUNT}(?!-\d)`,
);
const DECADE = pattern(String.raw`${START}'?(?<decade>(?:1\d|20)?\d0)'?s${END}`);

const monthName = (written: string) => MONTHS.find((name) => name.startsWith(written.slice(0, 3))) ?? written;
const fullName = (written: string) => WEEKDAYS.get(written.replace('.', '')) ?? monthName(written);
const linkWord = (link: string) =>
  /[-–—]/.test(link) ? 'to' : link.replace('/', 'and').replace('thru', 'through').trim();
const sayYear = (year: string) => (year.length === 4 ? inPairs(year) : pair(Number(year)));

function sayDate(month: number, dayOfMonth: number, year: string): string | undefined {
  const name = MONTHS[month - 1];
  return name && dayOfMonth >= 1 && dayOfMonth <= 31 ? `${name} ${ordinal(dayOfMonth)}, ${sayYear(year)}` : undefined;
}

/** 3/4/2026 is March in one country and April in another, so it is read as the figures that it is. */
function sayNumericDate(a: number, b: number, year: string): string | undefined {
  if (a > 12) return sayDate(b, a, year);
  if (b > 12 || a === b) return sayDate(a, b, year);
  return `${quantity(String(a))}, ${quantity(String(b))}, ${sayYear(year)}`;
}

/** In "the 7 October attack", the article belongs to the attack; in "its 7 October attack" there is no room for one. */
const article = ({ before }: Around) => (/\b(?:an?|its|his|her|their|\w+'s) $/i.test(before) ? '' : 'the ');

export function sayDates(text: string): string {
  let said = text.replace(DATE_SPAN, ' to ');
  for (const span of NAME_SPANS) {
    said = rewrite(said, span, ({ from = '', link = '', to = '' }, around, written) => {
      return `${fullName(from)} ${linkWord(link)} ${fullName(to)}${stopIfLast(written, around)}`;
    });
  }
  said = rewrite(said, WEEKDAY, ({ name = '' }) => WEEKDAYS.get(name));
  said = rewrite(said, ISO, ({ year = '', month, first }, _, written) => {
    return sayDate(Number(month), Number(first), year) + (written.endsWith('T') ? ' at ' : '');
  });
  said = rewrite(said, NUMERIC, ({ a, b, c, year = '' }) => sayNumericDate(Number(a), Number(b ?? c), year));
  said = rewrite(said, DAY_FIRST, ({ first = '', link = '', last, month = '' }, around, written) => {
    const days = last ? `${ordinal(first)} ${linkWord(link)} the ${ordinal(last)}` : ordinal(first);
    const isShort = monthName(month) !== month;
    return `${article(around)}${days} of ${monthName(month)}${isShort ? stopIfLast(written, around) : ''}`;
  });
  said = rewrite(said, MONTH_FIRST, ({ month = '', first = '', link = '', last, year }) => {
    const days = last ? `${ordinal(first)} ${linkWord(link)} ${ordinal(last)}` : ordinal(first);
    return `${monthName(month)} ${days}${year ? `, ${inPairs(year)}` : ''}`;
  });
  said = rewrite(said, MONTH_AND_YEAR, ({ month = '', year = '' }) => `${monthName(month)} ${inPairs(year)}`);
  said = rewrite(said, YEAR_SPAN, ({ from = '', to = '' }, { before }) => {
    return `${inPairs(from)} ${/between $/i.test(before) ? 'and' : 'to'} ${sayYear(to)}`;
  });
  return rewrite(said, DECADE, ({ decade = '' }) => plural(decade.length === 4 ? inPairs(decade) : quantity(decade)));
}
