import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Divider, FieldError, IconTile, MediaRow, useNow } from '../components';
import { usePlan } from '../session/store';
import { deviceZone } from '../session/zone';
import { SPACE } from '../theme';
import { nextDeliveryOf, type ShowCardProps } from './data';
import { problemsOf, withDayToggled } from './draft';
import { LimitHint } from './LimitHint';
import { TimePicker } from './TimePicker';
import { describeDay, describeTime, WEEK } from './wording';

export function ScheduleCard({ show, onChange }: ShowCardProps) {
  const plan = usePlan();
  const now = useNow();
  const [refused, setRefused] = useState(false);
  const next = nextDeliveryOf(show, now);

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
      <Divider />
      <MediaRow
        inset
        leading={<IconTile name="schedule" />}
        title={next ? `${describeDay(next, now)} at ${describeTime(next)}` : 'No day chosen'}
        detail={`Next delivery · ${deviceZone().replaceAll('_', ' ')}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', marginHorizontal: -SPACE.xs },
});
