import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config/config.ts';
import type { Connection } from './database.ts';
import { refuseIfDatabaseIsLost } from './folders.ts';

const MIGRATION_LOCK = 0xda7b21ef;

export async function connectPostgres(config: Config, migrationsFolder: string, log: Logger): Promise<Connection> {
  const url = config.databaseUrl;
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 30_000,
    // A machine that freezes inside a transaction must not hold its listeners' rows for ever.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Without a listener, a dropped connection would end the process. The pool opens another when needed.
  pool.on('connect', (client) => client.on('error', (error) => log.warn(`database connection: ${error.message}`)));
  pool.on('error', () => {});
  try {
    await migrateAlone(config, pool, migrationsFolder);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    queueOptions: { connectionString: url, max: 4 },
    vacuum: async () => {},
    close: () => pool.end(),
  };
}

/** The migrator takes no lock of its own, and several processes may start together. */
async function migrateAlone(config: Config, pool: pg.Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL cannot be reached: ${cause.message || cause.code}`, { cause });
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    const { rows } = await client.query("select to_regclass('users') as found");
    if (!rows[0].found) await refuseIfDatabaseIsLost(config, 'of Daybrief’s at DATABASE_URL');
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Ending the session frees the lock.
    client.release(true);
  }
}
