import { joinAmounts } from './amounts.ts';
import { MONTHS, PHRASES } from './lexicon.ts';
import { respell } from './respell.ts';

/** A word in its plain form: lower case, contractions and signs written out, numbers as figures. */
export interface Token {
  text: string;
  isCapitalized: boolean;
  isPossessive: boolean;
  /** A comma, dash, bracket or the like comes before it. */
  afterPause: boolean;
  isQuoted: boolean;
  /** It stands in brackets or between dashes, or is an age between commas. */
  isAside: boolean;
  /** A hyphen joins it to the word before. */
  isHyphenated: boolean;
}

const PIECE =
  /(?<word>\p{L}(?:\.\p{L})+(?!\p{L})|\p{L}[\p{L}\p{M}\d]*(?:['’]\p{L}+)*)|(?<figure>(?:(?<![\p{L}\d])[-−](?=\d))?\d+(?:,\d{3})*(?:[.:]\d+)*(?:st|nd|rd|th|s)?)|(?<sign>[\p{Sc}%&])|(?<quote>["“”‘’'`])|(?<pause>[,;:()[\]—]|\s[-–]+\s|--)/gu;

const ASIDE = /, \d\d?,|\([^()]{1,300}\)|(?:—| [–-]{1,2} )[^—–]{1,300}?(?:—| [–-]{1,2} )/g;
const MOST_ASIDES = 8;

const pairs = (list: string) => new Map(list.split(/,\s+/).map((pair) => pair.split('=') as [string, string]));
const PHRASE_OPENERS = new Set([...PHRASES.keys()].map((phrase) => phrase.split(' ')[0]));
const SIGNS = pairs('$=dollars, £=pounds, €=euros, ¥=yen, ₹=rupees, %=percent, &=and');
const CONTRACTED = pairs("won't=will not, can't=can not, cannot=can not, shan't=shall not, let's=let us");
const ENDINGS = pairs("n't=not, 're=are, 've=have, 'll=will, 'd=would, 'm=am, 's=is");
const SHORT =
  pairs(`km=kilometers, kilometres=kilometers, metres=meters, kg=kilograms, pc=percent, jan=january, feb=february,
  aug=august, sept=september, oct=october, nov=november, dec=december, sen=senator, gov=governor, rep=representative,
  dr=doctor, prof=professor, gen=general, lt=lieutenant, col=colonel, sgt=sergeant, capt=captain, st=saint, mr=mister`);

function expand(written: string): { texts: string[]; isPossessive: boolean } {
  const word = written.toLowerCase().replaceAll('’', "'").replaceAll('.', '').normalize('NFD').replace(/\p{M}/gu, '');
  const whole = /^U\.?S$/.test(written) ? 'usa' : (CONTRACTED.get(word) ?? SHORT.get(word));
  if (whole) return { texts: whole.split(' '), isPossessive: false };
  const [, base = word, ending = ''] = /^(.+?)(n't|'(?:re|ve|ll|d|m|s))$/.exec(word) ?? [];
  const isPossessive = ending === "'s" && !/^(?:it|he|she|that|there|here|who|what)$/.test(base);
  if (isPossessive) return { texts: expand(written.slice(0, -2)).texts, isPossessive };
  return { texts: ending ? [base, ENDINGS.get(ending) ?? ''] : [base], isPossessive };
}

/** Follows quotation marks through a text. A passage may begin or end inside a quotation. */
export class QuoteTracker {
  #open: 'single' | 'double' | null = null;

  get isOpen(): boolean {
    return this.#open !== null;
  }

  /** Returns true for a closing mark whose opening came before the text began. */
  see(mark: string, before: string, after: string): boolean {
    const kind = /["“”]/.test(mark) ? 'double' : 'single';
    const opens = /[“‘`]/.test(mark) || (/^$|[\s([—–:]/.test(before) && /\S/.test(after) && !/[”’]/.test(mark));
    if (opens) {
      if (kind === 'double' || !/\d/.test(after)) this.#open ??= kind;
      return false;
    }
    const isStray = this.#open === null && kind === 'double' && !/\d/.test(before);
    if (this.#open === kind) this.#open = null;
    return isStray;
  }
}

function joinPhrases(tokens: Token[]): Token[] {
  const joined: Token[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at] as Token;
    const phraseOf = (length: number) =>
      tokens
        .slice(at, at + length)
        .map(({ text }) => text)
        .join(' ');
    const lengths = PHRASE_OPENERS.has(token.text) ? [3, 2] : [];
    const length = lengths.find((length) => at + length <= tokens.length && PHRASES.has(phraseOf(length)));
    joined.push(length ? { ...token, text: PHRASES.get(phraseOf(length)) ?? '' } : token);
    at += (length ?? 1) - 1;
  }
  return joined;
}

/** Puts the day after its month, however the date was written. */
function orderDates(tokens: Token[]): Token[] {
  for (const [at, day] of tokens.entries()) {
    const month = tokens[at + 1];
    if (!month || month.afterPause || !MONTHS.has(month.text) || !/^\d\d?(?:th)?$/.test(day.text)) continue;
    [day.text, month.text] = [month.text, day.text.replace('th', '')];
    day.isCapitalized = true;
  }
  for (const [at, day] of tokens.entries()) {
    if (MONTHS.has(tokens[at - 1]?.text ?? '')) day.text = day.text.replace(/(?<=\d)th$/, '');
  }
  return tokens;
}

export function tokenize(written: string, quotes: QuoteTracker): Token[] {
  const sentence = respell(written);
  const asides = [...sentence.matchAll(ASIDE)]
    .slice(0, MOST_ASIDES)
    .map(({ 0: aside, index }) => [index, index + aside.length] as const);
  const tokens: Token[] = [];
  let afterPause = false;
  for (const match of sentence.matchAll(PIECE)) {
    const { word, figure, sign, quote } = match.groups ?? {};
    const before = sentence.charAt(match.index - 1);
    const last = tokens.at(-1);
    if (quote) {
      const isPossessive = /['’]/.test(quote) && before === 's' && !quotes.isOpen;
      if (isPossessive && last) last.isPossessive = true;
      else if (quotes.see(quote, before, sentence.charAt(match.index + 1)))
        for (const token of tokens) token.isQuoted = true;
      afterPause ||= /[.!?]/.test(before);
    } else if (word ?? figure ?? sign) {
      const plain =
        figure
          ?.replaceAll(',', '')
          .replace('−', '-')
          .replace(/(?:st|nd|rd)$/, 'th') ??
        SIGNS.get(sign ?? '') ??
        sign;
      const { texts, isPossessive } = word ? expand(word) : { texts: [plain ?? ''], isPossessive: false };
      const isHyphenated = before === '-' && !afterPause;
      for (const [index, text] of texts.entries()) {
        const isCapitalized = index === 0 && /\p{Lu}/u.test(word ?? '');
        const isAside = asides.some(([start, end]) => start < match.index && match.index < end);
        tokens.push({ text, isCapitalized, isPossessive, afterPause, isQuoted: quotes.isOpen, isAside, isHyphenated });
        afterPause = false;
      }
    } else {
      afterPause = true;
    }
  }
  return orderDates(joinPhrases(joinAmounts(tokens)));
}
