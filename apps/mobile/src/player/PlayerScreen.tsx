import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, IconButton, Loaded, OfflineBanner, Row, Screen, Text } from '../components';
import { useToastsAbove } from '../components/ToastHost';
import { useEpisodeList } from '../episodes/actions';
import type { ListedEpisode } from '../episodes/list';
import { useEpisode } from '../episodes/store';
import { goBack } from '../navigation/navigate';
import { useLeave } from '../navigation/useLeave';
import { useNowPlaying } from '../playback/playback';
import { COLUMN, episodeColors, SPACE, TOUCH_TARGET, useTheme } from '../theme';
import { Controls } from './Controls';
import { EpisodeMenu } from './EpisodeMenu';
import { EpisodePage } from './EpisodePage';
import { SeekBar } from './SeekBar';
import { SleepTimer } from './SleepTimer';
import { StoryBar } from './StoryBar';
import { WayBackBanner } from './WayBackBanner';

/** Shows the episode that the route names, or else the one in the player. */
export function PlayerScreen() {
  const loadedId = useNowPlaying((now) => now.episodeId);
  const shownId = useLocalSearchParams<{ id?: string }>().id ?? loadedId;
  const episode = useEpisode(shownId);
  const leave = useLeave();
  // When the episode on show gives way to the next one, the page goes with it.
  useEffect(
    () =>
      useNowPlaying.subscribe(({ episodeId }, before) => {
        if (episodeId && episodeId !== shownId && before.episodeId === shownId) router.setParams({ id: episodeId });
      }),
    [shownId],
  );
  return episode?.status === 'ready' ? <Player episode={episode} onDeleted={leave} /> : <NoEpisode />;
}

function Player({ episode, onDeleted }: { episode: ListedEpisode; onDeleted: () => void }) {
  const palette = episodeColors(episode.date, useTheme().scheme);
  const [hasMenu, setMenu] = useState(false);
  const [deckHeight, setDeckHeight] = useState(0);
  useToastsAbove(deckHeight + useSafeAreaInsets().bottom);
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: palette.page }]}>
      <Row gap="xs" style={styles.bar}>
        <IconButton icon="arrow-back" label="Back" color="ink" onPress={goBack} />
        <Text variant="dialogTitle" weight={600} numberOfLines={1} center grow style={styles.name}>
          Daybrief
        </Text>
        <SleepTimer />
        <IconButton icon="more-vert" label="Episode options" color="ink" onPress={() => setMenu(true)} />
      </Row>
      <OfflineBanner />
      <WayBackBanner episodeId={episode.id} />
      <EpisodePage key={episode.id} episode={episode} ink={palette.control} page={palette.page} />
      <View
        onLayout={({ nativeEvent }) => setDeckHeight(nativeEvent.layout.height)}
        style={[styles.deck, { borderColor: `${palette.control}33` }]}
      >
        <StoryBar episodeId={episode.id} ink={palette.control} />
        <SeekBar episode={episode} ink={palette.control} />
        <Controls episode={episode} fill={palette.control} ink={palette.controlInk} />
      </View>
      {hasMenu && <EpisodeMenu episode={episode} onClose={() => setMenu(false)} onDeleted={onDeleted} />}
    </SafeAreaView>
  );
}

function NoEpisode() {
  const list = useEpisodeList();
  return (
    <Screen title="Daybrief" leading="back">
      <Loaded from={list}>
        {() => (
          <EmptyState
            icon="headphones"
            title="Nothing to play here"
            body="Choose an episode that is ready from your Library."
            action={{ label: 'Go back', onPress: goBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  bar: { ...COLUMN, minHeight: 56, paddingHorizontal: SPACE.xs },
  name: { marginLeft: TOUCH_TARGET + SPACE.xs },
  deck: {
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.xxl,
    paddingBottom: SPACE.lg,
    borderTopWidth: 1,
  },
});
