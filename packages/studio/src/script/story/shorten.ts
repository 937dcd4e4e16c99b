import { capitalise, countWords } from '../wording.ts';
import { ATTRIBUTES, speakerOf } from './attribution.ts';
import { hasMainClause, hasVerb, startsWithClause, tag } from './grammar.ts';
import type { Person } from './people.ts';
import { maskQuotes, withFullStop } from './quotes.ts';

/** A sentence longer than this is cut or split where that is safe. */
const EASY_WORDS = 22;
/** One longer than this is cut even where there is no comma. */
const LONG_WORDS = 28;
export const MAX_WORDS = 35;
const LEAST_WORDS = 8;

/** Words whose loss would change what is left. */
const QUALIFIES =
  /\b(but|although|though|unless|if|except|however|despite|den(y|ies|ied|ying)|false(ly)?|without evidence|disput\w+|according to|reported(ly)?|sa(id|ys?)|told)\b/i;
/** In "a move that critics say is rash", the speaker owns only what is being cut. */
const OWN_ATTRIBUTION = /\b(that|which|what|who|where) [^,]{1,40} sa(id|ys?) (?=\w)/g;
const ASIDE = /\s?(?:—|\s–|\s--?\s)[^—–]+?(?:—|–\s|\s--?\s)\s?|, (?:which|who|whose) [^,]+,(?= )/g;
const APPOSITIVE = /(?<=^(?:[\p{Lu}\d]\S* )*\p{Lu}\S*), (?:an?|the) [^,]+,(?= )/gu;
const TRAILER =
  /(?:,”?|”,) (?=(?:which|who|whose|where|with|as|after|amid|including|following|while|in what|in an?|an?|the (?:latest|first)|part of|one of|and (?:\w+ly |later |then )?\p{Ll}{3,}ed (?:an?|the|its|his|her)|such as|especially|particularly|(?:\w+ ){0,2}(?:days?|weeks?|months?|years?) (?:after|before)|(?!during|\w*thing)\p{Ll}{2,}ing) )|\s?—\s?|\s[–-]\s|; /gu;
/** Without a comma these are cut only from a long sentence. */
const BARE_TRAILER =
  / (?=(?:after|amid|following|during|while|due to|as (?:he|she|they|more)|and (?:had|has|was|were|gave|took|made|\w{3,}ed) (?:an?|the|no|to|its|his|her|their|\w+ed)|as part of|ahead of|in an? (?:bid|effort|attempt|move)) )/gu;
/** "Came days after", "is due to" and "as much as he" cannot lose what follows. */
const DANGLES =
  /\b(c[ao]mes?|is|are|was|were|be|an?|the|and|or|for|much|many|long|soon|far|well|shortly|just|only|even|named|look\w*|sought|partly|largely|mainly|(second|minute|hour|day|week|month|year|decade)s?)\.$/;
const JOINT = /(?:,”?|”,) (?=(?:but|and|yet|although|though) )|; /g;

export interface Shortened {
  sentences: string[];
  /** Something that the next sentence could refer to is gone. */
  isCut: boolean;
}

export function shorten(sentence: string, people: Person[]): Shortened {
  if (countWords(sentence) <= EASY_WORDS) return { sentences: [sentence], isCut: false };
  const plain = withoutAside(sentence, ASIDE);
  // "Ruiz, a harbour pilot, said" introduces her, so it goes only as a last resort.
  const lean = countWords(withoutTrailer(plain)) > MAX_WORDS ? withoutAside(plain, APPOSITIVE) : plain;
  const parts = countWords(lean) <= EASY_WORDS ? [lean] : (splitAddition(lean, people) ?? splitClauses(lean) ?? [lean]);
  const sentences = parts.map(withoutTrailer);
  return { sentences, isCut: sentences.at(-1) !== parts.at(-1) };
}

function withoutAside(sentence: string, pattern: RegExp): string {
  for (const { 0: aside, index } of maskQuotes(sentence).matchAll(pattern)) {
    const [before, after] = [sentence.slice(0, index), sentence.slice(index + aside.length).trim()];
    const resumes =
      !aside.startsWith(',') || (!hasVerb(before) && /^(VERB|AUX)$/.test(tag(`It ${after}`)[1]?.pos ?? ''));
    if (resumes && !QUALIFIES.test(aside))
      return `${before}${/, (which|who) [^,]*$/.test(before) && !after.startsWith(',') ? ',' : ''} ${after}`;
  }
  return sentence;
}

/** "Ruiz said A, adding that B" keeps B as Ruiz's claim. */
function splitAddition(sentence: string, people: Person[]): string[] | null {
  const match = /(?<=[,”]) (?:and )?(?:adding|added|noting) that /.exec(maskQuotes(sentence));
  const speaker = speakerOf(sentence);
  const surname = people.find((person) => speaker?.endsWith(person.surname))?.surname;
  const again = surname ?? (/^(He|She|They|\p{Lu}\S+)$/u.test(speaker ?? '') ? speaker : undefined);
  if (!match || !again) return null;
  const addition = sentence.slice(match.index + match[0].length);
  return [withFullStop(sentence.slice(0, match.index)), `${again} added that ${addition}`];
}

function splitClauses(sentence: string): string[] | null {
  const masked = maskQuotes(sentence);
  for (const { 0: joint, index } of masked.matchAll(JOINT)) {
    const head = sentence.slice(0, index + joint.length);
    const tail = sentence
      .slice(index + joint.length)
      .replace(/^and /, '')
      .replace(/^(al)?though /, 'but ');
    // A second sentence would turn part of someone's claim, or of a condition, into the presenter's own.
    if (ATTRIBUTES.test(maskQuotes(head)) || /\b(if|unless|whether|that)\b/i.test(head)) return null;
    if (/, (\S+ ){0,6}(said|says?|according to)\b/.test(tail)) return null;
    const isList = joint !== '; ' && /^and /.test(masked.slice(index + joint.length)) && /,[^,]{1,30}, $/.test(head);
    const isWhole = countWords(head) >= 6 && countWords(tail) >= 6 && hasMainClause(head);
    if (!isList && isWhole && startsWithClause(tail.replace(/^(but|yet) /, ''))) {
      return [withFullStop(head), capitalise(tail)];
    }
  }
  return null;
}

function withoutTrailer(sentence: string): string {
  if (countWords(sentence) <= EASY_WORDS) return sentence;
  const heads = headsOf(sentence, TRAILER);
  const head = heads.findLast((words) => countWords(words) <= EASY_WORDS) ?? heads[0] ?? sentence;
  // "Did not leave after the vote" says less than "did not leave".
  if (countWords(head) <= LONG_WORDS || /\b(not|no|never|only)\b|n['’]t/.test(head)) return head;
  // What follows may be the point, so a sentence that can still be said keeps at least half of itself.
  const least = countWords(head) > MAX_WORDS ? 0 : countWords(head) / 2;
  const shorter = headsOf(head, BARE_TRAILER).filter((words) => !DANGLES.test(words) && countWords(words) >= least);
  return shorter.findLast((words) => countWords(words) <= LONG_WORDS) ?? shorter[0] ?? head;
}

/** The beginnings of a sentence that are true and whole without the rest, shortest first. */
function headsOf(sentence: string, boundary: RegExp): string[] {
  const masked = maskQuotes(sentence);
  return [...masked.matchAll(boundary)].flatMap(({ 0: joint, index }) => {
    const head = sentence.slice(0, index + joint.length).trim();
    const tail = masked.slice(index + joint.length);
    const lastClause = head.replace(/^.*\b(that|said|says|but|because|when|while|whether|if)\b ?/, '');
    const resumes = /[,—–] ?(\w+ly )?(is|are|was|were|has|have|had|will|would|can|could|\p{Ll}+ed)\b/u.test(tail);
    const isListItem =
      /^(an?|\w+ing) /.test(tail) &&
      /^[^,]{1,45}(,|,? (and|or) )/.test(tail) &&
      /\b(an?|\w+ing) [^,]{1,35},$/.test(head);
    const isInsideDashes = /[—–]/.test(joint) && masked.split(/—|\s–/).length > 2;
    const isWhole =
      !isInsideDashes && countWords(head) >= LEAST_WORDS && hasMainClause(head) && hasMainClause(lastClause);
    return isWhole && !resumes && !isListItem && !QUALIFIES.test(tail.replace(OWN_ATTRIBUTION, ''))
      ? [withFullStop(head)]
      : [];
  });
}
