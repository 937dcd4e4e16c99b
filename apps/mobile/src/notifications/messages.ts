import type { Notice } from '@daybrief/contract';
import { type EpisodeFacts, episodeDueAt, type Planned } from './plan.ts';
import type { Destination, Message, Reminder } from './types.ts';

const STALE_AFTER_MS = 24 * 3600 * 1000;

const deliveryId = (atMs: number) => `delivery-${atMs}`;

function readyMessage(episode: EpisodeFacts): Message {
  return {
    id: deliveryId(Date.parse(episode.scheduledFor)),
    title: 'Your episode is ready',
    body: episode.title,
    destination: { to: 'episode', episodeId: episode.id },
  };
}

/** A reminder says "ready" only if this device has seen the episode ready. */
export function reminderFor({ dueMs, firesMs }: Planned, episodes: EpisodeFacts[]): Reminder {
  const episode = episodeDueAt(episodes, dueMs);
  if (episode?.status === 'ready') return { ...readyMessage(episode), atMs: firesMs };
  const words = { title: 'Time for your Daybrief', body: 'Open the app to check for today’s episode.' };
  return { id: deliveryId(dueMs), ...words, destination: { to: 'delivery', atMs: dueMs }, atMs: firesMs };
}

const HEADINGS: Record<Exclude<Notice['kind'], 'episode_ready'>, [title: string, destination: Destination]> = {
  episode_failed: ['Your episode could not be made', { to: 'library' }],
  code_received: ['Verification code received', { to: 'codes' }],
  plan_lapsed: ['Your plan has ended', { to: 'home' }],
  item_dropped: ['An item was left out', { to: 'home' }],
};

/** Some confirmations hold a link and no code, which only the server's wording tells. */
export const headingOf = ({ message }: Notice) =>
  message.startsWith('Your confirmation link') ? 'Confirmation link received' : HEADINGS.code_received[0];

interface Circumstances {
  episode: EpisodeFacts | undefined;
  planned: Planned[];
  nowMs: number;
}

/** What to show for a notice now, or null if it is stale or a reminder speaks for it. */
export function messageFor(notice: Notice, { episode, planned, nowMs }: Circumstances): Message | null {
  if (notice.dismissed || nowMs - Date.parse(notice.createdAt) > STALE_AFTER_MS) return null;
  if (notice.kind === 'episode_failed' && episode && episode.status !== 'failed') return null;
  if (notice.kind !== 'episode_ready') {
    const [heading, destination] = HEADINGS[notice.kind];
    const title = notice.kind === 'code_received' ? headingOf(notice) : heading;
    return { id: `notice-${notice.id}`, title, body: notice.message, destination };
  }
  if (!episode) return null;
  const isSpokenFor = planned.some(({ dueMs }) => dueMs === Date.parse(episode.scheduledFor));
  return isSpokenFor ? null : readyMessage(episode);
}
