import type { Episode, Notice } from '@daybrief/contract';
import type { Destination, Message, Reminder } from './types.ts';

/** An episode ready within this long of its time was there for a listener who answered the reminder. */
const ON_TIME_MS = 60_000;
const STALE_AFTER_MS = 24 * 3600 * 1000;

type EpisodeFacts = Pick<Episode, 'id' | 'title' | 'status' | 'scheduledFor'>;

const deliveryId = (atMs: number) => `delivery-${atMs}`;

export const episodeDueAt = <Found extends EpisodeFacts>(episodes: Found[], atMs: number) =>
  episodes.find((episode) => Date.parse(episode.scheduledFor) === atMs);

function readyMessage(episode: EpisodeFacts): Message {
  return {
    id: deliveryId(Date.parse(episode.scheduledFor)),
    title: 'Your episode is ready',
    body: episode.title,
    destination: { to: 'episode', episodeId: episode.id },
  };
}

/** One reminder for each delivery. It says "ready" only if this device has seen the episode ready. */
export function remindersFor(deliveriesMs: number[], episodes: EpisodeFacts[]): Reminder[] {
  return deliveriesMs.flatMap((atMs): Reminder[] => {
    const episode = episodeDueAt(episodes, atMs);
    if (episode?.status === 'ready') return [{ ...readyMessage(episode), atMs }];
    // Its failure notice has spoken for it.
    if (episode?.status === 'failed') return [];
    const words = { title: 'Time for your Daybrief', body: 'Open the app to check for today’s episode.' };
    return [{ id: deliveryId(atMs), ...words, destination: { to: 'delivery', atMs }, atMs }];
  });
}

const HEADINGS: Record<Exclude<Notice['kind'], 'episode_ready'>, [title: string, destination: Destination]> = {
  episode_failed: ['Your episode could not be made', { to: 'library' }],
  code_received: ['Verification code received', { to: 'codes' }],
  plan_lapsed: ['Your plan has ended', { to: 'home' }],
  item_dropped: ['An item was left out', { to: 'home' }],
};

interface Circumstances {
  episode: EpisodeFacts | undefined;
  /** The deliveries, past and coming, for which a reminder was set. */
  remindedMs: number[];
  nowMs: number;
}

/** What to show for a notice now, or null if it is stale or a reminder speaks for it. */
export function messageFor(notice: Notice, { episode, remindedMs, nowMs }: Circumstances): Message | null {
  const createdAtMs = Date.parse(notice.createdAt);
  if (nowMs - createdAtMs > STALE_AFTER_MS) return null;
  if (notice.kind === 'episode_failed' && episode && episode.status !== 'failed') return null;
  if (notice.kind !== 'episode_ready') {
    const [title, destination] = HEADINGS[notice.kind];
    return { id: `notice-${notice.id}`, title, body: notice.message, destination };
  }
  if (!episode) return null;
  const dueAtMs = Date.parse(episode.scheduledFor);
  const isSpokenFor = remindedMs.includes(dueAtMs) && createdAtMs <= dueAtMs + ON_TIME_MS;
  return isSpokenFor ? null : readyMessage(episode);
}
