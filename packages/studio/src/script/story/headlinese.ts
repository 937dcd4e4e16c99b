import { isCountry } from './countries.ts';
import { tag } from './grammar.ts';
import { maskQuotes } from './quotes.ts';

/** Verbs whose present tense, in a headline, means that it has just happened. */
const REGULAR =
  'accuse acquire agree announce approve arrest block cancel charge close condemn convict delay die dismiss elect expand fine impose jail kill launch open order pass pause postpone raise reach recall reject release remove reopen resign restore resume retire return revoke sentence sign sue suspend unveil vote';
const IRREGULAR = {
  bans: 'banned',
  buys: 'bought',
  cuts: 'cut',
  drops: 'dropped',
  loses: 'lost',
  quits: 'quit',
  scraps: 'scrapped',
  sells: 'sold',
  wins: 'won',
};
const PARTICIPLES = new Map([
  ...REGULAR.split(' ').map((verb) => [`${verb}s`, verb.replace(/e?$/, 'ed')] as const),
  ...Object.entries(IRREGULAR),
]);
const EVENT = new RegExp(`^(.+?) (${[...PARTICIPLES.keys()].join('|')}) (.+)$`, 'i');
const PASSIVE =
  /^(.+?) ((?:arrested|charged|jailed|sentenced|convicted|acquitted|killed|injured|rescued|evacuated|eliminated|suspended|sacked|sworn in) (?:in|at|by|over|for|from|with|to|after|as) .+)$/;
const PLAN = /^(.+?) (?:set )?to (\p{L}+) (.+)$/u;
const COUNT = /^(\d+|two|three|four|five|six|seven|eight|nine|ten|dozens|hundreds|thousands)$/i;
const PLURAL = / and |(ans|ats|ers|ors|ists|ies)$/;
/** It would be left in the headline's tense. */
const SECOND_CLAUSE =
  /\b(as|after|and|but|while|when) (?:\S+ ){0,3}\p{Ll}+[^s\W]s\b(?!\.?$| of)|, (\S+ )*(says?|finds?)\b/u;
const LOST_ARTICLE = /\b(over|after|amid|for|in) (?=(?:death|killing|murder|collapse|loss|sale|closure|arrest) of )/g;
const LOST_VICTIM_ARTICLE =
  /\b((?:death|killing|murder) of) (?=[^\Waeiou\dA-Z][a-z -]*(?:student|man|boy|girl|er|ist)\.$)(?!the |his |her )/;

export const isTitleCase = (title: string) => !/\s(?!with|from|over|into|amid)\p{Ll}{4}/u.test(title);

/** A headline with the verb that speech would give it, or null when no rule is sure. */
export function asSpeech(headline: string, article: string): string | null {
  const text = headline.replace(LOST_ARTICLE, '$1 the ').replace(LOST_VICTIM_ARTICLE, '$1 a ');
  if (SECOND_CLAUSE.test(maskQuotes(text))) return null;
  const spoken = (subject: string, words: string) => {
    const name = subject.split(',')[0] ?? '';
    // A common noun would have lost its article, and Title Case hides which nouns are common.
    const isName = isTitleCase(text)
      ? isCountry(name) || article.includes(name)
      : !article.includes(` ${name.toLowerCase()} `);
    const isSayable = isSubject(subject) && isName;
    return isSayable || COUNT.test(subject) ? `${subject.replace(/^(?=(U\.?[SKN]\.?|EU)$)/, 'The ')} ${words}` : null;
  };

  const [, doer = '', written = '', rest = ''] = EVENT.exec(text) ?? [];
  const verb = written.toLowerCase();
  if (isSubject(doer) && isWholeObject(verb, isTitleCase(text) ? rest.toLowerCase() : rest))
    return spoken(doer, `has ${PARTICIPLES.get(verb)} ${rest}`);
  const [, victim, fate] = PASSIVE.exec(text) ?? [];
  if (victim) return spoken(victim, `${PLURAL.test(victim) || COUNT.test(victim) ? 'have' : 'has'} been ${fate}`);
  const [, planner, action = '', object] = PLAN.exec(text) ?? [];
  const plan = `${action.toLowerCase()} ${object}`;
  const isPlan = planner && !COUNT.test(planner) && tag(`They want to ${plan}`)[3]?.pos === 'VERB';
  return isPlan ? spoken(planner, `${PLURAL.test(planner) ? 'are' : 'is'} to ${plan}`) : null;
}

/** "Has charged man" would show up the missing article, and "Acme cuts to hit…" has no verb in "cuts". */
function isWholeObject(verb: string, rest: string): boolean {
  if (/^(at|to) /.test(rest)) return /^(dies|votes|agrees)$/.test(verb);
  const hasOwnVerb = tag(`It ${rest}`)
    .slice(1, 3)
    .some(({ pos }) => pos === 'AUX');
  return (
    !hasOwnVerb &&
    (/^(an?|the|its|his|her|\d\S*) |^(\p{Lu}\S* )+(of|in|over|for|to|from|after|as|with|on) /u.test(rest) ||
      COUNT.test(rest.split(' ')[0] ?? ''))
  );
}

/** The verb of a headline such as "Peru's Congress votes to…", which the tagger takes for a noun. */
export function eventVerbOf(headline: string): string | undefined {
  const [, doer = '', verb, rest = ''] = EVENT.exec(headline) ?? [];
  return isSubject(doer) && !/^(of|in|on|for|and|that|from|by|are)\b/.test(rest) ? verb : undefined;
}

/** A name, perhaps with a role between commas. */
function isSubject(words: string): boolean {
  const name = words.replace(/, [^,]+,$/, '');
  const isLabel = /^(How|Why|What|Where|When|Who|Time|Back|Welcome|From|Judge|Man|Woman|Police|Court)$/.test(name);
  return /^(\p{Lu}\S* ((van|der|de|of|and) )?){1,5}$/u.test(`${name} `) && !isLabel;
}
