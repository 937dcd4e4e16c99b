import { Card, Screen, Scroll, SwitchRow } from '../components';
import { useListeningSettings } from '../episodes/settings';

export function PlaybackScreen() {
  const settings = useListeningSettings();
  return (
    <Screen title="Playback" leading="back">
      <Scroll>
        <Card label="When an episode ends">
          <SwitchRow
            icon="queue-play-next"
            title="Play the next episode"
            detail="Goes on to one that you haven't played"
            value={settings.playNext}
            onChange={(playNext) => useListeningSettings.setState({ playNext })}
          />
          <SwitchRow
            icon="visibility-off"
            title="Hide played episodes"
            detail="Keeps the Library short"
            value={settings.hidePlayed}
            onChange={(hidePlayed) => useListeningSettings.setState({ hidePlayed })}
          />
        </Card>
      </Scroll>
    </Screen>
  );
}
