import type { Plan } from '@daybrief/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { entitlements } from './tables.ts';

export async function entitlementOf(db: Database, userId: string) {
  const [entitlement] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  return entitlement;
}

/** When the listener's paid plan ends, or ended. Null while it renews, and if there never was one. */
export async function planEndOf(db: Database, userId: string): Promise<Date | null> {
  const entitlement = await entitlementOf(db, userId);
  return entitlement && !entitlement.renews ? entitlement.expiresAt : null;
}

/** A paid plan renews, or lapses, at the instant its period ends; nothing has to run for that. */
export async function planOf(db: Database, userId: string, now: Date): Promise<Plan> {
  const entitlement = await entitlementOf(db, userId);
  return entitlement && (entitlement.renews || entitlement.expiresAt > now) ? 'paid' : 'free';
}
