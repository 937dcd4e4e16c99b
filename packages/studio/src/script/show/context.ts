import { VOICES, type VoiceId } from '@daybrief/contract';
import { type Line, PUBLIC_SCOPE, type Scope } from '../../types.ts';
import type { Fact, ShowPlan, Telling } from '../types.ts';
import { spokenOutlet } from '../wording.ts';
import type { Phrasebook } from './phrasebook.ts';

/** What every part of a show is composed from. */
export interface ShowContext extends ShowPlan {
  phrases: Phrasebook;
}

/** A line before its pause is known. */
export type Speech = Omit<Line, 'gap'>;

/** A line that states no news, or nothing when the phrasebook has run out. */
export function remark(voice: VoiceId, text: string | null, scope: Scope = PUBLIC_SCOPE): Speech[] {
  return text ? [{ voice, text, source: null, scope }] : [];
}

export function news(voice: VoiceId, { text, point }: Fact, { item }: Telling): Speech {
  return { voice, text, source: { itemId: item.id, evidence: point.evidence }, scope: item.scope };
}

export function withGaps(speeches: Speech[]): Line[] {
  return speeches.map((speech, index) => ({
    ...speech,
    gap: index === 0 ? 'story' : speeches[index - 1]?.voice === speech.voice ? 'sentence' : 'turn',
  }));
}

/** In a solo show, the same voice. */
export function otherVoice({ cast }: ShowContext, voice: VoiceId): VoiceId {
  return voice === cast.host ? (cast.partner ?? voice) : cast.host;
}

export const nameOf = (voice: VoiceId) => VOICES[voice].name;

export const outletOf = ({ item }: Telling) => spokenOutlet(item.sourceTitle);

/** What a story's choices of voice and phrase rest on. It is the same wherever the story falls, in anyone's show. */
export const keyOf = ({ item, outline }: Telling) => `${item.sourceTitle} ${outline.title}`;

export const isSombre = ({ outline }: Telling) => outline.mood !== 'plain';
