import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { CENTERED, RADIUS, SPACE, TOUCH_TARGET, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Choice {
  label: string;
  selected: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

/** A pill, or with `letter` a weekday's disc. The touch area is taller than what is drawn. */
export function Chip({ label, selected, role = 'checkbox', onPress, letter }: Choice & { letter?: string }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.target, letter ? styles.share : null]}
    >
      <View style={[styles.chip, letter ? styles.disc : styles.pill, selected && styles.selectedChip]}>
        <Text
          variant="supporting"
          weight={600}
          color={selected ? 'accentInk' : 'ink'}
          maxFontSizeMultiplier={letter ? 1.4 : undefined}
        >
          {letter ?? label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChoiceTile({
  label,
  selected,
  role = 'radio',
  onPress,
  style,
  children,
}: Choice & { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, selected && styles.selectedTile, style]}
    >
      {children}
      {selected && (
        <View style={styles.tick}>
          <Icon name="check-circle" size={20} color="accent" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { ...CENTERED, minHeight: TOUCH_TARGET },
  share: { flex: 1 },
  chip: { ...CENTERED, borderRadius: RADIUS.round, backgroundColor: colors.well },
  pill: { minHeight: 36, paddingHorizontal: SPACE.lg },
  disc: { width: '92%', maxWidth: 38, aspectRatio: 1 },
  selectedChip: { backgroundColor: colors.accent },
  tile: { padding: SPACE.md, borderWidth: 1.5, borderColor: colors.edgeSoft, borderRadius: RADIUS.tile },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.chrome },
  tick: { position: 'absolute', top: 6, right: 6 },
}));
