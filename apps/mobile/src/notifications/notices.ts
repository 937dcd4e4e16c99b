import { type Notice, noticeSchema } from '@daybrief/contract';
import { z } from 'zod';
import { storedState } from '../storage/storedState';

const schema = z.object({
  /** Those that Home shows as banners, until they are dismissed. */
  notices: z.array(noticeSchema),
  /** Null until this device has caught up for the first time. */
  lastId: z.int().nullable(),
});

export const useNotices = storedState('account', 'notices', schema, { notices: [], lastId: null });

const DAY_MS = 24 * 3600 * 1000;

/** How long each kind stays on Home. An episode speaks for itself there. */
const BANNER_LIFE_MS: Record<Notice['kind'], number> = {
  code_received: DAY_MS,
  item_dropped: 7 * DAY_MS,
  plan_lapsed: 30 * DAY_MS,
  episode_ready: 0,
  episode_failed: 0,
};

const isBanner = ({ kind, createdAt }: Notice) =>
  Math.max(0, Date.now() - Date.parse(createdAt)) < BANNER_LIFE_MS[kind];

/** Stores a reply from the server, and gives the notices in it that this device had not seen. */
export function takeNotices(fetched: Notice[]): Notice[] {
  const { notices, lastId } = useNotices.getState();
  const unseen = fetched.filter(({ id }) => id > (lastId ?? 0));
  if (unseen.length > 0 || lastId === null || !notices.every(isBanner)) {
    useNotices.setState({
      notices: [...notices, ...unseen].filter(isBanner),
      lastId: unseen.at(-1)?.id ?? lastId ?? 0,
    });
  }
  return unseen;
}

export function dismissNotice(id: number): void {
  useNotices.setState(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) }));
}

export const noticeHandlers = new Set<(notice: Notice) => void>();

export function onNotice(handler: (notice: Notice) => void): () => void {
  noticeHandlers.add(handler);
  return () => noticeHandlers.delete(handler);
}
