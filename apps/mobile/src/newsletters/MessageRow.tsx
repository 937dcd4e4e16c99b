import type { Message } from '@daybrief/contract';
import { router } from 'expo-router';
import { Row, Text, Touchable } from '../components';
import { SPACE, themedStyles } from '../theme';
import { age, STATUS_NAMES, StatusBadge } from './parts';

export function MessageRow({ message, now }: { message: Message; now: Date }) {
  const styles = useStyles();
  const { id, subject, sender, status, reason, receivedAt } = message;
  return (
    <Touchable
      namedByText
      label={[subject, reason, STATUS_NAMES[status], sender, age(receivedAt, now)].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/message', params: { id } })}
      style={styles.row}
    >
      <Text variant="episodeTitle" numberOfLines={2}>
        {subject}
      </Text>
      {reason && (
        <Text variant="supporting" color="inkSoft" numberOfLines={2}>
          {reason}
        </Text>
      )}
      <Row gap="sm" wrap>
        <StatusBadge status={status} />
        <Text variant="meta" color="inkSoft" numberOfLines={1} grow style={styles.sender}>
          {sender}
        </Text>
        <Text variant="meta" color="inkSoft">
          {age(receivedAt, now)}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  sender: { minWidth: 80 },
  row: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
