import { MAX_FEEDBACK_LENGTH } from '@daybrief/contract';
import { z } from 'zod';
import { call } from '../api/call';
import { toast } from '../components';
import { storedState } from '../storage/storedState';

const EMPTY = { text: '', viaDictation: false };

/** Stored, so that closing the app does not lose it. */
export const useFeedbackDraft = storedState(
  'account',
  'feedback',
  z.object({ text: z.string(), viaDictation: z.boolean() }),
  EMPTY,
);

/** Correcting dictated words keeps them dictated; clearing the box starts afresh. */
export function typeFeedback(text: string): void {
  useFeedbackDraft.setState(text ? { text } : EMPTY);
}

export function dictateAfter(typed: string, utterance: string): void {
  const text = `${typed.trimEnd()} ${utterance.trim()}`.trimStart().slice(0, MAX_FEEDBACK_LENGTH);
  useFeedbackDraft.setState({ text, viaDictation: true });
}

export async function sendFeedback(): Promise<void> {
  const body = useFeedbackDraft.getState();
  await call('sendFeedback', { body });
  if (useFeedbackDraft.getState().text === body.text) useFeedbackDraft.setState(EMPTY);
  toast('Thanks for your feedback');
}
