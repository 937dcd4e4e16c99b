import { globSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { modelsDir, scratchDir } from '../../../../../packages/studio/tests/support/folders.ts';
import { readConfig } from '../../../src/config/config.ts';
import { freshDatabase } from '../../support/database.ts';
import { startSite } from './site.ts';

/** A site, folders and a database of its own, as the environment of a server. */
export async function setUp(overrides: Record<string, string> = {}) {
  const site = await startSite();
  const folder = scratchDir();
  const database = await freshDatabase();
  const catalogFeeds = { starter: site.page(), full: site.page() };
  const catalogFile = join(folder, 'catalog.json');
  const sources = Object.entries(catalogFeeds).map(([tier, { url }]) => {
    return { id: tier, title: 'The Gazette', topic: 'world', feedUrl: url, tier, packIds: [] };
  });
  writeFileSync(catalogFile, JSON.stringify({ sources, packs: [] }));
  const env = {
    PORT: '0',
    HOST: '127.0.0.1',
    SMTP_PORT: '0',
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL: database.url ?? '',
    MODELS_DIR: modelsDir,
    CATALOG_FILE: catalogFile,
    FETCH_ALLOW: site.origin,
    WRITER_MODEL: 'none',
    SPEECH_PROCESSES: '1',
    PREPARE_HOURS: '0',
    LOG_LEVEL: 'error',
    ...overrides,
  };
  async function tearDown() {
    await site.close();
    await database.drop();
  }
  return { site, catalogFeeds, env, config: readConfig(env), tearDown };
}

/** A glob, because it passes over folders that the server deletes while it looks. */
export function filesIn(folder: string): string[] {
  return globSync('**', { cwd: folder, withFileTypes: true })
    .filter((entry) => !entry.isDirectory())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
}
