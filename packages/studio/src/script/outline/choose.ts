import { shareKnown } from '../../english/index.ts';
import { similarity } from '../../rundown/embedder.ts';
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
const WORTH_TELLING = 0.13;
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
      0.7 * similarity(candidate.vector, title.vector) +
      0.3 * shareKnown(title.terms, candidate.terms) +
      (candidate === first ? 0.12 : 0) +
      (candidate === picks[0] ? 0.25 : picks.includes(candidate) ? 0.15 : 0) -
      0.04 * Math.sqrt(Math.max(0, candidate.position - (first?.position ?? 0))) -
      0.7 * confusionOf(candidate, [], piece) -
      (candidate.leans ? 0.4 : 0) -
      (candidate.text.startsWith('“') ? 0.15 : 0),
  )?.option;
}

/**
 * Goes on from `start`, so that the story can stop after any sentence that is not owed another.
 * `picks` come first, in their order, as far as they can be followed.
 */
export function continueFrom(start: Choice[], piece: Piece, most: number, picks: Scored[] = []): Choice[] {
  const told = start.map(({ candidate }) => candidate);
  const reply = told.some(accuses) && !told.some(isReply) ? replyIn(piece, told) : undefined;
  const canFollow = (run: Scored[] | null): run is Scored[] =>
    run !== null &&
    isFresh(run.at(-1) as Scored, told) &&
    run.every((one, index) => confusionOf(one, [...told, ...run.slice(0, index)], piece) < TOO_CONFUSING);
  const picked = picks.map((pick) => runTo(pick, told, piece)).find(canFollow);
  const usual = start.length < most ? (picked ?? nextAfter(told, piece)) : undefined;
  // A reply comes better after a second sentence on what is alleged.
  const next = reply && (start.length > 1 || !usual) ? reply : usual;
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

function isFresh(candidate: Scored, told: Scored[]): boolean {
  const heard = new Set(told.flatMap(({ terms }) => [...terms]));
  return nearest(candidate.vector, told) < REPEAT.meaning && shareKnown(candidate.terms, heard) < REPEAT.terms;
}

/** An article is written to be read in order, so the next clear sentence on the subject is hard to beat. */
function nextAfter(told: Scored[], piece: Piece): Scored[] | undefined {
  const last = told.at(-1);
  if (!last) return undefined;
  const unheard = piece.title.terms.difference(new Set(told.flatMap(({ terms }) => [...terms])));
  const from = told.findLast(({ isSummary }) => !isSummary)?.position ?? -1;
  const worth = (candidate: Scored, before: Scored[]) =>
    0.3 * similarity(candidate.vector, piece.title.vector) +
    0.3 * Math.min(0.6, nearest(candidate.vector, told.slice(0, 1))) +
    0.3 * (candidate.terms.intersection(unheard).size / Math.max(4, piece.title.terms.size)) +
    0.015 * Math.min(10, candidate.terms.difference(piece.title.terms).size) -
    0.08 -
    confusionOf(candidate, before, piece);
  const isOnSubject = (candidate: Scored) =>
    candidate.position === from + 1 ||
    candidate.position < TOP_SENTENCES ||
    nearest(candidate.vector, [piece.title, ...told.slice(0, 2)]) >= ON_SUBJECT;
  const runs = piece.candidates
    .filter((candidate) => isFresh(candidate, told) && isOnSubject(candidate))
    .map((one) => runTo(one, told, piece));
  const found = best(
    runs.filter((run) => run !== null),
    (run) => {
      const { position, speaker, isSummary } = run[0] as Scored;
      const total = run.reduce((sum, one, index) => sum + worth(one, [...told, ...run.slice(0, index)]), 0);
      const order =
        position > from && !isSummary
          ? 0.26 / (1 + (position - from - 1) / 1.5) + 0.1 / (1 + position / 8)
          : 0.1 / (1 + position / 4);
      return total / run.length + order - (speaker && last.speaker?.includes(speaker) ? 0.08 : 0);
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
