import { FRAME_BYTES, FRAME_SEC } from '../mix/mp3.ts';
import type { Slot } from '../shelf.ts';
import { ensureVoiceModel, KOKORO } from './model.ts';
import { affordableProcesses, Pool } from './pool.ts';
import { ClipQueue } from './queue.ts';
import { loadPronunciations, spokenForm } from './spoken/index.ts';
import type { Clip, ClipLine, Speech, SpeechSettings } from './types.ts';
import { VOICE_SPEEDS } from './voices.ts';

export { estimateSec } from './estimate.ts';
export type { Clip, ClipLine, Speech, SpeechSettings } from './types.ts';

/** Raise it when the same words would sound different: phonemes, trimming, level or encoding. */
const CLIP_VERSION = 3;

const clipOf = (frames: Uint8Array): Clip => ({ frames, durationSec: (frames.length / FRAME_BYTES) * FRAME_SEC });

export function openSpeech(settings: SpeechSettings): Speech {
  const { shelf, modelsDir, onDownload } = settings;
  const pronunciations = loadPronunciations(settings.pronunciationsFile);
  const processes = settings.processes ?? affordableProcesses();
  const closing = new AbortController();
  const ensureModel = () => ensureVoiceModel({ modelsDir, onDownload, signal: closing.signal });
  const pool = new Pool(ensureModel);
  const queue = new ClipQueue(shelf, processes, (utterance) => pool.say(utterance));

  function orderFor({ text, voice, scope }: ClipLine) {
    const spoken = spokenForm(text, pronunciations);
    const slot: Slot = { scope, kind: 'clips', key: [CLIP_VERSION, KOKORO.sha256, voice, VOICE_SPEEDS[voice], spoken] };
    return { slot, utterance: { spoken, voice } };
  }

  return {
    async clip(line, { dueAt, signal }) {
      signal?.throwIfAborted();
      const order = orderFor(line);
      return clipOf((await shelf.find(order.slot)) ?? (await queue.add(order, dueAt, signal)));
    },
    async findClip(line) {
      const frames = await shelf.find(orderFor(line).slot);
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
