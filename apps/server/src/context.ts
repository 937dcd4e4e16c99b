import type { Logger } from 'pino';
import { type LoadedCatalog, loadCatalog } from './catalog/catalog.ts';
import { type Clock, systemClock } from './clock.ts';
import { type Config, checkPronunciations, studioSettings } from './config/config.ts';
import { connect } from './database/connect.ts';
import type { Database } from './database/database.ts';
import { makePrivate } from './database/folders.ts';
import { openLog } from './log.ts';
import { Queue } from './queue/queue.ts';
import { openReader, type Reader } from './studio/reader.ts';
import { openStudioProcess, type ServerStudio } from './studio/studio.ts';

/** Everything that routes and jobs depend on. */
export interface Context {
  config: Config;
  catalog: LoadedCatalog;
  db: Database;
  clock: Clock;
  log: Logger;
  queue: Queue;
  reader: Reader;
  studio: ServerStudio;
  vacuum(): Promise<void>;
  close(): Promise<void>;
}

export type Overrides = Partial<Pick<Context, 'clock' | 'log' | 'studio'>>;

/** Connects and migrates. No job is taken and no child process starts until something asks. */
export async function openContext(config: Config, overrides: Overrides = {}): Promise<Context> {
  const { clock = systemClock, log = openLog(config) } = overrides;
  const catalog = await loadCatalog(config.catalogFile);
  await checkPronunciations(config);
  for (const folder of [config.dataDir, config.mediaDir, config.cacheDir]) await makePrivate(folder);
  await using opened = new AsyncDisposableStack();
  const closeLater = <Part extends { close(): Promise<void> }>(part: Part) => opened.adopt(part, () => part.close());

  // Closed in the opposite order: jobs end first, while all that they use is still there.
  const connection = closeLater(await connect(config, log));
  const reader = closeLater(openReader(config.fetchAllow));
  const studio = closeLater(overrides.studio ?? openStudioProcess(studioSettings(config), log));
  const queue = closeLater(await Queue.open(connection, log));

  const parts = opened.move();
  const { db, vacuum } = connection;
  return { config, catalog, db, clock, log, queue, reader, studio, vacuum, close: () => parts.disposeAsync() };
}
