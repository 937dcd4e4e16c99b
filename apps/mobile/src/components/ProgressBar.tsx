import { View } from 'react-native';
import { themedStyles } from '../theme';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.min(100, Math.max(0, fraction * 100 || 0));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.well },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
}));
