import { stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { ensureModel, type ModelOptions } from '../model-files/index.ts';
import { Child } from '../system/index.ts';
import { PUBLIC_SCOPE } from '../types.ts';
import { locateModel } from './locate.ts';
import type open from './model.child.ts';
import type { LanguageModel } from './types.ts';

export type * from './types.ts';

export interface ModelSettings extends Pick<ModelOptions, 'modelsDir' | 'onDownload'> {
  cacheDir: string;
  /** A GGUF file, a hub model, or `none`. Defaults to the standard model. */
  writerModel?: string;
  /** Defaults to one a core. */
  writerThreads?: number;
  onWarning?: (message: string) => void;
}

/** The one language model that all of a process's shows take turns with. */
export interface ModelHost {
  name: string;
  /** The model, until `stop`. */
  until(stop: AbortSignal): LanguageModel;
  /** Loads the model if need be, and says whether it can be used. */
  load(stop: AbortSignal): Promise<boolean>;
  /** Keeps the model off the cores during `work`. Threads that fight for them slow both sides badly. */
  standAside<T>(work: Promise<T>): Promise<T>;
  download(): Promise<void>;
  close(): Promise<void>;
}

/** The weights, and room to think in. */
const MEMORY_PER_BYTE = 1.6;
const IDLE_MS = 90_000;
/** No call takes nearly this long, even the first, on a small machine. */
const CALL_MS = 5 * 60_000;
const REST_AFTER_FAILURE_MS = 10 * 60_000;

/** Null when the operator wants none. Nothing is loaded before the first call. */
export function openModel(settings: ModelSettings): ModelHost | null {
  const { modelsDir, cacheDir, onDownload, onWarning, writerThreads = availableParallelism() } = settings;
  const location = locateModel(settings.writerModel, modelsDir);
  if (!location) return null;
  const { name, path, hubFile } = location;
  const child = new Child<typeof open>({
    name: 'language model',
    entry: new URL('./model.child.ts', import.meta.url),
    settings: { modelPath: path, threads: writerThreads, promptsDir: join(cacheDir, PUBLIC_SCOPE, 'prompts') },
    priority: 'belowNormal',
    idleMs: IDLE_MS,
  });
  const oneAtATime = pLimit(1);
  const otherWork = new Set<Promise<unknown>>();
  const closing = new AbortController();
  let restsUntil = 0;

  /** A hub model that is not there yet is still on its way, and whoever fetches it reports on that. */
  async function isReady(): Promise<boolean> {
    if (Date.now() < restsUntil) return false;
    if (child.isRunning) return true;
    const file = await stat(path).catch(() => null);
    if (!file && hubFile) return false;
    if (!file) throw new Error(`There is no file at ${path}.`);
    if (file.size * MEMORY_PER_BYTE > process.availableMemory())
      throw new Error('There is too little free memory for it.');
    return true;
  }

  async function inTurn<T>(stop: AbortSignal, call: (signal: AbortSignal) => Promise<T>): Promise<T | null> {
    try {
      if (stop.aborted || !(await isReady())) return null;
      while (otherWork.size > 0) await Promise.allSettled(otherWork);
      return stop.aborted ? null : await call(AbortSignal.timeout(CALL_MS));
    } catch (error) {
      restsUntil = Date.now() + REST_AFTER_FAILURE_MS;
      await child.stop();
      const { message, cause } = error as Error;
      const reason = [message, cause instanceof Error ? cause.message : cause].filter(Boolean).join(' ');
      if (!closing.signal.aborted)
        onWarning?.(`The language model ${name} cannot be used, so stories are written plainly. ${reason}`);
      return null;
    }
  }

  /** A stop ends the wait at once. The call in hand runs on, since cutting it short would cost a reload. */
  async function ask<T>(stop: AbortSignal, call: (signal: AbortSignal) => Promise<T>): Promise<T | null> {
    if (stop.aborted) return null;
    const stopped = Promise.withResolvers<null>();
    const own = AbortSignal.any([stop, closing.signal]);
    const leave = () => stopped.resolve(null);
    own.addEventListener('abort', leave);
    return Promise.race([oneAtATime(() => inTurn(own, call)), stopped.promise]).finally(() =>
      own.removeEventListener('abort', leave),
    );
  }

  return {
    name,
    until: (stop) => ({
      name,
      choose: (prompt, input, options) =>
        ask(stop, (signal) => child.call('choose', { prompt, input, options }, { signal })),
      finishLine: (prompt, continuation) =>
        ask(stop, (signal) => child.call('finishLine', { prompt, continuation }, { signal })),
    }),
    load: async (stop) => (await ask(stop, (signal) => child.start(signal))) !== null,
    standAside(work) {
      otherWork.add(work);
      return work.finally(() => otherWork.delete(work));
    },
    async download() {
      if (hubFile) await ensureModel(hubFile, { modelsDir, onDownload, signal: closing.signal });
      else if (!(await stat(path).catch(() => null))) throw new Error(`There is no writer model at ${path}`);
    },
    async close() {
      closing.abort();
      await child.close();
    },
  };
}
