import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/database.ts';
import { users } from './tables.ts';

/**
 * Holds the listener's row until the transaction ends. Whatever changes their show or episodes takes
 * this lock first, so such changes happen one after another. Undefined once the account is deleted.
 */
export async function lockListener(tx: Transaction, userId: string) {
  const [listener] = await tx
    .select({ timezone: users.timezone, firstEpisodeAt: users.firstEpisodeAt })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return listener;
}
