import type { Notice } from '@daybrief/contract';
import { refreshAccount } from '../account/refresh';
import { call, SLOW_CALL_MS } from '../api/call';
import { refreshEpisodes } from '../episodes/actions';
import { findEpisode } from '../episodes/store';
import { ignoreApiError } from '../network/error';
import { clock } from '../playback/positions';
import { useSession } from '../session/store';
import { messageFor } from './messages.ts';
import { noticeHandlers, takeNotices, useNotices } from './notices';
import { plannedReminders, setReminders } from './reminders';
import { tray } from './tray';

const WAIT_SEC = 25;
const RETRY_AFTER_MS = 5000;

async function announce(notices: Notice[]): Promise<void> {
  const { token } = useSession.getState();
  await Promise.all([refreshEpisodes(), refreshAccount()]);
  await setReminders();
  for (const notice of notices) {
    if (token !== useSession.getState().token) return;
    for (const handler of noticeHandlers) handler(notice);
    const circumstances = {
      episode: findEpisode(notice.episodeId),
      planned: plannedReminders(),
      nowMs: Date.now(),
    };
    const message = messageFor(notice, circumstances);
    if (message) await tray.show(message).catch(console.warn);
  }
}

/** Fetches and shows what is new. Says whether the server answered. */
export async function receiveNotices(waitSec = 0, signal?: AbortSignal): Promise<boolean> {
  const { lastId } = useNotices.getState();
  const query = { after: lastId ?? 0, waitSec: lastId === null ? 0 : waitSec };
  const options = { quiet: true, signal, timeoutMs: waitSec * 1000 + SLOW_CALL_MS };
  const fetched = await call('listNotices', { query }, options).catch(ignoreApiError);
  if (!fetched) return false;
  const unseen = takeNotices(fetched);
  // What happened before this device signed in is not news.
  if (lastId !== null && unseen.length > 0) await announce(unseen);
  return true;
}

/** Keeps a request open at the server, so that a notice arrives as it is made. */
export async function listenForNotices(signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const wasAnswered = await receiveNotices(WAIT_SEC, signal);
    if (!wasAnswered && !signal.aborted) await clock.sleep(RETRY_AFTER_MS);
  }
}
