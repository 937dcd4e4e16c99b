import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { Text } from '../components';
import { FONT, RADIUS, SPACE, themedStyles, useTheme } from '../theme';

interface Props {
  label: string;
  options: string[];
  value: string;
  describe?: (option: string) => string;
  onChange: (value: string) => void;
}

/** The system's picker. It shares the width of a Row. */
export function Wheel({ label, options, value, describe = String, onChange }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.wheel}>
      <Text variant="supporting" weight={500} color="inkSoft">
        {label}
      </Text>
      <View style={styles.box}>
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={onChange}
          dropdownIconColor={colors.inkSoft}
          style={[styles.picker, Platform.OS === 'web' && styles.select]}
          itemStyle={styles.iosWheel}
        >
          {options.map((option) => (
            <Picker.Item key={option} label={describe(option)} value={option} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  wheel: { flex: 1, gap: 6 },
  box: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS.field,
    backgroundColor: colors.page,
  },
  picker: { color: colors.ink, backgroundColor: colors.page },
  select: { height: 46, marginHorizontal: SPACE.md, borderWidth: 0, fontFamily: FONT[600], fontSize: 17 },
  iosWheel: { height: 120, color: colors.ink, fontFamily: FONT[500] },
}));
