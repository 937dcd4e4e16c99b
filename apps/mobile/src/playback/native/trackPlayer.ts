import { Platform } from 'react-native';
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  IOSCategory,
  IOSCategoryMode,
  PitchAlgorithm,
  State,
} from 'react-native-track-player';
import { SKIP_BACK_SEC, SKIP_FORWARD_SEC } from '../engine/engine.ts';
import type { Player, Reading, Track } from '../engine/types.ts';
import { mediaSession } from './mediaSession';
import { metadataOf } from './metadata';

const PHASES: Partial<Record<State, Reading['phase']>> = {
  [State.None]: 'empty',
  [State.Stopped]: 'empty',
  [State.Loading]: 'loading',
  [State.Buffering]: 'loading',
  [State.Ended]: 'ended',
  [State.Error]: 'failed',
};

const codeOf = (error: unknown) => (typeof error === 'object' && error && 'code' in error ? error.code : undefined);

async function setUp() {
  try {
    await TrackPlayer.setupPlayer({
      // Android resumes after a call only what was playing. iOS would resume anything, so there the engine decides.
      autoHandleInterruptions: Platform.OS === 'android',
      androidAudioContentType: AndroidAudioContentType.Speech,
      iosCategory: IOSCategory.Playback,
      iosCategoryMode: IOSCategoryMode.SpokenAudio,
    });
  } catch (error) {
    if (codeOf(error) !== 'player_already_initialized') throw error;
  }
  const buttons = [Capability.JumpBackward, Capability.Play, Capability.JumpForward];
  await TrackPlayer.updateOptions({
    capabilities: [...buttons, Capability.Pause, Capability.SeekTo],
    compactCapabilities: buttons,
    backwardJumpInterval: SKIP_BACK_SEC,
    forwardJumpInterval: SKIP_FORWARD_SEC,
    progressUpdateEventInterval: 1,
    android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback },
  });
}

let setup: Promise<void> | undefined;

/** Android refuses setup while the app is in the background, so a failure is not remembered. */
export function preparePlayer(): Promise<void> {
  setup ??= setUp().catch((error) => {
    setup = undefined;
    throw error;
  });
  return setup;
}

let loaded: Track | undefined;
let story: string | undefined;

/** While a story is told its title leads, and the episode's moves to the second line. */
const captionOf = (track: Track): Track => (story ? { ...track, title: story, subtitle: track.title } : track);

export function showStory(title: string | undefined): void {
  if (title === story) return;
  story = title;
  if (loaded) mediaSession.describe(captionOf(loaded));
}

/** The engine's player, on react-native-track-player. Every stretch of work begins with `read`, which sets it up. */
export const trackPlayer: Player = {
  async load(track) {
    loaded = track;
    const loading = TrackPlayer.load({
      ...metadataOf(captionOf(track)),
      url: track.url,
      contentType: 'audio/mpeg',
      pitchAlgorithm: PitchAlgorithm.Voice,
    });
    mediaSession.describe(captionOf(track));
    await loading;
  },
  async unload() {
    loaded = undefined;
    mediaSession.describe(null);
    if (setup) await TrackPlayer.reset();
  },
  async play() {
    const playing = TrackPlayer.play();
    // A browser answers only once there is sound, and a pause must not have to wait for that.
    if (Platform.OS !== 'web') await playing;
  },
  pause: () => TrackPlayer.pause(),
  seek: (positionSec) => TrackPlayer.seekTo(positionSec),
  setRate: (rate) => TrackPlayer.setRate(rate),
  async read() {
    await preparePlayer();
    const [track, { state }, playing, progress, rate] = await Promise.all([
      TrackPlayer.getActiveTrack(),
      TrackPlayer.getPlaybackState(),
      mediaSession.isPlaying(),
      TrackPlayer.getProgress(),
      TrackPlayer.getRate(),
    ]);
    return {
      url: track?.url,
      phase: PHASES[state] ?? 'ready',
      playing,
      positionSec: progress.position,
      durationSec: progress.duration,
      rate,
    };
  },
};
