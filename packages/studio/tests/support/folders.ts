import { mkdtempSync, rmSync } from 'node:fs';
import { homedir, tmpdir } from 'node:os';
import { join } from 'node:path';

const userCache = process.env.XDG_CACHE_HOME ?? join(homedir(), '.cache');

export const modelsDir = process.env.MODELS_DIR ?? join(userCache, 'daybrief', 'models');

/** One cache for every test that speaks, so that a line is rendered once for the whole suite. */
export const sharedCacheDir = join(userCache, 'daybrief', 'test-cache');

/** A new empty folder, deleted when the process ends. */
export function scratchDir(): string {
  const folder = mkdtempSync(join(tmpdir(), 'daybrief-test-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
