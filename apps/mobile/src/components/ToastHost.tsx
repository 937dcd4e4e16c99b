import { Fragment, type Ref, useEffect } from 'react';
import { Platform, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { COLUMN, RADIUS, SHADOW, SPACE, themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** The height of the tab bar with the mini player, which toasts stay above. */
export const useDockHeight = create(() => 0);

const useControlsHeight = create(() => 0);

/** For a screen whose pinned controls are taller than one button. */
export function useToastsAbove(height: number): void {
  useEffect(() => {
    useControlsHeight.setState(height);
    return () => useControlsHeight.setState(0);
  }, [height]);
}

const PINNED_BUTTON_HEIGHT = 80;
const ICONS: Record<string, IconName> = { success: 'check-circle-outline', danger: 'error-outline' };

// On iOS a modal screen covers everything that the root draws.
const Layer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export function ToastHost() {
  const styles = useStyles();
  const bottom =
    Math.max(useDockHeight(), useControlsHeight(), useSafeAreaInsets().bottom + PINNED_BUTTON_HEIGHT) + SPACE.md;
  return (
    <Layer>
      <View pointerEvents="none" style={[styles.anchor, { bottom }]}>
        <FlashMessage position="bottom" hideOnPress={false} MessageComponent={Toast} />
      </View>
    </Layer>
  );
}

function Toast({ message, ref }: MessageComponentProps & { ref?: Ref<View> }) {
  const styles = useStyles();
  return (
    <View ref={ref} role="alert" style={styles.toast}>
      <Icon name={ICONS[message.type ?? ''] ?? 'info-outline'} size={20} color="tintInk" />
      <Text weight={600} color="tintInk" grow>
        {message.message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { position: 'absolute', top: 0, left: SPACE.xl, right: SPACE.xl },
  toast: {
    ...COLUMN,
    ...SHADOW,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.tint,
  },
}));
