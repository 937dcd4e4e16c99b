/** A request that is turned down for a reason the listener can read. The API sends it as it stands. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  /** The part of the request that is at fault, if one is. */
  readonly field: string | undefined;

  constructor(status: number, code: string, message: string, field?: string) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

/** Also the answer for what belongs to another listener, so that its existence stays unknown. */
export const notFound = (thing: string) => new Refusal(404, 'not_found', `There is no such ${thing}.`);

export const signedOut = () => new Refusal(401, 'unauthorized', 'Sign in again.');
