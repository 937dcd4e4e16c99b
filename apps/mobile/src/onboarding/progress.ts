import { FIRST_SHOW, type ShowDraft, showDraftSchema, weekday } from '@daybrief/contract';
import { z } from 'zod';
import { storedState } from '../storage/storedState';

/** A draft may break the rules that saved settings keep, as when no day is chosen yet. */
const draftSchema: z.ZodType<ShowDraft> = z.object({
  ...showDraftSchema.shape,
  days: z.array(weekday),
});

/** Stored, so that a restart finds the listener at their step, with their choices. */
export const useOnboarding = storedState('account', 'onboarding', z.object({ step: z.int(), show: draftSchema }), {
  step: 1,
  show: FIRST_SHOW,
});

export const setStep = (step: number) => useOnboarding.setState({ step });
export const setShow = (show: ShowDraft) => useOnboarding.setState({ show });
