import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { DiskCache } from '../cache/index.ts';
import { ensureModel, loadOnnxRuntime, type ModelOptions } from '../model-files/index.ts';
import type { Scope } from '../types.ts';

const repo = 'Xenova/all-MiniLM-L6-v2';
const revision = '751bff37182d3f1213fa05d7196b954e230abad9';
const WEIGHTS = {
  repo,
  revision,
  path: 'onnx/model_quantized.onnx',
  sha256: 'afdb6f1a0e45b715d0bb9b11772f032c399babd23bfc31fed1c170afc848bdb1',
};
const VOCABULARY = {
  repo,
  revision,
  path: 'tokenizer.json',
  sha256: 'da0e79933b9ed51798a3ae27893d3c5fa4a201126cef75586296df9b4d2c62a0',
};
const DIMENSIONS = 384;
const MAX_TOKENS = 96;
const MAX_THREADS = 4;

export type Vector = Float32Array;

/** The cosine of two unit vectors. */
export function similarity(a: Vector, b: Vector): number {
  let sum = 0;
  for (let index = 0; index < DIMENSIONS; index++) sum += (a[index] as number) * (b[index] as number);
  return sum;
}

type ModelSettings = Pick<ModelOptions, 'modelsDir' | 'onDownload'>;

/** Turns text into a unit vector of its meaning. The model loads only when a text is new. */
export class Embedder {
  readonly #cache: DiskCache;
  readonly #settings: ModelSettings;
  readonly #recent = new LRUCache<string, Vector>({ max: 20_000 });
  readonly #limit = pLimit(16);
  #model: ReturnType<typeof loadModel> | undefined;

  constructor(cache: DiskCache, settings: ModelSettings) {
    this.#cache = cache;
    this.#settings = settings;
  }

  async embed(text: string, scope: Scope): Promise<Vector> {
    const known = this.#recent.get(text);
    if (known) return known;
    const cacheKey = { scope, kind: 'vectors', key: [WEIGHTS.sha256, text] } as const;
    const bytes = await this.#limit(() => this.#cache.once(cacheKey, async () => (await this.load())(text)));
    const vector = new Float32Array(new Uint8Array(bytes).buffer);
    this.#recent.set(text, vector);
    return vector;
  }

  /** For text that is looked at once, where keeping the vector would cost more than making it. */
  readonly embedOnce = async (text: string): Promise<Vector> =>
    new Float32Array((await (await this.load())(text)).buffer);

  load(): ReturnType<typeof loadModel> {
    this.#model ??= loadModel(this.#settings).catch((error) => {
      this.#model = undefined;
      throw error;
    });
    return this.#model;
  }
}

async function loadModel(settings: ModelSettings): Promise<(text: string) => Promise<Uint8Array>> {
  const vocabulary = await ensureModel(VOCABULARY, settings);
  const weights = await ensureModel(WEIGHTS, settings);
  const [runtime, { Tokenizer }] = await Promise.all([loadOnnxRuntime(), import('@huggingface/tokenizers')]);
  const tokenizer = new Tokenizer(JSON.parse(await readFile(vocabulary, 'utf8')), {});
  const session = await runtime.InferenceSession.create(weights, {
    intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  const row = (values: number[]) => new runtime.Tensor('int64', BigInt64Array.from(values, BigInt), [1, values.length]);

  // One text a call: this model quantises over a whole batch, so a text's vector would depend on its neighbours.
  return async (text) => {
    const ids: number[] = tokenizer.encode(text).ids.slice(0, MAX_TOKENS);
    const output = await session.run({
      input_ids: row(ids),
      attention_mask: row(ids.map(() => 1)),
      token_type_ids: row(ids.map(() => 0)),
    });
    return new Uint8Array(unitMean(output.last_hidden_state?.data as Float32Array).buffer);
  };
}

function unitMean(tokenVectors: Float32Array): Vector {
  const sum = new Float32Array(DIMENSIONS);
  tokenVectors.forEach((value, index) => {
    sum[index % DIMENSIONS] = (sum[index % DIMENSIONS] as number) + value;
  });
  const length = Math.hypot(...sum);
  return sum.map((value) => value / length);
}
