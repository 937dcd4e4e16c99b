import { type Entitlement, PRODUCTS, type Product, type ProductId } from '@daybrief/contract';
import { z } from 'zod';
import { call } from '../api/call';
import { storedValue } from '../storage/storedValue';

type PurchaseResult = Entitlement | 'cancelled' | 'failed';

/** All that the app asks of a store. */
export interface Billing {
  getPlans(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** The entitlements that are still active. */
  restore(): Promise<Entitlement[]>;
  getEntitlements(): Promise<Entitlement[]>;
  /** Stops the renewals. The plan runs to the end of its period. */
  cancel(): Promise<Entitlement[]>;
}

const outcomeSchema = z.enum(['succeed', 'cancel', 'fail']);

/** How local purchases end on this device. Unset, the build's EXPO_PUBLIC_BILLING_OUTCOME decides. */
const purchaseOutcome = storedValue('device', 'purchaseOutcome', outcomeSchema);

const getEntitlements = () => call('listEntitlements', {});

/** The local store. It charges nothing; the backend records the entitlement, if it accepts such purchases. */
export const billing: Billing = {
  getPlans: async () => Object.values(PRODUCTS),
  async purchase(productId) {
    const outcome =
      purchaseOutcome.get() ?? outcomeSchema.catch('succeed').parse(process.env.EXPO_PUBLIC_BILLING_OUTCOME);
    if (outcome !== 'succeed') return outcome === 'cancel' ? 'cancelled' : 'failed';
    return call('recordPurchase', { body: { productId } });
  },
  restore: async () => (await getEntitlements()).filter(({ active }) => active),
  getEntitlements,
  cancel: () => call('cancelRenewal', {}),
};
