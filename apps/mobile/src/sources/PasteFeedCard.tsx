import { type FoundFeed, NOT_ENGLISH, nameOfAddress } from '@daybrief/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ADDRESS_INPUT,
  Button,
  Card,
  Divider,
  Field,
  Icon,
  IconButton,
  ReasonRow,
  Spinner,
  Text,
  useBusy,
} from '../components';
import { CENTERED, TOUCH_TARGET } from '../theme';
import { OpmlButtons } from './opml/OpmlButtons';
import { addFound, checkAddress, typeAddress, usePastedFeed } from './pastedFeed';

export function PasteFeedCard() {
  const { text, found, problem } = usePastedFeed();
  const [checking, run] = useBusy();
  const typed = text.trim() !== '';
  const check = () => typed && run(checkAddress);
  useFocusEffect(useCallback(() => forgetAdded, []));
  return (
    <Card label="Paste RSS">
      <Field
        {...ADDRESS_INPUT}
        label="Feed address"
        placeholder="A site, or its feed"
        value={text}
        error={problem}
        onChangeText={typeAddress}
        onSubmitEditing={check}
        trailing={typed && <IconButton icon="close" size={20} label="Clear address" onPress={() => typeAddress('')} />}
      />
      {checking && <Spinner label="Checking the feed" />}
      {!checking && typed && found.length === 0 && <Button kind="secondary" label="Check feed" onPress={check} />}
      {!checking && found.length > 1 && (
        <Text color="inkSoft">This site has {found.length} feeds. Add the ones that you want.</Text>
      )}
      {!checking && found.map((feed) => <FoundRow key={feed.feedUrl} feed={feed} isOnlyOne={found.length === 1} />)}
      <Divider />
      <OpmlButtons />
    </Card>
  );
}

function forgetAdded(): void {
  if (usePastedFeed.getState().text === '') typeAddress('');
}

function FoundRow({ feed, isOnlyOne }: { feed: FoundFeed; isOnlyOne: boolean }) {
  const { title, feedUrl, isEnglish, isFollowed } = feed;
  const add = () => addFound(feed);
  return (
    <ReasonRow
      title={title}
      reason={isEnglish ? nameOfAddress(feedUrl) : NOT_ENGLISH}
      color={isEnglish ? 'inkSoft' : 'danger'}
    >
      {isFollowed && (
        <View style={styles.tick}>
          <Icon name="check-circle" color="accent" label={`${title} is in your sources`} />
        </View>
      )}
      {!isFollowed && isOnlyOne && <Button label="Add" onPress={add} />}
      {!isFollowed && !isOnlyOne && (
        <IconButton icon="add-circle-outline" color="accent" label={`Add ${title}`} onPress={add} />
      )}
    </ReasonRow>
  );
}

const styles = StyleSheet.create({ tick: { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET } });
