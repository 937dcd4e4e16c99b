import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import type { Config } from '../config/config.ts';
import type { Connection } from './database.ts';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Opens the database and brings its tables up to date. */
export async function connect(config: Config, log: Logger): Promise<Connection> {
  if (config.databaseUrl) {
    const { connectPostgres } = await import('./postgres.ts');
    return connectPostgres(config, migrationsFolder, log);
  }
  const { connectEmbedded } = await import('./embedded.ts');
  return connectEmbedded(config, migrationsFolder);
}
