import { countWords, GRAVE_HARM, HARM, shareKnown, termsOf } from '../../english/index.ts';
import type { Item } from '../../types.ts';
import { Casing } from '../source/casing.ts';
import { kindOf } from '../source/kind.ts';
import { isWholeSentence, type Passage, passageOf, passagesOf, type Section, sectionsOf } from '../source/passages.ts';
import { peopleIn } from '../source/people.ts';
import { isNeverSaid } from '../source/unfit.ts';
import type { Mood, Outline, Point } from '../types.ts';
import { capitalise, spokenOutlet } from '../wording.ts';
import { type Candidate, candidatesOf } from './candidates.ts';
import type { Embed, Piece } from './piece.ts';
import { articlePoints, topicPoints } from './shapes.ts';
import { topicsOf } from './topics.ts';

const MOST_CHARS = { article: 12_000, newsletter: 40_000 };
const MOST_CANDIDATES = 48;
const MOST_TOPICS = 12;
const TITLE_WORDS = 14;
/** A feed item of no more sentences is a teaser. */
const BRIEF_SENTENCES = 2;

/** The stories that an item holds: one, a digest's several, or none when it has nothing to tell. */
export async function outlinesOf(item: Item, embed: Embed): Promise<Outline[]> {
  const sections = sectionsOf(item.text.slice(0, MOST_CHARS[item.kind === 'mail' ? 'newsletter' : 'article']));
  const topics = item.kind === 'mail' ? await topicsOf(sections, embed) : [];
  const whole = {
    heading: item.title,
    passages: (topics.length === 1 ? topics : sections).flatMap(({ passages }) => passages),
  };
  const parts = topics.length > 1 ? topics.slice(0, MOST_TOPICS) : [whole];
  const outlines: Outline[] = [];
  for (const part of parts) {
    const piece = await pieceOf(part, item, embed);
    const points = parts.length > 1 ? topicPoints(piece, item) : articlePoints(piece, item);
    const title = parts.length > 1 ? topicTitle(part, points) : item.title;
    if (points.length > 0)
      outlines.push({
        title: title || capitalise(spokenOutlet(item.sourceTitle)),
        kind: piece.kind,
        mood: moodOf(piece, points),
        points,
        people: piece.people,
      });
  }
  return outlines;
}

async function pieceOf({ heading, passages: body }: Section, item: Item, embed: Embed): Promise<Piece> {
  const isInBody = ({ terms }: Passage) => body.some((other) => shareKnown(terms, other.terms) > 0.8);
  const summary = passagesOf(item.summary ?? '', -1).filter(
    (passage) => isWholeSentence(passage) && !isInBody(passage),
  );
  const titleTerms = termsOf(heading ?? '');
  const passages = [...body, ...summary];
  const fit = candidatesOf(passages).map((candidate) => ({
    ...candidate,
    isSummary: candidate.position >= body.length,
  }));
  const kept = withoutStandfirst(fit, titleTerms).filter(
    ({ isSummary }, index) => isSummary || index < MOST_CANDIDATES || index >= fit.length - 6,
  );
  const candidates = [];
  for (const candidate of kept) {
    // The summary ranks as the top of the article, and no sentence of it is next to one of the body.
    const position = candidate.isSummary ? candidate.position - body.length + 0.5 : candidate.position;
    candidates.push({ ...candidate, position, vector: await embed(candidate.text) });
  }
  const title = passageOf((heading || fit[0]?.evidence || '').slice(0, 300), -1);
  const isBrief = item.kind === 'feed' && body.length <= BRIEF_SENTENCES;
  const kind = kindOf(item, body);
  return {
    kind: isBrief && kind === 'report' ? 'brief' : kind,
    title: { ...title, vector: await embed(title.text) },
    passages,
    candidates,
    people: peopleIn(passages),
    casing: new Casing(passages),
  };
}

/** A first paragraph that says less of the title than the second is a second headline. */
function withoutStandfirst<T extends Candidate>(candidates: T[], titleTerms: Set<string>): T[] {
  const [first, second, third] = candidates;
  if (first?.position !== 0 || second?.position !== 1 || !third || second.leans || first.paragraph === second.paragraph)
    return candidates;
  const [ofFirst, ofSecond] = [shareKnown(titleTerms, first.terms), shareKnown(titleTerms, second.terms)];
  return ofSecond > Math.max(ofFirst, 0.5) && shareKnown(first.terms, second.terms) > 0.35
    ? candidates.slice(1)
    : candidates;
}

function topicTitle({ heading }: Section, [lead]: Point[]): string {
  const text = heading && !isNeverSaid(heading) ? heading : (lead?.sentence ?? '');
  return countWords(text) > TITLE_WORDS ? `${text.split(' ', TITLE_WORDS).join(' ')}…` : text;
}

/** Grave by what is told; serious by anything near the top, so that no joke follows harm that was left out. */
function moodOf({ title, passages }: Piece, points: Point[]): Mood {
  const holds = (words: ReadonlySet<string>, texts: Passage[]) =>
    texts.some(({ tokens }) => tokens.some(({ lemma }) => words.has(lemma)));
  const told = passages.filter(({ evidence }) => points.slice(0, 5).some(({ sentence }) => sentence === evidence));
  if (holds(GRAVE_HARM, [title, ...told])) return 'grave';
  return holds(HARM, [title, ...told, ...passages.slice(0, 15)]) ? 'serious' : 'plain';
}

export type { Embed };
