import type { VoiceId } from '@daybrief/contract';
import { PUBLIC_SCOPE } from '../../types.ts';
import type { Fact, Signpost, Telling } from '../types.ts';
import { countWords } from '../wording.ts';
import { ANNOUNCEMENTS } from './link-phrases.ts';
import { isSombre, keyOf, nameOf, news, otherVoice, remark, type Speech, type Stage } from './stage.ts';
import { BANTER, FOLLOW_UPS, INVITATIONS, QUESTIONS, REACTIONS, SOLO_CUES, SURPRISES } from './talk-phrases.ts';

/** The news in one turn. A link or a question may join it, and the whole stays within 70 words. */
const MAX_TURN_WORDS = 54;
/** After this many words the other voice takes over, at the next fact that stands alone. */
const FULL_TURN_WORDS = 36;
const ANNOUNCEMENT_WORDS = 5;
const FACTS_BETWEEN_QUESTIONS = 2;
const MOST_BANTER = 2;

/** Who says a fact, and what the other voice asks first. */
interface Turn {
  voice: VoiceId;
  question?: string | null;
}

/** A story's facts, shared between the voices. Each line depends only on those before it. */
export function conversation(stage: Stage, telling: Telling, lead: VoiceId): Speech[] {
  const lines: Speech[] = [];
  const nextTurn = stage.cast.format === 'guest' ? guestsTurn : hostsTurn;
  let voice = lead;
  let turnWords = 0;
  let askedAt = Number.NEGATIVE_INFINITY;
  for (const [index, fact] of telling.script.facts.slice(0, telling.depth).entries()) {
    const mayAsk = index > 0 && index - askedAt >= FACTS_BETWEEN_QUESTIONS;
    const question = mayAsk ? questionFor(stage, telling, fact) : null;
    const turn = index === 0 ? { voice } : nextTurn(stage, telling, index, { voice, question }, turnWords);
    if (turn.question) {
      lines.push(...remark(otherVoice(stage, turn.voice), turn.question, fact.speaker ? telling.scope : PUBLIC_SCOPE));
      askedAt = index;
    } else if (turn.voice !== voice && !fact.signpost) {
      lines.push(...remark(turn.voice, reactionTo(stage, telling, index - 1), telling.scope));
    }
    turnWords = wordsToTell(fact) + (turn.question || turn.voice !== voice ? 0 : turnWords);
    voice = turn.voice;
    if (fact.signpost) lines.push(...signposted(stage, telling, voice, fact.signpost));
    lines.push(news(voice, fact, telling));
  }
  return [...lines, ...afterword(stage, telling, voice)];
}

/** One host keeps a thread. The other asks, or comes in with a new outlet, a new topic or a fresh point. */
function hostsTurn(stage: Stage, { script }: Telling, index: number, turn: Turn, turnWords: number): Turn {
  if (turn.question) return turn;
  const fact = script.facts[index] as Fact;
  const isNewThread = fact.signpost || fact.item !== script.facts[index - 1]?.item;
  const isOver = turnWords + wordsToTell(fact) > MAX_TURN_WORDS || (turnWords >= FULL_TURN_WORDS && !fact.continues);
  return isNewThread || isOver ? { voice: otherVoice(stage, turn.voice) } : turn;
}

/** The host sets a story up and asks, and the guest tells it. */
function guestsTurn(stage: Stage, telling: Telling, index: number, turn: Turn, turnWords: number): Turn {
  const { cast, phrases } = stage;
  const guest = otherVoice(stage, cast.host);
  const { facts } = telling.script;
  const fact = facts[index] as Fact;
  const ask = (choices: string[]) => phrases.pick(choices, `${keyOf(telling)} ${index}`, { name: nameOf(guest) });
  if (turn.question) return { voice: guest, question: turn.question };
  if (fact.signpost && (turn.voice === guest || turnWords + wordsToTell(fact) <= MAX_TURN_WORDS))
    return { voice: cast.host };
  if (turn.voice === cast.host) {
    const setsUp = !fact.signpost && (index === 1 || facts[index - 1]?.signpost) && facts.length > index + 1;
    return { voice: guest, question: setsUp ? ask(INVITATIONS) : null };
  }
  if (turnWords + wordsToTell(fact) <= MAX_TURN_WORDS) return turn;
  const question = questionFor(stage, telling, fact) ?? ask(FOLLOW_UPS);
  return question ? { voice: guest, question } : { voice: cast.host };
}

export function wordsToTell({ text, signpost }: Fact): number {
  return countWords(text) + (signpost ? countWords(signpost.text) + ANNOUNCEMENT_WORDS : 0);
}

function signposted({ phrases }: Stage, telling: Telling, voice: VoiceId, signpost: Signpost): Speech[] {
  const { announcedAs, text } = signpost;
  const announcement = announcedAs ? phrases.pick(ANNOUNCEMENTS[announcedAs], text) : null;
  return [...remark(voice, announcement), news(voice, signpost, telling)];
}

function questionFor({ cast, phrases, kind }: Stage, telling: Telling, fact: Fact): string | null {
  const { answers, speaker = '' } = fact;
  // What was still to come last week may have happened since.
  const isStale = kind === 'quiet' && answers === 'next';
  if (!answers || isStale || !(cast.partner || SOLO_CUES.includes(answers))) return null;
  return phrases.pick(QUESTIONS[answers], `${keyOf(telling)} ${fact.evidence}`, { speaker });
}

function reactionTo({ cast, phrases }: Stage, telling: Telling, index: number): string | null {
  const { facts } = telling.script;
  const isFirstSurprise = facts.findIndex(({ surprise }) => surprise) === index;
  const surprise = facts[index]?.surprise;
  return surprise && isFirstSurprise && cast.format === 'duo' && !isSombre(telling)
    ? phrases.pick(SURPRISES[surprise], keyOf(telling))
    : null;
}

/** Banter after a light story, a word after some plain ones, and no joke next to a grave one. */
function afterword(stage: Stage, telling: Telling, lastVoice: VoiceId): Speech[] {
  const { cast, phrases, tellings, kind } = stage;
  const { mood = 'plain', facts } = telling.script;
  if (!cast.partner || isSombre(telling)) return [];
  const other = otherVoice(stage, lastVoice);
  const position = tellings.indexOf(telling);
  const themes = new Set(
    tellings.slice(0, position).flatMap(({ script }) => (BANTER[script.mood ?? 'plain'] ? [script.mood] : [])),
  );
  const banter = BANTER[mood];
  if (banter && !themes.has(mood) && themes.size < MOST_BANTER && tellings[position + 1]?.script.mood !== 'grave') {
    const opener = phrases.pick(Object.keys(banter), keyOf(telling));
    return [...remark(other, opener), ...remark(lastVoice, banter[opener ?? ''] ?? null)];
  }
  const answers = facts[telling.depth - 1]?.answers;
  const reactions = answers && kind !== 'quiet' && REACTIONS[answers];
  return reactions ? remark(other, phrases.pick(reactions, keyOf(telling))) : [];
}
