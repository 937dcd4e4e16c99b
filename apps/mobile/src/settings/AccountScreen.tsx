import { StyleSheet } from 'react-native';
import { useFreshAccount } from '../account/refresh';
import { CurrentPlanCard } from '../billing/CurrentPlanCard';
import { Button, Card, CopyRow, Screen, Scroll, Section, Text } from '../components';
import { useAccount } from '../session/store';
import { SPACE } from '../theme';
import { deleteAccount, regenerateFeed, signOut } from './accountActions';

export function AccountScreen() {
  const account = useAccount();
  useFreshAccount();
  if (!account) return null;
  return (
    <Screen title="Account" leading="back">
      <Scroll>
        <CurrentPlanCard />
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

const styles = StyleSheet.create({
  email: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
});
