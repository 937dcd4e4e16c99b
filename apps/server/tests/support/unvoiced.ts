import { openStudio } from '@daybrief/studio';
import { readConfig, studioSettings } from '../../src/config/config.ts';
import { run } from '../../src/run.ts';
import type { ServerStudio } from '../../src/studio/studio.ts';
import type { TestClock } from './clock.ts';
import { silence } from './episodes.ts';

/** The real server with its jobs. Its shows are chosen and written for real, and their sound is silence. */
export function runUnvoiced(environment: Record<string, string | undefined>, clock: TestClock) {
  const config = readConfig({ ...environment, PREPARE_HOURS: '0', LOG_LEVEL: 'error' });
  const writer = openStudio(studioSettings(config));
  const studio: ServerStudio = {
    ...writer,
    trouble: () => undefined,
    record: async (request, options) => ({ episode: await writer.script(request, options), audio: silence(1) }),
  };
  return run(config, { clock, studio });
}
