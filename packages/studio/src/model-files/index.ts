import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { waitForLock } from '../system/index.ts';
import { download } from './download.ts';
import { seal, stateOf } from './seal.ts';
import type { ModelFile, ModelOptions } from './types.ts';

export { checksumOf, findDamagedModels, seal, stateOf } from './seal.ts';
export type { ModelFile, ModelOptions };

/** Where a model file is kept, and where an operator may put it by hand. */
export function modelPath({ repo, path }: ModelFile, modelsDir: string): string {
  const steps = `${repo}/${path}`.split('/');
  if (steps.some((step) => !/^[^\\]+$/.test(step) || step === '..')) {
    throw new Error(`"${repo}/${path}" cannot name a model file`);
  }
  return join(modelsDir, ...steps);
}

/** The file's path, after downloading it if it is missing or damaged. Only a whole, checked download gets that name. */
export async function ensureModel(file: ModelFile, options: ModelOptions): Promise<string> {
  const path = modelPath(file, options.modelsDir);
  const isUsable = (state: string) => state === 'whole' || state === 'unchecked';
  if (isUsable(await stateOf(path, file.sha256))) return path;

  await using _lock = await waitForLock(path, options.signal);
  const state = await stateOf(path, file.sha256);
  if (isUsable(state)) return path;
  const draft = `${path}.part`;
  const sha256 = await download(file, draft, options).catch((cause: Error) => {
    throw state === 'damaged' && !options.signal?.aborted
      ? new Error(`${path} is damaged. ${cause.message}`, { cause })
      : cause;
  });
  await seal(path, sha256, draft);
  await rename(draft, path);
  return path;
}

/** The runtime reports to its maker unless this variable is set before it loads. */
export function loadOnnxRuntime(): Promise<typeof import('onnxruntime-node')> {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
}
