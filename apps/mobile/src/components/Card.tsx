import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { Text } from './Text';

export function Section({ label, children }: { label?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {label && (
        <Text role="heading" variant="sectionLabel" color="accent" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Card({
  label,
  style,
  children,
}: {
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Section label={label}>
      <View style={[styles.card, style]}>{children}</View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: SPACE.sm },
  label: { paddingHorizontal: SPACE.xs },
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.chrome,
  },
}));
