import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { CENTERED, type ColorName, RADIUS, SPACE, TOUCH_TARGET, useTheme } from '../theme';
import { Icon, type IconName, Spinner } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBusy } from './useBusy';

interface Pressing {
  label: string;
  /** While a promise that it returns is pending, the button spins and ignores taps. */
  onPress: () => unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const KINDS = {
  primary: { fill: 'accent', ink: 'accentInk' },
  secondary: { fill: 'well', ink: 'accent' },
  destructive: { fill: 'dangerWell', ink: 'danger' },
  plain: { fill: null, ink: 'accent' },
  apple: { fill: 'apple', ink: 'appleInk' },
} as const;

export function Button({
  label,
  onPress,
  disabled,
  style,
  kind = 'primary',
  icon,
}: Pressing & { kind?: keyof typeof KINDS; icon?: IconName }) {
  const { colors } = useTheme();
  const [busy, run] = useBusy();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => run(onPress)}
      style={[styles.button, fill ? { backgroundColor: colors[fill] } : styles.plain, style]}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="button" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  disabled,
  style,
  icon,
  size,
  color,
}: Pressing & { icon: IconName; size?: number; color?: ColorName }) {
  const [busy, run] = useBusy();
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => run(onPress)}
      style={[styles.icon, style]}
    >
      {busy ? <Spinner color={color} /> : <Icon name={icon} size={size} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...CENTERED,
    minHeight: 48,
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  plain: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
  icon: { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.round },
});
