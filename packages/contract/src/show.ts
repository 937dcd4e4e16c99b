import { z } from 'zod';
import type { PlanLimitCode } from './errors.ts';
import { clockTime, timeZone, weekday } from './fields.ts';
import { MIN_LENGTH_MIN, PLAN_LIMITS, type Plan } from './plans.ts';
import { VOICES, type VoiceId, voiceIdSchema } from './voices.ts';

export const showFormatSchema = z.enum(['solo', 'duo', 'guest']);
export type ShowFormat = z.infer<typeof showFormatSchema>;

const isDistinct = (values: unknown[]) => new Set(values).size === values.length;

export const showSettingsSchema = z
  .object({
    format: showFormatSchema,
    hostVoice: voiceIdSchema,
    cohostVoice: voiceIdSchema.nullable().default(null),
    guestPool: z.array(voiceIdSchema).refine(isDistinct, 'Name each guest once').default([]),
    lengthMin: z.int().min(MIN_LENGTH_MIN).max(PLAN_LIMITS.paid.maxLengthMin),
    days: z.array(weekday).min(1, 'Choose at least one day').refine(isDistinct, 'Name each day once'),
    deliveryTime: clockTime,
  })
  .refine((show) => show.format !== 'duo' || (show.cohostVoice !== null && show.cohostVoice !== show.hostVoice), {
    path: ['cohostVoice'],
    message: 'Two hosts need two different voices',
  })
  .refine(
    (show) => show.format !== 'guest' || (show.guestPool.length >= 2 && !show.guestPool.includes(show.hostVoice)),
    {
      path: ['guestPool'],
      message: 'Choose at least two guests other than the host',
    },
  );
export type ShowSettings = z.infer<typeof showSettingsSchema>;

/** The settings, and the zone if the listener has chosen another. */
export const showDraftSchema = showSettingsSchema.safeExtend({ timezone: timeZone.optional() });
export type ShowDraft = z.infer<typeof showDraftSchema>;

export const showSaveSchema = showDraftSchema.safeExtend({
  /** Rises with each save from one session. A save that arrives after a later one is refused. */
  sequence: z.int().positive().optional(),
  /** Puts the settings back, but only if this session's save with this sequence, or a later one, is what stands. */
  undoes: z.int().positive().optional(),
});

/** The voices that the show's format puts on air. */
export function voicesOnAir(show: ShowSettings): VoiceId[] {
  if (show.format === 'guest') return [show.hostVoice, ...show.guestPool];
  if (show.format === 'duo' && show.cohostVoice) return [show.hostVoice, show.cohostVoice];
  return [show.hostVoice];
}

/** The first limit of the plan that the settings go past, if any. */
export function exceededLimit(show: ShowSettings, plan: Plan): { code: PlanLimitCode; message: string } | null {
  const { maxLengthMin, maxDays, premiumPerWeek } = PLAN_LIMITS[plan];
  if (show.lengthMin > maxLengthMin) {
    return { code: 'limit_length', message: `Episodes over ${maxLengthMin} minutes need the paid plan.` };
  }
  if (show.days.length > maxDays) {
    return { code: 'limit_days', message: `More than ${maxDays} days a week needs the paid plan.` };
  }
  if (premiumPerWeek === 0 && voicesOnAir(show).some((voice) => VOICES[voice].tier === 'premium')) {
    return { code: 'limit_voices', message: 'Premium voices need the paid plan.' };
  }
  return null;
}

/** What onboarding suggests. The server prepares it for a newcomer until they have saved their own. */
export const FIRST_SHOW: ShowSettings = {
  format: 'duo',
  hostVoice: 'af_bella',
  cohostVoice: 'am_fenrir',
  guestPool: [],
  lengthMin: 5,
  days: [1, 3, 5],
  deliveryTime: '07:00',
};
