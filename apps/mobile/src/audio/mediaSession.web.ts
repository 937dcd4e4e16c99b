import { DeviceEventEmitter } from 'react-native';
import { Event } from 'react-native-track-player';
import type { MediaSession } from './engine/types.ts';

declare global {
  interface Window {
    /** Set by track-player, whose audio element is not in the document. */
    rntp?: { getMediaElement(): HTMLMediaElement | null };
  }
}

// Each action becomes the event that a phone sends, so that one playback service answers both.
const EVENTS: [MediaSessionAction, Event][] = [
  ['play', Event.RemotePlay],
  ['pause', Event.RemotePause],
  ['stop', Event.RemoteStop],
  ['seekto', Event.RemoteSeek],
  ['seekbackward', Event.RemoteJumpBackward],
  ['seekforward', Event.RemoteJumpForward],
];

export const mediaSession: MediaSession = {
  describe(track) {
    const session = navigator.mediaSession;
    if (!session) return;
    const artwork = track?.artworkUrl ? [{ src: track.artworkUrl }] : [];
    session.metadata = track && new MediaMetadata({ title: track.title, artist: track.subtitle, artwork });
    for (const [action, event] of EVENTS) {
      session.setActionHandler(action, ({ seekTime }) => DeviceEventEmitter.emit(event, { position: seekTime }));
    }
  },
  // The library's own flag stays set when the browser pauses the element, or refuses to start it.
  isPlaying: async () => window.rntp?.getMediaElement()?.paused === false,
};
