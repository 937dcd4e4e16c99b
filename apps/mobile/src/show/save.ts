import { type ShowDraft, type ShowSettings, showSaveSchema } from '@daybrief/contract';
import { z } from 'zod';
import { amendAccount, refreshAccount } from '../account/refresh';
import { call } from '../api/call';
import { ApiError, ignoreApiError } from '../network/error';
import { onSignOut, useSession } from '../session/store';
import { storedValue } from '../storage/storedValue';
import { outlook, showSettings } from './data';

const lastSequence = storedValue('account', 'showSequence', z.number());
const owedUndo = storedValue('account', 'showUndo', showSaveSchema);

/** Saves that have had no answer. Any of them may have taken effect, or may yet. */
let unanswered: { since: number; movesZone: boolean; control: AbortController } | undefined;

onSignOut(() => {
  unanswered = undefined;
});

function nextSequence(): number {
  const sequence = Math.max(Date.now(), (lastSequence.get() ?? 0) + 1);
  lastSequence.set(sequence);
  return sequence;
}

async function take(show: ShowSettings, timezone?: string): Promise<void> {
  showSettings.set(show);
  // Better no promise than one from the old schedule, should the new one not arrive.
  outlook.update((old) => ({ ...old, deliveries: [] }));
  amendAccount({ onboarded: true, ...(timezone && { timezone }) });
  await outlook.refresh({ quiet: true });
}

export async function saveShow(draft: ShowDraft): Promise<void> {
  const sequence = nextSequence();
  unanswered ??= { since: sequence, movesZone: false, control: new AbortController() };
  unanswered.movesZone ||= draft.timezone !== undefined;
  const show = await call('saveShowSettings', { body: { ...draft, sequence } }, { signal: unanswered.control.signal });
  unanswered = undefined;
  owedUndo.remove();
  await take(show, draft.timezone);
}

/** For when the form is left: a save that had no answer must not take effect behind the listener's back. */
export function abandonSaves(): void {
  const show = showSettings.cache.getState().data;
  if (!unanswered || !show) return;
  const { since, movesZone, control } = unanswered;
  unanswered = undefined;
  control.abort();
  const earlier = owedUndo.get();
  const timezone = movesZone ? useSession.getState().account?.timezone : undefined;
  owedUndo.set({ timezone, ...show, undoes: since, ...earlier, sequence: nextSequence() });
  void sendUndo();
}

/** Kept until the server has answered it. Never rejects. */
export async function sendUndo(): Promise<void> {
  const body = owedUndo.get();
  if (!body) return;
  const isStillOwed = () => owedUndo.get()?.sequence === body.sequence;
  try {
    const show = await call('saveShowSettings', { body }, { quiet: true });
    if (!isStillOwed()) return;
    owedUndo.remove();
    await Promise.all([take(show), refreshAccount()]);
  } catch (error) {
    ignoreApiError(error);
    if (error instanceof ApiError && error.isRefusal && isStillOwed()) owedUndo.remove();
  }
}
