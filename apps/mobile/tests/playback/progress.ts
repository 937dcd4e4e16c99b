import type { Spot } from '../../src/playback/engine/place.ts';
import type { Phone } from './phone.ts';

/** What a kill may cost, and the second that the server rounds away. */
const SLACK_SEC = 3;
/** After going back on one device, less listening than this at the old place on another is not meant. */
const MEANT_SEC = 30 + SLACK_SEC;

/**
 * One listener's progress through one episode, over all devices, in the listener's terms: they are never put back
 * before the furthest that they have heard, unless they went back themselves; they are never put where they have
 * not been; and what they played stays played until they say otherwise. It knows nothing of writes or their order.
 */
export class Progress {
  furthestSec = 0;
  private isPlayed = false;
  private mayBeUnplayed = false;
  private readonly visited: [fromSec: number, toSec: number][] = [[0, 0]];
  private readonly wentBackOn = new Set<Phone>();
  /** Where the listener went back from while offline. Other devices still count what is before it as heard. */
  private leftOfflineSec = 0;

  heard(device: Phone, fromSec: number, toSec: number) {
    this.visited.push([fromSec, toSec]);
    const wentBackElsewhere = [...this.wentBackOn].some((other) => other !== device);
    const mayNotCount = wentBackElsewhere && (toSec - fromSec < MEANT_SEC || toSec < this.leftOfflineSec);
    if (!mayNotCount) this.furthestSec = Math.max(this.furthestSec, toSec);
  }

  /** With the scrubber, a show note or the menu. */
  picked(device: Phone, sec: number) {
    this.visited.push([sec, sec]);
    this.wentBack(device);
    this.furthestSec = sec;
  }

  /** A step back means something only if it was taken from about where the listener is. */
  stepped(device: Phone, fromSec: number, toSec: number) {
    this.visited.push([toSec, toSec]);
    if (toSec >= fromSec) return;
    this.wentBack(device);
    if (fromSec > this.furthestSec - MEANT_SEC) this.furthestSec = Math.min(this.furthestSec, toSec);
  }

  marked(isPlayed: boolean) {
    this.isPlayed = isPlayed;
    this.mayBeUnplayed ||= !isPlayed;
  }

  private wentBack(device: Phone) {
    this.wentBackOn.add(device);
    if (!device.isOnline) this.leftOfflineSec = Math.max(...this.visited.flat());
  }

  /** What is wrong with the listener finding the episode like this, if anything. */
  faultIn({ positionSec, completed }: Spot): string | undefined {
    if (positionSec < this.furthestSec - SLACK_SEC) return `put back to ${positionSec} from ${this.furthestSec}`;
    const wasThere = this.visited.some(([fromSec, toSec]) => positionSec > fromSec - 1 && positionSec < toSec + 1);
    if (!wasThere) return `put at ${positionSec}, where the listener never was`;
    return this.isPlayed && !this.mayBeUnplayed && !completed ? 'no longer played' : undefined;
  }
}
