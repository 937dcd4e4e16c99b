import { setTimeout as sleep } from 'node:timers/promises';

/** Only a guard against waiting for ever, and long enough for a slow, busy machine. */
const PATIENCE_MS = 600_000;

/** The first truthy value that `look` gives. */
export async function until<Value>(what: string, look: () => Value | Promise<Value>, everyMs = 50) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const value = await look();
    if (value) return value as Exclude<NonNullable<Value>, false>;
    await sleep(everyMs);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
