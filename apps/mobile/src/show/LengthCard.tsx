import { MIN_LENGTH_MIN, PLAN_LIMITS } from '@daybrief/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Row, Slider, Text } from '../components';
import { usePlan } from '../session/store';
import type { ShowCardProps } from './data';
import { LimitHint } from './LimitHint';

const LONGEST = PLAN_LIMITS.paid.maxLengthMin;

export function LengthCard({ show, onChange }: ShowCardProps) {
  const limit = PLAN_LIMITS[usePlan()].maxLengthMin;
  const [dragged, setDragged] = useState<number | null>(null);
  const [refused, setRefused] = useState(false);
  return (
    <Card label="Length">
      <View>
        <Text variant="screenTitle">{dragged ?? show.lengthMin} minutes</Text>
        <Slider
          label="Episode length"
          value={show.lengthMin}
          min={MIN_LENGTH_MIN}
          max={LONGEST}
          limit={limit}
          describe={(minutes) => `${minutes} minutes`}
          onLimit={() => setRefused(true)}
          onDrag={setDragged}
          onCommit={(lengthMin) => onChange({ ...show, lengthMin })}
        />
        <Row>
          <Text variant="meta" color="inkSoft" grow>
            {MIN_LENGTH_MIN} min
          </Text>
          <Text variant="meta" color="inkSoft">
            {LONGEST} min
          </Text>
        </Row>
      </View>
      {(refused || show.lengthMin > limit) && <LimitHint limit="limit_length" />}
    </Card>
  );
}
