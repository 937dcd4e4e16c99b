// Keeps a copy of the app's own files, so that it opens offline. Account data and audio never pass through here.
const CACHE = 'daybrief-app';
const HOME = self.registration.scope;
const PAGE_PATIENCE_MS = 3000;

const isAppFile = (url) => url.startsWith(HOME);

/** The newest page if the network answers in time, else the copy. Every route is the same page. */
async function page() {
  const cache = await caches.open(CACHE);
  const copy = await cache.match(HOME);
  try {
    const signal = copy && AbortSignal.timeout(PAGE_PATIENCE_MS);
    const fresh = await fetch(HOME, { cache: 'no-cache', signal });
    if (!fresh.ok) return copy ?? fresh;
    // A new page names new bundles, and the old ones would pile up.
    if (copy && (await copy.clone().text()) !== (await fresh.clone().text())) {
      for (const request of await cache.keys()) await cache.delete(request);
    }
    await cache.put(HOME, fresh.clone());
    return fresh;
  } catch {
    return copy ?? Response.error();
  }
}

/** Bundles and fonts are named by their content, so a copy is never out of date. */
async function file(url) {
  const cache = await caches.open(CACHE);
  const copy = await cache.match(url, { ignoreVary: true });
  if (copy) return copy;
  const fresh = await fetch(url);
  if (fresh.status === 200) await cache.put(url, fresh.clone());
  return fresh;
}

self.addEventListener('install', (event) => event.waitUntil(page().then(() => self.skipWaiting())));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { mode, method, url } = event.request;
  if (method === 'GET' && isAppFile(url)) event.respondWith(mode === 'navigate' ? page() : file(url));
});

// The first visit loaded its files before this worker existed, and lists them.
self.addEventListener('message', (event) =>
  event.waitUntil(Promise.allSettled(event.data.filter(isAppFile).map(file))),
);

async function bringForward(destination) {
  const [open] = await self.clients.matchAll({ type: 'window' });
  const client = open ?? (await self.clients.openWindow(HOME));
  client?.postMessage(destination);
  await client?.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(bringForward({ ...event.notification.data, action: event.action }));
});
