import { ensureModel, type ModelOptions, modelPath } from '../models/index.ts';
import { Child, makeFileOnce } from '../system/index.ts';
import type openTuner from './tune/tune.child.ts';

export const KOKORO = {
  repo: 'onnx-community/Kokoro-82M-v1.0-ONNX',
  path: 'onnx/model.onnx',
  sha256: '8fbea51ea711f2af382e88c833d9e288c6dc82ce5e98421ea61c058ce21a34cb',
  bytes: 325_532_232,
};

const TUNER = new URL('./tune/tune.child.ts', import.meta.url);
/** Raise the number with any change under ./tune, so that the model is made again. */
const TUNED = { repo: KOKORO.repo, path: 'daybrief/tuned-1' };

/** The path of the faster model that speech processes load. It is made once, from the download. */
export async function ensureVoiceModel(options: ModelOptions): Promise<string> {
  const stem = modelPath(TUNED, options.modelsDir);
  const write = async (draft: string) =>
    tune(await ensureModel(KOKORO, options), draft, `${stem}.weights`, options.signal);
  // The graph gets its name last, so its weights are whole whenever it is there.
  await makeFileOnce(`${stem}.onnx`, write, options.signal);
  return `${stem}.onnx`;
}

async function tune(original: string, graphPath: string, weightsPath: string, signal?: AbortSignal): Promise<void> {
  const child = new Child<typeof openTuner>({ name: 'tuning', entry: TUNER, settings: undefined, busySec: 300 });
  const stop = () => child.close();
  signal?.throwIfAborted();
  signal?.addEventListener('abort', stop);
  try {
    await child.call('tune', [original, graphPath, weightsPath]);
  } catch (cause) {
    throw new Error(`Could not prepare the voices from ${original}: ${(cause as Error).message}`, { cause });
  } finally {
    signal?.removeEventListener('abort', stop);
    await stop();
  }
}
