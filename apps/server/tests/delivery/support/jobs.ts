import { after, afterEach } from 'node:test';
import { type EpisodeRequest, openStudio } from '@daybrief/studio';
import { users } from '../../../src/accounts/tables.ts';
import { studioSettings } from '../../../src/config/config.ts';
import { eraseListener } from '../../../src/erasing/erase.ts';
import { tick } from '../../../src/jobs/start.ts';
import { run } from '../../../src/run.ts';
import type { ServerStudio } from '../../../src/studio/studio.ts';
import { Listener, type Profile } from './listeners.ts';
import { setUp } from './surroundings.ts';

/** A Monday, an hour before the usual show. */
const MONDAY = '2027-02-01T06:00Z';

/**
 * Real jobs on a real database, by a clock that the test moves. Shows are chosen and written by the real
 * studio but not voiced; the tests that start whole processes use real voices.
 */
export async function openJobs(overrides: Record<string, string> = {}) {
  const { site, catalogFeeds, config, tearDown } = await setUp(overrides);
  const writer = openStudio({ ...studioSettings(config), writerModel: 'none' });
  let now = new Date(MONDAY);
  const hooks = {
    recorded: [] as EpisodeRequest[],
    prepared: [] as EpisodeRequest[],
    /** Each request, with how many had been prepared by then. */
    writtenAhead: [] as { request: EpisodeRequest; prepared: number }[],
    beforeRecording: async (_request: EpisodeRequest): Promise<unknown> => undefined,
  };
  const studio: ServerStudio = {
    ...writer,
    trouble: () => undefined,
    async record(request, options) {
      hooks.recorded.push(request);
      await hooks.beforeRecording(request);
      // Without the signal, as if the work were past the point where it can be stopped.
      const episode = await writer.script(request, { onProgress: options?.onProgress });
      return { episode, audio: Buffer.from(episode.lines.map((line) => line.text).join('\n')) };
    },
    async writeAhead(request) {
      hooks.writtenAhead.push({ request, prepared: hooks.prepared.length });
    },
    async prepare(request, options) {
      await writer.script(request, options);
      hooks.prepared.push(request);
    },
  };
  const { context, stop } = await run(config, { api: false, studio, clock: { now: () => now } });

  afterEach(async () => {
    for (const { id } of await context.db.select().from(users)) await eraseListener(context, id);
    Object.assign(hooks, { recorded: [], prepared: [], writtenAhead: [], beforeRecording: async () => {} });
    now = new Date(MONDAY);
  });
  after(async () => {
    await stop();
    await tearDown();
  });
  return {
    context,
    site,
    catalogFeeds,
    hooks,
    listener: (profile?: Profile) => Listener.add(context, profile),
    /** Moves the clock, and gives the scheduler its turn. */
    async goTo(time: string): Promise<void> {
      now = new Date(time);
      await tick(context);
    },
  };
}
