import { availableParallelism, totalmem } from 'node:os';
import { Speaker } from './speaker.ts';
import type { Utterance } from './types.ts';

/** A process's own memory at its longest utterance. The weights, which all share, are part of the reserve. */
const PROCESS_BYTES = 0.8e9;
const RESERVED_BYTES = 1.6e9;
const IDLE_MS = 60_000;

/** One process a core, as far as the machine's or the container's memory allows. */
export function affordableProcesses(): number {
  const memory = Math.min(totalmem(), process.constrainedMemory() || Number.POSITIVE_INFINITY);
  return Math.max(1, Math.min(availableParallelism(), Math.floor((memory - RESERVED_BYTES) / PROCESS_BYTES)));
}

/** Speech processes, started as they are needed and stopped when idle. The caller bounds how many speak at once. */
export class Pool {
  readonly #ensureModel: () => Promise<string>;
  readonly #speakers = new Set<Speaker>();
  readonly #idle = new Map<Speaker, NodeJS.Timeout>();
  #model: Promise<string> | undefined;
  #closed: Error | undefined;

  constructor(ensureModel: () => Promise<string>) {
    this.#ensureModel = ensureModel;
  }

  /** A process that crashes or hangs is replaced, and the words get one more try. */
  async say(utterance: Utterance): Promise<Uint8Array> {
    const model = await this.#modelPath();
    return this.#attempt(model, utterance).catch(() => this.#attempt(model, utterance));
  }

  async warmUp(count: number): Promise<void> {
    const model = await this.#modelPath();
    while (this.#speakers.size < count) this.#rest(this.#start(model));
  }

  async close(reason: Error): Promise<void> {
    this.#closed = reason;
    await Promise.all([...this.#speakers].map((speaker) => this.#stop(speaker)));
  }

  /** Callers at the same time share one download, and its failure. */
  #modelPath(): Promise<string> {
    this.#model ??= this.#ensureModel().finally(() => {
      this.#model = undefined;
    });
    return this.#model;
  }

  async #attempt(model: string, utterance: Utterance): Promise<Uint8Array> {
    // The one that spoke last, so that the others can reach their idle time.
    const speaker = [...this.#idle.keys()].at(-1) ?? this.#start(model);
    this.#wake(speaker);
    try {
      const frames = await speaker.say(utterance);
      this.#rest(speaker);
      return frames;
    } catch (error) {
      await this.#stop(speaker);
      throw error;
    }
  }

  #start(model: string): Speaker {
    if (this.#closed) throw this.#closed;
    const speaker = new Speaker(model);
    this.#speakers.add(speaker);
    void speaker.ended.then(() => this.#stop(speaker));
    return speaker;
  }

  #rest(speaker: Speaker): void {
    this.#idle.set(speaker, setTimeout(() => this.#stop(speaker), IDLE_MS).unref());
  }

  #wake(speaker: Speaker): void {
    clearTimeout(this.#idle.get(speaker));
    this.#idle.delete(speaker);
  }

  #stop(speaker: Speaker): Promise<void> {
    this.#wake(speaker);
    this.#speakers.delete(speaker);
    return speaker.stop();
  }
}
