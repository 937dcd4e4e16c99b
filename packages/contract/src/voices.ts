import { z } from 'zod';

export const voiceIdSchema = z.enum([
  'af_bella',
  'af_sarah',
  'am_fenrir',
  'bm_george',
  'af_heart',
  'bf_emma',
  'am_michael',
  'am_puck',
]);
export type VoiceId = z.infer<typeof voiceIdSchema>;

export const voiceTierSchema = z.enum(['default', 'premium']);
export type VoiceTier = z.infer<typeof voiceTierSchema>;

export interface VoiceProfile {
  name: string;
  /** From the voice's sample: its pitch, how far that moves, and its treble. All eight speak at one pace. */
  description: string;
  tier: VoiceTier;
  /** The default voice that speaks in its place when premium voices are not available. */
  standIn: VoiceId;
}

export const VOICES: Record<VoiceId, VoiceProfile> = {
  af_bella: {
    name: 'Bella',
    description: 'American woman: even, with a soft edge',
    tier: 'default',
    standIn: 'af_bella',
  },
  af_sarah: {
    name: 'Sarah',
    description: 'American woman: the highest, and lively',
    tier: 'default',
    standIn: 'af_sarah',
  },
  am_fenrir: { name: 'Finn', description: 'American man: light and animated', tier: 'default', standIn: 'am_fenrir' },
  bm_george: {
    name: 'George',
    description: 'British man: mid-pitched and steady',
    tier: 'default',
    standIn: 'bm_george',
  },
  af_heart: {
    name: 'Hannah',
    description: 'American woman: even, a little brighter',
    tier: 'premium',
    standIn: 'af_bella',
  },
  bf_emma: { name: 'Emma', description: 'British woman: crisp and level', tier: 'premium', standIn: 'af_sarah' },
  am_michael: { name: 'Michael', description: 'American man: the deepest', tier: 'premium', standIn: 'am_fenrir' },
  am_puck: {
    name: 'Peter',
    description: 'American man: mid-pitched and lively',
    tier: 'premium',
    standIn: 'bm_george',
  },
};

export const VOICE_IDS = voiceIdSchema.options;

export const voiceSchema = z.object({
  id: voiceIdSchema,
  name: z.string(),
  description: z.string(),
  tier: voiceTierSchema,
  sampleUrl: z.string(),
});
export type Voice = z.infer<typeof voiceSchema>;
