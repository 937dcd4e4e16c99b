// Exports the web app to apps/mobile/dist, unless it is already built from these sources.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { waitForLock } from '@daybrief/studio/system';

const root = join(import.meta.dirname, '..');
const app = join(root, 'apps/mobile');
const dist = join(app, 'dist');
const work = join(app, '.expo/web-build');
const STAMP = '.sources';

const SOURCES = [
  'package-lock.json',
  'patches/*',
  'packages/contract/src/**',
  'apps/mobile/{app,assets,public,src}/**',
  'apps/mobile/{index.ts,app.json,babel.config.cjs,package.json}',
];

/** Metro writes these into the bundle, and does not count them when it reuses its cache. */
const settings = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

function fingerprint(): string {
  const hash = createHash('sha256').update(settings);
  for (const path of globSync(SOURCES, { cwd: root }).sort()) {
    if (statSync(join(root, path)).isFile()) hash.update(`\0${path}\0`).update(readFileSync(join(root, path)));
  }
  return hash.digest('hex');
}

const read = (file: string) => (existsSync(file) ? readFileSync(file, 'utf8') : undefined);

function exportTo(folder: string): void {
  const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
  const lastSettings = join(work, 'settings');
  const clear = (read(lastSettings) ?? '[]') === settings ? [] : ['--clear'];
  const { status } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', folder, ...clear],
    {
      cwd: app,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      // Standard output is kept for the results of the command that called this.
      stdio: ['ignore', 2, 2],
    },
  );
  if (status !== 0) {
    console.error('The web app did not build.');
    process.exit(status ?? 1);
  }
  writeFileSync(lastSettings, settings);
}

/** A running server sees the old app or the new one, never half of each. */
function swapIn(folder: string): void {
  const old = join(work, 'old');
  rmSync(old, { recursive: true, force: true });
  if (existsSync(dist)) renameSync(dist, old);
  renameSync(folder, dist);
  rmSync(old, { recursive: true, force: true });
}

await using _lock = await waitForLock(join(work, 'build'));

const sources = fingerprint();
if (read(join(dist, STAMP)) !== sources) {
  console.error('Building the web app. The first time takes about a minute…');
  const fresh = join(work, 'new');
  exportTo(fresh);
  writeFileSync(join(fresh, STAMP), sources);
  swapIn(fresh);
}
