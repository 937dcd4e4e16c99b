/** A wish for a turn. `dueAt` may be brought forward while it waits. */
export interface Claim {
  dueAt: number;
  size: number;
  withdrawable: boolean;
}

export interface Turn {
  isOver: boolean;
  end(): void;
}

/** Hands out a few turns at a time: earliest due first, then largest first, so that cores finish together. */
export class Turns {
  readonly #waiting = new Map<Claim, PromiseWithResolvers<Turn>>();
  #free: number;
  #closed: Error | undefined;

  constructor(atOnce: number) {
    this.#free = atOnce;
  }

  take(claim: Claim): Promise<Turn> {
    if (this.#closed) return Promise.reject(this.#closed);
    const waiter = Promise.withResolvers<Turn>();
    this.#waiting.set(claim, waiter);
    this.#handOut();
    return waiter.promise;
  }

  withdraw(claim: Claim, reason = new Error('Nobody wants this clip any more')): void {
    this.#waiting.get(claim)?.reject(reason);
    this.#waiting.delete(claim);
  }

  close(reason: Error): void {
    this.#closed = reason;
    for (const claim of this.#waiting.keys()) this.withdraw(claim, reason);
  }

  #handOut(): void {
    if (this.#free === 0 || this.#waiting.size === 0) return;
    const next = this.#waiting.keys().reduce((best, claim) => (goesBefore(claim, best) ? claim : best));
    const turn: Turn = {
      isOver: false,
      end: () => {
        if (turn.isOver) return;
        turn.isOver = true;
        this.#free++;
        this.#handOut();
      },
    };
    this.#free--;
    this.#waiting.get(next)?.resolve(turn);
    this.#waiting.delete(next);
  }
}

function goesBefore(claim: Claim, other: Claim): boolean {
  return claim.dueAt === other.dueAt ? claim.size > other.size : claim.dueAt < other.dueAt;
}
