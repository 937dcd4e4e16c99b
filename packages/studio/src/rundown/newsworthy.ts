import type { Item } from '../types.ts';
import { wordsOf } from './words.ts';

const ADVERTS = [
  /^\W*(sponsored|advertisement|advertorial|promoted|ad|partner content|paid (post|content))\s*[:\]|)–—-]/i,
  /[[(](sponsor(ed)?|ad|advertisement)[\])]/i,
  /\b(promo|coupon|discount|voucher) codes?\b|\bgift guide\b|\bgiveaway:/i,
  /^(daily |today['’]s )?deals?( alert| of the day)?:|\b(best|top|early|favou?rite)\b.{0,50}\bdeals\b/i,
  /\b(black friday|cyber monday|prime day)\b.{0,40}\bdeals?\b/i,
  /^(save|get|grab|snag|score)\b.{0,60}([$£€]\d|\d%)|\b(is|are) (now |just |up to )*([$£€][\d,.]+|\d+%) off\b/i,
  /\b(lowest|best) price (ever|yet)\b|\bon sale for (just |only )?[$£€]/i,
];

const GAMES = [
  /\bquiz(zes)?\s*(:|$|of the)|\b(weekly|daily|news|our) quiz\b|\btest your knowledge\b/i,
  /\b(crossword|sudoku|codeword|horoscopes?|printables)\b|\b(magazine|puzzle) solutions\b/i,
  /\b(wordle|connections|strands|quordle)\b.{0,40}\b(hints?|answers?)\b/i,
];

/** Pages that only point at something to watch, or that change all day. */
const STUBS = [
  /\blive( updates?| blog| coverage| stream| news)?\s*:|\blive (updates|blog)\b|[–—-] live$|\bas it happened\b/i,
  /^(watch|video|listen|podcast|photos?|gallery|cartoons?|open thread)\s*[:|]/i,
  /\bin (pictures|photos)\b|\b(photos|pictures) of the (day|week)\b|\b(editorial|political) cartoons\b/i,
  /^how to watch\b|\blist of key events\b|^here['’]s the latest\b|^corrections?:/i,
];

const NOT_NEWS = [...ADVERTS, ...GAMES, ...STUBS];
const NOT_NEWS_SECTION =
  /^(sponsored( content| post)?|advertisement|advertorial|partner content|coupons?|quiz(zes)?|puzzles?|horoscopes?|cartoons?)$/i;
const NOT_NEWS_PATH = /\/(sponsored|coupons?|quiz(zes)?|puzzles?|crosswords?|live|liveblog|live-news)\//i;
const PAID_OPENING =
  /^\W*(this (post|article|story) (is|was) (sponsored|brought to you|paid for)|sponsored (by|content|post))/i;

export function isNews(item: Item): boolean {
  return !(
    NOT_NEWS.some((pattern) => pattern.test(item.title.slice(0, 300))) ||
    item.categories?.some((category) => NOT_NEWS_SECTION.test(category)) ||
    NOT_NEWS_PATH.test(item.url ?? '') ||
    PAID_OPENING.test(item.text.slice(0, 200))
  );
}

const SOFT_TITLE =
  /^\d+ \w|^the \d+ |\b(best|biggest|favou?rite|reviews?|recipes?|opinion|editorial)\b|^(how to|what to|why|here['’]s)\b|\?$|^['‘“"].*['’”"]$|\b(I|my|your?)\b/i;
const SOFT_PATH = /\/(opinions?|commentisfree|reviews?|travel|lifestyle|culture-life|videos?|newsfeed|gallery)\//i;

/** Features, lists and opinion: fit to tell, but after the day's events. */
export function isSoft(item: Item): boolean {
  return SOFT_TITLE.test(item.title) || SOFT_PATH.test(item.url ?? '');
}

// Only words that other languages in Latin script do not use.
const ENGLISH_MARKERS = new Set(
  'the and to that with from this are were has have its his she they said says will after by it on at'.split(' '),
);

/** The voices speak English only. A text too short to judge counts as English if its script is Latin. */
export function isEnglish(item: Pick<Item, 'title' | 'text'>): boolean {
  const words = wordsOf(`${item.title} ${item.text.slice(0, 600)}`.toLowerCase());
  const latin = words.filter((word) => /^[a-z\d]/.test(word));
  if (latin.length < words.length * 0.7) return false;
  return words.length < 25 || words.filter((word) => ENGLISH_MARKERS.has(word)).length >= words.length * 0.03;
}
