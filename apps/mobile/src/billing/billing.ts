import { type Entitlement, PRODUCTS, type Product, type ProductId } from '@daybrief/contract';
import { z } from 'zod';
import { call } from '../api/call';
import { slot } from '../storage/slot';

export type PurchaseResult = 'purchased' | 'cancelled' | 'failed';

/** All that the app asks of a store. */
export interface Billing {
  getPlans(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** The entitlements that are still active. */
  restore(): Promise<Entitlement[]>;
  getEntitlements(): Promise<Entitlement[]>;
}

const outcomeSchema = z.enum(['succeed', 'cancel', 'fail']);

/** How local purchases end on this device. Unset, the build's EXPO_PUBLIC_BILLING_OUTCOME decides. */
export const purchaseOutcome = slot('device', 'purchaseOutcome', outcomeSchema);

const getEntitlements = () => call('listEntitlements', {});

/** The local store. It charges nothing; the backend records the entitlement, if it accepts such purchases. */
export const billing: Billing = {
  getPlans: async () => Object.values(PRODUCTS),
  async purchase(productId) {
    const outcome =
      purchaseOutcome.get() ?? outcomeSchema.catch('succeed').parse(process.env.EXPO_PUBLIC_BILLING_OUTCOME);
    if (outcome !== 'succeed') return outcome === 'cancel' ? 'cancelled' : 'failed';
    await call('recordPurchase', { body: { productId } });
    return 'purchased';
  },
  restore: async () => (await getEntitlements()).filter(({ active }) => active),
  getEntitlements,
};
