import { countWords, isNoun, isVerb, isWord, THIRD_PERSON, unquoted, WEEKDAYS, wordSet } from '../../english/index.ts';
import { speakerOf } from '../plain/edit.ts';
import { isJudgement } from '../source/kind.ts';
import type { Passage } from '../source/passages.ts';
import { isName, personIn } from '../source/people.ts';
import { isFit } from '../source/unfit.ts';

/** A sentence that could be told. */
export interface Candidate extends Passage {
  /** Its place among all the sentences, fit or not. */
  position: number;
  /** Named, also where the sentence has only "she said" or a bare quotation. */
  speaker: string | null;
  /** The first and last sentences that it rests on. */
  restsOn: [number, number];
  /** It makes sense only straight after the sentence before it. */
  leans: boolean;
  /** Only the sentence after it says whose claim it is: "That is the finding of…". */
  needsNext: boolean;
}

const POINTERS = wordSet(
  'it its this that these those such both either others then so instead otherwise thus why yes because',
);
/** Early in a sentence, these compare it with one before. */
const ECHOES = wordSet('also same another other latter likewise similarly again later turn anyway');
const SOURCING = wordSet('according what view claim conclusion finding warning message verdict');
/** "This week" and "that is why" differ: only the second points back. */
const TIMES = wordSet('week month year season weekend summer winter spring autumn fall morning');

export function candidatesOf(passages: Passage[]): Candidate[] {
  const speakers: (string | null)[] = [];
  return passages.flatMap((passage, position) => {
    const [speaker, from] = findSpeaker(passages, position, speakers[position - 1] ?? null);
    speakers.push(speaker);
    const isBareQuote = !unquoted(passage.tokens).some(isWord);
    // “Vote!” Ruiz tweeted on Monday.
    const endsQuote =
      /[!?]”$/.test(passages[position - 1]?.text ?? '') &&
      passages[position - 1]?.paragraph === passage.paragraph &&
      !speaker;
    const isUnowned = !speaker && continuesSomeonesView(passages, position);
    if (!isFit(passage) || isUnowned || endsQuote || isBlockQuote(passages, position) || (isBareQuote && !speaker))
      return [];
    const restsOn: Candidate['restsOn'] = [Math.min(from, position), Math.max(from, position)];
    // A first sentence has nothing to lean on, unless it is a digest's and says "he".
    const saysHe = passage.tokens.slice(0, 3).some(({ text }) => ['he', 'she'].includes(text.toLowerCase()));
    const leans =
      position > 0 ? (passage.reported?.isMain === true && !speaker) || pointsBack(passage, speaker) : saysHe;
    return [{ ...passage, position, speaker, restsOn, leans, needsNext: namesSourceOfLast(passages[position + 1]) }];
  });
}

/** The speaker, and the sentence that names them. A pronoun is trusted only straight after a person who spoke. */
function findSpeaker(passages: Passage[], at: number, lastSpeaker: string | null): [string | null, number] {
  const passage = passages[at] as Passage;
  const own = speakerOf(passage);
  const isBareQuote = !unquoted(passage.tokens).some(isWord);
  if (own ? !isPronoun(own) : !isBareQuote) return [own, at];

  const previous = passages[at - 1];
  const surname = lastSpeaker && personIn(lastSpeaker);
  const lastName = surname && withoutLongTitle(lastSpeaker?.split(',')[0] ?? surname);
  const namedAt = passages.findLastIndex(
    (other, index) => index < at && other.text.includes(surname ?? lastSpeaker ?? ''),
  );
  if (own)
    return own.toLowerCase() !== 'they' && own.toLowerCase() !== 'it' && lastName ? [lastName, namedAt] : [null, at];
  if (previous?.paragraph === passage.paragraph && lastSpeaker && previous.text.includes('“'))
    return [lastName ?? lastSpeaker, namedAt];
  const next = passages[at + 1];
  const nextSpeaker = next?.paragraph === passage.paragraph && next.reported?.isTrailing ? speakerOf(next) : null;
  return nextSpeaker && !isPronoun(nextSpeaker) ? [nextSpeaker, at + 1] : [null, at];
}

/** A paragraph after "Ruiz said:", or one that closes a quotation which it did not open, has an owner that it does not name. */
function isBlockQuote(passages: Passage[], at: number): boolean {
  const { paragraph } = passages[at] as Passage;
  const before = passages.findLast((other, index) => index < at && other.paragraph !== paragraph);
  const own = passages
    .filter((other) => other.paragraph === paragraph)
    .map(({ text }) => text)
    .join(' ');
  return (
    (before?.paragraph === paragraph - 1 && before.text.endsWith(':')) || own.split('”').length > own.split('“').length
  );
}

/** "The paper is dying, said Ruiz. It is “a murder.”" The view is still Ruiz's, but nothing says how far that goes. */
function continuesSomeonesView(passages: Passage[], at: number): boolean {
  const passage = passages[at] as Passage;
  const followsSpeaker = passages
    .slice(0, at)
    .some(({ paragraph, reported }) => paragraph === passage.paragraph && reported?.isTrailing);
  return followsSpeaker && !passage.reported && (passage.text.includes('“') || isJudgement(passage));
}

const withoutLongTitle = (name: string) => (countWords(name) > 4 ? name.split(' ').slice(-2).join(' ') : name);

const isPronoun = (speaker: string) => THIRD_PERSON.has(speaker.toLowerCase()) || speaker.toLowerCase() === 'it';

function namesSourceOfLast(next: Passage | undefined): boolean {
  const lemmas = next?.tokens.slice(0, 8).map(({ lemma }) => lemma) ?? [];
  const at = lemmas.indexOf('that');
  return (
    at >= 0 && at < 4 && ["'s", 'be'].includes(lemmas[at + 1] ?? '') && lemmas.some((lemma) => SOURCING.has(lemma))
  );
}

/** Whether a pronoun or pointer comes before anything in the sentence that it could stand for. */
function pointsBack({ tokens, reported }: Passage, speaker: string | null): boolean {
  const { start = 0, end = Number.POSITIVE_INFINITY } = speaker && reported ? reported.claim : {};
  const words = tokens.filter((token) => token.start >= start && token.start < end && isWord(token));
  return words.some((token, index) => {
    const word = token.text.toLowerCase();
    const before = words.slice(0, index);
    const next = words[index + 1];
    // "Despite this," and "There,".
    if (['this', 'that', 'there'].includes(word) && index < 3 && tokens[tokens.indexOf(token) + 1]?.text === ',')
      return true;
    if (word === 'these' || word === 'such') return next?.lemma !== 'as';
    const isDemonstrative =
      ['this', 'that', 'those'].includes(word) && token.pos === 'DET' && !TIMES.has(next?.lemma ?? '');
    if (word === 'that' && WEEKDAYS.includes(next?.text ?? '') && before.at(-1)?.pos !== 'VERB') return true;
    if (isDemonstrative && isNoun(next)) return !before.some(({ stem }) => stem === next?.stem);
    if (ECHOES.has(word) && !before.some(({ pos }) => pos === 'VERB')) return true;
    if (word === 'them') return !before.some((other) => isNoun(other) && other.text.endsWith('s'));
    if (THIRD_PERSON.has(word)) return !(speaker && personIn(speaker)) && !before.some(isName) && !before.some(isVerb);
    const isConjunction = word === 'that' && speaker !== null && index === 0 && !isVerb(next);
    return POINTERS.has(word) && !before.some(isNoun) && !isConjunction && !TIMES.has(next?.lemma ?? '');
  });
}
