import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { ConstructorOptions } from 'pg-boss';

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
