import type { Plan } from '@daybrief/contract';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { entitlements } from './tables.ts';

/** A paid plan lapses at the instant its entitlement expires; nothing has to run for that. */
export async function planOf(db: Database, userId: string, now: Date): Promise<Plan> {
  const active = await db.$count(entitlements, and(eq(entitlements.userId, userId), gt(entitlements.expiresAt, now)));
  return active > 0 ? 'paid' : 'free';
}
