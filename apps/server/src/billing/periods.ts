import { PRODUCTS, type ProductId } from '@daybrief/contract';
import type { entitlements } from './tables.ts';

const MONTHS_IN = { monthly: 1, yearly: 12 };

/** A month after 31 January is the last day of February. */
export function periodsAfter(start: Date, productId: ProductId, count: number): Date {
  const end = new Date(start);
  end.setUTCMonth(end.getUTCMonth() + count * MONTHS_IN[PRODUCTS[productId].period]);
  if (end.getUTCDate() !== start.getUTCDate()) end.setUTCDate(0);
  return end;
}

/** The end of the period that is running, or of the last one if the plan has lapsed. */
export function periodEnd({ productId, expiresAt, renews }: typeof entitlements.$inferSelect, now: Date): Date {
  let end = expiresAt;
  for (let renewals = 1; renews && end <= now; renewals++) end = periodsAfter(expiresAt, productId, renewals);
  return end;
}
