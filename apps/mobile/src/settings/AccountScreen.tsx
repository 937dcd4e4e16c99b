import { PLAN_LIMITS, PRODUCTS } from '@daybrief/contract';
import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';
import { useFresh } from '../api/resource';
import { entitlements } from '../billing/purchase';
import { Button, Card, CopyRow, IconTile, MediaRow, Screen, Scroll, Section, Text } from '../components';
import { openUpgrade } from '../navigation/moves';
import { useFreshAccount } from '../session/account';
import { useAccount, usePlan } from '../session/store';
import { SPACE } from '../theme';
import { deleteAccount, regenerateFeed, signOut } from './accountActions';

export function AccountScreen() {
  const account = useAccount();
  useFreshAccount();
  if (!account) return null;
  return (
    <Screen title="Account" leading="back">
      <Scroll>
        <CurrentPlan />
        <Card label="Private Feed">
          <Text color="inkSoft">Add this address to any podcast app. Anyone who has it can hear your show.</Text>
          <CopyRow name="private feed address" value={account.feedUrl} />
          <Button kind="secondary" icon="refresh" label="Regenerate" onPress={regenerateFeed} />
        </Card>
        <Section label="Signed in">
          {account.email && (
            <Text color="inkSoft" numberOfLines={1} style={styles.email}>
              {account.email}
            </Text>
          )}
          <Button kind="secondary" label="Sign out" onPress={signOut} />
          <Button kind="destructive" label="Delete account" onPress={deleteAccount} />
        </Section>
      </Scroll>
    </Screen>
  );
}

function CurrentPlan() {
  const paid = usePlan() === 'paid';
  const current = useFresh(entitlements).data?.find(({ active }) => active);
  const { maxLengthMin, maxDays } = PLAN_LIMITS.free;
  return (
    <Card label="Plan">
      {paid ? (
        <MediaRow
          inset
          leading={<IconTile name="workspace-premium" size={48} />}
          title={current ? PRODUCTS[current.productId].name : 'Daybrief Plus'}
          detail={current && `Renewal date: ${format(current.expiresAt, 'MMMM d, yyyy')}`}
        />
      ) : (
        <>
          <MediaRow
            inset
            leading={<IconTile name="radio" size={48} />}
            title="Free plan"
            detail={`Up to ${maxLengthMin} minutes, ${maxDays} days a week`}
          />
          <Button label="Upgrade" onPress={() => openUpgrade()} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  email: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
});
