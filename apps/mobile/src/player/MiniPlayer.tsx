import { useWindowDimensions, View } from 'react-native';
import { Artwork, Icon, ProgressBar, Text, Touchable } from '../components';
import { longDate } from '../episodes/format';
import type { ListedEpisode } from '../episodes/list';
import { useEpisode } from '../episodes/store';
import { openPlayer } from '../playback/controls';
import { playback, useNowPlaying } from '../playback/playback';
import { usePlace } from '../playback/positions';
import { COLUMN, RADIUS, SPACE, TABLET_WIDTH, TOUCH_TARGET, themedStyles, useTheme } from '../theme';
import { PlayButton, RoundButton, SkipBack, SkipForward } from './buttons';
import { WayBackBanner } from './WayBackBanner';

export function MiniPlayer() {
  const styles = useStyles();
  const { ink } = useTheme().colors;
  const isTablet = useWindowDimensions().width >= TABLET_WIDTH;
  const episode = useEpisode(useNowPlaying((now) => now.episodeId));
  if (!episode) return null;

  const open = () => openPlayer(episode.id);
  return (
    <View role="region" aria-label="Now playing" style={styles.bar}>
      <WayBackBanner episodeId={episode.id} />
      <View style={styles.row}>
        <Touchable label="Open the player" aria-hidden tabIndex={-1} onPress={open}>
          <Artwork date={episode.date} size={isTablet ? 80 : 72} radius={RADIUS.segment} />
        </Touchable>
        <View style={[styles.beside, isTablet && styles.besideOnTablet]}>
          <Touchable
            label={`Now playing: ${episode.title}`}
            namedByText
            onPress={open}
            style={[styles.text, isTablet && styles.grow]}
          >
            <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {episode.title}
            </Text>
            <Text
              variant="supporting"
              color="inkSoft"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.date}
            >
              {longDate(episode.date)}
            </Text>
            <LiveProgress episode={episode} />
          </Touchable>
          <View style={[styles.controls, isTablet && styles.controlsOnTablet]}>
            <SkipBack episodeId={episode.id} ink={ink} />
            <PlayButton episode={episode} iconSize={30} ink={ink} />
            <SkipForward episodeId={episode.id} ink={ink} />
            <RoundButton label="Close the player" onPress={() => playback()?.close()}>
              <Icon name="close" size={26} color="ink" />
            </RoundButton>
          </View>
        </View>
      </View>
    </View>
  );
}

function LiveProgress({ episode }: { episode: ListedEpisode }) {
  const positionSec = usePlace(episode.id, (place) => Math.floor(place.positionSec));
  return <ProgressBar label="Played so far" fraction={positionSec / episode.durationSec} />;
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.chrome, boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.1)' },
  row: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  beside: { flex: 1 },
  besideOnTablet: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.xl },
  grow: { flex: 1 },
  text: { minHeight: TOUCH_TARGET },
  date: { marginBottom: SPACE.xs },
  controls: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -SPACE.sm },
  controlsOnTablet: { width: 4 * 64 },
}));
