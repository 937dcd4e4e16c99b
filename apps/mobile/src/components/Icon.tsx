import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { CENTERED, type ColorName, RADIUS, useTheme } from '../theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Ink {
  color?: ColorName;
  /** Overrides `color` with one of an episode's colours. */
  ink?: string;
}

/** Without a label it is decoration, and the control around it speaks. */
export function Icon({
  name,
  size = 24,
  color = 'inkSoft',
  ink,
  label,
}: Ink & { name: IconName; size?: number; label?: string }) {
  const { colors } = useTheme();
  const meaning = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <MaterialIcons {...meaning} name={name} size={size} color={ink ?? colors[color]} />;
}

export function IconTile({ name, size = 38, round }: { name: IconName; size?: number; round?: boolean }) {
  const { colors } = useTheme();
  const borderRadius = round ? RADIUS.round : Math.round(size * 0.31);
  return (
    <View style={[CENTERED, { width: size, height: size, borderRadius, backgroundColor: colors.tint }]}>
      <Icon name={name} size={Math.round(size * 0.54)} color="tintInk" />
    </View>
  );
}

export function Spinner({
  label = 'Loading',
  color = 'accent',
  ink,
  large,
}: Ink & { label?: string; large?: boolean }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} size={large ? 'large' : 'small'} color={ink ?? colors[color]} />;
}
