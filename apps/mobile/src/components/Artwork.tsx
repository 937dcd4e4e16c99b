import { type StyleProp, View, type ViewStyle } from 'react-native';
import { CENTERED, colorForName, episodeColors, RADIUS, useTheme } from '../theme';
import { Text } from './Text';

interface Shape {
  size: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** An episode's cover: its weekday's colour and its day of the month. `date` is YYYY-MM-DD. */
export function Artwork({ date, ...shape }: Shape & { date: string }) {
  const { scheme } = useTheme();
  return (
    <Tile {...shape} color={episodeColors(date, scheme).artwork} mark={String(Number(date.slice(8)))} scale={0.36} />
  );
}

export function InitialsArtwork({ name, size = 56 }: { name: string; size?: number }) {
  const words = name
    .replace(/^the\s+/i, '')
    .split(/[\s:|/–—-]+/)
    .filter((word) => /^[\p{L}\p{N}]/u.test(word));
  const initials = words
    .slice(0, 2)
    .map(([first]) => first)
    .join('');
  return <Tile size={size} color={colorForName(name)} mark={initials.toUpperCase() || '#'} scale={0.3} />;
}

function Tile({
  size,
  radius = RADIUS.field,
  style,
  color,
  mark,
  scale,
}: Shape & { color: string; mark: string; scale: number }) {
  const { colors } = useTheme();
  const disc = Math.round(size * 0.82);
  return (
    <View
      aria-hidden
      style={[CENTERED, { width: size, height: size, borderRadius: radius, backgroundColor: color }, style]}
    >
      <View style={[CENTERED, { width: disc, height: disc, borderRadius: RADIUS.round, backgroundColor: colors.disc }]}>
        <Text
          color="white"
          weight={700}
          allowFontScaling={false}
          style={{ fontSize: size * scale, lineHeight: size * scale * 1.25 }}
        >
          {mark}
        </Text>
      </View>
    </View>
  );
}
