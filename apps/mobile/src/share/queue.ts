import { nameOfAddress, type SharedItem } from '@daybrief/contract';
import { z } from 'zod';
import { call, FETCHING_CALL_MS } from '../api/call';
import { newId } from '../api/newId';
import { resource } from '../api/resource';
import { toast } from '../components';
import { ApiError } from '../network/error';
import { storedState } from '../storage/storedState';
import { keepWhileUnsent } from '../storage/unsent';
import { type Article, articleSchema, useIncomingShare } from './incoming';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** One with a `refusal` is sent no more, and stays in view until the listener removes it or tries again. */
const queuedSchema = articleSchema.extend({ id: z.string(), refusal: z.string().optional() });
type Queued = z.infer<typeof queuedSchema>;

type Outcome = 'sent' | 'queued' | { refusal: string };

export const sharedItems = resource('listSharedItems');

/** Each keeps the id that it was queued with, so the server adds it once however often it is sent. */
export const useShareQueue = storedState('account', 'shareQueue', z.object({ items: z.array(queuedSchema) }), {
  items: [],
});

const queued = () => useShareQueue.getState().items;

keepWhileUnsent({
  keys() {
    const { article } = useIncomingShare.getState();
    const isUnanswered = article !== null && !queued().some(({ url }) => url === article.url);
    return [...(queued().length > 0 ? ['shareQueue'] : []), ...(isUnanswered ? ['incomingShare'] : [])];
  },
});

export const nameOf = ({ title, url }: Article) => title ?? nameOfAddress(url);

export function unqueue(id: string): void {
  useShareQueue.setState({ items: queued().filter((item) => item.id !== id) });
}

/** Stores the article before sending it, so that nothing is lost if the app stops on the way. */
export async function shareArticle({ url, title, text }: Article): Promise<Outcome> {
  const earlier = queued().find((item) => item.url === url);
  const item = { url, title, text, id: earlier?.id ?? newId() };
  useShareQueue.setState({ items: [...queued().filter((other) => other !== earlier), item] });
  const outcome = await send(item);
  // The caller shows the refusal. One that was already in view stays there.
  if (typeof outcome === 'object' && !earlier) unqueue(item.id);
  return outcome;
}

const underWay = new Set<string>();
let isFlushing = false;

export async function flushShareQueue(): Promise<void> {
  if (isFlushing) return;
  isFlushing = true;
  try {
    for (const item of queued()) {
      if (item.refusal || underWay.has(item.id) || !queued().includes(item)) continue;
      const outcome = await send(item);
      if (typeof outcome === 'object') toast(`${nameOf(item)} was not added. ${outcome.refusal}`, 'error');
    }
  } finally {
    isFlushing = false;
  }
}

/** Tries again, ever less often, for as long as something is unsent. Returns the way to stop. */
export function retryWhileQueued(): () => void {
  let waitMs = FIRST_RETRY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function plan(): void {
    clearTimeout(timer);
    if (queued().every(({ refusal }) => refusal)) return;
    timer = setTimeout(() => {
      waitMs = Math.min(waitMs * 2, LONGEST_RETRY_MS);
      plan();
      void flushShareQueue();
    }, waitMs);
  }

  plan();
  const unsubscribe = useShareQueue.subscribe(() => {
    waitMs = FIRST_RETRY_MS;
    plan();
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

async function send({ id, url, title, text = url }: Queued): Promise<Outcome> {
  underWay.add(id);
  try {
    const options = { quiet: true, timeoutMs: FETCHING_CALL_MS };
    const added = await call('shareItem', { body: { id, url: text, title } }, options);
    unqueue(id);
    if (added.consumedByEpisodeId === null)
      sharedItems.update((list) => [...list.filter((item) => item.id !== added.id), added]);
    return 'sent';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // A proxy's error page, which has no code of ours, says nothing about the share.
    if (!error.isRefusal || error.status === 401 || error.code === 'unreachable') return 'queued';
    const refusal = error.message;
    useShareQueue.setState({ items: queued().map((item) => (item.id === id ? { ...item, refusal } : item)) });
    return { refusal };
  } finally {
    underWay.delete(id);
  }
}

export async function deleteSharedItem({ id }: SharedItem): Promise<void> {
  await call('deleteSharedItem', { params: { id } });
  sharedItems.update((list) => list.filter((item) => item.id !== id));
}
