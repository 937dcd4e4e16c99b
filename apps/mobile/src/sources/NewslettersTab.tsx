import type { InboundCode } from '@daybrief/contract';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { Fragment, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFresh } from '../api/resource';
import { Button, Card, CopyButton, CopyRow, Divider, Loaded, openPage, Row, Scroll, Text, useNow } from '../components';
import { onNotice } from '../notifications/notices';
import { useAccount } from '../session/store';
import { inboundCodes } from './data';
import { hostOf, unexpired } from './rules';

const MINUTE_MS = 60_000;

export function NewslettersTab() {
  const alias = useAccount()?.emailAlias ?? '';
  const codes = useFresh(inboundCodes);
  useEffect(() => onNotice(() => void inboundCodes.refresh({ quiet: true })), []);
  return (
    <Scroll onRefresh={codes.retry}>
      <Card label="Email Alias">
        <Text color="inkSoft">
          Subscribe with this address, or forward newsletters to it. They are told in your next episode.
        </Text>
        <CopyRow name="email alias" value={alias} />
      </Card>
      <Card label="Verification Codes">
        <Loaded from={codes}>{(list) => <Codes list={list} />}</Loaded>
      </Card>
    </Scroll>
  );
}

function Codes({ list }: { list: InboundCode[] }) {
  const now = useNow();
  const current = unexpired(list, now);
  if (current.length === 0) {
    return (
      <Text color="inkSoft">When a newsletter asks you to confirm, its code appears here and stays for 24 hours.</Text>
    );
  }
  return current.map((entry, index) => (
    <Fragment key={entry.id}>
      {index > 0 && <Divider />}
      <Code entry={entry} now={now} />
    </Fragment>
  ));
}

function Code({ entry: { sender, code, confirmLink, receivedAt }, now }: { entry: InboundCode; now: Date }) {
  const isNew = now.getTime() - Date.parse(receivedAt) < MINUTE_MS;
  return (
    <View>
      <Row>
        <Text weight={600} numberOfLines={2} grow>
          {sender}
        </Text>
        <Text variant="meta" color="inkSoft">
          {isNew ? 'Just now' : formatDistanceStrict(receivedAt, now, { addSuffix: true })}
        </Text>
      </Row>
      {code && (
        <Row>
          <Text selectable variant="screenTitle" grow style={styles.code}>
            {code}
          </Text>
          <CopyButton name={`code from ${sender}`} value={code} />
        </Row>
      )}
      {confirmLink && (
        <Button
          kind="secondary"
          icon="open-in-new"
          label={`Confirm at ${hostOf(confirmLink)}`}
          onPress={() => openPage(confirmLink)}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2, fontVariant: ['tabular-nums'] },
  link: { marginTop: 8 },
});
