import { desc, eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Database } from '../database/database.ts';
import { feedback } from './tables.ts';

/** Newest first. */
export async function latestFeedback(db: Database, count: number) {
  const rows = await db
    .select({
      createdAt: feedback.createdAt,
      userId: feedback.userId,
      email: users.email,
      viaDictation: feedback.viaDictation,
      text: feedback.text,
    })
    .from(feedback)
    .innerJoin(users, eq(users.id, feedback.userId))
    .orderBy(desc(feedback.createdAt))
    .limit(count);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
