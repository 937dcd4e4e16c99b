import { type PlaybackState, playbackStateSchema } from '@daybrief/contract';
import { z } from 'zod';

const spotSchema = z.object({ positionSec: z.number(), completed: z.boolean() });
export type Spot = z.infer<typeof spotSchema>;

export const placeSchema = spotSchema.extend({
  /** The latest state of the server's that this device has seen. Every write names it. */
  base: playbackStateSchema.omit({ episodeId: true, tag: true }).nullable(),
  /** The listener has moved since, and the server has not confirmed it. */
  unsent: z.boolean(),
  /** How far they have gone on since, by listening or skipping. */
  advancedSec: z.number(),
  /** When the listener last picked a place outright, as with the scrubber, if that is among what is unsent. */
  chosenAtMs: z.number().nullable(),
  /** On every write from this base. The server may hold any one of them, though no answer came. */
  tag: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

const START: Spot = { positionSec: 0, completed: false };
export const UNPLAYED: Place = { ...START, base: null, unsent: false, advancedSec: 0, chosenAtMs: null, tag: null };

interface DatedPlace extends Spot {
  unsent: object | null;
  serverAt: string | null;
}

export const PLACE_UPGRADES = [
  ({ unsent, serverAt, ...spot }: DatedPlace): Place => ({
    ...UNPLAYED,
    ...spot,
    // Under an unsent position, only the date of the server's state was kept.
    base: serverAt ? { ...(unsent ? START : asSent(spot)), updatedAt: serverAt } : null,
    unsent: unsent !== null,
  }),
];

/** Going on by less than this from an outdated place does not undo another device's rewind. */
const FALSE_START_SEC = 30;

/** The server keeps whole seconds. */
export const asSent = ({ positionSec, completed }: Spot): Spot => ({ positionSec: Math.floor(positionSec), completed });

export const isSameSpot = (a: Spot, b: Spot) =>
  Math.floor(a.positionSec) === Math.floor(b.positionSec) && a.completed === b.completed;

export const isNews = ({ base }: Place, state: PlaybackState) =>
  !base || Date.parse(state.updatedAt) > Date.parse(base.updatedAt);

/**
 * Joins this device's place with a state of the server's that it had not seen.
 * `wasChosenSince` says that the listener picked this device's place after that state was saved.
 */
export function reconcile(place: Place, { episodeId, tag, ...state }: PlaybackState, wasChosenSince: boolean): Place {
  const isOwn = tag !== null && tag === place.tag;
  const base = place.base ?? START;
  const isKept = place.unsent && (isOwn || wasChosenSince || hasGoneFurther(place, base, state));
  const isMarkKept = place.unsent && (isOwn || place.completed !== base.completed);
  const spot = {
    positionSec: isKept || Math.floor(place.positionSec) === state.positionSec ? place.positionSec : state.positionSec,
    completed: isMarkKept ? place.completed : state.completed,
  };
  const unsent = !isSameSpot(spot, state);
  const { advancedSec, chosenAtMs } = isKept && unsent ? place : UNPLAYED;
  return { ...spot, base: state, unsent, advancedSec, chosenAtMs, tag: null };
}

function hasGoneFurther(here: Place, base: Spot, there: Spot): boolean {
  const wasRewoundThere = there.positionSec < base.positionSec;
  const isFalseStart = wasRewoundThere && here.chosenAtMs === null && here.advancedSec < FALSE_START_SEC;
  return here.positionSec > there.positionSec && !isFalseStart;
}
