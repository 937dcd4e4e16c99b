import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Divider, FieldError } from '../components';
import { useAccount, usePlan } from '../session/store';
import { deviceZone } from '../session/zone';
import { SPACE } from '../theme';
import type { ShowCardProps } from './data';
import { problemsOf, withDayToggled } from './draft';
import { LimitHint } from './LimitHint';
import { NextDeliveryPreview } from './NextDeliveryPreview';
import { TimePicker } from './TimePicker';
import { WEEK } from './wording';
import { ZonePicker } from './ZonePicker';

export function ScheduleCard({ show, onChange }: ShowCardProps) {
  const plan = usePlan();
  const account = useAccount();
  const zone = show.timezone ?? account?.timezone ?? deviceZone();
  const [refused, setRefused] = useState(false);

  function toggle(day: number) {
    const changed = withDayToggled(show, day, plan);
    setRefused(changed === null);
    if (changed) onChange(changed);
  }

  return (
    <Card label="Schedule">
      <View role="group" aria-label="Delivery days" style={styles.days}>
        {WEEK.map(({ name, day }) => (
          <Chip
            key={name}
            label={name}
            letter={name.charAt(0)}
            selected={show.days.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </View>
      <FieldError message={problemsOf(show).days} />
      {refused && <LimitHint limit="limit_days" />}
      <TimePicker time={show.deliveryTime} onChange={(deliveryTime) => onChange({ ...show, deliveryTime })} />
      <ZonePicker zone={zone} onChange={(timezone) => onChange({ ...show, timezone })} />
      <Divider />
      <NextDeliveryPreview show={show} zone={zone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', marginHorizontal: -SPACE.xs },
});
