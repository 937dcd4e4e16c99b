import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Artwork, Loaded, Text, TopTabs } from '../components';
import { longDate, minutes } from '../episodes/format';
import type { ListedEpisode } from '../episodes/list';
import { useScript } from '../episodes/scripts';
import { usePlace } from '../playback/positions';
import { COLUMN, RADIUS, SHADOW, SPACE, TABLET_WIDTH } from '../theme';
import { ShowNotes } from './ShowNotes';
import { Transcript } from './Transcript';

const TABS = { notes: 'Show notes', transcript: 'Transcript' };
const SMALLEST_ARTWORK = 140;
const TABS_HEIGHT = 49;
/** The bar, title, tabs, first note and controls, which the artwork shrinks to keep in view. */
const OTHER_HEIGHT = 638;
/** Where the line being spoken sits under the tabs, so that the one before it shows too. */
const READING_OFFSET = 96;

function useArtworkSize(): number {
  const { width, height } = useWindowDimensions();
  const tabletSize = width >= 800 ? 220 : 240;
  const widest = width >= TABLET_WIDTH ? tabletSize : Math.min(300, width - 64);
  return Math.max(SMALLEST_ARTWORK, Math.min(widest, height - OTHER_HEIGHT));
}

/** The part of the Player that scrolls. */
export function EpisodePage({ episode, ink, page }: { episode: ListedEpisode; ink: string; page: string }) {
  const [tab, setTab] = useState<keyof typeof TABS>('notes');
  const script = useScript(episode.id);
  const isPlayed = usePlace(episode.id, (place) => place.completed);
  const artworkSize = useArtworkSize();
  const scroller = useRef<ScrollView>(null);
  const view = useRef({ coverHeight: 0, top: 0, height: 0 }).current;

  const scrollToLine = (lineY: number) =>
    scroller.current?.scrollTo({ y: view.coverHeight + Math.max(0, lineY - READING_OFFSET) });

  /** Follows the speech only while the listener is reading along, and never drags them back from elsewhere. */
  function followSpeech(lineY: number, previousY: number | undefined) {
    if (previousY === undefined) return scrollToLine(lineY);
    const previousOnScreen = view.coverHeight + TABS_HEIGHT + previousY - view.top;
    if (view.top > 0 && previousOnScreen >= 0 && previousOnScreen < view.height) scrollToLine(lineY);
  }

  return (
    <ScrollView
      ref={scroller}
      stickyHeaderIndices={[1]}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => Object.assign(view, { top: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => Object.assign(view, { height: nativeEvent.layout.height })}
      contentContainerStyle={COLUMN}
    >
      <View
        style={styles.cover}
        onLayout={({ nativeEvent }) => Object.assign(view, { coverHeight: nativeEvent.layout.height })}
      >
        <Artwork date={episode.date} size={artworkSize} radius={RADIUS.tile} style={[SHADOW, styles.artwork]} />
        <Text role="heading" variant={artworkSize > SMALLEST_ARTWORK ? 'screenTitle' : 'sheetTitle'} center>
          {episode.title}
        </Text>
        <Text variant="supporting" color="inkSoft" center>
          {longDate(episode.date)} · {minutes(episode.durationSec)}
          {isPlayed && ' · Played'}
        </Text>
      </View>
      <View style={{ backgroundColor: page }}>
        <TopTabs tabs={TABS} value={tab} onChange={setTab} ink={ink} />
      </View>
      <Loaded from={script}>
        {(data) =>
          tab === 'notes' ? (
            <ShowNotes episodeId={episode.id} script={data} ink={ink} />
          ) : (
            <Transcript episodeId={episode.id} lines={data.lines} ink={ink} onSpoken={followSpeech} />
          )
        }
      </Loaded>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xxl, paddingVertical: SPACE.sm },
  artwork: { marginBottom: SPACE.lg },
});
