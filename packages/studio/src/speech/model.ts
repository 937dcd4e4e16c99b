import { ensureModel, type ModelOptions } from '../models/index.ts';

export const KOKORO = {
  repo: 'onnx-community/Kokoro-82M-v1.0-ONNX',
  path: 'onnx/model.onnx',
  sha256: '8fbea51ea711f2af382e88c833d9e288c6dc82ce5e98421ea61c058ce21a34cb',
  bytes: 325_532_232,
};

/** The path of the model that speech processes load. */
export function ensureVoiceModel(options: ModelOptions): Promise<string> {
  return ensureModel(KOKORO, options);
}
