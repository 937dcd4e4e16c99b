import type { VoiceId } from '@daybrief/contract';
import { PUBLIC_SCOPE } from '../../types.ts';
import type { Fact, Signpost, Telling } from '../types.ts';
import { countWords } from '../wording.ts';
import { ANNOUNCEMENTS, LINKS } from './link-phrases.ts';
import { isSombre, keyOf, nameOf, news, otherVoice, outletOf, remark, type Speech, type Stage } from './stage.ts';
import { BANTER, INVITATIONS, QUESTIONS, REACTIONS, SOLO_CUES, SURPRISES } from './talk-phrases.ts';

/** The news in one turn. A link or a question may join it, and the whole stays within 70 words. */
const MAX_TURN_WORDS = 50;
/** After this many words the other voice takes over, at the next fact that stands alone. */
const FULL_TURN_WORDS = 24;
const ANNOUNCEMENT_WORDS = 5;
const FACTS_BETWEEN_QUESTIONS = 3;

/** A story's facts, shared between the voices. Each line depends only on those before it. */
export function conversation(stage: Stage, telling: Telling, lead: VoiceId, namesSource: boolean): Speech[] {
  const lines: Speech[] = [];
  let voice = lead;
  let turnWords = 0;
  let askedAt = Number.NEGATIVE_INFINITY;
  for (const [index, fact] of telling.script.facts.slice(0, telling.depth).entries()) {
    const words = wordsToTell(fact);
    const mayAsk = index > 0 && index - askedAt >= FACTS_BETWEEN_QUESTIONS;
    const question = mayAsk ? questionFor(stage, telling, fact, index === 1 && voice === stage.cast.host) : null;
    const isTurnOver =
      turnWords + words > MAX_TURN_WORDS || fact.signpost || (turnWords >= FULL_TURN_WORDS && !fact.continues);
    if (question) {
      if (stage.cast.format === 'guest') voice = otherVoice(stage, stage.cast.host);
      lines.push(...remark(otherVoice(stage, voice), question, fact.speaker ? telling.scope : PUBLIC_SCOPE));
      askedAt = index;
      turnWords = 0;
    } else if (index > 0 && isTurnOver) {
      voice = otherVoice(stage, voice);
      const isMidStory = !fact.signpost && lines.at(-1)?.source;
      if (isMidStory) lines.push(...remark(voice, reactionTo(stage, telling, index - 1), telling.scope));
      turnWords = 0;
    }
    if (fact.signpost) lines.push(...signposted(stage, telling, voice, fact.signpost));
    lines.push(news(voice, fact, telling));
    turnWords += words;
    if (index === 0 && !namesSource) {
      const credit = lateCredit(stage, telling, voice);
      lines.push(...credit);
      turnWords = credit.length > 1 ? 5 : turnWords + 5;
      askedAt = credit.length > 1 ? 0 : askedAt;
    }
  }
  return [...lines, ...afterword(stage, telling, voice)];
}

export function wordsToTell({ text, signpost }: Fact): number {
  return countWords(text) + (signpost ? countWords(signpost.text) + ANNOUNCEMENT_WORDS : 0);
}

function signposted({ phrases }: Stage, telling: Telling, voice: VoiceId, signpost: Signpost): Speech[] {
  const { announcedAs, text } = signpost;
  const announcement = announcedAs ? phrases.pick(ANNOUNCEMENTS[announcedAs], text) : null;
  return [...remark(voice, announcement), news(voice, signpost, telling)];
}

function questionFor({ cast, phrases, kind }: Stage, telling: Telling, fact: Fact, mayInvite: boolean): string | null {
  const { answers, speaker = '' } = fact;
  const occasion = `${keyOf(telling)} ${fact.evidence}`;
  // What was still to come last week may have happened since.
  const isStale = kind === 'quiet' && answers === 'next';

  if (answers && !isStale && (cast.partner || SOLO_CUES.includes(answers))) {
    return phrases.pick(QUESTIONS[answers], occasion, { speaker });
  }
  const invites =
    cast.format === 'guest' && mayInvite && !fact.continues && !fact.signpost && telling.script.facts.length > 2;
  return invites && cast.partner ? phrases.pick(INVITATIONS, occasion, { name: nameOf(cast.partner) }) : null;
}

function reactionTo({ cast, phrases }: Stage, telling: Telling, index: number): string | null {
  const { facts } = telling.script;
  const isFirstSurprise = facts.findIndex(({ surprise }) => surprise) === index;
  const surprise = facts[index]?.surprise;
  return surprise && isFirstSurprise && cast.partner && !isSombre(telling)
    ? phrases.pick(SURPRISES[surprise], keyOf(telling))
    : null;
}

function lateCredit(stage: Stage, telling: Telling, voice: VoiceId): Speech[] {
  const { cast, phrases } = stage;
  const key = keyOf(telling);
  const isAsked = cast.format === 'duo' && phrases.chance(2, `ask ${key}`);
  return [
    ...remark(otherVoice(stage, voice), isAsked ? phrases.pick(LINKS.askedCredit, key) : null),
    ...remark(voice, phrases.pick(LINKS.credit, key, { outlet: outletOf(telling) }), telling.scope),
  ];
}

/** Banter after a light story, a word after some plain ones, and no joke next to a grave one. */
function afterword(stage: Stage, telling: Telling, lastVoice: VoiceId): Speech[] {
  const { cast, phrases, tellings, kind } = stage;
  const { mood = 'plain', facts } = telling.script;
  if (!cast.partner || mood === 'grave' || mood === 'serious') return [];
  const other = otherVoice(stage, lastVoice);
  const position = tellings.indexOf(telling);
  const next = tellings[position + 1];
  const isFirstOfItsKind = tellings.findIndex(({ script }) => script.mood === mood) === position;
  if (mood !== 'plain' && isFirstOfItsKind && next?.script.mood !== 'grave') {
    const joke = phrases.pick(
      BANTER[mood].map(([opener]) => opener),
      keyOf(telling),
    );
    const reply = BANTER[mood].find(([opener]) => opener === joke)?.[1] ?? null;
    return [...remark(other, joke, telling.scope), ...remark(lastVoice, reply, telling.scope)];
  }
  const answers = facts[telling.depth - 1]?.answers;
  const reactions = answers && kind !== 'quiet' && REACTIONS[answers];
  return reactions ? remark(other, phrases.pick(reactions, keyOf(telling))) : [];
}
