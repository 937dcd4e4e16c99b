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
  // Nobody asks a question of their own line.
  const teller = cast.format === 'guest' ? cast.partner : last;
  const mayPrompt = index % 2 === 1 && (last === teller || index === 1) && !telling.facts[index - 1]?.question;
  const question = written
    ? phrases.pick([written], 'question')
    : mayPrompt
      ? promptFor(context, telling, index)
      : null;
  return question ? { voice: teller, question } : { voice: otherVoice(context, last) };
}

/** Words that any further point answers, so that a story is never long without the other voice. */
function promptFor({ cast, phrases }: ShowContext, telling: Telling, index: number): string | null {
  const { kind } = telling.outline;
  if (kind === 'brief') return null;
  const choices = index === 1 && cast.format === 'guest' ? INVITATIONS : FOLLOW_UPS[kind === 'view' ? 'view' : 'other'];
  return phrases.pick(choices, `${keyOf(telling)} ${index}`, { name: nameOf(cast.partner ?? cast.host) });
}

/** Banter follows only a story with no harm in it, and never comes just before a grave one. */
function remarkOn({ cast, tellings }: ShowContext, telling: Telling): string | null {
  const fits = ({ remark, outline, depth }: Telling, index: number) =>
    remark && depth > 1 && outline.mood === 'plain' && tellings[index + 1]?.outline.mood !== 'grave';
  return cast.format === 'duo' && tellings.filter(fits).slice(0, MOST_REMARKS).includes(telling)
    ? (telling.remark ?? null)
    : null;
}
