import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

export const PULSE_MS = 1000;
/** The child's descriptor for the pipe that carries its pulse. */
export const PULSE_FD = 4;
/** How long a child has to clean up, once its parent has closed it or died. */
export const EXIT_GRACE_MS = 5000;

/** Plain JavaScript, because a thread that loads TypeScript costs each process a compiler. */
const THREAD = `
  const { workerData: turns } = require('node:worker_threads');
  const { writeSync } = require('node:fs');
  (function beat() {
    const { user, system } = process.cpuUsage();
    try {
      writeSync(${PULSE_FD}, Atomics.load(turns, 0) + ' ' + (user + system) / 1000 + '\\n');
      setTimeout(beat, ${PULSE_MS});
    } catch {
      setTimeout(() => process.kill(process.pid, 'SIGKILL'), ${EXIT_GRACE_MS});
    }
  })();`;

/**
 * Tells the parent, each second, how often the main thread has been free and how much processor time is spent. It does
 * so from a thread of its own, which also ends a process whose parent has died while its main thread is stuck.
 */
export async function startPulse(): Promise<void> {
  const turns = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  setInterval(() => Atomics.add(turns, 0, 1), PULSE_MS).unref();
  await once(new Worker(THREAD, { eval: true, workerData: turns }), 'online');
}
