import { Card, Screen, Scroll, SwitchRow } from '../components';
import { useListening } from '../episodes/listening';

export function PlaybackScreen() {
  const settings = useListening();
  return (
    <Screen title="Playback" leading="back">
      <Scroll>
        <Card label="When an episode ends">
          <SwitchRow
            icon="queue-play-next"
            title="Play the next episode"
            detail="Goes on to one that you haven't played"
            value={settings.playNext}
            onChange={(playNext) => useListening.setState({ playNext })}
          />
          <SwitchRow
            icon="visibility-off"
            title="Hide played episodes"
            detail="Keeps the Library short"
            value={settings.hidePlayed}
            onChange={(hidePlayed) => useListening.setState({ hidePlayed })}
          />
        </Card>
      </Scroll>
    </Screen>
  );
}
