import { table } from './words.ts';

/** Each sign or code, with the name of one unit. */
export const CURRENCIES =
  table(`$ = dollar; US$, U.S$, U.S.$, US $, $US, USD = U.S dollar; C$, CA$, Can$, CAD = Canadian dollar
  A$, AU$, AUD = Australian dollar; NZ$, NZD = New Zealand dollar; HK$, HKD = Hong Kong dollar
  S$, SG$, SGD = Singapore dollar; NT$, TWD = Taiwan dollar; R$, BRL = Brazilian real; MX$, Mex$, MXN = Mexican peso
  £, GBP = pound; E£, EGP = Egyptian pound; €, EUR = euro; ¥, JP¥, JPY = yen; CN¥, CNY, RMB = yuan
  ₹, ₨, Rs, Rs. = rupee; INR = Indian rupee; PKR = Pakistani rupee; Rp, IDR = rupiah; Tk, ৳, BDT = taka; ₩, KRW = won
  ₽, RUB = ruble; ₴, UAH = hryvnia; ₦, NGN = naira; ₺ = lira; ₪, ILS, NIS = shekel; ₱ = peso; ฿, THB = baht; ₫, VND = dong
  ₿, BTC = bitcoin; CHF, SFr = Swiss franc; SEK = Swedish krona; NOK = Norwegian krone; DKK = Danish krone; PLN = zloty
  ZAR = rand; AED, Dh = dirham; SAR = Saudi riyal; KSh, Ksh, KES = Kenyan shilling; MYR = ringgit; ₵, GH₵ = cedi`);

export const SCALES = table(`k, K, thousand = thousand; m, M, mn, mm, MM, mil, mln, million, Million = million
  b, B, bn, Bn, BN, bln, billion, Billion = billion; t, T, tn, tr, trn, trillion, Trillion = trillion
  lakh = lakh; cr, crore = crore; lakh crore = lakh crore`);

const IRREGULAR = table('real = reais; krona = kronor; krone = kroner; penny = pence');
const UNCHANGING = /(?:yen|yuan|won|rand|baht|dong|naira|lira|rupiah|taka|ringgit|bitcoin)$/;

export function pluralOf(unit: string): string {
  return UNCHANGING.test(unit) ? unit : unit.replace(/\w+$/, (name) => IRREGULAR.get(name) ?? `${name}s`);
}

/** The hundredth part, for currencies in which prices are said with one. */
export function changeOf(unit: string): string | undefined {
  if (unit === 'pound') return 'penny';
  return /(?:dollar|euro)$/.test(unit) ? 'cent' : undefined;
}
