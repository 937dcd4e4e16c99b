import { basename, resolve } from 'node:path';
import { type ModelFile, modelPath } from '../model-files/index.ts';

const DEFAULT_MODEL = 'hf:ggml-org/SmolLM3-3B-GGUF/SmolLM3-Q4_K_M.gguf';
const HUB_MODEL = /^hf:(?<repo>[\w.-]+\/(?<name>[\w.-]+))(?::(?<quantization>\w+)|\/(?<path>.+\.gguf))$/i;

export interface ModelLocation {
  name: string;
  path: string;
  /** Where to fetch it from, unless it is the operator's own file. */
  hubFile?: ModelFile;
}

const nameOf = (path: string) => basename(path).replace(/\.gguf$/i, '');

/** The model that a setting names; null for `none`. */
export function locateModel(setting: string | undefined, modelsDir: string): ModelLocation | null {
  const model = setting?.trim() || DEFAULT_MODEL;
  if (model.toLowerCase() === 'none') return null;
  if (!model.startsWith('hf:')) return { name: nameOf(model), path: resolve(model) };
  const { repo, name = '', quantization, path } = HUB_MODEL.exec(model)?.groups ?? {};
  if (!repo) {
    throw new Error(
      `The writer model "${model}" should look like hf:OWNER/REPO:QUANTIZATION or hf:OWNER/REPO/FILE.gguf`,
    );
  }
  const hubFile = { repo, path: path ?? `${name.replace(/-GGUF$/i, '')}-${quantization}.gguf` };
  return { name: nameOf(hubFile.path), path: modelPath(hubFile, modelsDir), hubFile };
}
