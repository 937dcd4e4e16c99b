import { countWords } from '../wording.ts';
import { isCountry } from './countries.ts';
import { hasVerb } from './grammar.ts';
import { maskQuotes } from './quotes.ts';

export interface Person {
  surname: string;
  /** With the title that the item first gave: "Mayor Ana Ruiz". */
  fullName: string;
  /** What followed the name between commas: "a harbour pilot". */
  role: string | null;
  /** Where the item introduces them. */
  start: number;
}

const WORD = "\\p{Lu}(?:[\\p{L}-]|['’](?!s\\b))*\\p{Ll}";
const NAME = new RegExp(
  `(?:\\b[A-Z]{2,} )*(?:${WORD}(?:['’]s)? (?:(?:\\p{Lu}\\.|de|da|van|von|der|bin|al) )*){1,6}(?:al-)?${WORD}`,
  'gu',
);
const NOT_A_NAME =
  /^((The|A|An|But|And|In|On|At|For|As|When|While|If|After|Before|With|By|From|To|Now|Then|Last|That|This|Yet|So|Both|Since|Under|Meanwhile|However|Although|Like|\w+day) )+/;
const TITLE =
  /\b(President|Minister|Secretary|Senator|Governor|Mayor|Judge|Justice|Chair(man|woman)?|Chancellor|Director|CEO|Professor|General|Leader|Coach|Chief|Rep|Sen|Dr|Sir)\b/;
const JOB =
  /(?:(?:[\p{Lu}][\p{L}’'.]+ ){0,3}(?:\b(?:former|senior|chief|lead|head|executive|prime|foreign|defen[cs]e|vice) )*\b(?:spokes\w+|director|leader|minister|president|secretary|analyst|coach|editor|(?:co-)?founder|executive|professor|economist|researcher|author|lawyer|attorney|host|manager|activist|candidate|envoy|chief|chair\w*|senator|governor|scientist|actor|singer|writer|reporter|journalist) )$/u;
const PLACE_WORD =
  /\b(North|South|East|West|Central|New|San|Los|Las|Saint|Fort|Mount|Lake|Port|United|Great|Air|Team|Bank|Street|City|Island)(ern)?\b/;
const SPELLED_OUT =
  /(?<![\p{L}-])((?:\p{Lu}[\p{L}-]+ (?:(?:of|on|for|and|the) ){0,2}){1,6}\p{Lu}[\p{L}-]+) \(([A-Z]{2,7})\)/gu;
const FAMILIAR_INITIALS = /^(AI|EU|UN|US|UK|UAE|FBI|CIA|WHO|NASA|NATO|IMF|NHS|FDA|NFL|NBA)$/;
const ACTS = 'said|says|told|added|wrote|writes|argued|explained|noted|thinks|believes|who|himself|herself';

/** The people whom an item names in full and later by surname. */
export function peopleIn(text: string): Person[] {
  const people = new Map<string, Person>();
  const seen = new Set<string>();
  for (const { 0: run, index } of text.matchAll(NAME)) {
    const name = run.replace(NOT_A_NAME, '');
    const surname = name.split(' ').at(-1) ?? '';
    if (countWords(name) < 2 || seen.has(surname) || TITLE.test(surname) || /day$/.test(surname)) continue;
    seen.add(surname);
    const start = index + run.length - name.length;
    const before = text.slice(Math.max(0, start - 80), start);
    const after = text.slice(index + run.length, index + run.length + 120);
    const job = JOB.exec(before)?.[0].replace(NOT_A_NAME, '') ?? '';
    const acts = new RegExp(
      `(?<!\\p{Lu}\\S* |the )${surname},? (${ACTS})\\b|\\b(said|says|Mrs?\\.?|Ms\\.?|Dr\\.?) ${surname}\\b`,
      'u',
    );
    const isPerson =
      job !== '' ||
      TITLE.test(name) ||
      /^, (\d\d,|who )/.test(after) ||
      acts.test(text) ||
      isUsedLikeSurname(name, start, text);
    if (!isPerson || (!job && !TITLE.test(name) && /\bthe $/i.test(before))) continue;
    const role = /^, ((?:an?|the|\p{Ll}+ (?:of|at|for)) [^,.“”"()]+)[,.](?!\w)/u.exec(after)?.[1];
    const isRole = role !== undefined && !job && countWords(role) <= 10 && !hasVerb(role);
    people.set(surname, { surname, fullName: job + name, role: isRole ? role : null, start: start - job.length });
  }
  return [...people.values(), ...initialsIn(text)];
}

/** Named in full before it is ever used alone, and never as a place or a thing. */
function isUsedLikeSurname(name: string, start: number, text: string): boolean {
  const surname = name.split(' ').at(-1) ?? '';
  const isPlace =
    PLACE_WORD.test(name) || new RegExp(`\\b(in|at|the|across|near) ${surname}\\b(?!['’])`, 'i').test(text);
  const isNamedFirst = text.indexOf(surname) >= start && !text.includes(` ${surname.toLowerCase()}`);
  return countWords(name) <= 3 && isNamedFirst && !isPlace && !/['’]s /.test(name) && !isCountry(surname);
}

/** Bodies that go by their initials after "Harbour Safety Board (HSB)". */
function initialsIn(text: string): Person[] {
  return [...text.matchAll(SPELLED_OUT)].flatMap(({ 1: words = '', 2: initials = '', index }) => {
    const name = words.replace(NOT_A_NAME, '');
    const isSpelledOut = name[0] === initials[0] && !FAMILIAR_INITIALS.test(initials);
    return isSpelledOut ? { surname: initials, fullName: name, role: null, start: index } : [];
  });
}

/**
 * Gives the full name of anyone whom the listener would otherwise meet as a bare surname.
 * Null when that cannot be done, as inside a quotation.
 */
export function introduce(sentence: string, people: Person[], heard: string): { text: string; added: Person[] } | null {
  let text = sentence;
  const added: Person[] = [];
  for (const person of people) {
    if (!text.includes(person.surname) || heard.includes(person.fullName.split(' ').slice(-2).join(' '))) continue;
    const mention = new RegExp(
      `(?<![\\p{L}-])((?:Mrs?|Ms|Dr)\\.? |\\p{Lu}[\\p{L}.]* |(?:de|van|von|bin|al|the|The) )?${person.surname}(?![\\p{L}-])`,
      'u',
    ).exec(text);
    const prefix = mention?.[1] ?? '';
    const isHonorific = /^(Mrs?|Ms|Dr)\.? $/.test(prefix);
    const isInitials = person.surname === person.surname.toUpperCase();
    if (!mention || (prefix && !isHonorific && !isInitials && (!NOT_A_NAME.test(prefix) || prefix === 'The ')))
      continue;
    if (text.includes(person.fullName)) continue;
    const start = mention.index + (isHonorific ? 0 : prefix.length);
    const rest = text.slice(mention.index + mention[0].length);
    if (/^ \p{Lu}/u.test(rest)) continue;
    if (maskQuotes(text)[start] === '_') return null;
    const role =
      person.role && start === 0 && /^ \p{Ll}/u.test(rest) && !/^ and /.test(rest) ? `, ${person.role},` : '';
    const article =
      isInitials && !/\bthe $/i.test(text.slice(0, start)) && !/['’]s $/.test(text.slice(0, start)) ? 'the ' : '';
    text = text.slice(0, start) + article + person.fullName + role + rest;
    added.push(person);
  }
  return { text, added };
}
