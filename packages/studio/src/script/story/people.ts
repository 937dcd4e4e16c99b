import { countWords } from '../wording.ts';
import { isCountry } from './countries.ts';
import { hasVerb, tag } from './grammar.ts';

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
const HONORIFIC = /^(Mrs?|Ms|Dr) \S+$/;
export const NOT_A_NAME =
  /^((The|A|An|But|And|In|On|At|For|As|When|While|If|After|Before|With|By|From|To|Now|Then|Last|That|This|Yet|So|Both|Since|Under|Meanwhile|However|Although|Like|\w+day) )+/;
export const TITLE =
  /\b(President|Minister|Secretary|Senator|Governor|Mayor|Judge|Justice|Chair(man|woman)?|Chancellor|Director|CEO|Professor|General|Leader|Coach|Chief|Rep|Sen|Dr|Sir)\b/;
const JOB =
  /(?:(?:(?:\p{Lu}[\p{L}’']+|(?:\p{Lu}\.)+) ){0,3}(?:\b(?:former|senior|chief|lead|head|executive|prime|foreign|defen[cs]e|vice) )*\b(?:spokes\w+|director|leader|minister|president|secretary|analyst|coach|editor|(?:co-)?founder|executive|professor|economist|researcher|author|lawyer|attorney|host|manager|activist|candidate|envoy|chief|chair\w*|senator|governor|scientist|actor|singer|writer|reporter|journalist) )$/u;
/** Part of a title is a wrong title: "deputy director" is not "director". It is kept only when it surely starts here. */
const TITLE_STARTS =
  /(^|[\n“"]|[.,:;”"] |\b(the|said|says|told|did|was|is|met|asked|by|with|to|from|for|and|but|that|when|after|as|on|\w+day) )$/i;
const NO_SURNAME =
  /^(Jr|Sr|Department|Assembly|Bank|House|Site|Office|Court|Council|Commission(er)?|Secretariat|Party|Day)$/;
const PLACE_WORD =
  /\b(North|South|East|West|Central|New|San|Los|Las|Saint|Fort|Mount|Lake|Port|United|Great|Air|Team|Bank|Street|City|Island)(ern)?\b/;
const SPELLED_OUT =
  /(?<![\p{L}-])((?:\p{Lu}[\p{L}-]+ (?:(?:of|on|for|and|the) ){0,2}){1,6}\p{Lu}[\p{L}-]+) \(([A-Z]{2,7})\)/gu;
const FAMILIAR_INITIALS = /^(AI|EU|UN|US|UK|UAE|FBI|CIA|WHO|NASA|NATO|IMF|NHS|FDA|NFL|NBA)$/;
const ACTS = 'said|says|told|added|wrote|writes|argued|explained|noted|thinks|believes|who|himself|herself';

/** The people whom an item names in full and later by surname. */
export function peopleIn(text: string): Person[] {
  const people = new Map<string, Person | null>();
  for (const { 0: run, index } of text.matchAll(NAME)) {
    const opened = run.replace(NOT_A_NAME, '');
    const name = opened.replace(/ \w+day$/, '');
    const surname = name.split(' ').at(-1) ?? '';
    if (
      countWords(name) < 2 ||
      TITLE.test(surname) ||
      NO_SURNAME.test(surname) ||
      isCountry(surname) ||
      HONORIFIC.test(name)
    )
      continue;
    const known = people.get(surname);
    if (known === undefined) people.set(surname, personAt(text, index + run.length - opened.length, name));
    // With two of one surname, a bare one could be either.
    else if (known && !isSamePerson(known, name)) people.set(surname, null);
  }
  return [...people.values().filter((person) => person !== null), ...initialsIn(text)];
}

function isSamePerson({ fullName, role }: Person, name: string): boolean {
  return `${fullName} ${role}`.toLowerCase().includes(name.split(' ').at(-2)?.toLowerCase() ?? '');
}

function personAt(text: string, start: number, name: string): Person | null {
  const surname = name.split(' ').at(-1) ?? '';
  const before = text.slice(Math.max(0, start - 80), start);
  const after = text.slice(start + name.length, start + name.length + 120);
  const job = JOB.exec(before)?.[0].replace(NOT_A_NAME, '') ?? '';
  const hasTitle = job !== '' || TITLE.test(name);
  const isUsedAgain = text.includes(surname, start + name.length);
  const isPerson =
    hasTitle ||
    /^(, (\d\d,|who )| (said|says|told) )/.test(after) ||
    (isUsedAgain && (speaks(surname, text) || isUsedLikeSurname(name, start, text)));
  if (!isPerson || (!hasTitle && /\bthe $/i.test(before))) return null;

  const isWholeTitle = TITLE_STARTS.test(before.slice(0, before.length - job.length));
  const fullName = isWholeTitle ? job + name : (/\S+ (\p{Ll}+ |\p{Lu}\. )*\S+$/u.exec(name)?.[0] ?? name);
  if (!isWholeTitle && TITLE.test(fullName)) return null;
  const role = /^, ((?:an?|the|\p{Ll}+ (?:of|at|for)) [^,.“”"()]+\w\w)[,.](?!\w)/u.exec(after)?.[1];
  const isRole = role !== undefined && !job && countWords(role) <= 10 && !hasVerb(role);
  return { surname, fullName, role: isRole ? role : null, start: start - job.length };
}

function speaks(surname: string, text: string): boolean {
  return new RegExp(
    `(?<![A-Z]\\S* |the )${surname},? (${ACTS})\\b|\\b(said|says|Mrs?\\.?|Ms\\.?|Dr\\.?) ${surname}\\b`,
  ).test(text);
}

/** Named in full before it is used alone, never as a place or an adjective, and then as someone who does or has things. */
function isUsedLikeSurname(name: string, start: number, text: string): boolean {
  const surname = name.split(' ').at(-1) ?? '';
  const later = text.slice(start + name.length);
  if (countWords(name) > 3 || /['’]s /.test(name) || text.indexOf(surname) < start) return false;
  if (!new RegExp(`(?<![A-Z]\\w* )${surname}(['’]s|,| (is|was|ha[sd]|will|\\w+ed)\\b)`).test(later)) return false;
  const isPlace =
    PLACE_WORD.test(name) || new RegExp(`\\b(in|at|the|an?|across|near) ${surname}\\b(?!['’])`, 'i').test(text);
  const isAllNames = tag(`with ${name}`)
    .slice(1)
    .every(({ pos }) => pos === 'PROPN');
  return !isPlace && isAllNames && !text.includes(` ${surname.toLowerCase()} `);
}

/** Bodies that go by their initials after "Harbour Safety Board (HSB)". */
function initialsIn(text: string): Person[] {
  return [...text.matchAll(SPELLED_OUT)].flatMap(({ 1: words = '', 2: initials = '', index }) => {
    const name = words.replace(NOT_A_NAME, '');
    const isSpelledOut = name[0] === initials[0] && !FAMILIAR_INITIALS.test(initials);
    return isSpelledOut ? { surname: initials, fullName: name, role: null, start: index } : [];
  });
}

/** What each name in a text may be shortened to, whether or not it is surely a person's. */
export function lastNamesIn(text: string): Set<string> {
  const names = [...text.matchAll(NAME)].map(([run]) => run.replace(NOT_A_NAME, '').split(' '));
  const lastWords = names.flatMap((words) => (words.length > 1 ? words.slice(-1) : []));
  const firstParts = text.match(/\p{Lu}\p{Ll}+(?=-(?:\p{Ll}{1,2}-)?\p{Lu})/gu) ?? [];
  return new Set([...lastWords, ...firstParts].filter((word) => !isCountry(word)));
}
