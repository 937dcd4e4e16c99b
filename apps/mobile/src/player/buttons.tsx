import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Spinner, Text, Touchable } from '../components';
import type { ListedEpisode } from '../episodes/list';
import { usePlayToggle } from '../playback/controls';
import { SKIP_BACK_SEC, SKIP_FORWARD_SEC } from '../playback/engine/engine.ts';
import { playback } from '../playback/playback';
import { CENTERED, RADIUS, SHADOW, TOUCH_TARGET } from '../theme';

interface Look {
  ink: string;
  fill?: string;
}

interface RoundButtonProps {
  fill?: string;
  label: string;
  size?: number;
  raised?: boolean;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A round control. However small it is drawn, a thumb's width of it can be tapped. */
export function RoundButton({
  label,
  size = TOUCH_TARGET,
  fill,
  raised,
  disabled,
  onPress,
  children,
}: RoundButtonProps) {
  return (
    <Touchable label={label} disabled={disabled} onPress={onPress} style={styles.target}>
      <View style={[styles.disc, raised && SHADOW, { width: size, height: size, backgroundColor: fill }]}>
        {children}
      </View>
    </Touchable>
  );
}

interface PlayProps extends Look {
  episode: ListedEpisode;
  size?: number;
  iconSize: number;
  /** Where several episodes are on screen, the label says which. */
  named?: boolean;
}

export function PlayButton({ episode, size, iconSize, ink, fill, named }: PlayProps) {
  const { isOn, isWaiting, toggle } = usePlayToggle(episode.id);
  const verb = isOn ? 'Pause' : 'Play';
  return (
    <RoundButton
      label={named ? `${verb} ${episode.title}` : verb}
      size={size}
      fill={fill}
      raised={!!fill}
      onPress={toggle}
    >
      {isWaiting ? <Spinner ink={ink} /> : <Icon name={isOn ? 'pause' : 'play-arrow'} size={iconSize} ink={ink} />}
    </RoundButton>
  );
}

type SkipProps = Look & { episodeId: string; size?: number };

/** Large enough for the digits inside it to be read. */
const SKIP_ICON = 30;

export function SkipBack({ episodeId, ink, ...button }: SkipProps) {
  return (
    <RoundButton
      {...button}
      label={`Back ${SKIP_BACK_SEC} seconds`}
      onPress={() => playback()?.skip(-SKIP_BACK_SEC, episodeId)}
    >
      {/* The icon set has no glyph for 15 seconds. */}
      <Icon name="replay" size={SKIP_ICON} ink={ink} />
      <Text aria-hidden weight={700} allowFontScaling={false} style={[styles.digits, { color: ink }]}>
        {SKIP_BACK_SEC}
      </Text>
    </RoundButton>
  );
}

export function SkipForward({ episodeId, ink, ...button }: SkipProps) {
  const skip = () => playback()?.skip(SKIP_FORWARD_SEC, episodeId);
  return (
    <RoundButton {...button} label={`Forward ${SKIP_FORWARD_SEC} seconds`} onPress={skip}>
      <Icon name="forward-30" size={SKIP_ICON} ink={ink} />
    </RoundButton>
  );
}

const styles = StyleSheet.create({
  target: { ...CENTERED, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  disc: { ...CENTERED, borderRadius: RADIUS.round },
  digits: { position: 'absolute', fontSize: 8, lineHeight: 10, paddingTop: 4 },
});
