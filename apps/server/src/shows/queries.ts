import { and, eq, notExists } from 'drizzle-orm';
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

/** Once there is a show, a change of zone moves deliveries, so it takes a request of its own. */
export async function setFirstTimezone(db: Database, userId: string, timezone: string): Promise<void> {
  const hasNoShow = notExists(db.select().from(shows).where(eq(shows.userId, userId)));
  await db
    .update(users)
    .set({ timezone })
    .where(and(eq(users.id, userId), hasNoShow));
}
