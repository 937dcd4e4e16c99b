import type { BrowserContext, Page } from 'playwright-core';

/**
 * A headless browser has no notification tray, so this records what it is asked to show.
 * Polling `getNotifications` will not do: Chromium forgets a notification that is still being shown then.
 */
export function recordTray() {
  const shown: { title: string; body: string; data: unknown; actions?: { action: string; title: string }[] }[] = [];
  return {
    texts: () => shown.map(({ title, body }) => [title, body]),
    async prepare(device: BrowserContext): Promise<void> {
      await device.exposeFunction('notified', (notification: (typeof shown)[number]) => shown.push(notification));
      await device.addInitScript(`
        Object.defineProperty(Notification, 'permission', { value: 'granted' });
        if (isSecureContext) {
          ServiceWorkerRegistration.prototype.showNotification = (title, options) => notified({ title, ...options });
        }
      `);
    },
    /** Raises a click on the latest one, or on its button, inside the service worker, as the desktop would. */
    async tapLatest(page: Page, button?: string): Promise<void> {
      const action = shown.at(-1)?.actions?.find(({ title }) => title === button)?.action ?? '';
      const [worker] = page.context().serviceWorkers();
      await worker?.evaluate(`dispatchEvent(Object.assign(new Event('notificationclick'), {
        notification: { data: ${JSON.stringify(shown.at(-1)?.data)}, close() {} },
        action: '${action}',
        waitUntil() {},
      }))`);
    },
  };
}
