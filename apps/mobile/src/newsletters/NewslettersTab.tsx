import { MAX_KEPT_MESSAGES } from '@daybrief/contract';
import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFreshAccount } from '../account/refresh';
import { useFresh } from '../api/resource';
import { Button, Card, CopyRow, EmptyState, Loaded, Row, Text, useBusy, useNow } from '../components';
import { onNotice } from '../notifications/notices';
import { useAccount } from '../session/store';
import { SPACE, TOUCH_TARGET } from '../theme';
import { BlockedSendersCard } from './BlockedSendersCard';
import { CodesCard } from './CodesCard';
import { changeAlias, deleteSetAside, messages, refreshMail } from './data';
import { MessageRow } from './MessageRow';

const POLL_MS = 20_000;

/** A code comes with a notice, but a newsletter does not, so the list in view also asks now and then. */
function watchMail(): () => void {
  const stop = onNotice(() => void refreshMail());
  const timer = setInterval(() => void messages.refresh({ quiet: true }), POLL_MS);
  return () => {
    stop();
    clearInterval(timer);
  };
}

export function NewslettersTab() {
  const mail = useFresh(messages);
  const list = mail.data ?? [];
  const now = useNow();
  const [isRefreshing, run] = useBusy();
  useFocusEffect(useCallback(watchMail, []));
  return (
    <FlashList
      data={list}
      extraData={now}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageRow message={item} now={now} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={() => run(refreshMail)}
      ListHeaderComponent={<Header canClear={list.some(({ status }) => status === 'set_aside')} />}
      ListEmptyComponent={
        <Loaded from={mail}>
          {() => (
            <EmptyState
              icon="mail-outline"
              title="No mail yet"
              body="All that comes to your alias is listed here, with what became of it."
            />
          )}
        </Loaded>
      }
      ListFooterComponent={
        list.length > 0 ? (
          <Text variant="supporting" color="inkSoft" center style={styles.footer}>
            Mail stays until you delete it. Past {MAX_KEPT_MESSAGES.toLocaleString('en')} messages, the oldest give way.
          </Text>
        ) : null
      }
    />
  );
}

function Header({ canClear }: { canClear: boolean }) {
  // Another device may have changed the alias.
  useFreshAccount();
  return (
    <View style={styles.header}>
      <Card label="Email Alias">
        <Text color="inkSoft">
          Subscribe with this address, or forward newsletters to it. They are told in your next episode.
        </Text>
        <CopyRow name="email alias" value={useAccount()?.emailAlias ?? ''} />
        <Button kind="secondary" label="Change alias" onPress={changeAlias} />
      </Card>
      <CodesCard />
      <BlockedSendersCard />
      <Row wrap gap="xs" style={styles.heading}>
        <Text role="heading" variant="listHeading">
          Your mail
        </Text>
        {canClear && <Button kind="plain" label="Delete set-aside" onPress={deleteSetAside} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.xl, padding: SPACE.lg, paddingBottom: 0 },
  heading: { minHeight: TOUCH_TARGET, justifyContent: 'space-between' },
  footer: { padding: SPACE.lg },
});
