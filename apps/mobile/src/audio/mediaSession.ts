import TrackPlayer from 'react-native-track-player';
import type { MediaSession } from './engine/types.ts';

export const mediaSession: MediaSession = {
  describe() {},
  isPlaying: () => TrackPlayer.getPlayWhenReady(),
};
