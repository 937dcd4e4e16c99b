import type { MessageDetail } from '@daybrief/contract';
import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Card, EmptyState, IconButton, InitialsArtwork, Loaded, Row, Screen, Text } from '../components';
import { goBack } from '../navigation/navigate';
import { openPlayer } from '../playback/controls';
import { ReadInFullButton } from '../readInFull/ReadInFull';
import { SPACE } from '../theme';
import { blockSender, deleteMessage, setInNextShow } from './data';
import { MessageParagraph } from './MessageParagraph';
import { StatusBadge } from './parts';
import { useMessage } from './useMessage';

export function MessageScreen() {
  const opened = useMessage(useLocalSearchParams<{ id?: string }>().id ?? '');
  const { data: message, set } = opened;
  const isWaiting = message?.status === 'waiting';
  return (
    <Screen
      title="Message"
      leading="back"
      actions={
        message && (
          <>
            {!message.isSenderBlocked && (
              <IconButton
                icon="block"
                color="ink"
                label="Block sender"
                onPress={() => blockSender(message).then(set)}
              />
            )}
            <IconButton
              icon="delete-outline"
              color="ink"
              label="Delete message"
              onPress={async () => (await deleteMessage(message)) && goBack()}
            />
          </>
        )
      }
      footer={
        message?.hasText && (
          <Button
            kind={isWaiting ? 'secondary' : 'primary'}
            label={isWaiting ? 'Take out of next show' : 'Put in next show'}
            onPress={() => setInNextShow(message, !isWaiting).then(set)}
          />
        )
      }
    >
      {opened.isGone ? (
        <EmptyState
          icon="mail-outline"
          title="This message is gone"
          body="It was deleted, perhaps on another device."
        />
      ) : (
        <Loaded from={opened}>
          {(loaded) => (
            <FlashList
              data={loaded.paragraphs}
              renderItem={({ item }) => <MessageParagraph {...item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              ListHeaderComponent={<Heading message={loaded} />}
              // So that a keyboard can scroll a message that has no links.
              tabIndex={0}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}

const FATES = {
  waiting: 'It will be told in your next episode, if there is room.',
  told: 'It was told in your show.',
  code: 'It asks you to confirm. Open its links only if you expected it.',
  set_aside: 'It is not in your show.',
};

function Heading({ message }: { message: MessageDetail }) {
  const { subject, sender, senderAddress, receivedAt, status, reason, episodeId, isSenderBlocked } = message;
  return (
    <View style={styles.heading}>
      <Text selectable role="heading" variant="dialogTitle">
        {subject}
      </Text>
      <Row>
        <InitialsArtwork name={sender} size={48} />
        <View style={styles.sender}>
          <Text variant="episodeTitle">{isSenderBlocked ? `${sender} (blocked)` : sender}</Text>
          {senderAddress && (
            <Text selectable variant="supporting" color="inkSoft">
              {senderAddress}
            </Text>
          )}
          <Text variant="meta" color="inkSoft">
            {format(receivedAt, 'EEE, MMM d, p')}
          </Text>
        </View>
      </Row>
      <Card>
        <Row>
          <View style={styles.fate}>
            <StatusBadge status={status} />
            <Text>{reason ?? FATES[status]}</Text>
          </View>
          {message.hasText && status !== 'code' && (
            <ReadInFullButton piece={{ kind: 'mail', id: message.id }} title={subject} />
          )}
        </Row>
        {episodeId && <Button kind="secondary" label="Open the episode" onPress={() => openPlayer(episodeId)} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.lg, padding: SPACE.lg },
  fate: { flex: 1, alignItems: 'flex-start', gap: SPACE.sm },
  sender: { flex: 1, gap: 2 },
});
