/** Starts the service worker in public/sw.js, which lets the app open offline. */
export function keepOfflineCopy(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  void navigator.serviceWorker
    .register(`${process.env.EXPO_BASE_URL}/sw.js`)
    .then(() => navigator.serviceWorker.ready)
    .then(({ active }) => {
      const report = (loaded: PerformanceObserverEntryList) =>
        active?.postMessage(loaded.getEntries().map(({ name }) => name));
      new PerformanceObserver(report).observe({ type: 'resource', buffered: true });
    })
    // A browser that refuses workers still runs the app, online.
    .catch(() => {});
}
