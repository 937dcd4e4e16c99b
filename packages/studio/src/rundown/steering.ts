import { type Embedder, similarity, type Vector } from '../embedder/index.ts';
import type { Item, Preferences, Scope } from '../types.ts';
import { loadSubject, type Piece, pieceOf } from './about.ts';
import type { Estimator } from './estimate.ts';
import type { Group } from './group.ts';
import { type Candidate, gistOf } from './subject.ts';

/** A liked story's pull on another begins and is full at these likenesses. */
const ALIKE = { from: 0.2, full: 0.55 };
/** Its pull on the rest of its topic, so that three taps on sport halve the worth of every match. */
const SAME_TOPIC_PULL = 0.4;
/** A full pull multiplies or divides a story's worth by this. However many taps there are, two full pulls is the most. */
const PULL_WEIGHT = 1.8;
const MOST_PULLS = 2;
const FAVOURITE_WEIGHT = 1.35;

/** A listener's choices, ready to apply. */
export interface Steering {
  hasMutes: boolean;
  isMuted(piece: Pick<Item, 'title' | 'text'>, vector: Vector): boolean;
  /** A quick first look, which spares the language model most of the stories that are muted. */
  isMutedByHeadline(report: Candidate): boolean;
  /** What a story's worth is multiplied by. */
  weightOf(group: Group): number;
}

export async function loadSteering(
  { mutes = [], moreLike = [], lessLike = [], favouriteSources = [] }: Partial<Preferences>,
  scope: Scope,
  embedder: Embedder,
  estimate: Estimator,
): Promise<Steering> {
  const subjectOf = (typed: string) => loadSubject(typed, scope, embedder, estimate);

  async function loadPull(choice: string): Promise<(vector: Vector, piece: () => Piece) => number> {
    const [title = '', ...opening] = choice.split('\n');
    const isStory = opening.length > 0;
    const liked = await embedder.embed(isStory ? gistOf({ title, text: opening.join(' ') }) : title, scope);
    const isAbout = isStory ? undefined : await subjectOf(title);
    return (vector, piece) => {
      if (isAbout?.(piece())) return MOST_PULLS;
      const pull = (similarity(liked, vector) - ALIKE.from) / (ALIKE.full - ALIKE.from);
      const isSameTopic = isStory && estimate(liked).topic === estimate(vector).topic;
      return clamp(pull, isSameTopic ? SAME_TOPIC_PULL : 0, 1);
    };
  }

  const muted = await Promise.all(mutes.map(subjectOf));
  const more = await Promise.all(moreLike.map(loadPull));
  const less = await Promise.all(lessLike.map(loadPull));
  const isMuted = (piece: Piece) => muted.some((isAbout) => isAbout(piece));
  return {
    hasMutes: muted.length > 0,
    isMuted: (item, vector) => isMuted(pieceOf(item, vector)),
    isMutedByHeadline: ({ item, vector }) => muted.length > 0 && isMuted(pieceOf({ ...item, text: '' }, vector)),
    weightOf(group) {
      const [{ item, vector }] = group;
      let piece: Piece | undefined;
      const readPiece = () => (piece ??= pieceOf({ ...item, text: gistOf(item) }, vector));
      const total = (pulls: typeof more) => pulls.reduce((sum, pull) => sum + pull(vector, readPiece), 0);
      const isFavourite = group.some(({ item }) => favouriteSources.includes(item.sourceTitle));
      return (
        PULL_WEIGHT ** clamp(total(more) - total(less), -MOST_PULLS, MOST_PULLS) * (isFavourite ? FAVOURITE_WEIGHT : 1)
      );
    },
  };
}

const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));
