import { createLoadAndSeek } from './loadAndSeek.ts';
import type { Clock, Playable, Player, Track } from './types.ts';
import { judge } from './verdict.ts';

/** A stream that breaks again before it has played this much is given up. */
const RECOVERED_AFTER_SEC = 3;

export type Status = 'paused' | 'starting' | 'playing' | 'failed';

/** One unbroken stretch of playing. Only during a run is the player's position believed. */
interface Run {
  playable: Playable;
  track: Track;
  reachedSec: number;
  /** The last request that the player was seen to obey. */
  request: number;
  /** The position was set elsewhere, so nothing more from this run counts. */
  overruled: boolean;
}

/**
 * Keeps the native player in line with what the listener last asked for. Requests take effect here at once, and
 * one loop talks to the player. Its events arrive late and name no track, so they only prompt a fresh reading.
 */
export function createDriver(player: Player, clock: Clock, onStatus: (status: Status, bySystem: boolean) => void) {
  const loadAndSeek = createLoadAndSeek(player, clock);
  let playable: Playable | null = null;
  let wantsSound = false;
  let rate = 1;
  let run: Run | null = null;
  let prepared: Pick<Run, 'playable' | 'track'> | null = null;
  let brokeAtSec: number | null = null;
  let request = 0;
  let served = 0;
  let isWorking = false;
  let hasMoreWork = false;

  function ask(sound: boolean) {
    wantsSound = sound;
    brokeAtSec = null;
    request++;
    if (!sound) onStatus('paused', false);
    else if (!run || !isWanted(run)) onStatus('starting', false);
    void check();
  }

  function giveUp(status: 'paused' | 'failed') {
    wantsSound = false;
    onStatus(status, true);
  }

  const isWanted = (current: Run) => wantsSound && current.playable === playable && !current.overruled;

  async function follow(current: Run) {
    const asOf = request;
    const isStopping = !isWanted(current);
    if (isStopping) await player.pause();
    const reading = await player.read();
    if (current.overruled) {
      if (isStopping) run = null;
      return;
    }

    const verdict = judge(reading, current.track, current.reachedSec);
    if (verdict === 'playing' || verdict === 'paused') {
      current.reachedSec = Math.max(current.reachedSec, reading.positionSec);
    }
    if (verdict === 'playing' && !isStopping) {
      current.playable.heard(current.reachedSec, false);
      current.request = asOf;
      if (asOf === request) onStatus(reading.phase === 'loading' ? 'starting' : 'playing', false);
      if (Math.abs(reading.rate - rate) > 0.01) await player.setRate(rate);
      return;
    }

    run = null;
    // A request that the player has not been seen to obey is still owed, whatever stopped it meanwhile.
    const stoppedByItself = isWanted(current) && current.request === request;
    if (verdict === 'finished') {
      const wasWanted = isWanted(current);
      if (wasWanted) giveUp('paused');
      current.playable.finished(wasWanted);
      request++;
      return;
    }
    current.playable.heard(current.reachedSec, true);
    if (!stoppedByItself) request++;
    else if (verdict === 'broken') recover(current.reachedSec);
    else giveUp('paused');
  }

  function recover(atSec: number) {
    if (brokeAtSec !== null && atSec - brokeAtSec < RECOVERED_AFTER_SEC) giveUp('failed');
    else onStatus('starting', true);
    brokeAtSec = atSec;
    request++;
  }

  async function start(wanted: Playable, afresh: boolean) {
    const asOf = request;
    const isAbandoned = () => asOf !== request;
    // Changing from the stream to a finished download unloads the player, and with it go the lock screen's
    // controls. So that waits for the next sound.
    const track = !wantsSound && prepared?.playable === wanted ? prepared.track : await wanted.track(afresh);
    prepared = { playable: wanted, track };
    const settled = async () => wantsSound && wanted.settled?.();
    const reachedSec = await loadAndSeek({ track, positionSec: wanted.positionSec(), rate, settled, isAbandoned });
    if (reachedSec === null || isAbandoned() || !wantsSound) return;
    run = { playable: wanted, track, reachedSec, request: asOf, overruled: false };
    await player.play();
    hasMoreWork = true;
  }

  async function serve() {
    served = request;
    const wanted = playable;
    if (!wanted) return player.unload();
    try {
      await start(wanted, brokeAtSec !== null && wantsSound);
    } catch {
      run = null;
      if (served === request && wantsSound) await start(wanted, true);
    }
  }

  async function check() {
    hasMoreWork = true;
    if (isWorking) return;
    isWorking = true;
    while (hasMoreWork) {
      hasMoreWork = false;
      try {
        if (run) await follow(run);
        if (!run && served !== request) await serve();
      } catch {
        // The player is in an unknown state. The saved position stands, and the next request starts over.
        run = null;
        if (served !== request) hasMoreWork = true;
        else if (wantsSound) giveUp('failed');
      }
    }
    isWorking = false;
  }

  return {
    /** Puts this in the player, sounding or not. */
    put(next: Playable | null, sound: boolean) {
      playable = next;
      ask(sound && next !== null);
    },
    /** Its position was set from outside, so the player must go there. */
    moved(changed: Playable) {
      if (run?.playable === changed) run.overruled = true;
      if (changed === playable) ask(wantsSound);
    },
    /** Stops, and lets nothing more be recorded. */
    abandon() {
      if (run) run.overruled = true;
      playable = null;
      ask(false);
    },
    setRate(next: number) {
      rate = next;
      void check();
    },
    hasBegun: (candidate: Playable) => run?.playable === candidate,
    wantsSound: () => wantsSound,
    /** To be called on every event of the player. */
    check,
  };
}
