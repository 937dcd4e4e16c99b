import { wordSet } from '../english/index.ts';
import type { Item } from '../types.ts';
import type { Estimate } from './estimate.ts';

/** An item's parts in lower case. `title` and `opening` are words with a space on each side, so a phrase matches whole. */
interface Outline {
  title: string;
  opening: string;
  outlet: string;
  /** What a headline says of itself, as "Quiz" in "Quiz: Capitals" or "live" in "Budget day – live". */
  labels: string[];
  sections: string[];
  promotion: number;
}
type Rule = (outline: Outline) => boolean;

const OPENING_CHARS = 300;
/** News of a business is often as near as this to the example promotions, so nearness alone proves nothing. */
const LIKE_A_PROMOTION = 0.3;
const LIKE_AN_OFFER = 0.55;
const SURELY_A_PROMOTION = 0.85;

const spaced = (text: string) =>
  ` ${
    text
      .toLowerCase()
      .match(/[\p{L}\p{N}]+|[$£€%]/gu)
      ?.join(' ') ?? ''
  } `;
const phrases = (list: string) => list.split(',').map(spaced);
const says = (part: 'title' | 'opening', list: string): Rule => {
  const wanted = phrases(list);
  return (outline) => wanted.some((phrase) => outline[part].includes(phrase));
};
const isAmong = (part: 'labels' | 'sections', list: string): Rule => {
  const wanted = new Set(phrases(list));
  return (outline) => outline[part].some((name) => wanted.has(name));
};
const ifPromotional =
  (rule: Rule): Rule =>
  (outline) =>
    outline.promotion >= LIKE_A_PROMOTION && rule(outline);

const NEVER_TOLD = `sponsored, sponsored content, sponsored post, advertisement, advertorial, partner content, paid post,
  paid content, press release, press releases, coupons, quiz, quizzes, puzzles, crosswords, horoscopes, cartoons, live, liveblog`;

const NOT_NEWS = {
  section: isAmong('sections', `${NEVER_TOLD}, live news`),
  label: isAmong(
    'labels',
    `${NEVER_TOLD}, ad, sponsor, promoted, giveaway, deal, deals, daily deals, deal alert, deal of the day, watch, video, listen,
    podcast, photos, gallery, cartoon, open thread, correction, corrections`,
  ),
  paidFor: says(
    'opening',
    'post is sponsored, post was sponsored, article is sponsored, sponsored content, sponsored post',
  ),
  pressWire: says('opening', 'prnewswire, business wire, globe newswire, accesswire, prweb, for immediate release'),
  selfPromotion: ifPromotional(({ title, outlet }) => outlet.trim() !== '' && title.includes(outlet)),
  announcement: ifPromotional(says('opening', 'thrilled to, proud to, pleased to, excited to, delighted to')),
  shopping: ifPromotional(
    says(
      'title',
      `deals, on sale, lowest price, best price, save $, save £, save €, save up to, promo code, promo codes, coupon, coupons,
      discount code, discount codes, gift guide`,
    ),
  ),
  boast: says('opening', 'a leading provider of, a leading global, a global leader in, the global leader in'),
  price: ({ title, promotion }) => promotion >= LIKE_AN_OFFER && [...'$£€%'].some((sign) => title.includes(sign)),
  likeTheExamples: ({ promotion }) => promotion >= SURELY_A_PROMOTION,
  game: says(
    'title',
    `crossword, sudoku, horoscope, horoscopes, printables, magazine solutions, weekly quiz, daily quiz, news quiz,
    quiz of the, test your knowledge, wordle hints, wordle answer, hints and answers`,
  ),
  pointer: says(
    'title',
    `live updates, live blog, as it happened, in pictures, in photos, photos of the week, photos of the day,
    pictures of the day, editorial cartoons, political cartoons, how to watch, list of key events, here s the latest`,
  ),
} satisfies Record<string, Rule>;

const ADDRESSING = wordSet('i my you your');
const SOFT = {
  section: isAmong('sections', 'opinion, opinions, columnists, commentisfree, review, reviews, travel, lifestyle'),
  label: isAmong('labels', 'opinion, column, editorial, analysis, comment, review, fact check'),
  explainer: ({ title }) =>
    phrases('how, why, what, who, is, are, can, will, should').some((word) => title.startsWith(word)),
  personal: ({ title }) => title.split(' ').some((word) => ADDRESSING.has(word)),
  service: says('title', 'best, recipe, recipes, reviews, tips, ways to, things to'),
} satisfies Record<string, Rule>;

export type NotNewsReason = keyof typeof NOT_NEWS;
export type SoftReason = keyof typeof SOFT;

/** The rules by which an item is an advertisement, a press release, a game, or a page that only points elsewhere. */
export const whyNotNews = (item: Item, { promotion }: Estimate) => matching(NOT_NEWS, outlineOf(item, promotion));

/** The rules by which an item is a feature, a list or an opinion: fit to tell, but after the day's events. */
export const whySoft = (item: Item) => matching(SOFT, outlineOf(item, 0));

/** A feed's categories, and the folders in an item's address. */
export function sectionsOf({ categories = [], url }: Partial<Item>): string[] {
  return [
    ...categories,
    ...(URL.parse(url ?? '')
      ?.pathname.split('/')
      .slice(1, -1) ?? []),
  ];
}

function matching<Name extends string>(rules: Record<Name, Rule>, outline: Outline): Name[] {
  return (Object.keys(rules) as Name[]).filter((name) => rules[name](outline));
}

function outlineOf(item: Item, promotion: number): Outline {
  const title = item.title.slice(0, OPENING_CHARS);
  const parts = title.split(/[:|()[\]]| [–—-] /).filter((part) => part.trim());
  // "Ministers reach a deal | Harbor Courier" names its outlet without being about it.
  const unsigned =
    parts.length > 1 && spaced(parts.at(-1) ?? '') === spaced(item.sourceTitle) ? parts.slice(0, -1) : parts;
  return {
    title: spaced(unsigned.join(' ')),
    opening: spaced(item.text.slice(0, OPENING_CHARS)),
    outlet: spaced(item.sourceTitle),
    labels: parts.length > 1 ? parts.map(spaced) : [],
    sections: sectionsOf(item).map(spaced),
    promotion,
  };
}
