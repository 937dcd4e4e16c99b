import { speakerOf } from './attribution.ts';
import { NOT_A_NAME, type Person, TITLE } from './people.ts';
import { maskQuotes } from './quotes.ts';
import type { Report } from './report.ts';

const HONORIFIC = /^(Mrs?|Ms|Dr)\.? $/;

/**
 * Gives the full name of anyone whom the listener would otherwise meet as a bare surname.
 * Null when that cannot be done, as inside a quotation.
 */
export function introduce(sentence: string, people: Person[], heard: string): { text: string; added: Person[] } | null {
  let text = sentence;
  const added: Person[] = [];
  for (const person of people) {
    const name = person.fullName.split(' ').slice(-2).join(' ');
    if (!text.includes(person.surname) || heard.includes(name)) continue;
    const lacksRole = text.startsWith(`${name} sa`) && (person.role !== null || person.fullName !== name);
    if (text.includes(name) && !lacksRole) continue;
    const mention = lacksRole ? { start: 0, end: name.length } : bareMention(text, person);
    if (!mention) continue;
    const [before, after] = [text.slice(0, mention.start), text.slice(mention.end)];
    if (maskQuotes(text)[mention.start] === '_') return null;
    const article = isInitials(person) && !/(\bthe|['’]s) $/i.test(before) ? 'the ' : '';
    const role = person.role && !before && /^ (?!and )\p{Ll}/u.test(after) ? `, ${person.role},` : '';
    text = before + article + person.fullName + role + after;
    added.push(person);
  }
  return { text, added };
}

const isInitials = ({ surname }: Person) => surname === surname.toUpperCase();

/** Where the surname first stands, unless it is part of a longer name there. */
function bareMention(text: string, person: Person): { start: number; end: number } | null {
  const word = '\\p{Lu}[\\p{L}.]*|de|der|van|von|bin|al|the';
  const match = new RegExp(`(?<![\\p{L}-])((?:${word}) )?${person.surname}(?![\\p{L}-])`, 'u').exec(text);
  if (!match) return null;
  const { 0: whole, 1: prefix = '', index } = match;
  const end = index + whole.length;
  if (/^ (?!\w+day)\p{Lu}/u.test(text.slice(end))) return null;
  if (HONORIFIC.test(prefix)) return { start: index, end };
  const standsAlone = !prefix || isInitials(person) || (NOT_A_NAME.test(prefix) && prefix !== 'The ');
  return standsAlone ? { start: index + prefix.length, end } : null;
}

const ACTOR =
  /(?<!\p{Lu}\S* |\b[Tt]he )\b\p{Lu}\p{Ll}+(?= (?:was quoted|said|says|told|added|wrote|argue[sd]|and (?:his|her|its))\b)/gu;

/** Whether someone whom `introduce` could not place still speaks under a bare surname. */
export function hasStranger(sentence: string, lastNames: Set<string>, heard: string): boolean {
  return (sentence.match(ACTOR) ?? []).some(
    (name) => lastNames.has(name) && !heard.includes(name) && sentence.split(name).length === 2,
  );
}

/** Whether a person speaks under a full name that means nothing to the listener: no title, no role, no headline. */
export function isUnplaced(sentence: string, { item, people }: Report, heard: string): boolean {
  const speaker = speakerOf(sentence) ?? '';
  const person = people.find(({ fullName }) => fullName === speaker);
  if (!person || !/^\p{Lu}\p{Ll}+ \p{Lu}\S+$/u.test(speaker) || sentence.startsWith(`${speaker},`)) return false;
  return !TITLE.test(speaker) && !`${item.title} ${heard}`.includes(person.surname);
}
