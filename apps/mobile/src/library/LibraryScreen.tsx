import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { EmptyState, IconButton, Loaded, Screen, useBusy } from '../components';
import { generateEpisode, loadOlderEpisodes, refreshEpisodes, useEpisodeList } from '../episodes/actions';
import { isBeingMade, type ListedEpisode } from '../episodes/list';
import { useListeningSettings } from '../episodes/settings';
import { EpisodeMenu } from '../player/EpisodeMenu';
import { EpisodeRow } from './EpisodeRow';
import { LibraryLinks } from './LibraryLinks';
import { useUnhidden } from './useUnhidden';

const refresh = () => refreshEpisodes({ quiet: false });

export function LibraryScreen() {
  const list = useEpisodeList();
  const hidePlayed = useListeningSettings((settings) => settings.hidePlayed);
  const shown = useUnhidden(list.data);
  const [held, setHeld] = useState<ListedEpisode | null>(null);
  const [isRefreshing, run] = useBusy();
  useFocusEffect(useCallback(() => void refresh(), []));

  const canGenerate = !!list.data?.length && !list.data.some(isBeingMade);
  return (
    <Screen
      title="Library"
      actions={
        <>
          {!!list.data?.length && (
            <IconButton
              icon={hidePlayed ? 'visibility-off' : 'visibility'}
              color={hidePlayed ? 'accent' : 'ink'}
              label={hidePlayed ? 'Show played episodes' : 'Hide played episodes'}
              onPress={() => useListeningSettings.setState({ hidePlayed: !hidePlayed })}
            />
          )}
          {canGenerate && <IconButton icon="add" color="ink" label="Generate an episode" onPress={generateEpisode} />}
        </>
      }
    >
      <LibraryLinks />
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
              data={shown}
              ListEmptyComponent={AllPlayed}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <EpisodeRow episode={item} onMenu={setHeld} />}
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
      {held && <EpisodeMenu episode={held} onClose={() => setHeld(null)} />}
    </Screen>
  );
}

function AllPlayed() {
  return (
    <EmptyState
      icon="done-all"
      title="You're all caught up"
      body="Played episodes are hidden."
      action={{ label: 'Show them', onPress: () => useListeningSettings.setState({ hidePlayed: false }) }}
    />
  );
}
