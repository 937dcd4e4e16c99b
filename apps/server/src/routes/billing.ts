import { type Entitlement, PRODUCTS } from '@daybrief/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { periodEnd, periodsAfter } from '../billing/periods.ts';
import { entitlementOf } from '../billing/plan.ts';
import { entitlements } from '../billing/tables.ts';
import { changeListener } from '../changes/change-listener.ts';
import type { Context } from '../context.ts';
import { onlyRow } from '../database/rows.ts';
import { Refusal } from '../http/refusal.ts';
import { addRoute } from '../http/route.ts';
import { dismissNotices } from '../notices/notices.ts';
import { notices } from '../notices/tables.ts';

export function billingRoutes(app: FastifyInstance, context: Context): void {
  const { config, db, clock } = context;

  async function describeEntitlements(userId: string): Promise<Entitlement[]> {
    const entitlement = await entitlementOf(db, userId);
    if (!entitlement) return [];
    const { productId, renews } = entitlement;
    const { period, premiumPerWeek, defaultPerWeek } = PRODUCTS[productId];
    const end = periodEnd(entitlement, clock.now());
    const active = end > clock.now();
    return [{ productId, period, active, renews, expiresAt: end.toISOString(), premiumPerWeek, defaultPerWeek }];
  }

  function stopRenewals(whose?: SQL): Promise<void> {
    return db.transaction(async (tx) => {
      const isRenewing = and(eq(entitlements.renews, true), whose);
      for (const entitlement of await tx.select().from(entitlements).where(isRenewing).for('update')) {
        await tx
          .update(entitlements)
          .set({ renews: false, expiresAt: periodEnd(entitlement, clock.now()) })
          .where(eq(entitlements.userId, entitlement.userId));
      }
    });
  }

  // A renewal is a purchase too.
  if (!config.purchases) app.addHook('onReady', () => stopRenewals());

  addRoute(app, 'listEntitlements', { perMinute: 120 }, ({ userId }) => describeEntitlements(userId));

  addRoute(app, 'recordPurchase', { perMinute: 20 }, async ({ userId, body: { productId } }) => {
    if (!config.purchases) throw new Refusal(409, 'purchases_unavailable', 'Purchases are unavailable on this server.');
    await changeListener(context, userId, async (tx, plan) => {
      const now = clock.now();
      const running = plan === 'paid' ? await entitlementOf(tx, userId) : undefined;
      const bought = { productId, expiresAt: periodsAfter(now, productId, 1) };
      // Buying the running plan again only resumes it, and a shorter one takes nothing away.
      const isCovered = running && (running.productId === productId || periodEnd(running, now) >= bought.expiresAt);
      const entitlement = { ...(isCovered ? running : bought), userId, renews: true, isLapseTold: false };
      await tx
        .insert(entitlements)
        .values(entitlement)
        .onConflictDoUpdate({ target: entitlements.userId, set: entitlement });
      await dismissNotices(tx, userId, eq(notices.kind, 'plan_lapsed'));
    });
    return onlyRow(await describeEntitlements(userId));
  });

  addRoute(app, 'cancelRenewal', { perMinute: 20 }, async ({ userId }) => {
    await stopRenewals(eq(entitlements.userId, userId));
    return describeEntitlements(userId);
  });
}
