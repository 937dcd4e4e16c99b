import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';

const IDLE_MS = 60_000;

/** The language model's process: started when it is needed, and stopped when idle to give its memory back. */
export class ModelProcess {
  readonly #args: string[];
  #child: ChildProcess | undefined;
  #idle: NodeJS.Timeout | undefined;

  constructor(modelPath: string, threads: number) {
    this.#args = [modelPath, String(threads)];
  }

  get isRunning(): boolean {
    return this.#child !== undefined;
  }

  /** Resolves once the model is loaded. */
  async start(signal: AbortSignal): Promise<ChildProcess> {
    if (this.#child) return this.#child;
    signal.throwIfAborted();
    const child = fork(new URL('./writer.child.ts', import.meta.url), this.#args, {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    this.#child = child;
    const forget = () => {
      if (this.#child === child) this.#child = undefined;
    };
    child.on('exit', forget).on('error', forget);
    // The voices have a deadline; better wording does not.
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    await this.#nextMessage(child, signal);
    return child;
  }

  /** The model's raw reply. Only one call may be under way. */
  async ask(lines: string[], signal: AbortSignal): Promise<string> {
    const child = await this.start(signal);
    child.send(lines);
    return this.#nextMessage(child, signal);
  }

  async stop(): Promise<void> {
    clearTimeout(this.#idle);
    const child = this.#child;
    this.#child = undefined;
    child?.ref();
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  async #nextMessage(child: ChildProcess, signal: AbortSignal): Promise<string> {
    clearTimeout(this.#idle);
    child.ref();
    const ended = new AbortController();
    const onExit = () => ended.abort();
    child.once('exit', onExit);
    try {
      const [message] = await once(child, 'message', { signal: AbortSignal.any([signal, ended.signal]) });
      // An idle model must not keep its parent alive.
      child.unref();
      child.channel?.unref();
      this.#idle = setTimeout(() => void this.stop(), IDLE_MS).unref();
      return String(message);
    } catch (error) {
      await this.stop();
      throw error;
    } finally {
      child.off('exit', onExit);
    }
  }
}
