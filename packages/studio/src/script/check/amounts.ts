import type { Token } from './tokens.ts';

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const SCALES = new Map(
  Object.entries({ hundred: 1e2, thousand: 1e3, million: 1e6, billion: 1e9, trillion: 1e12, bn: 1e9 }),
);
/** After a currency sign only: elsewhere "5m" may be a length. */
const MONEY_SCALES = new Map(Object.entries({ k: 1e3, m: 1e6, mn: 1e6, b: 1e9, tn: 1e12 }));
const CURRENCY = /^(?:dollars|pounds|euros|yen|rupees|\p{Sc})$/u;

function figureOf(text = ''): number | undefined {
  if (/^-?(?:0|[1-9]\d{0,14})(?:\.\d+)?$/.test(text)) return Number(text);
  if (UNITS.includes(text)) return UNITS.indexOf(text);
  return TENS.includes(text) ? (TENS.indexOf(text) + 2) * 10 : undefined;
}

/** The number that begins at a token, and the token after it. */
function readNumber(tokens: Token[], start: number, isMoney: boolean): { value: number; end: number } | undefined {
  const textAt = (at: number) => (at > start && tokens[at]?.afterPause ? '' : (tokens[at]?.text ?? ''));
  const scaleAt = (at: number) => SCALES.get(textAt(at)) ?? (isMoney ? MONEY_SCALES.get(textAt(at)) : undefined);
  let value = textAt(start) === 'a' && scaleAt(start + 1) ? 1 : figureOf(textAt(start));
  if (value === undefined) return undefined;
  let end = start + 1;
  if (TENS.includes(textAt(start)) && UNITS.slice(1, 10).includes(textAt(end))) value += UNITS.indexOf(textAt(end++));
  for (let scale = scaleAt(end); scale; scale = scaleAt(++end)) value *= scale;
  return { value: Number(value.toPrecision(15)), end };
}

/** Gives "$2.4m" and "2.4 million dollars" the same two tokens, and "twenty-six" the same one as "26". */
export function joinAmounts(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  for (let at = 0; at < tokens.length; ) {
    const token = tokens[at] as Token;
    const isMoney = CURRENCY.test(token.text) && /^\d/.test(tokens[at + 1]?.text ?? '') && !tokens[at + 1]?.afterPause;
    const number = readNumber(tokens, isMoney ? at + 1 : at, isMoney);
    if (number) {
      joined.push({ ...token, text: String(number.value), isCapitalized: false });
      if (isMoney) joined.push({ ...token, afterPause: false });
    } else {
      const rank = ORDINALS.indexOf(token.text) + 1;
      joined.push(rank ? { ...token, text: `${rank}th` } : token);
    }
    at = number?.end ?? at + 1;
  }
  return joined;
}
