import TrackPlayer, { Event } from 'react-native-track-player';
import { SKIP_BACK_SEC, SKIP_FORWARD_SEC } from './engine/engine.ts';
import { followStories } from './lockScreen';
import { playback } from './playback';

const CHANGES = [
  Event.PlaybackState,
  Event.PlaybackError,
  Event.PlaybackProgressUpdated,
  // On iOS, this is the only word of unplugged headphones.
  Event.PlaybackPlayWhenReadyChanged,
] as const;

let isListening = false;

function listen() {
  followStories();
  const on = TrackPlayer.addEventListener;
  for (const change of CHANGES) on(change, () => playback()?.playerChanged());
  on(Event.RemotePlay, () => playback()?.play());
  on(Event.RemotePause, () => playback()?.pause());
  on(Event.RemoteStop, () => playback()?.pause());
  on(Event.RemoteSeek, ({ position }) => playback()?.seek(position));
  on(Event.RemoteJumpBackward, () => playback()?.skip(-SKIP_BACK_SEC));
  on(Event.RemoteJumpForward, () => playback()?.skip(SKIP_FORWARD_SEC));
  on(Event.RemoteDuck, ({ paused, permanent }) => {
    if (paused && !permanent) playback()?.interruptionBegan();
    else playback()?.interruptionEnded(!paused);
  });
}

/** Answers the lock screen, the notification and the headset, whether or not a screen is mounted. */
export function playbackService(): Promise<void> {
  // Android runs this again each time its media service is started.
  if (!isListening) listen();
  isListening = true;
  // Android stops JavaScript timers in the background once this task ends, and the engine waits on timers.
  return new Promise(() => {});
}
