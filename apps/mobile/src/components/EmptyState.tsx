import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CENTERED, SPACE } from '../theme';
import { Button } from './Button';
import { type IconName, IconTile, Spinner } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, title, body, action }: Props) {
  return (
    <View style={styles.centre}>
      <IconTile name={icon} size={72} round />
      <Text role="heading" variant="sheetTitle" center style={styles.spaced}>
        {title}
      </Text>
      <Text color="inkSoft" center>
        {body}
      </Text>
      {action && <Button {...action} style={styles.spaced} />}
    </View>
  );
}

interface LoadedProps<Data> {
  from: { data: Data | undefined; failed: boolean; retry: () => unknown };
  children: (data: Data) => ReactNode;
}

/** The data if there is any, however old; otherwise a spinner, or a way to try again. */
export function Loaded<Data>({ from: { data, failed, retry }, children }: LoadedProps<Data>) {
  if (data !== undefined) return children(data);
  if (failed) {
    const action = { label: 'Try again', onPress: retry };
    return (
      <EmptyState
        icon="cloud-off"
        title="This didn't load"
        body="Check your connection, then try again."
        action={action}
      />
    );
  }
  return (
    <View style={styles.centre}>
      <Spinner large />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { ...CENTERED, flexGrow: 1, gap: SPACE.sm, padding: SPACE.xxxl },
  spaced: { marginTop: SPACE.sm },
});
