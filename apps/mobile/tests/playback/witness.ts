import { episodeAt, LENGTHS } from './phone.ts';

/** A seek counts as landed within a quarter of a second. */
const EXACT_SEC = 0.26;
const AFTER_KILL_SEC = 5;

interface Spot {
  sec: number;
  /** How far behind it is right to resume. */
  slackSec: number;
}

/** Knows where the listener really is on one device, from what was heard and asked for, and notes every fault. */
export class Witness {
  readonly faults: string[] = [];
  checkedStarts = 0;
  private readonly spots = new Map<string, Spot>();
  /** The episode that is sounding, unless the listener has since asked for another place in it. */
  private following: string | undefined;
  private isPlayPending = false;
  /** A seek cannot call back a play command that the player already has. */
  private readonly soughtSincePlay = new Set<string>();

  spotOf = (episodeId: string) => this.spots.get(episodeId) ?? { sec: 0, slackSec: EXACT_SEC };

  onPlayCommand = () => {
    this.isPlayPending = true;
    this.soughtSincePlay.clear();
  };

  onSoundStart = (url: string, positionSec: number) => {
    const episodeId = episodeAt(url);
    this.following = episodeId === 'sample' || this.soughtSincePlay.has(episodeId) ? undefined : episodeId;
    this.isPlayPending = false;
    this.soughtSincePlay.clear();
    if (!this.following) return;
    this.checkedStarts++;
    this.expectAt(episodeId, positionSec, 'sound began');
    this.spots.set(episodeId, { sec: positionSec, slackSec: EXACT_SEC });
  };

  onSound = (url: string, positionSec: number) => {
    const episodeId = episodeAt(url);
    if (episodeId === this.following) this.spots.set(episodeId, { ...this.spotOf(episodeId), sec: positionSec });
  };

  sought(episodeId: string, sec: number) {
    if (this.isPlayPending) this.soughtSincePlay.add(episodeId);
    if (episodeId === this.following) this.following = undefined;
    this.spots.set(episodeId, { sec: Math.min(LENGTHS[episodeId] ?? 0, Math.max(0, sec)), slackSec: EXACT_SEC });
  }

  /** The player went away without a last word. */
  cutOff(episodeId = this.following) {
    if (episodeId) this.spots.set(episodeId, { ...this.spotOf(episodeId), slackSec: AFTER_KILL_SEC });
  }

  expectAt(episodeId: string, sec: number, when: string) {
    const spot = this.spotOf(episodeId);
    const endSec = LENGTHS[episodeId] ?? 0;
    const startsAgain = sec <= EXACT_SEC && spot.sec > endSec - EXACT_SEC;
    // The last half second is always played again.
    const fits = sec <= spot.sec + EXACT_SEC && sec >= Math.min(spot.sec, endSec - 0.5) - spot.slackSec;
    if (!fits && !startsAgain) this.faults.push(`${episodeId}: ${when} at ${sec}, not ${JSON.stringify(spot)}`);
  }
}
