import { describesNoun, rewrite } from './context.ts';
import { CURRENCIES, changeOf, pluralOf, SCALES } from './currencies.ts';
import { anyOf, END, NUMBER, pattern, quantity, START } from './words.ts';

interface Amount {
  figure: string;
  scale: string | undefined;
}

const CURRENCY = anyOf(CURRENCIES.keys());
/** Also 1.250.000 and 3,50, as much of Europe writes them. */
const FIGURE = String.raw`(?:\d{1,3}(?:\.\d{3}){2,5}(?:,\d\d)?|\d{1,3}\.\d{3},\d\d|\d{1,9},\d\d?(?!,?\d)|${NUMBER})`;
const amount = (name: string) => `(?<${name}>${FIGURE})(?:[ -]?(?<${name}Scale>${anyOf(SCALES.keys())})${END})?`;
const RESTATED =
  '(?: (?<code>[A-Z]{3}(?<=USD|CAD|AUD|NZD|HKD|SGD|MXN))| (?<name>dollars?|pounds?|euros?|yen|yuan|rupees?|pesos?))';

/** "$5 to $10 million" shares its scale between both ends, so the currency must not come between them. */
const SHARED_SCALE = pattern(
  String.raw`(?<sign>\p{Sc})(?<low>${NUMBER})(?<link> (?:to|and|or) )\k<sign>?(?=${amount('high')})`,
);
const SIGN_FIRST = pattern(
  String.raw`(?<minus>(?<![\p{L}\d])[-−])?(?:(?<!\p{L})|(?=\p{Sc}))(?<sign>${CURRENCY}) ?(?<inner>[-−])?${amount('low')}` +
    String.raw`(?:(?<link>[-–]| [-–] (?=\k<sign>)|~(?:to|and|or)~)\k<sign>?${amount('high')}(?!-?\p{L}*-old|%))?` +
    String.raw`(?<plus>\+)?(?:${RESTATED}${END})?`,
);
const SIGN_LAST = pattern(String.raw`${START}${amount('low')} ?(?<sign>${CURRENCY})${END}(?! ?\d)`);
const SMALL_CHANGE = pattern(String.raw`${START}(?<figure>\d\d?(?:\.\d+)?)(?<coin>p|¢)${END}`);

function standardFigure(figure: string): string {
  const isEuropean = /,\d\d?$|\.\d{3}\./.test(figure);
  return isEuropean ? figure.replaceAll('.', '').replace(',', '.') : figure.replaceAll(',', '');
}

const sayFigure = ({ figure, scale }: Amount) =>
  `${quantity(standardFigure(figure))} ${SCALES.get(scale ?? '') ?? ''}`.trim();

const count = (figure: string, unit: string, isSingular: boolean) => {
  return `${quantity(figure)} ${isSingular || figure === '1' ? unit : pluralOf(unit)}`;
};

function sayAmount(amount: Amount, unit: string, isSingular: boolean): string {
  if (amount.scale) return `${sayFigure(amount)} ${isSingular ? unit : pluralOf(unit)}`;
  const figure = standardFigure(amount.figure).replace(/(?<=\d)\.00$/, '');
  const [whole = '', decimals = ''] = figure.split('.');
  const change = changeOf(unit);
  if (!change || decimals.length !== 2) return count(figure, unit, isSingular);
  const coins = count(String(Number(decimals)), change, isSingular);
  return Number(whole) === 0 ? coins : `${count(whole, unit, isSingular)}${isSingular ? '' : ' and'} ${coins}`;
}

function unitOf(sign: string, code?: string, name?: string): string {
  const unit = CURRENCIES.get(code ?? sign) ?? sign;
  const restated = name?.replace(/s$/, '');
  return restated && !unit.endsWith(restated) ? restated : unit;
}

export function sayMoney(text: string): string {
  let said = rewrite(text, SHARED_SCALE, ({ sign, low = '', link = '', high = '', highScale }) => {
    const isShared = highScale && Number(standardFigure(low)) < Number(standardFigure(high));
    return isShared ? `${sign}${low}~${link.trim()}~` : undefined;
  });
  said = rewrite(said, SIGN_FIRST, (found, around) => {
    const unit = unitOf(found.sign ?? '', found.code, found.name);
    const low = { figure: found.low ?? '', scale: found.lowScale };
    const isSingular = describesNoun(around);
    const link = /\w+/.exec(found.link ?? '')?.[0] ?? 'to';
    const words = found.high
      ? `${sayFigure(low)} ${link} ${sayFigure({ figure: found.high, scale: found.highScale })} ${isSingular ? unit : pluralOf(unit)}`
      : sayAmount(low, unit, isSingular);
    const space = (neighbour: string) => (/[\p{L}\d]/u.test(neighbour) ? ' ' : '');
    const signed = `${found.minus || found.inner ? 'minus ' : ''}${words}${found.plus ? ' plus' : ''}`;
    return space(around.before.slice(-1)) + signed + space(around.after.charAt(0));
  });
  said = rewrite(said, SIGN_LAST, ({ low = '', lowScale, sign = '' }, around) => {
    return sayAmount({ figure: low, scale: lowScale }, unitOf(sign), describesNoun(around));
  });
  return rewrite(said, SMALL_CHANGE, ({ figure = '', coin }, around) => {
    return coin === 'p' ? count(figure, 'penny', false) : count(figure, 'cent', describesNoun(around));
  });
}
