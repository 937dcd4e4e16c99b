import { MAX_SEARCH_LENGTH } from '@daybrief/contract';
import { FlashList } from '@shopify/flash-list';
import { type ComponentProps, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Field, IconButton, Loaded, Screen, Scroll } from '../components';
import { useConnectivity } from '../network/connectivity';
import { SPACE } from '../theme';
import { HitRow } from './HitRow';
import { useSearch } from './useSearch';

export function SearchScreen() {
  const [typed, setTyped] = useState('');
  return (
    <Screen title="Search" leading="back">
      <View style={styles.field}>
        <Field
          autoFocus
          icon="search"
          label="Search notes and transcripts"
          placeholder="A name or a few words"
          enterKeyHint="search"
          autoCorrect={false}
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChangeText={setTyped}
          trailing={typed !== '' && <IconButton icon="cancel" size={20} label="Clear" onPress={() => setTyped('')} />}
        />
      </View>
      <Results words={typed.trim()} />
    </Screen>
  );
}

function Results({ words }: { words: string }) {
  const search = useSearch(words);
  const connected = useConnectivity((state) => state.connected);
  if (!connected && !search.data) {
    return (
      <Message
        icon="cloud-off"
        title="Search needs a connection"
        body="Downloaded episodes still play from your Library."
      />
    );
  }
  if (!words) {
    return (
      <Message
        icon="search"
        title="Find a story"
        body="Search the notes and transcripts of all your episodes, and play from that place."
      />
    );
  }
  return (
    <Loaded from={search}>
      {(hits) =>
        hits.length === 0 ? (
          <Message icon="search-off" title="Nothing found" body="No story has all those words. Try fewer." />
        ) : (
          <FlashList
            data={hits}
            renderItem={({ item }) => <HitRow hit={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            automaticallyAdjustKeyboardInsets
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            onEndReached={search.loadMore}
          />
        )
      }
    </Loaded>
  );
}

/** It scrolls, because the keyboard is usually open. */
function Message(props: ComponentProps<typeof EmptyState>) {
  return (
    <Scroll flush>
      <EmptyState {...props} />
    </Scroll>
  );
}

const styles = StyleSheet.create({ field: { padding: SPACE.lg, paddingBottom: SPACE.sm } });
