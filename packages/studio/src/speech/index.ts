import type { CacheKey } from '../cache/index.ts';
import { FRAME_BYTES, FRAME_SEC } from '../mp3/index.ts';
import type { Clip } from '../types.ts';
import { affordableProcesses, Pool } from './pool.ts';
import { ClipQueue } from './queue.ts';
import { loadPronunciations, spokenForm } from './spoken/index.ts';
import type { ClipLine, Speech, SpeechSettings } from './types.ts';
import { ensureVoiceModel, KOKORO } from './voice-model.ts';
import { VOICE_SPEEDS } from './voices.ts';

export { estimateSec } from './estimate.ts';
export type { Speech, SpeechSettings } from './types.ts';

/** Raise it when the same words would sound different: phonemes, trimming, level or encoding. */
const CLIP_VERSION = 3;

const clipOf = (frames: Uint8Array): Clip => ({ frames, durationSec: (frames.length / FRAME_BYTES) * FRAME_SEC });

export function openSpeech(settings: SpeechSettings): Speech {
  const { cache, modelsDir, onDownload } = settings;
  const pronunciations = loadPronunciations(settings.pronunciationsFile);
  const processes = settings.processes ?? affordableProcesses();
  const closing = new AbortController();
  const ensureModel = () => ensureVoiceModel({ modelsDir, onDownload, signal: closing.signal });
  const pool = new Pool(ensureModel);
  const queue = new ClipQueue(cache, processes, (utterance) => pool.say(utterance));

  function orderFor({ text, voice, scope }: ClipLine) {
    const spoken = spokenForm(text, pronunciations);
    const cacheKey: CacheKey = {
      scope,
      kind: 'clips',
      key: [CLIP_VERSION, KOKORO.sha256, voice, VOICE_SPEEDS[voice], spoken],
    };
    return { cacheKey, utterance: { spoken, voice } };
  }

  return {
    async clip(line, { dueAt, signal }) {
      signal?.throwIfAborted();
      const order = orderFor(line);
      return clipOf((await cache.find(order.cacheKey)) ?? (await queue.add(order, dueAt, signal)));
    },
    async findClip(line) {
      const frames = await cache.find(orderFor(line).cacheKey);
      return frames && clipOf(frames);
    },
    warmUp() {
      pool.warmUp(processes).catch(() => {});
    },
    async download() {
      await ensureModel();
    },
    async close() {
      const reason = new Error('Speech has been closed');
      queue.close(reason);
      closing.abort(reason);
      await pool.close(reason);
    },
  };
}
