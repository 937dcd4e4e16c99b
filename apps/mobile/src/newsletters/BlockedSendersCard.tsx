import { View } from 'react-native';
import { useFresh } from '../api/resource';
import { Card, IconButton, Row, Text } from '../components';
import { blockedSenders, unblockSender } from './data';

export function BlockedSendersCard() {
  const { data = [] } = useFresh(blockedSenders);
  if (data.length === 0) return null;
  return (
    <Card label="Blocked Senders">
      {data.map((sender) => (
        <Row key={sender.id}>
          <View style={{ flex: 1 }}>
            <Text variant="episodeTitle" numberOfLines={2}>
              {sender.name}
            </Text>
            <Text variant="supporting" color="inkSoft" numberOfLines={1}>
              {sender.address}
            </Text>
          </View>
          <IconButton icon="close" label={`Unblock ${sender.name}`} onPress={() => unblockSender(sender)} />
        </Row>
      ))}
    </Card>
  );
}
