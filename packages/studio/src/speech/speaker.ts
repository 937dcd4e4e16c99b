import type { ChildProcess } from 'node:child_process';
import { startChild } from './child.ts';
import type { Reply, Utterance } from './types.ts';

const ENTRY = new URL('./speaker.child.ts', import.meta.url);
/** Far beyond what a slow, busy machine takes to load the model and to speak. */
const PATIENCE_MS = 120_000;
const PATIENCE_MS_A_LETTER = 1000;

/** One speech process. It says one thing at a time, and keeps its parent alive only while it does. */
export class Speaker {
  readonly ended: Promise<string>;
  readonly #child: ChildProcess;
  #answer: ((reply: Reply) => void) | undefined;

  constructor(model: string) {
    const { child, ended } = startChild(ENTRY, [model]);
    this.#child = child;
    this.ended = ended;
    child.on('message', (reply: Reply) => this.#answer?.(reply));
    void ended.then((how) => this.#answer?.({ error: `its process ended (${how})` }));
    child.unref();
    child.channel?.unref();
  }

  async say(utterance: Utterance): Promise<Uint8Array> {
    const { promise, resolve } = Promise.withResolvers<Reply>();
    this.#answer = resolve;
    const patience = PATIENCE_MS + utterance.spoken.length * PATIENCE_MS_A_LETTER;
    using _watchdog = setTimeout(() => resolve({ error: 'its process stopped answering' }), patience);
    this.#child.send(utterance);
    const reply = await promise;
    if ('error' in reply) throw new Error(`A line could not be voiced: ${reply.error}`);
    return reply.frames;
  }

  async stop(): Promise<void> {
    this.#child.ref();
    this.#child.kill('SIGKILL');
    await this.ended;
  }
}
