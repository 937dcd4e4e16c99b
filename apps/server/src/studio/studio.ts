import type { Studio, StudioSettings } from '@daybrief/studio';
import { Child } from '@daybrief/studio/system';
import type openStudio from './studio.child.ts';

export type ServerStudio = Omit<Studio, 'script'>;

/** The studio in a child process, where a crash or a long render cannot stall the API. */
export function openStudioProcess(settings: StudioSettings): ServerStudio {
  const entry = new URL('./studio.child.ts', import.meta.url);
  const child = new Child<typeof openStudio>({ name: 'studio', entry, settings });
  return {
    record: (request, options) => child.call('record', request, options),
    prepare: (request, options) => child.call('prepare', request, options),
    read: (request, options) => child.call('read', request, options),
    remake: (request, options) => child.call('remake', request, options),
    downloadModels: () => child.call('downloadModels'),
    forget: (scope) => child.call('forget', scope),
    sweep: (cutoff) => child.call('sweep', cutoff),
    close: () => child.close(),
  };
}
