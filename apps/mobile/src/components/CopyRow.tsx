import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { IconButton } from './Button';
import { Text } from './Text';
import { toast } from './toast';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast('Copied');
  else toast("Couldn't copy. Select the text instead.", 'error');
}

export function CopyButton({ name, value }: { name: string; value: string }) {
  return (
    <IconButton
      icon="content-copy"
      size={20}
      color="accent"
      label={`Copy ${name}`}
      onPress={() => void copyText(value)}
    />
  );
}

export function CopyRow({ name, value }: { name: string; value: string }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text selectable weight={500} grow style={styles.value}>
        {value}
      </Text>
      <CopyButton name={name} value={value} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.page,
  },
  value: { minWidth: 0, paddingVertical: SPACE.md },
}));
