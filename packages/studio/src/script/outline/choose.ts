import { similarity } from '../../embedder/index.ts';
import { shareKnown } from '../../english/index.ts';
import { confusionOf } from './clarity.ts';
import { best, nearest, type Piece, type Scored } from './piece.ts';
import { accuses, denies, isReply } from './reply.ts';

export interface Choice {
  candidate: Scored;
  isOwed?: boolean;
}

/** A sentence this like one that was told, or with this share of its words heard, says nothing new. */
const REPEAT = { meaning: 0.84, terms: 0.58 };
/** A sentence that scores less is off the subject, or too hard to follow. */
const WORTH_TELLING = 0.21;
/** A sentence is on the subject if it is this like the title or the lead, or this near the top. */
const ON_SUBJECT = 0.3;
const TOP_SENTENCES = 6;
/** A pick of the language model's is passed over when it is this confusing. */
const TOO_CONFUSING = 0.2;

/** The sentence that best says what the title says, and makes sense to someone who knows nothing. */
export function leadOf(piece: Piece, candidates = piece.candidates, picks: Scored[] = []): Scored | undefined {
  const { title } = piece;
  const [first] = candidates;
  return best(
    candidates,
    (candidate) =>
      0.45 * similarity(candidate.vector, title.vector) +
      0.6 * likenessToAll(candidate, piece) +
      (0.3 * title.terms.intersection(candidate.terms).size) / Math.max(5, title.terms.size) +
      (candidate === first ? 0.12 : 0) +
      (candidate === picks[0] ? 0.28 : picks.includes(candidate) ? 0.15 : 0) -
      0.04 * Math.sqrt(Math.max(0, candidate.position - (first?.position ?? 0))) -
      0.7 * confusionOf(candidate, [], piece) -
      (candidate.leans ? 0.4 : 0) -
      (candidate.text.startsWith('“') ? 0.15 : 0),
  )?.option;
}

/** A title may be a pun or a tease, so what the whole piece is about counts too. */
const likenessToAll = ({ vector }: Scored, { candidates }: Piece) =>
  candidates.reduce((sum, other) => sum + similarity(vector, other.vector), 0) / candidates.length;

/**
 * Goes on from `start`, so that the story can stop after any sentence that is not owed another.
 * `picks` come first, in their order, as far as they can be followed.
 */
export function continueFrom(start: Choice[], piece: Piece, most: number, picks: Scored[] = []): Choice[] {
  const told = start.map(({ candidate }) => candidate);
  const reply = told.some(accuses) && !told.some(isReply) ? replyIn(piece, told) : undefined;
  const picked = picks.find((pick) => canFollow(pick, told, piece) && confusionOf(pick, told, piece) < TOO_CONFUSING);
  const usual = start.length < most ? (picked ?? nextAfter(told, piece)) : undefined;
  // A reply comes better after a second sentence on what is alleged.
  const next = reply && (start.length > 1 || !usual) ? reply : usual && [usual];
  if (!next) return start;
  const isOwed = next === reply || start.length < 2;
  const choices = next.map((candidate, index) => ({ candidate, isOwed: isOwed || index > 0 }));
  return continueFrom([...start, ...choices], piece, most, picks);
}

/** A sentence with the neighbours that it cannot do without. Null when one of them cannot be told. */
export function runTo(candidate: Scored, told: Scored[], { candidates }: Piece): Scored[] | null {
  const at = (offset: number) => candidates.find(({ position }) => position === candidate.position + offset);
  const [before, after] = [at(-1), at(1)];
  const needsBefore = candidate.leans && (!before || told.at(-1) !== before);
  if (needsBefore && (!before || before.leans || told.includes(before))) return null;
  if (candidate.needsNext && !after) return null;
  return [needsBefore && before, candidate, candidate.needsNext && after].filter((one) => !!one);
}

/** Whether it says something new, and needs no sentence that is not there. */
function canFollow(candidate: Scored, told: Scored[], piece: Piece): boolean {
  if (runTo(candidate, told, piece)?.length !== 1) return false;
  const heard = new Set(told.flatMap(({ terms }) => [...terms]));
  return nearest(candidate.vector, told) < REPEAT.meaning && shareKnown(candidate.terms, heard) < REPEAT.terms;
}

/** An article is written to be read in order, so the next clear sentence on the subject is hard to beat. */
function nextAfter(told: Scored[], piece: Piece): Scored | undefined {
  const last = told.at(-1);
  const { title, candidates } = piece;
  const unheard = title.terms.difference(new Set(told.flatMap(({ terms }) => [...terms])));
  const from = told.findLast(({ isSummary }) => !isSummary)?.position ?? -1;
  const isOnSubject = ({ position, vector }: Scored) =>
    position === from + 1 || position < TOP_SENTENCES || nearest(vector, [title, ...told.slice(0, 2)]) >= ON_SUBJECT;
  const found = best(
    candidates.filter((candidate) => canFollow(candidate, told, piece) && isOnSubject(candidate)),
    (candidate) => {
      const { position, vector, terms, speaker, isSummary } = candidate;
      const isAhead = position > from && !isSummary;
      return (
        0.3 * similarity(vector, title.vector) +
        0.3 * Math.min(0.6, nearest(vector, told.slice(0, 1))) +
        0.3 * (terms.intersection(unheard).size / Math.max(4, title.terms.size)) +
        0.015 * Math.min(10, terms.difference(title.terms).size) +
        (isAhead ? 0.26 / (1 + (position - from - 1) / 1.5) + 0.1 / (1 + position / 8) : 0.1 / (1 + position / 4)) -
        (speaker && last?.speaker?.includes(speaker) ? 0.08 : 0) -
        confusionOf(candidate, told, piece)
      );
    },
  );
  return found && found.score >= WORTH_TELLING ? found.option : undefined;
}

function replyIn(piece: Piece, told: Scored[]): Scored[] | undefined {
  const runs = piece.candidates.filter(isReply).map((candidate) => runTo(candidate, told, piece));
  return best(
    runs.filter((run) => run !== null),
    (run) => {
      const reply = run.findLast(isReply) as Scored;
      const cost = 0.01 * reply.position + 0.25 * (run.length - 1) + confusionOf(reply, told, piece);
      return nearest(reply.vector, told) + (denies(reply) ? 0.2 : 0) - cost;
    },
  )?.option;
}
