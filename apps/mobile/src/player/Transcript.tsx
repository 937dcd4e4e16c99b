import { VOICES } from '@daybrief/contract';
import { memo, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../components';
import { spokenAt } from '../episodes/outline';
import type { Script } from '../episodes/scripts';
import { playFrom } from '../playback/controls';
import { usePlace } from '../playback/positions';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme';

interface Props {
  episodeId: string;
  lines: Script['lines'];
  ink: string;
  /** Says how far down the spoken line is, and the one that was marked before it. */
  onSpoken: (lineY: number, previousY: number | undefined) => void;
}

export function Transcript({ episodeId, lines, ink, onSpoken }: Props) {
  const starts = lines.map(({ startSec }) => startSec);
  const current = usePlace(episodeId, ({ positionSec }) => spokenAt(starts, positionSec));
  const list = useRef<View>(null);
  const spoken = useRef<View>(null);
  const previousY = useRef<number>(undefined);

  const report = useEffectEvent((_x: number, lineY: number) => {
    onSpoken(lineY, previousY.current);
    previousY.current = lineY;
  });
  useEffect(() => {
    if (current >= 0 && list.current) spoken.current?.measureLayout(list.current, (x, y) => report(x, y));
  }, [current]);

  return (
    <View ref={list} collapsable={false} style={styles.list}>
      {lines.map((line, index) => (
        <View key={line.startSec} ref={index === current ? spoken : undefined} collapsable={false}>
          <Line
            episodeId={episodeId}
            line={line}
            ink={ink}
            isSpoken={index === current}
            isNewSpeaker={line.voice !== lines[index - 1]?.voice}
          />
        </View>
      ))}
    </View>
  );
}

interface LineProps extends Pick<Props, 'episodeId' | 'ink'> {
  line: Script['lines'][number];
  isSpoken: boolean;
  isNewSpeaker: boolean;
}

const Line = memo(function Line({ episodeId, line, ink, isSpoken, isNewSpeaker }: LineProps) {
  const speaker = VOICES[line.voice].name;
  return (
    <Touchable
      label={`${speaker}: ${line.text}`}
      accessibilityHint="Plays from this line"
      aria-current={isSpoken}
      onPress={() => playFrom(episodeId, line.startSec)}
      style={[styles.line, isSpoken && { backgroundColor: `${ink}1F` }]}
    >
      {isNewSpeaker && (
        <Text variant="supporting" weight={600} style={{ color: ink }}>
          {speaker}
        </Text>
      )}
      <Text variant="reading">{line.text}</Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  list: { padding: SPACE.md, paddingTop: SPACE.sm },
  line: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
  },
});
