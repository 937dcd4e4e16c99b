import { type Notice, noticeSchema } from '@daybrief/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { call } from '../api/call';
import { ignoreApiError } from '../network/error';
import { storedState } from '../storage/storedState';

const schema = z.object({
  /** Those that Home shows as banners, until they are dismissed. */
  notices: z.array(noticeSchema),
  /** Null until this device has caught up for the first time. */
  lastId: z.int().nullable(),
  /** Dismissed here, which the server has not heard yet. */
  unsentDismissals: z.array(z.int()).default([]),
});

export const useNotices = storedState('account', 'notices', schema, {
  notices: [],
  lastId: null,
  unsentDismissals: [],
});

/** How long each kind stays on Home. An episode speaks for itself there. */
const BANNER_LIFE_MS: Record<Notice['kind'], number> = {
  code_received: millisecondsInDay,
  item_dropped: 7 * millisecondsInDay,
  plan_lapsed: 30 * millisecondsInDay,
  episode_ready: 0,
  episode_failed: 0,
};

const isBanner = ({ kind, createdAt, dismissed }: Notice) =>
  !dismissed && Math.max(0, Date.now() - Date.parse(createdAt)) < BANNER_LIFE_MS[kind];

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

function removeBanners(ids: number[]): void {
  useNotices.setState(({ notices }) => ({ notices: notices.filter(({ id }) => !ids.includes(id)) }));
}

/** At once on this device, and on the others when they next look. */
export function dismissNotices(ids: number[]): void {
  removeBanners(ids);
  useNotices.setState(({ unsentDismissals }) => ({ unsentDismissals: [...unsentDismissals, ...ids] }));
  void sendDismissals().catch(ignoreApiError);
}

async function sendDismissals(): Promise<void> {
  const ids = useNotices.getState().unsentDismissals;
  if (ids.length === 0) return;
  await call('dismissNotices', { body: { ids } }, { quiet: true });
  useNotices.setState((state) => ({ unsentDismissals: state.unsentDismissals.filter((id) => !ids.includes(id)) }));
}

async function fetchDismissals(): Promise<void> {
  const [oldest] = useNotices.getState().notices;
  if (!oldest) return;
  const fetched = await call('listNotices', { query: { after: oldest.id - 1 } }, { quiet: true });
  removeBanners(fetched.filter(({ dismissed }) => dismissed).map(({ id }) => id));
}

/** Never rejects, and asks nothing while there is no banner. */
export async function syncDismissals(): Promise<void> {
  await Promise.all([sendDismissals(), fetchDismissals()]).catch(ignoreApiError);
}

export const noticeHandlers = new Set<(notice: Notice) => void>();

export function onNotice(handler: (notice: Notice) => void): () => void {
  noticeHandlers.add(handler);
  return () => noticeHandlers.delete(handler);
}
