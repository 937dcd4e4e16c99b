export interface Patience {
  /** A process that has no pulse for this long is stopped. A busy machine still gives it the instant that a pulse takes. */
  silentSec: number;
  /** Processor time, not the clock's, that its main thread may be held by one step. Load does not use it up. */
  busySec: number;
}

/** Starting takes real work, for which a process of low priority may wait long. */
const STARTING_FACTOR = 6;
/** A step that waits for ever uses no processor time, so the clock has a limit too. */
const WAITING_FACTOR = 10;

/** Judges a child by its pulse. It counts the seconds that it is told of, so a parent that slept blames nobody. */
export class Watchdog {
  readonly #patience: Patience;
  #silentSec = 0;
  /** The step that holds the main thread. */
  #step?: { turns: number; startCpuMs: number; cpuMs: number; sec: number };

  constructor(patience: Patience) {
    this.#patience = patience;
  }

  hear(pulse: string): void {
    const [turns = 0, cpuMs = 0] = pulse.split(' ').map(Number);
    this.#silentSec = 0;
    if (this.#step?.turns === turns) this.#step.cpuMs = cpuMs;
    else this.#step = { turns, startCpuMs: cpuMs, cpuMs, sec: 0 };
  }

  /** False well before the verdict, so that a health check can tell. */
  get isResponsive(): boolean {
    const step = this.#step;
    const { silentSec, busySec } = this.#patience;
    return !step || (this.#silentSec <= silentSec / 4 && step.cpuMs - step.startCpuMs <= (busySec * 1000) / 2);
  }

  /** Notes that a second has passed, and says what is wrong with the child, if anything. */
  tick(): string | undefined {
    const { silentSec, busySec } = this.#patience;
    const step = this.#step;
    if (++this.#silentSec > silentSec * (step ? 1 : STARTING_FACTOR)) return 'had stopped';
    if (!step) return undefined;
    const isStuck = step.cpuMs - step.startCpuMs > busySec * 1000 || ++step.sec > busySec * WAITING_FACTOR;
    return isStuck ? 'was stuck' : undefined;
  }
}
