import type { Episode } from '@daybrief/contract';
import { millisecondsInMinute } from 'date-fns/constants';

/** Beyond the server's estimate. It is longer than a hidden tab's timers are held back. */
const MARGIN_MS = 2 * millisecondsInMinute;
const PAST_KEPT = 3;

export type EpisodeFacts = Pick<Episode, 'id' | 'title' | 'status' | 'scheduledFor' | 'progress'>;

/** A delivery's one notification. Once `firesMs` has passed, the listener has had it. */
export interface Planned {
  dueMs: number;
  firesMs: number;
}

export const episodeDueAt = <Found extends EpisodeFacts>(episodes: Found[], atMs: number) =>
  episodes.find((episode) => Date.parse(episode.scheduledFor) === atMs);

/**
 * When each delivery is announced. While its episode is seen being made, the reminder keeps moving past the time
 * that is left, so it fires only if the app has stopped looking. A delivery that is left out is announced by the
 * server's notice: it failed, or it became ready late with its reminder unspent.
 */
export function planReminders(
  before: Planned[],
  comingMs: number[],
  episodes: EpisodeFacts[],
  nowMs: number,
): Planned[] {
  const spent = before.filter(({ firesMs }) => firesMs <= nowMs).slice(-PAST_KEPT);
  const overdueMs = before.filter(({ dueMs, firesMs }) => dueMs <= nowMs && firesMs > nowMs).map(({ dueMs }) => dueMs);

  const waiting = [...overdueMs, ...comingMs.filter((dueMs) => dueMs > nowMs)].flatMap((dueMs) => {
    const episode = episodeDueAt(episodes, dueMs);
    if (!episode || episode.status === 'ready') return dueMs > nowMs ? [{ dueMs, firesMs: dueMs }] : [];
    const expectedMs = nowMs + (episode.progress?.secondsLeft ?? 0) * 1000 + MARGIN_MS;
    return [{ dueMs, firesMs: Math.max(dueMs, Math.ceil(expectedMs / millisecondsInMinute) * millisecondsInMinute) }];
  });
  return [...spent, ...waiting].filter(({ dueMs }) => episodeDueAt(episodes, dueMs)?.status !== 'failed');
}
