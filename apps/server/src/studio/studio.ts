import type { EpisodeOptions, EpisodeRequest, Progress, Recording, Studio, StudioSettings } from '@daybrief/studio';
import { Child } from './child-process.ts';

export type ServerStudio = Omit<Studio, 'script'>;

/** Signals and callbacks cannot cross to another process, so a call is named by a number. */
export interface StudioCalls extends Pick<Studio, 'downloadModels' | 'forget' | 'sweep'> {
  record(callId: number, request: EpisodeRequest): Promise<Recording>;
  prepare(callId: number, request: EpisodeRequest): Promise<void>;
  abort(callId: number): void;
}

export interface StudioEvents {
  progress(callId: number, progress: Progress): void;
}

/** The studio in a child process, where a crash or a long render cannot stall the API. */
export function openStudioProcess(settings: StudioSettings): ServerStudio {
  const watchers = new Map<number, EpisodeOptions['onProgress']>();
  const child = new Child<StudioCalls, StudioEvents>(new URL('./studio.child.ts', import.meta.url), settings, {
    progress: (callId, progress) => watchers.get(callId)?.(progress),
  });
  let lastCallId = 0;

  async function track<Result>({ onProgress, signal }: EpisodeOptions, call: (callId: number) => Promise<Result>) {
    signal?.throwIfAborted();
    const callId = ++lastCallId;
    const { rpc } = child;
    const abort = () => rpc.abort(callId).catch(() => {});
    watchers.set(callId, onProgress);
    signal?.addEventListener('abort', abort);
    try {
      return await call(callId);
    } finally {
      watchers.delete(callId);
      signal?.removeEventListener('abort', abort);
    }
  }

  return {
    record: (request, options = {}) => track(options, (callId) => child.rpc.record(callId, request)),
    prepare: (request, options = {}) => track(options, (callId) => child.rpc.prepare(callId, request)),
    downloadModels: async () => child.rpc.downloadModels(),
    forget: async (scope) => child.rpc.forget(scope),
    sweep: async (cutoff) => child.rpc.sweep(cutoff),
    close: () => child.close(),
  };
}
