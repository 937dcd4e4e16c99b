import type { Cue, Fact, Surprise } from '../types.ts';
import { speakerOf } from './attribution.ts';
import type { Person } from './people.ts';
import { maskQuotes } from './quotes.ts';

const MONEY = /[$£€]\d|\d (million |billion )?(dollars|pounds|euros)/;
const HARM = /\b(injur\w+|wounded|hurt|killed|died|dead|casualties|deaths?)\b/;
const SHARE = /\d(%| ?per ?cent)/;
const LATER =
  /\b(next (week|month|year|spring|summer|autumn|fall|winter|\w+day)|later this|in the coming|(on|in|by|from) (January|February|March|April|May|June|July|August|September|October|November|December))\b/;

/** Each rule is narrow: a question that the next line does not answer is worse than none. */
const RULES: [Cue, (fact: string, heard: string) => boolean][] = [
  [
    'why',
    (fact) =>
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
  [
    'experts',
    (fact, heard) =>
      /^(But )?(\w+ )?(experts|analysts|economists) (have )?(say|said|warn(ed)?|expect|believe)\b/i.test(fact) &&
      !/experts|analysts|economists/.test(heard),
  ],
  [
    'harm',
    (fact, heard) =>
      /\b(no one|nobody|no injuries|people|\d+)\b.{0,25}\b(were|was) (injured|hurt|wounded)\b/i.test(fact) &&
      !HARM.test(heard),
  ],
  [
    'response',
    (fact, heard) =>
      /^(?!.* (before|after|when|then|and) )([^, ]+ ){1,8}((did not|didn['’]t) (immediately )?(respond|reply)|declined to comment|(has |have )?(denie[ds]|rejected|dismissed|condemned|welcomed) (the|any|all)|responded)\b/.test(
        fact,
      ) && !/\b(denie[ds]|respon\w+)\b/.test(heard),
  ],
  [
    'next',
    (fact) =>
      /^[^,]{3,70} (will|(is|are) (now )?(expected|due|scheduled|set) to) /.test(fact) &&
      LATER.test(fact) &&
      !/\b(was|were|had|said)\b/.test(fact),
  ],
  [
    'money',
    (fact, heard) =>
      /\b(costs?|priced at|worth|valued at|starts? at|pay|budget of) (\w+ ){0,3}[$£€]\d/.test(fact) &&
      !MONEY.test(heard),
  ],
  [
    'figures',
    (fact, heard) =>
      SHARE.test(fact) && (fact.match(/\b(?!(19|20)\d\d\b)\d[\d.,]*/g)?.length ?? 0) >= 2 && !SHARE.test(heard),
  ],
  [
    'background',
    (fact) =>
      /^(Last (year|month)|Earlier this (year|month)|(Back in|In) (\w+ )?(19|20)\d\d),? |^The \w+ (comes?|came|follows?|followed) (after|amid|as|months|weeks|years)\b/.test(
        fact,
      ) && !/\bwill\b/.test(fact),
  ],
];

/** The question that a fact answers, coming after the `earlier` ones. */
export function cuesOf(text: string, earlier: Fact[], people: Person[]): Pick<Fact, 'answers' | 'speaker'> {
  if (earlier.length === 0) return {};
  const own = maskQuotes(text);
  const heard = earlier.map((fact) => fact.text).join(' ');
  const answers = RULES.find(([, fits]) => fits(own, heard))?.[0];
  if (answers) return { answers };

  const speaker = speakerOf(text) ?? '';
  const speakers = earlier.flatMap((fact) => speakerOf(fact.text) ?? []);
  const surname = people.find((person) => speaker.endsWith(person.surname))?.surname;
  if (!surname || speakers.some((name) => name.endsWith(surname) || /^(He|She)$/.test(name))) return {};
  if (speaker === surname) return { answers: 'words', speaker };
  return { answers: speakers.length > 0 ? 'voices' : 'quote' };
}

export function surpriseOf(fact: string): Surprise | undefined {
  if (/\bfirst (\w+ ){1,3}in (more than |nearly )?(\d\d+ years|a century|(\w+ )?decades)/.test(fact)) return 'wait';
  return /[$£€][\d.]+ ?(bn|billion|trillion)/.test(fact) ? 'sum' : undefined;
}
