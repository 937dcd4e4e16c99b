import { createHash } from 'node:crypto';
import { readdir, readFile, rm, stat, utimes } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { crc32 } from 'node:zlib';
import { ifMissing, waitForLock, writeWhole } from '../system/index.ts';
import type { Scope } from '../types.ts';

/** A worker that has held a lock this long may be frozen, and doing the work twice is better than waiting for ever. */
const LOCK_PATIENCE_MS = 3 * 60_000;
const CHECKSUM_BYTES = 4;

/** Where a piece of work is kept. `key` is any JSON that decides its content, versions included. */
export interface CacheKey {
  scope: Scope;
  kind: 'articles' | 'stories' | 'clips' | 'vectors';
  key: unknown;
}

/** Finished work on disk, shared by every process that is given the same folder. */
export class DiskCache {
  readonly #folder: string;
  readonly #making = new Map<string, Promise<Buffer>>();

  constructor(folder: string) {
    this.#folder = folder;
  }

  /** An entry that is damaged in any way counts as missing, and so is made again. */
  async find(cacheKey: CacheKey): Promise<Buffer | undefined> {
    const path = this.#pathOf(cacheKey);
    const stored = await readFile(path).catch(() => undefined);
    const bytes = stored?.subarray(CHECKSUM_BYTES);
    if (!bytes || !stored?.subarray(0, CHECKSUM_BYTES).equals(checksumOf(path, bytes))) return undefined;
    const now = new Date();
    await utimes(path, now, now).catch(ifMissing);
    return bytes;
  }

  /** What is kept under the key. However many callers and processes ask, `make` runs once. */
  async once(cacheKey: CacheKey, make: () => Promise<Uint8Array>): Promise<Buffer> {
    const found = await this.find(cacheKey);
    if (found) return found;
    const path = this.#pathOf(cacheKey);
    const making = this.#making.get(path) ?? this.#makeLocked(cacheKey, make).finally(() => this.#making.delete(path));
    this.#making.set(path, making);
    return making;
  }

  async onceJson<T>(cacheKey: CacheKey, make: () => Promise<T>): Promise<T> {
    const bytes = await this.once(cacheKey, async () => Buffer.from(JSON.stringify(await make())));
    return JSON.parse(bytes.toString());
  }

  async forget(scope: Scope): Promise<void> {
    await rm(this.#folderOf(scope), { recursive: true, force: true, maxRetries: 3 });
  }

  /** Deletes all that nobody has used since `cutoff`, with the leftovers of killed processes. */
  async sweep(cutoff: Date): Promise<void> {
    const entries = await readdir(this.#folder, { recursive: true, withFileTypes: true }).catch(ifMissing);
    for (const entry of entries ?? []) {
      if (!entry.isFile()) continue;
      const path = join(entry.parentPath, entry.name);
      const status = await stat(path).catch(ifMissing);
      if (status && status.mtime < cutoff) await rm(path, { force: true });
    }
  }

  /** The system frees the lock of a killed process, so nobody waits for work that will never come. */
  async #makeLocked(cacheKey: CacheKey, make: () => Promise<Uint8Array>): Promise<Buffer> {
    const path = this.#pathOf(cacheKey);
    await using _lock = await waitForLock(path, AbortSignal.timeout(LOCK_PATIENCE_MS)).catch((error) => {
      if (error.name !== 'AbortError') throw error;
      return undefined;
    });
    const found = await this.find(cacheKey);
    if (found) return found;
    const bytes = Buffer.from(await make());
    // A file cannot be renamed over damage that has the form of a folder.
    await rm(path, { recursive: true, force: true });
    await writeWhole(path, Buffer.concat([checksumOf(path, bytes), bytes]));
    return bytes;
  }

  #folderOf(scope: Scope): string {
    if (!/^[\w-]+$/.test(scope)) throw new Error(`"${scope}" cannot name a scope`);
    return join(this.#folder, scope);
  }

  #pathOf({ scope, kind, key }: CacheKey): string {
    const name = createHash('sha256').update(JSON.stringify(key)).digest('hex').slice(0, 32);
    return join(this.#folderOf(scope), kind, name);
  }
}

/** It covers the name too, so that neither zeros nor another entry's bytes pass for an entry. */
function checksumOf(path: string, bytes: Uint8Array): Buffer {
  const checksum = Buffer.alloc(CHECKSUM_BYTES);
  checksum.writeUInt32BE(crc32(bytes, crc32(basename(path))));
  return checksum;
}
