import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../theme';
import { Text } from './Text';

const KINDS = {
  accent: { fill: 'accent', ink: 'accentInk' },
  tint: { fill: 'tint', ink: 'tintInk' },
  danger: { fill: 'dangerWell', ink: 'danger' },
} as const;

export function Badge({ label, kind = 'tint' }: { label: string; kind?: keyof typeof KINDS }) {
  const { colors } = useTheme();
  const { fill, ink } = KINDS[kind];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant="badge" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.badge },
});
