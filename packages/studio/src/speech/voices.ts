import type { VoiceId } from '@daybrief/contract';

/** The speed that brings each voice to the show's one pace. */
export const VOICE_SPEEDS: Record<VoiceId, number> = {
  af_bella: 1.07,
  af_sarah: 1,
  am_fenrir: 1.05,
  bm_george: 1.18,
  af_heart: 1.05,
  bf_emma: 0.97,
  am_michael: 1.17,
  am_puck: 1.03,
};

export const isBritish = (voice: VoiceId): boolean => voice.startsWith('b');

/** A voice's style vectors. */
export function voiceFile(voice: VoiceId): URL {
  return new URL(`../../assets/kokoro/${voice}.bin`, import.meta.url);
}
