import { type Entitlement, PLAN_LIMITS, PRODUCTS } from '@daybrief/contract';
import { useFresh } from '../api/resource';
import { Button, Card, IconTile, MediaRow, Text } from '../components';
import { openUpgrade } from '../navigation/navigate';
import { usePlan } from '../session/store';
import { buy, cancelPlan, endDateOf, entitlements } from './purchase';

export function CurrentPlanCard() {
  const paid = usePlan() === 'paid';
  const current = useFresh(entitlements).data?.find(({ active }) => active);
  return <Card label="Plan">{paid ? <PaidPlan current={current} /> : <FreePlan />}</Card>;
}

function PaidPlan({ current }: { current?: Entitlement }) {
  const title = current ? PRODUCTS[current.productId].name : 'Daybrief Plus';
  return (
    <>
      <MediaRow inset leading={<IconTile name="workspace-premium" size={48} />} title={title} />
      {current?.renews && (
        <>
          <Text color="inkSoft">Renewal date: {endDateOf(current)}</Text>
          <Button kind="secondary" label="Cancel plan" onPress={() => cancelPlan(current)} />
        </>
      )}
      {current?.renews === false && (
        <>
          <Text color="inkSoft">Ends on {endDateOf(current)}, and will not renew.</Text>
          <Button label="Resume plan" onPress={() => buy(current.productId, 'Your plan will renew')} />
        </>
      )}
    </>
  );
}

function FreePlan() {
  const { maxLengthMin, maxDays } = PLAN_LIMITS.free;
  return (
    <>
      <MediaRow
        inset
        leading={<IconTile name="radio" size={48} />}
        title="Free plan"
        detail={`Up to ${maxLengthMin} minutes, ${maxDays} days a week`}
      />
      <Button label="Upgrade" onPress={() => openUpgrade()} />
    </>
  );
}
