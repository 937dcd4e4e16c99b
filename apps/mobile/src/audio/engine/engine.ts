import type { PlaybackState } from '@daybrief/contract';
import { createDeck, type Status } from './deck.ts';
import { createInterruptions } from './interruptions.ts';
import { createOutbox, type SendPosition } from './outbox.ts';
import type { Positions } from './positions.ts';
import type { Clock, Player, Programme, Track } from './types.ts';

const SEND_EVERY_MS = 5000;
export const SKIP_BACK_SEC = 15;
export const SKIP_FORWARD_SEC = 30;

export interface NowPlaying {
  episodeId: string | null;
  /** A voice sample that has borrowed the player. `status` is then the sample's. */
  sampleUrl: string | null;
  status: Status;
}

export const NOTHING_PLAYING: NowPlaying = { episodeId: null, sampleUrl: null, status: 'paused' };

export interface EngineParts {
  player: Player;
  clock: Clock;
  positions: Positions;
  send: SendPosition;
  /** The episode that a relaunch comes back to. */
  lastEpisode: { get(): string | null; set(episodeId: string | null): void };
  trackFor(episodeId: string, afresh: boolean): Promise<Track>;
  /** Undefined for an episode that this device does not know. */
  durationOf(episodeId: string): number | undefined;
  onChange(now: NowPlaying): void;
}

/** Everything that a listener, the lock screen or the system can ask of playback, for one signed-in account. */
export function createEngine({ player, clock, positions, send, lastEpisode, ...parts }: EngineParts) {
  const interruptions = createInterruptions(clock);
  const outbox = createOutbox({ positions, clock, send, onOutdated: adopt });
  const deck = createDeck(player, clock, (status, bySystem) => {
    if (bySystem && status === 'paused' && !now.sampleUrl) interruptions.systemPaused();
    publish({ status });
  });
  const programmes = new Map<string, Programme>();
  let now = NOTHING_PLAYING;
  let sentAtMs = clock.steadyMs();

  function publish(change: Partial<NowPlaying>) {
    const next = { ...now, ...change };
    if (next.episodeId === now.episodeId && next.sampleUrl === now.sampleUrl && next.status === now.status) return;
    now = next;
    parts.onChange(now);
  }

  function sendNow(episodeId: string) {
    sentAtMs = clock.steadyMs();
    return outbox.flush(episodeId);
  }

  function programmeOf(episodeId: string): Programme {
    const programme = programmes.get(episodeId) ?? {
      track: (afresh) => parts.trackFor(episodeId, afresh),
      positionSec: () => positions.get(episodeId).positionSec,
      heard(positionSec, stopped) {
        // Standing still is not news, and must not outdate another device.
        if (positionSec > positions.get(episodeId).positionSec) positions.record(episodeId, positionSec);
        if (stopped || clock.steadyMs() - sentAtMs >= SEND_EVERY_MS) void sendNow(episodeId);
      },
      finished() {
        interruptions.listenerActed();
        positions.record(episodeId, 0, true);
        void sendNow(episodeId);
      },
    };
    programmes.set(episodeId, programme);
    return programme;
  }

  function select(episodeId: string | null, sound: boolean) {
    if (episodeId !== lastEpisode.get()) lastEpisode.set(episodeId);
    publish({ episodeId, sampleUrl: null });
    deck.put(episodeId ? programmeOf(episodeId) : null, sound);
  }

  function choose(episodeId: string | null, sound: boolean) {
    interruptions.listenerActed();
    select(episodeId, sound);
  }

  function seek(positionSec: number, episodeId = now.episodeId) {
    const durationSec = episodeId && parts.durationOf(episodeId);
    if (!episodeId || !durationSec || !Number.isFinite(positionSec)) return;
    const isPastEnd = positionSec >= durationSec;
    positions.record(episodeId, isPastEnd ? 0 : Math.max(0, positionSec), isPastEnd);
    if (isPastEnd && episodeId === now.episodeId) choose(episodeId, false);
    deck.moved(programmeOf(episodeId));
    void sendNow(episodeId);
  }

  /** Takes a state from the server, unless the listener is at that episode here and now. */
  function adopt(state: PlaybackState) {
    const programme = programmes.get(state.episodeId);
    if (programme && deck.isInUse(programme)) return;
    if (positions.adopt(state) && programme) deck.moved(programme);
  }

  function lastUnfinished(): string | null {
    const episodeId = lastEpisode.get();
    return episodeId && parts.durationOf(episodeId) && !positions.get(episodeId).completed ? episodeId : null;
  }

  const flush = () => (now.episodeId ? sendNow(now.episodeId) : outbox.flush());

  return {
    seek,
    adopt,
    /** Sends what the server has not heard of. */
    flush,
    setRate: deck.setRate,
    playerChanged: deck.check,
    play: (episodeId = now.episodeId ?? lastUnfinished()) => choose(episodeId, true),
    pause: () => choose(now.episodeId ?? lastUnfinished(), false),
    close: () => choose(null, false),

    skip(bySec: number, episodeId = now.episodeId) {
      if (episodeId) seek(positions.get(episodeId).positionSec + bySec, episodeId);
    },
    /** Loads the last unfinished episode, paused at its position. */
    restore() {
      const episodeId = lastUnfinished();
      if (episodeId && !now.episodeId) select(episodeId, false);
    },
    playSample(track: Track) {
      interruptions.listenerActed();
      publish({ sampleUrl: track.url });
      const finished = () => now.sampleUrl === track.url && select(now.episodeId, false);
      deck.put({ track: async () => track, positionSec: () => 0, heard() {}, finished }, true);
    },
    interruptionBegan() {
      interruptions.began(deck.wantsSound() && !now.sampleUrl);
      if (deck.wantsSound()) select(now.episodeId, false);
    },
    interruptionEnded(mayResume: boolean) {
      if (interruptions.ended(mayResume)) select(now.episodeId, true);
    },
    /** Saves the exact position, for when the app may be about to lose its chance. */
    async saveNow() {
      await deck.check();
      await flush();
    },
    /** For sign-out: stops the sound and stores nothing more. */
    shutDown() {
      outbox.close();
      deck.abandon();
      publish(NOTHING_PLAYING);
    },
  };
}
export type Engine = ReturnType<typeof createEngine>;
