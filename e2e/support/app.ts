import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import type { BrowserContext, BrowserContextOptions, Page } from 'playwright-core';
import { type Listener, startServer, type TestServer } from '../../apps/server/tests/support/index.ts';
import { launchBrowser } from './browser.ts';

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'UTC',
  locale: 'en-US',
  permissions: ['notifications', 'clipboard-read', 'clipboard-write', 'microphone'],
};

export interface OpenOptions extends BrowserContextOptions {
  /** Under /app. */
  path?: string;
  /** Runs before the page loads, to add a script or a route. */
  prepare?: (context: BrowserContext) => Promise<unknown>;
}

/** How the app's storage appears in a browser's localStorage. */
export const storedAs = (scope: 'account' | 'device', key: string, value: unknown) => ({
  name: `${scope}\\${key}`,
  value: JSON.stringify({ version: 1, value }),
});

/** Call inside `describe`: starts the real server and a browser for it, and closes each test's devices after it. */
export function setUpApp(serverOptions?: Parameters<typeof startServer>[0]) {
  let server: TestServer;
  let chromium: Awaited<ReturnType<typeof launchBrowser>>;
  const devices: BrowserContext[] = [];
  const crashes: string[] = [];

  before(async () => {
    chromium = await launchBrowser();
    server = await startServer(serverOptions);
  });
  afterEach(async () => {
    await Promise.all(devices.splice(0).map((device) => device.close()));
    assert.deepEqual(crashes.splice(0), [], 'the page threw');
  });
  after(() => Promise.all([chromium?.close(), server?.stop()]));

  /** Opens the app on a new phone-sized device, signed in as `listener` if there is one. */
  async function open(listener: Listener | null, { path = '/', prepare, ...options }: OpenOptions = {}): Promise<Page> {
    const session = listener && { token: listener.token, account: await listener.api.getAccount() };
    const localStorage = session ? [storedAs('account', 'session', session)] : [];
    const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
    const device = await chromium.browser.newContext({ ...PHONE, storageState, ...options });
    devices.push(device);
    device.on('weberror', (failure) => crashes.push(failure.error().stack ?? failure.error().message));
    await prepare?.(device);
    const page = await device.newPage();
    await page.goto(`${server.url}/app${path}`);
    return page;
  }

  return {
    open,
    get server() {
      return server;
    },
    get busAddress() {
      return chromium.busAddress;
    },
  };
}
