import { PLAN_LIMITS } from '@daybrief/contract';
import { Banner } from '../components';
import { openUpgrade } from '../navigation/navigate';
import { usePlan } from '../session/store';

const { free, paid } = PLAN_LIMITS;

const HINTS = {
  limit_length: `Free episodes stop at ${free.maxLengthMin} minutes. The paid plan goes to ${paid.maxLengthMin}.`,
  limit_days: `The free plan delivers on ${free.maxDays} days a week. The paid plan has all ${paid.maxDays}.`,
};

export function LimitHint({ limit }: { limit: keyof typeof HINTS }) {
  if (usePlan() === 'paid') return null;
  return <Banner inset message={HINTS[limit]} action={{ label: 'Upgrade', onPress: () => openUpgrade(limit) }} />;
}
