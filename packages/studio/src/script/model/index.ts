import { stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { ensureModel, type ModelOptions } from '../../models/index.ts';
import type { Story } from '../../types.ts';
import type { StoryScript } from '../types.ts';
import { applyOffers } from './accept.ts';
import { locateModel } from './locate.ts';
import { ModelProcess } from './process.ts';
import { readReply } from './prompt.ts';

export interface RewriterSettings extends Pick<ModelOptions, 'modelsDir' | 'onDownload'> {
  /** A GGUF file, a hub model, or `none`. Defaults to the standard model. */
  writerModel?: string;
  /** Defaults to one a core. */
  writerThreads?: number;
}

export interface RewriteOptions {
  depth: number;
  deadline: Date;
  signal?: AbortSignal;
}

export interface Rewriter {
  /** The model's name when it is on disk, fits in memory and loads. Never downloads. */
  available(): Promise<string | null>;
  download(): Promise<void>;
  /** The script with its first `depth` facts reworded; null when there was no time or the model failed. */
  rewrite(story: Story, script: StoryScript, options: RewriteOptions): Promise<StoryScript | null>;
  close(): Promise<void>;
}

/** The runtime keeps the file and a rearranged copy of its weights. */
const MEMORY_PER_BYTE = 2.2;
const LINES_A_PROMPT = 6;
const LOAD_MS = 60_000;
const STORY_MS = 10 * 60_000;
const REST_AFTER_FAILURE_MS = 10 * 60_000;

export function openRewriter(settings: RewriterSettings): Rewriter {
  const location = locateModel(settings.writerModel, settings.modelsDir);
  const model = new ModelProcess(location?.path ?? '', settings.writerThreads ?? availableParallelism());
  const oneAtATime = pLimit(1);
  const closing = new AbortController();
  let hasLoaded = false;
  let restsUntil = 0;

  async function canRun(): Promise<boolean> {
    if (!location || closing.signal.aborted || Date.now() < restsUntil) return false;
    if (model.isRunning) return true;
    const file = await stat(location.path).catch(() => null);
    return file !== null && file.size * MEMORY_PER_BYTE <= process.availableMemory();
  }

  /** Runs a task in its turn. A stop ends the wait for that turn too; a failure rests the model for a while. */
  async function attempt<T>(stop: AbortSignal, task: () => Promise<T>): Promise<T | null> {
    const stopped = Promise.withResolvers<null>();
    const onStop = () => stopped.resolve(null);
    stop.addEventListener('abort', onStop);
    const work = oneAtATime(async () => (!stop.aborted && (await canRun()) ? task() : null)).catch(() => {
      if (!stop.aborted) restsUntil = Date.now() + REST_AFTER_FAILURE_MS;
      return null;
    });
    return Promise.race([work, stopped.promise]).finally(() => stop.removeEventListener('abort', onStop));
  }

  async function offersFor(lines: string[], stop: AbortSignal): Promise<(string | undefined)[]> {
    const offers: (string | undefined)[] = [];
    for (let start = 0; start < lines.length; start += LINES_A_PROMPT) {
      const batch = lines.slice(start, start + LINES_A_PROMPT);
      const reworded = readReply(await model.ask(batch, stop), batch.length);
      offers.push(...batch.map((_, index) => reworded[index]));
    }
    return offers;
  }

  return {
    async available() {
      if (!location || !(await canRun())) return null;
      hasLoaded ||= (await attempt(closing.signal, () => model.start(AbortSignal.timeout(LOAD_MS)))) !== null;
      return hasLoaded ? location.name : null;
    },

    async download() {
      if (!location) return;
      const { modelsDir, onDownload } = settings;
      if (location.hubFile) await ensureModel(location.hubFile, { modelsDir, onDownload, signal: closing.signal });
      else if (!(await stat(location.path).catch(() => null)))
        throw new Error(`There is no writer model at ${location.path}`);
    },

    async rewrite(story, script, { depth, deadline, signal }) {
      signal?.throwIfAborted();
      const timeLeft = Math.min(deadline.getTime() - Date.now(), STORY_MS);
      if (!location || timeLeft <= 0) return null;
      const stop = AbortSignal.any([AbortSignal.timeout(timeLeft), closing.signal, ...(signal ? [signal] : [])]);
      const lines = script.facts.slice(0, depth).map((fact) => fact.text);
      const offers = await attempt(stop, () => offersFor(lines, stop));
      signal?.throwIfAborted();
      return offers && applyOffers(story, script, offers, location.name);
    },

    async close() {
      closing.abort();
      await model.stop();
    },
  };
}
