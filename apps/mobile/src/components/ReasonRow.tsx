import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  /** Never cut short. */
  reason: string;
  color?: ColorName;
  /** The trailing controls. */
  children?: ReactNode;
}

/** Something that did not go as the listener wanted, and why. */
export function ReasonRow({ title, reason, color = 'danger', children }: Props) {
  return (
    <Row gap="xs">
      <View style={styles.text}>
        <Text variant="episodeTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="supporting" color={color}>
          {reason}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
