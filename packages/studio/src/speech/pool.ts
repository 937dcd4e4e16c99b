import { availableParallelism, totalmem } from 'node:os';
import { LRUCache } from 'lru-cache';
import { Child } from '../system/index.ts';
import type openSpeaker from './speaker.child.ts';
import type { Utterance } from './types.ts';

/** A process's own memory at its longest utterance. The weights, which all share, are part of the reserve. */
const PROCESS_BYTES = 0.8e9;
const RESERVED_BYTES = 1.6e9;

const SPEAKER = {
  name: 'speech',
  entry: new URL('./speaker.child.ts', import.meta.url),
  // Speech fills every core, and a request that waits behind it is noticed long before a later clip is.
  priority: 'belowNormal',
  idleMs: 60_000,
  busySec: 120,
} as const;

/** The voices work, but not on these words. */
class UnspeakableError extends Error {
  override readonly name = 'UnspeakableError';
}

type Speaker = Child<typeof openSpeaker>;

/** One process a core, as far as the machine's or the container's memory allows. */
export function affordableProcesses(): number {
  const memory = Math.min(totalmem(), process.constrainedMemory() || Number.POSITIVE_INFINITY);
  return Math.max(1, Math.min(availableParallelism(), Math.floor((memory - RESERVED_BYTES) / PROCESS_BYTES)));
}

/** Speech processes, started as they are needed and stopped when idle. The caller bounds how many speak at once. */
export class Pool {
  readonly #ensureModel: () => Promise<string>;
  readonly #speakers: Speaker[] = [];
  readonly #busy = new Set<Speaker>();
  /** Remembered, so that words that hang a process do not take one again for each listener. */
  readonly #unspeakable = new LRUCache<string, Error>({ max: 100, ttl: 3_600_000 });
  #model: Promise<string> | undefined;
  #closed: Error | undefined;

  constructor(ensureModel: () => Promise<string>) {
    this.#ensureModel = ensureModel;
  }

  /** A process that crashes or hangs is replaced, and the words get one more try. */
  async say(utterance: Utterance): Promise<Uint8Array> {
    const model = await this.#modelPath();
    const known = this.#unspeakable.get(utterance.spoken);
    if (known) throw known;
    // The first that is free, so that the others can reach their idle time.
    const speaker = this.#speakers.find((one) => !this.#busy.has(one)) ?? this.#add(model);
    this.#busy.add(speaker);
    try {
      return await speaker.call('say', utterance).catch(async () => {
        await speaker.stop();
        return this.#tryAgain(speaker, utterance);
      });
    } finally {
      this.#busy.delete(speaker);
    }
  }

  async warmUp(count: number): Promise<void> {
    const model = await this.#modelPath();
    while (this.#speakers.length < count) this.#add(model);
    await Promise.all(this.#speakers.map((speaker) => speaker.start()));
  }

  async close(reason: Error): Promise<void> {
    this.#closed = reason;
    await Promise.all(this.#speakers.map((speaker) => speaker.close()));
  }

  /** Blames the words only if the voices then manage other words. */
  async #tryAgain(speaker: Speaker, utterance: Utterance): Promise<Uint8Array> {
    try {
      return await speaker.call('say', utterance);
    } catch (cause) {
      const message = `A line could not be voiced: ${(cause as Error).message}`;
      await speaker.call('say', { ...utterance, spoken: 'Yes.' }).catch(() => {
        throw new Error(message, { cause });
      });
      const error = new UnspeakableError(message, { cause });
      this.#unspeakable.set(utterance.spoken, error);
      throw error;
    }
  }

  /** Callers at the same time share one download, and its failure. */
  #modelPath(): Promise<string> {
    this.#model ??= this.#ensureModel().finally(() => {
      this.#model = undefined;
    });
    return this.#model;
  }

  #add(model: string): Speaker {
    if (this.#closed) throw this.#closed;
    const speaker: Speaker = new Child({ ...SPEAKER, settings: model });
    this.#speakers.push(speaker);
    return speaker;
  }
}
