import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';

const LOCK_POLL_MS = 100;

/**
 * Has one of all the processes that ask write a draft, which takes the name `path` when it is complete.
 * A failed attempt's draft stays, for the next attempt to continue.
 */
export async function makeFileOnce(
  path: string,
  write: (draft: string) => Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  if (existsSync(path)) return;
  await mkdir(dirname(path), { recursive: true });
  await using lock = await open(`${path}.lock`, 'a');
  while (!tryLock(lock.fd)) await sleep(LOCK_POLL_MS, undefined, { signal });
  if (!existsSync(path)) {
    await write(`${path}.part`);
    await rename(`${path}.part`, path);
  }
  // Only after success: while the file is missing, all who ask have to meet at the same lock.
  await rm(`${path}.lock`, { force: true });
}
