import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Database } from '../database/database.ts';

/**
 * The id of the listener whose alias this is, in any case and with any "+tag". The domain does not count: the
 * server's may have changed since the alias was handed out, and nothing is ever relayed.
 */
export async function findListener(db: Database, address: string): Promise<string | undefined> {
  const alias = /^([\w.-]+)(?:\+[^@]*)?@/.exec(address.toLowerCase())?.[1];
  if (!alias) return undefined;
  const [listener] = await db.select({ id: users.id }).from(users).where(eq(users.alias, alias));
  return listener?.id;
}
