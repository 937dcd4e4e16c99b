import { type EpisodeOptions, openStudio, type StudioSettings } from '@daybrief/studio';
import { answerParent, settingsFromParent } from './parent-process.ts';
import type { StudioCalls, StudioEvents } from './studio.ts';

const studio = openStudio(settingsFromParent<StudioSettings>());
const inHand = new Map<number, AbortController>();

async function track<Result>(callId: number, work: (options: EpisodeOptions) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  inHand.set(callId, controller);
  try {
    return await work({
      signal: controller.signal,
      onProgress: (progress) => parent.progress.asEvent(callId, progress),
    });
  } finally {
    inHand.delete(callId);
  }
}

const calls: StudioCalls = {
  record: (callId, request) => track(callId, (options) => studio.record(request, options)),
  prepare: (callId, request) => track(callId, (options) => studio.prepare(request, options)),
  abort: (callId) => inHand.get(callId)?.abort(),
  downloadModels: () => studio.downloadModels(),
  forget: (scope) => studio.forget(scope),
  sweep: (cutoff) => studio.sweep(cutoff),
};

const parent = answerParent<StudioEvents, StudioCalls>(calls, () => studio.close());
