import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '../components';
import { useDockHeight } from '../components/ToastHost';
import { MiniPlayer } from '../player/MiniPlayer';
import { useSession } from '../session/store';
import { CENTERED, COLUMN, SPACE, themedStyles } from '../theme';

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Home', icon: 'home' },
  { name: 'library', label: 'Library', icon: 'headphones' },
  { name: 'sources', label: 'Sources', icon: 'rss-feed' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
  { name: 'upgrade', label: 'Upgrade', icon: 'workspace-premium' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const offersUpgrade = useSession(({ account }) => account?.plan === 'free' && account.firstEpisodeAt !== null);
  const current = state.routes[state.index]?.name;
  const [height, setHeight] = useState(0);
  const inView = useIsFocused();
  useEffect(() => {
    useDockHeight.setState(inView ? height : 0);
    return () => useDockHeight.setState(0);
  }, [inView, height]);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <MiniPlayer />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {TABS.filter(({ name }) => name !== 'upgrade' || offersUpgrade).map(({ name, label, icon }) => {
            const active = name === current;
            return (
              <Touchable
                key={name}
                role="tab"
                label={label}
                aria-selected={active}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <View style={[styles.pill, active && styles.activePill]}>
                  <Icon name={icon} color={active ? 'tintInk' : 'inkSoft'} />
                </View>
                <Text
                  variant="tabLabel"
                  color={active ? 'ink' : 'inkSoft'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.chrome, borderTopWidth: 1, borderColor: colors.rule },
  tabs: { ...COLUMN, minHeight: 80, flexDirection: 'row' },
  tab: { ...CENTERED, flex: 1, gap: SPACE.xs },
  pill: { ...CENTERED, width: '90%', maxWidth: 64, height: 32, borderRadius: 16, overflow: 'hidden' },
  activePill: { backgroundColor: colors.tabPill },
}));
