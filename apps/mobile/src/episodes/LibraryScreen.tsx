import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { EmptyState, IconButton, Loaded, Screen, Sheet, SheetRow, useBusy } from '../components';
import { useDownloadChoice } from '../downloads/choice';
import { generateEpisode, loadOlderEpisodes, refreshEpisodes, useEpisodeList } from './actions';
import { EpisodeRow } from './EpisodeRow';
import { isBeingMade, type ListedEpisode } from './merge';

const refresh = () => refreshEpisodes({ quiet: false });

export function LibraryScreen() {
  const list = useEpisodeList();
  const [held, setHeld] = useState<ListedEpisode | null>(null);
  const [isRefreshing, run] = useBusy();
  useFocusEffect(useCallback(() => void refresh(), []));

  const canGenerate = !!list.data?.length && !list.data.some(isBeingMade);
  return (
    <Screen
      title="Library"
      actions={
        canGenerate && <IconButton icon="add" color="ink" label="Generate an episode" onPress={generateEpisode} />
      }
    >
      <Loaded from={list}>
        {(episodes) =>
          episodes.length === 0 ? (
            <EmptyState
              icon="headphones"
              title="Your first episode will appear here"
              body="It arrives on your schedule, or you can make one now."
              action={{ label: 'Generate', onPress: generateEpisode }}
            />
          ) : (
            <FlashList
              testID="library"
              data={episodes}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <EpisodeRow episode={item} onHold={setHeld} />}
              // Otherwise a new episode is added above the top of the screen, out of sight.
              maintainVisibleContentPosition={{ disabled: true }}
              refreshing={isRefreshing}
              onRefresh={() => run(refresh)}
              onEndReached={loadOlderEpisodes}
              onEndReachedThreshold={2}
            />
          )
        }
      </Loaded>
      {held && <DownloadSheet episode={held} onClose={() => setHeld(null)} />}
    </Screen>
  );
}

function DownloadSheet({ episode, onClose }: { episode: ListedEpisode; onClose: () => void }) {
  const { icon, label, onPress } = useDownloadChoice(episode.id);
  return (
    <Sheet visible title={episode.title} onClose={onClose}>
      <SheetRow
        icon={icon}
        label={label}
        onPress={() => {
          onPress();
          onClose();
        }}
      />
    </Sheet>
  );
}
