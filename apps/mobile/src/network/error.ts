import type { ErrorBody } from '@daybrief/contract';

export const OFFLINE_MESSAGE = "You're offline";

/** A call that failed. Its message is written for the listener. */
export class ApiError extends Error {
  /** The server's code, or with no answer one of `offline`, `no_server`, `unreachable`, `slow` and `cancelled`. */
  readonly code: string;
  /** Null when the server did not answer. */
  readonly status: number | null;

  constructor({ code, message }: ErrorBody, status: number | null = null) {
    super(message);
    this.code = code;
    this.status = status;
  }

  /** The server understood and said no, so sending the same again will not help. */
  get isRefusal(): boolean {
    return this.status !== null && this.status >= 400 && this.status < 500 && ![408, 429].includes(this.status);
  }
}

/** For a `catch` after a call that has already told the listener, or need not. Bugs still surface. */
export function ignoreApiError(error: unknown): undefined {
  if (!(error instanceof ApiError)) throw error;
}
