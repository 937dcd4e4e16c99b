import type { PlanLimitCode } from '@daybrief/contract';
import { router } from 'expo-router';

/** A screen that was opened by a link has nothing behind it, so it gives way to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openUpgrade(limit?: PlanLimitCode): void {
  router.navigate({ pathname: '/modal/upgrade', params: limit ? { limit } : {} });
}
