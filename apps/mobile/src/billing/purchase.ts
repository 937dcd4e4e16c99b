import type { ProductId } from '@daybrief/contract';
import { ignoreApiError } from '../api/error';
import { resource } from '../api/resource';
import { toast } from '../components';
import { refreshAccount } from '../session/account';
import { billing } from './billing';

export const entitlements = resource('listEntitlements');

async function refreshPlan(): Promise<void> {
  await Promise.all([billing.getEntitlements().then(entitlements.set, ignoreApiError), refreshAccount()]);
}

/** True when the listener now has the paid plan. */
export async function buy(productId: ProductId): Promise<boolean> {
  const result = await billing.purchase(productId);
  if (result === 'failed') toast('The purchase failed. You were not charged.', 'error');
  if (result !== 'purchased') return false;
  await refreshPlan();
  toast('Welcome to Daybrief Plus');
  return true;
}

export async function restore(): Promise<boolean> {
  if ((await billing.restore()).length === 0) {
    toast('There is no purchase to restore.', 'info');
    return false;
  }
  await refreshPlan();
  toast('Your purchase is restored');
  return true;
}
