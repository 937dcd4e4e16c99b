import type { Clock, Player, Reading, Track } from './types.ts';

const PATIENCE_MS = 15_000;
const LANDED_WITHIN_SEC = 0.25;
/** A player sent to its very last frame may report the end and never the position. */
const END_MARGIN_SEC = 0.5;

interface Load {
  url: string;
  outcome: 'pending' | 'accepted' | 'refused';
}

export interface Target {
  track: Track;
  positionSec: number;
  rate: number;
  /** Awaited once the track has loaded. It comes before the seek, so that the player is looked at last thing. */
  settled(): Promise<unknown>;
  /** Once this is true, something else is wanted and the waiting stops. */
  isAbandoned(): boolean;
}

/**
 * Makes a function that brings the player, silent, to a position in a track. It gives the position reached, or
 * null if abandoned, and throws if the track does not load or the seek does not land.
 */
export function createLoadAndSeek(player: Player, clock: Clock) {
  let load: Load | undefined;

  function startLoad(track: Track): Load {
    const started: Load = { url: track.url, outcome: 'pending' };
    // Not awaited: in a browser it lasts as long as the network does, and the listener may want something else.
    player.load(track).then(
      () => Object.assign(started, { outcome: 'accepted' }),
      () => Object.assign(started, { outcome: 'refused' }),
    );
    return started;
  }

  function holds(track: Track, { url, phase }: Reading): boolean {
    if (load?.url !== track.url || load.outcome === 'refused') return false;
    return load.outcome === 'pending' || (url === track.url && (phase === 'loading' || phase === 'ready'));
  }

  async function waitFor(target: Target, isDone: (reading: Reading) => boolean): Promise<Reading | null> {
    for (let waitedMs = 0; waitedMs < PATIENCE_MS; ) {
      if (load?.outcome === 'refused') break;
      if (load?.outcome === 'accepted') {
        const reading = await player.read();
        if (reading.phase === 'failed') break;
        if (reading.url === target.track.url && isDone(reading)) return reading;
        if (reading.url === undefined) break;
      }
      if (target.isAbandoned()) return null;
      const pauseMs = waitedMs < 500 ? 10 : 100;
      await clock.sleep(pauseMs);
      waitedMs += pauseMs;
    }
    load = undefined;
    throw new Error('The player could not reach the position');
  }

  return async function loadAndSeek(target: Target): Promise<number | null> {
    const before = await player.read();
    // A player that ended or failed still means to play, and would sound as soon as it had audio.
    if (before.playing) await player.pause();
    if (!holds(target.track, before)) load = startLoad(target.track);

    // iOS keeps a seek made during a load that fails, and applies it to the next track. So load first.
    const loaded = await waitFor(target, (reading) => reading.durationSec > 0);
    if (loaded) await target.settled();
    if (!loaded || target.isAbandoned()) return null;
    const targetSec = Math.max(0, Math.min(target.positionSec, loaded.durationSec - END_MARGIN_SEC));
    // In a browser, a rate set straight after a seek is lost.
    await player.setRate(target.rate);
    await player.seek(targetSec);
    const landed = await waitFor(target, (reading) => Math.abs(reading.positionSec - targetSec) <= LANDED_WITHIN_SEC);
    return landed && targetSec;
  };
}
