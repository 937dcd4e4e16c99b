import { createHostTurns } from './turns.ts';

/** A host is taken for dead after this many fetches in a row have kept the run waiting and then failed. */
const STRIKES = 4;

interface Host {
  strikes: number;
  givenUp: AbortController;
}

/**
 * How long one run may wait for sites. Each run judges hosts for itself, so that one listener's
 * addresses that hang cannot get a host shunned for another.
 */
export class FetchBudget {
  readonly #inTurn = createHostTurns();
  readonly #hosts = new Map<string, Host>();
  readonly #spent = new AbortController();
  readonly #slowMs: number;
  #leftMs: number;
  #waiting = 0;
  #meter?: { since: number; timer: NodeJS.Timeout };

  /** Only time in which some fetch is awaited counts against `totalMs`. */
  constructor({ totalMs, slowMs = 5000 }: { totalMs: number; slowMs?: number }) {
    this.#leftMs = totalMs;
    this.#slowMs = slowMs;
  }

  /** The result of `fetch`, or why the run goes on without it. A fetch that has begun is left to finish for others. */
  async spend<Result>(
    url: string,
    fetch: () => Promise<Result>,
    hasFailed: (result: Result) => boolean,
  ): Promise<Result | 'dead host' | 'out of time'> {
    const name = URL.parse(url)?.host ?? '';
    const host = this.#hosts.get(name) ?? { strikes: 0, givenUp: new AbortController() };
    this.#hosts.set(name, host);
    const signal = AbortSignal.any([this.#spent.signal, host.givenUp.signal]);
    using _waiting = this.#wait();
    try {
      return await this.#inTurn(name, signal, async () => {
        signal.throwIfAborted();
        const start = performance.now();
        const result = await fetch();
        if (!hasFailed(result)) host.strikes = 0;
        else if (performance.now() - start >= this.#slowMs && ++host.strikes === STRIKES) host.givenUp.abort();
        return result;
      });
    } catch (error) {
      if (!signal.aborted) throw error;
      return host.givenUp.signal.aborted ? 'dead host' : 'out of time';
    }
  }

  #wait(): Disposable {
    this.#waiting++;
    this.#meter ??= {
      since: performance.now(),
      timer: setTimeout(() => this.#spent.abort(), Math.max(0, this.#leftMs)),
    };
    return {
      [Symbol.dispose]: () => {
        if (--this.#waiting > 0 || !this.#meter) return;
        clearTimeout(this.#meter.timer);
        this.#leftMs -= performance.now() - this.#meter.since;
        this.#meter = undefined;
      },
    };
  }
}
