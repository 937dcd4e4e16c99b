import { rm } from 'node:fs/promises';
import { checksumOf, ensureModel, type ModelOptions, modelPath, seal, stateOf } from '../model-files/index.ts';
import { Child, waitForLock } from '../system/index.ts';
import type openTuner from './tune/tune.child.ts';

export const KOKORO = {
  repo: 'onnx-community/Kokoro-82M-v1.0-ONNX',
  path: 'onnx/model.onnx',
  revision: '1939ad2a8e416c0acfeecc08a694d14ef25f2231',
  sha256: '8fbea51ea711f2af382e88c833d9e288c6dc82ce5e98421ea61c058ce21a34cb',
  bytes: 325_532_232,
};

const TUNER = new URL('./tune/tune.child.ts', import.meta.url);
/** Raise the number with any change under ./tune, so that the model is made again. */
const TUNED = { repo: KOKORO.repo, path: 'daybrief/tuned-2' };

/** The path of the faster model that speech processes load. It is made from the download, and again if it is damaged. */
export async function ensureVoiceModel(options: ModelOptions): Promise<string> {
  const stem = modelPath(TUNED, options.modelsDir);
  const [graph, weights] = [`${stem}.onnx`, `${stem}.weights`];
  const isWhole = async () => (await stateOf(graph)) === 'whole' && (await stateOf(weights)) === 'whole';
  if (await isWhole()) return graph;

  await using _lock = await waitForLock(graph, options.signal);
  if (await isWhole()) return graph;
  const original = await ensureModel(KOKORO, options);
  // Running processes have the weights mapped, so they are replaced and not written over.
  for (const path of [graph, weights]) await rm(path, { force: true });
  await tune(original, graph, weights, options.signal);
  for (const path of [weights, graph]) await seal(path, await checksumOf(path));
  return graph;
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
