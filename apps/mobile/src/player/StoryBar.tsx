import { Icon, Row, Text } from '../components';
import { neighbourStory, spokenAt } from '../episodes/outline';
import { findScript, useScripts } from '../episodes/scripts';
import { playback } from '../playback/playback';
import { positions, usePlace } from '../playback/positions';
import { RoundButton } from './buttons';

/** The story being told, between Previous and Next. */
export function StoryBar({ episodeId, ink }: { episodeId: string; ink: string }) {
  const stories = useScripts(() => findScript(episodeId))?.chapters ?? [];
  const starts = stories.map(({ startSec }) => startSec);
  const current = usePlace(episodeId, ({ positionSec }) => spokenAt(starts, positionSec));

  function step(direction: -1 | 1) {
    const { positionSec } = positions.get(episodeId);
    const toSec = neighbourStory(starts, positionSec, direction);
    if (toSec !== undefined) playback()?.skip(toSec - positionSec, episodeId);
  }

  return (
    <Row gap="xs" style={{ width: '100%', maxWidth: 520 }}>
      <RoundButton label="Previous story" disabled={stories.length === 0} onPress={() => step(-1)}>
        <Icon name="skip-previous" size={26} ink={ink} />
      </RoundButton>
      <Text testID="story" variant="episodeTitle" numberOfLines={2} maxFontSizeMultiplier={1.3} center grow>
        {stories[current]?.title}
      </Text>
      <RoundButton label="Next story" disabled={current === stories.length - 1} onPress={() => step(1)}>
        <Icon name="skip-next" size={26} ink={ink} />
      </RoundButton>
    </Row>
  );
}
