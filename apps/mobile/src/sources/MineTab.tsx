import { PLAN_LIMITS, type Source } from '@daybrief/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFresh } from '../api/resource';
import {
  confirm,
  EmptyState,
  IconButton,
  InitialsArtwork,
  Loaded,
  MediaRow,
  Row,
  Scroll,
  Text,
  Toggle,
  useBusy,
} from '../components';
import { usePlan } from '../session/store';
import { SPACE } from '../theme';
import { deleteSource, sources, switchSource } from './data';
import { PasteFeedCard } from './PasteFeedCard';
import { hostOf } from './rules';

export function MineTab({ onBrowse }: { onBrowse: () => void }) {
  const mine = useFresh(sources);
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

function describe({ kind, feedUrl, errorState, errorMessage }: Source): string {
  if (errorState !== 'none') return errorMessage ?? (errorState === 'invalid' ? 'Invalid feed' : 'Unreachable');
  if (feedUrl) return hostOf(feedUrl);
  return { catalog: 'Catalog', rss: 'Pasted feed', email: 'Newsletter', shared: 'Shared articles' }[kind];
}

function SourceRow({ source }: { source: Source }) {
  const [switching, run] = useBusy();
  const [wanted, setWanted] = useState(source.enabled);
  const { title, enabled, errorState } = source;

  function flip(on: boolean) {
    run(() => {
      setWanted(on);
      return switchSource(source, on);
    });
  }

  async function remove() {
    const question = {
      title: 'Delete this source?',
      body: `${title} will no longer be in your show.`,
      confirmLabel: 'Delete',
    };
    if (await confirm(question)) await deleteSource(source);
  }

  return (
    <MediaRow
      leading={<InitialsArtwork name={title} />}
      title={title}
      detail={describe(source)}
      detailColor={errorState === 'none' ? 'inkSoft' : 'danger'}
    >
      <Toggle label={title} value={switching ? wanted : enabled} onChange={flip} />
      <IconButton icon="delete-outline" label={`Delete ${title}`} onPress={remove} />
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  gutter: { padding: SPACE.lg },
  heading: { justifyContent: 'space-between', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
