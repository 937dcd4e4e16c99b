interface Details {
  passing?: boolean;
  retryAfterSec?: number;
}

/**
 * Why something could not be read. The message is for the listener. A pasted address may be a
 * secret, so neither the message nor a `cause` (which a logger would print) ever holds it.
 */
export class ReadError extends Error {
  override readonly name = 'ReadError';
  readonly kind: 'unreachable' | 'invalid';
  /** Whether trying again later may work. */
  readonly passing: boolean;
  readonly retryAfterSec?: number;

  constructor(kind: ReadError['kind'], message: string, { passing = false, retryAfterSec }: Details = {}) {
    super(message);
    this.kind = kind;
    this.passing = passing;
    this.retryAfterSec = retryAfterSec;
  }
}
