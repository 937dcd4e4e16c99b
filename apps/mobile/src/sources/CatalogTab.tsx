import { type CatalogSource, type Source, TOPIC_NAMES, type Topic, topicSchema } from '@daybrief/contract';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFresh } from '../api/resource';
import {
  Chip,
  EmptyState,
  Field,
  Icon,
  IconButton,
  InitialsArtwork,
  Loaded,
  MediaRow,
  Scroll,
  Touchable,
} from '../components';
import { openUpgrade } from '../navigation/navigate';
import { hostOf } from '../network/hostOf';
import { usePlan } from '../session/store';
import { SPACE, TOUCH_TARGET } from '../theme';
import { addSource, askToDelete, catalog, sources } from './data';
import { isLocked, searchCatalog } from './rules';
import { useSingleTap } from './useSingleTap';

export function CatalogTab() {
  const listed = useFresh(catalog);
  const mine = useFresh(sources).data ?? [];
  const [query, setQuery] = useState('');
  const [topic, setTopic] = useState<Topic | null>(null);
  const found = searchCatalog(listed.data?.sources ?? [], query, topic);
  return (
    <Scroll flush>
      <View style={styles.search}>
        <Field
          icon="search"
          label="Search the catalog"
          placeholder="Search by name or topic"
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <View role="radiogroup" aria-label="Topic">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.topics}
        >
          {[null, ...topicSchema.options].map((option) => (
            <Chip
              key={option}
              role="radio"
              label={option ? TOPIC_NAMES[option] : 'All'}
              selected={option === topic}
              onPress={() => setTopic(option)}
            />
          ))}
        </ScrollView>
      </View>
      <Loaded from={listed}>
        {() =>
          found.length > 0 ? (
            found.map((entry) => (
              <CatalogRow key={entry.id} entry={entry} held={mine.find(({ catalogId }) => catalogId === entry.id)} />
            ))
          ) : (
            <EmptyState
              icon="search-off"
              title="Nothing matches"
              body="Try another word, or paste the publication's feed under Mine."
            />
          )
        }
      </Loaded>
    </Scroll>
  );
}

function CatalogRow({ entry, held }: { entry: CatalogSource; held?: Source }) {
  const { id, title, topic, feedUrl } = entry;
  const locked = isLocked(entry, usePlan()) && !held;
  const once = useSingleTap();
  const row = (
    <MediaRow
      leading={<InitialsArtwork name={title} />}
      title={title}
      detail={`${TOPIC_NAMES[topic]} · ${hostOf(feedUrl)}`}
    >
      {held && (
        <IconButton
          icon="check-circle"
          color="accent"
          label={`Remove ${title}`}
          onPress={() => once(() => askToDelete(held))}
        />
      )}
      {!held && !locked && (
        <IconButton
          icon="add-circle-outline"
          color="accent"
          label={`Add ${title}`}
          onPress={() => once(() => addSource({ kind: 'catalog', catalogId: id }))}
        />
      )}
      {locked && (
        <View style={styles.lock}>
          <Icon name="lock" label="Locked" />
        </View>
      )}
    </MediaRow>
  );
  if (!locked) return row;
  return (
    <Touchable namedByText label={`Unlock ${title}`} onPress={() => openUpgrade('limit_catalog')}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  topics: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  lock: { width: TOUCH_TARGET, alignItems: 'center' },
});
