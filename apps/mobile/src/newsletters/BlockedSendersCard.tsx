import { useState } from 'react';
import { View } from 'react-native';
import { useFresh } from '../api/resource';
import { Button, Card, IconButton, Row, Text } from '../components';
import { blockedSenders, unblockSender } from './data';

/** The card stands above the mail, which a long list would push out of sight. */
const SHOWN_AT_FIRST = 2;

export function BlockedSendersCard() {
  const { data = [] } = useFresh(blockedSenders);
  const [isOpen, setOpen] = useState(false);
  if (data.length === 0) return null;
  const shown = isOpen ? data : data.slice(0, SHOWN_AT_FIRST);
  return (
    <Card label="Blocked Senders">
      {shown.map((sender) => (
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
      {shown.length < data.length && (
        <Button kind="plain" label={`Show all ${data.length}`} onPress={() => setOpen(true)} />
      )}
    </Card>
  );
}
