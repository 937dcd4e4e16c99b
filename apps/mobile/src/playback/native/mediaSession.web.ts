import { DeviceEventEmitter } from 'react-native';
import { Event } from 'react-native-track-player';
import type { MediaSession } from '../engine/types.ts';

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

const HAD_CONTROLS = 'daybrief-had-media-controls';
let owesControls = sessionStorage.getItem(HAD_CONTROLS) !== null;
let standIn: HTMLAudioElement | undefined;

/**
 * A browser shows media controls only for a page that has played, so a reload would take them away.
 * An instant of the track at no volume brings them back. Most browsers allow that only once the page is touched.
 */
function regainControls(url: string) {
  const audio = Object.assign(new Audio(url), { volume: 0 });
  audio.play().then(
    () => audio.pause(),
    () =>
      document.addEventListener('click', () => standIn === audio && regainControls(url), { once: true, capture: true }),
  );
  standIn = audio;
}

function releaseStandIn() {
  standIn?.removeAttribute('src');
  standIn?.load();
  standIn = undefined;
}

export const mediaSession: MediaSession = {
  describe(track) {
    const session = navigator.mediaSession;
    if (!session) return;
    if (!track) releaseStandIn();
    else if (owesControls) regainControls(track.url);
    owesControls = false;
    const artwork = track?.artworkUrl ? [{ src: track.artworkUrl }] : [];
    session.metadata = track && new MediaMetadata({ title: track.title, artist: track.subtitle, artwork });
    for (const [action, event] of EVENTS) {
      session.setActionHandler(action, ({ seekTime }) => DeviceEventEmitter.emit(event, { position: seekTime }));
    }
  },
  async isPlaying() {
    // The library's own flag stays set when the browser pauses the element, or refuses to start it.
    const isPlaying = window.rntp?.getMediaElement()?.paused === false;
    if (isPlaying) {
      releaseStandIn();
      sessionStorage.setItem(HAD_CONTROLS, 'yes');
    }
    return isPlaying;
  },
};
