import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { Row, Text } from '../components';
import { FONT, RADIUS, SPACE, themedStyles, useTheme } from '../theme';

const twoDigits = (count: number) => Array.from({ length: count }, (_, number) => String(number).padStart(2, '0'));
const HOURS = twoDigits(24);
const MINUTES = twoDigits(60);

/** `time` is HH:mm. */
export function TimePicker({ time, onChange }: { time: string; onChange: (time: string) => void }) {
  const [hour, minute] = [time.slice(0, 2), time.slice(3)];
  return (
    <Row>
      <Wheel label="Hour" options={HOURS} value={hour} onChange={(picked) => onChange(`${picked}:${minute}`)} />
      <Wheel label="Minute" options={MINUTES} value={minute} onChange={(picked) => onChange(`${hour}:${picked}`)} />
    </Row>
  );
}

function Wheel({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}) {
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
            <Picker.Item key={option} label={option} value={option} />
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
