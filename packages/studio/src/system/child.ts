import type { BirpcReturn } from 'birpc';
import { type ChildSide, openChannel, type ParentSide } from './channel.ts';
import { type ProcessOptions, WatchedProcess } from './process.ts';

/** An aborted call waits this long for the child to put its work down. */
const ABORT_GRACE_MS = 10_000;

/** The second argument of each of a child's functions. Both cross from the caller. */
export interface CallOptions<Progress = unknown> {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/** What a `*.child.ts` exports by default. A function named `close` among its result is called before it ends. */
type Entry = (settings: never, emit: never) => object;
type CallsOf<Open extends Entry> = Awaited<ReturnType<Open>>;
type ArgumentsOf<Call> = Call extends (...parameters: infer Arguments) => unknown ? Arguments : never;
type ResultOf<Call> = Call extends (...parameters: never) => infer Result ? Awaited<Result> : never;

export interface ChildOptions<Open extends Entry> extends ProcessOptions {
  /** As in "The speech process ended". */
  name: string;
  entry: URL;
  settings: Parameters<Open>[0];
  /** Stops the process after this long without a call, to give its memory back. */
  idleMs?: number;
  onEvent?: Parameters<Open>[1];
  /** The process crashed or was killed by its watchdog, or could not load its entry. */
  onFault?: (error: Error) => void;
}

/** The process ended with this call in hand. The call itself may be blameless, and work when it is tried again. */
export class ChildEndedError extends Error {
  override readonly name = 'ChildEndedError';
}

interface Life {
  process: WatchedProcess;
  channel: BirpcReturn<ChildSide, ParentSide>;
  opened: Promise<void>;
  calls: Map<number, CallOptions['onProgress']>;
  idle?: NodeJS.Timeout;
}

/**
 * A child process that starts with the first call to it, and again with the first call after it has ended.
 * It keeps its parent alive only during a call, and dies with its parent.
 */
export class Child<Open extends Entry> {
  readonly #options: ChildOptions<Open>;
  #life?: Life;
  #lastId = 0;
  #isClosed = false;

  constructor(options: ChildOptions<Open>) {
    this.#options = options;
  }

  get isRunning(): boolean {
    return this.#life !== undefined;
  }

  get isResponsive(): boolean {
    return this.#life?.process.watchdog.isResponsive ?? true;
  }

  /** Resolves once the entry is loaded and opened. */
  start(signal?: AbortSignal): Promise<void> {
    return this.#use({ signal }, async () => {});
  }

  call<Name extends keyof CallsOf<Open> & string>(
    name: Name,
    ...[input, options = {}]: ArgumentsOf<CallsOf<Open>[Name]>
  ): Promise<ResultOf<CallsOf<Open>[Name]>> {
    return this.#use(options as CallOptions, ({ channel }, id) => channel.call(id, name, input) as Promise<never>);
  }

  /** Ends the process and rejects the calls in hand. The next call starts another. */
  async stop(): Promise<void> {
    const life = this.#life;
    this.#life = undefined;
    await life?.process.stop();
  }

  close(): Promise<void> {
    this.#isClosed = true;
    return this.stop();
  }

  async #use<Result>({ signal, onProgress }: CallOptions, work: (life: Life, id: number) => Promise<Result>) {
    signal?.throwIfAborted();
    if (this.#isClosed) throw new Error(`The ${this.#options.name} process has been closed.`);
    this.#life ??= this.#begin();
    const life = this.#life;
    const id = ++this.#lastId;
    clearTimeout(life.idle);
    life.calls.set(id, onProgress);
    life.process.hold(true);

    const abandoned = Promise.withResolvers<never>();
    let isSent = false;
    let grace: NodeJS.Timeout | undefined;
    const abort = () => {
      life.channel.abort.asEvent(id).catch(() => {});
      grace = setTimeout(abandoned.reject, isSent ? ABORT_GRACE_MS : 0);
    };
    // A signal of its own, since many calls on the caller's would pass its limit of listeners.
    const own = signal && AbortSignal.any([signal]);
    own?.addEventListener('abort', abort);
    try {
      await Promise.race([life.opened, abandoned.promise]);
      signal?.throwIfAborted();
      isSent = true;
      return await Promise.race([work(life, id), abandoned.promise]);
    } catch (error) {
      signal?.throwIfAborted();
      throw error;
    } finally {
      clearTimeout(grace);
      own?.removeEventListener('abort', abort);
      life.calls.delete(id);
      if (life.calls.size === 0) this.#rest(life);
    }
  }

  #rest(life: Life): void {
    if (this.#life !== life) return;
    life.process.hold(false);
    const { idleMs } = this.#options;
    if (idleMs) life.idle = setTimeout(() => this.#life === life && this.stop(), idleMs).unref();
  }

  #begin(): Life {
    const { name, entry, settings, onEvent, onFault } = this.#options;
    const process = new WatchedProcess(entry, this.#options);
    const calls: Life['calls'] = new Map();
    const channel = openChannel<ChildSide, ParentSide>(process.port, {
      progress: (id, progress) => calls.get(id)?.(progress),
      event: (event) => (onEvent as ParentSide['event'] | undefined)?.(event),
    });
    const fail = (error: Error) => {
      if (this.#life?.process !== process) return;
      void this.stop();
      onFault?.(error);
    };
    void process.ended.then(({ how, lastWords }) => {
      const error = new ChildEndedError(`The ${name} process ${how}.`, { cause: lastWords || 'It gave no reason.' });
      fail(error);
      channel.$close(error);
    });
    const opened = channel.open(settings);
    opened.catch(fail);
    return { process, channel, opened, calls };
  }
}
