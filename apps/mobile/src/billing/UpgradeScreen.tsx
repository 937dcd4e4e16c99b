import { PLAN_LIMITS, type PlanLimitCode, type Product, planLimitCodeSchema } from '@daybrief/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFreshAccount } from '../account/refresh';
import { useFresh } from '../api/resource';
import { serverInfo } from '../api/serverInfo';
import { Banner, Button, EmptyState, Icon, IconTile, Row, Screen, Scroll, Text } from '../components';
import { useLeave } from '../navigation/useLeave';
import { usePlan } from '../session/store';
import { SPACE } from '../theme';
import { billing } from './billing';
import { PlanCard } from './PlanCard';
import { buy, restore } from './purchase';

const { free, paid } = PLAN_LIMITS;

const REASONS: Record<PlanLimitCode, string> = {
  limit_length: `Free episodes stop at ${free.maxLengthMin} minutes.`,
  limit_days: `The free plan delivers on ${free.maxDays} days a week.`,
  limit_voices: 'That voice is part of Daybrief Plus.',
  limit_catalog: 'That source is part of Daybrief Plus.',
  limit_feeds: `The free plan holds ${free.maxPastedFeeds} pasted feeds.`,
  limit_episodes: `The free plan generates ${free.onDemand.count} extra episodes a ${free.onDemand.per}.`,
};

const BENEFITS = [
  `The full catalog, and ${paid.maxPastedFeeds} feeds of your own`,
  `Episodes up to ${paid.maxLengthMin} minutes, in premium voices`,
  'Delivery on all seven days',
];

export const UpgradeModal = () => <UpgradeScreen leading="close" />;

export function UpgradeScreen({ leading }: { leading?: 'close' }) {
  const limit = planLimitCodeSchema.safeParse(useLocalSearchParams().limit).data;
  // A limit can be the first that this device hears of a lapse.
  useFreshAccount();
  const server = useFresh(serverInfo).data;
  const [plans, setPlans] = useState<Product[]>([]);
  const [picked, setPicked] = useState<Product>();
  const leave = useLeave();
  const chosen = picked ?? plans[0];
  useEffect(() => void billing.getPlans().then(setPlans), []);

  if (usePlan() === 'paid') {
    return (
      <Screen title="Upgrade" leading={leading}>
        <EmptyState
          icon="workspace-premium"
          title="You have Daybrief Plus"
          body="The full catalog, longer episodes and every day are yours."
        />
      </Screen>
    );
  }

  const unavailable = server?.purchases === false;
  const leaveIf = (upgraded: boolean) => upgraded && leave();
  return (
    <Screen
      title="Upgrade"
      leading={leading}
      banners={unavailable && <Banner icon="info-outline" message="Purchases are unavailable on this server." />}
      footer={
        <Row gap="sm">
          <Button kind="secondary" label="Restore" onPress={() => restore().then(leaveIf)} />
          <Button
            label="Buy"
            disabled={unavailable || !chosen}
            onPress={() => chosen && buy(chosen.productId).then(leaveIf)}
            style={styles.grow}
          />
        </Row>
      }
    >
      <Scroll>
        <Row gap="lg">
          <IconTile name="workspace-premium" size={52} />
          <View style={styles.grow}>
            <Text role="heading" variant="dialogTitle">
              More of your mornings
            </Text>
            <Text color="inkSoft">{limit ? REASONS[limit] : 'Daybrief Plus lifts the free limits.'}</Text>
          </View>
        </Row>
        <View style={styles.list}>
          {BENEFITS.map((benefit) => (
            <Row key={benefit}>
              <Icon name="check" size={20} color="good" />
              <Text grow>{benefit}</Text>
            </Row>
          ))}
        </View>
        <View style={styles.list}>
          {plans.map((plan) => (
            <PlanCard
              key={plan.productId}
              plan={plan}
              server={server}
              selected={plan === chosen}
              onSelect={() => setPicked(plan)}
            />
          ))}
        </View>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  list: { gap: SPACE.sm },
});
