import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Database } from '../database/database.ts';
import { shows } from './tables.ts';

/** The show as it is stored, and its schedule in the listener's zone. Undefined before onboarding. */
export async function showOf(db: Database, userId: string) {
  const [found] = await db
    .select({ show: shows, zone: users.timezone })
    .from(shows)
    .innerJoin(users, eq(users.id, shows.userId))
    .where(eq(shows.userId, userId));
  if (!found) return undefined;
  const { show, zone } = found;
  return { show, schedule: { zone, time: show.deliveryTime, days: show.days } };
}
