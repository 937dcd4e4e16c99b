import type { SharedItem } from '@daybrief/contract';
import { getRandomBytes } from 'expo-crypto';
import { z } from 'zod';
import { call, FETCHING_CALL_MS } from '../api/call';
import { ApiError } from '../api/error';
import { resource } from '../api/resource';
import { toast } from '../components';
import { hostOf } from '../sources/rules';
import { storedState } from '../storage/storedState';
import { type Article, articleSchema } from './incoming';

const queuedSchema = articleSchema.extend({ id: z.string() });
type Queued = z.infer<typeof queuedSchema>;

export const sharedItems = resource('listSharedItems');

/** Each keeps the id that it was queued with, so the server adds it once however often it is sent. */
export const useShareQueue = storedState('account', 'shareQueue', z.object({ items: z.array(queuedSchema) }), {
  items: [],
});

export function unqueue(id: string): void {
  useShareQueue.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
}

/** Stores the article before sending it, so that nothing is lost if the app stops on the way. */
export function shareArticle(article: Article) {
  const { items } = useShareQueue.getState();
  const item = items.find(({ url }) => url === article.url) ?? { ...article, id: newId() };
  if (!items.includes(item)) useShareQueue.setState({ items: [...items, item] });
  return send(item);
}

let flushing = false;

export async function flushShareQueue(): Promise<void> {
  if (flushing) return;
  flushing = true;
  try {
    for (const item of useShareQueue.getState().items) {
      if ((await send(item)) === 'queued') break;
    }
  } finally {
    flushing = false;
  }
}

async function send(item: Queued): Promise<'sent' | 'queued' | 'refused'> {
  try {
    const added = await call('shareItem', { body: item }, { quiet: true, timeoutMs: FETCHING_CALL_MS });
    unqueue(item.id);
    if (added.consumedByEpisodeId === null)
      sharedItems.update((list) => [...list.filter(({ id }) => id !== added.id), added]);
    return 'sent';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!error.isRefusal) return 'queued';
    unqueue(item.id);
    toast(`${hostOf(item.url)} was not added. ${error.message}`, 'error');
    return 'refused';
  }
}

export async function deleteSharedItem({ id }: SharedItem): Promise<void> {
  await call('deleteSharedItem', { params: { id } });
  sharedItems.update((list) => list.filter((item) => item.id !== id));
}

/** A version 4 UUID. Browsers withhold `randomUUID` from pages served over plain HTTP, as on a home network. */
function newId(): string {
  const hex = Array.from(getRandomBytes(15), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
