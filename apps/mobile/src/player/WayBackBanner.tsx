import { Banner } from '../components';
import { clockTime } from '../episodes/format';
import { playback, useNowPlaying } from '../playback/playback';

const MESSAGES = { otherDevice: 'Caught up with your other device.', skippedToEnd: 'Skipped to the end.' };

/** It stays until it is answered, since the move may have come while the phone was in a pocket. */
export function WayBackBanner({ episodeId }: { episodeId: string }) {
  const wayBack = useNowPlaying((now) => now.wayBack);
  if (wayBack?.episodeId !== episodeId) return null;
  return (
    <Banner
      message={MESSAGES[wayBack.cause]}
      action={{ label: `Back to ${clockTime(wayBack.positionSec)}`, onPress: () => playback()?.takeWayBack() }}
      onClose={() => playback()?.dismissWayBack()}
    />
  );
}
