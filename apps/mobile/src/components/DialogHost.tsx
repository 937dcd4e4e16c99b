import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { CENTERED, RADIUS, SHADOW, SPACE, themedStyles } from '../theme';
import { Button } from './Button';
import { useQuestion } from './confirm';
import { Row } from './Row';
import { Text } from './Text';

export function DialogHost() {
  const styles = useStyles();
  const question = useQuestion((state) => state.open);
  if (!question) return null;
  const { title, body, confirmLabel, cancelLabel = 'Cancel', harmless, answer } = question;
  return (
    <Layer title={title} onClose={() => answer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.dialog}>
          <Text role="heading" variant="dialogTitle">
            {title}
          </Text>
          <Text variant="reading" color="inkSoft">
            {body}
          </Text>
          <Row gap="sm" wrap style={styles.actions}>
            <Button kind="plain" label={cancelLabel} onPress={() => answer(false)} />
            <Button kind={harmless ? 'primary' : 'destructive'} label={confirmLabel} onPress={() => answer(true)} />
          </Row>
        </View>
      </ScrollView>
    </Layer>
  );
}

/** iOS does not show a Modal of the root's while a modal screen or a sheet is up. */
function Layer({ title, onClose, children }: { title: string; onClose: () => void; children: ReactNode }) {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { ...CENTERED, flexGrow: 1, padding: SPACE.xxl },
  dialog: {
    ...SHADOW,
    width: '100%',
    maxWidth: 360,
    gap: SPACE.md,
    padding: SPACE.xxl,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.chrome,
  },
  actions: { justifyContent: 'flex-end', marginTop: SPACE.sm },
}));
