import type { VoiceId } from '@daybrief/contract';
import type { Fact, Telling } from '../types.ts';
import { keyOf, nameOf, news, otherVoice, remark, type ShowContext, type Speech } from './context.ts';
import { FOLLOW_UPS, INVITATIONS } from './link-phrases.ts';

/** Light stories in a show that get a remark. */
export const MOST_REMARKS = 2;

/** A story's facts, shared between the voices. Each line depends only on those before it, so shows share their clips. */
export function conversation(context: ShowContext, telling: Telling, lead: VoiceId): Speech[] {
  const lines: Speech[] = [];
  let voice = lead;
  for (const [index, fact] of telling.facts.slice(0, telling.depth).entries()) {
    const turn = index === 0 ? { voice } : turnOf(context, telling, index, voice);
    voice = turn.voice;
    lines.push(
      ...remark(otherVoice(context, voice), turn.question ?? null, telling.item.scope),
      news(voice, fact, telling),
    );
  }
  return [...lines, ...remark(otherVoice(context, voice), remarkOn(context, telling), telling.item.scope)];
}

/** One voice keeps the story while the other asks. With no question to ask, the other comes in with the next point. */
function turnOf(
  context: ShowContext,
  telling: Telling,
  index: number,
  last: VoiceId,
): { voice: VoiceId; question?: string | null } {
  const { cast, phrases } = context;
  const { point, question: written } = telling.facts[index] as Fact;
  if (!cast.partner || point.continues) return { voice: last };
  const question = written ? phrases.pick([written], 'question') : stockQuestion(context, telling, index);
  if (!question) return { voice: otherVoice(context, last) };
  return { voice: cast.format === 'guest' ? cast.partner : last, question };
}

/** A story is never long without a word from the other voice. */
function stockQuestion({ cast, phrases }: ShowContext, telling: Telling, index: number): string | null {
  const { facts, outline } = telling;
  const choose = (choices: string[]) =>
    phrases.pick(choices, `${keyOf(telling)} ${index}`, { name: nameOf(cast.partner ?? cast.host) });
  if (index === 1 && cast.format === 'guest') return choose(INVITATIONS);
  const isDue = index % 2 === 1 && !facts[index - 1]?.question;
  const { frame, speaker } = (facts[index] as Fact).point;
  return isDue ? choose(FOLLOW_UPS[speaker ? 'quote' : frame && outline.kind === 'view' ? 'view' : 'other']) : null;
}

/** Banter follows only a story with no harm in it, and never comes just before a grave one. */
function remarkOn({ cast, tellings }: ShowContext, telling: Telling): string | null {
  const fits = ({ remark, outline, depth }: Telling, index: number) =>
    remark && depth > 1 && outline.mood === 'plain' && tellings[index + 1]?.outline.mood !== 'grave';
  return cast.format === 'duo' && tellings.filter(fits).slice(0, MOST_REMARKS).includes(telling)
    ? (telling.remark ?? null)
    : null;
}
