import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState, IconButton, Loaded, OfflineBanner, Row, Screen, Text } from '../../components';
import { useEpisodeList } from '../../episodes/actions';
import { useEpisode } from '../../episodes/store';
import { goBack } from '../../navigation/moves';
import { COLUMN, episodeColors, SPACE, TOUCH_TARGET, useTheme } from '../../theme';
import { useNowPlaying } from '../playback';
import { Controls } from './Controls';
import { EpisodePage } from './EpisodePage';
import { SeekBar } from './SeekBar';

/** Shows the episode that the route names, or else the one in the player. */
export function PlayerScreen() {
  const { scheme } = useTheme();
  const loadedId = useNowPlaying((now) => now.episodeId);
  const episode = useEpisode(useLocalSearchParams<{ id?: string }>().id ?? loadedId);
  if (episode?.status !== 'ready') return <NoEpisode />;

  const palette = episodeColors(episode.date, scheme);
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: palette.page }]}>
      <Row gap="xs" style={styles.bar}>
        <IconButton icon="arrow-back" label="Back" color="ink" onPress={goBack} />
        <Text variant="dialogTitle" weight={600} center grow>
          Daybrief
        </Text>
      </Row>
      <OfflineBanner />
      <EpisodePage key={episode.id} episode={episode} ink={palette.control} page={palette.page} />
      <View style={[styles.deck, { borderColor: `${palette.control}33` }]}>
        <SeekBar episode={episode} ink={palette.control} />
        <Controls episode={episode} fill={palette.control} ink={palette.controlInk} />
      </View>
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
  bar: { ...COLUMN, minHeight: 56, paddingLeft: SPACE.xs, paddingRight: TOUCH_TARGET + SPACE.sm },
  deck: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xxl,
    paddingBottom: SPACE.lg,
    borderTopWidth: 1,
  },
});
