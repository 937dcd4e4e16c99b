import { router } from 'expo-router';
import { Children, Fragment, isValidElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFresh } from '../api/resource';
import { Divider, LinkRow, Screen, Scroll, Sheet, SheetRow, Text } from '../components';
import { useDownloadSettings } from '../downloads/store';
import { useListeningSettings } from '../episodes/settings';
import { askForExactAlarms } from '../notifications/exactAlarms';
import { usePlan } from '../session/store';
import { showSettings } from '../show/data';
import { describeShow } from '../show/wording';
import { SPACE, type ThemeChoice, useThemeChoice } from '../theme';
import { VERSION } from './AboutScreen';
import { openLegalPage } from './legalPages';

const THEMES: Record<ThemeChoice, string> = { system: 'Same as the system', light: 'Light', dark: 'Dark' };

export function SettingsScreen() {
  const show = useFresh(showSettings).data;
  const downloads = useDownloadSettings(({ automatic, wifiOnly }) => {
    if (!automatic) return 'Only when you ask';
    return wifiOnly ? 'Automatic, on Wi-Fi' : 'Automatic';
  });
  const playNext = useListeningSettings((settings) => settings.playNext);
  const plan = usePlan() === 'paid' ? 'Daybrief Plus' : 'Free plan';
  return (
    <Screen title="Settings">
      <Scroll flush>
        <Group label="Your show">
          <LinkRow
            icon="tune"
            title="Show Settings"
            summary={show ? describeShow(show) : 'Format, voices and schedule'}
            onPress={() => router.navigate('/show-settings')}
          />
          <View style={styles.inset}>
            <Divider />
          </View>
          <LinkRow
            icon="thumbs-up-down"
            title="Your choices"
            summary="Mutes, more, less and favourites"
            onPress={() => router.navigate('/choices')}
          />
        </Group>
        <Group label="This device">
          <LinkRow
            icon="play-circle-outline"
            title="Playback"
            summary={playNext ? 'Plays the next episode' : 'Stops after each episode'}
            onPress={() => router.navigate('/playback')}
          />
          <LinkRow
            icon="file-download"
            title="Downloads"
            summary={downloads}
            onPress={() => router.navigate('/downloads')}
          />
          <ThemeRow />
          {askForExactAlarms && (
            <LinkRow
              icon="alarm"
              title="Alarms"
              summary="Allow them, to be told on the minute"
              onPress={askForExactAlarms}
            />
          )}
        </Group>
        <Group label="You">
          <LinkRow
            icon="account-circle"
            title="Account"
            summary={`${plan} · Private feed`}
            onPress={() => router.navigate('/account')}
          />
        </Group>
        <Group label="Daybrief">
          <LinkRow
            icon="privacy-tip"
            title="Privacy"
            summary="What is kept, and who sees it"
            onPress={() => openLegalPage('privacy')}
          />
          <LinkRow icon="info-outline" title="About" summary={VERSION} onPress={() => router.navigate('/about')} />
        </Group>
      </Scroll>
    </Screen>
  );
}

function Group({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View>
      <Text role="heading" weight={600} color="accent" style={styles.label}>
        {label}
      </Text>
      {Children.toArray(children).map((row, place) => (
        <Fragment key={isValidElement(row) ? row.key : place}>
          {place > 0 && (
            <View style={styles.inset}>
              <Divider />
            </View>
          )}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

function ThemeRow() {
  const current = useThemeChoice((state) => state.choice);
  const [open, setOpen] = useState(false);
  function choose(choice: ThemeChoice) {
    useThemeChoice.setState({ choice });
    setOpen(false);
  }
  return (
    <>
      <LinkRow icon="brightness-6" title="Theme" summary={THEMES[current]} onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Theme" onClose={() => setOpen(false)}>
        {(Object.keys(THEMES) as ThemeChoice[]).map((choice) => (
          <SheetRow key={choice} label={THEMES[choice]} selected={choice === current} onPress={() => choose(choice)} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.xl, paddingBottom: SPACE.xs },
  inset: { marginLeft: 60, marginRight: SPACE.xl },
});
