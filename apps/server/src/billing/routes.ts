import { type Entitlement, PRODUCTS } from '@daybrief/contract';
import { eq, lt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { onlyRow } from '../database/rows.ts';
import { Refusal } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { entitlements } from './tables.ts';

const MONTHS_IN = { monthly: 1, yearly: 12 };

export function billingRoutes(app: FastifyInstance, { config, db, clock }: Context): void {
  async function entitlementsOf(userId: string): Promise<Entitlement[]> {
    const rows = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
    return rows.map(({ productId, expiresAt }) => {
      const { period, premiumPerWeek, defaultPerWeek } = PRODUCTS[productId];
      const active = expiresAt > clock.now();
      return { productId, period, active, expiresAt: expiresAt.toISOString(), premiumPerWeek, defaultPerWeek };
    });
  }

  addRoute(app, 'listEntitlements', { perMinute: 120 }, ({ userId }) => entitlementsOf(userId));

  addRoute(app, 'recordPurchase', { perMinute: 20 }, async ({ userId, body: { productId } }) => {
    if (!config.purchases) throw new Refusal(409, 'purchases_unavailable', 'Purchases are unavailable on this server.');
    const expiresAt = monthsAfter(clock.now(), MONTHS_IN[PRODUCTS[productId].period]);
    // A purchase that is sent twice adds nothing, and a shorter one takes nothing away.
    await db
      .insert(entitlements)
      .values({ userId, productId, expiresAt })
      .onConflictDoUpdate({
        target: entitlements.userId,
        set: { productId, expiresAt },
        setWhere: lt(entitlements.expiresAt, expiresAt),
      });
    return onlyRow(await entitlementsOf(userId));
  });
}

/** A month after 31 January is the last day of February. */
function monthsAfter(start: Date, months: number): Date {
  const end = new Date(start);
  end.setUTCMonth(end.getUTCMonth() + months);
  if (end.getUTCDate() !== start.getUTCDate()) end.setUTCDate(0);
  return end;
}
