import { similarity } from '../../embedder/index.ts';
import { shareKnown } from '../../english/index.ts';
import type { Item } from '../../types.ts';
import { isNeverSaid } from '../source/unfit.ts';
import type { Point } from '../types.ts';
import { continueFrom, leadOf, runTo } from './choose.ts';
import { confusionOf } from './clarity.ts';
import { chooseFromFactCheck } from './fact-check.ts';
import { type Picker, picksOf } from './pick.ts';
import type { Piece, Scored } from './piece.ts';
import { headlinePoint, pointsOf } from './points.ts';
import { isReply } from './reply.ts';

const MOST_POINTS = { article: 14, topic: 5 };
/** A lead that holds this share of the title's words, or is this like it, gives the news. */
const GIVES_NEWS = { terms: 0.45, meaning: 0.66 };
/** Fewer sentences are told in their order, with nothing to pick from. */
const LEAST_TO_PICK_FROM = 6;
/** A digest's topic of this many sentences is an essay of its own. */
const ESSAY = 12;
/** A topic whose clearest opening is this confusing is chatter. */
const CHATTER = 0.125;

const canSayTitle = ({ title }: Piece) => title.terms.size > 1 && !isNeverSaid(title.text);

function startingAt(lead: Scored, piece: Piece, most: number, picks?: Scored[]) {
  const start = (runTo(lead, [], piece) ?? [lead]).map((candidate, index) => ({ candidate, isOwed: index > 0 }));
  return continueFrom(start, piece, most, picks);
}

export async function articlePoints(piece: Piece, item: Item, picker?: Picker): Promise<Point[]> {
  if (piece.kind === 'factCheck') return factCheckPoints(piece, item);
  if (piece.kind === 'brief') return briefPoints(piece, item);
  const lead = leadOf(piece);
  if (!lead) return item.kind !== 'feed' && canSayTitle(piece) ? [headlinePoint(piece)] : [];

  // Hard news says it all at the top. The point of anything else has to be found.
  const { title, candidates, kind } = piece;
  const givesNews =
    shareKnown(title.terms, lead.terms) >= GIVES_NEWS.terms ||
    similarity(lead.vector, title.vector) >= GIVES_NEWS.meaning;
  const isHardNews = kind === 'report' && givesNews && lead.position < 3;
  const picks = picker && !isHardNews && candidates.length >= LEAST_TO_PICK_FROM ? await picksOf(piece, picker) : [];
  const opening = leadOf(piece, candidates, picks) ?? lead;
  return pointsOf(startingAt(opening, piece, MOST_POINTS.article, picks), piece, item);
}

/** One of a digest's topics, from its first clear sentence. */
export async function topicPoints(piece: Piece, item: Item, picker?: Picker): Promise<Point[]> {
  const clear = piece.candidates.filter((one) => !one.leans && confusionOf(one, [], piece) - lengthOf(one) < CHATTER);
  const picks = picker && piece.candidates.length >= ESSAY ? await picksOf(piece, picker) : [];
  const lead = picks.find((pick) => clear.includes(pick)) ?? leadOf(piece, clear.slice(0, 4));
  return lead ? pointsOf(startingAt(lead, piece, MOST_POINTS.topic, picks), piece, item) : [];
}

/** A long lead is hard to follow, but it is still the news. */
const lengthOf = ({ terms }: Scored) => Math.max(0, terms.size - 15) * 0.015;

/** A teaser's own sentence where that gives the news, or else its headline. Only a reply is owed after that. */
function briefPoints(piece: Piece, item: Item): Point[] {
  const lead = leadOf(piece);
  const choices = lead ? startingAt(lead, piece, MOST_POINTS.topic) : [];
  const points = pointsOf(
    choices.map(({ candidate }) => ({ candidate, isOwed: isReply(candidate) })),
    piece,
    item,
  );
  const givesNews = lead && !lead.leans && shareKnown(piece.title.terms, lead.terms) >= GIVES_NEWS.terms;
  return givesNews || !canSayTitle(piece) ? points : [headlinePoint(piece), ...points];
}

/** What a listener sent is at least named, even where no verdict is found. */
function factCheckPoints(piece: Piece, item: Item): Point[] {
  const choices = chooseFromFactCheck(piece, MOST_POINTS.article);
  const points = pointsOf(choices, piece, item);
  const needsTitle = choices[0]?.isOwed || (choices.length === 0 && item.kind !== 'feed');
  return needsTitle && canSayTitle(piece) ? [headlinePoint(piece), ...points] : points;
}
