import { randomUUID } from 'node:crypto';
import { closeSync, fsyncSync, openSync } from 'node:fs';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

type Content = Uint8Array | string;

/** No file takes its name until all are on the disk, so a reader never sees half of one and a full disk changes nothing. */
export async function writeTogether(files: Map<string, Content>, mode?: number): Promise<void> {
  const ending = `.${randomUUID()}.part`;
  try {
    for (const [path, content] of files) await writeFile(path + ending, content, { mode, flush: true });
    for (const path of files.keys()) await rename(path + ending, path);
  } finally {
    for (const path of files.keys()) await rm(path + ending, { force: true });
  }
}

export const writeWhole = (path: string, content: Content, mode?: number) =>
  writeTogether(new Map([[path, content]]), mode);

/** The same for a new folder, which `fill` makes under another name. The caller holds the lock on `path`. */
export async function writeWholeFolder(path: string, fill: (draft: string) => Promise<void>): Promise<void> {
  const draft = `${path}.part`;
  await rm(draft, { recursive: true, force: true });
  await fill(draft);
  for (const name of await readdir(draft, { recursive: true })) syncPath(join(draft, name));
  syncPath(draft);
  await rename(draft, path);
}

/** Waits until a file, or a folder's list of names, is on the disk. */
export function syncPath(path: string): void {
  // Windows can neither open a folder nor flush a file that is open for reading.
  if (process.platform === 'win32') return;
  const descriptor = openSync(path, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** For `catch`: a file that is not there gives undefined. */
export function ifMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}
