import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CENTERED, RADIUS, TOUCH_TARGET, themedStyles, useTheme } from '../theme';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  min?: number;
  max: number;
  /** The thumb stops here, short of `max`; pushing past it calls `onLimit`. */
  limit?: number;
  onLimit?: () => void;
  /** How far a screen reader or an arrow key moves it. */
  keyStep?: number;
  /** The value as it is read aloud. */
  describe: (value: number) => string;
  /** The value in a bubble over the thumb, while it is dragged. */
  bubble?: (value: number) => string;
  /** Called all through a drag, and with null as it ends. */
  onDrag?: (value: number | null) => void;
  /** Called on release, on a tap and on each key step. Values are whole numbers. */
  onCommit: (value: number) => void;
  /** Replaces the accent with one of an episode's colours. */
  ink?: string;
}

const THUMB = 14;
const BUBBLE = 48;
const KEY_DIRECTIONS: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

export function Slider(props: Props) {
  const {
    label,
    value,
    min = 0,
    max,
    limit = max,
    keyStep = 1,
    describe,
    bubble,
    onLimit,
    onDrag,
    onCommit,
    ink,
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? value;
  const travel = Math.max(1, width - THUMB);
  const offsetOf = (at: number) => (max > min ? Math.min(1, Math.max(0, (at - min) / (max - min))) * travel : 0);

  function allowed(wanted: number): number {
    const whole = Math.min(max, Math.max(min, Math.round(wanted)));
    if (whole > limit) onLimit?.();
    return Math.min(whole, limit);
  }
  const valueAt = (x: number) => allowed(min + ((x - THUMB / 2) / travel) * (max - min));
  const step = (direction: number) => onCommit(allowed(value + direction * keyStep));
  function drag(to: number | null): void {
    setDragged(to);
    onDrag?.(to);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-3, 3])
    .onUpdate(({ x }) => drag(valueAt(x)))
    .onEnd(({ x }, completed) => completed && onCommit(valueAt(x)))
    .onFinalize(() => drag(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(5000)
    .onEnd(({ x }, completed) => completed && onCommit(valueAt(x)));
  const keyboard = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onKeyDown(event: KeyboardEvent) {
      const direction = KEY_DIRECTIONS[event.key];
      if (!direction) return;
      event.preventDefault();
      step(direction);
    },
  };

  const backgroundColor = ink ?? colors.accent;
  const left = offsetOf(shown);
  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(shown)}
        aria-valuetext={describe(shown)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.touchArea}
        {...keyboard}
      >
        <View style={[styles.track, { backgroundColor: `${backgroundColor}33` }]} />
        <View style={[styles.fill, { width: left + THUMB / 2, backgroundColor }]} />
        {limit < max && <View style={[styles.stop, { left: offsetOf(limit) + THUMB / 2 - 1 }]} />}
        <View style={[styles.thumb, { left, backgroundColor }]} />
        {bubble && dragged !== null && (
          <View style={[styles.bubble, { left: left + (THUMB - BUBBLE) / 2 }]}>
            <Text variant="clock" weight={600} color="page" allowFontScaling={false}>
              {bubble(dragged)}
            </Text>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  touchArea: { height: TOUCH_TARGET, justifyContent: 'center', cursor: 'pointer' },
  track: { height: 4, borderRadius: 2 },
  fill: { position: 'absolute', height: 4, borderRadius: 2 },
  stop: { position: 'absolute', width: 2, height: 12, borderRadius: 1, backgroundColor: colors.edge },
  thumb: { position: 'absolute', width: THUMB, height: THUMB, borderRadius: RADIUS.round },
  bubble: {
    ...CENTERED,
    position: 'absolute',
    top: -18,
    width: BUBBLE,
    height: 24,
    borderRadius: RADIUS.segment,
    backgroundColor: colors.ink,
  },
}));
