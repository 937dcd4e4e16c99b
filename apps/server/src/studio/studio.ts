import type { Studio, StudioSettings } from '@daybrief/studio';
import { DiskCache } from '@daybrief/studio/cache';
import { Child } from '@daybrief/studio/system';
import type { Logger } from 'pino';
import { MINUTE } from '../clock.ts';
import { Quarantine } from './quarantine.ts';
import type openStudioCalls from './studio.child.ts';

export interface ServerStudio extends Omit<Studio, 'script'> {
  /** Why it cannot work at the moment, if it cannot. */
  trouble(): string | undefined;
}

type StudioChild = Child<typeof openStudioCalls>;

const ENTRY = new URL('./studio.child.ts', import.meta.url);
/** This many faults within the time are more than an accident. */
const FAULTS = { count: 3, withinMs: 5 * MINUTE };

/** The studio in a child process, where a crash or a long render cannot stall the API. */
export function openStudioProcess(settings: StudioSettings, log: Logger): ServerStudio {
  let faultTimes: number[] = [];
  const studio: StudioChild = new Child({
    name: 'studio',
    entry: ENTRY,
    settings,
    busySec: 30,
    onEvent: (warning) => log.warn(warning),
    onFault(err) {
      faultTimes = [Date.now(), ...faultTimes].slice(0, FAULTS.count);
      log.error({ err, lastWords: String(err.cause) }, 'the studio will be started again');
    },
  });
  const trial: StudioChild = new Child({
    name: 'trial studio',
    entry: ENTRY,
    settings: { ...settings, writerModel: 'none' },
    busySec: 15,
    idleMs: 10_000,
  });
  const quarantine = new Quarantine(
    (request, signal) => trial.call('script', request, { signal }),
    ({ id, kind }) => log.error({ kind, itemId: id.split(':')[0] }, 'an item stops the studio and is left out'),
  );
  // Deleting is done here, so that it never waits for a studio that has stopped.
  const cache = new DiskCache(settings.cacheDir);

  return {
    record: (request, options) =>
      quarantine.guard(request, options?.signal, async (safe, leftOut) => {
        const recording = await studio.call('record', safe, options);
        const reason = 'The server could not read it.';
        recording.episode.unreadable.push(...leftOut.map(({ id }) => ({ itemId: id, reason, passing: false })));
        return recording;
      }),
    prepare: (request, options) =>
      quarantine.guard(request, options?.signal, (safe) => studio.call('prepare', safe, options)),
    writeAhead: (request) => quarantine.guard(request, undefined, (safe) => studio.call('writeAhead', safe)),
    read: (request, options) => studio.call('read', request, options),
    remake: (request, options) => studio.call('remake', request, options),
    downloadModels: () => studio.call('downloadModels'),
    async forget(scope) {
      quarantine.forget(scope);
      // It may have the scope's stories in its queue. If it dies first, they go with it.
      if (studio.isRunning) studio.call('forget', scope).catch(() => {});
      await cache.forget(scope);
    },
    sweep: (cutoff) => cache.sweep(cutoff),
    trouble() {
      if (!studio.isResponsive) return 'The studio does not answer.';
      const keepsFailing = Date.now() - (faultTimes[FAULTS.count - 1] ?? 0) < FAULTS.withinMs;
      return keepsFailing ? 'The studio keeps failing.' : undefined;
    },
    async close() {
      await Promise.all([studio.close(), trial.close()]);
    },
  };
}
