import { type ChildProcess, fork } from 'node:child_process';
import type { Socket } from 'node:net';
import { constants, getPriority, setPriority } from 'node:os';
import { createInterface } from 'node:readline';
import { EXIT_GRACE_MS, PULSE_FD, PULSE_MS } from './pulse.ts';
import { type Patience, Watchdog } from './watchdog.ts';

const HOST = new URL('./host.child.ts', import.meta.url);
const PRIORITIES = { belowNormal: constants.priority.PRIORITY_BELOW_NORMAL, low: constants.priority.PRIORITY_LOW };
/** Enough for the reason that a native library gives as it crashes. */
const LAST_WORDS_LENGTH = 1000;

export interface ProcessOptions extends Partial<Patience> {
  priority?: keyof typeof PRIORITIES;
}

/** One life of a child process, which is killed if it stops or is stuck. */
export class WatchedProcess {
  readonly port: ChildProcess;
  /** Says how it ended, and never rejects. */
  readonly ended: Promise<{ how: string; lastWords: string }>;
  readonly watchdog: Watchdog;
  readonly #pipes: Socket[];
  #verdict?: string;

  constructor(entry: URL, { priority, silentSec = 20, busySec = 60 }: ProcessOptions) {
    const child = fork(HOST, [entry.href], {
      execArgv: [],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc', 'pipe'],
    });
    this.port = child;
    if (priority && child.pid) setPriority(child.pid, Math.max(getPriority(), PRIORITIES[priority]));

    // A process that could not be started may have no pipes.
    const pulse = child.stdio?.[PULSE_FD] as Socket | undefined;
    this.#pipes = [child.stderr as Socket | undefined, pulse].filter((pipe) => !!pipe);
    let lastWords = '';
    child.stderr?.on('data', (text) => {
      lastWords = (lastWords + text).slice(-LAST_WORDS_LENGTH);
    });

    const watchdog = new Watchdog({ silentSec, busySec });
    this.watchdog = watchdog;
    if (pulse)
      createInterface(pulse)
        .on('line', (line) => watchdog.hear(line))
        .on('error', () => {});
    const watch = setInterval(() => {
      const verdict = watchdog.tick();
      if (verdict) this.kill(`${verdict} and was killed`);
    }, PULSE_MS).unref();

    this.ended = new Promise<string>((resolve) => {
      child.on('error', (error) => resolve(`failed: ${error.message}`));
      // Waiting a moment lets its last words arrive.
      child.on('exit', (code, signal) => setImmediate(resolve, `ended with ${signal ?? `code ${code}`}`));
    }).then((how) => {
      clearInterval(watch);
      return { how: this.#verdict ?? how, lastWords: lastWords.trim() };
    });
  }

  /** Whether it keeps this process from ending. */
  hold(isHeld: boolean): void {
    for (const handle of [this.port, this.port.channel, ...this.#pipes]) handle?.[isHeld ? 'ref' : 'unref']();
  }

  kill(verdict: string): void {
    this.#verdict ??= verdict;
    this.port.kill('SIGKILL');
  }

  /** Lets it clean up first. */
  async stop(): Promise<void> {
    this.#verdict ??= 'was stopped';
    using _grace = setTimeout(() => this.kill('was stopped'), EXIT_GRACE_MS);
    if (this.port.connected) this.port.disconnect();
    await this.ended;
  }
}
