import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Sheet, SheetRow, Spinner, Text } from '../components';
import { useDownloadChoice } from '../downloads/choice';
import type { ListedEpisode } from '../episodes/list';
import { useSpeed } from '../playback/playback';
import { PlayButton, RoundButton, SkipBack, SkipForward } from './buttons';

const RATES = [0.8, 0.9, 1, 1.1, 1.2, 1.5, 1.8, 2];
const SIZE = 48;

const rateLabel = (rate: number) => `${rate.toFixed(1)}×`;

export function Controls({ episode, fill, ink }: { episode: ListedEpisode; fill: string; ink: string }) {
  const { rate } = useSpeed();
  const download = useDownloadChoice(episode.id);
  const [isChoosing, setChoosing] = useState(false);

  function choose(chosen: number) {
    useSpeed.setState({ rate: chosen });
    setChoosing(false);
  }

  return (
    <View style={styles.row}>
      <RoundButton label={`Speed, ${rateLabel(rate)}`} size={SIZE} fill={fill} onPress={() => setChoosing(true)}>
        <Text variant="supporting" weight={700} maxFontSizeMultiplier={1.2} style={{ color: ink }}>
          {rateLabel(rate)}
        </Text>
      </RoundButton>
      <SkipBack episodeId={episode.id} size={SIZE} fill={fill} ink={ink} />
      <PlayButton episode={episode} size={64} iconSize={34} fill={fill} ink={ink} />
      <SkipForward episodeId={episode.id} size={SIZE} fill={fill} ink={ink} />
      <RoundButton label={download.label} size={SIZE} fill={fill} onPress={download.onPress}>
        {download.state === 'downloading' ? (
          <Spinner label="Downloading" ink={ink} />
        ) : (
          <Icon name={download.icon} size={26} ink={ink} />
        )}
      </RoundButton>
      <Sheet visible={isChoosing} title="Speed" onClose={() => setChoosing(false)}>
        {RATES.map((choice) => (
          <SheetRow key={choice} label={rateLabel(choice)} selected={choice === rate} onPress={() => choose(choice)} />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: 440, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
