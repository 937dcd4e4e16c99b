import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE, themedStyles } from '../theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The Modal around it lifts it over modal screens, holds focus, and closes it on Back or Escape. */
export function Sheet({ visible, title, onClose, children }: Props) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  if (!visible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View pointerEvents="box-none" style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            enablePanDownToClose
            maxDynamicContentSize={height * 0.7}
            handleComponent={null}
            backgroundComponent={null}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView stickyHeaderIndices={[0]} contentContainerStyle={{ paddingBottom }}>
              <View>
                <View style={styles.header}>
                  <Text role="heading" variant="sheetTitle" numberOfLines={2} grow>
                    {title}
                  </Text>
                  <IconButton icon="close" label="Close" onPress={onClose} />
                </View>
              </View>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface RowProps {
  label: string;
  icon?: IconName;
  /** Set, either way, on a row that is one of several choices. */
  selected?: boolean;
  onPress: () => void;
}

export function SheetRow({ label, icon, selected, onPress }: RowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} />}
      <Text variant="cardTitle" weight={selected ? 700 : 500} color={selected ? 'accent' : 'ink'} grow>
        {label}
      </Text>
      {selected && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: { ...COLUMN, flex: 1 },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.chrome,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.sm,
    paddingLeft: SPACE.xl,
    backgroundColor: colors.chrome,
  },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingHorizontal: SPACE.xl },
}));
