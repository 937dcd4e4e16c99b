import TrackPlayer from 'react-native-track-player';
import type { MediaSession } from '../engine/types.ts';
import { metadataOf } from './metadata';

export const mediaSession: MediaSession = {
  describe(track) {
    // Refused while the player is empty, and then the next load says the same.
    if (track) TrackPlayer.updateMetadataForTrack(0, metadataOf(track)).catch(() => {});
  },
  isPlaying: () => TrackPlayer.getPlayWhenReady(),
};
