import {
  CONDITIONS,
  countWords,
  hasFiniteVerb,
  isAccording,
  isVerb,
  NEGATIONS,
  NEUTRAL_SAYING,
  type Reported,
  SAYING,
  type Span,
  tokensOf,
  unquoted,
  wordSet,
} from '../../english/index.ts';
import type { Casing } from '../source/casing.ts';
import type { Passage } from '../source/passages.ts';
import { personIn } from '../source/people.ts';
import { capitalise } from '../wording.ts';

/** These tie a sentence to the one before it in print, which the listener may not have heard. */
const CONNECTIVES = new Set(
  `so, yet, however, meanwhile, still, also, instead, indeed, moreover, separately, additionally, furthermore, well, now,
  in fact, in short, in addition, in other words, of course, that said, after all, for example, for instance, closer to home`.split(
    /,\s+/,
  ),
);
const TAKING_BACK = wordSet('but though although deny dispute reject false');
const EASY_WORDS = 30;
const LEAST_TOKENS_KEPT = 14;
const MAX_SPEAKER_WORDS = 18;

const slice = (text: string, { start, end }: Span) => text.slice(start, end);

export const speakerOf = ({ text, reported }: Passage) => (reported?.isMain ? slice(text, reported.speaker) : null);

/** The sentence with its speaker first. `speaker` names the one behind "she said" or a bare quotation. */
export function withSpeakerFirst(passage: Passage, speaker: string | null, casing: Casing): string {
  const { text, reported } = passage;
  if (!speaker) return text;
  if (!reported?.isMain) return `${capitalise(shortened(speaker))} said: ${text}`;
  if (!reported.isMovable) {
    return capitalise(text.slice(0, reported.speaker.start) + speaker + text.slice(reported.speaker.end));
  }
  const claim = slice(text, reported.claim).replace(/,(”?)$/, '.$1');
  if (isAccording(reported.verb)) return `According to ${speaker}, ${casing.midSentence(claim)}`;
  const subject = capitalise(shortened(speaker));
  const verb = NEUTRAL_SAYING.has(reported.verb.lemma) ? saidOrSays(reported) : reported.verb.text;
  const isWholeQuote = claim.startsWith('“') && claim.indexOf('”') === claim.length - 1;
  return isWholeQuote ? `${subject} ${verb}: ${claim}` : `${subject} ${verb} ${casing.midSentence(claim)}`;
}

function saidOrSays({ verb }: Reported): string {
  if (verb.text === verb.lemma) return 'say';
  return verb.text.endsWith('s') ? 'says' : 'said';
}

/** A long description is cut at a comma, and one that stays is closed with a comma. */
function shortened(speaker: string): string {
  const [name = '', ...rest] = speaker.split(', ');
  if (rest.length === 0 || (!personIn(name) && personIn(rest.at(-1) ?? ''))) return speaker;
  if (!personIn(name) || rest.some(personIn)) return `${speaker},`;
  const isDescription = (part: string) => !tokensOf(part).some(isVerb) && Number.isNaN(Number(part));
  const description = rest.find(isDescription);
  return description && countWords(`${name} ${description}`) <= MAX_SPEAKER_WORDS ? `${name}, ${description},` : name;
}

export function withoutConnective(text: string): string {
  const [opening = ''] = text.split(', ', 1);
  if (CONNECTIVES.has(opening.toLowerCase())) return capitalise(text.slice(opening.length + 2));
  const [first] = tokensOf(text.slice(0, 20));
  const rest = text.slice(first?.end);
  return first?.lemma === 'but' || first?.lemma === 'and'
    ? withoutConnective(capitalise(rest.replace(/^,? /, '')))
    : text;
}

/** A long sentence without the afterthought that print hangs on it: "…, capping a week of talks." */
export function withoutAfterthought(text: string): string {
  if (countWords(text) <= EASY_WORDS) return text;
  const tokens = tokensOf(text);
  const own = unquoted(tokens);
  const at = own.findIndex((token, index) => {
    const isParticiple =
      token.text.endsWith('ing') &&
      (token.pos === 'VERB' || own[index + 1]?.pos === 'DET') &&
      !['according', 'including'].includes(token.text);
    return (isParticiple || token.text === 'which') && own[index - 1]?.text === ',' && index > LEAST_TOKENS_KEPT;
  });
  const tail = tokens.filter(({ start }) => start >= (own[at]?.start ?? Number.POSITIVE_INFINITY));
  const qualifies = tail.some(
    ({ lemma }) =>
      [NEGATIONS, CONDITIONS, TAKING_BACK].some((words) => words.has(lemma)) || (SAYING.has(lemma) && lemma !== 'add'),
  );
  // "…was, in fact, working" ends on its own verb.
  const isAside = [...tail, ...own.slice(at - 5, at - 1)].some(({ text }) => text === ',');
  return at < 0 || qualifies || isAside || !hasFiniteVerb(own.slice(0, at))
    ? text
    : `${text.slice(0, own[at - 1]?.start)}.`;
}
