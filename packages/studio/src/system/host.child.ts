// What every child process runs. It loads the entry that it is given, and answers its parent with that entry's functions.
import { type ChildSide, openChannel, type ParentSide } from './channel.ts';
import type { CallOptions } from './child.ts';
import { startPulse } from './pulse.ts';

type Calls = Record<string, (input?: unknown, options?: CallOptions) => unknown>;

const inHand = new Map<number, AbortController>();
let calls: Calls = {};

const pulsing = startPulse();

const parent = openChannel<ParentSide, ChildSide>(process, {
  async open(settings) {
    const [{ default: open }] = await Promise.all([import(process.argv[2] ?? ''), pulsing]);
    calls = await open(settings, (event: unknown) => parent.event.asEvent(event));
  },
  async call(id, name, input) {
    const controller = new AbortController();
    inHand.set(id, controller);
    try {
      const onProgress = (progress: unknown) => parent.progress.asEvent(id, progress);
      return await calls[name]?.(input, { signal: controller.signal, onProgress });
    } finally {
      inHand.delete(id);
    }
  },
  abort: (id) => inHand.get(id)?.abort(),
});

async function end(): Promise<void> {
  try {
    await calls.close?.();
  } finally {
    // A plain exit would wait for a library's threads, which may be in the middle of a long step.
    process.kill(process.pid, 'SIGKILL');
  }
}

// The channel closes however the parent ends, also when it is killed outright.
if (process.connected) process.once('disconnect', end);
else await end();
