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
  description: string;
  tier: VoiceTier;
  /** The default voice that speaks in its place when premium voices are not available. */
  standIn: VoiceId;
}

export const VOICES: Record<VoiceId, VoiceProfile> = {
  af_bella: { name: 'Bella', description: 'American, female', tier: 'default', standIn: 'af_bella' },
  af_sarah: { name: 'Sarah', description: 'American, female', tier: 'default', standIn: 'af_sarah' },
  am_fenrir: { name: 'Finn', description: 'American, male', tier: 'default', standIn: 'am_fenrir' },
  bm_george: { name: 'George', description: 'British, male', tier: 'default', standIn: 'bm_george' },
  af_heart: { name: 'Hannah', description: 'American, female', tier: 'premium', standIn: 'af_bella' },
  bf_emma: { name: 'Emma', description: 'British, female', tier: 'premium', standIn: 'af_sarah' },
  am_michael: { name: 'Michael', description: 'American, male', tier: 'premium', standIn: 'am_fenrir' },
  am_puck: { name: 'Peter', description: 'American, male', tier: 'premium', standIn: 'bm_george' },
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
