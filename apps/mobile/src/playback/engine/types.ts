export interface Track {
  url: string;
  title: string;
  subtitle: string;
  artworkUrl: string | undefined;
  /** Zero when it is not known ahead. */
  durationSec: number;
}

/** What the native player says of itself at one moment. */
export interface Reading {
  url: string | undefined;
  phase: 'empty' | 'loading' | 'ready' | 'ended' | 'failed';
  /** Whether it plays, or will as soon as it has audio. */
  playing: boolean;
  positionSec: number;
  /** Zero until the track has loaded. */
  durationSec: number;
  rate: number;
}

/** A command's promise means that it was accepted, not that it has taken effect. Only `read` tells that. */
export interface Player {
  load(track: Track): Promise<void>;
  unload(): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seek(positionSec: number): Promise<void>;
  setRate(rate: number): Promise<void>;
  read(): Promise<Reading>;
}

export interface Clock {
  /** The device's date, which may be wrong and may jump. */
  wallMs(): number;
  /** Time since launch. It never jumps, but may stand still while the phone sleeps. */
  steadyMs(): number;
  sleep(ms: number): Promise<void>;
}

/** Something to play, with the keeper of its position: an episode or a voice sample. */
export interface Playable {
  /** With `afresh`, the first address has failed and another is wanted. */
  track(afresh: boolean): Promise<Track>;
  positionSec(): number;
  /** Sound waits for this, since the position may be about to change. */
  settled?(): Promise<unknown>;
  /** `stopped` marks the last position of a stretch of listening. */
  heard(positionSec: number, stopped: boolean): void;
  /** `wasWanted` is false if the listener had just asked for something else. */
  finished(wasWanted: boolean): void;
}

/** The system's media controls. A phone's player answers their buttons itself; in a browser the app has to. */
export interface MediaSession {
  describe(track: Track | null): void;
  isPlaying(): Promise<boolean>;
}
