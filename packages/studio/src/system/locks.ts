import { mkdir, open, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';

const POLL_MS = 50;

/** The sole right to `path` among all processes, unless another has it. The system frees it when a process dies. */
export async function takeLock(path: string): Promise<AsyncDisposable | undefined> {
  const lockPath = `${path}.lock`;
  await mkdir(dirname(path), { recursive: true });
  await using held = new AsyncDisposableStack();
  const file = held.use(await open(lockPath, 'a'));
  if (!tryLock(file.fd)) return undefined;
  // The last holder deletes the file as it lets go, and a lock on a deleted file keeps nobody out.
  const named = await stat(lockPath).catch(() => undefined);
  if (named?.ino !== (await file.stat()).ino) return undefined;
  held.defer(() => rm(lockPath, { force: true }));
  return held.move();
}

export async function waitForLock(path: string, signal?: AbortSignal): Promise<AsyncDisposable> {
  for (;;) {
    const lock = await takeLock(path);
    if (lock) return lock;
    await sleep(POLL_MS, undefined, { signal });
  }
}
