import { NOT_ENGLISH, PLAN_LIMITS, type Source } from '@daybrief/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFresh } from '../api/resource';
import { EmptyState, IconButton, Loaded, MediaRow, Row, Scroll, Text, Toggle, useBusy } from '../components';
import { hostOf } from '../network/hostOf';
import { usePlan } from '../session/store';
import { choices } from '../steering/choices';
import { FavouriteArtwork } from '../steering/FavouriteArtwork';
import { SPACE } from '../theme';
import { askToDelete, sources, switchSource } from './data';
import { PasteFeedCard } from './PasteFeedCard';

export function MineTab({ onBrowse }: { onBrowse: () => void }) {
  const mine = useFresh(sources);
  useFresh(choices);
  return (
    <Scroll flush onRefresh={mine.retry}>
      <View style={styles.gutter}>
        <PasteFeedCard />
      </View>
      <Loaded from={mine}>
        {(list) =>
          list.length > 0 ? (
            <SourceList list={list} />
          ) : (
            <EmptyState
              icon="rss-feed"
              title="No sources yet"
              body="Your show is made from the sources that you add here."
              action={{ label: 'Browse the catalog', onPress: onBrowse }}
            />
          )
        }
      </Loaded>
    </Scroll>
  );
}

function SourceList({ list }: { list: Source[] }) {
  const { maxPastedFeeds } = PLAN_LIMITS[usePlan()];
  const pasted = list.filter(({ kind }) => kind === 'rss').length;
  return (
    <>
      <Row wrap gap="xs" style={styles.heading}>
        <Text role="heading" variant="listHeading">
          Your sources
        </Text>
        <Text variant="supporting" color="inkSoft">
          {pasted} of {maxPastedFeeds} pasted feeds
        </Text>
      </Row>
      {list.map((source) => (
        <SourceRow key={source.id} source={source} />
      ))}
    </>
  );
}

function describe({ kind, feedUrl, errorState, errorMessage, isEnglish }: Source): string {
  if (errorState !== 'none') return errorMessage ?? (errorState === 'invalid' ? 'Invalid feed' : 'Unreachable');
  if (!isEnglish) return NOT_ENGLISH;
  if (feedUrl) return hostOf(feedUrl);
  return { catalog: 'Catalog', rss: 'Pasted feed', email: 'Newsletter', shared: 'Shared articles' }[kind];
}

function SourceRow({ source }: { source: Source }) {
  const [switching, run] = useBusy();
  const [wanted, setWanted] = useState(source.enabled);
  const { title, enabled, errorState, isEnglish } = source;

  function flip(on: boolean) {
    run(() => {
      setWanted(on);
      return switchSource(source, on);
    });
  }

  return (
    <MediaRow
      leading={<FavouriteArtwork source={source} />}
      title={title}
      detail={describe(source)}
      detailColor={errorState === 'none' && isEnglish ? 'inkSoft' : 'danger'}
    >
      <Toggle label={title} value={switching ? wanted : enabled} onChange={flip} />
      <IconButton icon="delete-outline" label={`Delete ${title}`} onPress={() => askToDelete(source)} />
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  gutter: { padding: SPACE.lg },
  heading: { justifyContent: 'space-between', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
