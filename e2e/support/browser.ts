import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/opt/google/chrome/chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Google\\Chrome\\Application\\chrome.exe',
];

const onPath = (name: string) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name));

const executablePath = process.env.CHROME_PATH ?? [...NAMES.flatMap(onPath), ...USUAL_PLACES].find(existsSync);
const busDaemon = process.platform === 'linux' ? onPath('dbus-daemon').find(existsSync) : undefined;

const unless = (found: unknown, skip: string) => ({ skip: found || process.env.CI ? false : skip });

/** Options for `describe`. In CI nothing is skipped, so a missing program fails the run. */
export const NEEDS_BROWSER = unless(executablePath, 'no Chromium or Chrome was found: install one, or set CHROME_PATH');
export const NEEDS_MEDIA_KEYS = unless(busDaemon, "the system's media controls are tested through D-Bus, on Linux");

/** A session bus of the test's own, so that it cannot press play on the developer's music. */
async function startBus() {
  if (!busDaemon) return undefined;
  const daemon = spawn(busDaemon, ['--session', '--nofork', '--print-address'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  process.once('exit', () => daemon.kill());
  const [address] = await once(createInterface(daemon.stdout), 'line');
  return { address: String(address), stop: () => daemon.kill() };
}

export async function launchBrowser() {
  if (!executablePath) throw new Error('No Chromium or Chrome was found: install one, or set CHROME_PATH');
  const bus = await startBus();
  const browser = await chromium.launch({
    executablePath,
    env: { ...process.env, ...(bus && { DBUS_SESSION_BUS_ADDRESS: bus.address }) },
    // Pages can reach this machine and nothing else.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--no-proxy-server'],
  });
  return {
    browser,
    /** Where the browser's MPRIS player appears: give it to `dbus-send` as DBUS_SESSION_BUS_ADDRESS. */
    busAddress: bus?.address,
    close: () => browser.close().finally(() => bus?.stop()),
  };
}
