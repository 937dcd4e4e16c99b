import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { goBack } from '../navigation/navigate';
import { COLUMN, SPACE, themedStyles, useTheme } from '../theme';
import { OfflineBanner } from './Banner';
import { IconButton } from './Button';
import { Text } from './Text';
import { useBusy } from './useBusy';

/** True inside the tabs, where the tab bar already clears the home bar. */
export const AboveTabBar = createContext(false);

const LEADING = { back: { icon: 'arrow-back', label: 'Back' }, close: { icon: 'close', label: 'Close' } } as const;

interface Props {
  title: string;
  leading?: keyof typeof LEADING;
  onLeave?: () => void;
  /** Up to two icon buttons. */
  actions?: ReactNode;
  banners?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, leading, onLeave = goBack, actions, banners, footer, children }: Props) {
  const styles = useStyles();
  const edges: Edge[] = use(AboveTabBar) ? ['left', 'right'] : ['left', 'right', 'bottom'];
  return (
    <KeyboardAware>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
        <View style={[styles.bar, leading && styles.barWithLeading]}>
          {leading && <IconButton {...LEADING[leading]} color="ink" onPress={onLeave} />}
          <Text role="heading" variant="screenTitle" numberOfLines={1} grow>
            {title}
          </Text>
          {actions}
        </View>
      </SafeAreaView>
      <OfflineBanner />
      {banners}
      <SafeAreaView edges={edges} style={styles.fill}>
        <View style={styles.content}>{children}</View>
        {footer && (
          <View style={styles.footerRule}>
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </SafeAreaView>
    </KeyboardAware>
  );
}

/** Android draws edge to edge and no longer resizes for the keyboard. On iOS, `Scroll` moves its own insets. */
export function KeyboardAware({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.page}>
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScrollProps {
  /** Without the gutter, for rows that reach the edges. */
  flush?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Scroll({ flush, onRefresh, children }: ScrollProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [refreshing, run] = useBusy();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={flush ? styles.flush : styles.padded}
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refreshing} onRefresh={() => run(onRefresh)} tintColor={colors.accent} />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { backgroundColor: colors.chrome },
  bar: {
    ...COLUMN,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  barWithLeading: { paddingLeft: SPACE.xs },
  content: { ...COLUMN, flex: 1 },
  footerRule: { borderTopWidth: 1, borderColor: colors.rule },
  footer: { ...COLUMN, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  padded: { flexGrow: 1, gap: SPACE.xl, padding: SPACE.lg },
  flush: { flexGrow: 1, paddingBottom: SPACE.lg },
}));
