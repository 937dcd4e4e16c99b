import { shareKnown, termsOf } from '../../rundown/words.ts';
import { isOutlet } from '../check/credit.ts';
import type { Cue, Fact, Surprise } from '../types.ts';
import { speakerOf } from './attribution.ts';
import { isCountry } from './countries.ts';
import type { Person } from './people.ts';
import { maskQuotes } from './quotes.ts';

const MONEY = /[$£€]\d|\d (million |billion )?(dollars|pounds|euros)/;
const HARM = /\b(injur\w+|wounded|hurt|killed|died|dead|casualties|deaths?)\b/;
const REACTION =
  /\b((prompted|drew|drawn|sparked|responded with) (\w+ ){0,3}(condemnation|criticism|outrage|backlash|praise|anger)|tributes (have )?poured)\b/i;
const SHARE = /\d(%| ?per ?cent)/;
const LATER =
  /\b(next (week|month|year|spring|summer|autumn|fall|winter|\w+day)|(continue|resume|meet|vote|decide|appear|begin|start)\w* (\w+ ){0,2}on \w+day|will now|later this|in the coming|(on|in|by|from) (January|February|March|April|May|June|July|August|September|October|November|December))\b/;
/** Speakers whom a listener can ask after before they have been named. */
const ROLE =
  /\b(judge|family|(?<=^(?:The )?)(?:mayor|governor|prime minister|chief executive|coach)|(?<=^The )(?:company|government|council|union|ministry))\b(?!['’]s)(?=$|(?: \S+){1,2}$)/i;
const GROUP =
  /^(?:\S+ )?(police|prosecutors|researchers|scientists|experts|analysts|economists|doctors|organi[sz]ers|regulators|authorities)$/i;

/** Each rule is narrow: a question that the next line does not answer is worse than none. */
const RULES: [Cue, (fact: string, heard: string) => boolean][] = [
  [
    'why',
    (fact, heard) =>
      explains(fact, heard) ||
      /^((That|This|It)(['’]s| is| was) (\w+ )?because|The (main )?reason (is|was)|The (aim|goal|idea) is to|The (move|decision|change|delay|closure) (is|was) (\w+ )?(meant|intended|aimed|prompted|caused|due))\b/.test(
        fact,
      ),
  ],
  [
    'critics',
    (fact) =>
      /^(But |However, )?(some |many )?(critics|opponents|activists|campaigners|rights groups|sceptics|skeptics) (have )?(say|said|argued?|warn(ed)?|fear)\b/i.test(
        fact,
      ),
  ],
  ['meaning', (fact) => /^(That|This|The (move|decision|ruling|change|deal|law)) (would |will )?means? /.test(fact)],
  [
    'findings',
    (fact, heard) =>
      /^(They|The (study|survey|trial|team|researchers)) (found|showed) /.test(fact) &&
      /\b(study|survey|trial|researchers)\b/i.test(heard) &&
      !/\b(found|finds?|show\w*)\b/.test(heard),
  ],
  ['reaction', (fact, heard) => REACTION.test(fact) && !REACTION.test(heard)],
  ['how', (fact) => /^(It|The \w+) works by /.test(fact)],
  ['vote', (fact, heard) => /\b(\d+ votes to \d+|voted \d+(-|–| to )\d+)\b/.test(fact) && !/\bvotes to\b/.test(heard)],
  [
    'harm',
    (fact, heard) =>
      /\b(no one|nobody|no injuries|people|\d+)\b.{0,25}\b(were|was) (injured|hurt|wounded)\b/i.test(fact) &&
      !HARM.test(heard),
  ],
  [
    'response',
    (fact, heard) =>
      /^(?!.* (before|after|when|then|and) )([^, ]+ ){1,8}((did not|didn['’]t) (immediately )?(respond|reply)|declined to comment|(has |have )?(denie[ds]|rejected|dismissed|condemned|welcomed) (the|any|all|it|that|he|she)|responded)\b/.test(
        fact,
      ) && !/\b(denie[ds]|respon\w+)\b/.test(heard),
  ],
  [
    'next',
    (fact) =>
      (/^[^,]{3,40} (now (goes|heads|moves) to|must now|still needs?) /.test(fact) ||
        (/^[^,]{3,70} (will|(is|are) (now )?(expected|due|scheduled|set) to) /.test(fact) && LATER.test(fact))) &&
      !/\b(was|were|had|said)\b/.test(fact),
  ],
  ['spent', (fact, heard) => /^(It|The \w+) cost (\w+ ){0,3}[$£€]\d/.test(fact) && !MONEY.test(heard)],
  ['cost', (fact, heard) => /\b(costs?|priced at|starts? at) (\w+ ){0,3}[$£€]\d/.test(fact) && !MONEY.test(heard)],
  [
    'money',
    (fact, heard) => /\b(worth|valued at|pay|budget of|lost|fined) (\w+ ){0,3}[$£€]\d/.test(fact) && !MONEY.test(heard),
  ],
  [
    'figures',
    (fact, heard) =>
      SHARE.test(fact) &&
      /\b(rose|fell|grew|up|down|dropped|increased?|compared|poll|survey)\b/.test(fact) &&
      (fact.match(/\b(?!(19|20)\d\d\b)\d[\d.,]*/g)?.length ?? 0) >= 2 &&
      !SHARE.test(heard),
  ],
  ['cause', (fact) => /^The \w+ ((comes?|came) (\w+ ){0,2}(after|amid)|follow(s|ed))\b/.test(fact)],
  [
    'background',
    (fact, heard) =>
      /^(Last (year|month)|Earlier this year|(Back in|In) (\w+ )?(19|20)\d\d),? /.test(fact) &&
      !/\b(will|also|I|my)\b/.test(fact) &&
      !/\bIn (\w+ )?\d{4}/.test(heard),
  ],
];

/** The question that a fact answers, coming after the `earlier` ones. */
export function cuesOf(text: string, earlier: Fact[], people: Person[]): Pick<Fact, 'answers' | 'speaker'> {
  if (earlier.length === 0) return {};
  const own = maskQuotes(text);
  const heard = earlier.map((fact) => fact.text).join(' ');
  const described = /^((?:\p{Lu}[\p{L}-]+ ){0,2}\p{Lu}[\p{L}-]+) (?:is|was) an? /u.exec(own)?.[1];
  if (described && !/^(He|She|It|Th(e|is|at|ere))\b/.test(described) && heard.includes(described))
    return { answers: 'who', speaker: described };
  const denier = /^The (\p{Ll}+[^s]) (denie[ds]|has denied) /u.exec(own)?.[1];
  if (denier && denier !== 'police') return { answers: 'words', speaker: `the ${denier}` };
  const answers = RULES.find(([, fits]) => fits(own, heard))?.[0];
  if (answers) return earlier.some((fact) => fact.answers === answers) ? {} : { answers };

  return speakerCue(text, earlier, people);
}

/** Asks after whoever speaks for the first time, if the listener has met them or would expect them. */
function speakerCue(text: string, earlier: Fact[], people: Person[]): Pick<Fact, 'answers' | 'speaker'> {
  const own = maskQuotes(text);
  const heard = earlier.map((fact) => fact.text).join(' ');
  if (/ said (last|earlier|in (\p{Lu}\p{Ll}+ )?\d)/u.test(own)) return {};
  const speaker = speakerOf(text) ?? '';
  const introduction = own.slice(0, Math.max(0, own.search(/ (said|says?|told|tells|warned|argued)\b/)));
  if (
    !speaker ||
    !introduction ||
    isOutlet(speaker) ||
    isCountry(speaker) ||
    /\b(also|former|deputy|vice|assistant|acting)\b/i.test(introduction)
  )
    return {};
  const surname = people.find((person) => speaker.endsWith(person.surname))?.surname;
  const last = speaker.split(' ').at(-1) ?? '';
  const hasSpoken = [last, 'He', 'She'].some((name) =>
    [' said', ' says', ' told'].some((verb) => heard.includes(name + verb)),
  );
  if (hasSpoken || earlier.some((fact) => speakerOf(fact.text)?.endsWith(last))) return {};

  const isKnown = surname !== undefined && /\p{Ll}/u.test(surname) && heard.includes(surname);
  if (isKnown) return { answers: 'words', speaker: surname };
  const [role, group] = [ROLE, GROUP].map((pattern) => pattern.exec(speaker)?.[1]?.toLowerCase());
  if (role) return { answers: 'words', speaker: `the ${role}` };
  if (group) return { answers: 'theirWords', speaker: `the ${group}` };
  const expertise = /\b(research|scientist|analyst|economist|professor|lecturer|expert)/i.exec(introduction)?.[1];
  if (expertise) return { answers: 'theirWords', speaker: /^res/i.test(expertise) ? 'the researchers' : 'the experts' };
  const isNamed =
    /^(\p{Lu}\S+ ?){1,2}$/u.test(speaker) &&
    !/^(He|She|It|They|The|An?|One)\b|s$/.test(speaker) &&
    heard.includes(speaker);
  return isNamed ? { answers: 'words', speaker } : {};
}

/** "The otters help the kelp because…" answers "Why?" only when the listener has just heard the rest. */
function explains(fact: string, heard: string): boolean {
  const [claim = '', reason] = fact.split(/ because /);
  return (
    reason !== undefined &&
    !/\b(not|no|but)\b|n['’]t|,/.test(claim) &&
    shareKnown(termsOf(claim), termsOf(heard)) >= 0.65
  );
}

export function surpriseOf(fact: string): Surprise | undefined {
  if (/\bfirst (\w+ ){1,3}in (more than |nearly )?(\d\d+ years|a century|(\w+ )?decades)/.test(fact)) return 'wait';
  return /[$£€][\d.]+ ?(bn|billion|trillion)/.test(fact) ? 'sum' : undefined;
}
