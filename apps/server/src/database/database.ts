import { fileURLToPath } from 'node:url';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { ConstructorOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';

/** What both drivers return for raw SQL. */
interface QueryResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** The database or a transaction in it. The embedded one has one connection: in a transaction, use only `tx`. */
export type Database = PgDatabase<QueryResult>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export interface Connection {
  db: Database;
  /** How the queue reaches the same database. */
  queueOptions: ConstructorOptions;
  /** Reclaims dead rows, where the database does not do so by itself. */
  vacuum(): Promise<void>;
  close(): Promise<void>;
}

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
