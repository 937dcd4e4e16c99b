import { episodeAt, LENGTHS } from './phone.ts';

/** A seek counts as landed within a quarter of a second. */
const EXACT_SEC = 0.26;
export const AFTER_KILL_SEC = 5;

interface Spot {
  sec: number;
  /** How far behind it is right to resume. */
  slackSec: number;
}

/** Knows where the listener really is in each episode, from what was heard and asked for, and notes every fault. */
export class Witness {
  readonly faults: string[] = [];
  checkedStarts = 0;
  private readonly spots = new Map<string, Spot>();
  /** Other places that are right too, while it is open which of two pieces of news the phone has. */
  private readonly rivals = new Map<string, Spot[]>();
  /** The episode that is sounding, unless the listener has since asked for another place in it. */
  private following: string | undefined;
  private startedAtSec = 0;
  /** A seek cannot call back a play command that the player already has. */
  private lastPlay: 'sent' | 'overtaken' | 'heard' = 'heard';

  spotOf = (episodeId: string) => this.spots.get(episodeId) ?? { sec: 0, slackSec: EXACT_SEC };

  onPlayCommand = () => {
    this.lastPlay = 'sent';
  };

  onSoundStart = (url: string, positionSec: number) => {
    const episodeId = episodeAt(url);
    this.following = episodeId === 'sample' || this.lastPlay === 'overtaken' ? undefined : episodeId;
    this.lastPlay = 'heard';
    if (!this.following) return;
    this.checkedStarts++;
    this.expectAt(episodeId, positionSec, 'sound began');
    this.startedAtSec = positionSec;
    // Until something new is stored, another device's place may still be the newest.
    const spot = this.spotOf(episodeId);
    if (Math.abs(spot.sec - positionSec) > AFTER_KILL_SEC) this.addRival(episodeId, spot);
    this.spots.set(episodeId, { sec: positionSec, slackSec: EXACT_SEC });
  };

  onSound = (url: string, positionSec: number, reachedEnd: boolean) => {
    const episodeId = episodeAt(url);
    if (episodeId !== this.following) return;
    if (positionSec - this.startedAtSec > AFTER_KILL_SEC) this.dropRivals(episodeId);
    this.spots.set(episodeId, { sec: positionSec, slackSec: this.spotOf(episodeId).slackSec });
    if (reachedEnd || positionSec > (LENGTHS[episodeId] ?? 0) - EXACT_SEC) {
      this.addRival(episodeId, { sec: 0, slackSec: 0 });
    }
  };

  sought(episodeId: string, sec: number) {
    if (this.lastPlay === 'sent') this.lastPlay = 'overtaken';
    if (episodeId === this.following) this.following = undefined;
    this.dropRivals(episodeId);
    const lengthSec = LENGTHS[episodeId] ?? 0;
    this.spots.set(episodeId, { sec: sec >= lengthSec ? 0 : Math.max(0, sec), slackSec: EXACT_SEC });
  }

  /** The player went away without a last word. */
  cutOff(episodeId = this.following) {
    if (episodeId) this.spots.set(episodeId, { ...this.spotOf(episodeId), slackSec: AFTER_KILL_SEC });
  }

  heardElsewhere(episodeId: string, sec: number) {
    this.addRival(episodeId, this.spotOf(episodeId));
    this.spots.set(episodeId, { sec, slackSec: EXACT_SEC });
  }

  /** The phone has had every chance to learn of the other device, so only the newest place is right. */
  dropRivals(episodeId: string) {
    this.rivals.delete(episodeId);
  }

  expectAt(episodeId: string, sec: number, when: string) {
    const spots = [this.spotOf(episodeId), ...(this.rivals.get(episodeId) ?? [])];
    // The last half second is always played again.
    const lastStartSec = (LENGTHS[episodeId] ?? 0) - 0.5;
    const fits = (spot: Spot) => sec <= spot.sec + EXACT_SEC && sec >= Math.min(spot.sec, lastStartSec) - spot.slackSec;
    if (spots.some(fits)) return;
    this.faults.push(`${episodeId}: ${when} at ${sec}, but the listener was at ${JSON.stringify(spots)}`);
  }

  private addRival(episodeId: string, spot: Spot) {
    this.rivals.set(episodeId, [...(this.rivals.get(episodeId) ?? []), spot]);
  }
}
