import { once } from 'node:events';
import { getPriority } from 'node:os';
import type { CallOptions } from '../../src/system/index.ts';

export default function openTrial(greeting: string, emit: (event: string) => void) {
  if (!greeting) throw new Error('It has nothing to say');
  emit(greeting);
  return {
    about: () => ({ pid: process.pid, priority: getPriority() }),
    fail() {
      throw Object.assign(new Error('No episode', { cause: new RangeError('No room') }), { code: 'ENOSPC' });
    },
    async wait(word: string, { signal, onProgress }: CallOptions<string>) {
      onProgress?.(word);
      if (signal) await once(signal, 'abort');
      signal?.throwIfAborted();
    },
    spin(_: undefined, { onProgress }: CallOptions<number>) {
      onProgress?.(process.pid);
      for (;;);
    },
    crash() {
      console.error('out of memory');
      process.exit(3);
    },
  };
}
