import { ATTRIBUTES } from './attribution.ts';
import { decapitalise, hasVerb } from './grammar.ts';
import { maskQuotes, replaceUnquoted } from './quotes.ts';

const RELATIVE_DAY =
  /\b(?<!USA )(?:(?:earlier|later) )?(?:(?:yesterday|today|tomorrow)(?: (?:morning|afternoon|evening|night))?|tonight|last night|this (?:morning|afternoon|evening))\b(['’]s)?/gi;
/** Something happened, or was happening as the item was written. */
const PAST =
  /\b((is|are) (launch|announc|releas|introduc|unveil|roll)ing|\w{3,}ed|said|was|were|told|took|made|met|won|lost|began|fell|rose|gave|held|left|came|went)\b/;
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const DAY = `(?:${WEEKDAYS.join('|')})`;
const DAY_BEFORE_OBJECT = new RegExp(
  `^([^,“]+?) (\\p{Ll}+ed|held|won|took|made|began) on (${DAY}) ((?:an?|the|its|their) (?!\\w+ of \\w+,).+)$`,
  'u',
);
const DAY_BEFORE_VERB = new RegExp(
  `( (?!Easter|Black|Cyber|Super|Good|Ash|Bloody)\\p{Lu}\\p{Ll}+) (${DAY}(?= \\p{Ll}+ed ))`,
  'gu',
);
/** An item does not say its writer's time zone. In these UTC hours, California and Sydney agree on the date. */
const SURE_HOURS = { from: 8, to: 13 };

/** Names the day that "yesterday" meant, so that it is right whenever it is heard. Null when that cannot be done. */
export function withNamedDays(sentence: string, publishedAt: Date | null): string | null {
  const [match, ...more] = sentence.matchAll(RELATIVE_DAY);
  if (!match) return sentence;
  const { 0: phrase, 1: possessive, index } = match;
  if (more.length > 0 || maskQuotes(sentence)[index] === '_') return null;
  const before = sentence.slice(0, index);
  const after = sentence.slice(index + phrase.length);
  const isFuture = /tomorrow|tonight|later/i.test(phrase) || /\bwill\b/.test(before);
  const isPast = !isFuture && PAST.test(index === 0 ? after.split(' ', 8).join(' ') : before);
  const isNowadays = /^today/i.test(phrase) && (possessive !== undefined || !(isPast || isFuture));
  if (isNowadays || /\b(than|of|as|until|since|from|by|to|for|still|even|exists?|used) $/i.test(before)) return null;

  const day = weekdayOf(phrase, publishedAt);
  if (day) return before + (possessive ? `${day}’s` : `${index === 0 ? 'On' : 'on'} ${day}`) + after;
  // What happened is as true without its day.
  if (!isPast || possessive) return null;
  return index === 0 ? after.replace(/^,? /, '') : before.trimEnd() + after;
}

/** Wire style puts the day where nobody says it: "held on Tuesday a second round", "The agency Thursday revoked". */
export function withDayInPlace(sentence: string, context: string): string {
  const [, subject, verb, day, object] = DAY_BEFORE_OBJECT.exec(sentence) ?? [];
  if (subject && !ATTRIBUTES.test(`${subject} ${verb}`) && !hasVerb(subject))
    return `On ${day}, ${decapitalise(subject, context)} ${verb} ${object}`;
  return replaceUnquoted(sentence, DAY_BEFORE_VERB, (found) => found.replace(/ (?=\w+$)/, ' on '));
}

function weekdayOf(phrase: string, publishedAt: Date | null): string | null {
  const hour = publishedAt?.getUTCHours() ?? -1;
  if (!publishedAt || hour < SURE_HOURS.from || hour >= SURE_HOURS.to) return null;
  const shift = /yesterday|last/i.test(phrase) ? 6 : /tomorrow/i.test(phrase) ? 1 : 0;
  return WEEKDAYS[(publishedAt.getUTCDay() + shift) % 7] ?? null;
}
