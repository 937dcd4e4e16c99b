import { similarity } from '../../embedder/index.ts';
import { shareKnown } from '../../english/index.ts';
import { hasStranger, isChatty, isHardToHear } from './clarity.ts';
import { best, nearest, type Piece, type Scored } from './piece.ts';
import { accuses, isReply } from './reply.ts';

export interface Choice {
  candidate: Scored;
  isOwed?: boolean;
}

/** A sentence this like one that was told, or with this share of its words heard, says nothing new, unless it adds this many. */
const REPEAT = { meaning: 0.8, terms: 0.56, newTerms: 8 };
/** After a gap, a sentence must be this like the title or the lead to be on the subject. */
const ON_SUBJECT = 0.33;
/** The reply to an accusation is owed when the accusation is in so many of a story's first sentences. */
const OPENING = 2;

/** Whether it makes sense to someone who knows nothing. */
export const standsAlone = (candidate: Scored, piece: Piece) => !candidate.leans && !hasStranger(candidate, [], piece);

/** The sentence that best says what the title says. It is the first, unless another is clearly better. */
export function leadOf(piece: Piece, candidates = piece.candidates): Scored | undefined {
  const { title } = piece;
  const options = candidates.filter((candidate) => standsAlone(candidate, piece));
  const [first] = options;
  return best(
    options,
    (candidate) =>
      0.45 * similarity(candidate.vector, title.vector) +
      0.6 * likenessToAll(candidate, piece) +
      (0.3 * title.terms.intersection(candidate.terms).size) / Math.max(5, title.terms.size) +
      (candidate === first ? 0.16 : 0) -
      0.04 * Math.sqrt(Math.max(0, candidate.position - (first?.position ?? 0))) -
      (isChatty(candidate) || candidate.text.startsWith('“') ? 0.2 : 0) -
      (isHardToHear(candidate) ? 0.08 : 0),
  )?.option;
}

/** A title may be a pun or a tease, so what the whole piece is about counts too. */
const likenessToAll = ({ vector }: Scored, { candidates }: Piece) =>
  candidates.reduce((sum, other) => sum + similarity(vector, other.vector), 0) / candidates.length;

/**
 * Goes on from `start` in the article's own order, which is what makes it easy to follow. The story can stop after any
 * sentence that is not owed another.
 */
export function continueFrom(start: Choice[], piece: Piece, most: number): Choice[] {
  const told = start.map(({ candidate }) => candidate);
  const comesNext = (candidate: Scored) =>
    isAhead(candidate, told) && canFollow(candidate, told, piece) && isWorthTelling(candidate, told, piece);
  const usual = start.length < most ? piece.candidates.find(comesNext) : undefined;
  const owesReply = told.slice(0, OPENING).some(accuses) && !told.some(isReply) && (start.length >= OPENING || !usual);
  const reply = owesReply ? replyIn(piece, told) : undefined;
  const candidate = reply ?? usual;
  if (!candidate) return start;
  const isOwed = candidate === reply || start.length < OPENING || told.at(-1)?.needsNext;
  return continueFrom([...start, { candidate, isOwed }], piece, most);
}

/** A reply that was fetched from further down does not move the place. */
function isAhead({ position, isSummary }: Scored, told: Scored[]): boolean {
  const last = told.findLast((one, index) => !one.isSummary && !(index > 0 && isReply(one)));
  return !isSummary && position > (last?.position ?? -1);
}

const isNext = ({ position }: Scored, told: Scored[]) => told.at(-1)?.position === position - 1;

/** Whether it says something new, and needs no sentence that is not there. */
function canFollow(candidate: Scored, told: Scored[], piece: Piece): boolean {
  if (told.at(-1)?.needsNext) return isNext(candidate, told);
  const heard = new Set(told.flatMap(({ terms }) => [...terms]));
  const addsDetail =
    isNext(candidate, told) &&
    !candidate.text.startsWith('“') &&
    candidate.terms.difference(heard).size >= REPEAT.newTerms;
  const isFresh =
    addsDetail ||
    (nearest(candidate.vector, told) < REPEAT.meaning && shareKnown(candidate.terms, heard) < REPEAT.terms);
  return (
    isFresh &&
    !candidate.needsNext &&
    (!candidate.leans || isNext(candidate, told)) &&
    !hasStranger(candidate, told, piece)
  );
}

function isWorthTelling(candidate: Scored, told: Scored[], { title, kind }: Piece): boolean {
  const last = told.at(-1);
  if (last?.needsNext) return true;
  const isMoreOfQuote = candidate.text.startsWith('“') && last?.text.includes('”') && isNext(candidate, told);
  const isOnSubject = nearest(candidate.vector, [title, ...told.slice(0, 1)]) >= ON_SUBJECT;
  const isAside = isChatty(candidate) && (kind !== 'view' || !isOnSubject);
  return (isOnSubject || isNext(candidate, told)) && !isAside && !isMoreOfQuote && !isHardToHear(candidate);
}

function replyIn(piece: Piece, told: Scored[]): Scored | undefined {
  const canBeTold = (reply: Scored) => (!reply.leans || isNext(reply, told)) && !hasStranger(reply, told, piece);
  return piece.candidates.find((candidate) => isReply(candidate) && canBeTold(candidate));
}
