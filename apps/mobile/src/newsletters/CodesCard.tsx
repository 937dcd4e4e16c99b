import type { InboundCode } from '@daybrief/contract';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFresh } from '../api/resource';
import { Button, Card, CopyButton, Divider, Loaded, openPage, Row, Text, useNow } from '../components';
import { hostOf } from '../network/hostOf';
import { inboundCodes } from './data';
import { age } from './parts';

export function CodesCard() {
  return (
    <Card label="Verification Codes">
      <Loaded from={useFresh(inboundCodes)}>{(list) => <Codes list={list} />}</Loaded>
    </Card>
  );
}

function Codes({ list }: { list: InboundCode[] }) {
  const now = useNow();
  // A list kept on the device can outlive its codes.
  const current = list.filter(({ expiresAt }) => new Date(expiresAt) > now);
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
  return (
    <View>
      <Row>
        <Text weight={600} numberOfLines={2} grow>
          {sender}
        </Text>
        <Text variant="meta" color="inkSoft">
          {age(receivedAt, now)}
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
