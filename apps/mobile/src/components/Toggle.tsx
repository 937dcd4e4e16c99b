import { View } from 'react-native';
import { CENTERED, RADIUS, TOUCH_TARGET, themedStyles } from '../theme';
import { Touchable } from './Touchable';

export function Toggle({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}) {
  const styles = useStyles();
  return (
    <Touchable role="switch" label={label} aria-checked={value} onPress={() => onChange(!value)} style={styles.target}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={value ? styles.thumbOn : styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { ...CENTERED, width: 52, height: TOUCH_TARGET },
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.edge,
    backgroundColor: colors.switchOff,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.switchOn, backgroundColor: colors.switchOn },
  thumb: { width: 14, height: 14, margin: 5, borderRadius: RADIUS.round, backgroundColor: colors.edge },
  thumbOn: { width: 20, height: 20, margin: 2, borderRadius: RADIUS.round, backgroundColor: colors.white },
}));
