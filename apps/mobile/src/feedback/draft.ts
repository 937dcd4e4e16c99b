import { MAX_FEEDBACK_LENGTH } from '@daybrief/contract';
import { z } from 'zod';
import { call } from '../api/call';
import { newId } from '../api/newId';
import { toast } from '../components';
import { useOffers } from '../steering/offers';
import { storedState } from '../storage/storedState';
import { keepWhileUnsent } from '../storage/unsent';

const EMPTY = { text: '', viaDictation: false, id: undefined };

/** Stored, so that closing the app does not lose it. */
export const useFeedbackDraft = storedState(
  'account',
  'feedback',
  // The id is that of a try whose answer never came, and holds for as long as the text does.
  z.object({ text: z.string(), viaDictation: z.boolean(), id: z.string().optional() }),
  EMPTY,
);

// Only what the listener tried to send outlives the session. A mere draft must not stay on a signed-out device.
keepWhileUnsent({ keys: () => (useFeedbackDraft.getState().id ? ['feedback'] : []) });

export function hasDraftToLose(): boolean {
  const { text, id } = useFeedbackDraft.getState();
  return text.trim() !== '' && !id;
}

/** Correcting dictated words keeps them dictated; clearing the box starts afresh. */
export function typeFeedback(text: string): void {
  useFeedbackDraft.setState(text ? { text, id: undefined } : EMPTY);
}

export function dictateAfter(typed: string, utterance: string): void {
  const text = `${typed.trimEnd()} ${utterance.trim()}`.trimStart().slice(0, MAX_FEEDBACK_LENGTH);
  useFeedbackDraft.setState({ text, viaDictation: true, id: undefined });
}

export async function sendFeedback(): Promise<void> {
  useFeedbackDraft.setState(({ id = newId() }) => ({ id }));
  const body = useFeedbackDraft.getState();
  const { offers } = await call('sendFeedback', { body });
  useOffers.setState({ offers });
  if (useFeedbackDraft.getState().text === body.text) useFeedbackDraft.setState(EMPTY);
  toast('Thanks for your feedback');
}
