// Stands in for track-player's native module, under the library's own JavaScript.
import { DeviceEventEmitter } from 'react-native';

interface Held {
  track: { url: string; title: string; duration?: number } | null;
  playWhenReady: boolean;
  position: number;
  rate: number;
}

export const held: Held = { track: null, playWhenReady: false, position: 0, rate: 1 };

const sets = <Value>(change: (value: Value) => Partial<Held>) =>
  jest.fn(async (value: Value) => {
    Object.assign(held, change(value));
    DeviceEventEmitter.emit('playback-state', {});
  });

const state = () => (held.playWhenReady ? 'playing' : 'paused');

export const nativePlayer = {
  CAPABILITY_PLAY: 'play',
  CAPABILITY_PAUSE: 'pause',
  CAPABILITY_SEEK_TO: 'seek',
  CAPABILITY_JUMP_FORWARD: 'jumpForward',
  CAPABILITY_JUMP_BACKWARD: 'jumpBackward',
  addListener() {},
  removeListeners() {},
  setupPlayer: jest.fn(async () => {}),
  updateOptions: jest.fn(async (_options: object) => {}),
  updateMetadataForTrack: async (_index: number, metadata: object) => void Object.assign(held.track ?? {}, metadata),
  load: sets((track: Held['track']) => ({ track, position: 0 })),
  reset: sets(() => ({ track: null, position: 0, playWhenReady: false })),
  play: sets(() => ({ playWhenReady: true })),
  pause: sets(() => ({ playWhenReady: false })),
  seekTo: sets((position: number) => ({ position })),
  setRate: sets((rate: number) => ({ rate })),
  getActiveTrack: async () => held.track,
  getPlaybackState: async () => ({ state: held.track ? state() : 'none' }),
  getPlayWhenReady: async () => held.playWhenReady,
  getProgress: async () => ({ position: held.position, duration: held.track ? (held.track.duration ?? 5) : 0 }),
  getRate: async () => held.rate,
};
