import type { MessagePort, Worker } from 'node:worker_threads';
import { type BirpcReturn, createBirpc } from 'birpc';

/** Signals and callbacks cannot cross to another process, so a call is named by a number. */
export interface ChildSide {
  open(settings: unknown): void;
  call(id: number, name: string, input: unknown): unknown;
  abort(id: number): void;
}

export interface ParentSide {
  progress(id: number, progress: unknown): void;
  event(event: unknown): void;
}

interface Port {
  send?(message: object, onSent: () => void): unknown;
  on(event: 'message', receive: (message: unknown) => void): unknown;
}

export function openChannel<Remote extends object, Local extends object>(
  port: Port,
  local: Local,
): BirpcReturn<Remote, Local> {
  return createBirpc<Remote, Local>(local, {
    // A message that cannot be sent means that the other process is dying, and its end rejects the call.
    post: (message) => port.send?.(message, () => {}),
    on: (receive) => port.on('message', receive),
    // `e` is the field in which birpc sends what a call threw.
    serialize: (message) => (message.e ? { ...message, e: packError(message.e) } : message),
    deserialize: (message) => (message.e ? { ...message, e: unpackError(message.e) } : message),
    timeout: -1,
  });
}

/** The same between two threads of one process. */
export function openThreadChannel<Remote extends object, Local extends object>(
  port: MessagePort | Worker,
  local: Local,
) {
  return openChannel<Remote, Local>({ send: (message) => port.postMessage(message), on: port.on.bind(port) }, local);
}

interface PackedError {
  message: string;
  cause?: PackedError;
}

const MAX_CAUSES = 5;

/** Structured cloning keeps an error's message but not its name or fields, such as `code`. */
function packError(error: unknown, depth = 0): PackedError {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, cause } = error;
  const fields = Object.fromEntries(Object.entries(error).filter(([, value]) => Object(value) !== value));
  const packed = { ...fields, name, message, stack };
  return cause && depth < MAX_CAUSES ? { ...packed, cause: packError(cause, depth + 1) } : packed;
}

function unpackError({ cause, ...fields }: PackedError): Error {
  return Object.assign(new Error(fields.message, cause && { cause: unpackError(cause) }), fields);
}
