import { View } from 'react-native';
import { CENTERED, SPACE, themedStyles, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Key extends string> {
  /** Each tab's label, in order. */
  tabs: Record<Key, string>;
  value: Key;
  onChange: (key: Key) => void;
  /** Replaces the accent with one of an episode's colours. */
  ink?: string;
}

export function TopTabs<Key extends string>({ tabs, value, onChange, ink }: Props<Key>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = ink ?? colors.accent;
  return (
    <View role="tablist" style={[styles.strip, ink ? { borderColor: `${ink}33` } : null]}>
      {(Object.keys(tabs) as Key[]).map((key) => {
        const active = key === value;
        return (
          <Touchable
            key={key}
            role="tab"
            label={tabs[key]}
            aria-selected={active}
            onPress={() => onChange(key)}
            style={styles.tab}
          >
            <Text color="inkSoft" weight={600} maxFontSizeMultiplier={1.4} style={active && { color }}>
              {tabs[key]}
            </Text>
            {active && <View style={[styles.underline, { backgroundColor: color }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: colors.rule },
  // As wide as its label needs, with a share of what is left, so that large text is never cut.
  tab: { ...CENTERED, flexGrow: 1, minHeight: 48, paddingHorizontal: SPACE.xs },
  underline: {
    position: 'absolute',
    bottom: 0,
    left: SPACE.lg,
    right: SPACE.lg,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
}));
