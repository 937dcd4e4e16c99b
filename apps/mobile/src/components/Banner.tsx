import { View } from 'react-native';
import { useOnline } from '../network/connectivity';
import { OFFLINE_MESSAGE } from '../network/error';
import { COLUMN, SPACE, themedStyles } from '../theme';
import { Button, IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  message: string;
  action?: { label: string; onPress: () => unknown };
  onClose?: () => void;
  /** Rounded, to sit inside a card. */
  inset?: boolean;
}

export function Banner({ icon, message, action, onClose, inset }: Props) {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.notice, inset && styles.inset]}>
      <View style={styles.row}>
        {icon && <Icon name={icon} size={20} color="noticeInk" />}
        <Text color="noticeInk" grow style={[styles.message, !icon && styles.first]}>
          {message}
        </Text>
        {action && <Button kind="plain" {...action} />}
        {onClose && (
          <IconButton icon="close" size={20} color="noticeInk" label={`Dismiss: ${message}`} onPress={onClose} />
        )}
      </View>
    </View>
  );
}

export function OfflineBanner() {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" style={styles.offline}>
      <View style={styles.row}>
        <Icon name="error-outline" size={20} color="white" />
        <Text variant="supporting" weight={700} color="white" grow style={styles.message}>
          {OFFLINE_MESSAGE}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { backgroundColor: colors.notice, marginBottom: 1 },
  inset: { borderRadius: SPACE.md },
  offline: { backgroundColor: colors.offline },
  row: { ...COLUMN, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  message: { paddingVertical: 10, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  first: { paddingLeft: 0 },
}));
