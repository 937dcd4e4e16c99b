import type { AudioFiles } from './types.ts';

const CACHE = 'daybrief-episodes';
const keyOf = (episodeId: string) => `/downloads/${episodeId}.mp3`;

/** One address for each file, so that the engine can tell that the player already holds it. */
const blobUrls = new Map<string, string>();

export const audioFiles: AudioFiles = {
  async save(episodeId, url, signal) {
    const response = await fetch(url, { signal, cache: 'no-store' });
    // A Wi-Fi sign-in page answers any address with 200.
    if (!response.ok || !response.headers.get('content-type')?.startsWith('audio/')) {
      throw new Error('The download is not an episode');
    }
    await (await caches.open(CACHE)).put(keyOf(episodeId), response);
  },
  async urlOf(episodeId) {
    if (!blobUrls.has(episodeId)) {
      const response = await caches.match(keyOf(episodeId), { cacheName: CACHE });
      if (response) blobUrls.set(episodeId, URL.createObjectURL(await response.blob()));
    }
    return blobUrls.get(episodeId) ?? null;
  },
  async remove(episodeId) {
    // The address is not revoked, since the player may be in the middle of it.
    blobUrls.delete(episodeId);
    await (await caches.open(CACHE)).delete(keyOf(episodeId));
  },
  async removeAll() {
    for (const url of blobUrls.values()) URL.revokeObjectURL(url);
    blobUrls.clear();
    // Browsers give no cache to a page served over plain HTTP from another machine.
    await globalThis.caches?.delete(CACHE);
  },
};
