import type { Item } from '../../types.ts';
import type { Fact } from '../types.ts';
import { COUNTRY } from './countries.ts';

const FIELDS: { name: string; label: RegExp; words: RegExp }[] = [
  {
    name: 'technology',
    label: /\btech/i,
    words:
      /\b(AI|software|apps?|chips?|smartphones?|iPhones?|Android|chatbots?|computers?|laptops?|hackers?|passwords?|developers?|internet|robots?|Windows|Linux)\b/g,
  },
  {
    name: 'science',
    label: /\bscience/i,
    words:
      /\b(scientists?|researchers|physic(s|ists?)|astronom\w+|species|experiments?|telescopes?|fossils?|NASA|genes?|molecul\w+)\b/gi,
  },
  {
    name: 'business',
    label: /\b(business|markets?|econom\w+)/i,
    words:
      /\b(shares|stocks?|investors?|profits?|revenues?|earnings|merger|acquisition|inflation|economy|shareholders?|takeover)\b/gi,
  },
  {
    name: 'sports',
    label: /\bsports?\b/i,
    words:
      /\b(olympics?|championships?|tournament|medals?|league|playoffs?|athletes?|coach|quarterback|football|tennis|cricket|rugby|skating)\b/gi,
  },
  {
    name: 'food',
    label: /\b(food|recipes?)/i,
    words: /\b(recipes?|restaurants?|chefs?|baking|cooking|dish(es)?|ingredients|flavou?rs?)\b/gi,
  },
  {
    name: 'money matters',
    label: /\bpersonal.finance/i,
    words: /\b(mortgages?|savings|pensions?|retirement|credit cards?|loans?|tax(es)?|borrowers?)\b/gi,
  },
];
/** A feed's own label is about the feed, so the story's words have to bear it out. */
const LEAST_MENTIONS = { labelled: 2, unlabelled: 5 };

/** These are also people or states, or too close to home for "Now to". */
const UNCLEAR = /^(Georgia|Jordan|Chad|Jersey|Guinea|United .*)$/;
const ELSEWHERE = /\b(U\.?S\.?|U\.?K\.?|EU|UN|UAE|Americans?|Brit\w+|Europe\w*|Trump|Washington|New Mexico)\b/;

export function subjectOf(item: Item, facts: Fact[]): string | undefined {
  if (item.kind !== 'feed') return undefined;
  const top = [item.title, ...facts.slice(0, 4).map(({ text }) => text)];
  return fieldOf(item, top.join(' ')) ?? countryOf(item.title, top.slice(0, 2).join(' '));
}

function fieldOf({ topic, categories = [] }: Item, text: string): string | undefined {
  const labels = [topic, ...categories.slice(0, 2)].join(' ');
  return FIELDS.find(
    ({ label, words }) =>
      (text.match(words)?.length ?? 0) >= LEAST_MENTIONS[label.test(labels) ? 'labelled' : 'unlabelled'],
  )?.name;
}

function countryOf(title: string, opening: string): string | undefined {
  const [country, ...others] = new Set(opening.match(COUNTRY));
  if (!country || others.length > 0 || !title.includes(country) || UNCLEAR.test(country) || ELSEWHERE.test(opening))
    return undefined;
  return /^(Netherlands|Philippines|Bahamas|Maldives|Gambia)$/.test(country) ? `the ${country}` : country;
}
