import { wordSet } from '../../english/words.ts';

const REACH = 48;

/** The text on either side of a match. Its reach is short so that the rules stay linear in time. */
export interface Around {
  before: string;
  after: string;
}

type Groups = Record<string, string | undefined>;

/** Replaces each match with what `say` makes of its named groups and surroundings; undefined leaves it alone. */
export function rewrite(
  text: string,
  pattern: RegExp,
  say: (groups: Groups, around: Around, written: string) => string | undefined,
): string {
  let result = '';
  let done = 0;
  for (const match of text.matchAll(pattern)) {
    const end = match.index + match[0].length;
    const around = {
      before: text.slice(Math.max(0, match.index - REACH), match.index),
      after: text.slice(end, end + REACH),
    };
    result += text.slice(done, match.index) + (say(match.groups ?? {}, around, match[0]) ?? match[0]);
    done = end;
  }
  return result + text.slice(done);
}

const NOT_NOUNS =
  wordSet(`a about above across after against ago ahead already an and annually apiece are as at away back
  be because before behind below between but by can could daily despite down due during each earlier every extra for from had
  has have he her higher his i if in including into is it its last later less lower may might monthly more next not now of off
  on once or out over overall paid per plus said she short since so spent than that the their these they this those through to
  today tomorrow toward towards under until up upfront versus via was we weekly were when where which while who will with within
  without worth would yearly yesterday you monday tuesday wednesday thursday friday saturday sunday`);

const MEASURED_THINGS = wordSet(`acquisition bailout battery bet bid bill bond bounty budget buyout cap contract
  deal deficit donation drive earthquake facility fee fine fund funding gap grant hike investment lawsuit limit loan loss mark
  merger offer package payout penalty plan price prize program programme project race reward round run salary settlement
  shortfall stake takeover tag valuation walk zone`);

const DETERMINER = /(?:\b(?:an?|the|its|his|her|their|our|my|your|this|another)|\w's) (?:(?<word>[\p{L}-]+),? )?$/iu;

const nextWord = (after: string) => /^[ -](\p{L}+)/u.exec(after)?.[1]?.toLowerCase();

function isNounNext(after: string): boolean {
  const word = nextWord(after);
  return word !== undefined && !NOT_NOUNS.has(word) && !/[^e]ed$|ly$/.test(word);
}

/** An amount that describes the noun after it takes a singular unit: "a five dollar fee", "a ten mile walk". */
export function describesNoun({ before, after }: Around): boolean {
  if (/^-(?:an?|per)-/.test(after)) return true;
  if (/\ban? $/i.test(before) && nextWord(after)) return true;
  if (!isNounNext(after)) return false;
  const determiner = DETERMINER.exec(before);
  const between = determiner?.groups?.word ?? '';
  if (determiner && !NOT_NOUNS.has(between) && !/[^s]s$/.test(between)) return true;
  return after.startsWith('-') || MEASURED_THINGS.has(nextWord(after)?.replace(/s$/, '') ?? '');
}

/** The full stop of an abbreviation, where it also ends the sentence. */
export function stopIfLast(written: string, { after }: Around): string {
  const isLast = /^["')]*(?:$| "?(?:The|An?|It|He|She|They|We|But|In|That|This|There|His|Her|Their)\b(?!\.))/.test(
    after,
  );
  return written.endsWith('.') && isLast ? '.' : '';
}
