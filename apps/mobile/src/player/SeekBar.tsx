import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider, Text } from '../components';
import { clockTime } from '../episodes/format';
import type { ListedEpisode } from '../episodes/list';
import { SKIP_BACK_SEC } from '../playback/engine/engine.ts';
import { playback } from '../playback/playback';
import { usePlace } from '../playback/positions';
import { SPACE } from '../theme';

export function SeekBar({ episode: { id, durationSec }, ink }: { episode: ListedEpisode; ink: string }) {
  const positionSec = usePlace(id, (place) => Math.floor(place.positionSec));
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;
  return (
    <View style={styles.bar}>
      <Slider
        label="Position"
        value={positionSec}
        max={durationSec}
        keyStep={SKIP_BACK_SEC}
        describe={(sec) => `${clockTime(sec)} of ${clockTime(durationSec)}`}
        bubble={clockTime}
        onDrag={setDraggedSec}
        onCommit={(sec) => playback()?.seek(sec, id)}
        ink={ink}
      />
      <View aria-hidden pointerEvents="none" style={styles.times}>
        <Text variant="clock">{clockTime(shownSec)}</Text>
        <Text variant="clock">−{clockTime(durationSec - shownSec)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: 520, marginBottom: SPACE.sm },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -SPACE.md },
});
