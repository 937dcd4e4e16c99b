import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { type BirpcReturn, createBirpc } from 'birpc';
import { packErrors, unpackErrors } from './messages.ts';

const EXIT_GRACE_MS = 5000;

/** A child process that starts with the first call to it, and again with the first call after it dies. */
export class Child<Remote extends object, Local extends object = object> {
  readonly #entry: URL;
  readonly #settings: object;
  readonly #local: Local;
  #running?: { process: ChildProcess; rpc: BirpcReturn<Remote, Local> };
  #closed = false;

  constructor(entry: URL, settings: object, local: Local) {
    this.#entry = entry;
    this.#settings = settings;
    this.#local = local;
  }

  get rpc(): BirpcReturn<Remote, Local> {
    if (this.#closed) throw new Error('The server is stopping.');
    this.#running ??= this.#start();
    return this.#running.rpc;
  }

  /** For a process that is stuck. Calls in hand are rejected. */
  kill(): void {
    this.#running?.process.kill('SIGKILL');
  }

  async close(): Promise<void> {
    this.#closed = true;
    const child = this.#running?.process;
    if (!child) return;
    const exited = once(child, 'exit');
    const timer = setTimeout(() => this.kill(), EXIT_GRACE_MS);
    if (child.connected) child.disconnect();
    await exited;
    clearTimeout(timer);
  }

  #start() {
    const child = fork(this.#entry, [JSON.stringify(this.#settings)], {
      serialization: 'advanced',
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const rpc = createBirpc<Remote, Local>(this.#local, {
      // A message that cannot be sent means the child is dying, and its exit rejects the call.
      post: (message) => child.send(message, () => {}),
      on: (receive) => child.on('message', receive),
      serialize: packErrors,
      deserialize: unpackErrors,
      timeout: -1,
    });
    const end = (error: Error) => {
      if (this.#running?.process === child) this.#running = undefined;
      rpc.$close(error);
    };
    child.on('error', end);
    child.on('exit', (code, signal) => end(new Error(`A child process ended with ${signal ?? `code ${code}`}.`)));
    return { process: child, rpc };
  }
}
