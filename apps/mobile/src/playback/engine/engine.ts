import { createDriver, type Status } from './driver.ts';
import { createInterruptions } from './interruptions.ts';
import type { Place, Spot } from './place.ts';
import type { Positions } from './positions.ts';
import { createSync, type PositionServer } from './sync.ts';
import type { Clock, Playable, Player, Track } from './types.ts';

const SEND_EVERY_MS = 5000;
/** How long Play waits to hear of another device. A later answer is taken while playing. */
export const ANSWER_WAIT_MS = 400;
/** The sign-off need not be heard for an episode to count as played. */
const SIGN_OFF_SEC = 15;
const SIGN_OFF_SHARE = 0.1;
/** A smaller move needs no way back. */
const NOTICEABLE_SEC = 10;
export const SKIP_BACK_SEC = 15;
export const SKIP_FORWARD_SEC = 30;

type Move = Pick<Place, 'positionSec'> & Partial<Pick<Place, 'completed' | 'chosenAtMs'>>;

/** Where the listener was before a move that they may not have meant. */
export interface WayBack extends Spot {
  episodeId: string;
  cause: 'otherDevice' | 'skippedToEnd';
  wasPlaying: boolean;
}

/** When playing stops by itself: at a time on the device's clock, at the end of the episode, or not at all. */
export type SleepAt = number | 'end' | null;

export interface NowPlaying {
  episodeId: string | null;
  /** A voice sample that has borrowed the player. `status` is then the sample's. */
  sampleUrl: string | null;
  status: Status;
  wayBack: WayBack | null;
  sleepAt: SleepAt;
}

export const NOTHING_PLAYING: NowPlaying = {
  episodeId: null,
  sampleUrl: null,
  status: 'paused',
  wayBack: null,
  sleepAt: null,
};

export interface EngineParts {
  player: Player;
  clock: Clock;
  positions: Positions;
  server: PositionServer;
  /** The episode that a relaunch comes back to. */
  lastEpisode: { get(): string | null; set(episodeId: string | null): void };
  trackFor(episodeId: string, afresh: boolean): Promise<Track>;
  /** Undefined for an episode that this device does not know. */
  durationOf(episodeId: string): number | undefined;
  /** What plays by itself when this episode ends, if anything. */
  episodeAfter(episodeId: string): string | undefined;
  onChange(now: NowPlaying): void;
}

/** Everything that a listener, the lock screen or the system can ask of playback, for one signed-in account. */
export function createEngine({ player, clock, positions, server, lastEpisode, ...parts }: EngineParts) {
  const interruptions = createInterruptions(clock);
  const sync = createSync({ positions, clock, server, onMoved: followOtherDevice });
  const driver = createDriver(player, clock, (status, bySystem) => {
    if (bySystem && status === 'paused' && !now.sampleUrl) interruptions.systemPaused();
    publish({ status });
  });
  const playables = new Map<string, Playable>();
  let now = NOTHING_PLAYING;
  let sentAtMs = clock.steadyMs();
  let answered: Promise<unknown> = Promise.resolve();

  const endOf = (episodeId: string) => parts.durationOf(episodeId) ?? Number.POSITIVE_INFINITY;
  const isOver = (episodeId: string) => positions.get(episodeId).positionSec >= endOf(episodeId);
  const isOn = (episodeId: string) => episodeId === now.episodeId && !now.sampleUrl && driver.wantsSound();
  const isTimeToSleep = () => typeof now.sleepAt === 'number' && clock.wallMs() >= now.sleepAt;

  function publish(change: Partial<NowPlaying>) {
    if (Object.entries(change).every(([key, value]) => now[key as keyof NowPlaying] === value)) return;
    now = { ...now, ...change };
    parts.onChange(now);
  }

  function sendNow(episodeId?: string) {
    sentAtMs = clock.steadyMs();
    return sync.flush(episodeId);
  }

  function record(episodeId: string, change: Move) {
    const { positionSec, advancedSec } = positions.get(episodeId);
    const bySec = Math.max(0, change.positionSec - positionSec);
    positions.update(episodeId, { ...change, advancedSec: advancedSec + bySec, unsent: true });
  }

  function heard(episodeId: string, positionSec: number, stopped: boolean) {
    const place = positions.get(episodeId);
    const endSec = endOf(episodeId);
    const isSigningOff = positionSec >= endSec - Math.min(SIGN_OFF_SEC, endSec * SIGN_OFF_SHARE);
    if (positionSec > place.positionSec) record(episodeId, { positionSec, completed: place.completed || isSigningOff });
    if (stopped || clock.steadyMs() - sentAtMs >= SEND_EVERY_MS) void sendNow(episodeId);
    // The player's ticks go on in the background, where a timer may not.
    if (isTimeToSleep() && isOn(episodeId)) {
      publish({ sleepAt: null });
      choose(episodeId, false);
    }
  }

  function finished(episodeId: string, wasWanted: boolean) {
    interruptions.listenerActed();
    record(episodeId, { positionSec: parts.durationOf(episodeId) ?? 0, completed: true });
    void sendNow(episodeId);
    if (!wasWanted) return;
    if (now.sleepAt === 'end' || isTimeToSleep()) return publish({ sleepAt: null });
    const next = parts.episodeAfter(episodeId);
    if (next) play(next);
  }

  function playableOf(episodeId: string): Playable {
    const playable = playables.get(episodeId) ?? {
      track: (afresh) => parts.trackFor(episodeId, afresh),
      positionSec: () => positions.get(episodeId).positionSec,
      settled: () => answered,
      heard: (positionSec, stopped) => heard(episodeId, positionSec, stopped),
      finished: (wasWanted) => finished(episodeId, wasWanted),
    };
    playables.set(episodeId, playable);
    return playable;
  }

  function select(episodeId: string | null, sound: boolean) {
    if (episodeId !== lastEpisode.get()) lastEpisode.set(episodeId);
    publish({ episodeId, sampleUrl: null });
    driver.put(episodeId ? playableOf(episodeId) : null, sound);
  }

  function choose(episodeId: string | null, sound: boolean) {
    interruptions.listenerActed();
    select(episodeId, sound);
  }

  function play(episodeId = now.episodeId ?? lastUnfinished()) {
    if (isTimeToSleep()) publish({ sleepAt: null });
    if (episodeId && !isOn(episodeId)) {
      if (isOver(episodeId)) move(episodeId, { positionSec: 0 });
      answered = Promise.race([sync.refresh(episodeId), clock.sleep(ANSWER_WAIT_MS)]);
    }
    choose(episodeId, true);
  }

  /** Brings the player to a position that it did not reach by playing. */
  function repositionPlayer(episodeId: string) {
    if (isOver(episodeId) && isOn(episodeId)) choose(episodeId, false);
    driver.moved(playableOf(episodeId));
  }

  function move(episodeId: string, change: Move) {
    if (now.wayBack?.episodeId === episodeId) publish({ wayBack: null });
    record(episodeId, change);
    repositionPlayer(episodeId);
    void sendNow(episodeId);
  }

  function moveTo(episodeId: string | null, positionSec: number, change?: Partial<Move>) {
    if (!episodeId || !parts.durationOf(episodeId) || !Number.isFinite(positionSec)) return;
    if (positionSec < endOf(episodeId)) return move(episodeId, { ...change, positionSec: Math.max(0, positionSec) });
    if (isOver(episodeId)) return;
    const wayBack = wayBackTo(positions.get(episodeId), episodeId, 'skippedToEnd');
    move(episodeId, { ...change, positionSec: endOf(episodeId), completed: true });
    publish({ wayBack });
  }

  function wayBackTo({ positionSec, completed }: Spot, episodeId: string, cause: WayBack['cause']): WayBack {
    return { episodeId, positionSec, completed, cause, wasPlaying: isOn(episodeId) };
  }

  function followOtherDevice(episodeId: string, before: Place) {
    const isNoticeable = Math.abs(positions.get(episodeId).positionSec - before.positionSec) >= NOTICEABLE_SEC;
    const wasInUse = before.unsent || driver.hasBegun(playableOf(episodeId));
    const isStopped = isOn(episodeId) && isOver(episodeId);
    if (isStopped || (isNoticeable && wasInUse)) publish({ wayBack: wayBackTo(before, episodeId, 'otherDevice') });
    repositionPlayer(episodeId);
  }

  function lastUnfinished(): string | null {
    const episodeId = lastEpisode.get();
    if (!episodeId || !parts.durationOf(episodeId)) return null;
    const { completed, positionSec } = positions.get(episodeId);
    return completed && (positionSec === 0 || isOver(episodeId)) ? null : episodeId;
  }

  const flush = () => sendNow(now.episodeId ?? undefined);

  return {
    play,
    adopt: sync.adopt,
    /** Sends what the server has not heard of. */
    flush,
    setRate: driver.setRate,
    playerChanged: driver.check,
    pause: () => choose(now.episodeId ?? lastUnfinished(), false),
    close() {
      publish({ wayBack: null, sleepAt: null });
      choose(null, false);
    },

    /** A place picked outright, which wins over whatever another device saved before. */
    seek: (positionSec: number, episodeId = now.episodeId) =>
      moveTo(episodeId, positionSec, { chosenAtMs: clock.wallMs() }),
    /** A step from the place that this device knows. If that was outdated, so is the step. */
    skip(bySec: number, episodeId = now.episodeId) {
      if (episodeId) moveTo(episodeId, positions.get(episodeId).positionSec + bySec);
    },
    markPlayed(episodeId: string, completed: boolean) {
      if (isOn(episodeId)) choose(episodeId, false);
      const positionSec = completed ? (parts.durationOf(episodeId) ?? 0) : 0;
      move(episodeId, { positionSec, completed, chosenAtMs: clock.wallMs() });
    },
    takeWayBack() {
      if (!now.wayBack) return;
      const { episodeId, positionSec, completed, wasPlaying } = now.wayBack;
      const wasStopped = wasPlaying && isOver(episodeId);
      move(episodeId, { positionSec, completed, chosenAtMs: clock.wallMs() });
      if (wasStopped) play(episodeId);
    },
    dismissWayBack: () => publish({ wayBack: null }),
    setSleepAt: (sleepAt: SleepAt) => publish({ sleepAt }),

    /** Loads the last unfinished episode, paused at its position. */
    restore() {
      const episodeId = lastUnfinished();
      if (episodeId && !now.episodeId) select(episodeId, false);
    },
    playSample(track: Track) {
      interruptions.listenerActed();
      publish({ sampleUrl: track.url });
      const finished = () => now.sampleUrl === track.url && select(now.episodeId, false);
      driver.put({ track: async () => track, positionSec: () => 0, heard() {}, finished }, true);
    },
    interruptionBegan() {
      interruptions.began(driver.wantsSound() && !now.sampleUrl);
      if (driver.wantsSound()) select(now.episodeId, false);
    },
    interruptionEnded(mayResume: boolean) {
      if (interruptions.ended(mayResume)) select(now.episodeId, true);
    },
    /** Saves the exact position, for when the app may be about to lose its chance. */
    async saveNow() {
      await driver.check();
      await flush();
    },
    /** For sign-out: stops the sound and stores nothing more. */
    shutDown() {
      sync.close();
      driver.abandon();
      publish(NOTHING_PLAYING);
    },
  };
}
export type Engine = ReturnType<typeof createEngine>;
