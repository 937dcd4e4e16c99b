import { openModel } from '@daybrief/studio/language-model';
import { modelsDir, sharedCacheDir } from '../../packages/studio/tests/support/folders.ts';

export const MODEL_SETTINGS = {
  modelsDir,
  writerModel: process.env.WRITER_MODEL,
  writerThreads: Number(process.env.WRITER_THREADS) || undefined,
  onWarning(message: string): never {
    throw new Error(message);
  },
};

/** The model that `WRITER_MODEL` names, downloaded if need be; null for `none`. */
export async function openJudgedModel() {
  const host = openModel({ ...MODEL_SETTINGS, cacheDir: sharedCacheDir });
  await host?.download();
  return host && { model: host.until(new AbortController().signal), [Symbol.asyncDispose]: host.close };
}

export function share<T>(all: T[], counts: (one: T) => unknown): string {
  const count = all.filter(counts).length;
  return `${count} of ${all.length} (${Math.round((100 * count) / Math.max(1, all.length))}%)`;
}
