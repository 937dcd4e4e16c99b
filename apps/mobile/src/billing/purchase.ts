import type { Entitlement, ProductId } from '@daybrief/contract';
import { format } from 'date-fns/format';
import { amendAccount, refreshAccount } from '../account/refresh';
import { resource } from '../api/resource';
import { confirm, toast } from '../components';
import { billing } from './billing';

export const entitlements = resource('listEntitlements');

export const endDateOf = ({ expiresAt }: Entitlement) => format(expiresAt, 'MMMM d, yyyy');

/** The store's own answer sets the limits, so that they do not depend on another request. */
function take(held: Entitlement[]): void {
  entitlements.set(held);
  amendAccount({ plan: held.some(({ active }) => active) ? 'paid' : 'free' });
}

/** Asks again whatever happened, since a request whose reply was lost may have gone through. */
async function thenRefetch<Result>(change: () => Promise<Result>): Promise<Result> {
  try {
    return await change();
  } finally {
    void Promise.all([entitlements.refresh({ quiet: true }), refreshAccount()]);
  }
}

/** True when the listener now has the paid plan. */
export const buy = (productId: ProductId, thanks = 'Welcome to Daybrief Plus'): Promise<boolean> =>
  thenRefetch(async () => {
    const result = await billing.purchase(productId);
    if (result === 'failed') toast('The purchase failed. You were not charged.', 'error');
    if (result === 'failed' || result === 'cancelled') return false;
    take([result]);
    toast(thanks);
    return true;
  });

export async function restore(): Promise<boolean> {
  const held = await billing.restore();
  if (held.length === 0) {
    toast('There is no purchase to restore.', 'info');
    return false;
  }
  take(held);
  toast('Your purchase is restored');
  return true;
}

export async function cancelPlan(current: Entitlement): Promise<void> {
  const body = `You keep Daybrief Plus until ${endDateOf(current)}. Then your show is fitted to the free plan. Your episodes stay.`;
  const question = { title: 'Cancel your plan?', body, confirmLabel: 'Cancel plan', cancelLabel: 'Keep plan' };
  if (!(await confirm(question))) return;
  await thenRefetch(() => billing.cancel().then(take));
  toast('Your plan will not renew');
}
