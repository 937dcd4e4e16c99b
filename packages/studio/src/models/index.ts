import { join } from 'node:path';
import { makeFileOnce } from '../system/index.ts';
import { download } from './download.ts';
import type { ModelFile, ModelOptions } from './types.ts';

export type { ModelFile, ModelOptions };

/** Where a model file is kept, and where an operator may put it by hand. */
export function modelPath({ repo, path }: ModelFile, modelsDir: string): string {
  const steps = `${repo}/${path}`.split('/');
  if (steps.some((step) => !/^[^\\]+$/.test(step) || step === '..')) {
    throw new Error(`"${repo}/${path}" cannot name a model file`);
  }
  return join(modelsDir, ...steps);
}

/** The file's path, after downloading it if it is not there. Only a whole, checked download gets that name. */
export async function ensureModel(file: ModelFile, options: ModelOptions): Promise<string> {
  const path = modelPath(file, options.modelsDir);
  await makeFileOnce(path, (draft) => download(file, draft, options), options.signal);
  return path;
}

/** The runtime reports to its maker unless this variable is set before it loads. */
export function loadOnnxRuntime(): Promise<typeof import('onnxruntime-node')> {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
}
