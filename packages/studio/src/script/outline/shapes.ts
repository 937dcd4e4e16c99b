import { similarity } from '../../embedder/index.ts';
import { hasFiniteVerb, shareKnown, tokensOf } from '../../english/index.ts';
import type { Item } from '../../types.ts';
import { isNeverSaid } from '../source/unfit.ts';
import type { Point } from '../types.ts';
import { continueFrom, leadOf, standsAlone } from './choose.ts';
import { isChatty } from './clarity.ts';
import { chooseFromFactCheck } from './fact-check.ts';
import type { Piece, Scored } from './piece.ts';
import { headlinePoint, pointsOf } from './points.ts';

const MOST_POINTS = { article: 14, topic: 5 };
/** Sentences that hold this share of the title's words or so many of them, or one that is this like it, give the news. */
const GIVES_NEWS = { terms: 0.45, most: 4, meaning: 0.66 };
/** A teaser's own sentence stands in for its headline only with this share of its words. */
const RETELLS_HEADLINE = 0.6;
/** A digest's topic starts within this many sentences, and on one with this many terms, or it is chatter. */
const TOPIC_LEAD = { within: 4, terms: 5 };

/** A title that trails off, or is somebody's quoted words, cannot be said by itself. */
const canSayTitle = ({ title: { terms, text } }: Piece) =>
  terms.size > 1 && !isNeverSaid(text) && !text.endsWith('…') && !/^['‘“].*['’”]$/.test(text);

function givesNews(told: Scored[], { title }: Piece): boolean {
  const heard = new Set(told.flatMap(({ terms }) => [...terms]));
  return (
    title.terms.intersection(heard).size >= Math.min(GIVES_NEWS.most, GIVES_NEWS.terms * title.terms.size) ||
    told.some(({ vector }) => similarity(vector, title.vector) >= GIVES_NEWS.meaning)
  );
}

/** Whether the title says something, as "Mayor quits over toll" does and "Opening Bell" or "How to retire" do not. */
function statesNews(piece: Piece): boolean {
  const tokens = tokensOf(piece.casing.sentenceCase(piece.title.text));
  const asks =
    tokens.some(({ text }) => text === '?' || text === ':') || ['how', 'why', 'what'].includes(tokens[0]?.lemma ?? '');
  return canSayTitle(piece) && !asks && piece.title.terms.size > 3 && hasFiniteVerb(tokens);
}

const afterHeadline = (points: Point[], piece: Piece) => [
  headlinePoint(piece),
  ...points.map((point, index) => ({ ...point, isOwed: point.isOwed || index === 0 })),
];

export function articlePoints(piece: Piece, item: Item): Point[] {
  if (piece.kind === 'factCheck') return factCheckPoints(piece, item);
  if (piece.kind === 'brief') return briefPoints(piece, item);
  const lead = leadOf(piece) ?? (item.kind === 'feed' ? undefined : piece.candidates[0]);
  if (!lead) return statesNews(piece) || (item.kind !== 'feed' && canSayTitle(piece)) ? [headlinePoint(piece)] : [];

  const choices = continueFrom([{ candidate: lead }], piece, MOST_POINTS.article);
  const points = pointsOf(choices, piece, item);
  const opening = choices.slice(0, 2).map(({ candidate }) => candidate);
  return givesNews(opening, piece) || !statesNews(piece) ? points : afterHeadline(points, piece);
}

/** One of a digest's topics, from its first clear sentence. */
export function topicPoints(piece: Piece, item: Item): Point[] {
  const lead = piece.candidates
    .slice(0, TOPIC_LEAD.within)
    .find(
      (candidate) => standsAlone(candidate, piece) && !isChatty(candidate) && candidate.terms.size >= TOPIC_LEAD.terms,
    );
  return lead ? pointsOf(continueFrom([{ candidate: lead }], piece, MOST_POINTS.topic), piece, item) : [];
}

/** A teaser's own sentence where that gives the news. Otherwise it needs its headline first. */
function briefPoints(piece: Piece, item: Item): Point[] {
  const [first] = piece.candidates;
  const points = first ? pointsOf(continueFrom([{ candidate: first }], piece, MOST_POINTS.topic), piece, item) : [];
  const retells = first && !first.leans && shareKnown(piece.title.terms, first.terms) >= RETELLS_HEADLINE;
  if (retells || !canSayTitle(piece)) return first?.leans ? [] : points;
  return first || statesNews(piece) ? afterHeadline(points, piece) : [];
}

/** What a listener sent is at least named, even where no verdict is found. */
function factCheckPoints(piece: Piece, item: Item): Point[] {
  const choices = chooseFromFactCheck(piece, MOST_POINTS.article);
  const points = pointsOf(choices, piece, item);
  const needsTitle = choices[0]?.isOwed || (choices.length === 0 && item.kind !== 'feed');
  return needsTitle && canSayTitle(piece) ? [headlinePoint(piece), ...points] : points;
}
